import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@components/molecules/Notice';
import { List } from '@components/organisms/List';
import { TicketCard } from '@components/organisms/TicketCard';
import { useStyles } from '@hooks/useStyles';
import { useIsDownloaded, useSyncNow } from '@hooks/useSyncStatus';

/** Scrolls back to the first row when `queryId` changes. */
export function TicketList({ rows, queryId, emptyState }) {
  const { t } = useTranslation('tickets');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const syncNow = useSyncNow();
  const isDownloaded = useIsDownloaded(['tickets']);
  const listRef = useRef(null);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [queryId]);

  function renderRow({ item: { ticket, customer } }) {
    return (
      <TicketCard
        ticket={ticket}
        customerName={customer?.name}
        onPress={() => navigation.navigate('TicketDetail', { ticketId: ticket.id })}
      />
    );
  }

  return (
    <List
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      header={isDownloaded ? null : <Notice message={t('list.downloading')} style={styles.notice} />}
      emptyState={emptyState}
      onRefresh={syncNow}
      hasFloatingButton
      contentStyle={styles.content}
    />
  );
}

function createStyles({ spacing }) {
  return { content: { paddingTop: spacing.xs }, notice: { marginBottom: spacing.md } };
}
