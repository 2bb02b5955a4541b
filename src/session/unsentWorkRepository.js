import { isDraftEmpty } from '@calculations/commentDraft';
import { createActiveVisitStorage } from '@services/storage/activeVisitStorage';
import { createCommentDraftStorage } from '@services/storage/commentDraftStorage';
import { createOperationStorage } from '@services/storage/operationStorage';
import { createUnsentWorkStorage } from '@services/storage/unsentWorkStorage';
import { isUserWork } from '@sync/operation';
import { openOperationQueue } from '@sync/operationQueue';
import { getOutboxDirectory } from '@sync/workspace';

// These functions take `services` and a scope in place of a workspace, because their desk is not open.

/**
 * @typedef {{ userId: string, deskId: string }} Scope
 *
 * @typedef {object} UnsentWork
 * @property {import('@sync/operation').Operation[]} operations
 * @property {import('@services/storage/commentDraftStorage').CommentDraft[]} drafts
 * @property {import('@services/storage/unsentWorkStorage').UnsentWorkLabels['drive']} drive
 * @property {import('@services/storage/unsentWorkStorage').UnsentWorkLabels['subjects']} subjects
 */

/** @returns {Promise<object[]>} the desks that `userId` left on this phone with unsent work */
export async function listDesksWithUnsentWork({ keyValueStorage, logger }, userId) {
  const allLabels = await createUnsentWorkStorage(keyValueStorage, userId, logger).listLabels();
  return allLabels.map(({ desk }) => desk);
}

/** @returns {Promise<UnsentWork>} */
export async function readUnsentWork({ keyValueStorage, logger }, scope) {
  const queue = await openOperationQueue(keyValueStorage, scope, logger);
  const operations = queue.listOperations().filter(isUserWork);
  const drafts = await createCommentDraftStorage(keyValueStorage, scope, logger).listDrafts();
  const allLabels = await createUnsentWorkStorage(keyValueStorage, scope.userId, logger).listLabels();
  const labels = allLabels.find(({ desk }) => desk.id === scope.deskId);
  const isPosted = (draft) => operations.some(({ recordId }) => recordId === draft.id);

  return {
    operations,
    drafts: drafts.filter((draft) => !isDraftEmpty(draft) && !isPosted(draft)),
    drive: labels?.drive ?? null,
    subjects: labels?.subjects ?? {},
  };
}

/**
 * @param {import('@sync/operation').QueuedFile[]} files
 * @returns {Promise<Map<string, string>>} a data URI for the key of each file that is still on the phone
 */
export async function readImageDataUris({ fileStorage }, files) {
  const dataUris = new Map();
  for (const { key, path, mimeType } of files) {
    if (await fileStorage.getFileUri(path)) {
      dataUris.set(key, `data:${mimeType};base64,${await fileStorage.readBase64(path)}`);
    }
  }
  return dataUris;
}

/** Deletes the operations, comment drafts, files and GPS tracks of `scope`. It can be repeated after a failure. */
export async function deleteUnsentWork({ keyValueStorage, fileStorage, trackStorage, logger }, scope) {
  await createOperationStorage(keyValueStorage, scope, logger).deleteAllOperations();
  await createCommentDraftStorage(keyValueStorage, scope, logger).deleteAllDrafts();
  await createActiveVisitStorage(keyValueStorage, scope, logger).deleteCopy();
  await fileStorage.deleteDirectory(getOutboxDirectory(scope));
  for (const visitId of await trackStorage.listVisitIds(scope)) {
    await trackStorage.deleteTrack({ ...scope, visitId });
  }
  await createUnsentWorkStorage(keyValueStorage, scope.userId, logger).deleteLabels(scope.deskId);
}
