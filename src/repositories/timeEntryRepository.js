import { assertCanChangeTimeEntry, getBreakMinutes } from '@waydesk/domain';
import { defineCommand } from './defineCommand';
import { resolveEntryParent } from './entryRepository';
import { getCurrentMember } from './memberRepository';
import { createRecord, deleteRecord, updateRecord } from './recordCommands';
import { requireRecord } from './recordQueries';

/** @import { TimeEntry, Values } from '@services/api/recordTypes' */
/** @typedef {Required<Values<'TimeEntryPatch'>>} TimeEntryValues */

/**
 * @param {import('./entryRepository').EntryParent} parent
 * @param {TimeEntryValues} values
 */
export const createTimeEntry = defineCommand(async (workspace, parent, values) => {
  return createRecord(workspace, 'time-entries', { ...(await resolveEntryParent(workspace, parent)), ...values });
});

/**
 * @param {TimeEntry} timeEntry
 * @param {Partial<TimeEntryValues>} values
 */
export const updateTimeEntry = defineCommand(async (workspace, timeEntry, values) => {
  await assertIsChangeable(workspace, timeEntry);
  await updateRecord(workspace, 'time-entries', { ...timeEntry, breakMinutes: getBreakMinutes(timeEntry) }, values);
});

/** @param {TimeEntry} timeEntry */
export const deleteTimeEntry = defineCommand(async (workspace, timeEntry) => {
  await assertIsChangeable(workspace, timeEntry);
  await deleteRecord(workspace, 'time-entries', timeEntry);
});

async function assertIsChangeable(workspace, timeEntry) {
  const ticket = timeEntry.visitId ? null : await requireRecord(workspace, 'tickets', timeEntry.ticketId);
  assertCanChangeTimeEntry({ member: await getCurrentMember(workspace), timeEntry, ticket });
}
