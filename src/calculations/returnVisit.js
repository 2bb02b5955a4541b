import { addBusinessDays } from 'date-fns/addBusinessDays';
import { addDays } from 'date-fns/addDays';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { isWeekend } from 'date-fns/isWeekend';
import { set } from 'date-fns/set';

/** @import { Visit } from '@services/api/recordTypes' */

/**
 * Suggests the next working day, at the time of day that `visit` was planned for. After a weekend day it is tomorrow.
 * @param {Visit} visit
 * @returns {string} an ISO instant
 */
export function suggestReturnStart(visit, nowMs) {
  const day = isWeekend(nowMs) ? addDays(nowMs, 1) : addBusinessDays(nowMs, 1);
  const plannedStart = new Date(visit.plannedStart);
  const time = { hours: plannedStart.getHours(), minutes: plannedStart.getMinutes(), seconds: 0, milliseconds: 0 };
  return set(day, time).toISOString();
}

/**
 * A return visit is planned to take as long as `visit` was.
 * @param {Visit} visit
 */
export function planReturnTimes(visit, plannedStart) {
  const durationMs = differenceInMilliseconds(visit.plannedEnd, visit.plannedStart);
  return { plannedStart, plannedEnd: addMilliseconds(plannedStart, durationMs).toISOString() };
}
