import { faCalendarPlus } from '@fortawesome/free-solid-svg-icons/faCalendarPlus';
import { faCar } from '@fortawesome/free-solid-svg-icons/faCar';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faSignature } from '@fortawesome/free-solid-svg-icons/faSignature';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@components/atoms/Button';
import { ButtonRow } from '@components/molecules/ButtonRow';
import { useWorkspace } from '@context/WorkspaceContext';
import { useAction } from '@hooks/actions/useAction';
import { canEditVisit } from '@waydesk/domain';
import { useFollowUps } from './useFollowUps';
import { useStartVisitFlow } from './useStartVisitFlow';

/** Only a visit's technician starts it and arrives; a manager can also complete or reschedule it. */
export function hasMainAction({ visit, member, canSignOff }) {
  if (visit.status === 'scheduled' || visit.status === 'travelling') return visit.technicianId === member.userId;
  return visit.status === 'completed' ? canSignOff : canEditVisit(member, visit);
}

export function VisitMainAction({ visit, onArrive, onComplete }) {
  const { t } = useTranslation('visitDetail');
  const { confirmStart, runStartTravel, interruptionSheet } = useStartVisitFlow(visit);
  const { userId } = useWorkspace();
  const { canSignOff, openSignOff, openReschedule } = useFollowUps(visit);
  const startTravel = useAction(runStartTravel);
  const arriveWithoutTravel = useAction(async () => {
    if (await confirmStart()) onArrive();
  });

  switch (visit.status) {
    case 'scheduled':
      return (
        <>
          <Button icon={faCar} label={t('steps.startTravel')} onPress={startTravel.runAction} />
          <Button
            variant="text"
            size="small"
            label={t('steps.alreadyOnSite')}
            onPress={arriveWithoutTravel.runAction}
            style={styles.alternative}
          />
          {interruptionSheet}
        </>
      );
    case 'travelling':
      return <Button icon={faLocationDot} label={t('steps.arrive')} onPress={onArrive} />;
    case 'on_site':
      if (!canSignOff || visit.technicianId !== userId) {
        return <Button icon={faCheck} label={t('steps.complete')} onPress={onComplete} />;
      }
      return (
        <ButtonRow>
          <Button variant="tonal" label={t('steps.complete')} onPress={onComplete} />
          <Button icon={faSignature} label={t('signOff:ticketAction.signOff')} onPress={openSignOff} />
        </ButtonRow>
      );
    case 'completed':
      return <Button icon={faSignature} label={t('steps.signOff')} onPress={openSignOff} />;
    default:
      return <Button icon={faCalendarPlus} label={t('steps.reschedule')} onPress={openReschedule} />;
  }
}

const styles = StyleSheet.create({ alternative: { marginTop: -4, marginBottom: -8 } });
