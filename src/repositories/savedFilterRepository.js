import { DEFAULT_TICKET_FILTER } from '@calculations/ticketFilter';
import { defineCommand } from './defineCommand';
import { buildCreateOperation } from './recordOperations';

const RESOURCE = 'saved-filters';

/** @returns {Promise<import('@calculations/ticketFilter').TicketFilter>} the signed-in user's filter */
export async function getTicketFilter(workspace) {
  const savedFilter = await workspace.records.getRecord(RESOURCE, workspace.userId);
  const { statuses, priorities, assignee, customerId, from, to, sort } = savedFilter ?? DEFAULT_TICKET_FILTER;
  const isCustomerDeleted =
    customerId !== null &&
    workspace.records.isComplete('customers') &&
    (await workspace.records.getRecord('customers', customerId)) === null;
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
    [buildCreateOperation(workspace, RESOURCE, filter, { baseRecord })],
  );
});
