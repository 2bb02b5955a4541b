import { useSyncExternalStore } from 'react';
import { useServices } from '@context/ServicesContext';
import { useSession } from '@context/SessionContext';
import { useWorkspace } from '@context/WorkspaceContext';

const NO_DESK_STATUS = { waitingCount: 0, failedCount: 0, lastSyncedAt: null, isFirstSyncComplete: false };

/** @returns {import('@sync/syncStatus').SyncStatus} before a desk is linked, only `isOnline` and zero counts */
export function useSyncStatus() {
  const sync = useWorkspace()?.sync;
  const isOnline = useIsOnline();
  const status = useSyncExternalStore(
    sync?.subscribeToStatus ?? subscribeToNothing,
    sync?.getStatus ?? getNoDeskStatus,
  );
  return { ...status, isOnline };
}

/** Unlike `useSyncStatus`, it does not render again on sync activity. */
export function useIsOnline() {
  const { connectivityService } = useServices();
  return useSyncExternalStore(connectivityService.subscribe, connectivityService.isOnline);
}

/** Whether every one of `resources` has been downloaded. Until then, lists and totals may be partial. */
export function useIsDownloaded(resources) {
  const { sync, records } = useWorkspace();
  const { awaitsDownload } = useSession();
  const isDownloaded = useSyncExternalStore(sync.subscribeToStatus, () => resources.every(records.isComplete));
  // Screens behind the sign-in prompt keep their records, and a placeholder would unmount their forms.
  return isDownloaded || Boolean(awaitsDownload);
}

/** Unlike `useSyncStatus`, it does not render again on upload or download progress. */
export function useLastSyncedAt() {
  const { sync } = useWorkspace();
  return useSyncExternalStore(sync.subscribeToStatus, () => sync.getStatus().lastSyncedAt);
}

/** Unlike `useSyncStatus`, it renders again only when this flag changes. */
export function useIsStorageFull() {
  const { sync } = useWorkspace();
  return useSyncExternalStore(sync.subscribeToStatus, () => sync.getStatus().isStorageFull);
}

/** Counts waiting and failed changes, and renders again only when that count changes. */
export function useUnsentCount() {
  const { sync } = useWorkspace();
  return useSyncExternalStore(sync.subscribeToStatus, () => {
    const { waitingCount, failedCount } = sync.getStatus();
    return waitingCount + failedCount;
  });
}

/** Returns the function behind pull-to-refresh and "Sync now". It never rejects. */
export function useSyncNow() {
  return useWorkspace().sync.syncNow;
}

function subscribeToNothing() {
  return () => {};
}

function getNoDeskStatus() {
  return NO_DESK_STATUS;
}
