import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { addDaysToDay, getDayRange, getLocalDay, isInRange } from '../dayRange.js';
import { indexById } from '../indexById.js';
import { sumCostTotals } from './costTotal.js';
import {
  buildCostItem,
  buildTimeItem,
  buildTripItem,
  compareByLatestOccurrence,
  groupItemsByDay,
  listTrips,
  sumDistances,
  sumMinutes,
} from './workItems.js';

/**
 * @typedef {object} WorkLogFilter
 * @property {string} firstDay YYYY-MM-DD
 * @property {string|null} lastDay YYYY-MM-DD, included; null for no end
 * @property {string|null} userId null for the whole team
 * @property {string|null} customerId null for every customer
 * @property {string} [timeZone] of the days; by default the runtime's
 */

/**
 * Returns the first and last day of the week or month that contains `day`.
 * @param {'week'|'month'} unit
 * @param {number} weekStartsOn 0 is Sunday
 */
export function getPeriod(unit, day, weekStartsOn) {
  const date = parseISO(day);
  const [start, end] =
    unit === 'week'
      ? [startOfWeek(date, { weekStartsOn }), endOfWeek(date, { weekStartsOn })]
      : [startOfMonth(date), endOfMonth(date)];
  return { firstDay: getLocalDay(start), lastDay: getLocalDay(end) };
}

export function addPeriodsToDay(unit, day, periodCount) {
  const addPeriods = unit === 'week' ? addWeeks : addMonths;
  return getLocalDay(addPeriods(parseISO(day), periodCount));
}

/**
 * @param {WorkLogFilter} filter
 * @returns {import('./workItems.js').WorkItem[]} latest first
 */
export function selectWorkItems({ tickets, visits, timeEntries, costs }, filter) {
  const range = getDayRange(filter.firstDay, filter.lastDay, filter.timeZone);
  const parents = { ticketsById: indexById(tickets), visitsById: indexById(visits) };
  const items = [
    ...timeEntries.filter(({ start }) => isInRange(start, range)).map((entry) => buildTimeItem(entry, parents)),
    ...costs.filter(({ createdAt }) => isInRange(createdAt, range)).map((cost) => buildCostItem(cost, parents)),
    ...visits
      .flatMap(listTrips)
      .filter(({ occurredAt }) => isInRange(occurredAt, range))
      .map((trip) => buildTripItem(trip, parents)),
  ];
  return items.filter(createWorkLogPredicate(filter)).sort(compareByLatestOccurrence);
}

/**
 * Selects the work that is dated after both `today` and the filter's period, which only a wrong date or clock causes.
 * @param {WorkLogFilter} filter
 * @returns {import('./workItems.js').WorkItem[]} latest first
 */
export function selectFutureWorkItems(records, filter, today) {
  const firstDay = addDaysToDay(filter.lastDay > today ? filter.lastDay : today, 1);
  return selectWorkItems(records, { ...filter, firstDay, lastDay: null });
}

/** @param {WorkLogFilter} filter */
export function createWorkLogPredicate({ firstDay, lastDay, userId, customerId, timeZone }) {
  const range = getDayRange(firstDay, lastDay, timeZone);
  return (item) =>
    isInRange(item.occurredAt, range) &&
    (!userId || item.userId === userId) &&
    (!customerId || item.customerId === customerId);
}

/** Each total is the sum of the rows shown and exported. `distance` is in the unit that `convertFromKm` returns. */
export function calculateWorkTotals(items, { convertFromKm, currency }) {
  const costItems = items.filter(({ kind }) => kind === 'cost');
  return {
    ...calculateMinuteTotals(items),
    distance: sumDistances(items, convertFromKm),
    costTotal: sumCostTotals(costItems, currency),
  };
}

/** @returns {{ day: string, minutes: number, billableMinutes: number }[]} every day of the period, in order */
export function calculateDailyMinutes(items, { firstDay, lastDay, timeZone }) {
  const itemsByDay = groupItemsByDay(items, timeZone);
  const days = eachDayOfInterval({ start: parseISO(firstDay), end: parseISO(lastDay) }).map((date) =>
    getLocalDay(date),
  );
  return days.map((day) => ({ day, ...calculateMinuteTotals(itemsByDay.get(day) ?? []) }));
}

function calculateMinuteTotals(items) {
  return { minutes: sumMinutes(items), billableMinutes: sumMinutes(items.filter(({ billable }) => billable)) };
}
