import { ErrorNotice } from '@components/molecules/ErrorNotice';
import { ListRow } from '@components/molecules/ListRow';
import { RowGroup } from '@components/molecules/RowGroup';
import { SkeletonCard } from '@components/molecules/SkeletonCard';
import { useIsDownloaded } from '@hooks/sync/useSyncStatus';
import { PendingDownload } from './PendingDownload';

/** The records of `query` as a card of rows, or that card's loading, error or empty state. `footer` is a last row. */
export function SectionRows({ query, resource, emptyIcon, emptyMessage, renderRow, footer }) {
  const isDownloaded = useIsDownloaded([resource]);

  if (query.data?.length > 0) {
    return (
      <RowGroup>
        {query.data.map(renderRow)}
        {footer}
      </RowGroup>
    );
  }
  if (query.isError) {
    return <ErrorNotice error={query.error} onRetry={query.refetch} />;
  }
  if (query.isPending) {
    return <SkeletonCard />;
  }
  if (!isDownloaded) {
    return (
      <PendingDownload>
        <SkeletonCard />
      </PendingDownload>
    );
  }
  return (
    <RowGroup>
      <ListRow icon={emptyIcon} title={emptyMessage} titleColor="onSurfaceSubtle" />
      {footer}
    </RowGroup>
  );
}
