import { buildCustomer, buildTicket, CUSTOMER } from '../../dev/testing/recordFactories';
import { createSearchQuery } from './search';
import { countFilterCriteria, DEFAULT_TICKET_FILTER, filterTickets } from './ticketFilter';
import { buildTicketIndex } from './ticketIndex';

const USER_ID = 'user-1';

/** Numbers the tickets from 1, unless they have a number, and returns the numbers that match. */
function findNumbers(ticketFields, { searchText = '', customers = [CUSTOMER], ...filter } = {}) {
  const tickets = ticketFields.map((fields, index) => buildTicket({ number: index + 1, ...fields }));
  return findRows(buildTicketIndex(tickets, customers), { searchText, ...filter }).map(({ ticket }) => ticket.number);
}

function findRows(index, { searchText = '', justAddedId, ...filter }) {
  const query = createSearchQuery(searchText);
  return filterTickets(index, { filter: { ...DEFAULT_TICKET_FILTER, ...filter }, query, userId: USER_ID, justAddedId });
}

function buildUpdatedAt(localTime) {
  return { updatedAt: new Date(localTime).toISOString() };
}

describe('search', () => {
  it('finds "Catégorie" for "catego"', () => {
    expect(findNumbers([{ title: 'Catégorie' }, { title: 'Printer' }], { searchText: 'catego' })).toEqual([1]);
  });

  it('ignores case, accents and extra spaces in the search text', () => {
    expect(findNumbers([{ title: 'Cafe router' }], { searchText: '  CAFÉ   Router ' })).toEqual([1]);
  });

  it.each(['1042', '#1042', '# 1042'])('finds ticket 1042 for "%s"', (searchText) => {
    expect(findNumbers([{ number: 1042 }, { number: 7 }], { searchText })).toEqual([1042]);
  });

  it('lists the ticket with exactly the typed number first', () => {
    expect(findNumbers([{ number: 12 }, { number: 120 }, { number: 512 }], { searchText: '12' })).toEqual([
      12, 512, 120,
    ]);
  });

  it('matches words from the title and the customer name in any order', () => {
    const bakery = buildCustomer({ name: 'Kiln Bakery' });
    const tickets = [{ title: 'Printer offline' }, { title: 'Printer offline', customerId: bakery.id }];

    expect(findNumbers(tickets, { searchText: 'kiln printer', customers: [CUSTOMER, bakery] })).toEqual([2]);
  });

  it('treats regular expression characters as text', () => {
    expect(findNumbers([{ title: 'Drive (C:) full' }, { title: 'Slow' }], { searchText: '(c:' })).toEqual([1]);
  });

  it('does not match a pending ticket by the word "null"', () => {
    expect(findNumbers([{ number: null }], { searchText: 'null' })).toEqual([]);
  });

  it('uses the new name of a renamed customer', () => {
    const tickets = [buildTicket()];
    buildTicketIndex(tickets, [CUSTOMER]);

    const index = buildTicketIndex(tickets, [{ ...CUSTOMER, name: 'Pier Clinic' }]);

    expect(findRows(index, { searchText: 'pier' })).toHaveLength(1);
  });

  it('finds a serial number in the description', () => {
    expect(findNumbers([{ description: 'S/N: CN-4X7 991' }, {}], { searchText: 'cn4x7991' })).toEqual([1]);
  });

  it('matches "#2" only where the number sign precedes the 2', () => {
    const tickets = [{ description: '2 printers' }, {}, { description: 'Same as #2' }];

    expect(findNumbers(tickets, { searchText: '#2' })).toEqual([2, 3]);
  });
});

describe('a ticket that the filter hides', () => {
  const hiddenTicket = buildTicket({ number: 2, status: 'closed' });
  const shownTicket = buildTicket({ number: 20, status: 'open' });
  const index = buildTicketIndex([hiddenTicket, shownTicket], [CUSTOMER]);

  function findMarks(options) {
    return findRows(index, { statuses: ['open'], ...options }).map(({ ticket, mark }) => [ticket.number, mark]);
  }

  it.each(['#2', '2', '＃２'])('comes first, marked, for "%s"', (searchText) => {
    expect(findMarks({ searchText })).toEqual([
      [2, 'outsideFilters'],
      [20, undefined],
    ]);
  });

  it('comes first, marked, when it was just added', () => {
    expect(findMarks({ justAddedId: hiddenTicket.id })).toEqual([
      [2, 'outsideFilters'],
      [20, undefined],
    ]);
  });

  it('stays hidden from a search for another ticket after it was added', () => {
    expect(findMarks({ justAddedId: hiddenTicket.id, searchText: '#20' })).toEqual([[20, undefined]]);
  });
});

describe('criteria', () => {
  it('keeps any of the chosen statuses', () => {
    const tickets = [{ status: 'new' }, { status: 'resolved' }, { status: 'open' }];

    expect(findNumbers(tickets, { statuses: ['new', 'open'] })).toEqual([3, 1]);
  });

  it('requires every criterion at once', () => {
    const tickets = [
      { status: 'open', priority: 'high' },
      { status: 'open', priority: 'low' },
      { status: 'new', priority: 'high' },
    ];

    expect(findNumbers(tickets, { statuses: ['open'], priorities: ['high'] })).toEqual([1]);
  });

  it.each([
    ['me', 1],
    ['user-2', 2],
    ['unassigned', 3],
  ])('keeps only the tickets of assignee %j', (assignee, expectedNumber) => {
    const tickets = [{ assigneeId: USER_ID }, { assigneeId: 'user-2' }, { assigneeId: null }];

    expect(findNumbers(tickets, { assignee })).toEqual([expectedNumber]);
  });

  it('keeps only the tickets of customerId', () => {
    expect(findNumbers([{ customerId: 'other' }, {}], { customerId: CUSTOMER.id })).toEqual([2]);
  });

  it('includes both local end days of the updated range', () => {
    const localTimes = ['2027-01-04T23:59:59.999', '2027-01-05T00:00', '2027-01-07T23:59:59.999', '2027-01-08T00:00'];

    expect(findNumbers(localTimes.map(buildUpdatedAt), { from: '2027-01-05', to: '2027-01-07' })).toEqual([3, 2]);
  });

  it('counts a date range once and the sort order not at all', () => {
    const filter = { ...DEFAULT_TICKET_FILTER, from: '2027-01-05', to: '2027-01-07', sort: 'priority_desc' };

    expect(countFilterCriteria(filter)).toBe(1);
  });
});

describe('sort order', () => {
  const tickets = [
    { priority: 'urgent', ...buildUpdatedAt('2027-01-05T09:00') },
    { priority: 'low', ...buildUpdatedAt('2027-01-08T09:00') },
    { priority: 'high', ...buildUpdatedAt('2027-01-07T09:00') },
    { priority: 'high', ...buildUpdatedAt('2027-01-06T09:00') },
  ];

  it('lists the latest update first for updated_desc', () => {
    expect(findNumbers(tickets)).toEqual([2, 3, 4, 1]);
  });

  it('lists the highest priority first, then the latest update, for priority_desc', () => {
    expect(findNumbers(tickets, { sort: 'priority_desc' })).toEqual([1, 3, 4, 2]);
  });
});
