import { LIMITS, RuleError } from '@waydesk/domain';
import { resolveEntryParent } from '../entryRepository';
import { createRecord } from '../recordCommands';
import { createId } from '../recordOperations';

/**
 * @param {import('../entryRepository').EntryParent} parent
 * @param {{ id?: string, body: string, internal?: boolean, photos?: import('@sync/operation').QueuedFile[] }} comment
 * @returns {Promise<string>} the comment's id
 */
export async function addComment(workspace, parent, { id = createId(), body, internal = true, photos = [] }) {
  const parentFields = await resolveEntryParent(workspace, parent);
  if (photos.length > 0) assertPhotosFitQueue(workspace, photos);
  const fields = { id, ...parentFields, body, internal, photoKeys: photos.map(({ key }) => key) };
  return createRecord(workspace, 'comments', fields, { files: photos });
}

/** Rejects `photos` that, together with those of the unsent comments, exceed the queue's limit. */
export function assertPhotosFitQueue(workspace, photos) {
  const totalBytes = getQueuedPhotoBytes(workspace) + sumByteSizes(photos);
  const maxBytes = LIMITS.queuedPhotoBytes.max;
  if (totalBytes > maxBytes) {
    throw new RuleError('photo_queue_full', `queued photos would take ${totalBytes} bytes; the limit is ${maxBytes}`);
  }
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

export function getQueuedPhotoBytes(workspace) {
  const commentOperations = workspace.queue.listOperations().filter(({ resource }) => resource === 'comments');
  return sumByteSizes(commentOperations.flatMap(({ files }) => files));
}

function sumByteSizes(files) {
  return files.reduce((sum, { byteSize }) => sum + byteSize, 0);
}
