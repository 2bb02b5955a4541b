import pLimit from 'p-limit';

/**
 * @typedef {object} CacheState
 * @property {string|number|null} cacheVersion the server's; null means that the stored records cannot be trusted
 * @property {Record<string, string|null>} cursors `updatedSince` per resource
 * @property {string[]} completeResources the resources that have been downloaded to the end at least once
 * @property {string|null} lastSyncedAt
 * @property {number} clockOffsetMs the server's time minus the phone's, as last measured
 */

export const EMPTY_CACHE_STATE = {
  cacheVersion: null,
  cursors: {},
  completeResources: [],
  lastSyncedAt: null,
  clockOffsetMs: 0,
};

/** Loads the record cache's bookkeeping, which is one stored value. */
export async function openCacheState({ jsonStorage, key }) {
  const runExclusive = pLimit(1);
  const [result] = await jsonStorage.readValues([key]);
  let state = result.value ?? EMPTY_CACHE_STATE;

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

  return { getState, updateState };
}
