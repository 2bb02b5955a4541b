import { assertIsActiveMember, RuleError } from '@waydesk/domain';
import { getActiveMember } from '../desks/middleware.js';
import { createReferenceError } from '../sync/records.js';
import { processImage } from './images.js';
import { filterMediaKeys, findImage, insertImageIfAbsent } from './sql.js';

/** Takes no desk lock: an image is not listed, and never changes. A repeated `id` keeps the first image. */
export async function storeImage({ pool, clock }, session, { deskId, id, file }) {
  const { userId } = getActiveMember(session, deskId);
  const image = await processImage(file);
  await insertImageIfAbsent(pool, { ...image, id, deskId, userId, createdAt: new Date(clock.now()) });

  const [key] = await filterMediaKeys(pool, deskId, [id]);
  if (!key) throw new RuleError('duplicate_id', `id ${id} already exists in media`, { field: 'id' });
  return key;
}

export async function getImage({ pool }, session, { key, isThumbnail }) {
  const deskIds = session.members.map((member) => member.deskId);
  const image = await findImage(pool, { key, deskIds, isThumbnail });
  if (!image) throw new RuleError('record_not_found', `key ${key} does not exist in media`, { resource: 'media' });
  assertIsActiveMember({ member: session.members.find((member) => member.deskId === image.deskId) });
  return image;
}

export async function assertMediaExists(write, field, keys) {
  if (keys.length === 0) return;
  const existingKeys = await filterMediaKeys(write.client, write.deskId, keys);
  const missingKey = keys.find((key) => !existingKeys.includes(key));
  if (missingKey) throw createReferenceError(field, missingKey);
}
