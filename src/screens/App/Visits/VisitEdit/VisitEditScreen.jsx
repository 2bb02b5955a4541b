import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useTranslation } from 'react-i18next';
import { GoBackState } from '@components/molecules/GoBackState';
import { QueryState } from '@components/organisms/QueryState';
import { Screen } from '@components/organisms/Screen';
import { ScrollBody } from '@components/organisms/ScrollBody';
import { useVisitFormRecords } from '@hooks/records/useVisits';
import { canEditVisit } from '@waydesk/domain';
import { VisitForm } from './VisitForm';

function getTitleKey(visitId, copiedVisit) {
  if (visitId) return 'edit.title';
  return copiedVisit?.status === 'cancelled' ? 'edit.rescheduleTitle' : 'edit.newTitle';
}

/**
 * Edits `visitId`, or schedules a visit, prefilled from `ticketId`, `customerId`, `copyFromVisitId`,
 * `technicianId` or `plannedStart`.
 */
export function VisitEditScreen({ route: { params = {} } }) {
  const { t } = useTranslation('visits');
  const recordsQuery = useVisitFormRecords(params);
  const records = recordsQuery.data;
  const title = t(getTitleKey(params.visitId, records?.copiedVisit));

  if (records && (!records.visit || canEditVisit(records.member, records.visit))) {
    return <VisitForm title={title} records={records} prefills={params} />;
  }
  return (
    <Screen variant="close" title={title}>
      <QueryState query={recordsQuery}>
        {() => (
          <ScrollBody>
            <GoBackState icon={faLock} title={t('edit.readOnlyTitle')} message={t('edit.readOnlyMessage')} />
          </ScrollBody>
        )}
      </QueryState>
    </Screen>
  );
}
