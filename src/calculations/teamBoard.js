import { getDayRange, getLocalDay, groupBy, isInRange, isManager, isVisitActive } from '@waydesk/domain';
import { listBookings } from './availability';
import { buildDayAxis } from './dayAxis';

/** @import { Member, Notification, Visit } from '@services/api/recordTypes' */
/** @import { Booking } from './availability' */

/**
 * @typedef {object} Activity what a member is doing now
 * @property {'on_site'|'travelling'|'late'|'free'} kind
 * @property {Booking|null} booking the visit concerned; for a free member, their next one of the day
 *
 * @typedef {object} BoardRow
 * @property {string} id the member's user id
 * @property {Member} member
 * @property {Booking[]} bookings
 * @property {Activity|null} activity null on any day but today, and for a former member
 * @property {Notification[]} unseenNotifications
 */

/**
 * Builds a row for each member: the user's own first if they are a technician, then the other technicians, the
 * managers, and the former members who have a visit that day. Within those groups the order of `members` is kept.
 * @param {{ members: Member[], visits: Visit[], unseenNotifications: Notification[] }} records
 * @param {{ day: Date, nowMs: number, userId: string }} view
 * @returns {{ axis: import('./dayAxis').DayAxis, rows: BoardRow[], isToday: boolean }}
 */
export function buildTeamBoard({ members, visits, unseenNotifications }, { day, nowMs, userId }) {
  const localDay = getLocalDay(day);
  const range = getDayRange(localDay, localDay);
  const isToday = localDay === getLocalDay(nowMs);
  const dayBookings = listBookings(visits, range, nowMs);
  const bookingsByUserId = groupBy(dayBookings, ({ visit }) => visit.technicianId);
  // Today's board is where a dispatcher checks on people, so it also has the changes to other days.
  const shownNotifications = unseenNotifications.filter((notification) => isToday || concernsDay(notification, range));
  const notificationsByUserId = groupBy(shownNotifications, ({ recipientId }) => recipientId);

  const rows = members
    .filter((member) => !member.removedAt || bookingsByUserId.has(member.userId))
    .sort((first, second) => getRank(first, userId) - getRank(second, userId))
    .map((member) => {
      const bookings = bookingsByUserId.get(member.userId) ?? [];
      return {
        id: member.userId,
        member,
        bookings,
        activity: isToday && !member.removedAt ? getActivity(bookings, nowMs) : null,
        unseenNotifications: (!member.removedAt && notificationsByUserId.get(member.userId)) || [],
      };
    });
  return { axis: buildDayAxis(day, [...dayBookings, { startMs: nowMs, endMs: nowMs }]), rows, isToday };
}

function getActivity(bookings, nowMs) {
  const activeBooking = bookings.find(({ visit }) => isVisitActive(visit));
  if (activeBooking) return { kind: activeBooking.visit.status, booking: activeBooking };
  const nextBooking = bookings.find(({ visit }) => visit.status === 'scheduled') ?? null;
  return { kind: nextBooking && nextBooking.startMs < nowMs ? 'late' : 'free', booking: nextBooking };
}

function concernsDay({ plannedStart, previousStart }, range) {
  return [plannedStart, previousStart].some((instant) => instant && isInRange(instant, range));
}

function getRank(member, userId) {
  if (member.removedAt) return 3;
  if (isManager(member)) return 2;
  return member.userId === userId ? 0 : 1;
}
