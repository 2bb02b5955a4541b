import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createSearchPredicate } from '@calculations/searchText';
import { FloatingButton } from '@components/atoms/FloatingButton';
import { Text } from '@components/atoms/Text';
import { SearchField } from '@components/molecules/SearchField';
import { QueryState } from '@components/organisms/QueryState';
import { Screen } from '@components/organisms/Screen';
import { useCustomerRows } from '@hooks/useCustomers';
import { useFormatters } from '@hooks/useFormatters';
import { CustomerList } from './CustomerList';
import { NoCustomers } from './NoCustomers';

export function CustomersScreen({ navigation }) {
  const { t } = useTranslation('customers');
  const { formatNumber } = useFormatters();
  const rowsQuery = useCustomerRows();
  const searchFieldRef = useRef(null);
  const [searchText, setSearchText] = useState('');
  const hasCustomers = rowsQuery.data?.length > 0;
  const rows = useMemo(() => filterRows(rowsQuery.data ?? [], searchText), [rowsQuery.data, searchText]);

  function addCustomer() {
    navigation.navigate('CustomerEdit');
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
          <CustomerList rows={rows} searchText={searchText} onClearSearch={() => searchFieldRef.current.clear()} />
          <FloatingButton label={t('list.add')} onPress={addCustomer} />
        </>
      ) : (
        <QueryState query={rowsQuery}>{() => <NoCustomers onAdd={addCustomer} />}</QueryState>
      )}
    </Screen>
  );
}

function filterRows(rows, searchText) {
  const matchesSearch = createSearchPredicate(searchText);
  return rows.filter(({ searchKey }) => matchesSearch(searchKey));
}
