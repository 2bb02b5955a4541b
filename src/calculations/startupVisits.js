import { getEffectiveStart } from '@waydesk/domain';
import { getOccupiedEnd } from './visitDays';
import { compareByPlannedStart, isVisitFinished } from './visitOrder';

/** @import { Visit } from '@services/api/recordTypes' */

const WEEK_MS = 7 * 86_400_000;
// More cards than a screen holds, so that the visits which are left out are all further down.
const LATER_VISIT_COUNT = 10;

/**
 * Selects the visits that the top of the visit list and its week strip show at any time in `period`.
 * @param {Visit[]} visits one technician's
 * @param {{ startMs: number, endMs: number }} period
 * @returns {Visit[]} by planned start
 */
export function selectStartupVisits(visits, { startMs, endMs }) {
  const start = new Date(startMs - WEEK_MS).toISOString();
  const end = new Date(endMs + WEEK_MS).toISOString();
  const currentVisits = visits
    .filter((visit) => !isVisitFinished(visit) || getOccupiedEnd(visit) >= start)
    .sort(compareByPlannedStart);
  const laterVisits = currentVisits.filter((visit) => getEffectiveStart(visit) > end);
  const omittedVisits = new Set(laterVisits.slice(LATER_VISIT_COUNT));
  return currentVisits.filter((visit) => !omittedVisits.has(visit));
}
