import { INSTANT, PLAIN, TEXT } from '../sync/fieldTypes.js';
import { defineRecordTable } from '../sync/recordTable.js';

export const REPORT_DELIVERIES = defineRecordTable({
  resource: 'report-deliveries',
  fields: {
    ticketId: PLAIN,
    signatureId: PLAIN,
    userId: PLAIN,
    recipient: TEXT,
    status: PLAIN,
    failureReason: PLAIN,
    queuedAt: INSTANT,
    sentAt: INSTANT,
  },
});

/** @param {string[]} [ids] by default all of the desk's */
export async function listQueuedDeliveries(client, deskId, ids) {
  const { rows } = await client.query(
    `SELECT ${REPORT_DELIVERIES.recordSql} AS record FROM report_deliveries
     WHERE desk_id = $1 AND ($2::uuid[] IS NULL OR id = ANY($2)) AND status = 'queued' ORDER BY changed_at`,
    [deskId, ids],
  );
  return rows.map((row) => row.record);
}

export async function countDeliveriesQueuedSince(client, deskId, since) {
  const { rows } = await client.query(
    'SELECT count(*)::int AS count FROM report_deliveries WHERE desk_id = $1 AND queued_at > $2',
    [deskId, since],
  );
  return rows[0].count;
}

/** Needs no desk lock, and phones do not learn of it. */
export async function storeSentAt(client, { id, deskId }, sentAt) {
  await client.query('UPDATE report_deliveries SET sent_at = $3 WHERE id = $1 AND desk_id = $2', [id, deskId, sentAt]);
}
