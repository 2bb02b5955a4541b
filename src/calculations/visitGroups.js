import { addDays, startOfDay } from 'date-fns';
import { compareStrings, getEffectiveStart, isInRange, listTrips } from '@waydesk/domain';
import { excludeRefused } from './refusedRecords';
import { compareByPlannedStart, isVisitFinished } from './visitOrder';

/** @import { Visit } from '@services/api/recordTypes' */

/**
 * @typedef {object} VisitGroup
 * @property {'today'|'overdue'|'later'|'past'} kind
 * @property {string|null} dayStart local midnight as an ISO instant; null for the overdue group, which spans days
 * @property {Visit[]} visits earliest first
 * @property {import('@waydesk/domain').Trip[]} trips those that the work log counts on that day
 */

/**
 * Groups visits by the local day on which they took place, or else are planned: today (even when empty), overdue,
 * later days, then past days with the newest first. An unfinished visit from an earlier day is overdue, unless it is
 * planned to run into today.
 * @param {Visit[]} visits
 * @returns {VisitGroup[]}
 */
export function groupVisitsByDay(visits, nowMs) {
  const todayRange = getDayBounds(nowMs);
  const visitsByKind = { today: [], overdue: [], later: [], past: [] };
  for (const visit of visits) visitsByKind[getGroupKind(visit, todayRange)].push(visit);

  const tripDays = splitByDay(excludeRefused(visits).flatMap(listTrips), ({ occurredAt }) => occurredAt);
  const tripsByDayStart = new Map(tripDays.map(({ range, items }) => [range.start, items]));

  function buildDayGroup(kind, { range, items }) {
    const trips = tripsByDayStart.get(range.start) ?? [];
    return { kind, dayStart: range.start, visits: sortWithinDay(items, range), trips };
  }

  const { today, overdue, later, past } = visitsByKind;
  const overdueGroup = { kind: 'overdue', dayStart: null, visits: overdue.sort(compareByPlannedStart), trips: [] };
  return [
    buildDayGroup('today', { range: todayRange, items: today }),
    ...(overdue.length > 0 ? [overdueGroup] : []),
    ...splitByDay(later, getEffectiveStart).map((day) => buildDayGroup('later', day)),
    ...splitByDay(past, getEffectiveStart)
      .map((day) => buildDayGroup('past', day))
      .reverse(),
  ];
}

function getGroupKind(visit, todayRange) {
  const start = getEffectiveStart(visit);
  if (start >= todayRange.end) return 'later';
  if (start >= todayRange.start) return 'today';
  if (isVisitFinished(visit)) return 'past';
  return visit.plannedEnd > todayRange.start ? 'today' : 'overdue';
}

// Comparing ISO strings with each day's bounds costs one date calculation per day, not one per item.
function splitByDay(items, getInstant) {
  const days = [];
  for (const item of [...items].sort((first, second) => compareStrings(getInstant(first), getInstant(second)))) {
    if (days.length === 0 || getInstant(item) >= days.at(-1).range.end) {
      days.push({ range: getDayBounds(getInstant(item)), items: [] });
    }
    days.at(-1).items.push(item);
  }
  return days;
}

/** A visit that was planned for this day keeps its planned position, because its card shows the planned times. */
function sortWithinDay(visits, range) {
  const getListedStart = (visit) =>
    isInRange(visit.plannedStart, range) ? visit.plannedStart : getEffectiveStart(visit);
  return visits.sort(
    (first, second) =>
      compareStrings(getListedStart(first), getListedStart(second)) || compareByPlannedStart(first, second),
  );
}

/** @returns {import('@waydesk/domain').DayRange} */
function getDayBounds(instant) {
  return { start: startOfDay(instant).toISOString(), end: startOfDay(addDays(instant, 1)).toISOString() };
}
