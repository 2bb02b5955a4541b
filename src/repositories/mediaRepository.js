import { isFileIntact } from '@sync/operationDelivery';

/**
 * Resolves to a displayable URI, downloading the image if the phone does not have it.
 * @param {import('@sync/mediaCache').ImageVariant} variant
 */
export async function getImageUri(workspace, key, variant) {
  return workspace.services.fileStorage.getFileUri(await workspace.media.getImagePath(key, variant));
}

export async function readImageBase64(workspace, key, variant) {
  return workspace.services.fileStorage.readBase64(await workspace.media.getImagePath(key, variant));
}

/** @param {import('@sync/operation').QueuedFile[]} files */
export async function filterExistingFiles(workspace, files) {
  const results = await Promise.all(files.map((file) => isFileIntact(workspace.services.fileStorage, file)));
  return files.filter((_, index) => results[index]);
}

/**
 * @param {import('@sync/syncStatus').SyncStatus['fileProgress']} fileProgress
 * @returns {{ photoNumber: number, photoCount: number, fraction: number }|null} null unless an image of the record is
 *   being uploaded; `fraction` covers all its images
 */
export function getUploadProgress(workspace, recordId, fileProgress) {
  const operation = fileProgress && workspace.queue.findOperation(fileProgress.operationId);
  if (operation?.recordId !== recordId) return null;
  const photoCount = operation.files.length;
  const uploadedCount = Math.min(operation.uploadedKeys.length, photoCount - 1);
  return { photoNumber: uploadedCount + 1, photoCount, fraction: (uploadedCount + fileProgress.fraction) / photoCount };
}
