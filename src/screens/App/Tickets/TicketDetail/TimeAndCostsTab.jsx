import { CostList } from '@components/organisms/entries/CostList';
import { TimeEntryList } from '@components/organisms/entries/TimeEntryList';
import { ScrollBody } from '@components/organisms/ScrollBody';
import { OutdatedSignatureNotice } from '@components/organisms/signOff/OutdatedSignatureNotice';
import { RefusedWorkNotice } from '@components/organisms/sync/RefusedWorkNotice';
import { useSyncNow } from '@hooks/sync/useSyncStatus';

export function TimeAndCostsTab({ ticketId }) {
  const syncNow = useSyncNow();

  return (
    <ScrollBody onRefresh={syncNow}>
      <RefusedWorkNotice isInTotals={(item) => item.ticketId === ticketId} />
      <OutdatedSignatureNotice ticketId={ticketId} />
      <TimeEntryList ticketId={ticketId} />
      <CostList ticketId={ticketId} />
    </ScrollBody>
  );
}
