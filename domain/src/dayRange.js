import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { toDate } from 'date-fns/toDate';

// `timeZone` is an IANA name. Without it the runtime's own zone applies, which on a phone needs no Intl.

/**
 * Whole days of one time zone. The bounds are ISO UTC instants, so records are compared without parsing dates.
 * @typedef {{ start: string, end: string|null }} DayRange `end` is exclusive, and null when the range has no end
 */

/** Returns the calendar day, as YYYY-MM-DD, of a Date, milliseconds or an ISO instant. */
export function getLocalDay(instant, timeZone) {
  return lightFormat(toDate(instant, getZoneContext(timeZone)), 'yyyy-MM-dd');
}

/** Returns the day and time, as YYYY-MM-DD HH:mm, of a Date, milliseconds or an ISO instant. */
export function getLocalMinute(instant, timeZone) {
  return lightFormat(toDate(instant, getZoneContext(timeZone)), 'yyyy-MM-dd HH:mm');
}

export function addDaysToDay(day, dayCount) {
  return getLocalDay(addDays(parseISO(day), dayCount));
}

/**
 * @param {string} firstDay YYYY-MM-DD
 * @param {string|null} lastDay YYYY-MM-DD, included
 * @param {string} [timeZone]
 * @returns {DayRange}
 */
export function getDayRange(firstDay, lastDay, timeZone) {
  return { start: getDayStart(firstDay, timeZone), end: lastDay && getDayStart(lastDay, timeZone, 1) };
}

/** @param {DayRange} range */
export function isInRange(instant, { start, end }) {
  return instant >= start && (end === null || instant < end);
}

function getDayStart(day, timeZone, dayOffset = 0) {
  // Where daylight saving time begins at midnight, a day starts at 01:00 and the next one does not.
  const dayStart = startOfDay(addDays(parseISO(day, { in: getZoneContext(timeZone) }), dayOffset));
  return new Date(dayStart.getTime()).toISOString();
}

function getZoneContext(timeZone) {
  return timeZone ? tz(timeZone) : undefined;
}
