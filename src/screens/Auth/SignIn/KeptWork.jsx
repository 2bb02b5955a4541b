import { faCloudArrowUp } from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@components/molecules/Notice';
import { useStyles } from '@hooks/useStyles';
import { useWorkInProgress } from '@hooks/useWorkInProgress';

/** Tells a user whose session has expired that nothing is lost. It needs the open workspace. */
export function KeptWork() {
  const { t } = useTranslation('auth');
  const styles = useStyles(createStyles);
  const { unsentCount, activeVisit, customerName } = useWorkInProgress();

  return (
    <View style={styles.notices}>
      <Notice
        icon={faCloudArrowUp}
        message={unsentCount > 0 ? t('expired.unsent', { count: unsentCount }) : t('expired.nothingLost')}
      />
      {activeVisit && (
        <Notice type="warning" icon={faRoute} message={t('expired.activeVisit', { customer: customerName })} />
      )}
    </View>
  );
}

function createStyles({ spacing }) {
  return { notices: { gap: spacing.sm } };
}
