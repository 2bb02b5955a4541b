import { createFakeKeyValueStorage } from '../fakes/createFakeKeyValueStorage';
import { createInMemoryFileStorage } from '../fakes/createInMemoryServices';
import { createMemoryStore } from '../fakes/createMemoryStore';

const GIGABYTE = 1024 ** 3;

/**
 * Key-value and file storage with one size limit, in which a character counts as a byte.
 * @param {'database'|'volume'} limitKind Android's database limit leaves the volume's space free, and spares files
 * @returns {{ services: object, leaveBytes: (byteCount: number) => void, removeLimit: () => void }}
 */
export function createLimitedStorage(limitKind = 'database') {
  const sizes = new Map();
  let maxBytes = GIGABYTE;

  function sumSizes(sizesByKey) {
    return [...sizesByKey.values()].reduce((total, size) => total + size, 0);
  }

  function limitStore(store, errorMessage) {
    return {
      ...store,
      async setMany(entries) {
        const newSizes = entries.map(([key, value]) => [key, value.length]);
        if (sumSizes(new Map([...sizes, ...newSizes])) > maxBytes) throw new Error(errorMessage);
        newSizes.forEach(([key, size]) => sizes.set(key, size));
        await store.setMany(entries);
      },
      async deleteMany(keys) {
        keys.forEach((key) => sizes.delete(key));
        await store.deleteMany(keys);
      },
    };
  }

  const isVolume = limitKind === 'volume';
  const valueStore = limitStore(createMemoryStore(), 'database or disk is full (code 13 SQLITE_FULL)');
  // As on an iPhone that is set to Spanish.
  const fileStore = isVolume ? limitStore(createMemoryStore(), 'El volumen no tiene espacio.') : createMemoryStore();

  return {
    services: {
      keyValueStorage: createFakeKeyValueStorage(valueStore),
      fileStorage: createInMemoryFileStorage(fileStore),
      diskSpace: { getAvailableBytes: () => (isVolume ? maxBytes - sumSizes(sizes) : GIGABYTE) },
    },
    leaveBytes(byteCount) {
      maxBytes = sumSizes(sizes) + byteCount;
    },
    removeLimit() {
      maxBytes = GIGABYTE;
    },
  };
}
