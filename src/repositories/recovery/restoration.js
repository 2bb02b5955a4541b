import { listFieldErrors, pickFields, RESOURCE_DEFINITIONS } from '@waydesk/domain';
import { getRecordCopies } from '../operationQueueing';
import { buildCreateOperation, buildUpdateOperation } from '../recordOperations';
import { findCurrentRecord, findRecord } from '../recordQueries';
import { checkOperation, findAcceptedRecord } from './obstacle';
import { buildReopenOperation } from './reopenAndSend';

// The phone cannot tell a deleted record from one that a restored backup never had. It sends the creation in both
// cases: for a deleted record that is a duplicate, which counts as delivered, and the write after it restores the
// record.

/**
 * Builds what brings back the operation's missing parents and its own record.
 * @param {{ isKnownDeleted?: boolean }} [options] `isKnownDeleted`: the server has the record as a tombstone, so it
 *   needs no creation
 * @returns {Promise<{ operations: object[], reopensTicket: boolean }|null>} null if the phone lacks a copy, or the user
 *   may not send it
 */
export async function planRestoration(workspace, operation, options = {}) {
  const { isKnownDeleted = Boolean(operation.lastError?.details.changedBy) } = options;
  const { kind, resource, payload, baseRecord } = operation;
  const record = kind === 'create' ? payload : { ...baseRecord, ...payload };
  if (record.visitId && !(await findAcceptedRecord(workspace, 'visits', record.visitId))) return null;
  const parentOperations = await buildParentOperations(workspace, record, getRecordCopies(operation));
  if (!parentOperations) return null;
  if (kind === 'create' || (await findCurrentRecord(workspace, resource, baseRecord))) {
    return { operations: parentOperations, reopensTicket: false };
  }

  const restoringEdit = buildUpdateOperation(workspace, resource, baseRecord, {});
  const creations = canCreateAgain(workspace, resource, baseRecord)
    ? [buildCreation(workspace, resource, baseRecord)]
    : [];
  const isForbidden = (await checkOperation(workspace, restoringEdit, baseRecord)) !== null;
  if (isForbidden || (creations.length === 0 && !isKnownDeleted)) return null;

  const ticket =
    resource === 'visits' || record.visitId ? null : await findRecord(workspace, 'tickets', record.ticketId);
  const reopenOperations = ticket?.status === 'closed' ? [buildReopenOperation(workspace, ticket)] : [];
  return {
    operations: [...parentOperations, ...reopenOperations, ...creations, restoringEdit],
    reopensTicket: reopenOperations.length > 0,
  };
}

/**
 * @param {{ customerId?: string, ticketId?: string, visitId?: string }} record
 * @returns {Promise<object[]|null>} the creations of its missing customer and ticket; null if `copies` lacks one
 */
export async function buildParentOperations(workspace, { customerId, ticketId, visitId }, copies) {
  const isTicketMissing = Boolean(ticketId) && !visitId && !(await findAcceptedRecord(workspace, 'tickets', ticketId));
  if (isTicketMissing && copies.tickets?.id !== ticketId) return null;
  const neededCustomerId = isTicketMissing ? copies.tickets.customerId : customerId;
  const isCustomerMissing =
    Boolean(neededCustomerId) && !(await findAcceptedRecord(workspace, 'customers', neededCustomerId));
  if (isCustomerMissing && copies.customers?.id !== neededCustomerId) return null;

  return [
    ...(isCustomerMissing ? [buildCreation(workspace, 'customers', copies.customers)] : []),
    ...(isTicketMissing ? await buildTicketOperations(workspace, copies.tickets) : []),
  ];
}

/** A finished ticket comes back in progress, so that it accepts the work that waits for it. */
async function buildTicketOperations(workspace, ticket) {
  const assignee = await findRecord(workspace, 'members', ticket.assigneeId);
  const creation = buildCreation(workspace, 'tickets', { ...ticket, assigneeId: assignee?.id ?? null });
  if (!ticket.status || ticket.status === 'new') return [creation];
  const status = ticket.status === 'closed' || ticket.status === 'resolved' ? 'in_progress' : ticket.status;
  return [creation, buildUpdateOperation(workspace, 'tickets', { ...creation.payload, status: 'new' }, { status })];
}

/** A creation makes the sender the owner of a time entry, and a visit starts as scheduled. */
function canCreateAgain(workspace, resource, record) {
  if (!RESOURCE_DEFINITIONS[resource].creationFields || listFieldErrors(resource, record).length > 0) return false;
  if (resource === 'time-entries') return record.userId === workspace.userId;
  return resource !== 'visits' || record.status === 'scheduled';
}

function buildCreation(workspace, resource, record) {
  const { creationFields } = RESOURCE_DEFINITIONS[resource];
  return buildCreateOperation(workspace, resource, pickFields(record, ['id', ...creationFields]));
}
