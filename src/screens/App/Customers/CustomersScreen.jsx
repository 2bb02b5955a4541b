import { faBuilding } from '@fortawesome/free-solid-svg-icons/faBuilding';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { moveToFront } from '@calculations/moveToFront';
import { searchRows } from '@calculations/search';
import { FloatingButton } from '@components/atoms/FloatingButton';
import { Text } from '@components/atoms/Text';
import { SearchField } from '@components/molecules/SearchField';
import { NoRecords } from '@components/organisms/NoRecords';
import { QueryState } from '@components/organisms/QueryState';
import { Screen } from '@components/organisms/Screen';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useSearch } from '@hooks/forms/useSearch';
import { useAddedRecord } from '@hooks/records/useAddedRecord';
import { useCustomerRows } from '@hooks/records/useCustomers';
import { CustomerList } from './CustomerList';

export function CustomersScreen() {
  const { t } = useTranslation('customers');
  const { formatNumber } = useFormatters();
  const rowsQuery = useCustomerRows();
  const searchFieldRef = useRef(null);
  const { query, setSearchText } = useSearch(rowsQuery.data);
  const { justAddedId, lastAddedId, openForm } = useAddedRecord({
    resource: 'customers',
    formRouteName: 'CustomerEdit',
    onAdd: clearSearch,
  });
  const hasCustomers = rowsQuery.data?.length > 0;
  const rows = useMemo(
    () => selectRows(rowsQuery.data ?? [], query, justAddedId),
    [rowsQuery.data, query, justAddedId],
  );

  function clearSearch() {
    searchFieldRef.current.clear();
  }

  return (
    <Screen
      variant="tab"
      title={t('tabs.customers')}
      actions={
        hasCustomers && (
          <Text aria-live="polite" variant="secondary" color="onAppBarVariant" maxFontSizeMultiplier={1.4}>
            {t('list.total', { count: rows.length, total: formatNumber(rows.length) })}
          </Text>
        )
      }
      headerContent={<SearchField ref={searchFieldRef} placeholder={t('list.search')} onSearch={setSearchText} />}
    >
      {hasCustomers ? (
        <>
          <CustomerList
            rows={rows}
            query={query}
            queryId={JSON.stringify([query.text, lastAddedId])}
            onClearSearch={clearSearch}
          />
          <FloatingButton label={t('list.add')} onPress={openForm} />
        </>
      ) : (
        <QueryState query={rowsQuery}>
          {() => <NoRecords resource="customers" icon={faBuilding} onAdd={openForm} />}
        </QueryState>
      )}
    </Screen>
  );
}

/** In its alphabetical position, a new customer could be far below the visible rows. */
function selectRows(rows, query, justAddedId) {
  if (query.words.length > 0) return searchRows(rows, query);
  const addedRow = rows.find(({ id }) => id === justAddedId);
  return addedRow ? moveToFront(rows, { ...addedRow, mark: 'justAdded' }) : rows;
}
