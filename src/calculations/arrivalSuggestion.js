import { isNearby } from './driveStops';
import { getVisitPin } from './sitePin';
import { clampEventTime } from './visitTimes';

/** @import { Visit } from '@services/api/recordTypes' */

// Anything shorter is traffic, and a stop this close to the start is the wait before driving off.
const MIN_STOP_DURATION_MS = 5 * 60_000;
const MIN_STOP_MILEAGE_KM = 0.2;

/** @returns {import('./driveStops').Stop[]} the stops that can be the site */
export function listArrivalStops({ stops }) {
  return stops.filter(
    ({ startMs, endMs, mileageKm, isFinal }) =>
      isFinal || (endMs - startMs >= MIN_STOP_DURATION_MS && mileageKm >= MIN_STOP_MILEAGE_KM),
  );
}

/**
 * Estimates the arrival of a visit that was left open: the stop at its pin, else the longest stop that the technician
 * drove away from, else the end of the drive, else the planned start.
 *
 * @param {Visit} visit
 * @param {import('./driveStops').Drive} drive
 */
export function estimateArrivalTime(visit, drive, nowMs) {
  const stops = listArrivalStops(drive);
  const pin = getVisitPin(visit);
  const stopAtPin = stops.find(({ position }) => pin && isNearby(pin, position));
  const [longestStop] = stops
    .filter(({ isFinal }) => !isFinal)
    .sort((first, second) => second.endMs - second.startMs - (first.endMs - first.startMs));
  const likelyMs = (stopAtPin ?? longestStop)?.startMs ?? drive.endMs ?? Date.parse(visit.plannedStart);
  return clampEventTime(visit, Math.min(likelyMs, nowMs));
}
