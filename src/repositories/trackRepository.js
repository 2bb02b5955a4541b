import { analyzeDrive } from '@calculations/driveStops';
import { createLiveTrack } from '@calculations/liveTrack';
import { measureMileage } from '@calculations/mileage';

/** @returns {import('@services/storage/trackStorage').TrackId} */
export function getTrackId({ userId, deskId }, visitId) {
  return { userId, deskId, visitId };
}

export function readTrackPoints(workspace, visitId) {
  return workspace.services.trackStorage.readPoints(getTrackId(workspace, visitId));
}

/** @returns {Promise<import('@calculations/driveStops').Drive>} without stops unless this phone has the visit's track */
export async function readDrive(workspace, { id, travelStartedAt }) {
  return analyzeDrive(await readTrackPoints(workspace, id), travelStartedAt);
}

/** Resolves to the GPS total for `interval`, or to null when the track has no usable point. */
export async function readGpsMileageKm(workspace, visitId, interval) {
  return measureMileage(await readTrackPoints(workspace, visitId), interval)?.mileageKm ?? null;
}

/** Call it inside the command that queues the new visit, or the copy is deleted as unused. */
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
  const { appLifecycle, logger, trackStorage } = workspace.services;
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
  readTrackPoints(workspace, visitId).then(startReporting, (error) => {
    logger.warn('reading a GPS track failed', error);
    startReporting([]);
  });

  return () => {
    isStopped = true;
    unsubscribeFromLifecycle();
    unsubscribeFromPoints();
  };
}
