import { addDays, startOfDay } from 'date-fns';
import { excludeRefused } from './refusedRecords';
import { compareByPlannedStart, isVisitFinished } from './visitOrder';

/**
 * @typedef {object} VisitGroup
 * @property {'today'|'overdue'|'later'|'past'} kind
 * @property {string|null} dayStart local midnight as an ISO instant; null for the overdue group, which spans days
 * @property {object[]} visits earliest first
 * @property {number} mileageKm outbound and return, cancelled visits included
 */

/**
 * Groups visits by the local day of their planned start: today (even when empty), overdue, later days, then past
 * days with the newest first. An unfinished visit from an earlier day is overdue, unless it is planned to run into today.
 * @returns {VisitGroup[]}
 */
export function groupVisitsByDay(visits, nowMs) {
  const { dayStart: todayStart, dayEnd: todayEnd } = getDayBounds(nowMs);
  const visitsByKind = { today: [], overdue: [], later: [], past: [] };
  for (const visit of [...visits].sort(compareByPlannedStart)) {
    visitsByKind[getGroupKind(visit, todayStart, todayEnd)].push(visit);
  }

  const { today, overdue, later, past } = visitsByKind;
  return [
    buildGroup('today', todayStart, today),
    ...(overdue.length > 0 ? [buildGroup('overdue', null, overdue)] : []),
    ...splitByDay('later', later),
    ...splitByDay('past', past).reverse(),
  ];
}

function getGroupKind(visit, todayStart, todayEnd) {
  if (visit.plannedStart >= todayEnd) return 'later';
  if (visit.plannedStart >= todayStart) return 'today';
  if (isVisitFinished(visit)) return 'past';
  return visit.plannedEnd > todayStart ? 'today' : 'overdue';
}

// Comparing ISO strings with each day's bounds costs one date calculation per day, not one per visit.
function splitByDay(kind, sortedVisits) {
  const days = [];
  for (const visit of sortedVisits) {
    if (days.length === 0 || visit.plannedStart >= days[days.length - 1].dayEnd) {
      days.push({ ...getDayBounds(visit.plannedStart), visits: [] });
    }
    days[days.length - 1].visits.push(visit);
  }
  return days.map(({ dayStart, visits }) => buildGroup(kind, dayStart, visits));
}

function getDayBounds(instant) {
  return { dayStart: startOfDay(instant).toISOString(), dayEnd: startOfDay(addDays(instant, 1)).toISOString() };
}

function buildGroup(kind, dayStart, visits) {
  const totalKm = excludeRefused(visits).reduce(
    (sum, visit) => sum + visit.mileageKm + (visit.returnMileageKm ?? 0),
    0,
  );
  return { kind, dayStart, visits, mileageKm: Math.round(totalKm * 10) / 10 };
}
