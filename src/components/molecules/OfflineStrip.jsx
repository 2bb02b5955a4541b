import { faCloudArrowUp } from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconLabel } from '@components/atoms/IconLabel';
import { useStyles } from '@hooks/layout/useStyles';
import { useIsOnline, useSyncStatus } from '@hooks/sync/useSyncStatus';

export function OfflineStrip() {
  return useIsOnline() ? null : <UnsentChangesStrip />;
}

function UnsentChangesStrip() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { waitingCount } = useSyncStatus();

  const label = waitingCount > 0 ? t('offline.changesSaved', { count: waitingCount }) : t('offline.noChanges');
  return (
    <View role="status" aria-live="polite" style={styles.strip}>
      <IconLabel icon={faCloudArrowUp} label={label} weight="medium" numberOfLines={2} />
    </View>
  );
}

function createStyles({ colors, spacing }) {
  return {
    strip: {
      flexDirection: 'row',
      justifyContent: 'center',
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      backgroundColor: colors.surfaceVariant,
    },
  };
}
