import pLimit from 'p-limit';
import { indexById } from '@waydesk/domain';
import { splitIntoBatches } from './jsonStorage';
import { isCachedByParent, listPartitionIndexes } from './partitioning';

// Reads can run between two batches, so a screen does not wait for a whole download to be stored.
const BATCH_PARTITION_COUNT = 32;

/**
 * Reads and rewrites partitions, each a Map of records by id. A Map that has been returned is never mutated.
 * @param {(resource: string) => Promise<void>} options.onUnreadable awaited before an unreadable partition is dropped
 */
export function createPartitionStore({ jsonStorage, keyPrefix, onUnreadable }) {
  const runInOrder = pLimit(1);
  const loadedPartitions = new Map();
  const loadsByKey = new Map();
  const fullyLoadedResources = new Set();

  /** Loads run beside each other, and a write runs alone. A failed load is reported to its readers. */
  function runExclusive(write) {
    return runInOrder(async () => {
      await Promise.allSettled(loadsByKey.values());
      return write();
    });
  }

  function getResourcePrefix(resource) {
    return `${keyPrefix}${resource}:`;
  }

  function getKeys(resource, indexes) {
    return indexes.map((index) => getResourcePrefix(resource) + index);
  }

  async function loadPartitions(resource, keys) {
    const missingKeys = keys.filter((key) => !loadedPartitions.has(key));
    const results = await jsonStorage.readValues(missingKeys);
    const unreadableKeys = missingKeys.filter((_, index) => !isReadable(results[index]));
    if (unreadableKeys.length > 0) {
      await onUnreadable(resource);
      await jsonStorage.removeValues(unreadableKeys);
    }
    const storedRecords = new Map(
      missingKeys.map((key, index) => [key, isReadable(results[index]) ? results[index].value : null]),
    );
    return keys.map((key) => loadedPartitions.get(key) ?? indexById(storedRecords.get(key) ?? []));
  }

  async function loadIntoMemory(resource, keys) {
    try {
      const partitions = await loadPartitions(resource, keys);
      keys.forEach((key, index) => loadedPartitions.set(key, partitions[index]));
    } finally {
      keys.forEach((key) => loadsByKey.delete(key));
    }
  }

  /** @returns {Promise<void>[]} the loads that `keys` wait for, including those that other reads have started */
  function startLoads(resource, keys) {
    const missingKeys = keys.filter((key) => !loadedPartitions.has(key) && !loadsByKey.has(key));
    if (missingKeys.length > 0) {
      const load = loadIntoMemory(resource, missingKeys);
      missingKeys.forEach((key) => loadsByKey.set(key, load));
    }
    return keys.map((key) => loadsByKey.get(key));
  }

  /** @returns {Promise<Map<string, object>[]>} */
  async function readPartitions(resource, indexes) {
    const keys = getKeys(resource, indexes);
    // A read holds the lock only to start its loads, so a removal can come between their end and this check.
    while (!keys.every((key) => loadedPartitions.has(key))) {
      await Promise.all(await runInOrder(startLoads, resource, keys));
    }
    return keys.map((key) => loadedPartitions.get(key));
  }

  /** @returns {Map<string, object>|undefined} undefined unless the partition is in memory */
  function peekPartition(resource, index) {
    return loadedPartitions.get(getKeys(resource, [index])[0]);
  }

  function isFullyLoaded(resource) {
    if (fullyLoadedResources.has(resource)) return true;
    const isLoaded = listPartitionIndexes(resource).every((index) => peekPartition(resource, index));
    if (isLoaded) fullyLoadedResources.add(resource);
    return isLoaded;
  }

  function keepInMemory(resource, entries) {
    for (const [key, partition] of entries) {
      // Child records stay out of memory until a screen asks for them.
      if (loadedPartitions.has(key) || !isCachedByParent(resource)) loadedPartitions.set(key, partition);
    }
  }

  async function updateBatch(resource, indexes, updatePartition, onChange) {
    const keys = getKeys(resource, indexes);
    const partitions = await loadPartitions(resource, keys);
    const previousEntries = keys.map((key, keyIndex) => [key, partitions[keyIndex]]);
    const changedEntries = previousEntries.flatMap(([key, partition], keyIndex) => {
      const copy = new Map(partition);
      updatePartition(copy, indexes[keyIndex]);
      return hasSameRecords(partition, copy) ? [] : [[key, copy]];
    });
    if (changedEntries.length === 0) return;

    function publishEarly(entries) {
      if (!onChange) return;
      // A read of a partition that is not in memory waits for the lock, so it gets these records too.
      keepInMemory(resource, entries);
      onChange();
    }
    try {
      publishEarly(changedEntries);
      await jsonStorage.writeValues(changedEntries.map(([key, partition]) => [key, [...partition.values()]]));
    } catch (error) {
      // A retry writes only what differs from memory.
      publishEarly(previousEntries);
      throw error;
    }
    keepInMemory(resource, changedEntries);
  }

  /**
   * Writes only the partitions that `updatePartition` changes.
   * @param {(partition: Map<string, object>, index: number) => void} updatePartition mutates a copy
   * @param {() => void} [onChange] with it, reads do not wait for storage: it is called before the changed partitions
   *   are written, and again if that fails and they are rolled back
   */
  async function updatePartitions(resource, indexes, updatePartition, onChange) {
    for (const batch of splitIntoBatches(indexes, BATCH_PARTITION_COUNT)) {
      await runExclusive(() => updateBatch(resource, batch, updatePartition, onChange));
    }
  }

  async function hasStoredPartitions(resource) {
    return (await jsonStorage.listKeys(getResourcePrefix(resource))).length > 0;
  }

  /** Leaves the partitions that are in memory. */
  function removeStoredPartitions(resource) {
    return jsonStorage.removeByPrefix(getResourcePrefix(resource));
  }

  function removePartitions(resource) {
    return runExclusive(async () => {
      fullyLoadedResources.delete(resource);
      getKeys(resource, listPartitionIndexes(resource)).forEach((key) => loadedPartitions.delete(key));
      await removeStoredPartitions(resource);
    });
  }

  function removeAllPartitions() {
    return runExclusive(async () => {
      fullyLoadedResources.clear();
      loadedPartitions.clear();
      await jsonStorage.removeByPrefix(keyPrefix);
    });
  }

  return {
    readPartitions,
    peekPartition,
    isFullyLoaded,
    updatePartitions,
    hasStoredPartitions,
    removeStoredPartitions,
    removePartitions,
    removeAllPartitions,
  };
}

function isReadable(result) {
  return result.status === 'fulfilled' && (result.value === null || Array.isArray(result.value));
}

function hasSameRecords(partition, other) {
  return partition.size === other.size && [...partition.values()].every((record) => other.get(record.id) === record);
}
