import { getOperationTicketId } from '@sync/operation';
import { isTicketOpen } from '@waydesk/domain';
import { listWithDependents, requeueOperations } from '../operationQueueing';
import { buildUpdateOperation, changePayload } from '../recordOperations';
import { requireRecord } from '../recordQueries';

/** @import { Ticket } from '@services/api/recordTypes' */

/** Reopens the ticket, then sends `failedOperation` and everything else that the closed ticket refused. */
export async function reopenAndSend(workspace, failedOperation) {
  const ticketId = getOperationTicketId(failedOperation);
  const ticket = await requireRecord(workspace, 'tickets', ticketId);
  const otherRefusals = workspace.queue
    .listOperations()
    .filter((operation) => isRefusedByClosedTicket(operation) && getOperationTicketId(operation) === ticketId);
  const operations = listWithDependents(workspace, [failedOperation, ...otherRefusals]);

  const reopenOperations = isTicketOpen(ticket) ? [] : [buildReopenOperation(workspace, ticket)];
  const firstStatusChange = operations.find(({ resource, payload }) => resource === 'tickets' && payload.status);
  const resentOperations = operations.map((operation) =>
    operation === firstStatusChange && reopenOperations.length > 0
      ? rebaseOnReopening(operation)
      : allowReopening(operation),
  );
  await requeueOperations(workspace, operations, [...reopenOperations, ...resentOperations]);
}

/** @param {Ticket} ticket */
export function buildReopenOperation(workspace, ticket) {
  return buildUpdateOperation(workspace, 'tickets', ticket, { status: 'open' });
}

/** The ticket's edit keeps its edit time, and replaces the later reopening because it is made on top of it. */
export function rebaseOnReopening(operation) {
  return { ...operation, baseRecord: { ...operation.baseRecord, status: 'open' } };
}

/** A signature that the user sends again resolves its ticket from any status. */
export function allowReopening(operation) {
  return operation.resource === 'signatures' ? changePayload(operation, { reopen: true }) : operation;
}

function isRefusedByClosedTicket({ isFailed, lastError }) {
  return isFailed && (lastError.code === 'ticket_closed' || lastError.details.ticketStatus === 'closed');
}
