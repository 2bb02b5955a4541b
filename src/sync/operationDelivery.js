import { uploadMedia } from '@services/api/mediaApi';
import { sendWrite } from '@services/api/recordApi';
import { RuleError } from '@waydesk/domain';

/** Sends operations and their files. Every step can be repeated after an interruption. */
export function createOperationDelivery({ apiClient, cache, queue, media, fileStorage }) {
  async function uploadFile(operation, file, onProgress) {
    if (!(await fileStorage.getFileUri(file.path))) {
      throw new RuleError('file_missing', `file ${file.path} of operation ${operation.id} does not exist`);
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

  async function cacheResponse({ kind, resource, baseRecord }, response) {
    if (kind === 'delete') {
      await cache.saveDeletion(resource, baseRecord);
      return;
    }
    const { relatedRecords, supersededFields, ...record } = response;
    await cache.saveResponse(resource, [record]);
    for (const [relatedResource, items] of Object.entries(relatedRecords)) {
      await cache.saveResponse(relatedResource, items);
    }
  }

  /** @returns {Promise<string[]>} the fields in which another member's later edit replaced this one's value */
  async function sendOperation(operation) {
    const response = await sendWrite(apiClient, operation.deskId, operation);
    await cacheResponse(operation, response);
    await queue.removeOperations([operation.id]);
    // A file that stays behind is deleted when the workspace next opens.
    await Promise.allSettled(operation.files.map((file) => fileStorage.deleteFile(file.path)));
    return (response?.supersededFields ?? []).filter((field) => response[field] !== operation.payload[field]);
  }

  return { uploadFile, sendOperation };
}
