import { createLiveTrack } from '@calculations/liveTrack';
import { summarizeTrack } from '@calculations/mileage';
import { LIMITS } from '@waydesk/domain';

/** @returns {import('@services/storage/trackStorage').TrackId} */
export function getTrackId({ userId, deskId }, visitId) {
  return { userId, deskId, visitId };
}

/** Resolves to the GPS total for `interval`, or to null when the track has no usable point. */
export async function readGpsMileageKm(workspace, visitId, interval) {
  const points = await workspace.services.trackStorage.readPoints(getTrackId(workspace, visitId));
  const { mileageKm, lastFix } = summarizeTrack(points, interval);
  return lastFix ? Math.min(mileageKm, LIMITS.mileageKm.max) : null;
}

/** Call it inside `workspace.runExclusive`, with the step that queues the new visit, or the copy is deleted as unused. */
export function copyTrack(workspace, sourceVisitId, targetVisitId) {
  const { trackStorage } = workspace.services;
  return trackStorage.copyTrack(getTrackId(workspace, sourceVisitId), getTrackId(workspace, targetVisitId));
}

/**
 * Reports a visit's track once it is read, and again after each new batch while the app is on screen.
 *
 * @param {import('@calculations/mileage').TravelInterval} interval
 * @param {(snapshot: import('@calculations/liveTrack').TrackSnapshot) => void} onSnapshot
 * @returns {() => void} stops watching
 */
export function watchTrack(workspace, visitId, interval, onSnapshot) {
  const { appLifecycle, trackStorage } = workspace.services;
  const liveTrack = createLiveTrack(interval);
  let isReporting = false;
  let isStopped = false;

  function reportSnapshot() {
    if (isReporting && !isStopped && appLifecycle.isActive()) onSnapshot(liveTrack.getSnapshot());
  }

  function startReporting(storedPoints) {
    liveTrack.addPoints(storedPoints);
    isReporting = true;
    reportSnapshot();
  }

  const unsubscribeFromLifecycle = appLifecycle.subscribe(reportSnapshot);
  const unsubscribeFromPoints = trackStorage.subscribe((batch) => {
    if (batch.visitId !== visitId) return;
    liveTrack.addPoints(batch.points);
    reportSnapshot();
  });
  // A track that cannot be read shows as incomplete, which asks the technician for the figure.
  trackStorage.readPoints(getTrackId(workspace, visitId)).then(startReporting, () => startReporting([]));

  return () => {
    isStopped = true;
    unsubscribeFromLifecycle();
    unsubscribeFromPoints();
  };
}
