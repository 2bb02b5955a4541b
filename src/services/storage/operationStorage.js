import { createJsonStorage } from './jsonStorage';

const FORMAT_VERSION = 1;

/**
 * Stores one user's unsent operations for one desk. An operation is written once and never rewritten; its delivery
 * state has a key of its own. Keys carry no format version, so that every later release finds unsent work.
 *
 * A change to several operations is first stored as one journal value, which makes it atomic. The journal is spread
 * over the operations' keys before the next change. Calls must not overlap.
 */
export function createOperationStorage(keyValueStorage, { userId, deskId }, logger) {
  const jsonStorage = createJsonStorage(keyValueStorage, logger);
  const operationPrefix = `operation:${userId}:${deskId}:`;
  const statePrefix = `operation-state:${userId}:${deskId}:`;
  const journalKey = `operation-journal:${userId}:${deskId}`;
  let journal = null;

  /** @returns {Promise<{ operations: object[], unreadableCount: number }>} unreadable values stay in storage */
  async function loadOperations() {
    const [journalResult] = await jsonStorage.readValues([journalKey]);
    journal = journalResult.value ?? null;
    const results = await jsonStorage.readValues(await jsonStorage.listKeys(operationPrefix));
    const storedOperations = results.filter((result) => result.value).map((result) => result.value);

    const operationsById = new Map(
      [...storedOperations, ...(journal?.addedOperations ?? [])].map((operation) => [operation.id, operation]),
    );
    journal?.removedIds.forEach((id) => operationsById.delete(id));
    const operations = [...operationsById.values()].sort((first, second) => first.sequence - second.sequence);

    const states = await jsonStorage.readValues(operations.map(({ id }) => statePrefix + id));
    return {
      operations: operations.map((operation, index) => ({ ...operation, ...states[index].value })),
      unreadableCount: [journalResult, ...results].filter(({ status }) => status === 'rejected').length,
    };
  }

  function buildEntry(operation) {
    return [operationPrefix + operation.id, { ...operation, formatVersion: FORMAT_VERSION }];
  }

  /** A write that reports a failure may still have been stored. It would duplicate the user's second attempt. */
  async function writeOrRollBack(key, value) {
    try {
      await jsonStorage.writeValue(key, value);
    } catch (error) {
      await jsonStorage.removeValues([key]).catch((removalError) => logger.error('rollback failed', removalError));
      throw error;
    }
  }

  async function removeOperations(ids) {
    await jsonStorage.removeValues(ids.map((id) => operationPrefix + id));
    try {
      await jsonStorage.removeValues(ids.map((id) => statePrefix + id));
    } catch (error) {
      // The operations are gone by now, so this is not a failed removal.
      logger.warn('removing delivery states failed', error);
    }
  }

  async function applyJournal() {
    if (!journal) return;
    await jsonStorage.writeValues(journal.addedOperations.map(buildEntry));
    await removeOperations(journal.removedIds);
    await jsonStorage.removeValues([journalKey]);
    journal = null;
  }

  /** Adds and removes operations, all or none. */
  async function commitChange({ addedOperations, removedIds }) {
    await applyJournal();
    if (addedOperations.length + removedIds.length > 1) {
      const nextJournal = { formatVersion: FORMAT_VERSION, addedOperations, removedIds };
      await writeOrRollBack(journalKey, nextJournal);
      journal = nextJournal;
    } else if (addedOperations.length === 1) {
      await writeOrRollBack(...buildEntry(addedOperations[0]));
    } else {
      await removeOperations(removedIds);
    }
  }

  /** An interruption leaves the last of `ids` stored. */
  async function removeInOrder(ids) {
    await applyJournal();
    await removeOperations(ids);
  }

  /** @param {[string, object][]} entries operation ids with their delivery states */
  function writeDeliveryStates(entries) {
    return jsonStorage.writeValues(entries.map(([id, deliveryState]) => [statePrefix + id, deliveryState]));
  }

  /** Deletes unreadable operations too. The journal goes last, because it hides operations that were removed. */
  async function deleteAllOperations() {
    await jsonStorage.removeByPrefix(operationPrefix);
    await jsonStorage.removeByPrefix(statePrefix);
    await jsonStorage.removeValues([journalKey]);
    journal = null;
  }

  return { loadOperations, commitChange, removeInOrder, writeDeliveryStates, deleteAllOperations };
}
