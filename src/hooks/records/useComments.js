import { useWorkspace } from '@context/WorkspaceContext';
import { addComment, getUploadProgress } from '@repositories/comments/commentRepository';
import { useEntries } from './useEntries';
import { useSyncStatus } from '../sync/useSyncStatus';
import { useWorkspaceCommand } from './useWorkspaceQuery';

/** @param {import('@repositories/entryRepository').EntryParent} parent */
export function useComments(parent) {
  return useEntries('comments', parent);
}

export function useAddComment() {
  return useWorkspaceCommand(addComment);
}

/** Renders again on every progress event, so it belongs in a small component. */
export function useUploadProgress(recordId) {
  const { fileProgress } = useSyncStatus();
  return getUploadProgress(useWorkspace(), recordId, fileProgress);
}
