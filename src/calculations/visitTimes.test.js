import { buildVisit } from '../../dev/testing/recordFactories';
import { calculateTravelMinutes, isVisitLeftOpen } from './visitTimes';

it.each([
  ['work from 23:40 to 01:21', { status: 'on_site', arrivedAt: '2027-01-12T23:40:00.000Z' }, '01:21', false],
  [
    'a drive from 23:40 to 01:21',
    { status: 'travelling', travelStartedAt: '2027-01-12T23:40:00.000Z' },
    '01:21',
    false,
  ],
  [
    'a night shift that was planned as one',
    { status: 'on_site', arrivedAt: '2027-01-12T21:00:00.000Z', plannedEnd: '2027-01-12T19:00:00.000Z' },
    '07:00',
    false,
  ],
  ['an evening job on the next morning', { status: 'on_site', arrivedAt: '2027-01-12T21:00:00.000Z' }, '07:00', true],
])('tells whether %s was left open', (_, visitFields, time, expected) => {
  expect(isVisitLeftOpen(buildVisit(visitFields), Date.parse(`2027-01-13T${time}Z`))).toBe(expected);
});

it.each([
  ['its cancellation', null, 45],
  ['its stop time', '2027-01-12T09:00:00.000Z', 60],
  ['its cancellation, if the stop time is before the start', '2027-01-12T07:00:00.000Z', 45],
])('counts the travel of a visit cancelled on the way up to %s', (_, stoppedAt, expectedMinutes) => {
  const visit = buildVisit({ status: 'cancelled', travelStartedAt: '2027-01-12T08:00:00.000Z', stoppedAt });

  expect(calculateTravelMinutes(visit, Date.parse('2027-01-12T12:00Z'))).toBe(expectedMinutes);
});
