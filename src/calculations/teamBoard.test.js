import { getLocalInstant } from '../../dev/testing/getLocalInstant';
import { buildMember, buildNotification, buildVisit, MANAGER, TECHNICIAN } from '../../dev/testing/recordFactories';
import { buildTeamBoard } from './teamBoard';

const FORMER_MEMBER = buildMember({ displayName: 'Bea Lind', removedAt: getLocalInstant(11, 9) });

/** It is 09:00 on 12 January. */
function buildRows({ members = [TECHNICIAN], visits = [], unseenNotifications = [], dayOfMonth = 12 }) {
  const view = { day: new Date(2027, 0, dayOfMonth), nowMs: Date.parse(getLocalInstant(12, 9)), userId: TECHNICIAN.id };
  return buildTeamBoard({ members, visits, unseenNotifications }, view).rows;
}

describe('the rows', () => {
  it('are the user, other technicians, managers, then former members', () => {
    const members = [FORMER_MEMBER, MANAGER, buildMember({ displayName: 'Nico Acosta' }), TECHNICIAN];

    const rows = buildRows({ members, visits: [buildVisit({ technicianId: FORMER_MEMBER.id })] });

    expect(rows.map(({ member }) => member.displayName)).toEqual([
      'Sam Okoro',
      'Nico Acosta',
      'Maya Reyes',
      'Bea Lind',
    ]);
  });

  it('omit a former member without a visit that day', () => {
    expect(buildRows({ members: [FORMER_MEMBER] })).toEqual([]);
  });
});

describe('the activity', () => {
  const laterVisit = buildVisit({ id: 'later', plannedStart: getLocalInstant(12, 15) });
  const missedVisit = buildVisit({ id: 'missed', plannedStart: getLocalInstant(12, 7) });

  function getActivity(visits) {
    const [{ activity }] = buildRows({ visits });
    return [activity.kind, activity.booking?.visit.id];
  }

  it.each(['travelling', 'on_site'])('is %s during such a visit, even after a missed one', (status) => {
    expect(getActivity([missedVisit, buildVisit({ id: 'active', status })])).toEqual([status, 'active']);
  });

  it('is late once a visit should have started', () => {
    expect(getActivity([laterVisit, missedVisit])).toEqual(['late', 'missed']);
  });

  it('is free until the next visit', () => {
    expect(getActivity([buildVisit({ status: 'completed' }), laterVisit])).toEqual(['free', 'later']);
  });

  it('is free on a day without visits', () => {
    expect(getActivity([])).toEqual(['free', undefined]);
  });

  it('is null on another day', () => {
    expect(buildRows({ dayOfMonth: 13 })[0].activity).toBeNull();
  });
});

describe('the unseen notifications', () => {
  const visit = buildVisit({ plannedStart: getLocalInstant(14, 10) });
  const move = buildNotification({ visit, kind: 'visit_moved', previousStart: getLocalInstant(13, 10) });

  it.each([
    ['today', 12, 1],
    ['the day that the visit left', 13, 1],
    ['the day of the visit', 14, 1],
    ['another day', 15, 0],
  ])('of a moved visit on %s', (_name, dayOfMonth, expectedCount) => {
    expect(buildRows({ unseenNotifications: [move], dayOfMonth })[0].unseenNotifications).toHaveLength(expectedCount);
  });
});
