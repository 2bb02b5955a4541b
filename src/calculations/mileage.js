import { LIMITS } from '@waydesk/domain';
import { calculateDistanceM, calculatePathLengthM } from './distance';
import { createStandstillFilter } from './standstillFilter';

/**
 * @typedef {{lat: number, lng: number, accuracyM: number|null, ts: string}} TrackPoint
 * @typedef {{lat: number, lng: number, timeMs: number}} Fix A usable track point with its parsed time.
 * @typedef {{travelStartedAt: string, arrivedAt: string|null}} TravelInterval
 * @typedef {{mileageKm: number, lastFix: Fix|null, hasGap: boolean}} TrackSummary
 */

export const MAX_ACCURACY_M = 50;
const MAX_SPEED_KMH = 200;
export const MAX_GAP_MS = 120_000;

function hasUsableAccuracy({ accuracyM }) {
  const isUnknown = accuracyM === null || accuracyM === undefined;
  return isUnknown || (accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M);
}

function calculateSpeedKmh(from, to) {
  return (calculateDistanceM(from, to) / (to.timeMs - from.timeMs)) * 3600;
}

/**
 * Returns the accurate points inside the travel interval, in time order and without repeated timestamps.
 *
 * @param {TrackPoint[]} trackPoints
 * @param {TravelInterval} interval
 * @returns {Fix[]}
 */
export function selectUsableFixes(trackPoints, { travelStartedAt, arrivedAt }) {
  const startMs = Date.parse(travelStartedAt);
  const endMs = arrivedAt ? Date.parse(arrivedAt) : Infinity;
  return trackPoints
    .filter((point) => hasUsableAccuracy(point) && Number.isFinite(point.lat) && Number.isFinite(point.lng))
    .map(({ lat, lng, ts }) => ({ lat, lng, timeMs: Date.parse(ts) }))
    .filter(({ timeMs }) => timeMs >= startMs && timeMs <= endMs)
    .sort((first, second) => first.timeMs - second.timeMs)
    .filter((fix, index, fixes) => index === 0 || fix.timeMs !== fixes[index - 1].timeMs);
}

/**
 * Sums a track one fix at a time. Fixes must be added in strictly increasing time order.
 *
 * @param {string} travelStartedAt
 * @param {(fix: Fix) => void} [onFixFinalized] Receives each fix that is certain to count, in order.
 */
export function createMileageAccumulator(travelStartedAt, onFixFinalized) {
  let keptCount = 0;
  let firstFix = null;
  let lastFix = null;
  let hasInnerGap = false;
  let finalizedM = 0;
  let lastFinalizedFix = null;

  const standstillFilter = createStandstillFilter((fix) => {
    finalizedM += calculateDistanceM(lastFinalizedFix ?? fix, fix);
    lastFinalizedFix = fix;
    onFixFinalized?.(fix);
  });

  function addFix(fix) {
    if (lastFix && calculateSpeedKmh(lastFix, fix) > MAX_SPEED_KMH) {
      if (keptCount > 1) return;
      // A first fix can be a cached position from elsewhere, so it is the one replaced.
      keptCount = 0;
      standstillFilter.clearBuffer();
    }
    if (keptCount === 0) firstFix = fix;
    else if (fix.timeMs - lastFix.timeMs > MAX_GAP_MS) hasInnerGap = true;
    keptCount += 1;
    lastFix = fix;
    standstillFilter.addFix(fix);
  }

  /** @returns {TrackSummary} `hasGap` covers the interval from the start of travel to `lastFix`. */
  function getSummary() {
    if (!lastFix) return { mileageKm: 0, lastFix: null, hasGap: false };
    const bufferedFixes = standstillFilter.getBufferedFixes();
    const totalM = finalizedM + calculatePathLengthM([lastFinalizedFix ?? firstFix, ...bufferedFixes]);
    const hasStartGap = firstFix.timeMs - Date.parse(travelStartedAt) > MAX_GAP_MS;
    return { mileageKm: Math.round(totalM / 100) / 10, lastFix, hasGap: hasStartGap || hasInnerGap };
  }

  return { addFix, getSummary, getBufferedFixes: standstillFilter.getBufferedFixes };
}

/**
 * @param {TrackPoint[]} trackPoints
 * @param {TravelInterval} interval
 * @returns {TrackSummary}
 */
export function summarizeTrack(trackPoints, interval) {
  const accumulator = createMileageAccumulator(interval.travelStartedAt);
  selectUsableFixes(trackPoints, interval).forEach(accumulator.addFix);
  return accumulator.getSummary();
}

/**
 * Returns the distance driven, rounded to 0.1 km and at most the limit. `arrivedAt` is null while travelling.
 *
 * @param {TrackPoint[]} trackPoints
 * @param {TravelInterval} interval
 */
export function calculateMileageKm(trackPoints, interval) {
  return Math.min(summarizeTrack(trackPoints, interval).mileageKm, LIMITS.mileageKm.max);
}

/**
 * Returns true when the track has no usable point, or a gap over MAX_GAP_MS anywhere up to `endMs`.
 *
 * @param {TrackSummary} summary
 * @param {number} endMs The arrival time, or the current time while travelling.
 */
export function isTrackIncomplete({ lastFix, hasGap }, endMs) {
  return !lastFix || hasGap || endMs - lastFix.timeMs > MAX_GAP_MS;
}

/**
 * Returns the fields that record a drive, or null when the track has no usable point.
 *
 * @param {TrackPoint[]} trackPoints
 * @param {TravelInterval} interval Without `arrivedAt` it ends with the track.
 * @returns {{mileageKm: number, mileageSource: 'gps'|'gps_incomplete'}|null}
 */
export function measureMileage(trackPoints, interval) {
  const summary = summarizeTrack(trackPoints, interval);
  if (!summary.lastFix) return null;
  const endMs = interval.arrivedAt ? Date.parse(interval.arrivedAt) : summary.lastFix.timeMs;
  return {
    mileageKm: calculateMileageKm(trackPoints, interval),
    mileageSource: isTrackIncomplete(summary, endMs) ? 'gps_incomplete' : 'gps',
  };
}
