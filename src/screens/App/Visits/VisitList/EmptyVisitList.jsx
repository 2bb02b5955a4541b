import { faCloudArrowDown } from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '@components/molecules/EmptyState';
import { ErrorState } from '@components/molecules/ErrorState';
import { SkeletonList } from '@components/molecules/SkeletonList';
import { useIsDownloaded, useSyncNow, useSyncStatus } from '@hooks/sync/useSyncStatus';

/** Until the visits are downloaded, an empty list does not mean that none is scheduled. */
export function EmptyVisitList({ message, onSchedule }) {
  const { t } = useTranslation('visits');
  const isDownloaded = useIsDownloaded(['visits']);
  const { isOnline, lastError } = useSyncStatus();
  const syncNow = useSyncNow();

  if (isDownloaded) {
    return (
      <EmptyState
        icon={faRoute}
        title={t('list.emptyTitle')}
        message={message}
        actionLabel={t('list.schedule')}
        actionIcon={faPlus}
        onAction={onSchedule}
      />
    );
  }
  if (isOnline && lastError) return <ErrorState error={lastError} onRetry={syncNow} />;
  if (isOnline) return <SkeletonList style={styles.skeleton} />;
  return (
    <EmptyState
      icon={faCloudArrowDown}
      title={t('list.notDownloadedTitle')}
      message={t('list.notDownloadedMessage')}
      actionLabel={t('actions.retry')}
      actionVariant="tonal"
      onAction={syncNow}
    />
  );
}

const styles = StyleSheet.create({ skeleton: { padding: 0 } });
