import { createMileageAccumulator, selectUsableFixes } from './mileage';
import { createPathSampler } from './pathSampler';

/**
 * @typedef {import('./mileage').TrackSummary & {path: {lat: number, lng: number}[]}} TrackSnapshot
 */

/**
 * Keeps the total and the drawable path of a track that is still growing. A point in time order costs
 * bounded work; only a late batch causes a recalculation.
 *
 * @param {import('./mileage').TravelInterval} interval
 */
export function createLiveTrack(interval) {
  const fixesByTime = new Map();
  let latestTimeMs = -Infinity;
  let pathSampler = createPathSampler();
  let accumulator = createMileageAccumulator(interval.travelStartedAt, pathSampler.addPosition);

  function recalculateTrack() {
    pathSampler = createPathSampler();
    accumulator = createMileageAccumulator(interval.travelStartedAt, pathSampler.addPosition);
    [...fixesByTime.values()].sort((first, second) => first.timeMs - second.timeMs).forEach(accumulator.addFix);
  }

  function addPoints(trackPoints) {
    const newFixes = selectUsableFixes(trackPoints, interval).filter((fix) => !fixesByTime.has(fix.timeMs));
    if (newFixes.length === 0) return;
    newFixes.forEach((fix) => fixesByTime.set(fix.timeMs, fix));

    if (newFixes[0].timeMs > latestTimeMs) newFixes.forEach(accumulator.addFix);
    else recalculateTrack();
    latestTimeMs = Math.max(latestTimeMs, newFixes[newFixes.length - 1].timeMs);
  }

  /** @returns {TrackSnapshot} */
  function getSnapshot() {
    return { ...accumulator.getSummary(), path: [...pathSampler.getVertices(), ...accumulator.getBufferedFixes()] };
  }

  return { addPoints, getSnapshot };
}
