import { createFakeKeyValueStorage } from '../fakes/createFakeKeyValueStorage';
import { createMemoryStore } from '../fakes/createMemoryStore';

/**
 * Wraps a Store so that it writes key by key, as iOS does.
 * @param {(key: string) => void} checkWrite throws to fail the write of `key` and the rest of its batch
 * @returns {import('../fakes/createMemoryStore').Store}
 */
export function interceptWrites(store, checkWrite) {
  async function setMany(entries) {
    for (const entry of entries) {
      checkWrite(entry[0]);
      await store.setMany([entry]);
    }
  }

  async function deleteMany(keys) {
    for (const key of keys) {
      checkWrite(key);
      await store.deleteMany([key]);
    }
  }

  return { ...store, setMany, deleteMany };
}

/** A key-value storage whose writes can be made to fail. */
export function createInterruptibleStorage() {
  let failure = null;

  function checkWrite(key) {
    if (!failure || !key.startsWith(failure.keyPrefix)) return;
    if (failure.remainingWriteCount === 0) throw new Error(`injected failure while writing key ${key}`);
    failure.remainingWriteCount -= 1;
  }

  /** Lets `afterWriteCount` writes of keys with `keyPrefix` succeed, and fails all later ones. */
  function failWrites({ afterWriteCount = 0, keyPrefix = '' } = {}) {
    failure = { remainingWriteCount: afterWriteCount, keyPrefix };
  }

  function allowWrites() {
    failure = null;
  }

  return { ...createFakeKeyValueStorage(interceptWrites(createMemoryStore(), checkWrite)), failWrites, allowWrites };
}

/** Makes the value of every key with `keyPrefix` unparsable. */
export async function corruptValues(keyValueStorage, keyPrefix) {
  const keys = (await keyValueStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  await keyValueStorage.multiSet(keys.map((key) => [key, '[{"id":']));
}
