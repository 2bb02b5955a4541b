/** @typedef {{ start: string, minutes: number, billable: boolean, note: string }} TimeEntryValues */

import { assertCanChangeTimeEntry } from '@waydesk/domain';
import { resolveEntryParent } from './entryRepository';
import { getCurrentMember } from './memberRepository';
import { createRecord, deleteRecord, updateRecord } from './recordCommands';
import { requireRecord } from './recordQueries';

/**
 * @param {import('./entryRepository').EntryParent} parent
 * @param {TimeEntryValues} values
 */
export async function createTimeEntry(workspace, parent, values) {
  return createRecord(workspace, 'time-entries', { ...(await resolveEntryParent(workspace, parent)), ...values });
}

/** @param {Partial<TimeEntryValues>} values */
export async function updateTimeEntry(workspace, timeEntry, values) {
  await assertIsChangeable(workspace, timeEntry);
  await updateRecord(workspace, 'time-entries', timeEntry, values);
}

export async function deleteTimeEntry(workspace, timeEntry) {
  await assertIsChangeable(workspace, timeEntry);
  await deleteRecord(workspace, 'time-entries', timeEntry);
}

async function assertIsChangeable(workspace, timeEntry) {
  const ticket = timeEntry.visitId ? null : await requireRecord(workspace, 'tickets', timeEntry.ticketId);
  assertCanChangeTimeEntry({ member: await getCurrentMember(workspace), timeEntry, ticket });
}
