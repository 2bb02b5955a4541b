/** A photo belongs to its comment's operation, and to each signature that was taken while that was queued. */
export function listOperationsWithFile(operations, fileKey) {
  return operations.filter(({ files }) => files.some(({ key }) => key === fileKey));
}

/**
 * Replaces `sharedFileKeys` with those of the files that `queuedOperations` have; the server has the others. A file that
 * is uploaded already is shared too, so that it can be uploaded again to a restored server.
 */
export function addSharedFiles({ sharedFileKeys, ...operation }, queuedOperations) {
  const filesByKey = new Map(queuedOperations.flatMap(({ files }) => files).map((file) => [file.key, file]));
  const uploadedKeys = new Set(queuedOperations.flatMap((queued) => queued.uploadedKeys));
  return {
    ...operation,
    files: [...operation.files, ...sharedFileKeys.flatMap((key) => filesByKey.get(key) ?? [])],
    uploadedKeys: sharedFileKeys.filter((key) => uploadedKeys.has(key)),
  };
}
