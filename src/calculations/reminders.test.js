import { buildVisit, MANAGER, TECHNICIAN } from '../../dev/testing/recordFactories';
import { listExpectedReminders } from './reminders';

const NOW_MS = Date.parse('2027-01-12T09:00:00.000Z');
const DAY_MS = 86_400_000;

function listTriggers(visits) {
  return listExpectedReminders(visits, { technicianId: TECHNICIAN.id, nowMs: NOW_MS }).map(({ kind, triggerMs }) => [
    kind,
    new Date(triggerMs).toISOString().slice(0, 16),
  ]);
}

describe('listExpectedReminders', () => {
  it('reminds 30 minutes before a scheduled visit', () => {
    expect(listTriggers([buildVisit({ plannedStart: '2027-01-12T10:00:00.000Z' })])).toEqual([
      ['start', '2027-01-12T09:30'],
    ]);
  });

  it("keeps a due reminder until the visit's planned end", () => {
    expect(listTriggers([buildVisit({ plannedStart: '2027-01-12T08:30:00.000Z' })])).toEqual([
      ['start', '2027-01-12T08:00'],
    ]);
  });

  it.each([
    ['is past its planned end', { plannedStart: '2027-01-12T08:00:00.000Z' }],
    ['is completed', { status: 'completed' }],
    ['is cancelled', { status: 'cancelled' }],
    ["is a colleague's", { technicianId: MANAGER.id }],
    ['the server refused to create', { isRefused: true }],
  ])('has none for a visit that %s', (_name, fields) => {
    expect(listTriggers([buildVisit(fields)])).toEqual([]);
  });

  it.each([
    ['30 minutes after the planned start', '2027-01-12T10:00:00.000Z', '2027-01-12T10:30'],
    ['90 minutes after a late departure', '2027-01-12T07:00:00.000Z', '2027-01-12T09:30'],
    ['four and a half hours after a departure days early', '2027-01-15T10:00:00.000Z', '2027-01-12T12:30'],
  ])('reminds of a drive %s', (_name, plannedStart, expectedTime) => {
    const visit = buildVisit({ status: 'travelling', travelStartedAt: '2027-01-12T08:00:00.000Z', plannedStart });

    expect(listTriggers([visit])).toEqual([['longDrive', expectedTime]]);
  });

  it('reminds of a timer an hour past the planned duration, counted from the arrival', () => {
    expect(listTriggers([buildVisit({ status: 'on_site', arrivedAt: '2027-01-12T08:15:00.000Z' })])).toEqual([
      ['longWork', '2027-01-12T10:15'],
    ]);
  });

  it("keeps the active visit's reminder and the earliest others, 50 in all", () => {
    const visits = Array.from({ length: 60 }, (_, index) =>
      buildVisit({ plannedStart: new Date(NOW_MS + (60 - index) * DAY_MS).toISOString() }),
    );

    const triggers = listTriggers([...visits, buildVisit({ status: 'on_site' })]);

    expect(triggers).toHaveLength(50);
    expect([triggers[0][0], triggers[49]]).toEqual(['longWork', ['start', '2027-03-02T08:30']]);
  });
});
