import { useTranslation } from 'react-i18next';
import { TicketDetail } from './TicketDetail';
import { RecordLoader } from '@components/organisms/RecordLoader';

export function TicketDetailScreen({ route }) {
  const { t } = useTranslation();
  return (
    <RecordLoader resource="tickets" recordId={route.params.ticketId} title={t('words.ticket')}>
      {(ticket) => <TicketDetail key={ticket.id} ticket={ticket} />}
    </RecordLoader>
  );
}
