import { tzOffset } from '@date-fns/tz';

// A wall-clock time is held as the milliseconds whose UTC fields show it. Of @date-fns/tz only `tzOffset` is used, which
// needs no more of Hermes than `timeZoneName: 'longOffset'`. TZDate resolves a skipped or repeated hour through the
// runtime's own zone, in which a phone and the server differ.

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** A phone can lack a name that the server knows, such as an older spelling. */
export function isTimeZoneKnown(timeZone) {
  return !Number.isNaN(tzOffset(timeZone, new Date(0)));
}

/** @param {string} [timeZone] an IANA name; by default the runtime's own zone */
export function convertToWallClock(instantMs, timeZone) {
  return instantMs + getOffsetMs(instantMs, timeZone);
}

/** A time that a clock change repeats gives its first instant, and one that it skips moves forward by the gap. */
export function convertToInstant(wallClockMs, timeZone) {
  const [earlierOffsetMs, laterOffsetMs] = [-DAY_MS, DAY_MS].map((ms) => getOffsetMs(wallClockMs + ms, timeZone));
  const candidates = [wallClockMs - earlierOffsetMs, wallClockMs - laterOffsetMs];
  return candidates.find((instantMs) => convertToWallClock(instantMs, timeZone) === wallClockMs) ?? candidates[0];
}

/** @returns {string} the calendar day of `instant`, as YYYY-MM-DD */
export function getWallClockDay(instant, timeZone) {
  return new Date(convertToWallClock(new Date(instant).getTime(), timeZone)).toISOString().slice(0, 10);
}

function getOffsetMs(instantMs, timeZone) {
  const date = new Date(instantMs);
  const offsetMinutes = timeZone ? tzOffset(timeZone, date) : -date.getTimezoneOffset();
  if (Number.isNaN(offsetMinutes)) throw new RangeError(`timeZone ${timeZone} has no offset at ${instantMs} ms`);
  return Math.round(offsetMinutes * MINUTE_MS);
}
