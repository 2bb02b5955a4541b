import { excludeRefused } from '@calculations/refusedRecords';
import {
  calculateOverlapMinutes,
  createInterval,
  findOverlappingEntries,
  listUnloggedIntervals,
} from '@calculations/timeIntervals';
import { getVisitEndTime } from '@waydesk/domain';
import { findRecord } from './recordQueries';

/** @import { Customer, Ticket, TimeEntry, Visit } from '@services/api/recordTypes' */

/** @typedef {{ timeEntry: TimeEntry, minutes: number, ticket: Ticket|null, customer: Customer|null }} TimeOverlap */

/**
 * Lists a user's time entries that `interval` would count a second time, with the `minutes` that they share.
 * @param {{ userId: string, interval: import('@calculations/timeIntervals').Interval, excludedEntryId?: string }} query
 * @returns {Promise<TimeOverlap[]>}
 */
export async function listTimeOverlaps(workspace, { userId, interval, excludedEntryId }) {
  const timeEntries = excludeRefused(await listUserEntries(workspace, userId)).filter(
    ({ id }) => id !== excludedEntryId,
  );
  return Promise.all(
    findOverlappingEntries(timeEntries, interval).map(async (timeEntry) => {
      const visit = await findRecord(workspace, 'visits', timeEntry.visitId);
      const ticket = await findRecord(workspace, 'tickets', (visit ?? timeEntry).ticketId);
      const customer = await findRecord(workspace, 'customers', (visit ?? ticket)?.customerId);
      return { timeEntry, minutes: calculateOverlapMinutes(timeEntry, interval), ticket, customer };
    }),
  );
}

/**
 * Lists the time on site of a cancelled visit for which its technician has no entry, on this visit or elsewhere.
 * A refused entry or completion counts as logged, because its card can still deliver it.
 * @param {Visit} visit
 * @returns {Promise<import('@calculations/timeIntervals').Interval[]>}
 */
export async function listUnloggedTime(workspace, visit) {
  const isInterrupted = visit.status === 'cancelled' && Boolean(visit.arrivedAt);
  if (!isInterrupted || hasUnsentCompletion(workspace, visit.id) || !workspace.records.isComplete('time-entries'))
    return [];
  const timeEntries = await listUserEntries(workspace, visit.technicianId);
  return listUnloggedIntervals(timeEntries, createInterval(visit.arrivedAt, getVisitEndTime(visit)));
}

function hasUnsentCompletion(workspace, visitId) {
  return workspace.queue.listOperations().some(({ kind, recordId }) => kind === 'complete' && recordId === visitId);
}

async function listUserEntries(workspace, userId) {
  const timeEntries = await workspace.records.listRecords('time-entries');
  return timeEntries.filter((timeEntry) => timeEntry.userId === userId);
}
