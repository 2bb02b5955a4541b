import { faUserPlus } from '@fortawesome/free-solid-svg-icons/faUserPlus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { planCrewVisit } from '@calculations/visitCrew';
import { ListRow } from '@components/molecules/ListRow';
import { TechnicianPickerSheet } from '@components/organisms/schedule/TechnicianPickerSheet';
import { useServices } from '@context/ServicesContext';
import { useAction } from '@hooks/actions/useAction';
import { useCrewCommands } from '@hooks/records/useCrew';
import { useScheduledToast } from '../VisitEdit/useScheduledToast';

/** Schedules a colleague for the same job. `crewUserIds` are those who are on it already. */
export function AddTechnicianRow({ visit, crewUserIds }) {
  const { t } = useTranslation('dispatch');
  const { clock } = useServices();
  const { addTechnician } = useCrewCommands();
  const showScheduledToast = useScheduledToast();
  const [plan, setPlan] = useState(null);
  const adding = useAction(async (technicianId) => {
    await addTechnician(visit.id, technicianId);
    showScheduledToast({ ...plan, technicianId });
  });

  return (
    <>
      <ListRow
        icon={faUserPlus}
        title={t('crew.add')}
        titleColor="primary"
        onPress={() => setPlan(planCrewVisit(visit, clock.now()))}
      />
      {plan && (
        <TechnicianPickerSheet
          title={t('crew.add')}
          plan={plan}
          excludedUserIds={crewUserIds}
          onSelect={adding.runAction}
          onDismiss={() => setPlan(null)}
        />
      )}
    </>
  );
}
