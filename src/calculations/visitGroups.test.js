import { getLocalInstant } from '../../dev/testing/getLocalInstant';
import { buildVisit } from '../../dev/testing/recordFactories';
import { groupVisitsByDay } from './visitGroups';

const NOW_MS = Date.parse(getLocalInstant(12, 9));

/** Builds a visit of `status` whose steps were taken at `hours` on `day` of January. */
function buildVisitOn(day, hours, status, fields) {
  const start = getLocalInstant(day, hours);
  const visit = buildVisit({ status, plannedStart: start, ...fields });
  const stepFields = ['travelStartedAt', 'arrivedAt', 'completedAt'].filter((field) => visit[field]);
  return { ...visit, ...Object.fromEntries(stepFields.map((field) => [field, start])), ...fields };
}

function listDistances(visits) {
  return groupVisitsByDay(visits, NOW_MS).map(({ kind, trips }) => [kind, ...trips.map((trip) => trip.distanceKm)]);
}

function summarizeGroups(visits, nowMs = NOW_MS) {
  return groupVisitsByDay(visits, nowMs).map((group) => [group.kind, ...group.visits.map((visit) => visit.id)]);
}

describe('groupVisitsByDay', () => {
  it('orders today, overdue, later days, then past days with the newest first', () => {
    const visits = [
      buildVisit({ id: 'lastWeek', plannedStart: getLocalInstant(5, 10), status: 'cancelled' }),
      buildVisit({ id: 'friday', plannedStart: getLocalInstant(15, 10) }),
      buildVisitOn(11, 10, 'completed', { id: 'yesterday' }),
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
      buildVisitOn(11, 15, 'completed', { id: 'afternoon' }),
      buildVisitOn(11, 8, 'completed', { id: 'morning' }),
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
    const visits = [buildVisitOn(11, 10, status, { id: 'visit' })];

    expect(summarizeGroups(visits)).toEqual([['today'], ['overdue', 'visit']]);
  });

  it('lists an unfinished visit that is planned to run into today under today', () => {
    const visits = [
      buildVisit({ id: 'overnight', plannedStart: getLocalInstant(11, 22), plannedEnd: getLocalInstant(12, 2) }),
    ];

    expect(summarizeGroups(visits)).toEqual([['today', 'overnight']]);
  });

  it.each(['travelling', 'on_site', 'completed'])(
    "lists yesterday's visit under today once it is %s today",
    (status) => {
      const visits = [buildVisitOn(12, 8, status, { id: 'visit', plannedStart: getLocalInstant(11, 10) })];

      expect(summarizeGroups(visits)).toEqual([['today', 'visit']]);
    },
  );

  it('lists a visit that was done early under that day', () => {
    const visits = [buildVisitOn(11, 8, 'completed', { id: 'visit', plannedStart: getLocalInstant(15, 10) })];

    expect(groupVisitsByDay(visits, NOW_MS)[1]).toMatchObject({ kind: 'past', dayStart: getLocalInstant(11, 0) });
  });

  it("orders a visit from another day by its arrival, among the planned starts of the day's own visits", () => {
    const visits = [
      buildVisitOn(12, 8, 'completed', { id: 'late', plannedStart: getLocalInstant(11, 10) }),
      buildVisitOn(12, 9, 'completed', { id: 'first', plannedStart: getLocalInstant(12, 7) }),
      buildVisitOn(12, 11, 'scheduled', { id: 'last' }),
    ];

    expect(summarizeGroups(visits)).toEqual([['today', 'first', 'late', 'last']]);
  });

  it('gives a day its outbound, return and cancelled trips', () => {
    const visits = [
      buildVisitOn(12, 7, 'completed', { mileageKm: 0.1, returnMileageKm: 0.2 }),
      buildVisitOn(12, 8, 'cancelled', { mileageKm: 4.1 }),
    ];

    expect(listDistances(visits)).toEqual([['today', 0.1, 0.2, 4.1]]);
  });

  it('counts a return trip after midnight on the next day, as the work log does', () => {
    const completedAt = getLocalInstant(12, 1);
    const visits = [buildVisitOn(11, 23, 'completed', { completedAt, mileageKm: 12.3, returnMileageKm: 11 })];

    expect(listDistances(visits)).toEqual([
      ['today', 11],
      ['past', 12.3],
    ]);
  });
});
