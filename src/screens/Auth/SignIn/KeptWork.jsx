import { faCloudArrowUp } from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@components/molecules/Notice';
import { useSession } from '@context/SessionContext';
import { useStyles } from '@hooks/layout/useStyles';
import { useOpenDeskActivity } from '@hooks/session/useOpenDeskActivity';
import { useTravellingVisit } from '@hooks/session/useTravellingVisit';

/** Tells the user of a locked phone that nothing is lost. It needs the open workspace. */
export function KeptWork() {
  const { t } = useTranslation('auth');
  const styles = useStyles(createStyles);
  const { lockReason } = useSession();
  const { unsentCount, activeVisit, customerName } = useOpenDeskActivity();
  const { data: travellingVisit } = useTravellingVisit();

  return (
    <View style={styles.notices}>
      <Notice
        icon={faCloudArrowUp}
        message={unsentCount > 0 ? t('locked.unsent', { count: unsentCount }) : t('locked.nothingLost')}
      />
      {/* A revoked phone may be in a stranger's hands, so it names no customer. */}
      {lockReason === 'revoked' && travellingVisit && (
        <Notice type="warning" icon={faRoute} message={t('locked.drive')} />
      )}
      {lockReason === 'expired' && activeVisit && (
        <Notice type="warning" icon={faRoute} message={t('locked.activeVisit', { customer: customerName })} />
      )}
    </View>
  );
}

function createStyles({ spacing }) {
  return { notices: { gap: spacing.sm } };
}
