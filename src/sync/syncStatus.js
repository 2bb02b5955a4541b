import { StorageError } from '@services/storage/storageError';
import { REQUIRED_RESOURCES } from '@waydesk/domain';
import { ESSENTIAL_RESOURCES } from './downloadLoop';
import { isUserWork } from './operation';

/**
 * @typedef {object} SyncStatus
 * @property {boolean} isOnline
 * @property {number} waitingCount unsent changes that the server has not refused
 * @property {number} failedCount
 * @property {number} unreadableCount stored operations that could not be parsed
 * @property {string|null} lastSyncedAt
 * @property {Error|null} lastError why the last sync stopped; null after a complete download
 * @property {boolean} isStorageFull downloaded data was deleted or is not downloaded, until `syncNow` finds room
 * @property {boolean} hasEssentialData members, customers, visits and tickets have been downloaded
 * @property {boolean} isFirstSyncComplete every resource without `isOptional` has been downloaded
 * @property {number} firstSyncFraction from 0 to 1, by resources
 * @property {{ resource: string|null, recordCount: number }|null} downloadProgress null between downloads
 * @property {{ operationId: string, fraction: number }|null} fileProgress the file that is being uploaded
 */

const PAUSED_DOWNLOAD_ERROR = new StorageError('downloads are paused because storage is full');

/** @returns {SyncStatus} */
export function buildSyncStatus({ queue, cache, isOnline, lastError, downloadProgress, fileProgress }) {
  const operations = queue.listOperations().filter(isUserWork);
  const failedCount = operations.filter(({ isFailed }) => isFailed).length;
  const { lastSyncedAt, isStorageFull, pausedResources } = cache.getState();
  return {
    isOnline,
    waitingCount: operations.length - failedCount,
    failedCount,
    unreadableCount: queue.unreadableCount,
    lastSyncedAt,
    lastError: lastError ?? (pausedResources.length > 0 ? PAUSED_DOWNLOAD_ERROR : null),
    isStorageFull,
    hasEssentialData: ESSENTIAL_RESOURCES.every(cache.isComplete),
    isFirstSyncComplete: REQUIRED_RESOURCES.every(cache.isComplete),
    firstSyncFraction: REQUIRED_RESOURCES.filter(cache.isComplete).length / REQUIRED_RESOURCES.length,
    downloadProgress,
    fileProgress,
  };
}
