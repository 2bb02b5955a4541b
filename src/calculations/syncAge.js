// An open app downloads every minute, so an older sync means that it was closed or could not finish one.
const MAX_SYNC_AGE_MS = 5 * 60_000;

/**
 * Whether the server may have work that the phone's figures lack. Before the first sync they are incomplete instead.
 * @param {{ isOnline: boolean, lastError: Error|null, lastSyncedAt: string|null }} syncStatus
 */
export function isSyncStale({ isOnline, lastError, lastSyncedAt }, nowMs) {
  if (!lastSyncedAt) return false;
  // The age is negative after the phone's clock was set back.
  return !isOnline || lastError !== null || Math.abs(nowMs - Date.parse(lastSyncedAt)) > MAX_SYNC_AGE_MS;
}
