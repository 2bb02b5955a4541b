import { createCommentDraftStorage } from '@services/storage/commentDraftStorage';
import { listOperationsWithFile } from './sharedFiles';

/**
 * Deletes those of `files` that no queued operation names: a signature shares the photos of unsent comments.
 * It never rejects: `deleteOrphanedFiles` removes what stays behind.
 */
export async function deleteOutboxFiles({ fileStorage, logger }, queue, files) {
  const unusedFiles = files.filter(({ key }) => listOperationsWithFile(queue.listOperations(), key).length === 0);
  try {
    await Promise.all(unusedFiles.map(({ path }) => fileStorage.deleteFile(path)));
  } catch (error) {
    logger.warn('deleting outbox files failed', error);
  }
}

/**
 * Deletes the outbox files that no operation or comment draft names, which a termination can leave behind.
 * It must finish before the first command runs, because a command writes its file first.
 */
export async function deleteOrphanedFiles({ services, scope, queue, outboxDirectory }) {
  const { fileStorage, keyValueStorage, logger } = services;
  const fileNames = await fileStorage.listFileNames(outboxDirectory);
  // An unreadable operation may name any of the files.
  if (fileNames.length === 0 || queue.unreadableCount > 0) return;

  const drafts = await createCommentDraftStorage(keyValueStorage, scope, logger).listDrafts();
  const usedFiles = [
    ...queue.listOperations().flatMap(({ files }) => files),
    ...drafts.flatMap(({ photos }) => photos),
  ];
  const usedPaths = new Set(usedFiles.map(({ path }) => path));
  const orphanedPaths = fileNames.map((name) => `${outboxDirectory}/${name}`).filter((path) => !usedPaths.has(path));
  await Promise.all(orphanedPaths.map((path) => fileStorage.deleteFile(path)));
}
