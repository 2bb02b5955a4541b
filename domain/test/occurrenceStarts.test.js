import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { isTimeZoneKnown, listOccurrenceStarts, listPlanStarts } from '../src/index.js';

function listMinutes(firstStart, [intervalCount, intervalUnit], timeZone, until) {
  const starts = listOccurrenceStarts({ firstStart, intervalCount, intervalUnit }, { timeZone, until });
  return starts.map((start) => start.slice(0, 16));
}

describe('listOccurrenceStarts', () => {
  it('returns ISO instants from the first start up to and including `until`', () => {
    const schedule = { firstStart: '2027-01-12T09:00:00-03:00', intervalCount: 2, intervalUnit: 'week' };

    assert.deepEqual(
      listOccurrenceStarts(schedule, { timeZone: 'America/Montevideo', until: '2027-01-26T12:00:00Z' }),
      ['2027-01-12T12:00:00.000Z', '2027-01-26T12:00:00.000Z'],
    );
  });

  it('returns nothing when `until` is before the first start', () => {
    assert.deepEqual(listMinutes('2027-01-12T09:00Z', [1, 'week'], 'UTC', '2027-01-12T08:59Z'), []);
  });

  it('returns to the 31st after a shorter month', () => {
    assert.deepEqual(listMinutes('2027-01-31T09:00Z', [1, 'month'], 'UTC', '2027-05-01T00:00Z'), [
      '2027-01-31T09:00',
      '2027-02-28T09:00',
      '2027-03-31T09:00',
      '2027-04-30T09:00',
    ]);
  });

  it('returns to 29 February in the next leap year', () => {
    assert.deepEqual(listMinutes('2028-02-29T09:00Z', [24, 'month'], 'UTC', '2032-12-31T00:00Z'), [
      '2028-02-29T09:00',
      '2030-02-28T09:00',
      '2032-02-29T09:00',
    ]);
  });

  it('counts the day of the month in the time zone, not in UTC', () => {
    assert.deepEqual(listMinutes('2027-02-01T04:00Z', [1, 'month'], 'America/Los_Angeles', '2027-04-02T00:00Z'), [
      '2027-02-01T04:00',
      '2027-03-01T04:00',
      '2027-04-01T03:00',
    ]);
  });

  it('keeps the wall-clock time across both clock changes', () => {
    assert.deepEqual(listMinutes('2027-01-15T08:00Z', [5, 'month'], 'Europe/Madrid', '2027-12-01T00:00Z'), [
      '2027-01-15T08:00',
      '2027-06-15T07:00',
      '2027-11-15T08:00',
    ]);
  });

  it('keeps the wall-clock time across a change of half an hour', () => {
    assert.deepEqual(listMinutes('2027-03-29T22:00Z', [1, 'week'], 'Australia/Lord_Howe', '2027-04-07T00:00Z'), [
      '2027-03-29T22:00',
      '2027-04-05T22:30',
    ]);
  });

  it('moves a skipped 02:30 to 03:30 for that occurrence only', () => {
    assert.deepEqual(listMinutes('2027-03-07T07:30Z', [1, 'week'], 'America/New_York', '2027-03-22T00:00Z'), [
      '2027-03-07T07:30',
      '2027-03-14T07:30',
      '2027-03-21T06:30',
    ]);
  });

  it('takes the first instant of a repeated 02:30', () => {
    assert.deepEqual(listMinutes('2027-10-24T00:30Z', [1, 'week'], 'Europe/Madrid', '2027-11-08T00:00Z'), [
      '2027-10-24T00:30',
      '2027-10-31T00:30',
      '2027-11-07T01:30',
    ]);
  });

  it('keeps a first start that is the second instant of a repeated hour', () => {
    assert.deepEqual(listMinutes('2027-10-31T01:30Z', [1, 'week'], 'Europe/Madrid', '2027-11-08T00:00Z'), [
      '2027-10-31T01:30',
      '2027-11-07T01:30',
    ]);
  });

  it('throws for an interval of zero, which would never end', () => {
    assert.throws(
      () => listMinutes('2027-01-12T09:00Z', [0, 'week'], 'UTC', '2027-02-01T00:00Z'),
      /intervalCount \(0\)/,
    );
  });

  it('throws for an unknown time zone', () => {
    assert.equal(isTimeZoneKnown('Mars/Olympus'), false);
    assert.throws(
      () => listMinutes('2027-01-12T09:00Z', [1, 'week'], 'Mars/Olympus', '2027-02-01T00:00Z'),
      /Mars\/Olympus/,
    );
  });
});

describe('listPlanStarts', () => {
  it('lists the next starts of a plan that began long ago', () => {
    const plan = { firstStart: '1990-01-31T09:00:00Z', intervalCount: 1, intervalUnit: 'month' };

    assert.deepEqual(listPlanStarts(plan, { timeZone: 'UTC', fromMs: Date.parse('2027-02-01'), maxCount: 2 }), [
      '2027-02-28T09:00:00.000Z',
      '2027-03-31T09:00:00.000Z',
    ]);
  });

  it('includes the evening of the end date in the time zone', () => {
    const plan = { firstStart: '2027-01-13T04:00:00Z', intervalCount: 1, intervalUnit: 'week', endDate: '2027-01-19' };

    assert.deepEqual(listPlanStarts(plan, { timeZone: 'America/Los_Angeles', fromMs: 0, maxCount: 5 }), [
      '2027-01-13T04:00:00.000Z',
      '2027-01-20T04:00:00.000Z',
    ]);
  });
});
