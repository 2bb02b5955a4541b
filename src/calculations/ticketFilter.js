import { endOfDay, parseISO } from 'date-fns';
import { createSearchPredicate, normalizeSearchText } from './searchText';

/**
 * @typedef {object} TicketFilter
 * @property {string[]} statuses empty for every status
 * @property {string[]} priorities empty for every priority
 * @property {'me'|'any'} assignee
 * @property {string|null} customerId
 * @property {string|null} from first local day of the updated range, as `YYYY-MM-DD`
 * @property {string|null} to last local day of the updated range
 * @property {'updated_desc'|'priority_desc'} sort
 */

/** @type {TicketFilter} */
export const DEFAULT_TICKET_FILTER = {
  statuses: [],
  priorities: [],
  assignee: 'any',
  customerId: null,
  from: null,
  to: null,
  sort: 'updated_desc',
};

/** The sort order hides no ticket, so it is not a criterion. */
export function countFilterCriteria({ statuses, priorities, assignee, customerId, from, to }) {
  return [statuses.length > 0, priorities.length > 0, assignee === 'me', customerId, from || to].filter(Boolean).length;
}

export function clearFilterCriteria({ sort }) {
  return { ...DEFAULT_TICKET_FILTER, sort };
}

/**
 * Every word of `searchText` must occur in the number, title or customer name.
 * @param {import('./ticketIndex').TicketIndex} index
 * @param {{ filter: TicketFilter, searchText: string, userId: string }} query
 * @returns {import('./ticketIndex').TicketRow[]} in the filter's order, after a ticket whose number was typed in full
 */
export function filterTickets(index, { filter, searchText, userId }) {
  const matchesSearch = createSearchPredicate(searchText);
  const matchesFilter = createFilterPredicate(filter, userId);
  const rows = index[filter.sort].filter((row) => matchesFilter(row.ticket) && matchesSearch(row.searchKey));
  return moveNumberMatchFirst(rows, normalizeSearchText(searchText));
}

function createFilterPredicate({ statuses, priorities, assignee, customerId, from, to }, userId) {
  const earliestUpdate = from && parseISO(from).toISOString();
  const latestUpdate = to && endOfDay(parseISO(to)).toISOString();
  return (ticket) =>
    (statuses.length === 0 || statuses.includes(ticket.status)) &&
    (priorities.length === 0 || priorities.includes(ticket.priority)) &&
    (assignee === 'any' || ticket.assigneeId === userId) &&
    (!customerId || ticket.customerId === customerId) &&
    (!earliestUpdate || ticket.updatedAt >= earliestUpdate) &&
    (!latestUpdate || ticket.updatedAt <= latestUpdate);
}

function moveNumberMatchFirst(rows, searchKey) {
  const digits = /^#? ?(\d+)$/.exec(searchKey)?.[1];
  const numberMatch = digits && rows.find(({ ticket }) => ticket.number === Number(digits));
  return numberMatch ? [numberMatch, ...rows.filter((row) => row !== numberMatch)] : rows;
}
