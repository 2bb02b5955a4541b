import { isSameDay } from 'date-fns/isSameDay';
import { compareStrings } from '@waydesk/domain';

/** @import { Visit } from '@services/api/recordTypes' */

/** @typedef {{ visit: Visit, startMs: number, endMs: number }} Booking the time for which a visit occupies its technician */

// A visit that has overrun its plan is not over yet, so its technician is not free from this minute on.
const MIN_REMAINING_MS = 15 * 60_000;

/**
 * Lists the bookings that overlap `range`, earliest first. A scheduled visit is booked as planned, a completed one as
 * it took place, and one under way until its expected end. A cancelled visit has no booking.
 * @param {Visit[]} visits
 * @param {{ start: string, end: string }} range ISO instants
 * @returns {Booking[]}
 */
export function listBookings(visits, range, nowMs) {
  const bookings = [];
  for (const visit of visits) {
    const times = getBookedTimes(visit, nowMs);
    // ISO instants compare as strings, so only the visits in `range` are parsed.
    if (times && times.start < range.end && times.end > range.start) {
      bookings.push({ visit, startMs: Date.parse(times.start), endMs: Date.parse(times.end) });
    }
  }
  return bookings.sort(
    (first, second) => first.startMs - second.startMs || compareStrings(first.visit.id, second.visit.id),
  );
}

/**
 * Lists the bookings that keep `technicianId` from being free for the planned times, earliest first.
 * @param {Visit[]} visits
 * @param {{ technicianId: string, plannedStart: string, plannedEnd: string }} plan
 * @param {{ nowMs: number, ignoredVisitIds?: string[] }} options
 * @returns {Booking[]}
 */
export function findConflicts(visits, { technicianId, plannedStart, plannedEnd }, { nowMs, ignoredVisitIds = [] }) {
  if (plannedEnd <= plannedStart) return [];
  const ownVisits = visits.filter(
    (visit) => visit.technicianId === technicianId && !ignoredVisitIds.includes(visit.id),
  );
  return listBookings(ownVisits, { start: plannedStart, end: plannedEnd }, nowMs);
}

function getBookedTimes(visit, nowMs) {
  switch (visit.status) {
    case 'scheduled':
      return { start: visit.plannedStart, end: visit.plannedEnd };
    case 'travelling':
      return { start: visit.travelStartedAt, end: estimateEnd(visit, estimateArrivalMs(visit, nowMs), nowMs) };
    case 'on_site':
      return { start: visit.arrivedAt, end: estimateEnd(visit, Date.parse(visit.arrivedAt), nowMs) };
    case 'completed':
      return { start: visit.arrivedAt, end: visit.completedAt };
    default:
      return null;
  }
}

// A technician who sets off on another day than planned does not wait for the planned start.
function estimateArrivalMs({ plannedStart }, nowMs) {
  return isSameDay(plannedStart, nowMs) ? Math.max(Date.parse(plannedStart), nowMs) : nowMs;
}

function estimateEnd({ plannedStart, plannedEnd }, arrivalMs, nowMs) {
  const durationMs = Date.parse(plannedEnd) - Date.parse(plannedStart);
  return new Date(Math.max(arrivalMs + durationMs, nowMs + MIN_REMAINING_MS)).toISOString();
}
