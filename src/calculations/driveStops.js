import { calculateDistanceM } from './distance';
import { createMileageAccumulator, MAX_ACCURACY_M, MAX_GAP_MS, selectUsableFixes } from './mileage';
import { isStandstill, STANDSTILL_RADIUS_M } from './standstillFilter';

/**
 * A standstill in a track.
 * @typedef {object} Stop
 * @property {number} startMs
 * @property {number} endMs
 * @property {{lat: number, lng: number}} position
 * @property {number} mileageKm the distance driven up to it
 * @property {boolean} isFinal the track ends in it
 *
 * @typedef {object} Drive
 * @property {Stop[]} stops in time order
 * @property {number|null} endMs when the phone last moved; null without a usable point
 */

// The time picker drops the seconds, so a chosen time can be just before the stop that it means.
const PICKER_RESOLUTION_MS = 60_000;

/**
 * @param {import('./mileage').TrackPoint[]} trackPoints
 * @returns {Drive}
 */
export function analyzeDrive(trackPoints, travelStartedAt) {
  const fixes = selectUsableFixes(trackPoints, { travelStartedAt, arrivedAt: null });
  const countedFixes = [];
  const accumulator = createMileageAccumulator(travelStartedAt, (fix) => countedFixes.push(fix));
  fixes.forEach(accumulator.addFix);
  countedFixes.push(...accumulator.getBufferedFixes());
  const lastFixMs = countedFixes.at(-1)?.timeMs ?? null;

  // The mileage rule has reduced each standstill to its first and last fix.
  const standstills = countedFixes
    .slice(1)
    .map((fix, index) => [countedFixes[index], fix])
    .filter(isStandstill)
    .map(([first, last]) => locateStandstill(fixes, first, last));
  const stops = addMileage(joinAdjacentStops(standstills), fixes, travelStartedAt).map((stop) => ({
    ...stop,
    isFinal: lastFixMs - stop.endMs <= MAX_GAP_MS && isNearby(stop.position, countedFixes.at(-1)),
  }));
  return { stops, endMs: stops.find(({ isFinal }) => isFinal)?.startMs ?? lastFixMs };
}

/** @returns {Stop|undefined} the stop in which the phone was at `timeMs` */
export function findStopAt(stops, timeMs) {
  return stops.findLast(
    ({ startMs, endMs, isFinal }) =>
      timeMs > startMs - PICKER_RESOLUTION_MS && timeMs <= endMs + (isFinal ? MAX_GAP_MS : 0),
  );
}

export function isNearby(position, otherPosition) {
  return calculateDistanceM(position, otherPosition) <= STANDSTILL_RADIUS_M;
}

/** A standstill's first and last fix are on the way in and out. The phone is parked at the middle one. */
function locateStandstill(fixes, first, last) {
  const run = fixes.filter((fix) => fix.timeMs >= first.timeMs && fix.timeMs <= last.timeMs && isNearby(first, fix));
  const { lat, lng } = run[Math.floor(run.length / 2)];
  const position = { lat, lng };
  const firstParkedFix = run.find((fix) => calculateDistanceM(position, fix) <= MAX_ACCURACY_M);
  return { startMs: firstParkedFix.timeMs, endMs: last.timeMs, position };
}

/** Drift can carry the position out of a standstill's radius, which splits one stop into several. */
function joinAdjacentStops(standstills) {
  const stops = [];
  for (const standstill of standstills) {
    const previous = stops.at(-1);
    const isAdjacent = previous && standstill.startMs - previous.endMs <= MAX_GAP_MS;
    if (isAdjacent && isNearby(previous.position, standstill.position)) previous.endMs = standstill.endMs;
    else stops.push(standstill);
  }
  return stops;
}

function addMileage(stops, fixes, travelStartedAt) {
  const accumulator = createMileageAccumulator(travelStartedAt);
  return stops.map((stop, index) => {
    const previousStartMs = stops[index - 1]?.startMs ?? -Infinity;
    fixes.filter(({ timeMs }) => timeMs > previousStartMs && timeMs <= stop.startMs).forEach(accumulator.addFix);
    return { ...stop, mileageKm: accumulator.getSummary().mileageKm };
  });
}
