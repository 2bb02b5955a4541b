import { useMemo, useSyncExternalStore } from 'react';
import { useWorkspace } from '@context/WorkspaceContext';
import { getChangeSubject } from '@repositories/changeSubjectRepository';
import { getQueuedPhotoBytes } from '@repositories/comments/commentRepository';
import { listFailedChanges, listWaitingChanges } from '@repositories/recovery/failedChanges';
import { useWorkspaceQuery } from '../records/useWorkspaceQuery';

function useOperations() {
  const { queue } = useWorkspace();
  return useSyncExternalStore(queue.subscribe, queue.listOperations);
}

/** @returns {import('@repositories/recovery/failedChanges').FailedChange[]} of one record, or of all */
export function useFailedChanges(scope) {
  return listFailedChanges(useOperations(), scope);
}

export function useWaitingChanges() {
  const operations = useOperations();
  return useMemo(() => listWaitingChanges(operations), [operations]);
}

export function useQueuedPhotoBytes() {
  const workspace = useWorkspace();
  return useSyncExternalStore(workspace.queue.subscribe, () => getQueuedPhotoBytes(workspace));
}

/** @returns {number|null} when the operation is next attempted, in ms; null if no timer is set */
export function useRetryTime(operationId) {
  const { sync } = useWorkspace();
  return useSyncExternalStore(sync.subscribeToStatus, () => sync.getRetryAt(operationId));
}

/** @returns {import('@repositories/changeSubjectRepository').ChangeSubject|undefined} undefined while loading */
export function useChangeSubject(operation) {
  return useWorkspaceQuery({
    queryKey: ['change-subject', operation.id],
    resources: ['tickets', 'visits', 'customers'],
    read: (workspace) => getChangeSubject(workspace, operation),
  }).data;
}

export function useDownloadAgain() {
  return useWorkspace().sync.downloadAgain;
}
