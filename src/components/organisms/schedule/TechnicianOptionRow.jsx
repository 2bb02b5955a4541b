import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { isSameYear } from 'date-fns/isSameYear';
import { useTranslation } from 'react-i18next';
import { Touchable } from '@components/atoms/Touchable';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useIsTextLarge } from '@hooks/layout/useIsTextLarge';
import { useStyles } from '@hooks/layout/useStyles';
import { ROW_PADDING } from './axisStyles';
import { MemberHeading } from './MemberHeading';
import { Timeline } from './Timeline';

/** @param {{ option: import('@calculations/technicianOptions').TechnicianOption }} props */
export function TechnicianOptionRow({ option, axis, proposal, customersById, query, isSelected, onSelect }) {
  const { t } = useTranslation('board');
  const { formatDate, formatDayAndMonth, formatTimeOnDay } = useFormatters();
  const styles = useStyles(createStyles);
  const isTextLarge = useIsTextLarge();
  const { member, bookings, conflicts, lastSiteVisitAt } = option;
  const isFree = conflicts.length === 0;

  function describeConflict({ visit, startMs, endMs }) {
    const customer = customersById.get(visit.customerId)?.name ?? t('words.customer');
    return startMs > proposal.startMs
      ? t('picker.busyFrom', { customer, time: formatTimeOnDay(startMs, proposal.startMs) })
      : t('picker.busyUntil', { customer, time: formatTimeOnDay(endMs, proposal.startMs) });
  }

  function describeOption() {
    if (!isFree) return describeConflict(conflicts[0]);
    if (lastSiteVisitAt) {
      const formatDay = isSameYear(lastSiteVisitAt, proposal.startMs) ? formatDayAndMonth : formatDate;
      return t('picker.wasAtSite', { date: formatDay(lastSiteVisitAt) });
    }
    return bookings.length === 0 ? t('picker.noVisits') : t('picker.otherVisits', { count: bookings.length });
  }

  const summary = describeOption();
  const chip = isFree ? { label: t('state.free'), tone: 'green' } : { label: t('state.overlaps'), tone: 'amber' };

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[member.displayName, chip.label, summary].join(', ')}
      onPress={() => onSelect(member.userId)}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <MemberHeading
        name={member.displayName}
        summary={summary}
        chip={{ ...chip, icon: isSelected ? faCheck : undefined }}
        query={query}
      />
      {!isTextLarge && <Timeline axis={axis} bookings={bookings} customersById={customersById} proposal={proposal} />}
    </Touchable>
  );
}

function createStyles({ colors, radii, spacing }) {
  return {
    row: { gap: spacing.sm, paddingHorizontal: ROW_PADDING, paddingTop: spacing.sm, paddingBottom: spacing.md },
    selectedRow: { borderRadius: radii.card, backgroundColor: colors.primaryContainer },
  };
}
