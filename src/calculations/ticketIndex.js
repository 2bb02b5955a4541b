import { compareStrings, indexById, TICKET_PRIORITIES } from '@waydesk/domain';
import { createSearchEntry } from './search';

/** @import { Customer, Ticket } from '@services/api/recordTypes' */

/**
 * @typedef {{ id: string, ticket: Ticket, customer?: Customer, searchEntry: import('./search').SearchEntry }} TicketRow
 * @typedef {{ updated_desc: TicketRow[], priority_desc: TicketRow[] }} TicketIndex every ticket, in each sort order
 */

// An unchanged record keeps its identity, so a rebuild after one edit computes one search key.
const rowsByTicket = new WeakMap();

/**
 * Sorts once and keeps the search keys, so that a search or a filter change is a single pass.
 * @param {Ticket[]} tickets
 * @param {Customer[]} customers
 * @returns {TicketIndex}
 */
export function buildTicketIndex(tickets, customers) {
  const customersById = indexById(customers);
  const rows = [...tickets].sort(compareByLatestUpdate).map((ticket) => getRow(ticket, customersById));
  const descendingPriorities = [...TICKET_PRIORITIES].reverse();
  return {
    updated_desc: rows,
    priority_desc: descendingPriorities.flatMap((priority) => rows.filter((row) => row.ticket.priority === priority)),
  };
}

export function compareByLatestUpdate(first, second) {
  return compareStrings(second.updatedAt, first.updatedAt) || second.number - first.number;
}

/** @returns {import('./searchMatches').SearchDetail[]} */
export function listTicketSearchDetails({ description }) {
  return description ? [{ type: 'text', text: description }] : [];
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
