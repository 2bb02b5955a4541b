import { LIMITS, RuleError } from '@waydesk/domain';

import { resolveEntryParent } from './entryRepository';
import { createId, createRecord } from './recordOperations';

/**
 * @param {import('./entryRepository').EntryParent} parent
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
  const queuedPhotos = listCommentOperations(workspace).flatMap(({ files }) => files);
  const totalBytes = [...queuedPhotos, ...photos].reduce((sum, { byteSize }) => sum + byteSize, 0);
  const maxBytes = LIMITS.queuedPhotoBytes.max;
  if (totalBytes > maxBytes) {
    throw new RuleError('photo_queue_full', `queued photos would take ${totalBytes} bytes; the limit is ${maxBytes}`);
  }
}

/**
 * @param {import('@sync/syncStatus').SyncStatus['fileProgress']} fileProgress
 * @returns {{ photoNumber: number, photoCount: number, fraction: number }|null} null unless a photo of the comment is
 *   being uploaded; `fraction` covers all its photos
 */
export function getCommentUploadProgress(workspace, commentId, fileProgress) {
  const operation = fileProgress && workspace.queue.findOperation(fileProgress.operationId);
  if (operation?.recordId !== commentId) return null;
  const photoCount = operation.files.length;
  const uploadedCount = Math.min(operation.uploadedKeys.length, photoCount - 1);
  return { photoNumber: uploadedCount + 1, photoCount, fraction: (uploadedCount + fileProgress.fraction) / photoCount };
}

function listCommentOperations(workspace) {
  return workspace.queue.listOperations().filter(({ resource }) => resource === 'comments');
}
