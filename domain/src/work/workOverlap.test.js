import { buildTicket, buildVisit, CUSTOMER, MANAGER } from '../../../dev/testing/recordFactories.js';
import { buildEntryAt, listWorkLogItems, TICKET } from '../../../dev/testing/workLogItems.js';

function listOverlaps(records, filter) {
  return listWorkLogItems(records, filter).map(({ overlapMinutes }) => overlapMinutes);
}

it.each([
  ['an entry that follows another', [buildEntryAt('11T09:00', 60), buildEntryAt('11T10:00', 60)], [0, 0]],
  ['an entry that starts during another', [buildEntryAt('11T09:00', 60), buildEntryAt('11T09:40', 60)], [0, 20]],
  ['three equal entries', [1, 2, 3].map(() => buildEntryAt('11T09:00', 60)), [0, 60, 60]],
  [
    'two entries within a long one',
    [buildEntryAt('11T09:00', 240), buildEntryAt('11T10:00', 30), buildEntryAt('11T12:45', 30)],
    [0, 30, 15],
  ],
  [
    'two people on one job',
    [buildEntryAt('11T09:00', 60), buildEntryAt('11T09:00', 60, { userId: MANAGER.id })],
    [0, 0],
  ],
  [
    'an entry that starts before another with a break has ended',
    [buildEntryAt('11T09:00', 210, { breakMinutes: 30 }), buildEntryAt('11T12:50', 30)],
    [0, 10],
  ],
  ['two equal entries with a break', [1, 2].map(() => buildEntryAt('11T09:00', 210, { breakMinutes: 30 })), [0, 210]],
  [
    'less than a minute',
    [buildEntryAt('11T09:00', 60, { start: '2027-01-11T09:00:50.000Z' }), buildEntryAt('11T10:00', 60)],
    [0, 0],
  ],
])('finds the overlap of %s', (_, timeEntries, expectedMinutes) => {
  expect(listOverlaps({ timeEntries })).toEqual(expectedMinutes);
});

it('finds time that was logged during a drive', () => {
  const records = { visits: [buildVisit({ status: 'completed' })], timeEntries: [buildEntryAt('12T08:00', 45)] };

  expect(listOverlaps(records)).toEqual([0, 15]);
});

it('finds an overlap with an entry that began before the period', () => {
  expect(listOverlaps({ timeEntries: [buildEntryAt('10T23:00', 120), buildEntryAt('11T00:30', 60)] })).toEqual([30]);
});

it('finds an overlap with the entry of a visit that was left open for days', () => {
  expect(listOverlaps({ timeEntries: [buildEntryAt('07T09:00', 5790), buildEntryAt('11T09:00', 60)] })).toEqual([30]);
});

it('finds an overlap with a drive that began before the period', () => {
  const times = { travelStartedAt: '2027-01-10T23:30:00.000Z', arrivedAt: '2027-01-11T00:40:00.000Z' };
  const records = {
    visits: [buildVisit({ status: 'on_site', ...times })],
    timeEntries: [buildEntryAt('11T00:30', 60)],
  };

  expect(listOverlaps(records)).toEqual([10]);
});

it('finds an overlap with the work for a customer that is filtered out', () => {
  const otherTicket = buildTicket({ customerId: 'other-customer' });
  const timeEntries = [buildEntryAt('11T09:00', 60, { ticketId: otherTicket.id }), buildEntryAt('11T09:40', 60)];

  expect(listOverlaps({ tickets: [TICKET, otherTicket], timeEntries }, { customerId: CUSTOMER.id })).toEqual([20]);
});
