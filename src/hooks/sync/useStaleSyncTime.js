import { useSyncExternalStore } from 'react';
import { isSyncStale } from '@calculations/syncAge';
import { useWorkspace } from '@context/WorkspaceContext';
import { useNow } from '../device/useNow';

/** Returns the time of the last sync while figures may be stale, and otherwise null. */
export function useStaleSyncTime() {
  const { sync } = useWorkspace();
  const nowMs = useNow();
  return useSyncExternalStore(sync.subscribeToStatus, () => {
    const status = sync.getStatus();
    return isSyncStale(status, nowMs) ? status.lastSyncedAt : null;
  });
}
