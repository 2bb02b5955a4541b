import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDayRange, getLocalDay } from '../src/index.js';

test('an instant belongs to its day in the given time zone', () => {
  assert.equal(getLocalDay('2027-01-12T02:30:00.000Z', 'America/Montevideo'), '2027-01-11');
  assert.equal(getLocalDay('2027-01-12T12:30:00.000Z', 'Pacific/Auckland'), '2027-01-13');
});

test('a range of days has UTC bounds at midnight of the given time zone', () => {
  assert.deepEqual(getDayRange('2027-03-27', '2027-03-28', 'Europe/Madrid'), {
    start: '2027-03-26T23:00:00.000Z',
    end: '2027-03-28T22:00:00.000Z',
  });
});

test('a day whose midnight the clock skips starts at 01:00', () => {
  assert.deepEqual(getDayRange('2026-09-06', '2026-09-06', 'America/Santiago'), {
    start: '2026-09-06T04:00:00.000Z',
    end: '2026-09-07T03:00:00.000Z',
  });
});
