import { uploadMedia } from '@services/api/mediaApi';
import { sendWrite } from '@services/api/recordApi';
import { RESOURCES, RuleError } from '@waydesk/domain';
import { buildRequestPayload, isAlreadyApplied } from './operationRequest';
import { deleteOutboxFiles } from './outboxCleanup';

/** Sends operations and their files. Every step can be repeated after an interruption. */
export function createOperationDelivery({ services, apiClient, cache, queue, media }) {
  const { fileStorage, logger } = services;

  async function uploadFile(operation, file, onProgress) {
    if (!(await isFileIntact(fileStorage, file))) {
      throw new RuleError('file_missing', `file ${file.path} of operation ${operation.id} is missing or empty`);
    }
    const filePart = await fileStorage.createUploadPart(file.path, file.mimeType);
    const { key, byteSize } = file;
    await uploadMedia(apiClient, { deskId: operation.deskId, key, filePart, byteSize, onProgress });
    try {
      await media.cacheImage(file.key, getImageVariant(operation));
    } catch (error) {
      logger.warn('download of an uploaded image failed', error);
    }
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
    // A newer server can name resources that this release does not have.
    for (const relatedResource of RESOURCES.filter((name) => name in relatedRecords)) {
      await cache.saveResponse(relatedResource, relatedRecords[relatedResource]);
    }
  }

  async function cacheSentFiles(operation) {
    for (const file of operation.files) {
      try {
        await media.cacheSentFile(file, getImageVariant(operation));
      } catch (error) {
        logger.warn('caching a sent image failed', error);
      }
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
    await cacheSentFiles(operation);
    await queue.removeOperations([operation.id]);
    await deleteOutboxFiles(services, operation.files);
  }

  return { uploadFile, sendOperation };
}

function getImageVariant({ resource }) {
  return resource === 'signatures' ? 'signature' : 'thumbnail';
}

export async function isFileIntact(fileStorage, { path }) {
  return (await fileStorage.getFileUri(path)) !== null && (await fileStorage.getFileSize(path)) > 0;
}
