import pLimit from 'p-limit';
import { createAccountStorage } from './accountStorage';
import { MEDIA_DIRECTORY } from './mediaDirectory';
import { openRecordCache } from './recordCache';
import { isStorageFullError } from './storageFullDetection';

const IMAGES = 'images';
// What new work needs least comes first. The resources that are left out take almost no space.
const EVICTION_ORDER = [
  IMAGES,
  'price-items',
  'checklists',
  'notifications',
  'report-deliveries',
  'signatures',
  'comments',
  'costs',
  'time-entries',
  'tasks',
  'contracts',
  'contacts',
  'sites',
  'tickets',
  'customers',
  'visits',
];
const MIN_BYTES_TO_RESUME = 100 * 1024 * 1024;

/** Makes room for a write that finds storage full, by deleting downloaded data. */
export function createCacheEviction({ keyValueStorage, fileStorage, diskSpace, logger }) {
  const runExclusive = pLimit(1);
  let currentCache = null;

  /** A background launch records GPS points without opening a workspace. */
  async function openAccountCache() {
    const account = await createAccountStorage(keyValueStorage, logger).readAccount();
    if (!account?.desk) return null;
    return openRecordCache(keyValueStorage, { userId: account.user.id, deskId: account.desk.id }, logger);
  }

  async function evictTarget(target) {
    try {
      currentCache ??= await openAccountCache();
      if (target === IMAGES) {
        await fileStorage.deleteDirectory(MEDIA_DIRECTORY);
        await currentCache?.markStorageFull();
      } else {
        await currentCache?.evictResource(target);
      }
    } catch (error) {
      logger.warn('cache eviction failed', error);
    }
  }

  /** Repeats `write` after each eviction until it succeeds. It must not be called under one of the cache's locks. */
  async function runWrite(write, targets = EVICTION_ORDER) {
    for (const target of targets) {
      try {
        return await write();
      } catch (error) {
        if (!isStorageFullError(error, diskSpace)) throw error;
        logger.warn('storage is full', error);
      }
      await runExclusive(evictTarget, target);
    }
    return write();
  }

  /** A download displaces only what is needed less. If that is not enough, it is paused. */
  async function saveDownload(cache, resource, download) {
    const index = EVICTION_ORDER.indexOf(resource);
    const targets = index === -1 ? EVICTION_ORDER : EVICTION_ORDER.slice(0, index);
    try {
      await runWrite(() => cache.saveDownload(resource, download), targets);
    } catch (error) {
      if (!isStorageFullError(error, diskSpace)) throw error;
      logger.warn('download paused because storage is full', error);
      await cache.pauseResource(resource);
    }
  }

  async function resumeDownloads(cache) {
    if (diskSpace.getAvailableBytes() >= MIN_BYTES_TO_RESUME) await cache.resumeDownloads();
  }

  /** Opens the record cache from which later writes evict. Its own writes make room too. */
  async function openCache(scope) {
    const cache = await openRecordCache(keyValueStorage, scope, logger);
    currentCache = cache;
    return {
      ...cache,
      saveResponse: (resource, items) => runWrite(() => cache.saveResponse(resource, items)),
      saveDeletions: (resource, records) => runWrite(() => cache.saveDeletions(resource, records)),
      saveSyncTime: (syncTime) => runWrite(() => cache.saveSyncTime(syncTime)),
      clearRecords: (cacheVersion) => runWrite(() => cache.clearRecords(cacheVersion)),
      saveDownload: (resource, download) => saveDownload(cache, resource, download),
      resumeDownloads: () => resumeDownloads(cache),
    };
  }

  return { runWrite, openCache: (scope) => runExclusive(openCache, scope) };
}
