import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CheckboxRow } from '@components/molecules/CheckboxRow';
import { Notice } from '@components/molecules/Notice';
import { getFirstName } from '@formatters/display/textFormatters';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useIsTextLarge } from '@hooks/layout/useIsTextLarge';
import { useStyles } from '@hooks/layout/useStyles';
import { useFormatMemberName } from '@hooks/records/useMembers';
import { isTicketOpen } from '@waydesk/domain';
import { ColleagueButton } from './ColleagueButton';

/** @param {{ item: import('./useWorkMoveForm').MoveItem, conflict?: import('@calculations/availability').Booking }} props */
export function MoveItemRow({ item, customersById, doesTicketFollow, conflict, nowMs, onToggle, onChoose }) {
  const { t } = useTranslation('dispatch');
  const styles = useStyles(createStyles);
  const { formatDayAndTimeRange, formatTicketLabel, formatTimeOnDay, formatTimeRange } = useFormatters();
  const formatMemberName = useFormatMemberName();
  const isTextLarge = useIsTextLarge();
  const { visit, ticket, isSelected, userId } = item;
  const name = userId && isSelected ? getFirstName(formatMemberName(userId)) : null;

  function getCustomerName({ customerId }) {
    return customersById.get(customerId)?.name ?? t('words.customer');
  }

  function formatVisitDetails() {
    const formatRange = isSameDay(visit.plannedStart, nowMs) ? formatTimeRange : formatDayAndTimeRange;
    const isTicketKept = ticket?.assigneeId && isTicketOpen(ticket) && !doesTicketFollow;
    const ticketText = isTicketKept
      ? t('move.ticketStays', { name: getFirstName(formatMemberName(ticket.assigneeId)) })
      : ticket?.number && `#${ticket.number}`;
    return [formatRange(visit.plannedStart, visit.plannedEnd), ticketText].filter(Boolean).join(' · ');
  }

  function formatConflict() {
    const time = formatTimeOnDay(conflict.endMs, visit.plannedStart);
    return t('move.conflict', { name, customer: getCustomerName(conflict.visit), time });
  }

  const title = visit ? getCustomerName(visit) : formatTicketLabel(ticket);
  const subtitle = visit ? formatVisitDetails() : `${getCustomerName(ticket)} · ${t(`priority.${ticket.priority}`)}`;
  const button = <ColleagueButton itemTitle={title} name={name} onPress={onChoose} />;

  return (
    <>
      <CheckboxRow
        label={title}
        aria-label={`${title}, ${subtitle}`}
        subtitle={subtitle}
        isChecked={isSelected}
        onChange={onToggle}
        actions={!isTextLarge && button}
      />
      {isTextLarge && <View style={styles.stackedButton}>{button}</View>}
      {conflict && <Notice type="warning" message={formatConflict()} style={styles.conflict} />}
    </>
  );
}

function createStyles({ spacing }) {
  return {
    stackedButton: { flexDirection: 'row', paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
    conflict: { marginHorizontal: spacing.md, marginBottom: spacing.md },
  };
}
