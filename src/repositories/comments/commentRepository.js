import { LIMITS, RuleError } from '@waydesk/domain';
import { defineCommand } from '../defineCommand';
import { resolveEntryParent } from '../entryRepository';
import { createRecord } from '../recordCommands';
import { createId } from '../recordOperations';

/**
 * @param {import('../entryRepository').EntryParent} parent
 * @param {{ id?: string, body: string, internal?: boolean, photos?: import('@sync/operation').QueuedFile[] }} comment
 * @returns {Promise<string>} the comment's id
 */
export const addComment = defineCommand(
  async (workspace, parent, { id = createId(), body, internal = true, photos = [] }) => {
    const parentFields = await resolveEntryParent(workspace, parent);
    if (photos.length > 0) assertPhotosFitQueue(workspace, photos);
    const fields = { id, ...parentFields, body, internal, photoKeys: photos.map(({ key }) => key) };
    return createRecord(workspace, 'comments', fields, { files: photos });
  },
);

/** Rejects `photos` that, together with those of the unsent comments, exceed the queue's limit. */
export function assertPhotosFitQueue(workspace, photos) {
  const totalBytes = getQueuedPhotoBytes(workspace) + sumByteSizes(photos);
  const maxBytes = LIMITS.queuedPhotoBytes.max;
  if (totalBytes > maxBytes) {
    throw new RuleError('photo_queue_full', `queued photos would take ${totalBytes} bytes; the limit is ${maxBytes}`);
  }
}

export function getQueuedPhotoBytes(workspace) {
  const commentOperations = workspace.queue.listOperations().filter(({ resource }) => resource === 'comments');
  return sumByteSizes(commentOperations.flatMap(({ files }) => files));
}

function sumByteSizes(files) {
  return files.reduce((sum, { byteSize }) => sum + byteSize, 0);
}
