import { memo, useDeferredValue, useMemo, useState } from 'react';
import { IncompleteListNotice } from '@components/molecules/IncompleteListNotice';
import { List } from '@components/organisms/List';
import { TicketCard } from '@components/organisms/TicketCard';
import { useTicketCardContext } from '@components/organisms/useTicketCardContext';
import { useListRef } from '@hooks/layout/useListRef';
import { useStyles } from '@hooks/layout/useStyles';
import { useIsDownloaded, useSyncNow } from '@hooks/sync/useSyncStatus';

// A card with a title of one line, and the gap below it, in points.
const MIN_ROW_HEIGHT = 112;

/** Keeps showing its previous children while `isDeferred`. */
const DeferrableRow = memo(
  function DeferrableRow({ children }) {
    return children;
  },
  (_, { isDeferred }) => isDeferred,
);

/** Scrolls back to the first row when `queryId` changes. The rows below the fold then follow in a later render. */
export function TicketList({ rows, query, queryId, emptyState }) {
  const styles = useStyles(createStyles);
  const syncNow = useSyncNow();
  const isDownloaded = useIsDownloaded(['tickets']);
  const listRef = useListRef(queryId);
  const cardContext = useTicketCardContext();
  const [visibleRowCount, setVisibleRowCount] = useState(Infinity);
  const firstDeferredIndex = useDeferredValue(queryId) === queryId ? Infinity : visibleRowCount;
  const extraData = useMemo(
    () => ({ query, cardContext, firstDeferredIndex }),
    [query, cardContext, firstDeferredIndex],
  );

  function handleLayout({ nativeEvent: { layout } }) {
    setVisibleRowCount(Math.ceil(layout.height / MIN_ROW_HEIGHT));
  }

  return (
    <List
      ref={listRef}
      data={rows}
      extraData={extraData}
      renderItem={renderRow}
      header={isDownloaded ? null : <IncompleteListNotice />}
      emptyState={emptyState}
      onRefresh={syncNow}
      onLayout={handleLayout}
      hasFloatingButton
      contentStyle={styles.content}
    />
  );
}

function renderRow({ item: { ticket, customer, mark }, index, extraData: { query, cardContext, firstDeferredIndex } }) {
  return (
    <DeferrableRow isDeferred={index >= firstDeferredIndex}>
      <TicketCard ticket={ticket} customerName={customer?.name} query={query} mark={mark} context={cardContext} />
    </DeferrableRow>
  );
}

function createStyles({ spacing }) {
  return { content: { paddingTop: spacing.xs } };
}
