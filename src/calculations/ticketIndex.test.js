import { buildCustomer, buildTicket } from '../../dev/testing/recordFactories';
import { buildTicketIndex, updateTicketIndex } from './ticketIndex';

const CUSTOMER = buildCustomer({ name: 'Harbor Dental' });
const NO_CHANGES = { removed: [], added: [] };

function buildTicketOfHour(hour, fields) {
  const updatedAt = `2027-01-12T0${hour}:00:00.000Z`;
  return buildTicket({ number: hour, customerId: CUSTOMER.id, updatedAt, ...fields });
}

const TICKETS = [buildTicketOfHour(1, { priority: 'high' }), buildTicketOfHour(3), buildTicketOfHour(5)];

function applyChanges({ removed = [], added = [], customer = CUSTOMER }, previousTickets = TICKETS) {
  return updateTicketIndex(buildTicketIndex(previousTickets, [CUSTOMER]), {
    tickets: [...previousTickets.filter((ticket) => !removed.includes(ticket)), ...added],
    customers: [customer],
    ticketChanges: { removed, added },
    customerChanges: customer === CUSTOMER ? NO_CHANGES : { removed: [CUSTOMER], added: [customer] },
  });
}

function listNumbers(rows) {
  return rows.map(({ ticket }) => ticket.number);
}

it('inserts a new ticket in both sort orders', () => {
  const index = applyChanges({ added: [buildTicketOfHour(4)] });

  expect(listNumbers(index.updated_desc)).toEqual([5, 4, 3, 1]);
  expect(listNumbers(index.priority_desc)).toEqual([1, 5, 4, 3]);
});

it('moves an edited ticket', () => {
  const editedTicket = { ...TICKETS[1], priority: 'urgent', updatedAt: '2027-01-12T09:00:00.000Z' };

  const index = applyChanges({ removed: [TICKETS[1]], added: [editedTicket] });

  expect(listNumbers(index.updated_desc)).toEqual([3, 5, 1]);
  expect(listNumbers(index.priority_desc)).toEqual([3, 1, 5]);
});

it.each([
  [0, 'b'],
  [1, 'a'],
])('removes ticket %i of two unsent ones with the same time', (removedIndex, expectedId) => {
  const tickets = ['a', 'b'].map((id) => buildTicketOfHour(1, { id, number: null }));

  const index = applyChanges({ removed: [tickets[removedIndex]] }, tickets);

  expect(index.updated_desc).toMatchObject([{ id: expectedId }]);
});

it('lists each ticket once under a renamed customer, also one that arrives with the name', () => {
  const index = applyChanges({ added: [buildTicketOfHour(4)], customer: { ...CUSTOMER, name: 'Pier Clinic' } });

  expect(index.updated_desc.map(({ customer }) => customer.name)).toEqual(Array(4).fill('Pier Clinic'));
});
