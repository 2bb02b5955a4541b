import { faTicket } from '@fortawesome/free-solid-svg-icons/faTicket';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@components/molecules/ListRow';
import { TicketPickerSheet } from '@components/organisms/pickers/TicketPickerSheet';
import { useAction } from '@hooks/actions/useAction';
import { useRecordNavigation } from '@hooks/actions/useRecordNavigation';
import { useTicketContent } from '@hooks/records/useTickets';
import { useVisitCommands } from '@hooks/records/useVisits';
import { TicketSummary } from './TicketSummary';

/** Shows the visit's ticket. Without one, it links an existing ticket or creates one, in any status. */
export function VisitTicketRow({ visit }) {
  const { t } = useTranslation('visitDetail');
  const navigation = useNavigation();
  const { openTicket } = useRecordNavigation();
  const { data: ticket } = useTicketContent(visit.ticketId);
  const linkTicket = useAction(useVisitCommands().linkVisitTicket);
  const [isPicking, setIsPicking] = useState(false);

  if (ticket) return <TicketSummary ticket={ticket} />;
  if (visit.ticketId) {
    return (
      <ListRow
        icon={faTicket}
        label={t('words.ticket')}
        title={t('states.loading')}
        onPress={() => openTicket(visit.ticketId)}
      />
    );
  }
  return (
    <>
      <ListRow icon={faTicket} title={t('ticket.link')} titleColor="primary" onPress={() => setIsPicking(true)} />
      {isPicking && (
        <TicketPickerSheet
          customerId={visit.customerId}
          actionLabel={t('ticket.create')}
          onAction={() => navigation.navigate('TicketEdit', { visitId: visit.id })}
          onSelect={(ticketId) => linkTicket.runAction(visit.id, ticketId)}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
