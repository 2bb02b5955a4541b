import pLimit from 'p-limit';
import { createEmitter } from '@services/emitter';
import { createOperationStorage } from '@services/storage/operationStorage';
import { dependsOn, listHeldOperations } from './operationDependencies';

const INITIAL_DELIVERY_STATE = { attempts: 0, lastError: null, isFailed: false, uploadedKeys: [] };

/** Opens one user's unsent operations for one desk. An operation is listed only once it is stored. */
export async function openOperationQueue(keyValueStorage, scope, logger) {
  const operationStorage = createOperationStorage(keyValueStorage, scope, logger);
  const runExclusive = pLimit(1);
  const changes = createEmitter();
  const stored = await operationStorage.loadOperations();
  let operations = stored.operations.map((operation) => ({ ...INITIAL_DELIVERY_STATE, ...operation }));

  /** @returns {import('./operation').Operation[]} oldest first; the array changes identity when the queue changes */
  function listOperations() {
    return operations;
  }

  function findOperation(id) {
    return operations.find((operation) => operation.id === id);
  }

  /** Removes and appends operations in one atomic step. */
  function replaceOperations(removedIds, newOperations) {
    return runExclusive(async () => {
      const firstSequence = (operations.at(-1)?.sequence ?? 0) + 1;
      const keptOperations = operations.filter(({ id }) => !removedIds.includes(id));
      const heldOperations = newOperations.length > 0 ? listHeldOperations(keptOperations) : [];
      const addedOperations = newOperations.map((operation, index) => ({
        ...detachFromRefusals(operation, heldOperations),
        ...INITIAL_DELIVERY_STATE,
        sequence: firstSequence + index,
      }));
      await operationStorage.commitChange({ addedOperations, removedIds });

      const removedOperations = operations.filter(({ id }) => removedIds.includes(id));
      operations = [...keptOperations, ...addedOperations];
      changes.emit([...removedOperations, ...addedOperations]);
    });
  }

  function enqueueOperations(newOperations) {
    return replaceOperations([], newOperations);
  }

  function removeOperations(ids) {
    return replaceOperations(ids, []);
  }

  /** Memory changes even if the write fails: a lost delivery state only costs one repeated request after a restart. */
  function updateDeliveryState(id, getChanges) {
    return runExclusive(async () => {
      const previous = findOperation(id);
      if (!previous) return;
      const updated = { ...previous, ...getChanges(previous) };
      operations = operations.map((operation) => (operation === previous ? updated : operation));
      changes.emit(updated.isFailed || previous.isFailed ? [updated] : []);

      const { attempts, lastError, isFailed, uploadedKeys } = updated;
      await operationStorage.writeDeliveryState(id, { attempts, lastError, isFailed, uploadedKeys });
    });
  }

  return {
    unreadableCount: stored.unreadableCount,
    listOperations,
    findOperation,
    enqueueOperations,
    removeOperations,
    replaceOperations,
    updateDeliveryState,
    /** The listener receives the operations whose effect on records has changed. */
    subscribe: changes.subscribe,
  };
}

/** A new operation is not built on a change that the screens no longer show. */
function detachFromRefusals({ independentIds: _previousIds, ...operation }, heldOperations) {
  const independentIds = heldOperations
    .filter((held) => held.kind !== 'create' && dependsOn(operation, held))
    .map(({ id }) => id);
  return independentIds.length > 0 ? { ...operation, independentIds } : operation;
}
