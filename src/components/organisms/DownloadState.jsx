import { faCloudArrowDown } from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@components/molecules/EmptyState';
import { SkeletonList } from '@components/molecules/SkeletonList';
import { useIsDownloaded, useSyncNow, useSyncStatus } from '@hooks/sync/useSyncStatus';
import { PendingDownload } from './PendingDownload';
import { ScrollBody } from './ScrollBody';

/**
 * The body of a screen whose `resource` has no record on this phone. `children`, the empty state, show only once the
 * download has finished. Until then it shows a skeleton, or `title` and `message` while the download cannot continue.
 */
export function DownloadState({ resource, title, message, children }) {
  const { t } = useTranslation();
  const { isOnline, lastError } = useSyncStatus();
  const isDownloaded = useIsDownloaded([resource]);
  const syncNow = useSyncNow();

  if (!isDownloaded && isOnline && !lastError) {
    return <SkeletonList />;
  }
  return (
    <ScrollBody onRefresh={syncNow}>
      {isDownloaded ? (
        children
      ) : (
        <PendingDownload>
          <EmptyState
            icon={faCloudArrowDown}
            title={title}
            message={message}
            actionLabel={t('actions.retry')}
            actionVariant="tonal"
            onAction={syncNow}
          />
        </PendingDownload>
      )}
    </ScrollBody>
  );
}
