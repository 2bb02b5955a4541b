import { useTranslation } from 'react-i18next';
import { useActiveVisit } from '../records/useVisitProgress';
import { useRecord } from '../records/useWorkspaceQuery';
import { useSyncStatus } from '../sync/useSyncStatus';

/** What a user who loses or leaves the open desk has to be told about. `activeVisit` is null without one. */
export function useOpenDeskActivity() {
  const { t } = useTranslation('sync');
  const { waitingCount, failedCount } = useSyncStatus();
  const { data: activeVisit = null } = useActiveVisit();
  const { data: customer } = useRecord('customers', activeVisit?.customerId);

  return {
    unsentCount: waitingCount + failedCount,
    activeVisit,
    customerName: customer?.name ?? t('subject.unknownCustomer'),
  };
}
