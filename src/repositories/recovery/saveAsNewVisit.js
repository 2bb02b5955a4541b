import { getOperationVisitId, isVisitStep } from '@sync/operation';
import { getRecordCopies, listWithDependents, requeueOperations } from '../operationQueueing';
import { buildCreateOperation, changePayload } from '../recordOperations';
import { copyTrack, getTrackId } from '../tracking/trackRepository';
import { findAcceptedRecord } from './obstacle';
import { buildParentOperations } from './restoration';
import { buildEarlierSteps } from './visitTimes';

/**
 * Moves the refused times, mileage, entries and comments of a visit to a new one, planned as the user last saw it.
 * What the server had already accepted stays on the old visit, so nothing is counted twice.
 * @returns {Promise<string>} the new visit's id
 */
export async function saveAsNewVisit(workspace, failedOperation) {
  const copies = getRecordCopies(failedOperation);
  const oldVisit = copies.visits;
  const refusals = workspace.queue
    .listOperations()
    .filter((operation) => operation.isFailed && getOperationVisitId(operation) === oldVisit.id);
  const operations = listWithDependents(workspace, refusals);

  const { customerId, address, lat, lng, plannedStart, plannedEnd, notes } = oldVisit;
  const parentOperations = await buildParentOperations(workspace, oldVisit, copies);
  const canLinkTicket =
    parentOperations !== null || (await findAcceptedRecord(workspace, 'tickets', oldVisit.ticketId));
  const plan = {
    customerId,
    ticketId: canLinkTicket ? oldVisit.ticketId : null,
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
    ...(parentOperations ?? []),
    createOperation,
    ...(await buildLeadingSteps(workspace, newVisit, operations.find(isVisitStep))),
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
async function buildLeadingSteps(workspace, newVisit, firstStep) {
  if (!firstStep) return [];
  const { id, travelStartedAt, arrivedAt } = firstStep.baseRecord;
  const isDriveCounted = Boolean((await findAcceptedRecord(workspace, 'visits', id))?.arrivedAt);
  if (firstStep.kind === 'complete' && isDriveCounted) {
    const stepWithoutDrive = { ...firstStep, baseRecord: { ...firstStep.baseRecord, mileageSource: null } };
    return buildEarlierSteps(workspace, newVisit, stepWithoutDrive, { travelStartedAt: arrivedAt, arrivedAt });
  }
  const times = { travelStartedAt: travelStartedAt ?? arrivedAt ?? firstStep.payload.occurredAt, arrivedAt };
  return buildEarlierSteps(workspace, newVisit, firstStep, times);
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
    payload,
  };
}

function moveEntryOperation(operation, newVisit) {
  const movedOperation = { ...operation, references: { ...operation.references, visitId: newVisit.id } };
  if (operation.kind === 'create')
    return changePayload({ ...movedOperation, baseRecord: newVisit }, { visitId: newVisit.id });
  return { ...movedOperation, baseRecord: { ...operation.baseRecord, visitId: newVisit.id } };
}
