import Big from 'big.js';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { parseISO } from 'date-fns/parseISO';
import { getLocalDay } from '../dayRange.js';
import { sumCostTotals } from './costTotal.js';
import { getCurrencyDecimalCount } from './currencyDecimals.js';
import { groupBy } from './groupBy.js';
import { compareMembers } from './workItemOrder.js';
import { groupItemsByDay, sumDistances, sumMinutes } from './workItems.js';

/**
 * @typedef {object} MinuteTotals
 * @property {number} minutes of time entries
 * @property {number} billableMinutes
 * @property {number} travelMinutes
 * @property {number} overlapMinutes
 * @property {number} totalMinutes `minutes` + `travelMinutes` − `overlapMinutes`
 *
 * @typedef {object} AmountTotals
 * @property {number} distance in the unit that `convertFromKm` returns
 * @property {string} costTotal
 * @property {?string} labourAmount null if no item has one
 * @property {?string} mileageAmount null if no item has one
 * @property {number} unratedMinutes billable time that `labourAmount` lacks
 * @property {number} unratedDistance distance that `mileageAmount` lacks
 */

/**
 * Each total is the sum of the rows shown and exported.
 * @param {import('./workPricing.js').PricedWorkItem[]} items
 * @returns {MinuteTotals & AmountTotals}
 */
export function calculateWorkTotals(items, { convertFromKm, currency }) {
  const costItems = items.filter(({ kind }) => kind === 'cost');
  const unratedItems = items.filter(
    ({ labourAmount, mileageAmount }) => labourAmount === null || mileageAmount === null,
  );
  return {
    ...calculateMinuteTotals(items),
    distance: sumDistances(items, convertFromKm),
    costTotal: sumCostTotals(costItems, currency),
    labourAmount: sumAmounts(items, 'labourAmount', currency),
    mileageAmount: sumAmounts(items, 'mileageAmount', currency),
    unratedMinutes: sumMinutes(unratedItems),
    unratedDistance: sumDistances(unratedItems, convertFromKm),
  };
}

/** @returns {({ userId: string, member?: object } & MinuteTotals & AmountTotals)[]} of those who have items, by name */
export function calculateMemberTotals(items, format) {
  return [...groupBy(items, ({ userId }) => userId)]
    .map(([userId, ownItems]) => ({ userId, member: ownItems[0].member, ...calculateWorkTotals(ownItems, format) }))
    .sort((first, second) => compareMembers(first.member, second.member));
}

/** @returns {({ day: string } & MinuteTotals)[]} every day of the period, in order */
export function calculateDailyMinutes(items, { firstDay, lastDay, timeZone }) {
  const itemsByDay = groupItemsByDay(items, timeZone);
  const days = eachDayOfInterval({ start: parseISO(firstDay), end: parseISO(lastDay) }).map((date) =>
    getLocalDay(date),
  );
  return days.map((day) => ({ day, ...calculateMinuteTotals(itemsByDay.get(day) ?? []) }));
}

function calculateMinuteTotals(items) {
  const minutes = sumMinutes(items);
  const travelMinutes = sumMinutes(items, 'travelMinutes');
  const overlapMinutes = sumMinutes(items, 'overlapMinutes');
  const billableMinutes = sumMinutes(items.filter(({ billable }) => billable));
  const totalMinutes = minutes + travelMinutes - overlapMinutes;
  return { minutes, billableMinutes, travelMinutes, overlapMinutes, totalMinutes };
}

function sumAmounts(items, field, currency) {
  const amounts = items.map((item) => item[field]).filter(Boolean);
  if (amounts.length === 0) return null;
  return amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)).toFixed(getCurrencyDecimalCount(currency));
}
