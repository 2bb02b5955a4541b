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
  const runExclusive = pLimit(1);
  const loadedPartitions = new Map();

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

  /** @returns {Promise<Map<string, object>[]>} */
  async function readPartitions(resource, indexes) {
    const keys = getKeys(resource, indexes);
    if (keys.every((key) => loadedPartitions.has(key))) return keys.map((key) => loadedPartitions.get(key));
    return runExclusive(async () => {
      const partitions = await loadPartitions(resource, keys);
      keys.forEach((key, index) => loadedPartitions.set(key, partitions[index]));
      return partitions;
    });
  }

  /** @returns {Map<string, object>|undefined} undefined unless the partition is in memory */
  function peekPartition(resource, index) {
    return loadedPartitions.get(getKeys(resource, [index])[0]);
  }

  async function updateBatch(resource, indexes, updatePartition) {
    const keys = getKeys(resource, indexes);
    const changedEntries = (await loadPartitions(resource, keys)).flatMap((partition, keyIndex) => {
      const copy = new Map(partition);
      updatePartition(copy, indexes[keyIndex]);
      return hasSameRecords(partition, copy) ? [] : [[keys[keyIndex], copy]];
    });
    await jsonStorage.writeValues(changedEntries.map(([key, partition]) => [key, [...partition.values()]]));
    for (const [key, partition] of changedEntries) {
      // Child records stay out of memory until a screen asks for them.
      if (loadedPartitions.has(key) || !isCachedByParent(resource)) loadedPartitions.set(key, partition);
    }
    return changedEntries.length > 0;
  }

  /**
   * @param {(partition: Map<string, object>, index: number) => void} updatePartition mutates a copy
   * @returns {Promise<boolean>} whether any partition has changed; the others are not written
   */
  async function updatePartitions(resource, indexes, updatePartition) {
    const results = [];
    for (const batch of splitIntoBatches(indexes, BATCH_PARTITION_COUNT)) {
      results.push(await runExclusive(() => updateBatch(resource, batch, updatePartition)));
    }
    return results.includes(true);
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
      getKeys(resource, listPartitionIndexes(resource)).forEach((key) => loadedPartitions.delete(key));
      await removeStoredPartitions(resource);
    });
  }

  function removeAllPartitions() {
    return runExclusive(async () => {
      loadedPartitions.clear();
      await jsonStorage.removeByPrefix(keyPrefix);
    });
  }

  return {
    readPartitions,
    peekPartition,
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
