export function isVisitFinished(visit) {
  return visit.status === 'completed' || visit.status === 'cancelled';
}

/** Earliest planned start first. The id breaks a tie, so that rows keep their order between reads. */
export function compareByPlannedStart(first, second) {
  if (first.plannedStart === second.plannedStart) return first.id < second.id ? -1 : 1;
  return first.plannedStart < second.plannedStart ? -1 : 1;
}

/** Returns the unfinished visits, earliest first, followed by the finished ones, latest first. */
export function sortUnfinishedFirst(visits) {
  const sortedVisits = [...visits].sort(compareByPlannedStart);
  return [
    ...sortedVisits.filter((visit) => !isVisitFinished(visit)),
    ...sortedVisits.filter(isVisitFinished).reverse(),
  ];
}
