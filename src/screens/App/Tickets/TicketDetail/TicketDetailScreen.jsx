import { useTranslation } from 'react-i18next';
import { SkeletonList } from '@components/molecules/SkeletonList';
import { QueryState } from '@components/organisms/QueryState';
import { Screen } from '@components/organisms/Screen';
import { useIsDownloaded } from '@hooks/useSyncStatus';
import { useTicket } from '@hooks/useTickets';
import { TicketDetail } from './TicketDetail';

export function TicketDetailScreen({ route }) {
  const { t } = useTranslation();
  const ticketQuery = useTicket(route.params.ticketId);
  const isDownloaded = useIsDownloaded(['tickets']);
  const ticket = ticketQuery.data;

  if (ticket) {
    return <TicketDetail key={ticket.id} ticket={ticket} />;
  }
  return (
    <Screen title={t('words.ticket')}>
      <QueryState query={ticketQuery} unavailableState={isDownloaded ? undefined : <SkeletonList />} />
    </Screen>
  );
}
