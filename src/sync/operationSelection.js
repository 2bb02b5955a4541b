import { listUnsentFiles } from './operation';
import { createDependencyIndex, dependsOn, findHeldOperationIds, mustFollow } from './operationDependencies';

/** @returns {object[]} the operations whose requests can be sent now, in this order, as long as each succeeds */
export function listSendableOperations(operations, getBackoff) {
  const heldOperations = createDependencyIndex();
  const delayed = [];
  const sendable = [];
  for (const operation of operations) {
    const backoff = getBackoff(operation.id);
    if (backoff?.blocksQueue) break;
    if (heldOperations.addIfHeld(operation)) continue;

    const isDelayed = backoff || listUnsentFiles(operation).length > 0 || waitsForAny(operation, delayed);
    (isDelayed ? delayed : sendable).push(operation);
  }
  return sendable;
}

/** @returns {object|undefined} the oldest operation with a file that can be uploaded now */
export function selectNextFileUpload(operations, getBackoff) {
  const candidates = operations.filter(
    (operation) => listUnsentFiles(operation).length > 0 && !getBackoff(operation.id),
  );
  if (candidates.length === 0) return undefined;
  const heldIds = findHeldOperationIds(operations);
  return candidates.find(({ id }) => !heldIds.has(id));
}

function waitsForAny(operation, earlierOperations) {
  return earlierOperations.some((earlier) => dependsOn(operation, earlier) || mustFollow(operation, earlier));
}
