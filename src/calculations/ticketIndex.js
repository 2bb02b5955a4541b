import { compareStrings, indexById, TICKET_PRIORITIES } from '@waydesk/domain';
import { createSearchEntry } from './search';

/** @import { Customer, Ticket } from '@services/api/recordTypes' */

/**
 * @typedef {{ id: string, ticket: Ticket, customer?: Customer, searchEntry: import('./search').SearchEntry }} TicketRow
 * @typedef {{ updated_desc: TicketRow[], priority_desc: TicketRow[] }} TicketIndex every ticket, in each sort order
 */

// Each change moves the rows behind it, so above this count one sort is faster.
const MAX_INCREMENTAL_CHANGE_COUNT = 500;
const COMPARE_BY_SORT_ORDER = { updated_desc: compareByLatestUpdate, priority_desc: compareByHighestPriority };

// An unchanged record keeps its identity, so a rebuild computes search keys only for the changed ones.
const rowsByTicket = new WeakMap();
const lookupsByCustomerList = new WeakMap();

/**
 * Sorts once and keeps the search keys, so that a search or a filter change is a single pass.
 * @param {Ticket[]} tickets
 * @param {Customer[]} customers
 * @returns {TicketIndex}
 */
export function buildTicketIndex(tickets, customers) {
  const customersById = getCustomersById(customers);
  const rows = [...tickets].sort(compareByLatestUpdate).map((ticket) => getRow(ticket, customersById));
  const descendingPriorities = [...TICKET_PRIORITIES].reverse();
  return {
    updated_desc: rows,
    priority_desc: descendingPriorities.flatMap((priority) => rows.filter((row) => row.ticket.priority === priority)),
  };
}

/**
 * Returns what `buildTicketIndex(tickets, customers)` would, without sorting again. `index` is not mutated.
 * @param {TicketIndex} index
 * @param {{ tickets: Ticket[], customers: Customer[], ticketChanges: object, customerChanges: object }} records the
 *   changes are `{ removed, added }`, since `index` was built
 * @returns {TicketIndex}
 */
export function updateTicketIndex(index, { tickets, customers, ticketChanges, customerChanges }) {
  const customerIds = new Set([...customerChanges.removed, ...customerChanges.added].map(({ id }) => id));
  const customerTickets = customerIds.size > 0 ? tickets.filter(({ customerId }) => customerIds.has(customerId)) : [];
  const removedTickets = [...ticketChanges.removed, ...customerTickets];
  const addedTickets = [...new Set([...ticketChanges.added, ...customerTickets])];
  const changeCount = removedTickets.length + addedTickets.length;
  if (changeCount === 0) return index;
  if (changeCount > MAX_INCREMENTAL_CHANGE_COUNT) return buildTicketIndex(tickets, customers);

  function updateRows(sortOrder) {
    const rows = index[sortOrder].slice();
    const compare = COMPARE_BY_SORT_ORDER[sortOrder];
    for (const ticket of removedTickets) {
      const rowIndex = findSortedIndex(rows, ticket, compare);
      if (rows[rowIndex]?.ticket === ticket) rows.splice(rowIndex, 1);
    }
    for (const ticket of addedTickets) {
      rows.splice(findSortedIndex(rows, ticket, compare), 0, getRow(ticket, getCustomersById(customers)));
    }
    return rows;
  }
  return { updated_desc: updateRows('updated_desc'), priority_desc: updateRows('priority_desc') };
}

/** The id orders unsent tickets, which have no number. */
export function compareByLatestUpdate(first, second) {
  return (
    compareStrings(second.updatedAt, first.updatedAt) ||
    second.number - first.number ||
    compareStrings(first.id, second.id)
  );
}

/** @returns {import('./searchMatches').SearchDetail[]} */
export function listTicketSearchDetails({ description }) {
  return description ? [{ type: 'text', text: description }] : [];
}

function compareByHighestPriority(first, second) {
  const rankDifference = TICKET_PRIORITIES.indexOf(second.priority) - TICKET_PRIORITIES.indexOf(first.priority);
  return rankDifference || compareByLatestUpdate(first, second);
}

/** Binary search for the first row that does not sort before `ticket`. */
function findSortedIndex(rows, ticket, compare) {
  let start = 0;
  let end = rows.length;
  while (start < end) {
    const middle = Math.floor((start + end) / 2);
    if (compare(rows[middle].ticket, ticket) < 0) start = middle + 1;
    else end = middle;
  }
  return start;
}

function getCustomersById(customers) {
  if (!lookupsByCustomerList.has(customers)) lookupsByCustomerList.set(customers, indexById(customers));
  return lookupsByCustomerList.get(customers);
}

function getRow(ticket, customersById) {
  const customer = customersById.get(ticket.customerId);
  const cachedRow = rowsByTicket.get(ticket);
  if (cachedRow && cachedRow.customer === customer) return cachedRow;

  const numberText = ticket.number ? `#${ticket.number}` : '';
  const searchEntry = createSearchEntry([ticket.title, numberText, customer?.name, ticket.description]);
  const row = { id: ticket.id, ticket, customer, searchEntry };
  rowsByTicket.set(ticket, row);
  return row;
}
