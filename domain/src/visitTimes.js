import { getLaterInstant } from './mergeFields.js';

/** Returns the instant that decides a visit's day: its arrival, else the start of travel, else the planned start. */
export function getEffectiveStart({ arrivedAt, travelStartedAt, plannedStart }) {
  return arrivedAt ?? travelStartedAt ?? plannedStart;
}

/** Returns the time of the visit's latest step, or null while it is scheduled. */
export function getLastEventTime(visit) {
  return visit.arrivedAt ?? visit.travelStartedAt ?? null;
}

/** Whether a cancelled visit says when its drive or work really ended. A time before its last step is outdated. */
export function hasStopTime(visit) {
  return visit.status === 'cancelled' && Boolean(visit.stoppedAt) && visit.stoppedAt >= getLastEventTime(visit);
}

/** Returns when the drive or work of a finished visit ended, or null while it is not finished. */
export function getVisitEndTime(visit) {
  if (visit.status !== 'cancelled') return visit.completedAt;
  return hasStopTime(visit) ? visit.stoppedAt : getLaterInstant(visit.cancelledAt, getLastEventTime(visit));
}

/** Returns when the drive to the site ended, or null while it has not. A visit cancelled on the way ends it then. */
export function getTravelEndTime(visit) {
  return visit.arrivedAt ?? getVisitEndTime(visit);
}
