import pLimit from 'p-limit';
import { createEmitter } from '@services/emitter';
import { createOperationStorage } from '@services/storage/operationStorage';
import { indexById, pickFields } from '@waydesk/domain';
import { createDependencyIndex } from './operationDependencies';
import { addSharedFiles, listOperationsWithFile } from './sharedFiles';

const INITIAL_DELIVERY_STATE = { attempts: 0, lastError: null, isFailed: false, uploadedKeys: [] };

/**
 * Opens one user's unsent operations for one desk. An operation is listed only once it is stored.
 * Appending takes the same time however long the queue is.
 */
export async function openOperationQueue(keyValueStorage, scope, logger) {
  const operationStorage = createOperationStorage(keyValueStorage, scope, logger);
  const runExclusive = pLimit(1);
  const changes = createEmitter();
  const stored = await operationStorage.loadOperations();
  const operationsById = indexById(stored.operations.map((operation) => ({ ...INITIAL_DELIVERY_STATE, ...operation })));
  let lastSequence = stored.operations.at(-1)?.sequence ?? 0;
  let operationList = null;
  let held = indexHeldOperations(listOperations());

  /** @returns {import('./operation').Operation[]} oldest first; the array changes identity when the queue changes */
  function listOperations() {
    operationList ??= [...operationsById.values()];
    return operationList;
  }

  function findOperation(id) {
    return operationsById.get(id);
  }

  /** @returns {object[]} the operations that have become held, or are no longer held */
  function rebuildHeldIndex() {
    const previousIds = held.ids;
    held = indexHeldOperations(listOperations());
    return listOperations().filter(({ id }) => held.ids.has(id) !== previousIds.has(id));
  }

  function applyChange({ addedOperations, removedIds }) {
    const removedOperations = removedIds.map(findOperation).filter(Boolean);
    removedIds.forEach((id) => operationsById.delete(id));
    operationList = null;
    const releasedOperations = removedIds.some((id) => held.ids.has(id)) ? rebuildHeldIndex() : [];
    for (const operation of addedOperations) {
      operationsById.set(operation.id, operation);
      held.addIfHeld(operation);
    }
    operationList = null;
    changes.emit([...removedOperations, ...releasedOperations, ...addedOperations]);
  }

  /** Removes and appends operations in one atomic step. */
  function replaceOperations(removedIds, newOperations) {
    return runExclusive(async () => {
      const removedIdSet = new Set(removedIds);
      const keptHeld =
        removedIds.length > 0 ? indexHeldOperations(listOperations().filter(({ id }) => !removedIdSet.has(id))) : held;
      const addedOperations = newOperations
        .map((operation, index) => ({
          ...detachFromRefusals(operation, keptHeld),
          ...INITIAL_DELIVERY_STATE,
          sequence: lastSequence + index + 1,
        }))
        // Outside this lock, the file's other operation could be delivered meanwhile, and the file deleted.
        .map((operation) => (operation.sharedFileKeys ? addSharedFiles(operation, listOperations()) : operation));
      await operationStorage.commitChange({ addedOperations, removedIds });
      lastSequence += addedOperations.length;
      applyChange({ addedOperations, removedIds });
    });
  }

  /** Unlike `replaceOperations`, it is not atomic: one that stays stored is only sent again. */
  function removeDeliveredOperations(ids) {
    return runExclusive(async () => {
      await operationStorage.removeInOrder(ids);
      applyChange({ addedOperations: [], removedIds: ids });
    });
  }

  /** Memory changes even if the write fails: a lost delivery state only costs one repeated request after a restart. */
  async function writeDeliveryStates(previousOperations, getChanges) {
    if (previousOperations.length === 0) return;
    const updatedOperations = previousOperations.map((previous) => ({ ...previous, ...getChanges(previous) }));
    updatedOperations.forEach((operation) => operationsById.set(operation.id, operation));
    operationList = null;
    const refusals = updatedOperations.filter(({ isFailed }, index) => isFailed || previousOperations[index].isFailed);
    changes.emit(refusals.length > 0 ? [...new Set([...refusals, ...rebuildHeldIndex()])] : []);

    const stateFields = Object.keys(INITIAL_DELIVERY_STATE);
    await operationStorage.writeDeliveryStates(
      updatedOperations.map((operation) => [operation.id, pickFields(operation, stateFields)]),
    );
  }

  function updateDeliveryStates(ids, getChanges) {
    return runExclusive(() => writeDeliveryStates(ids.map(findOperation).filter(Boolean), getChanges));
  }

  /** The upload counts for every operation that has the file, also one that is being queued. */
  function markFileUploaded(fileKey) {
    return runExclusive(() => {
      const operations = listOperationsWithFile(listOperations(), fileKey).filter(
        ({ isFailed, uploadedKeys }) => !isFailed && !uploadedKeys.includes(fileKey),
      );
      return writeDeliveryStates(operations, ({ uploadedKeys }) => ({
        uploadedKeys: [...uploadedKeys, fileKey],
        attempts: 0,
        lastError: null,
      }));
    });
  }

  return {
    unreadableCount: stored.unreadableCount,
    listOperations,
    findOperation,
    /** Whether the operation is failed or depends on a failed one. */
    isHeld: (id) => held.ids.has(id),
    enqueueOperations: (newOperations) => replaceOperations([], newOperations),
    replaceOperations,
    removeDeliveredOperations,
    updateDeliveryStates,
    markFileUploaded,
    /** The listener receives the operations whose effect on records has changed. */
    subscribe: changes.subscribe,
  };
}

function indexHeldOperations(operations) {
  const index = createDependencyIndex();
  const ids = new Set();

  function addIfHeld(operation) {
    if (index.addIfHeld(operation)) ids.add(operation.id);
  }

  operations.forEach(addIfHeld);
  return { ids, addIfHeld, listDependencies: index.listDependencies };
}

/** A new operation is not built on a change that the screens no longer show. */
function detachFromRefusals({ independentIds: _previousIds, ...operation }, held) {
  const independentIds = held
    .listDependencies(operation)
    .filter(({ kind }) => kind !== 'create')
    .map(({ id }) => id);
  return independentIds.length > 0 ? { ...operation, independentIds } : operation;
}
