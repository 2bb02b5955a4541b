import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

/** @returns {import('../createMemoryStore').Store} */
export function createIndexedDbStore(databaseName) {
  const objectStore = createStore(databaseName, 'values');
  return {
    getMany: (storageKeys) => getMany(storageKeys, objectStore),
    setMany: (entries) => setMany(entries, objectStore),
    deleteMany: (storageKeys) => delMany(storageKeys, objectStore),
    listKeys: () => keys(objectStore),
  };
}
