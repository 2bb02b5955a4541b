import { getCursorResetChanges } from './cacheState';

/** The part of the record cache that keeps downloads from filling storage again after it was full. */
export function createDownloadPauses({ cacheState, partitions, onChange }) {
  const { getState, updateState, forceState, removeStoredState } = cacheState;

  function isPaused(resource) {
    return getState().pausedResources.includes(resource);
  }

  function getPauseChanges(resource) {
    return { isStorageFull: true, pausedResources: [...new Set([...getState().pausedResources, resource])] };
  }

  async function markStorageFull() {
    await forceState(() => ({ isStorageFull: true }));
    onChange([]);
  }

  /** Stops the downloads of `resource`, and keeps its records. */
  async function pauseResource(resource) {
    await forceState(() => getPauseChanges(resource));
    onChange([]);
  }

  /** Also deletes the stored records. Those in memory stay, so that the open screens keep working. */
  async function evictResource(resource) {
    if (!(await partitions.hasStoredPartitions(resource))) return;
    await forceState(
      (state) => ({ ...getPauseChanges(resource), ...getCursorResetChanges(state, resource) }),
      async () => {
        // The stored cursor must not outlive its records, and there may be no room to rewrite it first.
        await removeStoredState();
        await partitions.removeStoredPartitions(resource);
      },
    );
    onChange([resource]);
  }

  async function resumeDownloads() {
    const { isStorageFull, pausedResources, cursors } = getState();
    if (!isStorageFull) return;
    // What is left of an evicted resource may have been deleted on the server since.
    const evictedResources = pausedResources.filter((resource) => !cursors[resource]);
    for (const resource of evictedResources) await partitions.removePartitions(resource);
    await updateState(() => ({ isStorageFull: false, pausedResources: [] }));
    onChange(evictedResources);
  }

  return { isPaused, markStorageFull, pauseResource, evictResource, resumeDownloads };
}
