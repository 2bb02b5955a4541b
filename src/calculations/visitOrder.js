import { isSameDay } from 'date-fns/isSameDay';
import { compareStrings, getEffectiveStart, getVisitEndTime } from '@waydesk/domain';

/** @import { Visit } from '@services/api/recordTypes' */

/** @param {Visit} visit */
export function isVisitFinished(visit) {
  return visit.status === 'completed' || visit.status === 'cancelled';
}

/**
 * Returns the times that a list shows: the planned ones, unless the visit took place on another day.
 * @param {Visit} visit
 * @returns {{ start: string, end: string|null, isOffPlan: boolean }} `end` is null while such a visit is under way
 */
export function getListedTimes(visit) {
  const start = getEffectiveStart(visit);
  if (isSameDay(start, visit.plannedStart)) {
    return { start: visit.plannedStart, end: visit.plannedEnd, isOffPlan: false };
  }
  return { start, end: getVisitEndTime(visit), isOffPlan: true };
}

/** Earliest planned start first. The id breaks a tie, so that rows keep their order between reads. */
export function compareByPlannedStart(first, second) {
  return compareStrings(first.plannedStart, second.plannedStart) || compareStrings(first.id, second.id);
}

/**
 * Returns the unfinished visits, earliest first, followed by the finished ones, latest first.
 * @param {Visit[]} visits
 */
export function sortUnfinishedFirst(visits) {
  const sortedVisits = [...visits].sort(
    (first, second) =>
      compareStrings(getEffectiveStart(first), getEffectiveStart(second)) || compareByPlannedStart(first, second),
  );
  return [
    ...sortedVisits.filter((visit) => !isVisitFinished(visit)),
    ...sortedVisits.filter(isVisitFinished).reverse(),
  ];
}
