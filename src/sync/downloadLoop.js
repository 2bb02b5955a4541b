import { fetchChangeCursors } from '@services/api/deskApi';
import { REQUIRED_RESOURCES, RESOURCES } from '@waydesk/domain';
import { createCoalescedTask } from './coalescedTask';
import { downloadResource } from './resourceDownload';
import { getRetryDelayMs } from './retryPolicy';

/** With these the app is usable; the rest of a first sync arrives meanwhile. */
export const ESSENTIAL_RESOURCES = ['members', 'saved-filters', 'customers', 'visits', 'tickets'];

const SETTINGS_RESOURCE = 'desk-settings';
const DOWNLOAD_ORDER = [...new Set([...ESSENTIAL_RESOURCES, ...RESOURCES])].filter(
  (resource) => resource !== SETTINGS_RESOURCE,
);

/** Brings the cache up to date. With nothing changed, a run is one request. */
export function createDownloadLoop({
  apiClient,
  cache,
  deskId,
  clock,
  canSend,
  onProgress,
  onStart,
  onSuccess,
  onError,
}) {
  const downloadTask = createCoalescedTask(downloadChanges, handleFailure);
  let isClearRequested = false;
  let isResumeRequested = false;
  let failureCount = 0;
  let retryTimer = null;
  let progress = null;

  function setProgress(nextProgress) {
    progress = nextProgress;
    onProgress();
  }

  async function updateResource(resource, latestChangedAt, onRecords = () => {}) {
    if (cache.isPaused(resource)) return;
    const cursor = cache.getCursor(resource);
    if ((latestChangedAt ?? '') > (cursor ?? '')) {
      onRecords(0);
      const canContinue = () => canSend() && !cache.isPaused(resource);
      await downloadResource({ apiClient, cache, deskId, resource, canContinue, onPage: onRecords });
    } else if (!cache.isComplete(resource)) {
      await cache.saveDownload(resource, { previousCursor: cursor, cursor, hasMore: false });
    }
  }

  async function updateResourcesInOrder(cursors) {
    for (const resource of DOWNLOAD_ORDER) {
      await updateResource(resource, cursors[resource], (recordCount) =>
        setProgress({ resource, recordCount: progress.recordCount + recordCount }),
      );
      await saveFirstSyncTime();
    }
  }

  /** Figures count as complete before the optional resources arrive, and from then on they can be stale. */
  async function saveFirstSyncTime() {
    if (cache.getState().lastSyncedAt || !REQUIRED_RESOURCES.every(cache.isComplete)) return;
    await saveSyncTime(new Date(clock.now()).toISOString());
  }

  /** The first screen needs the settings, and beside the other downloads they add no round trip to a first sync. */
  async function updateAllResources(cursors) {
    const updates = [updateResourcesInOrder(cursors), updateResource(SETTINGS_RESOURCE, cursors[SETTINGS_RESOURCE])];
    // A run must not end while either can still write to the cache.
    await Promise.allSettled(updates);
    await Promise.all(updates);
  }

  function saveSyncTime(lastSyncedAt) {
    const clockOffsetMs = apiClient.getClockOffsetMs() ?? cache.getState().clockOffsetMs;
    return cache.saveSyncTime({ lastSyncedAt, clockOffsetMs });
  }

  async function downloadChanges() {
    cancelRetry();
    if (!canSend()) return;
    onStart();
    setProgress({ resource: null, recordCount: 0 });
    const shouldResume = isResumeRequested;
    isResumeRequested = false;

    // The cache is cleared only after the server has answered, so a phone without signal keeps its records.
    const { cacheVersion, cursors } = await fetchChangeCursors(apiClient, deskId);
    if (isClearRequested || cacheVersion !== cache.getState().cacheVersion) {
      await cache.clearRecords(cacheVersion);
      isClearRequested = false;
      // A first sync can be interrupted, and the edits that follow it offline need the clock offset.
      await saveSyncTime(null);
    }
    if (shouldResume) await cache.resumeDownloads();
    await updateAllResources(cursors);
    if (canSend()) {
      await saveSyncTime(new Date(clock.now()).toISOString());
      failureCount = 0;
      await onSuccess();
    }
    setProgress(null);
  }

  function handleFailure(error) {
    failureCount += 1;
    const delayMs = getRetryDelayMs(failureCount);
    if (delayMs !== null && canSend()) retryTimer = clock.setTimeout(downloadTask.requestRun, delayMs);
    setProgress(null);
    onError(error);
  }

  function cancelRetry() {
    if (retryTimer !== null) clock.clearTimeout(retryTimer);
    retryTimer = null;
  }

  function restartDownload() {
    failureCount = 0;
    return downloadTask.requestRun();
  }

  function requestClear() {
    isClearRequested = true;
  }

  /** Lets the next run download what was paused because storage was full. */
  function requestResume() {
    isResumeRequested = true;
  }

  async function stopLoop() {
    await downloadTask.waitUntilIdle();
    cancelRetry();
  }

  return {
    requestDownload: downloadTask.requestRun,
    restartDownload,
    requestClear,
    requestResume,
    stopLoop,
    waitUntilIdle: downloadTask.waitUntilIdle,
    isRunning: downloadTask.isRunning,
    /** @returns {{ resource: string|null, recordCount: number }|null} null between runs */
    getProgress: () => progress,
  };
}
