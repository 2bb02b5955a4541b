import {
  buildCost,
  buildTicket,
  buildTimeEntry,
  buildVisit,
  MANAGER,
  TECHNICIAN,
} from '../../../dev/testing/recordFactories.js';
import { addPeriodsToDay, getPeriod, selectWorkItems } from './workLog.js';

const TICKET = buildTicket();
const ticketId = TICKET.id;

function selectItems(records, filter) {
  return selectWorkItems(
    { tickets: [TICKET], visits: [], timeEntries: [], costs: [], ...records },
    { firstDay: '2027-01-11', lastDay: '2027-01-17', userId: null, customerId: null, ...filter },
  );
}

describe('getPeriod', () => {
  it.each([
    ['week', 1, { firstDay: '2026-12-28', lastDay: '2027-01-03' }],
    ['week', 0, { firstDay: '2026-12-27', lastDay: '2027-01-02' }],
    ['month', 1, { firstDay: '2027-01-01', lastDay: '2027-01-31' }],
  ])('returns the %s of 1 January 2027 with weekStartsOn %i', (unit, weekStartsOn, expectedPeriod) => {
    expect(getPeriod(unit, '2027-01-01', weekStartsOn)).toEqual(expectedPeriod);
  });
});

describe('addPeriodsToDay', () => {
  it('does not skip February from 31 March', () => {
    expect(addPeriodsToDay('month', '2027-03-31', -1)).toBe('2027-02-28');
  });
});

describe('selectWorkItems', () => {
  it('lists the outbound and the return trip of a visit', () => {
    const visits = [buildVisit({ status: 'completed', mileageKm: 12.3, returnMileageKm: 11 })];

    expect(selectItems({ visits })).toMatchObject([
      { kind: 'returnTrip', distanceKm: 11 },
      { kind: 'trip', distanceKm: 12.3 },
    ]);
  });

  it("counts a cancelled visit's mileage", () => {
    const visits = [buildVisit({ status: 'cancelled', travelStartedAt: '2027-01-12T07:45:00.000Z', mileageKm: 4.2 })];

    expect(selectItems({ visits })).toMatchObject([{ distanceKm: 4.2 }]);
  });

  it("dates a cancelled visit's return trip by when the work stopped", () => {
    const times = { travelStartedAt: '2027-01-11T22:00:00.000Z', stoppedAt: '2027-01-12T01:00:00.000Z' };
    const visits = [buildVisit({ status: 'cancelled', ...times, returnMileageKm: 4.2 })];

    expect(selectItems({ visits })).toMatchObject([
      { kind: 'returnTrip', occurredAt: '2027-01-12T01:00:00.000Z' },
      { kind: 'trip' },
    ]);
  });

  it.each([
    ['a', 'b'],
    ['b', 'a'],
  ])('orders items of the same instant by their content, with the ids %s and %s', (firstId, secondId) => {
    const timeEntries = [
      buildTimeEntry({ id: firstId, ticketId, minutes: 15 }),
      buildTimeEntry({ id: secondId, ticketId, minutes: 45 }),
    ];

    expect(selectItems({ timeEntries })).toMatchObject([{ minutes: 45 }, { minutes: 15 }]);
  });

  it('lists the travel time of a drive without mileage', () => {
    expect(selectItems({ visits: [buildVisit({ status: 'completed' })] })).toMatchObject([
      { kind: 'trip', distanceKm: 0, travelMinutes: 30 },
    ]);
  });

  it('ends the travel time of a visit that was cancelled on the way when the drive stopped', () => {
    const times = { travelStartedAt: '2027-01-12T07:45:00.000Z', stoppedAt: '2027-01-12T07:57:00.000Z' };

    expect(selectItems({ visits: [buildVisit({ status: 'cancelled', ...times })] })).toMatchObject([
      { travelMinutes: 12 },
    ]);
  });

  it.each([
    ['is under way', { status: 'travelling' }],
    ['was cancelled before its start', { status: 'cancelled' }],
    ['took seconds', { status: 'on_site', arrivedAt: '2027-01-12T07:45:20.000Z' }],
  ])('lists no trip without mileage that %s', (_, fields) => {
    expect(selectItems({ visits: [buildVisit(fields)] })).toEqual([]);
  });

  it('dates a trip by its start and not by the plan', () => {
    const visits = [buildVisit({ status: 'completed', plannedStart: '2027-01-04T10:00:00.000Z', mileageKm: 3 })];

    expect(selectItems({ visits })).toMatchObject([{ occurredAt: '2027-01-12T07:45:00.000Z' }]);
  });

  it("keeps only the chosen member's time, costs and trips", () => {
    const records = {
      timeEntries: [buildTimeEntry({ ticketId }), buildTimeEntry({ ticketId, userId: MANAGER.id })],
      costs: [buildCost({ ticketId, userId: MANAGER.id })],
      visits: [buildVisit({ status: 'completed', technicianId: MANAGER.id, mileageKm: 3 })],
    };

    expect(selectItems(records, { userId: TECHNICIAN.id })).toMatchObject([{ kind: 'time', userId: TECHNICIAN.id }]);
  });

  it("finds a customer's time through a visit without a ticket", () => {
    const visit = buildVisit({ customerId: 'other-customer' });
    const timeEntries = [buildTimeEntry({ ticketId }), buildTimeEntry({ visitId: visit.id, minutes: 45 })];

    expect(selectItems({ visits: [visit], timeEntries }, { customerId: 'other-customer' })).toMatchObject([
      { minutes: 45 },
    ]);
  });

  it('keeps time whose visit is no longer on the phone', () => {
    expect(selectItems({ timeEntries: [buildTimeEntry({ visitId: 'deleted-visit' })] })).toHaveLength(1);
  });
});
