import { convertToInstant, convertToWallClock } from './wallClock.js';

/** @typedef {{ firstStart: string, intervalCount: number, intervalUnit: 'week'|'month' }} Schedule */

export const INTERVAL_UNITS = ['week', 'month'];
/** How many days ahead of its start the server creates an occurrence. */
export const OCCURRENCE_LEAD_DAYS = 30;

const DAY_MS = 86_400_000;
const MAX_DAYS_PER_UNIT = { week: 7, month: 31 };

/**
 * Lists the starts from the first on. They keep its wall-clock time in `timeZone`, and its day of the month where a
 * month has that day: monthly from 31 January gives 28 February, then 31 March.
 * @param {Schedule} schedule
 * @param {{ timeZone?: string, until: string|number|Date }} range `until` is an instant, and is included
 * @returns {string[]} ISO instants
 */
export function listOccurrenceStarts({ firstStart, intervalCount, intervalUnit }, { timeZone, until }) {
  const schedule = { firstStart, intervalCount, intervalUnit };
  return listPlanStarts(schedule, { timeZone, fromMs: Date.parse(firstStart), untilMs: new Date(until).getTime() });
}

/**
 * Lists a plan's starts from `fromMs` to `untilMs`, both included, and not beyond its `endDate`.
 * @param {Schedule & { endDate?: ?string }} plan
 * @param {{ timeZone?: string, fromMs: number, untilMs?: number, maxCount?: number }} range needs one of its two limits
 */
export function listPlanStarts(plan, { timeZone, fromMs, untilMs = Infinity, maxCount = Infinity }) {
  assertValidSchedule(plan);
  const firstStartMs = Date.parse(plan.firstStart);
  const firstWallClockMs = convertToWallClock(firstStartMs, timeZone);
  const endWallClockMs = plan.endDate ? Date.parse(plan.endDate) + DAY_MS : Infinity;
  // Skipping most of the past keeps the cost independent of the plan's age.
  const maxIntervalMs = plan.intervalCount * MAX_DAYS_PER_UNIT[plan.intervalUnit] * DAY_MS;
  const firstIndex = Math.max(0, Math.floor((fromMs - firstStartMs) / maxIntervalMs) - 1);

  const starts = [];
  for (let index = firstIndex; starts.length < maxCount; index += 1) {
    const wallClockMs = addIntervals(firstWallClockMs, plan, index);
    // The first start can be the second instant of a repeated hour.
    const startMs = index === 0 ? firstStartMs : convertToInstant(wallClockMs, timeZone);
    const isInRange = startMs <= untilMs && wallClockMs < endWallClockMs;
    if (!isInRange) break;
    if (startMs >= fromMs) starts.push(new Date(startMs).toISOString());
  }
  return starts;
}

function assertValidSchedule({ intervalCount, intervalUnit }) {
  if (!Number.isInteger(intervalCount) || intervalCount < 1 || !INTERVAL_UNITS.includes(intervalUnit)) {
    const message = `intervalCount (${intervalCount}) must be a positive integer and intervalUnit (${intervalUnit}) week or month`;
    throw new RangeError(message);
  }
}

function addIntervals(wallClockMs, { intervalCount, intervalUnit }, count) {
  if (intervalUnit === 'week') return wallClockMs + count * intervalCount * 7 * DAY_MS;
  const date = new Date(wallClockMs);
  const day = date.getUTCDate();
  // Day 0 of the following month is the last day of the target month.
  date.setUTCMonth(date.getUTCMonth() + count * intervalCount + 1, 0);
  return date.setUTCDate(Math.min(day, date.getUTCDate()));
}
