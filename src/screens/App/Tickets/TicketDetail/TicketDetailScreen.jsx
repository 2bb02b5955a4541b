import { useTranslation } from 'react-i18next';
import { RecordLoader } from '@components/organisms/RecordLoader';
import { buildTicketContentQuery } from '@hooks/records/useTickets';
import { TicketDetail } from './TicketDetail';

export function TicketDetailScreen({ route }) {
  const { t } = useTranslation();
  return (
    <RecordLoader resource="tickets" query={buildTicketContentQuery(route.params.ticketId)} title={t('words.ticket')}>
      {(ticket) => <TicketDetail key={ticket.id} ticket={ticket} />}
    </RecordLoader>
  );
}
