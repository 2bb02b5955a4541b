import { faTicket } from '@fortawesome/free-solid-svg-icons/faTicket';
import { memo, useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { countFilterCriteria, filterTickets } from '@calculations/ticketFilter';
import { FloatingButton } from '@components/atoms/FloatingButton';
import { Text } from '@components/atoms/Text';
import { SearchField } from '@components/molecules/SearchField';
import { NoRecords } from '@components/organisms/NoRecords';
import { QueryState } from '@components/organisms/QueryState';
import { Screen } from '@components/organisms/Screen';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useSearch } from '@hooks/forms/useSearch';
import { useAddedRecord } from '@hooks/records/useAddedRecord';
import { useCurrentMember } from '@hooks/records/useMembers';
import { useTicketFilter } from '@hooks/records/useTicketFilter';
import { useTicketIndex } from '@hooks/records/useTickets';
import { NoMatchingTickets } from './NoMatchingTickets';
import { TicketFilterBar } from './TicketFilterBar';
import { TicketFilterSheet } from './TicketFilterSheet';
import { TicketList } from './TicketList';

const MemoizedFloatingButton = memo(FloatingButton);

export function TicketsScreen() {
  const { t } = useTranslation('tickets');
  const { userId } = useCurrentMember();
  const indexQuery = useTicketIndex();
  const { filter, isPending: isFilterPending, changeFilter } = useTicketFilter();
  const searchFieldRef = useRef(null);
  const { query, setSearchText } = useSearch(indexQuery.data?.updated_desc);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const openFilterSheet = useCallback(() => setIsFilterSheetOpen(true), []);
  const { justAddedId, lastAddedId, openForm } = useAddedRecord({
    resource: 'tickets',
    formRouteName: 'TicketEdit',
    onAdd: clearSearch,
  });

  // Waiting for the saved filter keeps hidden tickets from flashing up at launch.
  const index = isFilterPending ? undefined : indexQuery.data;
  const hasTickets = index?.updated_desc.length > 0;
  const hasSearchText = query.text !== '';
  const rows = useMemo(
    () => (index ? filterTickets(index, { filter, query, userId, justAddedId }) : []),
    [index, filter, query, userId, justAddedId],
  );

  function countMatches(otherFilter) {
    return filterTickets(index, { filter: otherFilter, query, userId, justAddedId }).length;
  }

  function clearSearch() {
    searchFieldRef.current.clear();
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
        <QueryState query={{ ...indexQuery, data: index }}>
          {() => <NoRecords resource="tickets" icon={faTicket} onAdd={openForm} />}
        </QueryState>
      )}
      {hasTickets && (
        <>
          <TicketFilterBar filter={filter} onChange={changeFilter} onOpenFilters={openFilterSheet} />
          <TicketList
            rows={rows}
            query={query}
            queryId={JSON.stringify([filter, query.text, lastAddedId])}
            emptyState={
              <NoMatchingTickets
                filter={filter}
                hasSearchText={hasSearchText}
                countMatches={countMatches}
                onClearSearch={clearSearch}
              />
            }
          />
          <MemoizedFloatingButton label={t('list.add')} onPress={openForm} />
          {isFilterSheetOpen && (
            <TicketFilterSheet
              savedFilter={filter}
              countMatches={countMatches}
              onDismiss={() => setIsFilterSheetOpen(false)}
            />
          )}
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
