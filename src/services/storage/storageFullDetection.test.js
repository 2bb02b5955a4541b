import { StorageError } from './storageError';
import { isStorageFullError } from './storageFullDetection';

const ROOMY_DISK = { getAvailableBytes: () => 2_000_000_000 };
const SQLITE_ERROR = new Error('database or disk is full (code 13 SQLITE_FULL)');

it.each([
  ["Android's database limit", SQLITE_ERROR],
  ['a full Android volume', new Error('java.io.IOException: write failed: ENOSPC (No space left on device)')],
  ['a full iOS volume', new Error('Failed to write value.Error Domain=NSCocoaErrorDomain Code=640 "Sin espacio."')],
  ["multiSet's array of errors, as a cause", new StorageError('writing failed', [SQLITE_ERROR])],
])('detects %s', (_cause, error) => {
  expect(isStorageFullError(error, ROOMY_DISK)).toBe(true);
});

it('detects a localized error by the free space', () => {
  expect(isStorageFullError(new Error('El volumen no tiene espacio.'), { getAvailableBytes: () => 4096 })).toBe(true);
});

it('does not take another failure for full storage', () => {
  expect(isStorageFullError(new Error('disk I/O error (code 10 SQLITE_IOERR)'), ROOMY_DISK)).toBe(false);
});
