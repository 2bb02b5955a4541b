import { CostList } from '@components/organisms/CostList';
import { ScrollBody } from '@components/organisms/ScrollBody';
import { TimeEntryList } from '@components/organisms/TimeEntryList';
import { useSyncNow } from '@hooks/useSyncStatus';

export function TimeAndCostsTab({ ticketId }) {
  const syncNow = useSyncNow();

  return (
    <ScrollBody onRefresh={syncNow}>
      <TimeEntryList ticketId={ticketId} />
      <CostList ticketId={ticketId} />
    </ScrollBody>
  );
}
