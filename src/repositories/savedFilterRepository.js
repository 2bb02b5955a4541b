import { DEFAULT_TICKET_FILTER, getFilteredColleagueId } from '@calculations/ticketFilter';
import { defineCommand } from './defineCommand';
import { buildCreateOperation } from './recordOperations';

const RESOURCE = 'saved-filters';

/** @returns {Promise<import('@calculations/ticketFilter').TicketFilter>} the signed-in user's filter */
export async function getTicketFilter(workspace) {
  const savedFilter = (await workspace.records.getRecord(RESOURCE, workspace.userId)) ?? DEFAULT_TICKET_FILTER;
  const { statuses, priorities, customerId, from, to, sort } = savedFilter;
  const assignee = await readAssignee(workspace, savedFilter);
  const isCustomerDeleted = await isRecordMissing(workspace, 'customers', customerId);
  return { statuses, priorities, assignee, customerId: isCustomerDeleted ? null : customerId, from, to, sort };
}

/** The operation carries the whole filter, so it replaces the unsent one and the queue holds at most one. */
export const updateTicketFilter = defineCommand(async (workspace, changes) => {
  const { userId, records, queue } = workspace;
  const filter = { id: userId, ...(await getTicketFilter(workspace)), ...changes };
  const baseRecord = await records.getRecord(RESOURCE, userId);
  const unsentOperations = queue.listOperations().filter(({ resource }) => resource === RESOURCE);
  await queue.replaceOperations(
    unsentOperations.map(({ id }) => id),
    [buildCreateOperation(workspace, RESOURCE, { ...filter, ...buildAssigneeFields(filter) }, { baseRecord })],
  );
});

/** A filter that release 1.0 saved has neither `isUnassigned` nor `assigneeId`. */
async function readAssignee(workspace, { assignee, assigneeId = null, isUnassigned = false }) {
  if (isUnassigned) return 'unassigned';
  return assigneeId && !(await isRecordMissing(workspace, 'members', assigneeId)) ? assigneeId : assignee;
}

/** The stored `assignee` keeps the two values that release 1.0 knows, because the user's other phone can run it. */
function buildAssigneeFields(filter) {
  return {
    assignee: filter.assignee === 'me' ? 'me' : 'any',
    assigneeId: getFilteredColleagueId(filter),
    isUnassigned: filter.assignee === 'unassigned',
  };
}

async function isRecordMissing({ records }, resource, id) {
  return id !== null && records.isComplete(resource) && (await records.getRecord(resource, id)) === null;
}
