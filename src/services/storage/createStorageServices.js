import { createCacheEviction } from './cacheEviction';
import { MEDIA_DIRECTORY } from './mediaDirectory';
import { CACHE_KEY_PREFIX } from './recordCache';
import { createTrackStorage } from './trackStorage';

/** Wraps the storage adapters, so that a write of anything but downloaded data evicts that data if storage is full. */
export function createStorageServices({ keyValueAdapter, fileAdapter, diskSpace, logger }) {
  const keyValueStorage = {
    ...keyValueAdapter,
    setItem: (key, value) => writeKey(key, () => keyValueAdapter.setItem(key, value)),
    multiSet: (entries) => writeKey(entries[0][0], () => keyValueAdapter.multiSet(entries)),
  };
  const fileStorage = {
    ...fileAdapter,
    moveIntoStorage: (sourceUri, path) => writeFile(path, () => fileAdapter.moveIntoStorage(sourceUri, path)),
    writeBytes: (path, bytes) => writeFile(path, () => fileAdapter.writeBytes(path, bytes)),
    writeBase64: (path, base64) => writeFile(path, () => fileAdapter.writeBase64(path, base64)),
  };
  const cacheEviction = createCacheEviction({ keyValueStorage, fileStorage, diskSpace, logger });

  function writeKey(key, write) {
    return key.startsWith(CACHE_KEY_PREFIX) ? write() : cacheEviction.runWrite(write);
  }

  function writeFile(path, write) {
    return path.startsWith(`${MEDIA_DIRECTORY}/`) ? write() : cacheEviction.runWrite(write);
  }

  const trackStorage = createTrackStorage(keyValueStorage, logger);
  return { keyValueStorage, fileStorage, trackStorage, diskSpace, cacheEviction };
}
