import { setImmediate } from 'node:timers/promises';

/**
 * Combines the lookups of one turn of the event loop into one call of `loadAll`. Nothing is cached: that call starts
 * after each of its lookups was requested, so a result is never older than its request.
 * @template Key, Value
 * @param {(keys: Key[]) => Promise<Map<Key, Value>>} loadAll
 * @returns {(key: Key) => Promise<Value | undefined>}
 */
export function createBatchLoader(loadAll) {
  let openBatch = null;

  async function loadAfterTurn(keys) {
    await setImmediate();
    openBatch = null;
    return loadAll([...keys]);
  }

  return async (key) => {
    if (!openBatch) {
      const keys = new Set();
      openBatch = { keys, result: loadAfterTurn(keys) };
    }
    openBatch.keys.add(key);
    return (await openBatch.result).get(key);
  };
}
