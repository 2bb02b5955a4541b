import { runDeskWrite } from '../sync/deskWrite.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const SEEN_RETENTION_MS = 7 * DAY_MS;
// Counted from the end of the visit, if that is later than the change.
const UNSEEN_RETENTION_MS = 30 * DAY_MS;
// A first sync downloads every tombstone, so they do not stay for ever.
const TOMBSTONE_RETENTION_MS = 30 * DAY_MS;
// Keeps the desk's lock short.
const BATCH_SIZE = 1000;

const EXPIRED_SQL = `deleted_at IS NULL AND created_at < $1
  AND (seen_at < $1 OR greatest(created_at, planned_end, previous_end) < $2)`;

/** Turns old notifications into tombstones, so that phones drop them too, and deletes old tombstones. */
export async function pruneNotifications({ pool, clock }) {
  const getCutoff = (retentionMs) => new Date(clock.now() - retentionMs);
  const cutoffs = [getCutoff(SEEN_RETENTION_MS), getCutoff(UNSEEN_RETENTION_MS)];

  await pool.query('DELETE FROM notifications WHERE deleted_at < $1', [getCutoff(TOMBSTONE_RETENTION_MS)]);
  const { rows } = await pool.query(
    `SELECT DISTINCT desk_id AS "deskId" FROM notifications WHERE ${EXPIRED_SQL}`,
    cutoffs,
  );
  for (const { deskId } of rows) {
    let rowCount;
    do {
      rowCount = await runDeskWrite({ pool, clock }, { deskId }, (write) => deleteExpiredBatch(write, cutoffs));
    } while (rowCount === BATCH_SIZE);
  }
}

async function deleteExpiredBatch(write, cutoffs) {
  const { client, deskId, now } = write;
  const { rows } = await client.query(
    `SELECT id FROM notifications WHERE desk_id = $3 AND ${EXPIRED_SQL} ORDER BY id LIMIT ${BATCH_SIZE}`,
    [...cutoffs, deskId],
  );
  await client.query(
    `UPDATE notifications SET deleted_at = $2, changed_at = expired.changed_at
     FROM unnest($3::uuid[], $4::timestamptz[]) AS expired (id, changed_at)
     WHERE notifications.id = expired.id AND desk_id = $1`,
    [deskId, now, rows.map(({ id }) => id), rows.map(() => write.issueChangedAt())],
  );
  return rows.length;
}
