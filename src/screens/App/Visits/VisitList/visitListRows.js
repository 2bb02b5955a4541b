import { getLocalDay } from '@waydesk/domain';

/**
 * @typedef {object} VisitListRow
 * @property {string} id
 * @property {'header'|'visit'|'emptyDay'|'pastDivider'} type
 * @property {string|null} day YYYY-MM-DD; null in the overdue group
 * @property {import('@calculations/visitGroups').VisitGroup} group
 * @property {string} [visitId]
 */

/**
 * Flattens day groups into the rows of one virtualized list. Today has no row for `nextVisitId`, which has its own card.
 * @param {import('@calculations/visitGroups').VisitGroup[]} groups
 * @returns {VisitListRow[]}
 */
export function buildVisitListRows(groups, nextVisitId) {
  if (groups.every((group) => group.visits.length === 0)) return [];

  const firstPastGroup = groups.find((group) => group.kind === 'past');
  return groups.flatMap((group) => {
    const day = group.dayStart && getLocalDay(group.dayStart);
    const visitRows = group.visits
      .filter(({ id }) => group.kind !== 'today' || id !== nextVisitId)
      .map(({ id }) => ({ type: 'visit', visitId: id }));
    const rows = [
      ...(group === firstPastGroup ? [{ type: 'pastDivider' }] : []),
      { type: 'header' },
      ...(visitRows.length > 0 ? visitRows : [{ type: 'emptyDay' }]),
    ];
    return rows.map((row) => ({ ...row, id: `${day ?? group.kind}:${row.visitId ?? row.type}`, day, group }));
  });
}
