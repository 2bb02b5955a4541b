import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '@components/organisms/forms/DateTimeField';
import { TechnicianField } from '@components/organisms/schedule/TechnicianField';
import { VisitOverlapNotice } from '@components/organisms/VisitOverlapNotice';
import { useCurrentMember } from '@hooks/records/useMembers';
import { isManager } from '@waydesk/domain';
import { moveStart } from './visitFormValues';

/** When a visit takes place and, for a manager, who goes. The times come first, because the picker depends on them. */
export function ScheduleFields({ form: { values, setValues }, visit, technicianFieldProps }) {
  const { t } = useTranslation('visits');
  const member = useCurrentMember();
  const visitId = visit?.id;
  const ignoredVisitIds = useMemo(() => (visitId ? [visitId] : []), [visitId]);

  return (
    <>
      <DateTimeField
        name="plannedStart"
        label={t('edit.start')}
        onValueChange={(plannedStart) => setValues(moveStart(values, plannedStart))}
      />
      <DateTimeField name="plannedEnd" label={t('edit.end')} />
      {isManager(member) && (
        <TechnicianField
          name="technicianId"
          label={t('edit.technician')}
          plan={values}
          ignoredVisitIds={ignoredVisitIds}
          {...technicianFieldProps}
        />
      )}
      {visit?.status !== 'cancelled' && (
        <VisitOverlapNotice
          visitId={visitId}
          technicianId={values.technicianId}
          plannedStart={values.plannedStart}
          plannedEnd={values.plannedEnd}
        />
      )}
    </>
  );
}
