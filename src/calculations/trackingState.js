import { MAX_GAP_MS } from './mileage';

/** @import { Visit } from '@services/api/recordTypes' */

/**
 * Returns why GPS cannot measure mileage, or null when it can.
 *
 * @param {import('@services/device/locationService').LocationPermission} permission
 * @returns {'servicesOff'|'denied'|'approximate'|null}
 */
export function findLocationProblem({ foreground, isPrecise, areServicesEnabled }) {
  if (!areServicesEnabled) return 'servicesOff';
  if (foreground !== 'granted') return 'denied';
  return isPrecise ? null : 'approximate';
}

/**
 * Returns why the technician should enter or check the mileage of their visit, or null.
 *
 * @param {{visit: Visit, track: import('./mileage').TrackSummary, permission: object, nowMs: number}} state
 * @returns {'servicesOff'|'denied'|'approximate'|'noSignal'|'incomplete'|'unrecorded'|null}
 */
export function findMileageProblem({ visit, track, permission, nowMs }) {
  if (visit.mileageSource === 'manual') return null;
  if (visit.status === 'travelling') return findLocationProblem(permission) ?? findSignalProblem(visit, track, nowMs);

  const wasDriven = Boolean(visit.arrivedAt) && visit.arrivedAt !== visit.travelStartedAt;
  return wasDriven && !visit.mileageSource ? 'unrecorded' : findRecordedProblem(visit);
}

/**
 * Returns the problem that is stored with the visit, which everyone who opens it sees.
 * @param {Visit} visit
 */
export function findRecordedProblem(visit) {
  return visit.mileageSource === 'gps_incomplete' ? 'incomplete' : null;
}

function findSignalProblem(visit, track, nowMs) {
  const lastSignalMs = track.lastFix?.timeMs ?? Date.parse(visit.travelStartedAt);
  if (nowMs - lastSignalMs > MAX_GAP_MS) return 'noSignal';
  return track.hasGap ? 'incomplete' : null;
}

/**
 * Returns the mileage to show: the live total while travelling, else the recorded one, or null without either.
 * @param {Visit} visit
 */
export function getCurrentMileageKm(visit, track) {
  const isLive = visit.status === 'travelling' && visit.mileageSource !== 'manual' && Boolean(track?.lastFix);
  if (isLive) return track.mileageKm;
  return visit.mileageSource ? visit.mileageKm : null;
}
