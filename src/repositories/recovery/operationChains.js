import { listDependents } from '@sync/operationDependencies';
import { createId } from '../recordOperations';

/** @returns {object[]} `roots` and everything that depends on them, each once and in queue order */
export function listWithDependents(workspace, roots) {
  const operations = workspace.queue.listOperations();
  const ids = new Set(roots.flatMap((root) => [root, ...listDependents(operations, root)]).map(({ id }) => id));
  return operations.filter(({ id }) => ids.has(id));
}

/** Swaps `oldOperations` for `newOperations` in one atomic step, and deletes the files that nothing needs any more. */
export async function requeueOperations(workspace, oldOperations, newOperations) {
  await workspace.queue.replaceOperations(
    oldOperations.map(({ id }) => id),
    newOperations.map((operation) => ({ ...operation, id: createId() })),
  );
  const keptPaths = new Set(newOperations.flatMap(({ files }) => files.map(({ path }) => path)));
  const unusedFiles = oldOperations.flatMap(({ files }) => files).filter(({ path }) => !keptPaths.has(path));
  // The change is stored by now. A file that stays behind is removed when the workspace next opens.
  await Promise.allSettled(unusedFiles.map(({ path }) => workspace.services.fileStorage.deleteFile(path)));
}

export function changePayload(operation, changes) {
  return { ...operation, payload: { ...operation.payload, ...changes } };
}
