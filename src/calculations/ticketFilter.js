import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { moveToFront } from './moveToFront';
import { findMatchingRows } from './search';

/**
 * @typedef {object} TicketFilter
 * @property {string[]} statuses empty for every status
 * @property {string[]} priorities empty for every priority
 * @property {'any'|'me'|'unassigned'|string} assignee any other value is a colleague's user id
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

/** @returns {string|null} the user id of the colleague that the filter names */
export function getFilteredColleagueId({ assignee }) {
  return ['any', 'me', 'unassigned'].includes(assignee) ? null : assignee;
}

/** The sort order hides no ticket, so it is not a criterion. */
export function countFilterCriteria({ statuses, priorities, assignee, customerId, from, to }) {
  return [statuses.length > 0, priorities.length > 0, assignee !== 'any', customerId, from || to].filter(Boolean)
    .length;
}

export function clearFilterCriteria({ sort }) {
  return { ...DEFAULT_TICKET_FILTER, sort };
}

/**
 * Every word of `query` must occur in the number, title, customer name or description.
 * A ticket whose number was typed in full comes first, and so does `justAddedId` while there is no search. The filter
 * does not hide either, and the row's `mark` says why it is there.
 * @param {import('./ticketIndex').TicketIndex} index
 * @param {{ filter: TicketFilter, query: import('./search').SearchQuery, userId: string, justAddedId?: string }} options
 * @returns {(import('./ticketIndex').TicketRow & { mark?: 'outsideFilters'|'justAdded' })[]} in the filter's order
 */
export function filterTickets(index, { filter, query, userId, justAddedId }) {
  const matchesFilter = createFilterPredicate(filter, userId);
  const [, numberSign, digits] = /^(#?) ?(\d+)$/.exec(query.text) ?? [];
  const allRows = index[filter.sort];
  let rows = findMatchingRows(allRows, query);
  if (countFilterCriteria(filter) > 0) rows = rows.filter((row) => matchesFilter(row.ticket));
  if (numberSign) rows = rows.filter((row) => mentionsText(row, `#${digits}`));

  function showFirst(row, mark) {
    return row ? moveToFront(rows, { ...row, mark: matchesFilter(row.ticket) ? mark : 'outsideFilters' }) : rows;
  }
  if (digits) return showFirst(allRows.find(({ ticket }) => ticket.number === Number(digits)));
  if (justAddedId && query.words.length === 0) {
    const addedRow = allRows.find(({ id }) => id === justAddedId);
    return showFirst(addedRow, 'justAdded');
  }
  return rows;
}

function createFilterPredicate({ statuses, priorities, assignee, customerId, from, to }, userId) {
  const assigneeId = assignee === 'me' ? userId : getFilteredColleagueId({ assignee });
  const earliestUpdate = from && parseISO(from).toISOString();
  const latestUpdate = to && endOfDay(parseISO(to)).toISOString();
  return (ticket) =>
    (statuses.length === 0 || statuses.includes(ticket.status)) &&
    (priorities.length === 0 || priorities.includes(ticket.priority)) &&
    (assignee === 'any' || ticket.assigneeId === assigneeId) &&
    (!customerId || ticket.customerId === customerId) &&
    (!earliestUpdate || ticket.updatedAt >= earliestUpdate) &&
    (!latestUpdate || ticket.updatedAt <= latestUpdate);
}

/** Search ignores punctuation, so "#2" alone would match every description that has a 2. */
function mentionsText({ searchEntry }, text) {
  return searchEntry.texts.some((entryText) => entryText?.includes(text));
}
