import { findLocationProblem } from '@calculations/trackingState';
import { getTrackId } from '@repositories/trackRepository';
import { findActiveVisit } from '@repositories/visitProgressRepository';
import { createCoalescedTask } from '@sync/coalescedTask';
import { reconcileActiveVisit } from './activeVisitReconciliation';
import { finalizeTracks } from './trackFinalization';

// Location can be switched on from the notification shade, which raises no app event.
const RECHECK_DELAY_MS = 15_000;

/** Turns GPS off. The active track goes first, because without one the background task also stops itself. */
export async function stopTracking({ locationService, logger, trackStorage }) {
  try {
    await trackStorage.clearActiveTrack();
  } catch (error) {
    logger.warn('clearing the active track failed', error);
  }
  await locationService.stopTracking();
}

/**
 * Keeps GPS running exactly while the user's visit is travelling. It follows the records, not the buttons, so a
 * relaunch, a discarded operation and a change from another phone all take the same path.
 */
export function startTrackingReconciler(workspace) {
  const { appLifecycle, clock, locationService, logger, trackStorage } = workspace.services;
  // A failed run is repeated. Meanwhile the screen reports the missing GPS signal.
  const task = createCoalescedTask(reconcileTracking, (error) => {
    logger.warn('reconciling GPS tracking failed', error);
    scheduleRecheck();
  });
  let trackedVisitId = null;
  let isKnownStopped = false;
  let isDetached = false;
  let recheckHandle = null;

  function scheduleRecheck() {
    clock.clearTimeout(recheckHandle);
    if (!isDetached) recheckHandle = clock.setTimeout(task.requestRun, RECHECK_DELAY_MS);
  }

  async function ensureStopped() {
    if (isKnownStopped) return;
    trackedVisitId = null;
    await stopTracking(workspace.services);
    isKnownStopped = true;
  }

  async function ensureTracking(visitId) {
    // Android refuses to start in the background. A task that already runs there is left alone.
    if (!appLifecycle.isActive()) return;
    scheduleRecheck();
    if (findLocationProblem(await locationService.getPermission())) {
      await ensureStopped();
    } else if (trackedVisitId !== visitId) {
      isKnownStopped = false;
      await trackStorage.setActiveTrack(getTrackId(workspace, visitId));
      await locationService.startTracking();
      trackedVisitId = visitId;
    }
  }

  async function reconcileTracking() {
    if (isDetached) return;
    const visit = await findActiveVisit(workspace);
    if (visit?.status === 'travelling') await ensureTracking(visit.id);
    // While visits are being downloaded again, the travelling one may only be missing.
    else if (workspace.records.isComplete('visits') || (await isTrackedVisitCached())) await ensureStopped();

    if (!workspace.records.isComplete('visits')) return;
    // A start that is queued again keeps its track from being deleted, so this comes first.
    await reconcileActiveVisit(workspace);
    await finalizeTracks(workspace);
  }

  async function isTrackedVisitCached() {
    return trackedVisitId !== null && (await workspace.records.getRecord('visits', trackedVisitId)) !== null;
  }

  const unsubscribeFromRecords = workspace.records.subscribe((resources) => {
    if (resources.includes('visits')) task.requestRun();
  });
  const unsubscribeFromLifecycle = appLifecycle.subscribe((isActive) => {
    if (!isActive) return;
    // The system may have ended the service while the app was away, and starting again is harmless.
    trackedVisitId = null;
    task.requestRun();
  });
  task.requestRun();

  /** Stops reconciling and leaves GPS as it is. */
  async function stopReconciling() {
    isDetached = true;
    unsubscribeFromRecords();
    unsubscribeFromLifecycle();
    clock.clearTimeout(recheckHandle);
    await task.waitUntilIdle();
  }

  return { stopReconciling, waitUntilIdle: task.waitUntilIdle };
}
