import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@components/atoms/Card';
import { ProgressBar } from '@components/atoms/ProgressBar';
import { Text } from '@components/atoms/Text';
import { ErrorNotice } from '@components/molecules/ErrorNotice';
import { Notice } from '@components/molecules/Notice';
import { useStyles } from '@hooks/layout/useStyles';
import { useSyncNow, useSyncStatus } from '@hooks/sync/useSyncStatus';

function getStage({ isFirstSyncComplete, hasEssentialData }) {
  if (isFirstSyncComplete) return 'complete';
  return hasEssentialData ? 'usable' : 'starting';
}

export function FirstSyncProgress() {
  const { t } = useTranslation('auth');
  const styles = useStyles(createStyles);

  const status = useSyncStatus();
  const syncNow = useSyncNow();
  const { isOnline, lastError, isFirstSyncComplete, firstSyncFraction, downloadProgress } = status;
  const stage = getStage(status);
  const hasFailed = isOnline && Boolean(lastError) && !downloadProgress;

  return (
    <>
      {!isFirstSyncComplete && !isOnline && <Notice type="warning" message={t('firstSync.offline')} />}
      {!isFirstSyncComplete && hasFailed && (
        <ErrorNotice title={t('firstSync.failed')} error={lastError} onRetry={syncNow} />
      )}
      <Card style={styles.card}>
        <View style={styles.header}>
          <Text aria-live="polite" weight="medium" style={styles.title}>
            {t(`firstSync.${stage}.title`)}
          </Text>
          <Text variant="secondary" weight="medium" color="onSurfaceSubtle" isTabular>
            {t('firstSync.percent', { percent: Math.round(firstSyncFraction * 100) })}
          </Text>
        </View>
        <ProgressBar
          progress={firstSyncFraction}
          label={t('firstSync.progress')}
          tone={isFirstSyncComplete ? 'green' : 'primary'}
        />
        <Text variant="secondary" color="onSurfaceVariant">
          {t(`firstSync.${stage}.message`)}
        </Text>
      </Card>
    </>
  );
}

function createStyles({ spacing }) {
  return {
    card: { gap: 10 },
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    title: { flex: 1 },
  };
}
