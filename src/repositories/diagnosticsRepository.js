import { describeError } from '@services/logging/describeError';
import { measureStorageUsage } from '@services/storage/storageUsage';
import { RESOURCES } from '@waydesk/domain';

const MAX_LISTED_OPERATION_COUNT = 50;

/** Opens the share sheet with a report for support. It names no customer, and has no token or record content. */
export async function shareDiagnostics(workspace) {
  const { userId, deskId, services } = workspace;
  const createdAt = workspace.getCurrentTime();
  const report = {
    createdAt,
    app: services.appInfo,
    userId,
    deskId,
    permissions: await readSection(services, readPermissions),
    sync: describeSync(workspace),
    queue: describeQueue(workspace.queue),
    storage: await readSection(services, readStorageFigures),
    log: await services.logger.readEntries(),
  };
  await services.documentSharing.shareTextFile({
    fileName: `waydesk-diagnostics-${createdAt.slice(0, 10)}.json`,
    mimeType: 'application/json',
    content: JSON.stringify(report, null, 2),
  });
}

/** The report is needed most when something is broken, so a failure takes the place of its section. */
async function readSection(services, readValues) {
  try {
    return await readValues(services);
  } catch (error) {
    return { error: describeError(error) };
  }
}

async function readPermissions({ locationService, imagePicker }) {
  return { location: await locationService.getPermission(), camera: await imagePicker.getCameraPermission() };
}

async function readStorageFigures({ diskSpace, keyValueStorage }) {
  return { availableBytes: diskSpace.getAvailableBytes(), usage: await measureStorageUsage(keyValueStorage) };
}

function describeSync({ sync, records, getCurrentTime, getEditTime }) {
  const { isOnline, lastSyncedAt, lastError, isStorageFull } = sync.getStatus();
  return {
    isOnline,
    lastSyncedAt,
    lastError: lastError && describeError(lastError),
    isStorageFull,
    incompleteResources: RESOURCES.filter((resource) => !records.isComplete(resource)),
    clockOffsetMs: Date.parse(getEditTime()) - Date.parse(getCurrentTime()),
  };
}

function describeQueue(queue) {
  const operations = queue.listOperations();
  return {
    operationCount: operations.length,
    failedCount: operations.filter(({ isFailed }) => isFailed).length,
    unreadableCount: queue.unreadableCount,
    fileBytes: operations.flatMap(({ files }) => files).reduce((total, { byteSize }) => total + byteSize, 0),
    oldestOperations: operations.slice(0, MAX_LISTED_OPERATION_COUNT).map(describeOperation),
  };
}

function describeOperation({ kind, resource, queuedAt, attempts, isFailed, lastError }) {
  return { kind, resource, queuedAt, attempts, isFailed, lastError: lastError && describeError(lastError) };
}
