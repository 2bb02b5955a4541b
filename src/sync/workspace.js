import pLimit from 'p-limit';
import { MEDIA_DIRECTORY } from '@services/storage/mediaDirectory';
import { removeAllRecordCaches } from '@services/storage/recordCache';
import { createCurrentDesk } from './currentDesk';
import { createMediaCache } from './mediaCache';
import { openOperationQueue } from './operationQueue';
import { deleteOrphanedFiles } from './outboxCleanup';
import { createRecordStore } from './recordStore';
import { createStartupSnapshot } from './startupSnapshot';
import { createSyncEngine } from './syncEngine';

/** @typedef {Awaited<ReturnType<typeof openWorkspace>>} Workspace */

/** Opens everything that one user has on one desk. It needs no network, and sync is not started. */
export async function openWorkspace({ services, apiClient, user, desk }) {
  const { keyValueStorage, fileStorage, cacheEviction, clock, logger } = services;
  const scope = { userId: user.id, deskId: desk.id };
  const [cache, queue] = await Promise.all([
    cacheEviction.openCache(scope),
    openOperationQueue(keyValueStorage, scope, logger),
  ]);
  const media = createMediaCache({ apiClient, fileStorage, queue, ...scope });
  const outboxDirectory = getOutboxDirectory(scope);
  const currentDesk = createCurrentDesk(cache, desk);
  const records = createRecordStore({ cache, queue });
  const startupSnapshot = createStartupSnapshot({ services, cache, records });
  // A step that fails must not keep the desk closed. The next opening repeats it.
  await Promise.all([
    currentDesk.loadSettings().catch((error) => logger.warn('reading the desk settings failed', error)),
    startupSnapshot.loadSnapshot().catch((error) => logger.warn('reading the startup snapshot failed', error)),
    waitForCleanups(logger, [deleteOrphanedFiles({ services, scope, queue, outboxDirectory })]),
  ]);
  const cacheCleanups = waitForCleanups(logger, [media.deleteFullSizePhotos(), cache.removeOtherCaches()]);

  /** The phone's time, as ISO UTC. */
  function getCurrentTime() {
    return new Date(clock.now()).toISOString();
  }

  /** The time corrected to the server's clock. As the `updatedAt` of an edit to `record`, it is after that record's. */
  function getEditTime(record) {
    const serverTimeMs = clock.now() + (apiClient.getClockOffsetMs() ?? cache.getState().clockOffsetMs);
    return new Date(Math.max(serverTimeMs, record ? Date.parse(record.updatedAt) + 1 : 0)).toISOString();
  }

  const sync = createSyncEngine({ services, apiClient, deskId: desk.id, cache, queue, media, getEditTime });

  /** Stops sync and removes the downloaded records and images. Unsent operations and their files stay. */
  async function clearDownloadedData() {
    await sync.stopSync();
    // The next desk's cache is one of the other caches.
    await cacheCleanups;
    await cache.clearRecords();
    await media.deleteAllImages();
  }

  // No spread in this literal: Babel compiles it to Object.assign, which would read the getter only once.
  return {
    userId: user.id,
    deskId: desk.id,
    user,
    /** Follows the desk's synced settings. */
    get desk() {
      return currentDesk.getDesk();
    },
    subscribeToDesk: currentDesk.subscribe,
    services,
    records,
    startupSnapshot,
    queue,
    sync,
    media,
    /** Where the files of unsent work belong. */
    outboxDirectory,
    /** The lock of the commands. Only `defineCommand` takes it. */
    runExclusive: pLimit(1),
    getCurrentTime,
    getEditTime,
    clearDownloadedData,
  };
}

/** Removes every user's downloaded records and images. No workspace may be open. It never rejects. */
export async function removeAllDownloadedData({ keyValueStorage, fileStorage, logger }) {
  await waitForCleanups(logger, [
    removeAllRecordCaches(keyValueStorage, logger),
    fileStorage.deleteDirectory(MEDIA_DIRECTORY),
  ]);
}

function waitForCleanups(logger, cleanups) {
  return Promise.all(
    cleanups.map((cleanup) => cleanup.catch((error) => logger.warn('storage clean-up failed', error))),
  );
}

export function getOutboxDirectory({ userId, deskId }) {
  return `outbox/${userId}/${deskId}`;
}
