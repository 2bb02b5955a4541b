import { excludeRefused } from '@calculations/refusedRecords';
import { compareByLatestUpdate } from '@calculations/ticketIndex';
import { assertCanChangeEntry, indexById } from '@waydesk/domain';
import { getChangeSubject } from '../changeSubjectRepository';
import { changePayload } from '../recordOperations';
import { requireRecord } from '../recordQueries';
import { allowReopening } from './reopenAndSend';

/** @import { Customer, Ticket } from '@services/api/recordTypes' */

/**
 * Lists the tickets that can take a refused creation, those of its customer first. A signature stays with its customer.
 * @returns {Promise<{ ticket: Ticket, customer?: Customer }[]>}
 */
export async function listMoveTargets(workspace, operation) {
  const { customer } = await getChangeSubject(workspace, operation);
  const customersById = indexById(await workspace.records.listRecords('customers'));
  const isOfCustomer = (ticket) => ticket.customerId === customer?.id;
  const isCustomerFixed = operation.resource === 'signatures' && customersById.has(customer?.id);

  return excludeRefused(await workspace.records.listRecords('tickets'))
    .filter((ticket) => ticket.status !== 'closed' && ticket.id !== operation.payload.ticketId)
    .filter((ticket) => !isCustomerFixed || isOfCustomer(ticket))
    .sort((first, second) => isOfCustomer(second) - isOfCustomer(first) || compareByLatestUpdate(first, second))
    .map((ticket) => ({ ticket, customer: customersById.get(ticket.customerId) }));
}

/** @returns {Promise<object[]>} a refused creation and its later edits, on the ticket `ticketId` */
export async function moveChainToTicket(workspace, [creation, ...dependents], ticketId) {
  const ticket = await requireRecord(workspace, 'tickets', ticketId);
  assertCanChangeEntry({ entry: { ticketId }, ticket });
  const references = { ticketId };
  const parentFields = { ticketId, ...(creation.payload.visitId && { visitId: null }) };
  const baseRecord = creation.resource === 'signatures' ? ticket : undefined;

  return [
    allowReopening(changePayload({ ...creation, references, baseRecord }, parentFields)),
    ...dependents.map((dependent) => moveDependent(dependent, parentFields)),
  ];
}

/** A dependent is an edit of the moved record, or a delivery of the moved signature's report. */
function moveDependent(operation, parentFields) {
  const { ticketId } = parentFields;
  if (operation.resource === 'report-deliveries') {
    return changePayload({ ...operation, references: { ...operation.references, ticketId } }, { ticketId });
  }
  return { ...operation, references: { ticketId }, baseRecord: { ...operation.baseRecord, ...parentFields } };
}
