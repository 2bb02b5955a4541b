import { assertCanUpdateTicket, hasChangedField } from '@waydesk/domain';
import { storeConflicts } from '../conflicts/rules.js';
import { assertCanAssignMember } from '../members/rules.js';
import { MEMBERS } from '../members/sql.js';
import { notifyTicketChange } from '../notifications/rules.js';
import { mergePatch, savePatch } from '../sync/patches.js';
import { getReferencedRecord, insertRecord, updateRecord } from '../sync/records.js';
import { ensureCustomerExists } from '../sync/restoration.js';
import { TICKETS } from './sql.js';

export async function createTicket(write, body) {
  await ensureCustomerExists(write, body.customerId);
  const assignee = await getReferencedRecord(write, MEMBERS, 'assigneeId', body.assigneeId);

  const ticket = await insertRecord(write, TICKETS, {
    ...body,
    // Refusing an assignee who was removed meanwhile would hold back the ticket and all work queued on it.
    assigneeId: assignee?.removedAt ? null : body.assigneeId,
    number: write.issueTicketNumber(),
  });
  if (assignee?.removedAt) {
    const lostValues = { assigneeId: assignee.id };
    const loss = { userId: write.member.userId, kind: 'edit', lostValues, replacedAt: assignee.removedAt };
    await storeConflicts(write, TICKETS, ticket, [loss]);
  }
  notifyTicketChange(write, null, ticket);
  return ticket;
}

export async function updateTicket(write, id, body) {
  const patch = await mergePatch(write, TICKETS, id, body);
  const { record: ticket, changes } = patch;
  assertCanUpdateTicket({ ticket, changes });

  if (hasChangedField(ticket, changes, 'assigneeId')) {
    await assertCanAssignMember(write, 'assigneeId', changes.assigneeId);
  }
  const savedTicket = await savePatch(write, patch);
  notifyTicketChange(write, ticket, savedTicket);
  return savedTicket;
}

/** @returns {Promise<?object>} the ticket that `record.ticketId` names, if any */
export function getReferencedTicket(write, record) {
  return getReferencedRecord(write, TICKETS, 'ticketId', record.ticketId);
}

/** Raises the `updatedAt` of `ticket`, if there is one. Its fields' edit times stay, so merging is unaffected. */
export async function recordTicketActivity(write, ticket, updatedAt = write.now) {
  if (ticket) await updateRecord(write, TICKETS, ticket, { updatedAt });
}
