/** @jest-environment ./dev/jest/timeZoneEnvironment.js */
/* global setTimeZone */

import { format, parseISO } from 'date-fns';
import { buildDayAxis, getAxisInstant, getAxisPosition, listLabelledSegments } from './dayAxis';
import { createInterval } from './timeIntervals';

/** `times` are pairs of local date-times. */
function buildAxis(day, ...times) {
  return buildDayAxis(
    parseISO(day),
    times.map(([start, end]) => createInterval(start, end)),
  );
}

/** A compressed segment is in parentheses. */
function formatSegments(segments) {
  return segments.map(({ startMs, isCompressed }) => format(startMs, isCompressed ? '(H)' : 'H')).join(' ');
}

beforeEach(() => setTimeZone('America/New_York'));

describe('buildDayAxis', () => {
  it('shows the working hours of an empty day', () => {
    expect(formatSegments(buildAxis('2027-01-12').segments)).toBe('8 10 12 14 16');
  });

  it('does not grow for a visit that ends with the working hours', () => {
    const axis = buildAxis('2027-01-12', ['2027-01-12T17:00', '2027-01-12T18:00']);

    expect(formatSegments(axis.segments)).toBe('8 10 12 14 16');
  });

  it('compresses the hours up to a visit at night', () => {
    const axis = buildAxis('2027-01-12', ['2027-01-12T22:00', '2027-01-13T02:00']);

    expect(formatSegments(axis.segments)).toBe('8 10 12 14 16 (18) 22');
  });

  it('shows the end of that visit on the next day', () => {
    const axis = buildAxis('2027-01-13', ['2027-01-12T22:00', '2027-01-13T02:00']);

    expect(formatSegments(axis.segments)).toBe('0 (2) 8 10 12 14 16');
  });

  it('does not grow for a visit that spans the whole day', () => {
    const axis = buildAxis('2027-01-12', ['2027-01-11T09:00', '2027-01-13T17:00']);

    expect(formatSegments(axis.segments)).toBe('8 10 12 14 16');
  });

  it('skips the hour that is lost when the clocks go forward', () => {
    const axis = buildAxis('2027-03-14', ['2027-03-14T01:00', '2027-03-14T03:30']);

    expect(formatSegments(axis.segments)).toBe('0 3 (4) 8 10 12 14 16');
  });

  it('widens the segment in which the clocks go back', () => {
    const { segments } = buildAxis('2027-11-07', ['2027-11-07T00:30', '2027-11-07T00:45']);

    expect(segments[0].width / segments.at(-1).width).toBeCloseTo(1.5);
  });

  it('starts at 01:00 on a day that has no midnight', () => {
    setTimeZone('America/Santiago');

    const axis = buildAxis('2027-09-05', ['2027-09-05T01:15', '2027-09-05T01:45']);

    expect(formatSegments(axis.segments)).toBe('1 (2) 8 10 12 14 16');
  });
});

describe('getAxisPosition', () => {
  it.each([
    ['2027-01-11T13:00', 0],
    ['2027-01-12T13:00', 0.5],
    ['2027-01-13T13:00', 1],
  ])('puts %s at %d', (time, expectedPosition) => {
    expect(getAxisPosition(buildAxis('2027-01-12'), Date.parse(time))).toBeCloseTo(expectedPosition);
  });
});

describe('getAxisInstant', () => {
  it.each([
    [-0.1, '08:00'],
    [0.4, '13:00'],
    [0.92, '23:00'],
    [1.1, '23:59'],
  ])('reads position %d of an axis with compressed hours as %s', (position, expectedTime) => {
    const axis = buildAxis('2027-01-12', ['2027-01-12T22:00', '2027-01-12T23:00']);

    expect(format(getAxisInstant(axis, position), 'HH:mm')).toBe(expectedTime);
  });
});

describe('listLabelledSegments', () => {
  it('labels every segment that is wider than a label', () => {
    expect(formatSegments(listLabelledSegments(buildAxis('2027-01-12'), 0.15))).toBe('8 10 12 14 16');
  });

  it('omits the labels that would overlap or overflow', () => {
    expect(formatSegments(listLabelledSegments(buildAxis('2027-01-12'), 0.25))).toBe('8 12');
  });
});
