import { SkeletonList } from '@components/molecules/SkeletonList';
import { buildRecordQuery, useWorkspaceQuery } from '@hooks/records/useWorkspaceQuery';
import { useIsDownloaded } from '@hooks/sync/useSyncStatus';
import { PendingDownload } from './PendingDownload';
import { QueryState } from './QueryState';
import { Screen } from './Screen';

/**
 * Renders `children(record)`, or a screen named `title` with the loading, error or unavailable state.
 * `query` replaces the query for `recordId`.
 */
export function RecordLoader({
  resource,
  recordId,
  query = buildRecordQuery(resource, recordId),
  title,
  unavailableState,
  children,
}) {
  const recordQuery = useWorkspaceQuery(query);
  const isDownloaded = useIsDownloaded([resource]);

  if (recordQuery.data) return children(recordQuery.data);
  const pendingState = (
    <PendingDownload hasMargin>
      <SkeletonList />
    </PendingDownload>
  );
  return (
    <Screen title={title}>
      <QueryState query={recordQuery} unavailableState={isDownloaded ? unavailableState : pendingState} />
    </Screen>
  );
}
