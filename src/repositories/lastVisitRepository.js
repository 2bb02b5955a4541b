import { excludeRefused } from '@calculations/refusedRecords';
import { isSameSite } from '@calculations/visitLocation';
import { compareStrings } from '@waydesk/domain';
import { findRecord, listCustomerRecords } from './recordQueries';
import { listTasks } from './taskRepository';

/** @import { Visit } from '@services/api/recordTypes' */

/**
 * Finds the last visit to the same site that was completed before `visit` arrived.
 * @param {Visit} visit
 * @returns {Promise<{ visit: Visit, summary: string|null }|null>} `summary` says what was done then
 */
export async function findLastVisitAtSite(workspace, visit) {
  const [customer, visits] = await Promise.all([
    findRecord(workspace, 'customers', visit.customerId),
    listCustomerRecords(workspace, 'visits', visit.customerId),
  ]);
  const lastVisit = visits
    .filter(({ id, status }) => id !== visit.id && status === 'completed')
    .filter(({ completedAt }) => !visit.arrivedAt || completedAt <= visit.arrivedAt)
    .sort((first, second) => compareStrings(second.completedAt, first.completedAt))
    .find((otherVisit) => isSameSite(visit, otherVisit, customer));
  return lastVisit ? { visit: lastVisit, summary: await readWorkSummary(workspace, lastVisit) } : null;
}

// A comment with photos ranks low, because its text is often only the default caption.
async function readWorkSummary(workspace, visit) {
  const { id: visitId, ticketId } = visit;
  const [allComments, timeEntries, tasks, ticket] = await Promise.all([
    workspace.records.listChildRecords('comments', [visitId, ticketId].filter(Boolean)),
    workspace.records.listChildRecords('time-entries', [visitId]),
    ticketId ? listTasks(workspace, ticketId) : [],
    findRecord(workspace, 'tickets', ticketId),
  ]);
  const comments = excludeRefused(allComments)
    .filter((comment) => comment.visitId === visitId || isDuringWork(comment.createdAt, visit))
    .sort((first, second) => compareStrings(second.createdAt, first.createdAt));
  const doneTasks = tasks.filter(({ doneAt }) => doneAt && isDuringWork(doneAt, visit));
  const candidates = [
    comments.find(({ photoKeys }) => photoKeys.length === 0)?.body,
    excludeRefused(timeEntries).find(({ note }) => note)?.note,
    doneTasks.map(({ text }) => text).join('; '),
    comments[0]?.body,
    ticket?.title,
  ];
  return candidates.find(Boolean) ?? null;
}

function isDuringWork(instant, { arrivedAt, completedAt }) {
  return instant >= arrivedAt && instant <= completedAt;
}
