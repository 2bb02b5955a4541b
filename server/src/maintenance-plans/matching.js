import { getWallClockDay } from '@waydesk/domain';

/** @import { Occurrence } from './occurrenceSql.js' */

const DAY_MS = 86_400_000;
const DAYS_PER_UNIT = { week: 7, month: 30 };

/** The largest move of a date that leaves it the same occurrence: a week, and a change of its time of day. */
export const MAX_SHIFT_MS = 7.5 * DAY_MS;

/** Whether the plan may still change an occurrence: nobody has touched it, and its time has not come. */
export function isReplaceable({ isVisitTouched, isTicketTouched, visit }, nowMs) {
  return !isVisitTouched && !isTicketTouched && Date.parse(visit.plannedStart) > nowMs;
}

/**
 * Decides which stored occurrence stands for which of a plan's starts. An edit can change every start, so they are
 * paired by distance, and a touched or deleted occurrence takes the start that it has become.
 * @param {string[]} starts up to MAX_SHIFT_MS beyond `horizonMs`
 * @param {Occurrence[]} occurrences
 * @returns {{ matches: { start: string, occurrence?: Occurrence }[], surplus: Occurrence[] }}
 *   a match without `occurrence` needs a new one, and `surplus` is to be withdrawn
 */
export function matchOccurrences(starts, occurrences, options) {
  const occurrencesByStart = new Map();
  const unmatched = new Set(occurrences);
  for (const { start, occurrence } of listCandidatePairs(starts, occurrences, options)) {
    if (occurrencesByStart.has(start) || !unmatched.has(occurrence)) continue;
    occurrencesByStart.set(start, occurrence);
    unmatched.delete(occurrence);
  }

  // Tickets cannot be deleted, so one that is left over is reused before another is created.
  const spares = [...unmatched]
    .filter((occurrence) => isReplaceable(occurrence, options.nowMs))
    .sort((first, second) => first.isWithdrawn - second.isWithdrawn);
  const matches = starts
    .filter((start) => occurrencesByStart.has(start) || Date.parse(start) <= options.horizonMs)
    .map((start) => ({ start, occurrence: occurrencesByStart.get(start) ?? spares.shift() }));
  return { matches, surplus: spares.filter(({ isWithdrawn }) => !isWithdrawn) };
}

function listCandidatePairs(starts, occurrences, options) {
  return starts
    .flatMap((start) => occurrences.map((occurrence) => ({ start, occurrence })))
    .map((pair) => ({ ...pair, shiftMs: Math.abs(Date.parse(pair.start) - Date.parse(pair.occurrence.start)) }))
    .filter((pair) => canStandFor(pair, options))
    .sort((first, second) => first.shiftMs - second.shiftMs);
}

function canStandFor({ start, occurrence, shiftMs }, { plan, timeZone, nowMs, horizonMs }) {
  const isPast = Date.parse(occurrence.start) <= nowMs;
  if (occurrence.isWithdrawn && (isPast || Date.parse(start) > horizonMs)) return false;
  if (isPast) return getWallClockDay(start, timeZone) === getWallClockDay(occurrence.start, timeZone);
  const intervalMs = plan.intervalCount * DAYS_PER_UNIT[plan.intervalUnit] * DAY_MS;
  return shiftMs < Math.min(intervalMs / 2, MAX_SHIFT_MS);
}
