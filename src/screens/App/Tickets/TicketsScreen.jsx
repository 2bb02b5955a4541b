import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { countFilterCriteria, DEFAULT_TICKET_FILTER, filterTickets } from '@calculations/ticketFilter';
import { FloatingButton } from '@components/atoms/FloatingButton';
import { Text } from '@components/atoms/Text';
import { SearchField } from '@components/molecules/SearchField';
import { QueryState } from '@components/organisms/QueryState';
import { Screen } from '@components/organisms/Screen';
import { useFormatters } from '@hooks/useFormatters';
import { useCurrentMember } from '@hooks/useMembers';
import { useTicketFilter } from '@hooks/useTicketFilter';
import { useTicketIndex } from '@hooks/useTickets';
import { NoMatchingTickets } from './NoMatchingTickets';
import { NoTickets } from './NoTickets';
import { TicketFilterBar } from './TicketFilterBar';
import { TicketList } from './TicketList';

export function TicketsScreen({ navigation }) {
  const { t } = useTranslation('tickets');
  const { userId } = useCurrentMember();
  const indexQuery = useTicketIndex();
  const filterQuery = useTicketFilter();
  const searchFieldRef = useRef(null);
  const [searchText, setSearchText] = useState('');

  const filter = filterQuery.data ?? DEFAULT_TICKET_FILTER;
  // Waiting for the saved filter keeps hidden tickets from flashing up at launch.
  const index = filterQuery.isPending ? undefined : indexQuery.data;
  const hasTickets = index?.updated_desc.length > 0;
  const hasSearchText = searchText.trim() !== '';
  const rows = useMemo(
    () => (index ? filterTickets(index, { filter, searchText, userId }) : []),
    [index, filter, searchText, userId],
  );

  function countMatches(otherFilter) {
    return filterTickets(index, { filter: otherFilter, searchText, userId }).length;
  }

  function addTicket() {
    navigation.navigate('TicketEdit');
  }

  return (
    <Screen
      variant="tab"
      title={t('tabs.tickets')}
      actions={
        hasTickets && <RowCount count={rows.length} isNarrowed={hasSearchText || countFilterCriteria(filter) > 0} />
      }
      headerContent={<SearchField ref={searchFieldRef} placeholder={t('list.search')} onSearch={setSearchText} />}
    >
      {!hasTickets && (
        <QueryState query={{ ...indexQuery, data: index }}>{() => <NoTickets onAdd={addTicket} />}</QueryState>
      )}
      {hasTickets && (
        <>
          <TicketFilterBar filter={filter} countMatches={countMatches} />
          <TicketList
            rows={rows}
            queryId={JSON.stringify([filter, searchText])}
            emptyState={
              <NoMatchingTickets
                filter={filter}
                hasSearchText={hasSearchText}
                countMatches={countMatches}
                onClearSearch={() => searchFieldRef.current.clear()}
              />
            }
          />
          <FloatingButton label={t('list.add')} onPress={addTicket} />
        </>
      )}
    </Screen>
  );
}

function RowCount({ count, isNarrowed }) {
  const { t } = useTranslation('tickets');
  const { formatNumber } = useFormatters();

  return (
    <Text aria-live="polite" variant="secondary" color="onAppBarVariant" maxFontSizeMultiplier={1.4}>
      {t(isNarrowed ? 'list.matches' : 'list.total', { count, total: formatNumber(count) })}
    </Text>
  );
}
