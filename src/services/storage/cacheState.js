import pLimit from 'p-limit';

/**
 * @typedef {object} CacheState
 * @property {string|number|null} cacheVersion the server's; null means that the stored records cannot be trusted
 * @property {Record<string, string|null>} cursors `updatedSince` per resource
 * @property {string[]} completeResources the resources that have been downloaded to the end at least once
 * @property {string|null} lastSyncedAt
 * @property {number} clockOffsetMs the server's time minus the phone's, as last measured
 * @property {boolean} isStorageFull a write has found storage full, and downloads have not been resumed since
 * @property {string[]} pausedResources the resources that are not downloaded for that reason
 */

export const EMPTY_CACHE_STATE = {
  cacheVersion: null,
  cursors: {},
  completeResources: [],
  lastSyncedAt: null,
  clockOffsetMs: 0,
  isStorageFull: false,
  pausedResources: [],
};

/** Loads the record cache's bookkeeping, which is one stored value. */
export async function openCacheState({ jsonStorage, key, logger }) {
  const runExclusive = pLimit(1);
  const [result] = await jsonStorage.readValues([key]);
  let state = { ...EMPTY_CACHE_STATE, ...result.value };

  /** @returns {CacheState} */
  function getState() {
    return state;
  }

  /** @param {(state: CacheState) => Partial<CacheState>} getChanges */
  function updateState(getChanges) {
    return runExclusive(async () => {
      const nextState = { ...state, ...getChanges(state) };
      await jsonStorage.writeValue(key, nextState);
      state = nextState;
    });
  }

  /** Changes the state in memory even if storage has no room for it. The next update then stores it. */
  function forceState(getChanges, beforeWrite) {
    return runExclusive(async () => {
      state = { ...state, ...getChanges(state) };
      await beforeWrite?.();
      try {
        await jsonStorage.writeValue(key, state);
      } catch (error) {
        logger.warn('cache state write failed', error);
      }
    });
  }

  return { getState, updateState, forceState, removeStoredState: () => jsonStorage.removeValues([key]) };
}

/** @returns {Partial<CacheState>} the changes after which `resource` is downloaded from its start */
export function getCursorResetChanges({ cursors, completeResources }, resource) {
  return {
    cursors: { ...cursors, [resource]: null },
    completeResources: completeResources.filter((name) => name !== resource),
  };
}
