// Android's SQLite at its size limit, a full volume on Android, and a full volume in AsyncStorage on iOS.
const STORAGE_FULL_PATTERN = /SQLITE_FULL|database or disk is full|ENOSPC|No space left|NSCocoaErrorDomain Code=640/;
// More than any single write needs.
const MIN_AVAILABLE_BYTES = 5 * 1024 * 1024;

/**
 * Whether a write failed for lack of space. No native error has a code for that, and expo-file-system's message on iOS
 * is localized, so the volume's free space is checked too.
 */
export function isStorageFullError(error, diskSpace) {
  return hasStorageFullMessage(error) || diskSpace.getAvailableBytes() < MIN_AVAILABLE_BYTES;
}

function hasStorageFullMessage(error) {
  // AsyncStorage's multiSet rejects with an array of errors.
  if (Array.isArray(error)) return error.some(hasStorageFullMessage);
  return Boolean(error) && (STORAGE_FULL_PATTERN.test(error.message) || hasStorageFullMessage(error.cause));
}
