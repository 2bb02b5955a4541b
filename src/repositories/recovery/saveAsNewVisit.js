import { getOperationVisitId, isVisitAction } from '@sync/operation';
import { buildCreateOperation, buildVisitActionOperation } from '../recordOperations';
import { copyTrack, getTrackId } from '../tracking/trackRepository';
import { changePayload, listWithDependents, requeueOperations } from './operationChains';

/**
 * Moves the refused times, mileage, entries and comments of a visit to a new one, planned as the user last saw it.
 * What the server had already accepted stays on the old visit, so nothing is counted twice.
 * @returns {Promise<string>} the new visit's id
 */
export async function saveAsNewVisit(workspace, failedOperation) {
  const oldVisit = failedOperation.baseRecord;
  const refusals = workspace.queue
    .listOperations()
    .filter((operation) => operation.isFailed && getOperationVisitId(operation) === oldVisit.id);
  const operations = listWithDependents(workspace, refusals);

  const { customerId, ticketId, address, lat, lng, plannedStart, plannedEnd, notes } = oldVisit;
  const plan = {
    customerId,
    ticketId,
    technicianId: workspace.userId,
    address,
    lat,
    lng,
    plannedStart,
    plannedEnd,
    notes,
  };
  const createOperation = buildCreateOperation(workspace, 'visits', plan);
  const newVisit = createOperation.payload;
  const newOperations = [
    createOperation,
    ...buildEarlierSteps(workspace, newVisit, operations.find(isVisitAction)),
    ...moveOperations(operations, newVisit),
  ];

  const hasTravel = operations.some(({ kind }) => kind === 'start-travel' || kind === 'arrive');
  if (hasTravel) await copyTrack(workspace, oldVisit.id, newVisit.id);
  await requeueOperations(workspace, operations, newOperations);
  // The new visit is stored by now. If this fails, the tracking reconciler settles the old track.
  const { trackStorage } = workspace.services;
  if (hasTravel) await Promise.allSettled([trackStorage.deleteTrack(getTrackId(workspace, oldVisit.id))]);
  return newVisit.id;
}

/** Builds the steps that bring the new visit to where the first refused one begins. */
function buildEarlierSteps(workspace, newVisit, firstAction) {
  const buildStep = (kind, occurredAt) => buildVisitActionOperation(workspace, kind, newVisit, { occurredAt });
  const { travelStartedAt, arrivedAt } = firstAction?.baseRecord ?? {};
  if (firstAction?.kind === 'arrive')
    return [buildStep('start-travel', travelStartedAt ?? firstAction.payload.occurredAt)];
  if (firstAction?.kind === 'complete') return [buildStep('start-travel', arrivedAt), buildStep('arrive', arrivedAt)];
  return [];
}

function moveOperations(operations, newVisit) {
  const unsentEntryIds = new Set(
    operations.map(({ kind, recordId, payload }) => (kind === 'create' ? recordId : payload?.timeEntryId)),
  );
  return operations
    .filter(({ resource, kind }) => resource !== 'visits' || kind !== 'delete')
    .map((operation) => {
      if (operation.resource === 'visits') return moveVisitOperation(operation, newVisit);
      return unsentEntryIds.has(operation.recordId) ? moveEntryOperation(operation, newVisit) : operation;
    });
}

function moveVisitOperation(operation, newVisit) {
  // The new visit's customer and technician are final.
  const { customerId, technicianId, ...payload } = operation.payload;
  return {
    ...operation,
    recordId: newVisit.id,
    baseRecord: { ...operation.baseRecord, id: newVisit.id, technicianId: newVisit.technicianId },
    payload: { ...payload, updatedAt: newVisit.updatedAt },
  };
}

function moveEntryOperation(operation, newVisit) {
  const movedOperation = { ...operation, references: { ...operation.references, visitId: newVisit.id } };
  if (operation.kind === 'create')
    return changePayload({ ...movedOperation, baseRecord: newVisit }, { visitId: newVisit.id });
  const baseRecord = { ...operation.baseRecord, visitId: newVisit.id };
  if (operation.kind === 'delete') return { ...movedOperation, baseRecord };
  return changePayload({ ...movedOperation, baseRecord }, { updatedAt: newVisit.updatedAt });
}
