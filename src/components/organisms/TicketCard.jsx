import { memo } from 'react';
import { View } from 'react-native';
import { findMatchingDetails } from '@calculations/searchMatches';
import { listTicketSearchDetails } from '@calculations/ticketIndex';
import { Avatar } from '@components/atoms/Avatar';
import { Card } from '@components/atoms/Card';
import { Text } from '@components/atoms/Text';
import { PositionChip } from '@components/molecules/PositionChip';
import { describeDetail, highlightMatches, MatchingDetails } from '@components/molecules/SearchMatches';
import { PriorityMark, SyncMark, TicketStatusChip } from '@components/molecules/StatusChips';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useStyles } from '@hooks/layout/useStyles';
import { TICKET_STATUS_TONES } from '@themes/statusTones';

// The list recycles its cards for other tickets, which often have the same status, priority or assignee.
const MemoizedStatusChip = memo(TicketStatusChip);
const MemoizedPriorityMark = memo(PriorityMark);
const MemoizedAvatar = memo(Avatar);

/**
 * Opens the ticket. An unchanged record keeps its identity, so a change to the list renders only the changed cards.
 * In a searchable list, `query` is highlighted and `mark` is that of the ticket's row. `context` is the result of
 * `useTicketCardContext`.
 */
export const TicketCard = memo(function TicketCard({ ticket, customerName, query, mark, context }) {
  const { t, openTicket, prefetchTicket, nowMs, membersById, getStatusLabel, getPriorityLabel } = context;
  const styles = useStyles(createStyles);
  const { formatRelativeTime, formatTicketLabel, formatTicketNumber } = useFormatters();
  const updatedText = formatRelativeTime(ticket.updatedAt, nowMs);
  const assigneeName = membersById.get(ticket.assigneeId)?.displayName;
  // A ticket without a number already says "Pending" in its position.
  const hasSyncMark = ticket.number ? Boolean(ticket.syncState) : ticket.syncState === 'failed';
  const numberText = formatTicketNumber(ticket.number);
  const shownTexts = [ticket.number && numberText, ticket.title, customerName].filter(Boolean);
  const details = query ? findMatchingDetails(listTicketSearchDetails(ticket), shownTexts, query) : [];
  const labelParts = [
    formatTicketLabel(ticket),
    customerName,
    mark && t(`input:search.${mark}`),
    ...details.map((detail) => describeDetail(detail, query)),
    getStatusLabel(ticket.status),
    getPriorityLabel(ticket.priority),
    assigneeName ?? t('words.unassigned'),
    ticket.syncState ? t(`syncState.${ticket.syncState}`) : updatedText,
  ];

  return (
    <Card
      aria-label={labelParts.filter(Boolean).join(', ')}
      stripeTone={TICKET_STATUS_TONES[ticket.status]}
      onPressIn={() => prefetchTicket(ticket)}
      onPress={() => openTicket(ticket.id)}
      style={styles.card}
    >
      {mark && <PositionChip mark={mark} />}
      <View style={styles.row}>
        <Text variant="secondary" color="onSurfaceSubtle" numberOfLines={1} style={styles.grow}>
          <Text variant="secondary" weight="semibold" color="onSurfaceVariant">
            {ticket.number ? highlightMatches(numberText, query) : numberText}
          </Text>
          {customerName && highlightMatches(` · ${customerName}`, query)}
        </Text>
        {hasSyncMark ? (
          <SyncMark syncState={ticket.syncState} />
        ) : (
          <Text variant="caption" color="onSurfaceSubtle">
            {updatedText}
          </Text>
        )}
      </View>
      <Text variant="cardTitle" numberOfLines={2}>
        {highlightMatches(ticket.title, query)}
      </Text>
      <MatchingDetails details={details} query={query} numberOfLines={1} />
      <View style={[styles.row, styles.footer]}>
        <MemoizedStatusChip status={ticket.status} />
        <MemoizedPriorityMark priority={ticket.priority} />
        <View style={styles.assignee}>
          {assigneeName && <MemoizedAvatar name={assigneeName} size={26} />}
          {!ticket.assigneeId && (
            <Text variant="caption" color="onSurfaceSubtle">
              {t('words.unassigned')}
            </Text>
          )}
        </View>
      </View>
    </Card>
  );
});

function createStyles({ spacing }) {
  return {
    card: { gap: 2, paddingVertical: spacing.md },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    grow: { flex: 1 },
    footer: { flexWrap: 'wrap', minHeight: 26, marginTop: spacing.xs },
    assignee: { marginLeft: 'auto' },
  };
}
