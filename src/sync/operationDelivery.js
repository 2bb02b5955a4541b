import { uploadMedia } from '@services/api/mediaApi';
import { sendWrite } from '@services/api/recordApi';
import { RuleError } from '@waydesk/domain';
import { buildRequestPayload, isAlreadyApplied } from './operationRequest';

/** Sends operations and their files. Every step can be repeated after an interruption. */
export function createOperationDelivery({ apiClient, cache, queue, media, fileStorage }) {
  async function uploadFile(operation, file, onProgress) {
    if (!(await isFileIntact(fileStorage, file))) {
      throw new RuleError('file_missing', `file ${file.path} of operation ${operation.id} is missing or empty`);
    }
    const filePart = await fileStorage.createUploadPart(file.path, file.mimeType);
    await uploadMedia(apiClient, { deskId: operation.deskId, key: file.key, filePart, onProgress });
    // The local file is about to be deleted. If this download fails, the screen that shows the image repeats it.
    const variant = operation.resource === 'signatures' ? 'signature' : 'thumbnail';
    await Promise.allSettled([media.cacheImage(file.key, variant)]);
    await queue.updateDeliveryState(operation.id, ({ uploadedKeys }) => ({
      uploadedKeys: [...uploadedKeys, file.key],
      attempts: 0,
      lastError: null,
    }));
  }

  async function cacheResponse({ resource, baseRecord }, response) {
    if (!response) {
      await cache.saveDeletion(resource, baseRecord);
      return;
    }
    const { relatedRecords, supersededFields, ...record } = response;
    await cache.saveResponse(resource, [record]);
    for (const [relatedResource, items] of Object.entries(relatedRecords)) {
      await cache.saveResponse(relatedResource, items);
    }
  }

  async function sendOperation(operation) {
    try {
      const write = { ...operation, payload: buildRequestPayload(operation) };
      await cacheResponse(operation, await sendWrite(apiClient, operation.deskId, write));
    } catch (error) {
      // The download that follows brings the record.
      if (!isAlreadyApplied(operation, error)) throw error;
    }
    await queue.removeOperations([operation.id]);
    // A file that stays behind is deleted when the workspace next opens.
    await Promise.allSettled(operation.files.map((file) => fileStorage.deleteFile(file.path)));
  }

  return { uploadFile, sendOperation };
}

export async function isFileIntact(fileStorage, { path }) {
  return (await fileStorage.getFileUri(path)) !== null && (await fileStorage.getFileSize(path)) > 0;
}
