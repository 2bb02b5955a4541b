import { getLocalInstant } from '../../dev/testing/getLocalInstant';
import { buildVisit } from '../../dev/testing/recordFactories';
import { addDayGroup, groupVisitsByDay } from './visitGroups';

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

function groupWithDay(visits, day) {
  return addDayGroup(groupVisitsByDay(visits, NOW_MS), visits, day);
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
      buildVisit({ id: 'last', plannedStart: getLocalInstant(12, 23, 59), plannedEnd: getLocalInstant(13, 0) }),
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

  it('lists an unfinished visit that is planned to run into today under both days', () => {
    const visits = [
      buildVisit({ id: 'overnight', plannedStart: getLocalInstant(11, 22), plannedEnd: getLocalInstant(12, 2) }),
    ];

    expect(summarizeGroups(visits)).toEqual([
      ['today', 'overnight'],
      ['past', 'overnight'],
    ]);
  });

  it('lists a visit that spans days on each of them', () => {
    const visits = [
      buildVisit({ id: 'long', plannedStart: getLocalInstant(13, 9), plannedEnd: getLocalInstant(15, 17) }),
    ];

    expect(summarizeGroups(visits)).toEqual([['today'], ['later', 'long'], ['later', 'long'], ['later', 'long']]);
  });

  it('repeats a visit that spans years on 31 days, and on the selected day', () => {
    const visits = [buildVisit({ plannedStart: getLocalInstant(12, 9), plannedEnd: '2099-01-12T09:00:00.000Z' })];

    const groups = groupWithDay(visits, '2028-05-01');

    expect(groups.filter((group) => group.visits.length === 1)).toHaveLength(32);
  });

  it('does not repeat a visit on the planned days after its completion', () => {
    const visits = [buildVisitOn(12, 8, 'completed', { id: 'visit', plannedEnd: getLocalInstant(14, 17) })];

    expect(summarizeGroups(visits)).toEqual([['today', 'visit']]);
  });

  it('does not repeat a visit that was started early on the days up to its plan', () => {
    const visits = [buildVisitOn(12, 8, 'on_site', { id: 'visit', plannedStart: getLocalInstant(15, 10) })];

    expect(summarizeGroups(visits)).toEqual([['today', 'visit']]);
  });

  it('gives the selected day a group without visits', () => {
    expect(groupWithDay([], '2027-01-20')[1]).toMatchObject({
      dayStart: getLocalInstant(20, 0),
      visits: [],
    });
  });

  it.each([
    ['2027-01-15', [12, 14, 15, 16, 10, 8]],
    ['2027-01-17', [12, 14, 16, 17, 10, 8]],
    ['2027-01-09', [12, 14, 16, 10, 9, 8]],
  ])('puts the group of the selected day %s in order', (day, expectedDates) => {
    const pastVisits = [8, 10].map((date) => buildVisitOn(date, 9, 'completed'));
    const laterVisits = [14, 16].map((date) => buildVisit({ plannedStart: getLocalInstant(date, 9) }));

    const groups = groupWithDay([...pastVisits, ...laterVisits], day);

    expect(groups.map(({ dayStart }) => new Date(dayStart).getDate())).toEqual(expectedDates);
  });

  it('keeps the same groups when the selected day has its own already', () => {
    const visits = [buildVisit({ plannedStart: getLocalInstant(14, 9) })];
    const groups = groupVisitsByDay(visits, NOW_MS);

    expect(addDayGroup(groups, visits, '2027-01-14')).toBe(groups);
  });

  it('also lists an overdue visit under its own day while that is selected', () => {
    const groups = groupWithDay([buildVisit({ plannedStart: getLocalInstant(8, 10) })], '2027-01-08');

    expect(groups.map(({ kind, visits }) => [kind, visits.length])).toEqual([
      ['today', 0],
      ['overdue', 1],
      ['past', 1],
    ]);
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
