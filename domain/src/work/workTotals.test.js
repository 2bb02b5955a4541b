import { buildContract, buildCost, buildVisit, MANAGER } from '../../../dev/testing/recordFactories.js';
import { buildEntryAt, listWorkLogItems, TICKET } from '../../../dev/testing/workLogItems.js';
import { calculateMemberTotals, calculateWorkTotals } from './workTotals.js';

const FORMAT = { convertFromKm: (distanceKm) => distanceKm, currency: 'USD' };

describe('calculateWorkTotals', () => {
  it('totals time, travel, distance and costs apart, and has no amounts without rates', () => {
    const items = listWorkLogItems({
      timeEntries: [buildEntryAt('11T09:00', 45), buildEntryAt('11T09:35', 30, { billable: false })],
      costs: [buildCost({ ticketId: TICKET.id, quantity: '3', unitPrice: '12.50' })],
      visits: [buildVisit({ status: 'completed', mileageKm: 0.1, returnMileageKm: 0.2 })],
    });

    expect(calculateWorkTotals(items, FORMAT)).toEqual({
      minutes: 75,
      billableMinutes: 45,
      travelMinutes: 30,
      overlapMinutes: 10,
      totalMinutes: 95,
      distance: 0.3,
      costTotal: '37.50',
      labourAmount: null,
      mileageAmount: null,
      unratedMinutes: 45,
      unratedDistance: 0.3,
    });
  });

  it('adds the rounded labour amounts of the rows', () => {
    const timeEntries = [11, 12, 13].map((day) => buildEntryAt(`${day}T09:00`, 50));

    const totals = calculateWorkTotals(listWorkLogItems({ timeEntries, contracts: [buildContract()] }), FORMAT);

    expect(totals.labourAmount).toBe('200.01');
  });

  it('tells how much billable time the labour amount lacks', () => {
    const timeEntries = [buildEntryAt('11T09:00', 20), buildEntryAt('12T09:00', 60)];
    const items = listWorkLogItems({ timeEntries, contracts: [buildContract({ startDate: '2027-01-12' })] });

    expect(calculateWorkTotals(items, FORMAT)).toMatchObject({ labourAmount: '80.00', unratedMinutes: 20 });
  });
});

describe('calculateMemberTotals', () => {
  it('totals each member, by name', () => {
    const items = listWorkLogItems({
      timeEntries: [
        buildEntryAt('11T09:00', 60),
        buildEntryAt('11T09:30', 60),
        buildEntryAt('11T09:30', 45, { userId: MANAGER.id }),
      ],
    });

    expect(calculateMemberTotals(items, FORMAT)).toMatchObject([
      { member: { displayName: 'Maya Reyes' }, minutes: 45, overlapMinutes: 0, totalMinutes: 45 },
      { member: { displayName: 'Sam Okoro' }, minutes: 120, overlapMinutes: 30, totalMinutes: 90 },
    ]);
  });
});
