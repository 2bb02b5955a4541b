import { suggestReturnStart } from './returnVisit';

const VISIT = { plannedStart: new Date(2027, 0, 11, 10, 30).toISOString() };

it.each([
  ['Tuesday', 12, 13],
  ['Friday', 15, 18],
  ['Saturday', 16, 17],
])('on %s, January %d, suggests the planned time on January %d', (_, day, expectedDay) => {
  const nowMs = new Date(2027, 0, day, 16, 45, 12).getTime();

  expect(suggestReturnStart(VISIT, nowMs)).toBe(new Date(2027, 0, expectedDay, 10, 30).toISOString());
});
