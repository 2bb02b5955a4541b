import { isVisitAction } from './operation';

/** Whether `operation` makes no sense without `earlier`. It is then held while `earlier` is failed. */
export function dependsOn(operation, earlier) {
  const isVisitProgress = isVisitAction(earlier) && earlier.kind !== 'cancel';
  if ((earlier.kind === 'create' || isVisitProgress) && involvesRecordOf(operation, earlier)) return true;
  const isReopen = operation.payload?.status === 'open';
  return isSameTicketStatusChange(operation, earlier) && !isReopen;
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

/** @returns {Set<string>} the ids of the operations that are failed or depend on a failed one */
export function findHeldOperationIds(operations) {
  const heldOperations = [];
  for (const operation of operations) {
    if (operation.isFailed || heldOperations.some((earlier) => dependsOn(operation, earlier))) {
      heldOperations.push(operation);
    }
  }
  return new Set(heldOperations.map(({ id }) => id));
}

function involvesRecordOf(operation, other) {
  const isSameRecord = operation.resource === other.resource && operation.recordId === other.recordId;
  return isSameRecord || Object.values(operation.references).includes(other.recordId);
}

function isSameTicketStatusChange(operation, other) {
  const ticketId = getStatusChangeTicketId(other);
  return ticketId !== null && ticketId === getStatusChangeTicketId(operation);
}

function getStatusChangeTicketId({ resource, recordId, payload }) {
  if (resource === 'signatures') return payload.ticketId;
  return resource === 'tickets' && payload?.status ? recordId : null;
}
