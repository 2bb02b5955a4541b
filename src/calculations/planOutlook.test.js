import { buildMaintenancePlan, buildVisit } from '../../dev/testing/recordFactories';
import { getPlanOutlook, getPlanTimeZone } from './planOutlook';

const OPTIONS = { timeZone: 'UTC', nowMs: Date.parse('2027-01-12T09:00:00Z'), areVisitsComplete: true };
const PLAN = buildMaintenancePlan({ firstStart: '2027-01-20T09:00:00.000Z', intervalCount: 1 });

it('takes the next start from a visit that has been moved', () => {
  const visit = buildVisit({ plannedStart: '2027-01-22T14:00:00.000Z' });

  expect(getPlanOutlook(PLAN, [visit], OPTIONS)).toMatchObject({
    nextStart: '2027-01-22T14:00:00.000Z',
    laterStarts: ['2027-02-20T09:00:00.000Z', '2027-03-20T09:00:00.000Z', '2027-04-20T09:00:00.000Z'],
  });
});

it('skips a date whose visit has been deleted', () => {
  expect(getPlanOutlook(PLAN, [], OPTIONS).nextStart).toBe('2027-02-20T09:00:00.000Z');
});

it('shows the first date of a plan that has not been sent', () => {
  expect(getPlanOutlook({ ...PLAN, syncState: 'pending' }, [], OPTIONS).nextStart).toBe('2027-01-20T09:00:00.000Z');
});

it.each([
  ['paused', { paused: true }],
  ['ended', { paused: true, endDate: '2027-01-19' }],
])('has no next start when it is %s', (status, fields) => {
  expect(getPlanOutlook({ ...PLAN, ...fields }, [], OPTIONS)).toMatchObject({ status, nextStart: null });
});

it.each([
  ['Europe/Madrid', 'Europe/Madrid'],
  [null, 'UTC'],
  ['Mars/Olympus', undefined],
])('counts the dates of a desk whose time zone is %s in %s', (timeZone, expected) => {
  expect(getPlanTimeZone({ timeZone })).toBe(expected);
});
