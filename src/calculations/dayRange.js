import { addDays, lightFormat, parseISO, startOfDay } from 'date-fns';

/**
 * Whole days of the phone's time zone. The bounds are ISO UTC instants, so records are compared without parsing dates.
 * @typedef {{ start: string, end: string|null }} DayRange `end` is exclusive, and null when the range has no end
 */

/** Returns the phone's calendar day, as YYYY-MM-DD, of a Date, milliseconds or an ISO instant. */
export function getLocalDay(instant) {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function addDaysToDay(day, dayCount) {
  return getLocalDay(addDays(parseISO(day), dayCount));
}

/**
 * @param {string} firstDay YYYY-MM-DD
 * @param {string|null} lastDay YYYY-MM-DD, included
 * @returns {DayRange}
 */
export function getDayRange(firstDay, lastDay) {
  return {
    start: parseISO(firstDay).toISOString(),
    // Where daylight saving time begins at midnight, a day starts at 01:00 and the next one does not.
    end: lastDay && startOfDay(addDays(parseISO(lastDay), 1)).toISOString(),
  };
}

/** @param {DayRange} range */
export function isInRange(instant, { start, end }) {
  return instant >= start && (end === null || instant < end);
}
