import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@components/molecules/EmptyState';
import { IncompleteListNotice } from '@components/molecules/IncompleteListNotice';
import { List } from '@components/organisms/List';
import { useListRef } from '@hooks/useListRef';
import { useIsDownloaded, useSyncNow } from '@hooks/useSyncStatus';
import { CustomerCard } from './CustomerCard';

/** `rows` are those that match `searchText`. */
export function CustomerList({ rows, searchText, onClearSearch }) {
  const { t } = useTranslation('customers');
  const isDownloaded = useIsDownloaded(['customers', 'tickets']);
  const syncNow = useSyncNow();
  const listRef = useListRef(searchText);

  return (
    <List
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      header={isDownloaded ? null : <IncompleteListNotice />}
      emptyState={
        <EmptyState
          icon={faMagnifyingGlass}
          title={t('list.noMatchTitle')}
          message={t('list.noMatchMessage', { searchText: searchText.trim() })}
          actionLabel={t('actions.clearSearch')}
          actionVariant="tonal"
          onAction={onClearSearch}
        />
      }
      onRefresh={syncNow}
      hasFloatingButton
    />
  );
}

function renderRow({ item: row }) {
  return <CustomerCard customer={row.customer} openTicketCount={row.openTicketCount} />;
}
