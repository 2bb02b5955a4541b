import { useTranslation } from 'react-i18next';
import { Notice } from '@components/molecules/Notice';
import { FailedChanges } from '@components/organisms/sync/FailedChanges';
import { useTicketVisits } from '@hooks/records/useVisits';
import { useFailedChanges } from '@hooks/sync/useOperationQueue';

/** The refused work of a ticket and its visits, which the summary leaves out, or nothing. */
export function RefusedWorkSection({ ticketId }) {
  const { t } = useTranslation('signOff');
  const { data: visits = [] } = useTicketVisits(ticketId);
  const scope = { ticketId, visitIds: visits.map(({ id }) => id) };
  const changeCount = useFailedChanges(scope).length;
  if (changeCount === 0) return null;

  return (
    <>
      <Notice
        type="error"
        title={t('refusedWork.title', { count: changeCount })}
        message={t('refusedWork.message', { count: changeCount })}
      />
      <FailedChanges scope={scope} />
    </>
  );
}
