import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { ExpandableText } from '@components/molecules/ExpandableText';
import { PriorityChip, TicketStatusChip } from '@components/molecules/StatusChips';
import { useRecordNavigation } from '@hooks/actions/useRecordNavigation';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useStyles } from '@hooks/layout/useStyles';

/** The problem that the visit is for. Its heading opens the ticket. */
export function TicketSummary({ ticket }) {
  const { t } = useTranslation('tickets');
  const styles = useStyles(createStyles);
  const { openTicket } = useRecordNavigation();
  const { formatTicketNumber } = useFormatters();

  return (
    <View style={styles.summary}>
      <Touchable onPress={() => openTicket(ticket.id)} style={styles.heading}>
        <View style={styles.chips}>
          <Text variant="secondary" color="onSurfaceVariant" style={styles.number}>
            {ticket.number ? t('detail.title', { number: formatTicketNumber(ticket.number) }) : t('words.ticket')}
          </Text>
          {ticket.status !== 'in_progress' && <TicketStatusChip status={ticket.status} />}
          <PriorityChip priority={ticket.priority} />
        </View>
        <View style={styles.titleRow}>
          <Text variant="cardTitle" style={styles.title}>
            {ticket.title}
          </Text>
          <Icon icon={faChevronRight} size={12} />
        </View>
      </Touchable>
      {ticket.description !== '' && (
        <ExpandableText text={ticket.description} variant="secondary" color="onSurfaceVariant" />
      )}
    </View>
  );
}

function createStyles({ spacing }) {
  return {
    summary: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    heading: { gap: spacing.xs },
    chips: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: spacing.xs },
    number: { flexGrow: 1 },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    title: { flex: 1 },
  };
}
