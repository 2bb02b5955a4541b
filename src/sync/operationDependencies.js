import { isTicketSignable, listReferences } from '@waydesk/domain';
import { isStepTimeCorrection, isVisitAction, isVisitStep } from './operation';

const VISIT_UNAVAILABLE_CODES = ['not_visit_technician', 'visit_changed', 'record_not_found'];

/** Whether `operation` makes no sense without `earlier`. It is then held while `earlier` is failed. */
export function dependsOn(operation, earlier) {
  if (earlier.kind === 'create') return isSameRecord(operation, earlier) || isNamedInPayload(operation, earlier);
  if (operation.recordId === earlier.payload?.timeEntryId) return true;
  // The screens no longer showed `earlier` when the user made `operation`.
  if (operation.independentIds?.includes(earlier.id)) return false;
  if (isVisitStep(earlier)) return dependsOnVisitStep(operation, earlier);
  return operation.resource === 'signatures' && isNamedInPayload(operation, earlier) && makesTicketSignable(earlier);
}

/** Whether `operation` must not overtake `earlier` while that can still be delivered. */
export function mustFollow(operation, earlier) {
  if (involvesRecordOf(operation, earlier) || isSameTicketStatusChange(operation, earlier)) return true;
  if (operation.kind === 'start-travel' && isVisitAction(earlier)) return true;
  const endsRecord = operation.kind === 'delete' || operation.payload?.status === 'closed';
  return endsRecord && involvesRecordOf(earlier, operation);
}

/** @returns {object[]} the later operations that depend on `operation`, directly or not */
export function listDependents(operations, operation) {
  const chain = [operation];
  for (const later of operations.filter(({ sequence }) => sequence > operation.sequence)) {
    if (chain.some((earlier) => dependsOn(later, earlier))) chain.push(later);
  }
  return chain.slice(1);
}

/** @returns {object[]} the operations that are failed or depend on a failed one */
export function listHeldOperations(operations) {
  const heldOperations = [];
  for (const operation of operations) {
    if (operation.isFailed || heldOperations.some((earlier) => dependsOn(operation, earlier))) {
      heldOperations.push(operation);
    }
  }
  return heldOperations;
}

/** @returns {Set<string>} */
export function findHeldOperationIds(operations) {
  return new Set(listHeldOperations(operations).map(({ id }) => id));
}

/** Whether a step was refused because its visit was cancelled, reassigned, moved to another customer or deleted. */
export function isVisitUnavailable({ code, details }) {
  return VISIT_UNAVAILABLE_CODES.includes(code) || details.fromStatus === 'cancelled';
}

/** A visit's entries wait only if they have to move to a new visit with the step. */
function dependsOnVisitStep(operation, step) {
  if (!involvesRecordOf(operation, step)) return false;
  if (isVisitStep(operation) || isStepTimeCorrection(operation)) return true;
  return step.isFailed && isVisitUnavailable(step.lastError);
}

function makesTicketSignable({ resource, payload }) {
  return resource === 'tickets' && isTicketSignable(payload);
}

function isSameRecord(operation, other) {
  return operation.resource === other.resource && operation.recordId === other.recordId;
}

function isNamedInPayload({ resource, payload }, other) {
  return listReferences(resource, payload).some(({ id }) => id === other.recordId);
}

function involvesRecordOf(operation, other) {
  return isSameRecord(operation, other) || Object.values(operation.references).includes(other.recordId);
}

function isSameTicketStatusChange(operation, other) {
  const ticketId = getStatusChangeTicketId(other);
  return ticketId !== null && ticketId === getStatusChangeTicketId(operation);
}

/** @returns {string|null} the ticket whose status the operation can change */
export function getStatusChangeTicketId({ kind, resource, recordId, payload, references }) {
  if (kind === 'arrive') return references.ticketId ?? null;
  if (resource === 'signatures') return payload.ticketId;
  return resource === 'tickets' && payload?.status ? recordId : null;
}
