import { getOperationTicketId, getOperationVisitId } from '@sync/operation';

/**
 * The records that name an operation for the user. Each is null when it is unknown.
 * @typedef {{ ticket: object|null, visit: object|null, customer: object|null }} ChangeSubject
 */

/** @returns {Promise<ChangeSubject>} */
export async function getChangeSubject(workspace, operation) {
  const findRecord = (resource, id) => (id ? workspace.records.getRecord(resource, id) : null);
  const visitId = getOperationVisitId(operation);
  const visit = await findRecord('visits', visitId);
  // The queued copy comes first, because the visit may since have been deleted or moved to another customer.
  const customerId = operation.references.customerId ?? operation.baseRecord?.customerId ?? visit?.customerId;
  return {
    visit,
    ticket: await findRecord('tickets', getOperationTicketId(operation)),
    customer: await findRecord('customers', customerId),
  };
}
