import { faCar } from '@fortawesome/free-solid-svg-icons/faCar';
import { faDiamondTurnRight } from '@fortawesome/free-solid-svg-icons/faDiamondTurnRight';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@components/atoms/Button';
import { IconButton } from '@components/atoms/IconButton';
import { usePhoneCall } from '@components/organisms/usePhoneCall';
import { useAction } from '@hooks/actions/useAction';
import { useStyles } from '@hooks/layout/useStyles';
import { useOpenInMaps } from '../VisitDetail/useOpenInMaps';
import { useStartVisitFlow } from '../VisitDetail/useStartVisitFlow';
import { useVisitContacts } from '../VisitDetail/useVisitContacts';

/** `onStartingChange` receives the visit's id while the questions of Start travel are open, and then null. */
export function NextVisitActions({ visit, onStartingChange }) {
  const { t } = useTranslation('visitDetail');
  const styles = useStyles(createStyles);
  const openInMaps = useOpenInMaps(visit);
  const contacts = useVisitContacts(visit);
  const { startCall, numberSheet } = usePhoneCall(contacts, t('contact.choose'));
  const { runStartTravel, interruptionSheet } = useStartVisitFlow(visit);
  const startTravel = useAction(async () => {
    onStartingChange(visit.id);
    try {
      await runStartTravel();
    } finally {
      onStartingChange(null);
    }
  });

  return (
    <View style={styles.row}>
      {openInMaps && (
        <IconButton variant="tonal" icon={faDiamondTurnRight} label={t('navigate')} onPress={openInMaps} />
      )}
      {contacts.length > 0 && <IconButton variant="tonal" icon={faPhone} label={t('call')} onPress={startCall} />}
      <Button
        size="small"
        icon={faCar}
        label={t('steps.startTravel')}
        onPress={startTravel.runAction}
        style={styles.mainButton}
      />
      {numberSheet}
      {interruptionSheet}
    </View>
  );
}

function createStyles({ spacing }) {
  return {
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingBottom: 14,
    },
    mainButton: { flex: 1 },
  };
}
