import { getLocalInstant } from '../../dev/testing/getLocalInstant';
import { buildVisit, MANAGER, TECHNICIAN } from '../../dev/testing/recordFactories';
import { findConflicts, listBookings } from './availability';

const DAY = { start: '2027-01-12T00:00:00.000Z', end: '2027-01-13T00:00:00.000Z' };

function listBookedTimes(visit, now) {
  return listBookings([visit], DAY, Date.parse(`2027-01-12T${now}Z`)).map(({ startMs, endMs }) =>
    [startMs, endMs].map((instantMs) => new Date(instantMs).toISOString().slice(8, 16)),
  );
}

// The factory plans a visit for 10:00 to 11:00. It sets off at 07:45, arrives at 08:15 and completes at 08:45.
describe('listBookings', () => {
  it('books a scheduled visit as planned', () => {
    expect(listBookedTimes(buildVisit(), '09:00')).toEqual([['12T10:00', '12T11:00']]);
  });

  it('books a completed visit as it took place', () => {
    expect(listBookedTimes(buildVisit({ status: 'completed' }), '09:00')).toEqual([['12T08:15', '12T08:45']]);
  });

  it('does not book a cancelled visit', () => {
    expect(listBookedTimes(buildVisit({ status: 'cancelled' }), '09:00')).toEqual([]);
  });

  it('books a drive up to the planned end', () => {
    expect(listBookedTimes(buildVisit({ status: 'travelling' }), '09:00')).toEqual([['12T07:45', '12T11:00']]);
  });

  it('moves the end while the technician is still travelling after the planned start', () => {
    expect(listBookedTimes(buildVisit({ status: 'travelling' }), '10:20')).toEqual([['12T07:45', '12T11:20']]);
  });

  it('does not book the days up to the plan of a visit that was started early', () => {
    const visit = buildVisit({ status: 'travelling', plannedStart: '2027-01-15T10:00:00.000Z' });

    expect(listBookedTimes(visit, '08:00')).toEqual([['12T07:45', '12T09:00']]);
  });

  it('counts the planned duration from the arrival', () => {
    expect(listBookedTimes(buildVisit({ status: 'on_site' }), '08:20')).toEqual([['12T08:15', '12T09:15']]);
  });

  it('books a visit that has overrun until after the present', () => {
    expect(listBookedTimes(buildVisit({ status: 'on_site' }), '13:00')).toEqual([['12T08:15', '12T13:15']]);
  });

  it('includes a visit that spans the whole day', () => {
    const visit = buildVisit({ plannedStart: '2027-01-11T09:00:00.000Z', plannedEnd: '2027-01-13T17:00:00.000Z' });

    expect(listBookedTimes(visit, '09:00')).toEqual([['11T09:00', '13T17:00']]);
  });

  it('excludes a visit that ends as the day starts', () => {
    expect(listBookedTimes(buildVisit({ plannedStart: '2027-01-11T23:00:00.000Z' }), '09:00')).toEqual([]);
  });
});

describe('findConflicts', () => {
  const plan = {
    technicianId: TECHNICIAN.id,
    plannedStart: getLocalInstant(12, 13),
    plannedEnd: getLocalInstant(12, 15),
  };

  function listConflictIds(visits, options) {
    const nowMs = Date.parse(getLocalInstant(12, 9));
    return findConflicts(visits, plan, { nowMs, ...options }).map(({ visit }) => visit.id);
  }

  it('lists the overlapping visits, earliest first', () => {
    const visits = [
      buildVisit({ id: 'later', plannedStart: getLocalInstant(12, 14, 30) }),
      buildVisit({ id: 'earlier', plannedStart: getLocalInstant(12, 12, 30) }),
    ];

    expect(listConflictIds(visits)).toEqual(['earlier', 'later']);
  });

  it('ignores a visit that only touches the plan', () => {
    expect(listConflictIds([buildVisit({ plannedStart: getLocalInstant(12, 15) })])).toEqual([]);
  });

  it("ignores another technician's visit", () => {
    expect(listConflictIds([buildVisit({ ...plan, technicianId: MANAGER.id })])).toEqual([]);
  });

  it('ignores ignoredVisitIds', () => {
    expect(listConflictIds([buildVisit({ ...plan, id: 'edited' })], { ignoredVisitIds: ['edited'] })).toEqual([]);
  });
});
