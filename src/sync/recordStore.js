import { createEmitter } from '@services/emitter';
import { getParentId } from '@waydesk/domain';
import { listRecordReducers } from './operationReducers';
import { applyEntry, createPendingRecords } from './pendingRecords';
import { createRecordIndex } from './recordIndex';
import { joinSegments } from './recordLists';

const recordsByPartition = new WeakMap();

/**
 * Reads what screens show: cached server records with the queued operations applied on top.
 * A record that an operation touches carries `syncState`, 'pending' or 'failed'. Callers must not mutate results.
 *
 * An operation that is refused, or held behind a refused one, only marks its own record as 'failed'. The exception is
 * a record that such an operation creates: it is listed, with `isRefused`, and no total may count it.
 */
export function createRecordStore({ cache, queue }) {
  const changes = createEmitter();
  const fullLists = new Map();
  const indexesByResource = new Map();
  const pendingRecords = createPendingRecords(queue);

  function handleChange(resources) {
    resources.forEach((resource) => fullLists.delete(resource));
    changes.emit(resources);
  }

  cache.subscribeToChanges(handleChange);
  queue.subscribe((operations) => {
    if (operations.length === 0) return;
    pendingRecords.applyQueueChange(operations);
    handleChange([...new Set(operations.flatMap(listRecordReducers).map(({ resource }) => resource))]);
  });

  function applyOperations(resource, cachedRecords) {
    const entries = pendingRecords.getEntries(resource);
    if (entries.size === 0) return cachedRecords;
    const touchedRecords = new Map();
    const records = [];
    for (const record of cachedRecords) {
      if (entries.has(record.id)) touchedRecords.set(record.id, record);
      else records.push(record);
    }
    for (const [id, entry] of entries) {
      const record = applyEntry(entry, touchedRecords.get(id));
      if (record) records.push(record);
    }
    return records;
  }

  function applyRecordOperations(resource, id, cachedRecord) {
    const entry = pendingRecords.getEntries(resource).get(id);
    return entry ? applyEntry(entry, cachedRecord) : cachedRecord;
  }

  /** Resolves to null when absent. Child resources are read with `listChildRecords`. */
  async function getRecord(resource, id) {
    return applyRecordOperations(resource, id, await cache.getRecord(resource, id)) ?? null;
  }

  /** Returns what `getRecord` would if the cached record is already in memory, and otherwise undefined. */
  function peekRecord(resource, id) {
    const cachedRecord = cache.peekRecord(resource, id);
    return cachedRecord && applyRecordOperations(resource, id, cachedRecord);
  }

  /** Each partition that no operation touches is a segment, and the others together are the last one. */
  function buildSegments(resource, partitions) {
    const pendingIds = [...pendingRecords.getEntries(resource).keys()];
    const segments = [];
    const touchedSegments = [];
    for (const partition of partitions) {
      (pendingIds.some((id) => partition.has(id)) ? touchedSegments : segments).push(listPartitionRecords(partition));
    }
    return [...segments, applyOperations(resource, [].concat(...touchedSegments))];
  }

  async function readFullList(resource) {
    try {
      return joinSegments(buildSegments(resource, await cache.listPartitions(resource)));
    } catch (error) {
      fullLists.delete(resource);
      throw error;
    }
  }

  /** Resolves to the same array, in no particular order, until the resource changes. See `diffRecordLists`. */
  function listRecords(resource) {
    if (!fullLists.has(resource)) fullLists.set(resource, readFullList(resource));
    return fullLists.get(resource);
  }

  /**
   * Lists the records whose key is one of `keys`, without a scan once the index exists. The array is the caller's own.
   * @param {string|((record: object) => unknown)} keySelector a field name, or a pure module-level function, because
   *   each distinct selector keeps an index
   */
  async function listRecordsBy(resource, keySelector, keys) {
    return getIndex(resource, keySelector).findRecords(await listRecords(resource), keys);
  }

  function getIndex(resource, keySelector) {
    if (!indexesByResource.has(resource)) indexesByResource.set(resource, new Map());
    const indexes = indexesByResource.get(resource);
    if (!indexes.has(keySelector)) {
      const getKey = typeof keySelector === 'string' ? (record) => record[keySelector] : keySelector;
      indexes.set(keySelector, createRecordIndex(getKey));
    }
    return indexes.get(keySelector);
  }

  /** Lists the tasks, comments, time entries, costs or signatures whose `visitId ?? ticketId` is in `parentIds`. */
  async function listChildRecords(resource, parentIds) {
    const parentIdSet = new Set(parentIds);
    const records = applyOperations(resource, await cache.listChildRecords(resource, parentIds));
    return records.filter((record) => parentIdSet.has(getParentId(resource, record)));
  }

  return {
    getRecord,
    peekRecord,
    listRecords,
    listRecordsBy,
    listChildRecords,
    preloadPartitions: cache.preloadPartitions,
    /** Whether every read of the resource resolves without reading storage. */
    isInMemory: cache.isInMemory,
    /** Whether the resource has been downloaded to the end. Until then an absent record may still arrive. */
    isComplete: cache.isComplete,
    /** It changes when the server is restored from a backup. */
    getCacheVersion: () => cache.getState().cacheVersion,
    /** The listener receives the names of the resources that changed. */
    subscribe: changes.subscribe,
  };
}

function listPartitionRecords(partition) {
  if (!recordsByPartition.has(partition)) recordsByPartition.set(partition, [...partition.values()]);
  return recordsByPartition.get(partition);
}
