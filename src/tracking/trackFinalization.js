import { analyzeDrive } from '@calculations/driveStops';
import { measureMileage } from '@calculations/mileage';
import { getTravelInterval } from '@calculations/visitTimes';
import { defineCommand } from '@repositories/defineCommand';
import { enqueueOperations } from '@repositories/operationQueueing';
import { buildUpdateOperation } from '@repositories/recordOperations';
import { getTrackId, readTrackPoints } from '@repositories/trackRepository';
import { hasGpsMileage, hasStopTime } from '@waydesk/domain';

/** Queues the GPS total of each stored track whose drive has ended, and deletes the tracks of finished visits. */
export async function finalizeTracks(workspace) {
  for (const visitId of await workspace.services.trackStorage.listVisitIds(workspace)) {
    await finalizeTrack(workspace, visitId);
  }
}

const finalizeTrack = defineCommand(async (workspace, visitId) => {
  if (!workspace.records.isComplete('visits')) return;
  const visit = await workspace.records.getRecord('visits', visitId);
  if (visit?.status === 'travelling' || hasUnappliedTravel(workspace, visitId, visit)) return;
  if (visit?.status === 'on_site' && visit.mileageSource) return;

  if (visit?.travelStartedAt) await queueMeasuredDrive(workspace, visit);
  if (visit?.status !== 'on_site') await workspace.services.trackStorage.deleteTrack(getTrackId(workspace, visitId));
});

/** Travel queued for a visit that was cancelled or deleted meanwhile can be saved as a new visit, with its track. */
function hasUnappliedTravel(workspace, visitId, visit) {
  const eventTimeByKind = { 'start-travel': visit?.travelStartedAt, arrive: visit?.arrivedAt };
  return workspace.queue
    .listOperations()
    .filter(({ kind, recordId }) => recordId === visitId && kind in eventTimeByKind)
    .some(({ kind, payload }) => payload.occurredAt !== eventTimeByKind[kind]);
}

async function queueMeasuredDrive(workspace, visit) {
  const points = await readTrackPoints(workspace, visit.id);
  const stopChanges = getStopChanges(visit, points);
  const mileage = measureMileage(points, getTravelInterval({ ...visit, ...stopChanges }));
  const changes = { ...stopChanges, ...(mileage && shouldReplaceMileage(visit, mileage) && mileage) };
  if (Object.keys(changes).length === 0) return;
  await enqueueOperations(workspace, [buildUpdateOperation(workspace, 'visits', visit, changes)]);
}

/** GPS runs until the phone learns of a cancellation, and all that was driven until then counts. */
function getStopChanges(visit, points) {
  if (visit.status !== 'cancelled' || visit.arrivedAt || hasStopTime(visit)) return {};
  const { endMs } = analyzeDrive(points, visit.travelStartedAt);
  return endMs > Date.parse(visit.cancelledAt) ? { stoppedAt: new Date(endMs).toISOString() } : {};
}

/** The user's second phone may have stayed behind, so the longer of two GPS totals stands. */
function shouldReplaceMileage(visit, { mileageKm, mileageSource }) {
  if (!hasGpsMileage(visit)) return visit.mileageSource === null;
  return mileageKm === visit.mileageKm ? mileageSource !== visit.mileageSource : mileageKm > visit.mileageKm;
}
