import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faTicket } from '@fortawesome/free-solid-svg-icons/faTicket';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@components/molecules/EmptyState';
import { IncompleteListNotice } from '@components/molecules/IncompleteListNotice';
import { SegmentedControl } from '@components/molecules/SegmentedControl';
import { List } from '@components/organisms/List';
import { QueryState } from '@components/organisms/QueryState';
import { Screen } from '@components/organisms/Screen';
import { TicketCard } from '@components/organisms/TicketCard';
import { useTicketCardContext } from '@components/organisms/useTicketCardContext';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useCustomerTickets } from '@hooks/records/useTickets';
import { useRecord } from '@hooks/records/useWorkspaceQuery';
import { useIsDownloaded, useSyncNow } from '@hooks/sync/useSyncStatus';
import { isTicketOpen } from '@waydesk/domain';

/** Route parameters: `customerId`, and `view`, which is "open" or "all". */
export function CustomerTicketsScreen({ navigation, route }) {
  const { customerId } = route.params;
  const { t } = useTranslation('customers');
  const { formatNumber } = useFormatters();
  const customer = useRecord('customers', customerId).data;
  const ticketsQuery = useCustomerTickets(customerId);
  const isDownloaded = useIsDownloaded(['tickets']);
  const syncNow = useSyncNow();
  const cardContext = useTicketCardContext();
  const [view, setView] = useState(route.params.view);
  const ticketsByView = useMemo(() => {
    const tickets = ticketsQuery.data ?? [];
    return { open: tickets.filter(isTicketOpen), all: tickets };
  }, [ticketsQuery.data]);
  const viewOptions = Object.entries(ticketsByView).map(([value, tickets]) => ({
    value,
    label: `${t(`tickets.${value}`)} · ${formatNumber(tickets.length)}`,
  }));

  return (
    <Screen
      title={t('tabs.tickets')}
      subtitle={customer?.name}
      headerContent={
        <SegmentedControl
          variant="appBar"
          label={t('tabs.tickets')}
          options={viewOptions}
          value={view}
          onChange={setView}
        />
      }
    >
      <QueryState query={ticketsQuery}>
        {() => (
          <List
            key={view}
            data={ticketsByView[view]}
            extraData={cardContext}
            renderItem={renderTicket}
            header={isDownloaded ? null : <IncompleteListNotice />}
            onRefresh={syncNow}
            emptyState={
              <EmptyState
                icon={faTicket}
                title={t(view === 'open' ? 'tickets.noOpenTitle' : 'tickets.empty')}
                message={t('tickets.emptyMessage')}
                actionLabel={t('detail.newTicket')}
                actionIcon={faPlus}
                onAction={() => navigation.navigate('TicketEdit', { customerId })}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}

function renderTicket({ item: ticket, extraData: cardContext }) {
  return <TicketCard ticket={ticket} context={cardContext} />;
}
