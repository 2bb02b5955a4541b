import { faCalendarPlus } from '@fortawesome/free-solid-svg-icons/faCalendarPlus';
import { faCalendarXmark } from '@fortawesome/free-solid-svg-icons/faCalendarXmark';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faRightLeft } from '@fortawesome/free-solid-svg-icons/faRightLeft';
import { faTicket } from '@fortawesome/free-solid-svg-icons/faTicket';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@components/atoms/Card';
import { Icon } from '@components/atoms/Icon';
import { IconTile } from '@components/atoms/IconTile';
import { Text } from '@components/atoms/Text';
import { PriorityChip } from '@components/molecules/StatusChips';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useNotificationFormatters } from '@hooks/formatting/useNotificationFormatters';
import { useIsTextLarge } from '@hooks/layout/useIsTextLarge';
import { useStyles } from '@hooks/layout/useStyles';
import { hasRaisedPriority, isVisitRemoval } from '@waydesk/domain';

const APPEARANCES = {
  visit_assigned: { icon: faCalendarPlus, tone: 'violet' },
  visit_moved: { icon: faClock, tone: 'amber' },
  visit_reassigned: { icon: faRightLeft, tone: 'gray' },
  visit_cancelled: { icon: faCalendarXmark, tone: 'red' },
  ticket_assigned: { icon: faTicket, tone: 'blue' },
};

export function NotificationCard({ notification, formatMemberName, onPress }) {
  const { t } = useTranslation('changes');
  const styles = useStyles(createStyles);
  const isTextLarge = useIsTextLarge();
  const { formatDayAndTimeRange, formatRelativeTime, formatTicketLabel } = useFormatters();
  const { formatSubject } = useNotificationFormatters();
  const { kind, visitId, ticket, actorId, previousStart, previousEnd, newTechnicianId, sources } = notification;
  const { icon, tone } = APPEARANCES[kind];
  const isRemoval = isVisitRemoval(notification);

  const details = [
    previousStart && t('previousTime', { time: formatDayAndTimeRange(previousStart, previousEnd) }),
    newTechnicianId && t('newTechnician', { name: formatMemberName(newTechnicianId) }),
    visitId ? ticket && formatTicketLabel(ticket) : notification.customerName,
    visitId && sources.some((source) => !source.visitId) && t('withTicket'),
  ].filter(Boolean);

  return (
    <Card onPress={onPress} style={styles.card}>
      {!isTextLarge && <IconTile icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text variant="secondary" weight="semibold" color={tone}>
            {t(`kind.${kind}`)}
          </Text>
          {!isRemoval && ticket && hasRaisedPriority(ticket) && <PriorityChip priority={ticket.priority} />}
        </View>
        <Text variant="cardTitle" numberOfLines={3}>
          {formatSubject(notification)}
        </Text>
        {Boolean(visitId) && (
          <Text weight="medium" color={isRemoval ? 'onSurfaceSubtle' : undefined} style={isRemoval && styles.struck}>
            {formatDayAndTimeRange(notification.plannedStart, notification.plannedEnd)}
          </Text>
        )}
        {details.map((detail) => (
          <Text key={detail} variant="secondary" color="onSurfaceVariant" numberOfLines={3}>
            {detail}
          </Text>
        ))}
        <Text variant="caption" color="onSurfaceSubtle" style={styles.actor}>
          {t('actor', {
            name: actorId ? formatMemberName(actorId) : t('noActor'),
            time: formatRelativeTime(notification.createdAt),
          })}
        </Text>
      </View>
      {onPress && <Icon icon={faChevronRight} size={12} style={styles.chevron} />}
    </Card>
  );
}

function createStyles({ spacing }) {
  return {
    card: { flexDirection: 'row', gap: spacing.md },
    texts: { flex: 1, gap: 2 },
    heading: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
    },
    struck: { textDecorationLine: 'line-through' },
    actor: { marginTop: spacing.xs },
    chevron: { alignSelf: 'center' },
  };
}
