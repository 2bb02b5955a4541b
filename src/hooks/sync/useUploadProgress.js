import { useWorkspace } from '@context/WorkspaceContext';
import { getUploadProgress } from '@repositories/mediaRepository';
import { useSyncStatus } from './useSyncStatus';

/** Renders again on every progress event, so it belongs in a small component. */
export function useUploadProgress(recordId) {
  const { fileProgress } = useSyncStatus();
  return getUploadProgress(useWorkspace(), recordId, fileProgress);
}
