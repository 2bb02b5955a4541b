import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useWorkspace } from '@context/WorkspaceContext';
import { READ_AHEAD_RESOURCES, readAhead } from '@repositories/readAhead';
import { useIsDownloaded } from '../sync/useSyncStatus';

/** Runs `readAhead` once after a start or a new download, for all callers. The query succeeds when it has ended. */
export function useReadAhead() {
  const workspace = useWorkspace();
  const queryClient = useQueryClient();
  const isDownloaded = useIsDownloaded(READ_AHEAD_RESOURCES);

  return useQuery({
    queryKey: [workspace.userId, workspace.deskId, 'readAhead', isDownloaded],
    enabled: isDownloaded,
    queryFn: async ({ signal }) => {
      await waitForRecordQueries(queryClient);
      await readAhead(workspace, { signal });
      return null;
    },
  });
}

/** The thread is idle while the first screen waits for storage, but another read would delay that screen. */
function waitForRecordQueries(queryClient) {
  return new Promise((resolve) => {
    const unsubscribe = queryClient.getQueryCache().subscribe(resolveIfSettled);
    function resolveIfSettled() {
      if (queryClient.isFetching({ predicate: (query) => Boolean(query.meta?.resources) }) > 0) return;
      unsubscribe();
      resolve();
    }
    resolveIfSettled();
  });
}
