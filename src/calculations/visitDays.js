import { getDayRange, getEffectiveStart, getLastEventTime, getVisitEndTime } from '@waydesk/domain';
import { getListedTimes, isVisitFinished } from './visitOrder';

/** @import { Visit } from '@services/api/recordTypes' */

/**
 * Returns the instant up to which a visit occupies the calendar: when its work ended, or else its planned end.
 * @param {Visit} visit
 */
export function getOccupiedEnd(visit) {
  const lastEventTime = getLastEventTime(visit);
  if (!lastEventTime) return visit.plannedEnd;
  if (isVisitFinished(visit)) return getVisitEndTime(visit) ?? lastEventTime;
  // A visit that was started days early does not occupy the days up to its plan.
  const isEarly = lastEventTime < visit.plannedStart && getListedTimes(visit).isOffPlan;
  return isEarly ? lastEventTime : visit.plannedEnd;
}

/**
 * Whether the visit starts in `range` or runs into it. One that ends at midnight does not reach the next day.
 * @param {Visit} visit
 * @param {import('@waydesk/domain').DayRange} range
 */
export function isVisitInRange(visit, range) {
  return isSpanInRange(getEffectiveStart(visit), getOccupiedEnd(visit), range);
}

function isSpanInRange(start, end, range) {
  return start < range.end && (start >= range.start || end > range.start);
}

/**
 * Counts each day's visits, without the cancelled ones.
 * @param {Visit[]} visits
 * @param {string[]} days YYYY-MM-DD, in order
 * @returns {Map<string, number>}
 */
export function countVisitsByDay(visits, days) {
  const periodRange = getDayRange(days[0], days.at(-1));
  const spans = visits
    .filter((visit) => visit.status !== 'cancelled' && isVisitInRange(visit, periodRange))
    .map((visit) => ({ start: getEffectiveStart(visit), end: getOccupiedEnd(visit) }));
  return new Map(
    days.map((day) => {
      const range = getDayRange(day, day);
      return [day, spans.filter(({ start, end }) => isSpanInRange(start, end, range)).length];
    }),
  );
}
