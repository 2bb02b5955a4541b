import { isSameDay } from 'date-fns/isSameDay';
import { isOverlapping } from '@calculations/dayAgenda';
import { VISIT_STATUS_TONES } from '@themes/statusTones';

/**
 * Returns the texts above a member's timeline.
 * @param {import('@calculations/teamBoard').BoardRow} row
 * @param {{ dayMs: number, customersById: Map<string, object> }} board
 * @param {{ t: Function, formatTimeOnDay: Function }} formatters `t` is that of the board namespace
 */
export function describeRow(row, board, formatters) {
  const syncStates = row.bookings.map(({ visit }) => visit.syncState);
  return {
    summary: describeActivity(row, board, formatters),
    chip: getChip(row, formatters),
    unseenText: describeUnseen(row, board, formatters),
    syncState: ['failed', 'pending'].find((syncState) => syncStates.includes(syncState)),
  };
}

function describeActivity({ activity, bookings }, { dayMs, customersById }, { t, formatTimeOnDay }) {
  if (!activity) return bookings.length === 0 ? t('row.noVisits') : t('counts.visits', { count: bookings.length });
  if (!activity.booking) return t(bookings.length === 0 ? 'row.noVisitsToday' : 'row.noMoreVisits');
  const { visit, startMs } = activity.booking;
  return t(`row.activity.${activity.kind}`, {
    customer: customersById.get(visit.customerId)?.name ?? t('words.customer'),
    time: formatTimeOnDay(startMs, dayMs),
  });
}

function getChip({ member, activity, bookings }, { t }) {
  if (member.removedAt) return { label: t('words.formerMember'), tone: 'gray' };
  if (!activity) {
    const hasOverlap = bookings.some((booking) => isOverlapping(booking, bookings));
    return hasOverlap ? { label: t('state.overlaps'), tone: 'amber' } : null;
  }
  if (activity.kind === 'free') return { label: t('state.free'), tone: 'green' };
  if (activity.kind === 'late') return { label: t('state.late'), tone: 'red' };
  return { label: t(`visitStatus.${activity.kind}`), tone: VISIT_STATUS_TONES[activity.kind] };
}

function describeUnseen({ unseenNotifications }, { dayMs }, { t, formatTimeOnDay }) {
  if (unseenNotifications.length === 0) return null;
  if (unseenNotifications.length > 1) return t('row.unseen.several', { count: unseenNotifications.length });
  const [{ kind, plannedStart, customerName }] = unseenNotifications;
  return t(`row.unseen.${kind}`, {
    context: plannedStart && !isSameDay(plannedStart, dayMs) ? 'otherDay' : undefined,
    customer: customerName,
    time: plannedStart && formatTimeOnDay(plannedStart, dayMs),
  });
}
