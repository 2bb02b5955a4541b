import { compareStrings, getEntryInterval } from '@waydesk/domain';

/** @import { TimeEntry } from '@services/api/recordTypes' */

/** @typedef {{ startMs: number, endMs: number }} Interval */

const MINUTE_MS = 60_000;

/** @returns {Interval} */
export function createInterval(start, end) {
  return { startMs: Date.parse(start), endMs: Date.parse(end) };
}

export function calculateIntervalMinutes({ startMs, endMs }) {
  return Math.round((endMs - startMs) / MINUTE_MS);
}

/**
 * It is negative if the entry lies outside `interval`.
 * @param {TimeEntry} timeEntry
 */
export function calculateOverlapMs(timeEntry, interval) {
  const { startMs, endMs } = getEntryInterval(timeEntry);
  return Math.min(endMs, interval.endMs) - Math.max(startMs, interval.startMs);
}

/**
 * It is at most the entry's minutes of work, because its break is not counted.
 * @param {TimeEntry} timeEntry
 */
export function calculateOverlapMinutes(timeEntry, interval) {
  return Math.min(timeEntry.minutes, Math.round(calculateOverlapMs(timeEntry, interval) / MINUTE_MS));
}

/**
 * Lists the time entries that share time with `interval`, earliest first. Durations are whole minutes, so an overlap
 * of less than one is rounding.
 * @param {TimeEntry[]} timeEntries
 */
export function findOverlappingEntries(timeEntries, interval) {
  return timeEntries
    .filter((timeEntry) => calculateOverlapMs(timeEntry, interval) >= MINUTE_MS)
    .sort((first, second) => compareStrings(first.start, second.start));
}

/**
 * @param {TimeEntry[]} timeEntries
 * @returns {Interval[]} the parts of `interval`, of a minute or more, that none of `timeEntries` covers
 */
export function listUnloggedIntervals(timeEntries, interval) {
  const gaps = [];
  let startMs = interval.startMs;
  for (const logged of findOverlappingEntries(timeEntries, interval).map(getEntryInterval)) {
    gaps.push({ startMs, endMs: logged.startMs });
    startMs = Math.max(startMs, logged.endMs);
  }
  return [...gaps, { startMs, endMs: interval.endMs }].filter((gap) => gap.endMs - gap.startMs >= MINUTE_MS);
}
