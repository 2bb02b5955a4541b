import Big from 'big.js';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import {
  addDaysToDay,
  buildCostItem,
  buildTimeItem,
  compareByLatestOccurrence,
  convertMinutesToHours,
  findContractInForce,
  getDayRange,
  getLocalDay,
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
  const timeItems = timeEntries.map((timeEntry) => buildTimeItem(timeEntry, parents)).sort(compareByLatestOccurrence);
  const costItems = costs.map((cost) => buildCostItem(cost, parents)).sort(compareByLatestOccurrence);
  const usages = contracts.map((contract) => calculateContractHours(contract, { timeEntries, timeItems, parents }));
  const contractInForce = findContractInForce(contracts, today);
  return {
    openTickets: countOpenTickets(tickets),
    recentHours: calculateRecentHours(timeItems, today),
    contractHours: usages.find(({ contract }) => contract === contractInForce) ?? null,
    hoursByContractId: new Map(usages.map(({ contract, hours }) => [contract.id, hours])),
    monthCosts: calculateMonthCosts(costItems, today, currency),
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
function calculateRecentHours(timeItems, today) {
  const firstDay = addDaysToDay(today, 1 - RECENT_DAY_COUNT);
  const items = selectItemsOfDays(timeItems, firstDay, today);
  const barMinutes = Array.from({ length: RECENT_DAY_COUNT / DAYS_PER_BAR }, (_, barIndex) => {
    const barFirstDay = addDaysToDay(firstDay, barIndex * DAYS_PER_BAR);
    return sumMinutes(selectItemsOfDays(items, barFirstDay, addDaysToDay(barFirstDay, DAYS_PER_BAR - 1)));
  });
  return { firstDay, lastDay: today, hours: convertMinutesToHours(sumMinutes(items)), barMinutes, items };
}

function calculateContractHours(contract, { timeEntries, timeItems, parents }) {
  const entryIds = new Set(selectContractEntries(timeEntries, contract, { parents }).map(({ id }) => id));
  const items = timeItems.filter(({ id }) => entryIds.has(id));
  const hours = convertMinutesToHours(sumMinutes(items));
  const excessHours = new Big(hours).minus(contract.includedHours ?? hours).toNumber();
  return { contract, hours, overrunHours: Math.max(excessHours, 0), items };
}

function calculateMonthCosts(costItems, today, currency) {
  const firstDay = getLocalDay(startOfMonth(parseISO(today)));
  const items = selectItemsOfDays(costItems, firstDay, getLocalDay(lastDayOfMonth(parseISO(today))));
  return { firstDay, total: sumCostTotals(items, currency), items };
}

function selectItemsOfDays(items, firstDay, lastDay) {
  const range = getDayRange(firstDay, lastDay);
  return items.filter(({ occurredAt }) => isInRange(occurredAt, range));
}
