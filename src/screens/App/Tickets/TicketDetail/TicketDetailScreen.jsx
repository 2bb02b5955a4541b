import { useTranslation } from 'react-i18next';
import { RecordLoader } from '@components/organisms/RecordLoader';
import { TicketDetail } from './TicketDetail';

export function TicketDetailScreen({ route }) {
  const { t } = useTranslation();
  return (
    <RecordLoader resource="tickets" recordId={route.params.ticketId} title={t('words.ticket')}>
      {(ticket) => <TicketDetail key={ticket.id} ticket={ticket} />}
    </RecordLoader>
  );
}
