import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { addDaysToDay, getDayRange, getLocalDay, isInRange } from '../dayRange.js';
import { getEntryInterval } from '../entries.js';
import { LIMITS } from '../limits.js';
import { buildCostItem, buildTimeItem, buildTripItem, indexParents, listTrips } from './workItems.js';
import { addOverlapMinutes } from './workOverlap.js';
import { priceWorkItems } from './workPricing.js';

// Only the entry that completes a visit can be longer.
const MAX_TYPED_SPAN_MS = (LIMITS.timeEntryMinutes.max + LIMITS.breakMinutes.max) * 60_000;

/**
 * @typedef {object} WorkLogFilter
 * @property {string} firstDay YYYY-MM-DD
 * @property {string|null} lastDay YYYY-MM-DD, included; null for no end
 * @property {string|null} userId null for the whole team
 * @property {string|null} customerId null for every customer
 * @property {string} [timeZone] of the days; by default the runtime's
 *
 * @typedef {object} WorkRecords
 * @property {object} deskSettings
 * @property {object[]} members
 * @property {object[]} customers
 * @property {object[]} contracts
 * @property {object[]} tickets
 * @property {object[]} visits
 * @property {object[]} timeEntries every member's, including the earlier ones that used a contract's included hours
 * @property {object[]} costs
 *
 * @typedef {object} WorkLog
 * @property {WorkLogFilter} filter
 * @property {import('./workPricing.js').PricedWorkItem[]} items latest first
 * @property {object} [member] the filter's
 * @property {object} [customer] the filter's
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
 * The phone, its CSV file and the dashboard's export all show this.
 * @param {WorkRecords} records
 * @param {WorkLogFilter} filter
 * @returns {WorkLog}
 */
export function buildWorkLog(records, filter, parents = indexParents(records)) {
  const { firstDay, lastDay, timeZone } = filter;
  const items = selectWorkItems(records, filter, parents);
  return {
    filter,
    items: priceWorkItems(items, records, { parents, range: getDayRange(firstDay, lastDay, timeZone), timeZone }),
    member: parents.membersById.get(filter.userId),
    customer: parents.customersById.get(filter.customerId),
  };
}

/**
 * Overlaps are found among all of a member's work, so that the filter does not affect an item's `overlapMinutes`.
 * @param {WorkLogFilter} filter
 * @returns {import('./workItems.js').WorkItem[]} latest first
 */
export function selectWorkItems(records, filter, parents = indexParents(records)) {
  const { timeEntries, visits, costs } = records;
  const range = getDayRange(filter.firstDay, filter.lastDay, filter.timeZone);
  const isOfMember = (userId) => !filter.userId || userId === filter.userId;
  const ownEntries = timeEntries.filter(({ userId }) => isOfMember(userId));
  const ownVisits = visits.filter(({ technicianId }) => isOfMember(technicianId));
  const ownCosts = costs.filter(({ userId }) => isOfMember(userId));

  const items = [
    ...selectEntriesReaching(ownEntries, range).map((entry) => buildTimeItem(entry, parents)),
    ...selectTripsReaching(ownVisits, range).map((trip) => buildTripItem(trip, parents)),
    ...ownCosts.filter(({ createdAt }) => isInRange(createdAt, range)).map((cost) => buildCostItem(cost, parents)),
  ];
  return addOverlapMinutes(items).filter(createWorkLogPredicate(filter)).reverse();
}

/** Selects the time entries that start in `range` or run into it. */
function selectEntriesReaching(timeEntries, range) {
  const rangeStartMs = Date.parse(range.start);
  const earliestStart = new Date(rangeStartMs - MAX_TYPED_SPAN_MS).toISOString();
  return timeEntries.filter((entry) => {
    if (entry.start >= range.start) return isInRange(entry.start, range);
    // Parsing every start of a desk's history would take longer than the rest of the work log.
    if (entry.start < earliestStart && entry.minutes <= LIMITS.timeEntryMinutes.max) return false;
    return getEntryInterval(entry).endMs > rangeStartMs;
  });
}

/** Selects the trips that start in `range` or run into it. */
function selectTripsReaching(visits, range) {
  return visits
    .flatMap(listTrips)
    .filter(
      ({ occurredAt, endedAt }) => isInRange(occurredAt, range) || (occurredAt < range.start && endedAt > range.start),
    );
}

/**
 * Selects the work that is dated after both `today` and the filter's period, which only a wrong date or clock causes.
 * @param {WorkLogFilter} filter
 * @returns {import('./workItems.js').WorkItem[]} latest first
 */
export function selectFutureWorkItems(records, filter, today, parents) {
  const firstDay = addDaysToDay(filter.lastDay > today ? filter.lastDay : today, 1);
  return selectWorkItems(records, { ...filter, firstDay, lastDay: null }, parents);
}

/** @param {WorkLogFilter} filter */
export function createWorkLogPredicate({ firstDay, lastDay, userId, customerId, timeZone }) {
  const range = getDayRange(firstDay, lastDay, timeZone);
  return (item) =>
    isInRange(item.occurredAt, range) &&
    (!userId || item.userId === userId) &&
    (!customerId || item.customerId === customerId);
}
