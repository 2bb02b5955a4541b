import { isDeepStrictEqual } from 'node:util';
import { getDraftStorage } from '@repositories/comments/commentDraftRepository';
import { openRecordCache } from '@services/storage/recordCache';
import { openOperationQueue } from '@sync/operationQueue';
import { isPerUserResource, RESOURCES } from '@waydesk/domain';

/**
 * The phone shows and stores what the server has, and after a restart, which this causes, it holds exactly the files
 * of its unsent work.
 */
export async function findPhoneViolations(phone, serverRecords) {
  const workspace = phone.getWorkspace();
  const storedCache = await openRecordCache(workspace.services.keyValueStorage, workspace);
  const violations = [];
  for (const resource of RESOURCES) {
    const expected = serverRecords[resource].filter(
      ({ userId }) => !isPerUserResource(resource) || userId === workspace.userId,
    );
    const shown = await workspace.records.listRecords(resource);
    const markedIds = shown.filter(({ syncState }) => syncState).map(({ id }) => id);
    const unsentIds = [...markedIds, ...workspace.queue.listOperations().map(({ recordId }) => recordId)];
    const shownDifferences = listDifferingIds(shown, expected).filter((id) => !unsentIds.includes(id));
    const stored = (await storedCache.listPartitions(resource)).flatMap((partition) => [...partition.values()]);
    const storedDifferences = listDifferingIds(stored, expected);
    violations.push(
      ...shownDifferences.map((id) => `shows ${resource} ${id} differently from the server`),
      ...storedDifferences.map((id) => `caches ${resource} ${id} differently from the server`),
    );
  }
  violations.push(...(await findQueueViolations(workspace)), ...(await findOutboxViolations(phone)));
  return violations.map((violation) => `phone ${phone.name} ${violation}`);
}

function listDifferingIds(actualRecords, expectedRecords) {
  const ids = new Set([...actualRecords, ...expectedRecords].map(({ id }) => id));
  const serializeCopies = (records, id) => JSON.stringify(records.filter((record) => record.id === id));
  return [...ids].filter((id) => serializeCopies(actualRecords, id) !== serializeCopies(expectedRecords, id));
}

async function findQueueViolations(workspace) {
  const storedQueue = await openOperationQueue(workspace.services.keyValueStorage, workspace);
  const [storedIds, listedIds] = [storedQueue, workspace.queue].map((queue) =>
    queue.listOperations().map(({ id }) => id),
  );
  return isDeepStrictEqual(storedIds, listedIds) ? [] : [`stores operations ${storedIds}, but lists ${listedIds}`];
}

async function findOutboxViolations(phone) {
  phone.process.terminate();
  phone.isOnline = false;
  await phone.openApp();
  const workspace = phone.getWorkspace();
  const { outboxDirectory, services, queue } = workspace;
  const paths = (await services.fileStorage.listFileNames(outboxDirectory)).map((name) => `${outboxDirectory}/${name}`);
  const queuedPaths = queue.listOperations().flatMap(({ files }) => files.map(({ path }) => path));
  const drafts = await getDraftStorage(workspace).listDrafts();
  const usedPaths = [...queuedPaths, ...drafts.flatMap(({ photos }) => photos.map(({ path }) => path))];
  return [
    ...queuedPaths.filter((path) => !paths.includes(path)).map((path) => `has lost file ${path}`),
    ...paths.filter((path) => !usedPaths.includes(path)).map((path) => `keeps unused file ${path}`),
  ];
}
