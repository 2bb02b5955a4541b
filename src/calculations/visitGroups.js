import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { compareStrings, getDayRange, getEffectiveStart, isInRange, listTrips } from '@waydesk/domain';
import { excludeRefused } from './refusedRecords';
import { getOccupiedEnd, isVisitInRange } from './visitDays';
import { compareByPlannedStart, isVisitFinished } from './visitOrder';

/** @import { Visit } from '@services/api/recordTypes' */

/**
 * @typedef {object} VisitGroup
 * @property {'today'|'overdue'|'later'|'past'} kind
 * @property {string|null} dayStart local midnight as an ISO instant; null for the overdue group, which spans days
 * @property {Visit[]} visits earliest first
 * @property {import('@waydesk/domain').Trip[]} trips those that the work log counts on that day
 */

// A mistyped year would otherwise add hundreds of groups.
const MAX_REPEATED_DAY_COUNT = 31;

/**
 * Groups visits by the local days on which they took place, or else are planned: today, overdue, later days, then past
 * days with the newest first. An unfinished visit from an earlier day is overdue, unless it is planned to run into
 * today. Today always has a group, with every visit that touches it.
 * @param {Visit[]} visits
 * @returns {VisitGroup[]}
 */
export function groupVisitsByDay(visits, nowMs) {
  const todayRange = getDayBounds(nowMs);
  const isLeftUnfinished = (visit) => !isVisitFinished(visit) && getEffectiveStart(visit) < todayRange.start;
  const isOverdue = (visit) => isLeftUnfinished(visit) && visit.plannedEnd <= todayRange.start;
  const overdueVisits = visits.filter(isOverdue).sort(compareByPlannedStart);
  const datedVisits = visits.filter((visit) => !isOverdue(visit));
  const todayVisits = datedVisits.filter((visit) => isLeftUnfinished(visit) || isVisitInRange(visit, todayRange));

  const daysByStart = spreadOverDays(datedVisits);
  const days = [...daysByStart.values()].sort((first, second) => compareStrings(first.range.start, second.range.start));

  const tripDays = splitByDay(listCountedTrips(visits), ({ occurredAt }) => occurredAt);
  const tripsByDayStart = new Map(tripDays.map(({ range, items }) => [range.start, items]));

  function buildDayGroup(kind, { range, items }) {
    const trips = tripsByDayStart.get(range.start) ?? [];
    return { kind, dayStart: range.start, visits: sortWithinDay(items, range), trips };
  }

  return [
    buildDayGroup('today', { range: todayRange, items: todayVisits }),
    ...(overdueVisits.length > 0 ? [{ kind: 'overdue', dayStart: null, visits: overdueVisits, trips: [] }] : []),
    ...days.filter(({ range }) => range.start > todayRange.start).map((day) => buildDayGroup('later', day)),
    ...days
      .filter(({ range }) => range.start < todayRange.start)
      .map((day) => buildDayGroup('past', day))
      .reverse(),
  ];
}

/**
 * Gives `day` a group with every visit that touches it, overdue ones included. Returns `groups` itself if it has that
 * group already, so that selecting a day rarely changes the list.
 * @param {VisitGroup[]} groups the result of `groupVisitsByDay` for `visits`
 * @param {Visit[]} visits
 * @param {string} day YYYY-MM-DD
 * @returns {VisitGroup[]}
 */
export function addDayGroup(groups, visits, day) {
  const range = getDayRange(day, day);
  const listedGroup = groups.find(({ dayStart }) => dayStart === range.start);
  if (listedGroup?.kind === 'today') return groups;
  const dayVisits = visits.filter((visit) => isVisitInRange(visit, range));
  if (listedGroup?.visits.length === dayVisits.length) return groups;

  const isLater = range.start > groups[0].dayStart;
  const group = {
    kind: isLater ? 'later' : 'past',
    dayStart: range.start,
    visits: sortWithinDay(dayVisits, range),
    trips: listCountedTrips(visits).filter(({ occurredAt }) => isInRange(occurredAt, range)),
  };
  const isListedAfter = ({ kind, dayStart }) =>
    kind === 'past' ? dayStart < range.start : kind === 'later' && isLater && dayStart > range.start;
  const otherGroups = groups.filter((otherGroup) => otherGroup !== listedGroup);
  return [...otherGroups.filter((other) => !isListedAfter(other)), group, ...otherGroups.filter(isListedAfter)];
}

function listCountedTrips(visits) {
  return excludeRefused(visits).flatMap(listTrips);
}

/** Maps each day's start to its range and the visits that start on it or run into it. */
function spreadOverDays(visits) {
  const daysByStart = new Map();

  function addVisit(visit, range) {
    if (!daysByStart.has(range.start)) daysByStart.set(range.start, { range, items: [] });
    daysByStart.get(range.start).items.push(visit);
  }

  for (const { range: firstRange, items } of splitByDay(visits, getEffectiveStart)) {
    for (const visit of items) {
      const end = getOccupiedEnd(visit);
      let range = firstRange;
      addVisit(visit, range);
      for (let dayCount = 1; end > range.end && dayCount < MAX_REPEATED_DAY_COUNT; dayCount += 1) {
        range = getDayBounds(range.end);
        addVisit(visit, range);
      }
    }
  }
  return daysByStart;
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
