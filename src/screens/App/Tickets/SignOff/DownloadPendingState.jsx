import { faRotate } from '@fortawesome/free-solid-svg-icons/faRotate';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '@components/atoms/ProgressBar';
import { EmptyState } from '@components/molecules/EmptyState';
import { PendingDownload } from '@components/organisms/PendingDownload';
import { ScrollBody } from '@components/organisms/ScrollBody';
import { useSyncNow, useSyncStatus } from '@hooks/sync/useSyncStatus';

/** Replaces the summary during the first sync, when its totals could be partial. */
export function DownloadPendingState() {
  const { t } = useTranslation('signOff');
  const { isOnline, lastError, firstSyncFraction } = useSyncStatus();
  const syncNow = useSyncNow();
  const isStalled = !isOnline || Boolean(lastError);

  return (
    <ScrollBody>
      <PendingDownload>
        <ProgressBar progress={firstSyncFraction} label={t('download.title')} />
        <EmptyState
          icon={faRotate}
          title={t('download.title')}
          message={t(isStalled ? 'download.stalled' : 'download.message')}
          actionLabel={t('actions.retry')}
          actionVariant="tonal"
          onAction={isStalled ? syncNow : undefined}
        />
      </PendingDownload>
    </ScrollBody>
  );
}
