/**
 * Flattens day groups into the rows of one virtualized list.
 * @param {import('@calculations/visitGroups').VisitGroup[]} groups
 * @returns {{ id: string, type: 'header'|'visit'|'emptyToday'|'pastDivider', group?: object, visit?: object }[]}
 */
export function buildVisitListRows(groups) {
  if (groups.every((group) => group.visits.length === 0)) return [];

  const firstPastGroup = groups.find((group) => group.kind === 'past');
  const rows = [];
  for (const group of groups) {
    if (group === firstPastGroup) rows.push({ id: 'pastDivider', type: 'pastDivider' });
    rows.push({ id: group.dayStart ?? group.kind, type: 'header', group });
    if (group.visits.length === 0) rows.push({ id: 'emptyToday', type: 'emptyToday' });
    group.visits.forEach((visit) => rows.push({ id: visit.id, type: 'visit', group, visit }));
  }
  return rows;
}
