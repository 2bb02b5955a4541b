import { faTicket } from '@fortawesome/free-solid-svg-icons/faTicket';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { SectionRows } from '@components/organisms/SectionRows';
import { TicketCard } from '@components/organisms/TicketCard';
import { useTicketCardContext } from '@components/organisms/useTicketCardContext';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useCustomerTickets } from '@hooks/records/useTickets';

const MAX_TICKET_COUNT = 4;

export function TicketSection({ customerId }) {
  const { t } = useTranslation('customers');
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();
  const ticketsQuery = useCustomerTickets(customerId);
  const cardContext = useTicketCardContext();
  const tickets = ticketsQuery.data ?? [];

  function openAllTickets() {
    navigation.navigate('CustomerTickets', { customerId, view: 'all' });
  }

  return (
    <>
      <SectionHeader
        title={t('tabs.tickets')}
        actionLabel={t('tickets.seeAll', { total: formatNumber(tickets.length) })}
        onAction={tickets.length > MAX_TICKET_COUNT ? openAllTickets : undefined}
      />
      {tickets.length === 0 && (
        <SectionRows query={ticketsQuery} resource="tickets" emptyIcon={faTicket} emptyMessage={t('tickets.empty')} />
      )}
      {tickets.slice(0, MAX_TICKET_COUNT).map((ticket) => (
        <TicketCard key={ticket.id} ticket={ticket} context={cardContext} />
      ))}
    </>
  );
}
