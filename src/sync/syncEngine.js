import { createEmitter } from '@services/emitter';
import { createDownloadLoop } from './downloadLoop';
import { createOperationDelivery } from './operationDelivery';
import { createPushSubscription } from './pushSubscription';
import { buildSyncStatus } from './syncStatus';
import { createUploadLoop } from './uploadLoop';

const POLL_INTERVAL_MS = 60_000;

/** @typedef {{ type: 'operation_failed', operation: object } | { type: 'storage_full' }} SyncNotice */

/** Decides when the upload and download loops run. It starts stopped. */
export function createSyncEngine({ services, apiClient, deskId, cache, queue, media, getEditTime }) {
  const { clock, connectivityService, appLifecycle, pushGateway, logger } = services;
  const statusChanges = createEmitter();
  const notices = createEmitter();
  let subscriptions = null;
  let pollTimer = null;
  let lastError = null;
  let status = null;
  let wasStorageFull = cache.getState().isStorageFull;
  let refusalsBeforeDownload = [];

  const loopOptions = { clock, logger, canSend, onProgress: publishStatus, onError: handleError };
  const downloads = createDownloadLoop({
    ...loopOptions,
    apiClient,
    cache,
    deskId,
    onStart: handleDownloadStart,
    onSuccess: handleDownloadSuccess,
  });
  const uploads = createUploadLoop({
    ...loopOptions,
    queue,
    delivery: createOperationDelivery({ services, apiClient, cache, queue, media }),
    onServerChanged: downloads.requestDownload,
    onNotice: notices.emit,
  });
  const push = createPushSubscription({
    pushGateway,
    apiClient,
    cache,
    deskId,
    logger,
    getEditTime,
    onChanged: handleServerChange,
  });

  queue.subscribe(publishStatus);
  cache.subscribeToChanges(handleCacheChange);

  function canSend() {
    return subscriptions !== null && connectivityService.isOnline();
  }

  function publishStatus() {
    status = null;
    statusChanges.emit();
  }

  function handleCacheChange() {
    const { isStorageFull } = cache.getState();
    if (isStorageFull && !wasStorageFull) notices.emit({ type: 'storage_full' });
    wasStorageFull = isStorageFull;
    publishStatus();
  }

  function setLastError(error) {
    lastError = error;
    publishStatus();
  }

  function handleError(error) {
    logger.warn('sync failed', error);
    setLastError(error);
  }

  /** @returns {import('./syncStatus').SyncStatus} the same object until something changes */
  function getStatus() {
    status ??= buildSyncStatus({
      queue,
      cache,
      lastError,
      isOnline: connectivityService.isOnline(),
      downloadProgress: downloads.getProgress(),
      fileProgress: uploads.getFileProgress(),
    });
    return status;
  }

  function handleDownloadStart() {
    refusalsBeforeDownload = queue.listOperations().filter((operation) => operation.lastError?.awaitsDownload);
  }

  async function handleDownloadSuccess() {
    await queue.updateDeliveryStates(
      refusalsBeforeDownload.map(({ id }) => id),
      (operation) => ({ lastError: { ...operation.lastError, awaitsDownload: false } }),
    );
    setLastError(null);
    uploads.retryNow();
    push.saveEndpoint().catch((error) => logger.warn('saving the push endpoint failed', error));
    await cacheLogo();
  }

  /** The first sign-off can be offline, so the logo cannot wait until a screen shows it. */
  async function cacheLogo() {
    try {
      const settings = await cache.getRecord('desk-settings', deskId);
      if (settings?.logoKey) await media.cacheImage(settings.logoKey, 'thumbnail');
    } catch (error) {
      logger.warn('download of the logo failed', error);
    }
  }

  async function handleServerChange() {
    // The phone's own writes are announced too. One download after the last of them covers them all.
    if (uploads.isSending()) await uploads.waitUntilSent();
    await downloads.requestDownload();
  }

  function schedulePoll() {
    pollTimer = clock.setTimeout(() => {
      schedulePoll();
      connectivityService.checkConnection();
      downloads.requestDownload();
    }, POLL_INTERVAL_MS);
  }

  function handleEnvironmentChange() {
    publishStatus();
    if (canSend() && appLifecycle.isActive()) push.openStream();
    else push.closeStream();
    restartLoops();
  }

  async function waitUntilIdle() {
    while (uploads.isRunning() || downloads.isRunning()) {
      await uploads.waitUntilIdle();
      await downloads.waitUntilIdle();
    }
  }

  function restartLoops() {
    uploads.retryNow();
    return downloads.restartDownload();
  }

  /** Retries everything at once, on the user's request. Resolves after the download; a failure is reported in the status. */
  async function syncNow() {
    if (!connectivityService.isOnline()) await connectivityService.checkConnection();
    if (canSend()) downloads.requestResume();
    await restartLoops();
  }

  /** Replaces the cache with a fresh download, and keeps the queue. */
  function downloadAgain() {
    downloads.requestClear();
    return syncNow();
  }

  function startSync() {
    if (subscriptions) return;
    subscriptions = [
      connectivityService.subscribe(handleEnvironmentChange),
      appLifecycle.subscribe(handleEnvironmentChange),
      queue.subscribe(uploads.sendQueue),
      cache.subscribeToCursorResets(downloads.requestDownload),
    ];
    schedulePoll();
    handleEnvironmentChange();
  }

  /** Resolves once nothing more will be written to the cache or the queue. */
  async function stopSync() {
    if (subscriptions) {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      subscriptions = null;
      clock.clearTimeout(pollTimer);
      push.closeStream();
      apiClient.abortRequests();
    }
    await Promise.all([uploads.stopLoop(), downloads.stopLoop()]);
  }

  return {
    startSync,
    stopSync,
    syncNow,
    downloadAgain,
    waitUntilIdle,
    getStatus,
    getRetryAt: uploads.getRetryAt,
    subscribeToStatus: statusChanges.subscribe,
    /** The listener receives a SyncNotice. */
    subscribeToNotices: notices.subscribe,
  };
}
