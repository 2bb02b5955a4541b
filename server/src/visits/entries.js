import { assertCanChangeEntry, findTimeEntryCorrection } from '@waydesk/domain';
import { COMMENTS } from '../comments/sql.js';
import { COSTS } from '../costs/sql.js';
import { reinstateOccurrence } from '../maintenance-plans/occurrences.js';
import { getReferencedRecord, insertRecord, updateRecord } from '../sync/records.js';
import { getReferencedTicket, recordTicketActivity } from '../tickets/rules.js';
import { TIME_ENTRIES } from '../time-entries/sql.js';
import { listVisitEntries, VISITS } from './sql.js';

// An entry is a comment, time entry or cost. It belongs to a visit and that visit's ticket, or to a ticket alone.

export async function insertEntry(write, table, values) {
  await reinstateOccurrence(write, values);
  const visit = await getReferencedRecord(write, VISITS, 'visitId', values.visitId);
  const ticket = await getReferencedTicket(write, visit ?? values);
  assertCanChangeEntry({ entry: values, ticket });

  const entry = await insertRecord(write, table, { ...values, ticketId: ticket?.id });
  await recordTicketActivity(write, ticket, values.updatedAt);
  return entry;
}

export async function moveVisitEntriesToTicket(write, visitId, ticketId) {
  for (const table of [COMMENTS, TIME_ENTRIES, COSTS]) {
    const entries = await listVisitEntries(write, table, visitId);
    for (const entry of entries) await updateRecord(write, table, entry, { changes: { ticketId } });
  }
}

/** It sets no edit times, so a user's own edit or deletion of the entry wins, whenever it arrives. */
export async function correctCompletionEntry(write, visit, changes) {
  const correction = findTimeEntryCorrection(visit, changes, await listVisitEntries(write, TIME_ENTRIES, visit.id));
  if (correction) await updateRecord(write, TIME_ENTRIES, correction.timeEntry, { changes: correction.changes });
}
