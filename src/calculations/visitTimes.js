import { differenceInCalendarDays } from 'date-fns';
import { calculateWorkMinutes, isVisitActive } from '@waydesk/domain';

/** Returns the time of the visit's latest step, or null while it is scheduled. */
export function getLastEventTime(visit) {
  return visit.arrivedAt ?? visit.travelStartedAt ?? null;
}

/** Returns `timeMs` as ISO UTC, but never earlier than the visit's latest step: clocks differ and can be set back. */
export function clampEventTime(visit, timeMs) {
  const lastEventTime = getLastEventTime(visit);
  return new Date(Math.max(timeMs, lastEventTime ? Date.parse(lastEventTime) : timeMs)).toISOString();
}

/** @returns {import('./mileage').TravelInterval} A visit cancelled on the way stops travelling then. */
export function getTravelInterval(visit) {
  return { travelStartedAt: visit.travelStartedAt, arrivedAt: visit.arrivedAt ?? visit.cancelledAt ?? null };
}

export function calculateTravelMinutes(visit, nowMs) {
  const { travelStartedAt, arrivedAt } = getTravelInterval(visit);
  return travelStartedAt ? calculateWorkMinutes(travelStartedAt, arrivedAt ?? clampEventTime(visit, nowMs)) : 0;
}

/** Returns the minutes on the work timer, which runs only while the visit is on site. */
export function calculateTimerMinutes(visit, nowMs) {
  return visit.status === 'on_site' ? calculateWorkMinutes(visit.arrivedAt, clampEventTime(visit, nowMs)) : 0;
}

export function isActiveSinceEarlierDay(visit, nowMs) {
  return isVisitActive(visit) && differenceInCalendarDays(nowMs, Date.parse(getLastEventTime(visit))) > 0;
}

/** Returns the arrival time to propose: now, or for a forgotten visit the end of its track or its planned start. */
export function suggestArrivalTime(visit, trackSummary, nowMs) {
  if (!isActiveSinceEarlierDay(visit, nowMs)) return clampEventTime(visit, nowMs);
  const likelyMs = trackSummary.standstillStartMs ?? trackSummary.lastFix?.timeMs ?? Date.parse(visit.plannedStart);
  return clampEventTime(visit, Math.min(likelyMs, nowMs));
}

/** Returns the finish time to propose: now, or for a forgotten visit its arrival plus its planned duration. */
export function suggestFinishTime(visit, nowMs) {
  if (!isActiveSinceEarlierDay(visit, nowMs)) return clampEventTime(visit, nowMs);
  const plannedDurationMs = Date.parse(visit.plannedEnd) - Date.parse(visit.plannedStart);
  return clampEventTime(visit, Math.min(Date.parse(visit.arrivedAt) + plannedDurationMs, nowMs));
}
