import { MEMBERS } from '../members/sql.js';
import { NOTIFICATIONS } from './sql.js';

const UNMAILED_SQL = 'seen_at IS NULL AND mailed_at IS NULL AND deleted_at IS NULL';

/**
 * Lists the current members with an unmailed notification that may be due; `mailRecipient` decides.
 * @param {{ now: string, createdBefore: string, windowEnd: string, claimedBefore: string }} times
 * @returns {Promise<object[]>} their member records, without those who have a mail in progress
 */
export async function listMailRecipients(pool, { now, createdBefore, windowEnd, claimedBefore }) {
  const { rows } = await pool.query(
    `SELECT ${MEMBERS.recordSql} AS record FROM members
     WHERE removed_at IS NULL AND (desk_id, user_id) IN (
       SELECT desk_id, recipient_id FROM notifications WHERE ${UNMAILED_SQL}
       GROUP BY desk_id, recipient_id
       HAVING coalesce(max(mail_claimed_at) <= $4, true) AND bool_or(created_at <= $2) AND bool_or(
         (planned_end > $1 AND planned_start <= $3) OR (previous_end > $1 AND previous_start <= $3)
         OR EXISTS (
           SELECT FROM tickets WHERE tickets.id = ticket_id AND tickets.desk_id = notifications.desk_id
             AND priority = 'urgent' AND status NOT IN ('resolved', 'closed')
         )
       )
     )`,
    [now, createdBefore, windowEnd, claimedBefore],
  );
  return rows.map((row) => row.record);
}

export async function listUnmailedNotifications(pool, { deskId, userId }) {
  const { rows } = await pool.query(
    `SELECT ${NOTIFICATIONS.recordSql} AS record FROM notifications
     WHERE desk_id = $1 AND recipient_id = $2 AND ${UNMAILED_SQL}`,
    [deskId, userId],
  );
  return rows.map((row) => row.record);
}

/** Lists the records of `table` that have one of `ids` and are not deleted. */
export async function listRecordsByIds(pool, table, deskId, ids) {
  const { rows } = await pool.query(
    `SELECT ${table.recordSql} AS record FROM ${table.name}
     WHERE desk_id = $1 AND id = ANY ($2) AND ${table.deletedAtSql} IS NULL`,
    [deskId, ids],
  );
  return rows.map((row) => row.record);
}

/**
 * Claims all of `ids` for one mail, or none if one of them has been seen, mailed or claimed meanwhile.
 * @returns {Promise<boolean>} whether they are claimed
 */
export async function claimNotifications(pool, { deskId, ids }, { now, claimedBefore }) {
  const { rowCount } = await pool.query(
    `WITH claimable AS MATERIALIZED (
       SELECT id FROM notifications
       WHERE desk_id = $1 AND id = ANY ($2) AND ${UNMAILED_SQL} AND coalesce(mail_claimed_at <= $4, true)
       ORDER BY id FOR NO KEY UPDATE
     )
     UPDATE notifications SET mail_claimed_at = $3
     WHERE desk_id = $1 AND id = ANY ($2) AND (SELECT count(*) FROM claimable) = cardinality($2::uuid[])`,
    [deskId, ids, now, claimedBefore],
  );
  return rowCount > 0;
}

/** With `mailedAt` null the notifications can be claimed again at once. */
export async function releaseNotifications(pool, { deskId, ids }, mailedAt) {
  await pool.query(
    'UPDATE notifications SET mail_claimed_at = NULL, mailed_at = $3 WHERE desk_id = $1 AND id = ANY ($2)',
    [deskId, ids, mailedAt],
  );
}
