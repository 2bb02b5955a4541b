import { IncompleteListNotice } from '@components/molecules/IncompleteListNotice';
import { List } from '@components/organisms/List';
import { TicketCard } from '@components/organisms/TicketCard';
import { useListRef } from '@hooks/layout/useListRef';
import { useStyles } from '@hooks/layout/useStyles';
import { useIsDownloaded, useSyncNow } from '@hooks/sync/useSyncStatus';

/** Scrolls back to the first row when `queryId` changes. */
export function TicketList({ rows, query, queryId, emptyState }) {
  const styles = useStyles(createStyles);
  const syncNow = useSyncNow();
  const isDownloaded = useIsDownloaded(['tickets']);
  const listRef = useListRef(queryId);

  return (
    <List
      ref={listRef}
      data={rows}
      extraData={query}
      renderItem={renderRow}
      header={isDownloaded ? null : <IncompleteListNotice />}
      emptyState={emptyState}
      onRefresh={syncNow}
      hasFloatingButton
      contentStyle={styles.content}
    />
  );
}

function renderRow({ item: { ticket, customer, mark }, extraData: query }) {
  return <TicketCard ticket={ticket} customerName={customer?.name} query={query} mark={mark} />;
}

function createStyles({ spacing }) {
  return { content: { paddingTop: spacing.xs } };
}
