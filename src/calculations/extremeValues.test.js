import { calculateWorkTotals, selectWorkItems } from '@waydesk/domain';
import { buildContract, buildCost, buildTicket, buildTimeEntry, buildVisit } from '../../dev/testing/recordFactories';
import { calculateCustomerInsights } from './customerInsights';
import { groupVisitsByDay } from './visitGroups';

// The first and last instants that release 1.0 stored, from an offset on 1 January 1900 or 31 December 2999.
const FIRST_INSTANT = '1899-12-31T23:00:00.000Z';
const LAST_INSTANT = '3000-01-01T00:30:00.000Z';

const TICKET = buildTicket();
const ticketId = TICKET.id;
const RECORDS = {
  tickets: [TICKET],
  contracts: [buildContract({ startDate: '1900-01-01', endDate: '2999-12-31', includedHours: 0 })],
  visits: [
    buildVisit({ id: 'first', status: 'cancelled', plannedStart: FIRST_INSTANT, mileageKm: 2000 }),
    buildVisit({ id: 'last', plannedStart: LAST_INSTANT }),
  ],
  timeEntries: [
    buildTimeEntry({ ticketId, start: FIRST_INSTANT, minutes: 0 }),
    buildTimeEntry({ ticketId, minutes: 578_016_000 }),
    buildTimeEntry({ ticketId, start: LAST_INSTANT, minutes: 60 }),
  ],
  costs: [
    buildCost({ ticketId, quantity: '999999.999', unitPrice: '999999999.9999' }),
    buildCost({ ticketId, quantity: '0.001', unitPrice: '-0', createdAt: FIRST_INSTANT }),
  ],
};

it('calculates insights from extreme stored values', () => {
  expect(calculateCustomerInsights(RECORDS, '2027-01-12', 'XXX')).toMatchObject({
    contractHours: { hours: 9_633_600, overrunHours: 9_633_600 },
    monthCosts: { total: '999999998999900.00' },
  });
});

it('totals a work log of extreme stored values', () => {
  const items = selectWorkItems(RECORDS, { firstDay: '0001-01-01', lastDay: null, userId: null, customerId: null });

  expect(calculateWorkTotals(items, { convertFromKm: (distanceKm) => distanceKm, currency: 'XXX' })).toMatchObject({
    minutes: 578_016_060,
    billableMinutes: 578_016_060,
    distance: 2000,
    costTotal: '999999998999900.00',
  });
});

it('groups visits at the first and last stored instants', () => {
  const groups = groupVisitsByDay(RECORDS.visits, Date.parse('2027-01-12T09:00:00Z'));

  expect(groups.map(({ dayStart }) => dayStart.slice(0, 10))).toEqual(['2027-01-12', '3000-01-01', '1899-12-31']);
});
