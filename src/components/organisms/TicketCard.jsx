import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@components/atoms/Avatar';
import { Card } from '@components/atoms/Card';
import { Text } from '@components/atoms/Text';
import { PriorityMark, SyncMark, TicketStatusChip } from '@components/molecules/StatusChips';
import { useFormatters } from '@hooks/useFormatters';
import { useMembersById } from '@hooks/useMembers';
import { useNow } from '@hooks/useNow';
import { useRecordNavigation } from '@hooks/useRecordNavigation';
import { useStyles } from '@hooks/useStyles';
import { TICKET_STATUS_TONES } from '@themes/statusTones';

/** Opens the ticket. An unchanged record keeps its identity, so a change to the list renders only the changed cards. */
export const TicketCard = memo(function TicketCard({ ticket, customerName }) {
  const { t } = useTranslation('tickets');
  const { openTicket } = useRecordNavigation();
  const styles = useStyles(createStyles);
  const { formatRelativeTime, formatTicketLabel, formatTicketNumber } = useFormatters();
  const updatedText = formatRelativeTime(ticket.updatedAt, useNow());
  const assigneeName = useMembersById().get(ticket.assigneeId)?.displayName;
  // A ticket without a number already says "Pending" in its position.
  const hasSyncMark = ticket.number ? Boolean(ticket.syncState) : ticket.syncState === 'failed';
  const labelParts = [
    formatTicketLabel(ticket),
    customerName,
    t(`ticketStatus.${ticket.status}`),
    t('card.priority', { priority: t(`priority.${ticket.priority}`) }),
    assigneeName ?? t('words.unassigned'),
    ticket.syncState ? t(`syncState.${ticket.syncState}`) : updatedText,
  ];

  return (
    <Card
      aria-label={labelParts.filter(Boolean).join(', ')}
      stripeTone={TICKET_STATUS_TONES[ticket.status]}
      onPress={() => openTicket(ticket.id)}
      style={styles.card}
    >
      <View style={styles.row}>
        <Text variant="secondary" color="onSurfaceSubtle" numberOfLines={1} style={styles.grow}>
          <Text variant="secondary" weight="semibold" color="onSurfaceVariant">
            {formatTicketNumber(ticket.number)}
          </Text>
          {customerName && ` · ${customerName}`}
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
        {ticket.title}
      </Text>
      <View style={[styles.row, styles.footer]}>
        <TicketStatusChip status={ticket.status} />
        <PriorityMark priority={ticket.priority} />
        <View style={styles.assignee}>
          {assigneeName && <Avatar name={assigneeName} size={26} />}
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
