import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { assertStartNotInFuture, getEntryInterval, isStartInFuture } from '../src/index.js';

const serverTimeMs = Date.parse('2027-01-12T09:00:00Z');

describe('isStartInFuture', () => {
  for (const [name, phoneTime, start, expectedResult] of [
    ['a start 15 minutes ahead', '2027-01-12T09:00:00Z', '2027-01-12T09:15:00Z', false],
    ['a start 16 minutes ahead', '2027-01-12T09:00:00Z', '2027-01-12T09:16:00Z', true],
    ['the present of a phone that is 26 hours fast', '2027-01-13T11:00:00Z', '2027-01-13T11:00:00Z', false],
    ['the true present on a phone that is 9 hours slow', '2027-01-12T00:00:00Z', '2027-01-12T09:00:00Z', false],
    ['the present of a phone that is a month fast', '2027-02-12T09:00:00Z', '2027-02-12T09:00:00Z', true],
  ]) {
    it(`is ${expectedResult} for ${name}`, () => {
      assert.equal(isStartInFuture(start, { serverTimeMs, phoneTimeMs: Date.parse(phoneTime) }), expectedResult);
    });
  }

  it("allows 48 hours when the phone's time is unknown", () => {
    assert.equal(isStartInFuture('2027-01-14T09:00:00.000Z', { serverTimeMs }), false);
    assert.equal(isStartInFuture('2027-01-14T09:00:00.001Z', { serverTimeMs }), true);
  });
});

describe('assertStartNotInFuture', () => {
  const timeEntry = { start: '2027-12-12T09:00:00.000Z' };

  it('refuses a new entry', () => {
    assert.throws(() => assertStartNotInFuture({ timeEntry, serverTimeMs }), { code: 'validation_failed' });
  });

  it('accepts an edit that repeats the stored start in another offset', () => {
    const changes = { start: '2027-12-12T10:00:00+01:00', minutes: 5 };

    assert.doesNotThrow(() => assertStartNotInFuture({ timeEntry, changes, serverTimeMs }));
  });
});

describe('getEntryInterval', () => {
  const start = '2027-01-12T09:00:00.000Z';

  it('spans the minutes and the break', () => {
    const { endMs } = getEntryInterval({ start, minutes: 90, breakMinutes: 30 });

    assert.equal(new Date(endMs).toISOString(), '2027-01-12T11:00:00.000Z');
  });

  it('spans the minutes of an entry without breakMinutes', () => {
    const { endMs } = getEntryInterval({ start, minutes: 90 });

    assert.equal(new Date(endMs).toISOString(), '2027-01-12T10:30:00.000Z');
  });
});
