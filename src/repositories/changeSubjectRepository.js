import { getOperationTicketId, getOperationVisitId } from '@sync/operation';
import { findRecord } from './recordQueries';

/**
 * The records that name an operation for the user. Each is null when it is unknown.
 * @typedef {{ ticket: object|null, visit: object|null, customer: object|null }} ChangeSubject
 */

/** @returns {Promise<ChangeSubject>} */
export async function getChangeSubject(workspace, operation) {
  const visitId = getOperationVisitId(operation);
  const visit = await findRecord(workspace, 'visits', visitId);
  // The queued copy comes first, because the visit may since have been deleted or moved to another customer.
  const customerId = operation.references.customerId ?? operation.baseRecord?.customerId ?? visit?.customerId;
  return {
    visit,
    ticket: await findRecord(workspace, 'tickets', getOperationTicketId(operation)),
    customer: await findRecord(workspace, 'customers', customerId),
  };
}
