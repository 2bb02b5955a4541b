import { splitIntoBatches } from './jsonStorage';

// A batch is in memory at once, and a value can have 512 KB.
const BATCH_KEY_COUNT = 20;

/** @returns {Promise<Record<string, { keyCount: number, characterCount: number }>>} by the first segment of the key */
export async function measureStorageUsage(keyValueStorage) {
  const usage = {};
  for (const keys of splitIntoBatches(await keyValueStorage.getAllKeys(), BATCH_KEY_COUNT)) {
    for (const [key, text] of await keyValueStorage.multiGet(keys)) {
      const [keyGroup] = key.split(':');
      usage[keyGroup] ??= { keyCount: 0, characterCount: 0 };
      usage[keyGroup].keyCount += 1;
      usage[keyGroup].characterCount += text?.length ?? 0;
    }
  }
  return usage;
}
