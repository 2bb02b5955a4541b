import { assertIsActiveMember, RuleError } from '@waydesk/domain';
import { getActiveMember, getDefaultDeskId } from '../desks/middleware.js';
import { createReferenceError } from '../sync/records.js';
import { inspectImage, processImage } from './images.js';
import { filterMediaKeys, findImage, insertImageIfAbsent } from './sql.js';

/**
 * Takes no desk lock: an image is not listed, and never changes. A repeated `id` keeps the first image.
 * Aborting `signal` frees `file` unless its processing has begun.
 */
export async function storeImage({ pool, clock, queues }, session, { deskId, id, file, signal }) {
  const { userId } = getActiveMember(session, deskId);
  const { format, isLarge } = await queues.images.runWork(deskId, () => inspectImage(file), signal);
  const queue = isLarge ? queues.largeImages : queues.images;
  const image = await queue.runWork(deskId, () => processImage(file, format), signal);
  await queues.writes.runWork(deskId, () =>
    insertImageIfAbsent(pool, { ...image, id, deskId, userId, createdAt: new Date(clock.now()) }),
  );

  const [key] = await filterMediaKeys(pool, deskId, [id]);
  if (!key) throw new RuleError('duplicate_id', `id ${id} already exists in media`, { field: 'id' });
  return key;
}

export async function getImage({ pool, queues }, session, { key, isThumbnail }) {
  const deskIds = session.members.map((member) => member.deskId);
  const image = await queues.reads.runWork(getDefaultDeskId(session), () =>
    findImage(pool, { key, deskIds, isThumbnail }),
  );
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
