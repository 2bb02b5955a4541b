import { createJsonStorage } from './jsonStorage';

const FORMAT_VERSION = 1;

/**
 * The user's visit that is travelling or on site, as this phone last showed it. It outlasts the cache, like unsent work.
 * @typedef {{ visit: object, parentRecords: object, cacheVersion: string, isUndone?: boolean }} ActiveVisitCopy `isUndone`: the user has
 *   undone its start
 */

export function createActiveVisitStorage(keyValueStorage, { userId, deskId }, logger) {
  const jsonStorage = createJsonStorage(keyValueStorage, logger);
  const key = `active-visit:${userId}:${deskId}`;

  /** @returns {Promise<ActiveVisitCopy|null>} null too if it is unreadable, since the next write replaces it */
  async function readCopy() {
    const [result] = await jsonStorage.readValues([key]);
    return result.value ?? null;
  }

  /** @param {ActiveVisitCopy} copy */
  function writeCopy(copy) {
    return jsonStorage.writeValue(key, { formatVersion: FORMAT_VERSION, ...copy });
  }

  function deleteCopy() {
    return jsonStorage.removeValues([key]);
  }

  return { readCopy, writeCopy, deleteCopy };
}
