import Big from 'big.js';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import {
  addDaysToDay,
  buildCostItem,
  buildTimeItem,
  compareByLatestOccurrence,
  convertMinutesToHours,
  findContractInForce,
  getDayRange,
  getPeriod,
  indexParents,
  isInRange,
  isTicketOpen,
  selectContractEntries,
  sumCostTotals,
  sumMinutes,
} from '@waydesk/domain';

/** @import { Contract, Cost, Ticket, TimeEntry, Visit } from '@services/api/recordTypes' */

const RECENT_DAY_COUNT = 30;
const DAYS_PER_BAR = 3;

/**
 * Each figure comes with the `items` behind it, latest first.
 * @typedef {import('@waydesk/domain').WorkItem} WorkItem
 * @typedef {object} CustomerInsights
 * @property {{ count: number, urgentCount: number, highCount: number }} openTickets
 * @property {{ firstDay: string, lastDay: string, hours: number, barMinutes: number[], items: WorkItem[] }} recentHours
 * @property {{ contract: Contract, hours: number, overrunHours: number, items: WorkItem[] }|null} contractHours
 *   of the contract in force
 * @property {Map<string, number>} hoursByContractId the hours used within each contract's own term
 * @property {{ firstDay: string, total: string, items: WorkItem[] }} monthCosts
 */

/**
 * @param {{ tickets: Ticket[], visits: Visit[], contracts: Contract[], timeEntries: TimeEntry[], costs: Cost[] }} records
 *   of one customer
 * @param {string} today YYYY-MM-DD
 * @param {string} currency
 * @returns {CustomerInsights}
 */
export function calculateCustomerInsights({ tickets, visits, contracts, timeEntries, costs }, today, currency) {
  const parents = indexParents({ tickets, visits });
  const entriesByContract = new Map(
    contracts.map((contract) => [contract, selectContractEntries(timeEntries, contract, { parents })]),
  );
  const contractInForce = findContractInForce(contracts, today);
  return {
    openTickets: countOpenTickets(tickets),
    recentHours: calculateRecentHours(timeEntries, today, parents),
    contractHours:
      contractInForce && calculateContractHours(contractInForce, entriesByContract.get(contractInForce), parents),
    hoursByContractId: new Map([...entriesByContract].map(([{ id }, entries]) => [id, sumHours(entries)])),
    monthCosts: calculateMonthCosts(costs, today, currency, parents),
  };
}

function countOpenTickets(tickets) {
  const openTickets = tickets.filter(isTicketOpen);
  return {
    count: openTickets.length,
    urgentCount: openTickets.filter(({ priority }) => priority === 'urgent').length,
    highCount: openTickets.filter(({ priority }) => priority === 'high').length,
  };
}

/** The 30 days are today and the 29 before it. */
function calculateRecentHours(timeEntries, today, parents) {
  const firstDay = addDaysToDay(today, 1 - RECENT_DAY_COUNT);
  const range = getDayRange(firstDay, today);
  const recentEntries = timeEntries.filter(({ start }) => isInRange(start, range));
  const barMinutes = new Array(RECENT_DAY_COUNT / DAYS_PER_BAR).fill(0);
  for (const { start, minutes } of recentEntries) {
    barMinutes[Math.floor(differenceInCalendarDays(start, range.start) / DAYS_PER_BAR)] += minutes;
  }
  const items = buildItems(recentEntries, buildTimeItem, parents);
  return { firstDay, lastDay: today, hours: sumHours(recentEntries), barMinutes, items };
}

function calculateContractHours(contract, contractEntries, parents) {
  const hours = sumHours(contractEntries);
  const excessHours = new Big(hours).minus(contract.includedHours ?? hours).toNumber();
  const items = buildItems(contractEntries, buildTimeItem, parents);
  return { contract, hours, overrunHours: Math.max(excessHours, 0), items };
}

function calculateMonthCosts(costs, today, currency, parents) {
  const { firstDay, lastDay } = getPeriod('month', today);
  const range = getDayRange(firstDay, lastDay);
  const monthCosts = costs.filter(({ createdAt }) => isInRange(createdAt, range));
  const items = buildItems(monthCosts, buildCostItem, parents);
  return { firstDay, total: sumCostTotals(items, currency), items };
}

function buildItems(entries, buildItem, parents) {
  return entries.map((entry) => buildItem(entry, parents)).sort(compareByLatestOccurrence);
}

function sumHours(timeEntries) {
  return convertMinutesToHours(sumMinutes(timeEntries));
}
