import { useTranslation } from 'react-i18next';
import { Card } from '@components/atoms/Card';
import { Skeleton } from '@components/atoms/Skeleton';
import { ErrorNotice } from '@components/molecules/ErrorNotice';
import { ListRow } from '@components/molecules/ListRow';
import { RowGroup } from '@components/molecules/RowGroup';
import { useIsDownloaded } from '@hooks/useSyncStatus';

/** The records of `query` as a card of rows, or that card's loading, error or empty state. */
export function SectionRows({ query, resource, emptyIcon, emptyMessage, renderRow }) {
  const { t } = useTranslation();

  const isDownloaded = useIsDownloaded([resource]);

  if (query.data?.length > 0) {
    return <RowGroup>{query.data.map(renderRow)}</RowGroup>;
  }
  if (query.isError) {
    return <ErrorNotice error={query.error} onRetry={query.refetch} />;
  }
  if (query.isPending || !isDownloaded) {
    return (
      <Card accessible role="progressbar" aria-label={t('states.loading')}>
        <Skeleton width="60%" height={24} />
      </Card>
    );
  }
  return (
    <RowGroup>
      <ListRow icon={emptyIcon} title={emptyMessage} titleColor="onSurfaceSubtle" />
    </RowGroup>
  );
}
