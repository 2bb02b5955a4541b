import { isCachedByParent } from '@services/storage/partitioning';
import { getOperationTicketId, getOperationVisitId } from '@sync/operation';
import { RESOURCE_DEFINITIONS } from '@waydesk/domain';
import { findRecord } from './recordQueries';

/** @import { Customer, Ticket, Visit } from '@services/api/recordTypes' */

/**
 * The records that name an operation for the user. Each is null when it is unknown.
 * @typedef {{ ticket: Ticket|null, visit: Visit|null, customer: Customer|null }} ChangeSubject
 */

// Every field that names a record: those of the resources, and the members that refusals and conflicts name.
const REFERENCED_RESOURCES = Object.assign(
  { changedBy: 'members', replacedBy: 'members' },
  ...Object.values(RESOURCE_DEFINITIONS).map(({ references, weakReferences }) => ({
    ...references,
    ...weakReferences,
  })),
);

/** @returns {Promise<ChangeSubject>} the operation's own copy stands in for a record that no longer exists */
export async function getChangeSubject(workspace, operation) {
  const { references, baseRecord, parentRecords = {} } = operation;
  const visit = (await findRecord(workspace, 'visits', getOperationVisitId(operation))) ?? parentRecords.visits ?? null;
  const ticket =
    (await findRecord(workspace, 'tickets', getOperationTicketId(operation))) ?? parentRecords.tickets ?? null;
  // The queued copy comes first, because the visit may since have been moved to another customer.
  const customerId = references.customerId ?? baseRecord?.customerId ?? (visit ?? ticket)?.customerId;
  const customer = (await findRecord(workspace, 'customers', customerId)) ?? parentRecords.customers ?? null;
  return { visit, ticket, customer };
}

/** @returns {Promise<Map<string, object>>} the records that the id fields of `valueSets` name, except signatures */
export async function readReferencedRecords(workspace, valueSets) {
  const records = await Promise.all(
    valueSets.flatMap((values) =>
      Object.entries(REFERENCED_RESOURCES)
        .filter(([, resource]) => !isCachedByParent(resource))
        .map(([field, resource]) => findRecord(workspace, resource, values?.[field])),
    ),
  );
  return new Map(records.filter(Boolean).map((record) => [record.id, record]));
}
