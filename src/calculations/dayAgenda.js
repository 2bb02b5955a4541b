import { getWorkingHours } from './dayAxis';

/** @import { Booking } from './availability' */
/** @import { Interval } from './timeIntervals' */

const MINUTE_MS = 60_000;
const START_STEP_MS = 30 * MINUTE_MS;
const EARLIEST_START_STEP_MS = 5 * MINUTE_MS;
const MIN_GAP_MS = 30 * MINUTE_MS;

/**
 * Lists one member's bookings in order with the gaps between them. A gap has no `visit`, lies in the working hours that
 * are still to come, and is long enough for a visit.
 * @param {Booking[]} bookings earliest first
 * @returns {(Booking|Interval)[]}
 */
export function listAgendaItems(bookings, day, nowMs) {
  const workingHours = getWorkingHours(day);
  const items = [];
  let freeFromMs = Math.max(workingHours.startMs, nowMs);

  function addGapUntil(limitMs) {
    const gap = { startMs: roundUp(freeFromMs), endMs: Math.min(limitMs, workingHours.endMs) };
    if (gap.endMs - gap.startMs >= MIN_GAP_MS) items.push(gap);
  }

  for (const booking of bookings) {
    addGapUntil(booking.startMs);
    items.push(booking);
    freeFromMs = Math.max(freeFromMs, booking.endMs);
  }
  addGapUntil(workingHours.endMs);
  return items;
}

/**
 * Whether `booking` shares time with another of one member's `bookings`.
 * @param {Booking[]} bookings
 */
export function isOverlapping(booking, bookings) {
  return bookings.some((other) => other !== booking && other.startMs < booking.endMs && other.endMs > booking.startMs);
}

/**
 * Returns the start of a visit that is scheduled by a press at `pressedMs`: the half hour before it, unless the previous
 * booking or the present is later.
 * @param {Booking[]} bookings
 */
export function getStartInGap(bookings, pressedMs, nowMs) {
  const offsetMs = new Date(pressedMs).getTimezoneOffset() * MINUTE_MS;
  const halfHourMs = pressedMs - ((pressedMs - offsetMs) % START_STEP_MS);
  const earlierLimits = [nowMs, ...bookings.map(({ endMs }) => endMs)].filter((limitMs) => limitMs <= pressedMs);
  return Math.max(halfHourMs, ...earlierLimits.map(roundUp));
}

function roundUp(instantMs) {
  return Math.ceil(instantMs / EARLIEST_START_STEP_MS) * EARLIEST_START_STEP_MS;
}
