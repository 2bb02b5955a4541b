import { compareStrings } from './compareStrings';

export function isVisitFinished(visit) {
  return visit.status === 'completed' || visit.status === 'cancelled';
}

/** Earliest planned start first. The id breaks a tie, so that rows keep their order between reads. */
export function compareByPlannedStart(first, second) {
  return compareStrings(first.plannedStart, second.plannedStart) || compareStrings(first.id, second.id);
}

/** Returns the unfinished visits, earliest first, followed by the finished ones, latest first. */
export function sortUnfinishedFirst(visits) {
  const sortedVisits = [...visits].sort(compareByPlannedStart);
  return [
    ...sortedVisits.filter((visit) => !isVisitFinished(visit)),
    ...sortedVisits.filter(isVisitFinished).reverse(),
  ];
}
