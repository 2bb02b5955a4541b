import pLimit from 'p-limit';
import { isFileIntact } from '@sync/operationDelivery';

const MAX_CONCURRENT_DOWNLOADS = 3;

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

/** @returns {Promise<string[]>} those of `keys` that are not on the phone and could not be downloaded */
export async function cacheThumbnails(workspace, keys) {
  const limit = pLimit(MAX_CONCURRENT_DOWNLOADS);
  const missingKeys = [];

  async function cacheThumbnail(key) {
    try {
      await workspace.media.getImagePath(key, 'thumbnail');
    } catch (error) {
      workspace.services.logger.warn('download of a thumbnail failed', error);
      missingKeys.push(key);
    }
  }

  await Promise.all(keys.map((key) => limit(cacheThumbnail, key)));
  return missingKeys;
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
