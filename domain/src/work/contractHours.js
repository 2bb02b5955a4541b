import Big from 'big.js';
import { getDayRange, isInRange } from '../dayRange.js';
import { compareByEarliestOccurrence } from './workItemOrder.js';
import { buildTimeItem, getEntryTicketId, sumMinutes } from './workItems.js';

/**
 * Selects the time that uses a contract's hours: billable time on tickets within its term.
 * @param {object[]} timeEntries of the contract's customer
 * @param {{ parents: import('./workItems.js').ParentIndex, timeZone?: string }} context
 */
export function selectContractEntries(timeEntries, { startDate, endDate }, { parents, timeZone }) {
  const term = getDayRange(startDate, endDate, timeZone);
  return timeEntries.filter(
    (entry) => entry.billable && isInRange(entry.start, term) && getEntryTicketId(entry, parents),
  );
}

/**
 * Distributes a contract's `includedHours` over the time that uses them, in time order.
 * @param {object[]} timeEntries of the contract's customer, by every member and from the start of its term
 * @param {{ parents: import('./workItems.js').ParentIndex, range: import('../dayRange.js').DayRange, timeZone?: string }} context
 * @returns {Map<string, number>} by id, the included minutes of the entries in `range` that use the hours
 */
export function allocateIncludedMinutes(timeEntries, contract, context) {
  const { parents, range } = context;
  const contractEntries = selectContractEntries(timeEntries, contract, context);
  const includedMinutes = new Big(contract.includedHours).times(60).round(0, Big.roundHalfUp).toNumber();
  // The order of the time before `range` does not matter, and a term can hold years of it.
  let usedMinutes = sumMinutes(contractEntries.filter(({ start }) => start < range.start));
  const items = contractEntries
    .filter(({ start }) => isInRange(start, range))
    .map((entry) => buildTimeItem(entry, parents));

  const minutesById = new Map();
  for (const { id, minutes } of items.sort(compareByEarliestOccurrence)) {
    minutesById.set(id, Math.min(minutes, Math.max(includedMinutes - usedMinutes, 0)));
    usedMinutes += minutes;
  }
  return minutesById;
}
