import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@components/molecules/EmptyState';
import { IncompleteListNotice } from '@components/molecules/IncompleteListNotice';
import { List } from '@components/organisms/List';
import { useListRef } from '@hooks/layout/useListRef';
import { useIsDownloaded, useSyncNow } from '@hooks/sync/useSyncStatus';
import { CustomerCard } from './CustomerCard';

/** `rows` are those that match `query`. Scrolls back to the first row when `queryId` changes. */
export function CustomerList({ rows, query, queryId, onClearSearch }) {
  const { t } = useTranslation('customers');
  const isDownloaded = useIsDownloaded(['customers', 'contacts', 'sites', 'tickets']);
  const syncNow = useSyncNow();
  const listRef = useListRef(queryId);

  return (
    <List
      ref={listRef}
      data={rows}
      extraData={query}
      renderItem={renderRow}
      header={isDownloaded ? null : <IncompleteListNotice />}
      emptyState={
        <EmptyState
          icon={faMagnifyingGlass}
          title={t('list.noMatchTitle')}
          message={t('list.noMatchMessage', { searchText: query.text })}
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

function renderRow({ item: row, extraData: query }) {
  return <CustomerCard row={row} query={query} />;
}
