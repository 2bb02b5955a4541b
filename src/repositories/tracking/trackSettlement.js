import { getTravelInterval } from '@calculations/visitTimes';
import { enqueueOperations } from '../operationQueueing';
import { buildUpdateOperation } from '../recordOperations';
import { getTrackId, readGpsMileageKm } from './trackRepository';

/** Queues the GPS total of each stored track whose drive has ended, and deletes the tracks of finished visits. */
export async function settleTracks(workspace) {
  for (const visitId of await workspace.services.trackStorage.listVisitIds(workspace)) {
    await workspace.runExclusive(() => settleTrack(workspace, visitId));
  }
}

async function settleTrack(workspace, visitId) {
  if (!workspace.records.isComplete('visits')) return;
  const visit = await workspace.records.getRecord('visits', visitId);
  if (visit?.status === 'travelling' || hasUnappliedTravel(workspace, visitId, visit)) return;
  if (visit?.status === 'on_site' && visit.mileageSource) return;

  if (visit?.travelStartedAt) await queueGpsTotal(workspace, visit);
  if (visit?.status !== 'on_site') await workspace.services.trackStorage.deleteTrack(getTrackId(workspace, visitId));
}

/** Travel queued for a visit that was cancelled or deleted meanwhile can be saved as a new visit, with its track. */
function hasUnappliedTravel(workspace, visitId, visit) {
  const eventTimeByKind = { 'start-travel': visit?.travelStartedAt, arrive: visit?.arrivedAt };
  return workspace.queue
    .listOperations()
    .filter(({ kind, recordId }) => recordId === visitId && kind in eventTimeByKind)
    .some(({ kind, payload }) => payload.occurredAt !== eventTimeByKind[kind]);
}

async function queueGpsTotal(workspace, visit) {
  if (visit.mileageSource === 'manual') return;
  const mileageKm = await readGpsMileageKm(workspace, visit.id, getTravelInterval(visit));
  // The user's second phone may have stayed behind, so the longer of two GPS totals stands.
  if (mileageKm === null || (visit.mileageSource === 'gps' && mileageKm <= visit.mileageKm)) return;
  const operation = buildUpdateOperation(workspace, 'visits', visit, { mileageKm, mileageSource: 'gps' });
  await enqueueOperations(workspace, [operation]);
}
