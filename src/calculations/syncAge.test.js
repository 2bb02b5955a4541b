import { isSyncStale } from './syncAge';

const NOW_MS = Date.parse('2027-01-12T09:00:00.000Z');
const CURRENT_STATUS = { isOnline: true, lastError: null, lastSyncedAt: '2027-01-12T08:59:00.000Z' };

it.each([
  ['a sync a minute ago', {}, false],
  ['a sync 6 minutes ago', { lastSyncedAt: '2027-01-12T08:54:00.000Z' }, true],
  ['a sync dated tomorrow', { lastSyncedAt: '2027-01-13T09:00:00.000Z' }, true],
  ['an offline phone', { isOnline: false }, true],
  ['a failed download', { lastError: new Error('status 503') }, true],
  ['a first sync that has not finished', { isOnline: false, lastSyncedAt: null }, false],
])('tells whether %s is stale', (_name, changes, expectedResult) => {
  expect(isSyncStale({ ...CURRENT_STATUS, ...changes }, NOW_MS)).toBe(expectedResult);
});
