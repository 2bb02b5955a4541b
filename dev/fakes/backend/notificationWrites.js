import { randomUUID } from 'node:crypto';
import { listTicketNotifications, listVisitNotifications } from '@waydesk/domain';
import { assertCanWrite } from './writeChecks';

const LISTS_BY_RESOURCE = { visits: listVisitNotifications, tickets: listTicketNotifications };
const NULL_FIELDS = {
  visitId: null,
  plannedStart: null,
  plannedEnd: null,
  previousStart: null,
  previousEnd: null,
  newTechnicianId: null,
  seenAt: null,
};

/** Calls `applyWrite`, and stores the notifications of what it changed in a visit or ticket. */
export function runWithNotifications(write, applyWrite) {
  const { tables, clock, member, resource, recordId } = write;
  const previousRecord = tables.findRecord(resource, recordId);
  const result = applyWrite(write);

  const notifications = LISTS_BY_RESOURCE[resource]?.(previousRecord, tables.findRecord(resource, recordId)) ?? [];
  const createdAt = new Date(clock.now()).toISOString();
  for (const { customerId, ...fields } of notifications) {
    const recipient = tables.findRecord('members', fields.recipientId);
    if (!recipient || recipient.removedAt || recipient.id === member.userId) continue;
    tables.saveRecord('notifications', {
      ...NULL_FIELDS,
      ...fields,
      id: randomUUID(),
      actorId: member.userId,
      customerName: tables.findRow('customers', customerId).record.name,
      createdAt,
      updatedAt: createdAt,
    });
  }
  return result;
}

export function markNotificationSeen(write) {
  const { tables, recordId, body, updatedAt } = write;
  const record = tables.requireRecord('notifications', recordId);
  assertCanWrite(tables, { ...write, record });
  return record.seenAt ? record : tables.saveRecord('notifications', { ...record, seenAt: body.seenAt, updatedAt });
}
