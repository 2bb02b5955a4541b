import { getOperationTicketId } from '@sync/operation';
import { isTicketOpen } from '@waydesk/domain';
import { buildUpdateOperation } from '../recordOperations';
import { requireRecord } from '../recordQueries';
import { changePayload, listWithDependents, requeueOperations } from './operationChains';
import { isRefusedByClosedTicket } from './recoveryAction';

/** Reopens the ticket, then sends `failedOperation` and everything else that the closed ticket refused. */
export async function reopenAndSend(workspace, failedOperation) {
  const ticketId = getOperationTicketId(failedOperation);
  const ticket = await requireRecord(workspace, 'tickets', ticketId);
  const otherRefusals = workspace.queue
    .listOperations()
    .filter((operation) => isRefusedByClosedTicket(operation) && getOperationTicketId(operation) === ticketId);
  const operations = listWithDependents(workspace, [failedOperation, ...otherRefusals]);

  const reopenOperation = buildUpdateOperation(workspace, 'tickets', ticket, { status: 'open' });
  // With their original edit times, the resent changes of the ticket would lose to the reopen.
  const { updatedAt } = reopenOperation.payload;
  const resentOperations = operations.map((operation) => {
    if (operation.resource === 'signatures') return changePayload(operation, { updatedAt, reopen: true });
    return operation.resource === 'tickets' ? changePayload(operation, { updatedAt }) : operation;
  });
  await requeueOperations(workspace, operations, [
    ...(isTicketOpen(ticket) ? [] : [reopenOperation]),
    ...resentOperations,
  ]);
}
