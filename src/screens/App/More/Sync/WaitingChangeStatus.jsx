import { useTranslation } from 'react-i18next';
import { ProgressBar } from '@components/atoms/ProgressBar';
import { Text } from '@components/atoms/Text';
import { useNow } from '@hooks/device/useNow';
import { useStyles } from '@hooks/layout/useStyles';
import { useRetryTime } from '@hooks/sync/useOperationQueue';
import { useSyncStatus } from '@hooks/sync/useSyncStatus';
import { useUploadProgress } from '@hooks/sync/useUploadProgress';

/** Says why a change is still waiting, or how far its upload has come. */
export function WaitingChangeStatus({ operation, isHeld }) {
  const { t } = useTranslation('sync');
  const styles = useStyles(createStyles);
  const { isOnline } = useSyncStatus();
  const retryTimeMs = useRetryTime(operation.id);
  const progress = useUploadProgress(operation.recordId);

  if (isHeld) return <StatusText text={t('status.held')} />;
  if (!isOnline) return <StatusText text={t('status.offline')} />;
  if (progress) {
    const text = t(
      operation.resource === 'signatures' ? 'status.uploadingSignature' : 'status.uploadingPhoto',
      progress,
    );
    return (
      <>
        <StatusText text={text} />
        <ProgressBar progress={progress.fraction} label={text} style={styles.progress} />
      </>
    );
  }
  if (retryTimeMs) return <RetryCountdown retryTimeMs={retryTimeMs} />;
  return <StatusText text={t(operation.lastError ? 'status.retryLater' : 'status.queued')} />;
}

function RetryCountdown({ retryTimeMs }) {
  const { t } = useTranslation('sync');
  const seconds = Math.max(1, Math.ceil((retryTimeMs - useNow(1000)) / 1000));
  const text =
    seconds > 60 ? t('status.retryInMinutes', { minutes: Math.ceil(seconds / 60) }) : t('status.retryIn', { seconds });
  return <StatusText text={text} />;
}

function StatusText({ text }) {
  return (
    <Text variant="secondary" color="onSurfaceSubtle" isTabular>
      {text}
    </Text>
  );
}

function createStyles({ spacing }) {
  return { progress: { marginTop: spacing.sm } };
}
