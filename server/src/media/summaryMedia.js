import { listSummaryMediaKeys, RuleError } from '@waydesk/domain';
import { prepareStatement } from '../database/statement.js';

// The conditions on `comments` repeat those of the partial index on `photo_keys`.
const selectShareableKeys = prepareStatement(`
  SELECT id FROM media WHERE id = ANY ($1) AND desk_id = $2
  EXCEPT
  SELECT unnest(photo_keys) FROM comments
  WHERE internal AND photo_keys <> '{}' AND photo_keys && $1 AND desk_id = $2`);

/** A summary is mailed to the customer, so it may name only this desk's media, and no internal comment's photo. */
export async function assertSummaryMediaIsShareable(write, workSummary) {
  const keys = listSummaryMediaKeys(workSummary);
  if (keys.length === 0) return;
  const { rows } = await write.client.query(selectShareableKeys([keys, write.deskId]));
  const shareableKeys = new Set(rows.map(({ id }) => id));
  const mediaKeys = keys.filter((key) => !shareableKeys.has(key));
  if (mediaKeys.length === 0) return;

  const message = `workSummary names ${mediaKeys.length} media keys, such as ${mediaKeys[0]}, that do not exist in this desk or belong to an internal comment`;
  throw new RuleError('reference_not_found', message, { field: 'workSummary', mediaKeys });
}
