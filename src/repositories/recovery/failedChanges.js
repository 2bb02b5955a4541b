import { getOperationTicketId, getOperationVisitId, isUserWork } from '@sync/operation';
import { findHeldOperationIds, groupDependents } from '@sync/operationDependencies';

/**
 * Names the one record whose changes to list. A ticket's `visitIds` add the visits that were linked to it later.
 * @typedef {{ commentId?: string, ticketId?: string, visitIds?: string[], visitId?: string, customerId?: string,
 *   planId?: string }} ChangeScope
 *
 * @typedef {object} FailedChange
 * @property {import('@sync/operation').Operation} operation the one that was refused
 * @property {import('@sync/operation').Operation[]} dependents
 * @property {import('@sync/operation').Operation} leadOperation the most valuable of them all
 */

// What would be hardest to do again comes first.
const VALUE_ORDER = [
  'signatures/create',
  'visits/complete',
  'time-entries/create',
  'costs/create',
  'comments/create',
  'visits/arrive',
];

/**
 * @param {ChangeScope} [scope]
 * @returns {FailedChange[]}
 */
export function listFailedChanges(operations, scope) {
  const failedOperations = operations.filter((operation) => operation.isFailed && isUserWork(operation));
  const dependentsById = groupDependents(operations, failedOperations);
  return failedOperations
    .map((operation) => {
      const dependents = dependentsById.get(operation.id).filter(isUserWork);
      return { operation, dependents, leadOperation: findLeadOperation([operation, ...dependents]) };
    })
    .filter((change) => !scope || isChangeInScope(change, scope));
}

/** @returns {{ id: string, operation: object, isHeld: boolean }[]} `isHeld` when it depends on a failed operation */
export function listWaitingChanges(operations) {
  const heldIds = findHeldOperationIds(operations);
  return operations
    .filter((operation) => !operation.isFailed && isUserWork(operation))
    .map((operation) => ({ id: operation.id, operation, isHeld: heldIds.has(operation.id) }));
}

/** @param {{ resource: string, recordId: string, references: object }} write an operation, or the like of a conflict */
export function isInScope(write, { ticketId, visitIds = [], visitId, customerId, planId }) {
  if (planId) return write.recordId === planId;
  if (visitId) return getOperationVisitId(write) === visitId;
  if (ticketId) return getOperationTicketId(write) === ticketId || visitIds.includes(getOperationVisitId(write));
  return write.recordId === customerId || write.references.customerId === customerId;
}

function isChangeInScope({ operation, dependents }, scope) {
  if (scope.commentId) return operation.recordId === scope.commentId;
  return [operation, ...dependents].some((candidate) => isInScope(candidate, scope));
}

function findLeadOperation(chain) {
  const valuableOperations = VALUE_ORDER.map((type) =>
    chain.find(({ resource, kind }) => `${resource}/${kind}` === type),
  );
  return valuableOperations.find(Boolean) ?? chain[0];
}
