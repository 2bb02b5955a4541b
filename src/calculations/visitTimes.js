import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import {
  calculateWorkMinutes,
  getLastEventTime,
  getLaterInstant,
  getTravelEndTime,
  getVisitEndTime,
  isVisitActive,
  pickFields,
  VISIT_TIME_FIELDS,
} from '@waydesk/domain';

/** @import { Visit } from '@services/api/recordTypes' */

const MAX_OVERRUN_MS = 6 * 3_600_000;

/**
 * Returns `timeMs` as ISO UTC, but never earlier than the visit's latest step: clocks differ and can be set back.
 * @param {Visit} visit
 */
export function clampEventTime(visit, timeMs) {
  const lastEventTime = getLastEventTime(visit);
  return new Date(Math.max(timeMs, lastEventTime ? Date.parse(lastEventTime) : timeMs)).toISOString();
}

/**
 * @param {Visit} visit
 * @returns {Record<string, string>} the times that can be corrected, by field and in order; none before the start
 */
export function getCorrectableTimes(visit) {
  const stepTimes = pickFields(
    visit,
    VISIT_TIME_FIELDS.filter((field) => visit[field]),
  );
  const isInterrupted = visit.status === 'cancelled' && Boolean(visit.travelStartedAt);
  return isInterrupted ? { ...stepTimes, stoppedAt: getVisitEndTime(visit) } : stepTimes;
}

/** The time picker has no seconds, so a time in the same minute as the one before it is moved up to that one. */
export function raiseToPreviousTimes(times) {
  const entries = Object.entries(times);
  const instants = entries.map(([, time]) => time);
  return Object.fromEntries(
    entries.map(([field], index) => [field, instants.slice(0, index + 1).reduce(getLaterInstant)]),
  );
}

/**
 * @param {Visit} visit
 * @returns {import('./mileage').TravelInterval} A visit cancelled on the way stops travelling then.
 */
export function getTravelInterval(visit) {
  return { travelStartedAt: visit.travelStartedAt, arrivedAt: getTravelEndTime(visit) };
}

/** @param {Visit} visit */
export function calculateTravelMinutes(visit, nowMs) {
  const { travelStartedAt, arrivedAt } = getTravelInterval(visit);
  return travelStartedAt ? calculateWorkMinutes(travelStartedAt, arrivedAt ?? clampEventTime(visit, nowMs)) : 0;
}

/**
 * Returns the minutes on the work timer, which runs only while the visit is on site.
 * @param {Visit} visit
 */
export function calculateTimerMinutes(visit, nowMs) {
  return visit.status === 'on_site' ? calculateWorkMinutes(visit.arrivedAt, clampEventTime(visit, nowMs)) : 0;
}

/**
 * Whether the visit's next step was probably never recorded: its last one was on an earlier day, and too long ago for
 * a drive or job that runs past midnight.
 * @param {Visit} visit
 */
export function isVisitLeftOpen(visit, nowMs) {
  if (!isVisitActive(visit)) return false;
  const lastEventMs = Date.parse(getLastEventTime(visit));
  const plannedMs = visit.status === 'on_site' ? calculatePlannedMs(visit) : 0;
  return differenceInCalendarDays(nowMs, lastEventMs) > 0 && nowMs - lastEventMs > plannedMs + MAX_OVERRUN_MS;
}

/**
 * Estimates the finish of a visit that was left open: its arrival plus its planned duration.
 * @param {Visit} visit
 */
export function estimateFinishTime(visit) {
  return new Date(Date.parse(visit.arrivedAt) + calculatePlannedMs(visit)).toISOString();
}

function calculatePlannedMs({ plannedStart, plannedEnd }) {
  return Date.parse(plannedEnd) - Date.parse(plannedStart);
}
