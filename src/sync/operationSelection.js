import { listUnsentFiles } from './operation';
import { dependsOn, findHeldOperationIds, mustFollow } from './operationDependencies';

/** @returns {object|undefined} the oldest operation whose request can be sent now */
export function selectNextRequest(operations, getBackoff) {
  const held = [];
  const delayed = [];
  for (const operation of operations) {
    const backoff = getBackoff(operation.id);
    if (backoff?.blocksQueue) return undefined;

    if (operation.isFailed || held.some((earlier) => dependsOn(operation, earlier))) {
      held.push(operation);
    } else if (backoff || listUnsentFiles(operation).length > 0 || waitsForAny(operation, delayed)) {
      delayed.push(operation);
    } else {
      return operation;
    }
  }
  return undefined;
}

/** @returns {object|undefined} the oldest operation with a file that can be uploaded now */
export function selectNextFileUpload(operations, getBackoff) {
  const heldIds = findHeldOperationIds(operations);
  return operations.find(
    (operation) => listUnsentFiles(operation).length > 0 && !heldIds.has(operation.id) && !getBackoff(operation.id),
  );
}

function waitsForAny(operation, earlierOperations) {
  return earlierOperations.some((earlier) => dependsOn(operation, earlier) || mustFollow(operation, earlier));
}
