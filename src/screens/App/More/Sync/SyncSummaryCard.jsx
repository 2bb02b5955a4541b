import { faRotate } from '@fortawesome/free-solid-svg-icons/faRotate';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/atoms/Button';
import { IconTile } from '@components/atoms/IconTile';
import { ProgressBar } from '@components/atoms/ProgressBar';
import { ListRow } from '@components/molecules/ListRow';
import { Notice } from '@components/molecules/Notice';
import { RowGroup } from '@components/molecules/RowGroup';
import { useServices } from '@context/ServicesContext';
import { showToast } from '@hooks/actions/toast';
import { useAction } from '@hooks/actions/useAction';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useStyles } from '@hooks/layout/useStyles';
import { useSyncNow, useSyncStatus } from '@hooks/sync/useSyncStatus';

export function SyncSummaryCard() {
  const { t } = useTranslation('sync');
  const styles = useStyles(createStyles);
  const { formatDayAndTime, formatError } = useFormatters();
  const status = useSyncStatus();
  const { connectivityService } = useServices();
  const runSync = useSyncNow();
  const syncNow = useAction(syncOrExplain);
  const unsentCount = status.waitingCount + status.failedCount;
  const isDownloading = !status.isFirstSyncComplete && !status.isStorageFull;

  async function syncOrExplain() {
    await runSync();
    if (!connectivityService.isOnline()) showToast({ type: 'info', message: t('errors.network_error') });
  }

  function getTitle() {
    if (unsentCount > 0) return t('summary.unsent', { count: unsentCount });
    return t(isDownloading ? 'summary.downloading' : 'summary.allSent');
  }

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconTile icon={faRotate} />}
          title={getTitle()}
          subtitle={
            status.lastSyncedAt
              ? t('summary.lastSynced', { time: formatDayAndTime(status.lastSyncedAt) })
              : t('summary.neverSynced')
          }
          actions={
            <Button
              variant="text"
              size="small"
              label={t('syncNow')}
              isLoading={syncNow.isRunning}
              onPress={syncNow.runAction}
            />
          }
        >
          {isDownloading && (
            <ProgressBar progress={status.firstSyncFraction} label={t('summary.downloading')} style={styles.progress} />
          )}
        </ListRow>
      </RowGroup>
      {status.isOnline && status.lastError && !status.isStorageFull && (
        <Notice type="warning" title={t('summary.failed')} message={formatError(status.lastError)} />
      )}
      {status.unreadableCount > 0 && (
        <Notice type="error" message={t('summary.unreadable', { count: status.unreadableCount })} />
      )}
    </>
  );
}

function createStyles({ spacing }) {
  return { progress: { marginTop: spacing.sm } };
}
