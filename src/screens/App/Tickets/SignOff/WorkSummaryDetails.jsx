import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faComment } from '@fortawesome/free-solid-svg-icons/faComment';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from '@components/atoms/Divider';
import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { useWorkSummaryFormatters } from '@hooks/formatting/useWorkSummaryFormatters';
import { useStyles } from '@hooks/layout/useStyles';
import { listShownAddresses } from '@waydesk/domain';
import { SummaryLine } from './SummaryLine';

/** Every field of a work summary except the total cost, which WorkSummaryCard keeps in view. */
export function WorkSummaryDetails({ workSummary }) {
  const { t } = useTranslation('signOff');
  const styles = useStyles(createStyles);
  const { formatAmount, formatByline, formatCostCalculation, formatDuration, formatTicketReference } =
    useWorkSummaryFormatters(workSummary);
  const { ticketNumber, ticketTitle, customerName, technicianName, deskName } = workSummary;
  const { tasks, comments, timeEntries, totalMinutes, costs } = workSummary;

  return (
    <View style={styles.details}>
      <View>
        <Text variant="caption" color="onSurfaceSubtle">
          {[formatTicketReference(ticketNumber), customerName, ...listShownAddresses(workSummary)]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        <Text role="heading" variant="cardTitle">
          {ticketTitle}
        </Text>
        <Text variant="caption" color="onSurfaceSubtle">
          {`${technicianName} · ${deskName}`}
        </Text>
      </View>
      {tasks.map(({ text }, index) => (
        <View key={index} accessible aria-label={t('summary.doneTask', { text })} style={styles.item}>
          <Icon icon={faCircleCheck} size={14} color="green" style={styles.icon} />
          <Text variant="secondary" color="onSurfaceVariant" style={styles.itemText}>
            {text}
          </Text>
        </View>
      ))}
      {comments.map(({ authorName, body, createdAt }, index) => (
        <View key={index} accessible style={styles.item}>
          <Icon icon={faComment} size={14} color="primary" style={styles.icon} />
          <View style={styles.itemText}>
            <Text variant="secondary">{body}</Text>
            <Text variant="caption" color="onSurfaceSubtle">
              {formatByline(authorName, createdAt)}
            </Text>
          </View>
        </View>
      ))}
      <View style={styles.divider}>
        <Divider />
      </View>
      <View>
        <SummaryLine label={t('summary.time')} value={formatDuration(totalMinutes)} />
        {timeEntries.map(({ memberName, start, minutes }, index) => (
          <SummaryLine
            key={index}
            variant="caption"
            color="onSurfaceSubtle"
            label={formatByline(memberName, start)}
            value={timeEntries.length > 1 ? formatDuration(minutes) : ''}
          />
        ))}
      </View>
      {costs.map((cost, index) => (
        <SummaryLine
          key={index}
          label={cost.description}
          detail={formatCostCalculation(cost)}
          value={formatAmount(cost.total)}
        />
      ))}
    </View>
  );
}

function createStyles({ spacing }) {
  return {
    details: { gap: 6, paddingHorizontal: spacing.lg, paddingTop: 14, paddingBottom: 10 },
    item: { flexDirection: 'row', gap: spacing.sm },
    icon: { marginTop: 2 },
    itemText: { flex: 1 },
    divider: { paddingVertical: spacing.xs },
  };
}
