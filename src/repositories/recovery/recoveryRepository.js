import { getOperationTicketId, getOperationVisitId } from '@sync/operation';
import { findHeldOperationIds, listDependents } from '@sync/operationDependencies';
import { isUserWork } from '@sync/syncStatus';
import { filterExistingFiles } from '../mediaRepository';
import { changePayload, listWithDependents, requeueOperations } from './operationChains';
import { getRecoveryAction } from './recoveryAction';
import { reopenAndSend } from './reopenAndSend';
import { saveAsNewVisit } from './saveAsNewVisit';

/**
 * Names the one record whose changes to list.
 * @typedef {{ commentId?: string, ticketId?: string, visitId?: string, customerId?: string }} ChangeScope
 */

/**
 * @typedef {object} FailedChange
 * @property {import('@sync/operation').Operation} operation
 * @property {import('@sync/operation').Operation[]} dependents
 * @property {import('./recoveryAction').RecoveryAction|null} recoveryAction
 */

/**
 * @param {ChangeScope} [scope]
 * @returns {FailedChange[]}
 */
export function listFailedChanges(operations, scope) {
  return operations
    .filter((operation) => operation.isFailed && isUserWork(operation) && (!scope || isInScope(operation, scope)))
    .map((operation) => {
      const dependents = listDependents(operations, operation);
      return { operation, dependents, recoveryAction: getRecoveryAction(operation, dependents) };
    });
}

/** @returns {{ id: string, operation: object, isHeld: boolean }[]} `isHeld` when it depends on a failed operation */
export function listWaitingChanges(operations) {
  const heldIds = findHeldOperationIds(operations);
  return operations
    .filter((operation) => !operation.isFailed && isUserWork(operation))
    .map((operation) => ({ id: operation.id, operation, isHeld: heldIds.has(operation.id) }));
}

/**
 * Carries out the failed operation's recovery action.
 * @returns {Promise<string|undefined>} the new visit's id after "Save as a new visit"
 */
export function recoverOperation(workspace, operationId) {
  return workspace.runExclusive(async () => {
    const operation = workspace.queue.findOperation(operationId);
    if (!operation?.isFailed) return undefined;
    const chain = listWithDependents(workspace, [operation]);
    const dependents = chain.slice(1);

    switch (getRecoveryAction(operation, dependents)) {
      case 'reopenAndSend':
        return reopenAndSend(workspace, operation);
      case 'saveAsNewVisit':
        return saveAsNewVisit(workspace, operation);
      case 'sendRest':
        return requeueOperations(workspace, [operation], []);
      case 'sendWithoutMissingPhotos':
        return requeueOperations(workspace, chain, [await removeMissingPhotos(workspace, operation), ...dependents]);
      default:
        return requeueOperations(workspace, chain, chain);
    }
  });
}

/** Removes the operation, what depends on it, and their files. That is the whole rollback. */
export function discardOperation(workspace, operationId) {
  return workspace.runExclusive(async () => {
    const operation = workspace.queue.findOperation(operationId);
    if (operation) await requeueOperations(workspace, listWithDependents(workspace, [operation]), []);
  });
}

async function removeMissingPhotos(workspace, operation) {
  const files = await filterExistingFiles(workspace, operation.files);
  return changePayload({ ...operation, files }, { photoKeys: files.map(({ key }) => key) });
}

function isInScope(operation, { commentId, ticketId, visitId, customerId }) {
  if (commentId) return operation.recordId === commentId;
  if (visitId) return getOperationVisitId(operation) === visitId;
  if (ticketId) return getOperationTicketId(operation) === ticketId;
  return operation.recordId === customerId || operation.references.customerId === customerId;
}
