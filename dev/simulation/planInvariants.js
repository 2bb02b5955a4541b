/** No plan has two visits for one date, and one that has stopped has none that nobody has touched. */
export function findPlanViolations({ runLog, serverRecords }) {
  const touchedIds = new Set(
    runLog.listCommittedOperations().flatMap(({ recordId, references }) => [recordId, ...Object.values(references)]),
  );
  const untouchedVisits = serverRecords.visits.filter(
    ({ id, planId, ticketId }) => planId && !touchedIds.has(id) && !touchedIds.has(ticketId),
  );

  return untouchedVisits.flatMap(({ id, planId, plannedStart }) => {
    const plan = serverRecords['maintenance-plans'].find((candidate) => candidate.id === planId);
    if (!plan || plan.paused || plan.endDate) return [`visit ${id} remains, although plan ${planId} has stopped`];
    const { length } = untouchedVisits.filter(
      (other) => other.planId === planId && other.plannedStart === plannedStart,
    );
    return length === 1 ? [] : [`plan ${planId} has ${length} visits at ${plannedStart}`];
  });
}

/** @returns {string[]} the ids of the visits and tickets that the server created for the plans among `operations` */
export function listOccurrenceRecordIds(operations, { visits, tickets }) {
  const planOperations = operations.filter(({ resource }) => resource === 'maintenance-plans');
  const planIds = planOperations.map(({ recordId }) => recordId);
  // A withdrawn occurrence has only its ticket left, which is named after its plan.
  const titles = planOperations.map(({ payload }) => payload?.title);
  return [
    ...visits.filter(({ planId }) => planIds.includes(planId)),
    ...tickets.filter(({ title }) => titles.includes(title)),
  ].map(({ id }) => id);
}
