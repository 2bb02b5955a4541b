import { assertCanChangeTimeEntry } from '@waydesk/domain';
import { deleteRecord, findRecordToDelete, mergePatch, savePatch } from '../sync/records.js';
import { getReferencedTicket, recordTicketActivity } from '../tickets/rules.js';
import { insertEntry } from '../visits/entries.js';
import { TIME_ENTRIES } from './sql.js';

export function createTimeEntry(write, body) {
  return insertEntry(write, TIME_ENTRIES, { billable: true, note: '', ...body, userId: write.member.userId });
}

export async function updateTimeEntry(write, id, body) {
  const patch = await mergePatch(write, TIME_ENTRIES, id, body);
  const ticket = await getReferencedTicket(write, patch.record);
  assertCanChangeTimeEntry({ member: write.member, timeEntry: patch.record, ticket, changes: patch.changes });

  await recordTicketActivity(write, ticket, body.updatedAt);
  return savePatch(write, patch);
}

export async function deleteTimeEntry(write, id) {
  const timeEntry = await findRecordToDelete(write, TIME_ENTRIES, id);
  if (!timeEntry) return;
  const ticket = await getReferencedTicket(write, timeEntry);
  assertCanChangeTimeEntry({ member: write.member, timeEntry, ticket });

  await deleteRecord(write, TIME_ENTRIES, id);
  await recordTicketActivity(write, ticket);
}
