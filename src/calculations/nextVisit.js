import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { excludeRefused } from './refusedRecords';
import { compareByPlannedStart } from './visitOrder';

/** @import { Visit } from '@services/api/recordTypes' */

// Late in the evening, a visit just after midnight is next too.
const LOOKAHEAD_MS = 3 * 3_600_000;

/**
 * Returns the technician's next visit to start today, or null. A visit whose time has passed still comes first, unless
 * it was skipped: the technician has already started one that was planned later today.
 * @param {Visit[]} visits one technician's
 */
export function findNextVisit(visits, nowMs) {
  const now = new Date(nowMs).toISOString();
  const todayStart = startOfDay(nowMs).toISOString();
  const latestStart = new Date(Math.max(startOfDay(addDays(nowMs, 1)), nowMs + LOOKAHEAD_MS)).toISOString();
  const dayVisits = excludeRefused(visits)
    .filter(({ plannedStart, plannedEnd }) => plannedEnd > todayStart && plannedStart < latestStart)
    .sort(compareByPlannedStart);
  const lastStartedIndex = dayVisits.findLastIndex(({ status }) => status !== 'scheduled' && status !== 'cancelled');
  const isSkipped = (visit, index) => index < lastStartedIndex && visit.plannedEnd <= now;
  return dayVisits.find((visit, index) => visit.status === 'scheduled' && !isSkipped(visit, index)) ?? null;
}
