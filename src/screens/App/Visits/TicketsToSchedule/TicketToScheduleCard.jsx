import { faCalendarPlus } from '@fortawesome/free-solid-svg-icons/faCalendarPlus';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@components/atoms/Button';
import { Card } from '@components/atoms/Card';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { PriorityMark, SyncMark, TicketStatusChip } from '@components/molecules/StatusChips';
import { useRecordNavigation } from '@hooks/actions/useRecordNavigation';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useStyles } from '@hooks/layout/useStyles';
import { PRIORITY_TONES } from '@themes/statusTones';

export const TicketToScheduleCard = memo(function TicketToScheduleCard({ ticket, customerName, assigneeName, nowMs }) {
  const { t } = useTranslation('board');
  const navigation = useNavigation();
  const { openTicket } = useRecordNavigation();
  const { formatRelativeTime, formatTicketLabel } = useFormatters();
  const styles = useStyles(createStyles);
  const label = formatTicketLabel(ticket);

  return (
    <Card stripeTone={PRIORITY_TONES[ticket.priority]} isPadded={false}>
      <Touchable onPress={() => openTicket(ticket.id)} style={styles.ticket}>
        <Text variant="cardTitle" numberOfLines={2}>
          {label}
        </Text>
        <Text variant="secondary" color="onSurfaceVariant" numberOfLines={2}>
          {[customerName, assigneeName, formatRelativeTime(ticket.createdAt, nowMs)].filter(Boolean).join(' · ')}
        </Text>
      </Touchable>
      <View style={styles.footer}>
        <TicketStatusChip status={ticket.status} />
        <PriorityMark priority={ticket.priority} />
        <SyncMark syncState={ticket.syncState} />
        <Button
          variant="tonal"
          size="small"
          icon={faCalendarPlus}
          label={t('toSchedule.schedule')}
          aria-label={t('toSchedule.scheduleTicket', { ticket: label })}
          onPress={() => navigation.navigate('VisitEdit', { ticketId: ticket.id })}
          style={styles.button}
        />
      </View>
    </Card>
  );
});

function createStyles({ spacing }) {
  return {
    ticket: { gap: 2, paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
    footer: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: spacing.sm,
      paddingLeft: spacing.lg,
      paddingRight: spacing.md,
      paddingBottom: spacing.md,
    },
    button: { marginLeft: 'auto' },
  };
}
