import { getLocalInstant } from '../../dev/testing/getLocalInstant';
import { buildVisit } from '../../dev/testing/recordFactories';
import { groupVisitsByDay } from './visitGroups';

const NOW_MS = Date.parse(getLocalInstant(12, 9));

function summarizeGroups(visits, nowMs = NOW_MS) {
  return groupVisitsByDay(visits, nowMs).map((group) => [group.kind, ...group.visits.map((visit) => visit.id)]);
}

describe('groupVisitsByDay', () => {
  it('orders today, overdue, later days, then past days with the newest first', () => {
    const visits = [
      buildVisit({ id: 'lastWeek', plannedStart: getLocalInstant(5, 10), status: 'cancelled' }),
      buildVisit({ id: 'friday', plannedStart: getLocalInstant(15, 10) }),
      buildVisit({ id: 'yesterday', plannedStart: getLocalInstant(11, 10), status: 'completed' }),
      buildVisit({ id: 'missed', plannedStart: getLocalInstant(8, 10) }),
      buildVisit({ id: 'tomorrow', plannedStart: getLocalInstant(13, 10) }),
      buildVisit({ id: 'today', plannedStart: getLocalInstant(12, 10) }),
    ];

    expect(summarizeGroups(visits)).toEqual([
      ['today', 'today'],
      ['overdue', 'missed'],
      ['later', 'tomorrow'],
      ['later', 'friday'],
      ['past', 'yesterday'],
      ['past', 'lastWeek'],
    ]);
  });

  it("orders a past day's visits by start", () => {
    const visits = [
      buildVisit({ id: 'afternoon', plannedStart: getLocalInstant(11, 15), status: 'completed' }),
      buildVisit({ id: 'morning', plannedStart: getLocalInstant(11, 8), status: 'completed' }),
    ];

    expect(summarizeGroups(visits)).toEqual([['today'], ['past', 'morning', 'afternoon']]);
  });

  it('splits days at local midnight', () => {
    const visits = [
      buildVisit({ id: 'first', plannedStart: getLocalInstant(12, 0) }),
      buildVisit({ id: 'last', plannedStart: getLocalInstant(12, 23, 59) }),
      buildVisit({ id: 'next', plannedStart: getLocalInstant(13, 0) }),
    ];

    expect(summarizeGroups(visits)).toEqual([
      ['today', 'first', 'last'],
      ['later', 'next'],
    ]);
  });

  it.each(['scheduled', 'travelling', 'on_site'])('lists a %s visit from an earlier day as overdue', (status) => {
    const visits = [buildVisit({ id: 'visit', plannedStart: getLocalInstant(11, 10), status })];

    expect(summarizeGroups(visits)).toEqual([['today'], ['overdue', 'visit']]);
  });

  it('lists an unfinished visit that is planned to run into today under today', () => {
    const visits = [
      buildVisit({ id: 'overnight', plannedStart: getLocalInstant(11, 22), plannedEnd: getLocalInstant(12, 2) }),
    ];

    expect(summarizeGroups(visits)).toEqual([['today', 'overnight']]);
  });

  it('totals outbound, return and cancelled mileage without floating-point error', () => {
    const plannedStart = getLocalInstant(12, 10);
    const visits = [
      buildVisit({ plannedStart, status: 'completed', mileageKm: 0.1, returnMileageKm: 0.2 }),
      buildVisit({ plannedStart, status: 'cancelled', mileageKm: 4.1 }),
    ];

    expect(groupVisitsByDay(visits, NOW_MS)[0].mileageKm).toBe(4.4);
  });
});
