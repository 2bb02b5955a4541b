import pLimit from 'p-limit';
import { getParentId, groupBy, RESOURCES } from '@waydesk/domain';
import { createEmitter } from '../emitter';
import { EMPTY_CACHE_STATE, getCursorResetChanges, openCacheState } from './cacheState';
import { createDownloadPauses } from './downloadPauses';
import { createJsonStorage } from './jsonStorage';
import { getPartitionId, getPartitionIndex, listPartitionIndexes } from './partitioning';
import { createPartitionStore } from './partitionStore';
import { createStartupSnapshotStorage } from './startupSnapshotStorage';

export const CACHE_KEY_PREFIX = 'cache:';
const CACHE_FORMAT_VERSION = 1;

/**
 * @typedef {object} ResourceChanges
 * @property {object[]} [items] records to store
 * @property {string[]} [deletedIds]
 * @property {string[]} [deletedPartitionIds] ids that locate the partitions of `deletedIds` (see `getPartitionId`)
 */

/** Opens the server's records as last seen by one user on one desk. It holds nothing that is unsent. */
export async function openRecordCache(keyValueStorage, { userId, deskId }, logger) {
  const jsonStorage = createJsonStorage(keyValueStorage, logger);
  const keyPrefix = `${CACHE_KEY_PREFIX}v${CACHE_FORMAT_VERSION}:${userId}:${deskId}:`;
  const cacheState = await openCacheState({ jsonStorage, key: `${keyPrefix}state`, logger });
  const { getState, updateState } = cacheState;
  const partitions = createPartitionStore({
    jsonStorage,
    keyPrefix: `${keyPrefix}records:`,
    onUnreadable: resetCursor,
  });
  const startupSnapshot = createStartupSnapshotStorage({
    jsonStorage,
    key: `${keyPrefix}startup`,
    hasVisits: () => isComplete('visits'),
  });
  const changes = createEmitter();
  const cursorResets = createEmitter();
  const pauses = createDownloadPauses({ cacheState, partitions, onChange: changes.emit });
  // A response is compared with the cursor, so it must not be stored between a download's records and its cursor.
  const runExclusive = pLimit(1);

  async function getRecord(resource, id) {
    const [partition] = await partitions.readPartitions(resource, [getPartitionIndex(resource, id)]);
    return partition.get(id);
  }

  function peekRecord(resource, id) {
    return partitions.peekPartition(resource, getPartitionIndex(resource, id))?.get(id);
  }

  /** @returns {Promise<Map<string, object>[]>} records by id; an unchanged partition keeps its identity */
  function listPartitions(resource) {
    return partitions.readPartitions(resource, listPartitionIndexes(resource));
  }

  /** @returns {Promise<number>} the record count of these partitions, which stay in memory */
  async function preloadPartitions(resource, indexes) {
    return (await partitions.readPartitions(resource, indexes)).reduce((count, { size }) => count + size, 0);
  }

  async function listChildRecords(resource, parentIds) {
    const parentIdSet = new Set(parentIds);
    const indexes = [...new Set(parentIds.map((parentId) => getPartitionIndex(resource, parentId)))];
    const records = [];
    for (const partition of await partitions.readPartitions(resource, indexes)) {
      partition.forEach((record) => {
        if (parentIdSet.has(getParentId(resource, record))) records.push(record);
      });
    }
    return records;
  }

  function getCursor(resource) {
    return getState().cursors[resource] ?? null;
  }

  function isComplete(resource) {
    return getState().completeResources.includes(resource);
  }

  /**
   * @param {ResourceChanges} resourceChanges
   * @param {() => void} [onChange] see `updatePartitions`
   */
  function writeChanges(resource, { items = [], deletedIds = [], deletedPartitionIds = [] }, onChange) {
    const itemsByIndex = groupByPartition(resource, items);
    const indexes = new Set([
      ...deletedPartitionIds.map((id) => getPartitionIndex(resource, id)),
      ...itemsByIndex.keys(),
    ]);

    function updatePartition(partition, index) {
      deletedIds.forEach((id) => partition.delete(id));
      for (const item of itemsByIndex.get(index) ?? []) {
        if (item.changedAt > (partition.get(item.id)?.changedAt ?? '')) partition.set(item.id, item);
      }
    }
    return partitions.updatePartitions(resource, [...indexes], updatePartition, onChange);
  }

  /** Stores the records that the server answered to writes. */
  async function saveResponse(resource, items) {
    // A download has already covered anything at or below the cursor, and may have deleted it since.
    const newItems = items.filter((item) => item.changedAt > (getCursor(resource) ?? ''));
    await writeChanges(resource, { items: newItems });
    changes.emit([resource]);
  }

  /** Removes records that the server has deleted on request. `records` are the copies that the user deleted. */
  async function saveDeletions(resource, records) {
    const recordsByIndex = groupByPartition(resource, records);
    await partitions.updatePartitions(resource, [...recordsByIndex.keys()], (partition, index) => {
      for (const record of recordsByIndex.get(index)) {
        // The answer may be a repeat, and a copy that was downloaded since may be a restored one, which no later
        // download would bring again. If it is not, the next download deletes it.
        const changedAt = partition.get(record.id)?.changedAt;
        const wasDownloadedSince = changedAt > (record.changedAt ?? '') && changedAt <= (getCursor(resource) ?? '');
        if (!wasDownloadedSince) partition.delete(record.id);
      }
    });
    changes.emit([resource]);
  }

  /** Stores the changes that were downloaded from `previousCursor` up to `cursor`. */
  async function saveDownload(resource, { previousCursor, cursor, hasMore, ...resourceChanges }) {
    if (pauses.isPaused(resource)) return;
    const wasComplete = isComplete(resource);
    const emitChange = () => changes.emit([resource]);
    // A first download is reported once, together with its completion.
    await writeChanges(resource, resourceChanges, wasComplete ? emitChange : undefined);
    // iOS multiSet is not atomic, so the cursor is written after the records.
    await updateState(({ cursors, completeResources }) => {
      const wasCursorReset = getCursor(resource) !== previousCursor;
      if (wasCursorReset) return {};
      return {
        cursors: { ...cursors, [resource]: cursor },
        completeResources: hasMore ? completeResources : [...new Set([...completeResources, resource])],
      };
    });
    if (!wasComplete) emitChange();
  }

  async function resetCursor(resource) {
    await updateState((state) => getCursorResetChanges(state, resource));
    cursorResets.emit(resource);
  }

  /** Removes every record. `cacheVersion` is written last, so an interrupted clear is repeated by the next download. */
  async function clearRecords(cacheVersion = null) {
    await updateState(({ clockOffsetMs }) => ({ ...EMPTY_CACHE_STATE, clockOffsetMs }));
    await partitions.removeAllPartitions();
    await startupSnapshot.removeSnapshot();
    changes.emit(RESOURCES);
    await updateState(() => ({ cacheVersion }));
  }

  function saveSyncTime({ lastSyncedAt, clockOffsetMs }) {
    return updateState(() => ({ lastSyncedAt, clockOffsetMs }));
  }

  return {
    getRecord,
    peekRecord,
    listPartitions,
    preloadPartitions,
    isInMemory: partitions.isFullyLoaded,
    listChildRecords,
    getState,
    getCursor,
    isComplete,
    saveResponse: (resource, items) => runExclusive(saveResponse, resource, items),
    saveDeletions: (resource, records) => runExclusive(saveDeletions, resource, records),
    saveDownload: (resource, download) => runExclusive(saveDownload, resource, download),
    clearRecords: (cacheVersion) => runExclusive(clearRecords, cacheVersion),
    saveSyncTime,
    readStartupSnapshot: startupSnapshot.readSnapshot,
    saveStartupSnapshot: (snapshot) => runExclusive(startupSnapshot.writeSnapshot, snapshot),
    isPaused: pauses.isPaused,
    markStorageFull: pauses.markStorageFull,
    pauseResource: pauses.pauseResource,
    evictResource: (resource) => runExclusive(pauses.evictResource, resource),
    resumeDownloads: () => runExclusive(pauses.resumeDownloads),
    /** Removes the caches of earlier formats, users and desks. */
    removeOtherCaches: () => jsonStorage.removeByPrefix(CACHE_KEY_PREFIX, { exceptPrefix: keyPrefix }),
    subscribeToChanges: changes.subscribe,
    subscribeToCursorResets: cursorResets.subscribe,
  };
}

export function removeAllRecordCaches(keyValueStorage, logger) {
  return createJsonStorage(keyValueStorage, logger).removeByPrefix(CACHE_KEY_PREFIX);
}

function groupByPartition(resource, records) {
  return groupBy(records, (record) => getPartitionIndex(resource, getPartitionId(resource, record)));
}
