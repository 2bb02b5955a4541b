/**
 * The storage behind the key-value, token and file stand-ins.
 *
 * @typedef {object} Store
 * @property {(keys: string[]) => Promise<any[]>} getMany A missing key gives undefined.
 * @property {(entries: [string, any][]) => Promise<void>} setMany
 * @property {(keys: string[]) => Promise<void>} deleteMany
 * @property {() => Promise<string[]>} listKeys
 */

/** @returns {Store} */
export function createMemoryStore() {
  const values = new Map();
  return {
    getMany: async (keys) => keys.map((key) => values.get(key)),
    setMany: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    deleteMany: async (keys) => keys.forEach((key) => values.delete(key)),
    listKeys: async () => [...values.keys()],
  };
}
