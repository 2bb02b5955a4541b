import { isAccessLost } from '@services/api/apiClient';
import { uploadMedia } from '@services/api/mediaApi';
import { sendWrite } from '@services/api/recordApi';
import { RESOURCES, RuleError } from '@waydesk/domain';
import { buildRequestPayload, isAlreadyApplied } from './operationRequest';
import { deleteOutboxFiles } from './outboxCleanup';
import { isRefusal } from './retryPolicy';

const DELETED = Symbol('deleted');

/**
 * An operation that needs no further request. `response` is null after a refusal that counts as a delivery.
 * @typedef {{ operation: import('./operation').Operation, response: object|typeof DELETED|null }} Delivery
 */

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
      await media.cacheImage(file.key, getImageVariant(operation, file));
    } catch (error) {
      logger.warn('download of an uploaded image failed', error);
    }
    await queue.markFileUploaded(key);
  }

  async function cacheResponses(deliveries) {
    for (const [resource, { records, deletions }] of groupResponses(deliveries)) {
      if (records.length > 0) await cache.saveResponse(resource, records);
      if (deletions.size > 0) await cache.saveDeletions(resource, [...deletions.values()]);
    }
  }

  async function cacheSentFiles(operation) {
    for (const file of operation.files) {
      try {
        await media.cacheSentFile(file, getImageVariant(operation, file));
      } catch (error) {
        logger.warn('caching a sent image failed', error);
      }
    }
  }

  /** @returns {Promise<Delivery['response']>} */
  async function sendOperation(operation) {
    try {
      const write = { ...operation, payload: buildRequestPayload(operation) };
      return (await sendWrite(apiClient, operation.deskId, write)) || DELETED;
    } catch (error) {
      // The download that follows brings the record.
      if (isAlreadyApplied(operation, error)) return null;
      if (operation.kind !== 'mark-seen' || !isRefusal(error) || isAccessLost(error)) throw error;
      // The user could do nothing with a failed `mark-seen`. Unless it is gone, the notification is unseen again.
      logger.warn('marking a notification as seen was refused', error);
      // Tombstones of notifications expire, so no download may bring this one.
      return error.code === 'record_not_found' ? DELETED : null;
    }
  }

  /** @param {Delivery[]} deliveries in the order of their responses */
  async function storeDeliveries(deliveries) {
    const operations = deliveries.map(({ operation }) => operation);
    await cacheResponses(deliveries);
    for (const operation of operations) await cacheSentFiles(operation);
    await queue.removeDeliveredOperations(operations.map(({ id }) => id));
    const sentFiles = operations.flatMap(({ files }) => files);
    await deleteOutboxFiles(services, queue, sentFiles);
  }

  return { uploadFile, sendOperation, storeDeliveries };
}

/** @returns {Map<string, { records: object[], deletions: Map<string, object> }>} by resource */
function groupResponses(deliveries) {
  const groups = new Map();

  function getGroup(resource) {
    if (!groups.has(resource)) groups.set(resource, { records: [], deletions: new Map() });
    return groups.get(resource);
  }

  function addRecord(resource, record) {
    getGroup(resource).records.push(record);
    // A later write can restore what an earlier one deleted.
    getGroup(resource).deletions.delete(record.id);
  }

  for (const { operation, response } of deliveries) {
    if (response === DELETED) {
      getGroup(operation.resource).deletions.set(operation.recordId, operation.baseRecord);
    } else if (response) {
      const { relatedRecords, supersededFields, ...record } = response;
      addRecord(operation.resource, record);
      // A newer server can name resources that this release does not have.
      for (const resource of RESOURCES) relatedRecords[resource]?.forEach((related) => addRecord(resource, related));
    }
  }
  return groups;
}

function getImageVariant({ payload }, file) {
  return file.key === payload.imageKey ? 'signature' : 'thumbnail';
}

export async function isFileIntact(fileStorage, { path }) {
  return (await fileStorage.getFileUri(path)) !== null && (await fileStorage.getFileSize(path)) > 0;
}
