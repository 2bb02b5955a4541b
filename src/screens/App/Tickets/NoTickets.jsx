import { faCloudArrowDown } from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faTicket } from '@fortawesome/free-solid-svg-icons/faTicket';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@components/molecules/EmptyState';
import { SkeletonList } from '@components/molecules/SkeletonList';
import { ScrollBody } from '@components/organisms/ScrollBody';
import { useIsDownloaded, useSyncNow, useSyncStatus } from '@hooks/useSyncStatus';

/** The phone has no ticket: either the desk has none, or they have not been downloaded. */
export function NoTickets({ onAdd }) {
  const { t } = useTranslation('tickets');
  const { isOnline, lastError } = useSyncStatus();
  const isDownloaded = useIsDownloaded(['tickets']);
  const syncNow = useSyncNow();

  if (!isDownloaded && isOnline && !lastError) {
    return <SkeletonList />;
  }
  return (
    <ScrollBody onRefresh={syncNow}>
      {isDownloaded ? (
        <EmptyState
          icon={faTicket}
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
          actionLabel={t('list.add')}
          actionIcon={faPlus}
          onAction={onAdd}
        />
      ) : (
        <EmptyState
          icon={faCloudArrowDown}
          title={t('list.notDownloadedTitle')}
          message={t('list.notDownloadedMessage')}
          actionLabel={t('actions.retry')}
          actionVariant="tonal"
          onAction={syncNow}
        />
      )}
    </ScrollBody>
  );
}
