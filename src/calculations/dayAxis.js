import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';

/** @import { Interval } from './timeIntervals' */

/**
 * @typedef {Interval & { left: number, width: number, isCompressed: boolean }} AxisSegment `left` and `width`, like
 *   every position on an axis, are fractions of its length
 * @typedef {Interval & { segments: AxisSegment[] }} DayAxis
 */

const HOUR_MS = 3_600_000;
const SEGMENT_HOURS = 2;
const WORK_START_HOUR = 8;
const WORK_END_HOUR = 18;
// A compressed segment is drawn as wide as this duration, however long it is.
const COMPRESSED_SEGMENT_MS = HOUR_MS / 2;

/** @returns {Interval} the hours of `day` that every axis shows */
export function getWorkingHours(day) {
  return { startMs: getHourMs(day, WORK_START_HOUR), endMs: getHourMs(day, WORK_END_HOUR) };
}

/**
 * Builds the axis of a local day: the working hours, and the other hours in which one of `intervals` starts or ends.
 * The hours between those are compressed, so that one visit at night does not halve the width of all others.
 * @param {Date} day
 * @param {Interval[]} intervals
 * @returns {DayAxis}
 */
export function buildDayAxis(day, intervals) {
  const workingHours = getWorkingHours(day);
  const instants = intervals.flatMap(({ startMs, endMs }) => [startMs, Math.max(startMs, endMs - 1)]);
  const shownSegments = listDaySegments(day).filter(
    (segment) => contains(workingHours, segment.startMs) || instants.some((instant) => contains(segment, instant)),
  );
  const segments = shownSegments.flatMap((segment, index) => {
    const previousEndMs = shownSegments[index - 1]?.endMs ?? segment.startMs;
    const skippedSegment = { startMs: previousEndMs, endMs: segment.startMs, isCompressed: true };
    return previousEndMs < segment.startMs ? [skippedSegment, segment] : [segment];
  });
  return { startMs: segments[0].startMs, endMs: segments.at(-1).endMs, segments: addPositions(segments) };
}

/** Returns the position of an instant, clamped to the axis. */
export function getAxisPosition({ segments }, instantMs) {
  const segment = segments.find(({ endMs }) => instantMs < endMs);
  if (!segment) return 1;
  const { startMs, endMs, left, width } = segment;
  return left + (width * Math.max(instantMs - startMs, 0)) / (endMs - startMs);
}

/** The inverse of `getAxisPosition`. */
export function getAxisInstant({ segments }, position) {
  const { startMs, endMs, left, width } =
    segments.find((segment) => position < segment.left + segment.width) ?? segments.at(-1);
  const instantMs = Math.round(startMs + ((endMs - startMs) * (position - left)) / width);
  return Math.min(Math.max(instantMs, startMs), endMs - 1);
}

/** Lists the segments whose start has room for a label that is `labelWidth` wide. */
export function listLabelledSegments({ segments }, labelWidth) {
  const labelledSegments = [];
  for (const segment of segments) {
    const freePosition = labelledSegments.length === 0 ? 0 : labelledSegments.at(-1).left + labelWidth;
    if (!segment.isCompressed && segment.left >= freePosition && segment.left + labelWidth <= 1) {
      labelledSegments.push(segment);
    }
  }
  return labelledSegments;
}

// The bounds are wall-clock hours, so the segment with a clock change is an hour shorter or longer.
function listDaySegments(day) {
  return Array.from({ length: 24 / SEGMENT_HOURS }, (_, index) => ({
    startMs: getHourMs(day, index * SEGMENT_HOURS),
    endMs: getHourMs(day, (index + 1) * SEGMENT_HOURS),
    isCompressed: false,
  }));
}

function addPositions(segments) {
  const weights = segments.map(({ startMs, endMs, isCompressed }) =>
    isCompressed ? COMPRESSED_SEGMENT_MS : endMs - startMs,
  );
  const totalWeight = sum(weights);
  return segments.map((segment, index) => ({
    ...segment,
    left: sum(weights.slice(0, index)) / totalWeight,
    width: weights[index] / totalWeight,
  }));
}

function sum(values) {
  return values.reduce((total, value) => total + value, 0);
}

function getHourMs(day, hour) {
  return setHours(startOfDay(day), hour).getTime();
}

function contains({ startMs, endMs }, instantMs) {
  return instantMs >= startMs && instantMs < endMs;
}
