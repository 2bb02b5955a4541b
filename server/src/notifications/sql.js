import { prepareStatement } from '../database/statement.js';
import { INSTANT, PLAIN, TEXT } from '../sync/fieldTypes.js';
import { defineRecordTable } from '../sync/recordTable.js';

export const NOTIFICATIONS = defineRecordTable({
  resource: 'notifications',
  fields: {
    recipientId: PLAIN,
    actorId: PLAIN,
    kind: PLAIN,
    visitId: PLAIN,
    ticketId: PLAIN,
    customerName: TEXT,
    plannedStart: INSTANT,
    plannedEnd: INSTANT,
    previousStart: INSTANT,
    previousEnd: INSTANT,
    newTechnicianId: PLAIN,
    createdAt: INSTANT,
    seenAt: INSTANT,
  },
});

const insertRows = prepareStatement(`
  INSERT INTO notifications (id, desk_id, recipient_id, actor_id, kind, visit_id, ticket_id, customer_name,
    planned_start, planned_end, previous_start, previous_end, new_technician_id, created_at, updated_at, changed_at)
  SELECT gen_random_uuid(), $1::uuid, "recipientId", $2::uuid, kind, "visitId", "ticketId",
    (SELECT name FROM customers WHERE id = "customerId" AND desk_id = $1),
    "plannedStart", "plannedEnd", "previousStart", "previousEnd", "newTechnicianId",
    $3::timestamptz, $3::timestamptz, "changedAt"
  FROM json_to_recordset($4) AS added ("recipientId" uuid, kind text, "visitId" uuid, "ticketId" uuid,
    "customerId" uuid, "plannedStart" timestamptz, "plannedEnd" timestamptz, "previousStart" timestamptz,
    "previousEnd" timestamptz, "newTechnicianId" uuid, "changedAt" timestamptz)
  WHERE EXISTS (SELECT FROM members WHERE user_id = "recipientId" AND desk_id = $1 AND removed_at IS NULL)`);

/** Stores all of `write.notifications` in one statement, except those for removed members. */
export async function insertNotifications({ client, deskId, member, now, notifications }) {
  if (notifications.length === 0) return;
  await client.query(insertRows([deskId, member?.userId ?? null, now, JSON.stringify(notifications)]));
}
