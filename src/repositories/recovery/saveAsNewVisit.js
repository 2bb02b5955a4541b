import { getOperationVisitId, isVisitStep } from '@sync/operation';
import { getLastEventTime, omitFields } from '@waydesk/domain';
import { getRecordCopies, listWithDependents, requeueOperations } from '../operationQueueing';
import { buildCreateOperation, buildUpdateOperation, changePayload, getChangedFields } from '../recordOperations';
import { copyTrack, getTrackId } from '../trackRepository';
import { findAcceptedRecord } from './obstacle';
import { buildParentOperations } from './restoration';
import { buildRecordedSteps } from './visitTimes';

/**
 * Moves the refused times, mileage, entries and comments of a visit to a new one, planned as the user last saw it.
 * Accepted entries stay on the old visit, and so does a drive whose arrival was accepted. Nothing is counted twice.
 * @returns {Promise<string>} the new visit's id
 */
export async function saveAsNewVisit(workspace, failedOperation) {
  const copies = getRecordCopies(failedOperation);
  const oldVisit = copies.visits;
  const refusals = workspace.queue
    .listOperations()
    .filter((operation) => operation.isFailed && getOperationVisitId(operation) === oldVisit.id);
  const operations = listWithDependents(workspace, refusals);

  const { customerId, siteId, address, lat, lng, plannedStart, plannedEnd, notes } = oldVisit;
  const parentOperations = await buildParentOperations(workspace, oldVisit, copies);
  const canLinkTicket =
    parentOperations !== null || (await findAcceptedRecord(workspace, 'tickets', oldVisit.ticketId));
  const plan = {
    customerId,
    ticketId: canLinkTicket ? oldVisit.ticketId : null,
    technicianId: workspace.userId,
    siteId,
    address,
    lat,
    lng,
    plannedStart,
    plannedEnd,
    notes,
  };
  const createOperation = buildCreateOperation(workspace, 'visits', plan);
  const newVisit = createOperation.payload;
  const acceptedVisit = await findAcceptedRecord(workspace, 'visits', oldVisit.id);
  const firstStep = operations.find(isVisitStep);
  const keepsDrive = firstStep?.kind === 'complete' && Boolean(acceptedVisit?.arrivedAt);
  const newOperations = [
    ...(parentOperations ?? []),
    createOperation,
    ...(firstStep ? buildLeadingSteps(workspace, newVisit, firstStep, keepsDrive) : []),
    ...moveOperations(operations, newVisit, keepsDrive),
    ...buildOldVisitOperations(workspace, acceptedVisit, firstStep),
  ];

  const hasTravel = operations.some(({ kind }) => kind === 'start-travel' || kind === 'arrive');
  if (hasTravel) await copyTrack(workspace, oldVisit.id, newVisit.id);
  await requeueOperations(workspace, operations, newOperations);
  if (hasTravel) await deleteOldTrack(workspace, oldVisit.id);
  return newVisit.id;
}

/** The new visit is stored by now. If this fails, the tracking reconciler deletes the track. */
async function deleteOldTrack(workspace, visitId) {
  const { logger, trackStorage } = workspace.services;
  try {
    await trackStorage.deleteTrack(getTrackId(workspace, visitId));
  } catch (error) {
    logger.warn('deleting the track of a replaced visit failed', error);
  }
}

/** Builds the steps that bring the new visit to where the first refused one begins. */
function buildLeadingSteps(workspace, newVisit, { kind, payload, baseRecord }, keepsDrive) {
  if (kind === 'start-travel') return [];
  const withoutDrive = { travelStartedAt: baseRecord.arrivedAt, mileageSource: null };
  const withDrive = { travelStartedAt: baseRecord.travelStartedAt ?? baseRecord.arrivedAt ?? payload.occurredAt };
  return buildRecordedSteps(workspace, newVisit, {
    ...baseRecord,
    ...(keepsDrive ? withoutDrive : withDrive),
    arrivedAt: kind === 'complete' ? baseRecord.arrivedAt : null,
  });
}

/** Ends a cancelled visit where the new one takes over: at its arrival, or at its start and without mileage. */
function buildOldVisitOperations(workspace, visit, firstStep) {
  const isOwnCancelledVisit = visit?.status === 'cancelled' && visit.technicianId === workspace.userId;
  const isContinued = firstStep?.kind === 'arrive' || firstStep?.kind === 'complete';
  if (!isOwnCancelledVisit || !isContinued || !visit.travelStartedAt) return [];

  const stoppedAt = getLastEventTime(visit);
  const isDriveMoved = firstStep.kind === 'arrive' || !visit.arrivedAt;
  const changes = getChangedFields('visits', visit, {
    stoppedAt,
    ...(isDriveMoved && { travelStartedAt: stoppedAt }),
    ...(isDriveMoved && visit.mileageKm > 0 && { mileageKm: 0, mileageSource: 'manual' }),
  });
  return [buildUpdateOperation(workspace, 'visits', visit, changes)];
}

function moveOperations(operations, newVisit, keepsDrive) {
  const unsentEntryIds = new Set(
    operations.map(({ kind, recordId, payload }) => (kind === 'create' ? recordId : payload?.timeEntryId)),
  );
  // The new visit replaces the old one, so neither its deletion nor the creation that would restore it moves along.
  return operations
    .filter(({ resource, kind }) => resource !== 'visits' || (kind !== 'create' && kind !== 'delete'))
    .map((operation) => {
      if (operation.resource === 'visits') return moveVisitOperation(operation, newVisit, keepsDrive);
      return unsentEntryIds.has(operation.recordId) ? moveEntryOperation(operation, newVisit) : operation;
    });
}

function moveVisitOperation(operation, newVisit, keepsDrive) {
  const { arrivedAt, completedAt, travelStartedAt, mileageSource } = operation.payload;
  const editsOnlyDrive = Boolean(travelStartedAt || mileageSource) && !arrivedAt && !completedAt;
  if (keepsDrive && editsOnlyDrive) return operation;

  // The new visit's customer and technician are final. Without a drive, it starts when it is reached.
  const payload = omitFields(operation.payload, [
    'customerId',
    'technicianId',
    ...(keepsDrive ? ['travelStartedAt'] : []),
  ]);
  return {
    ...operation,
    recordId: newVisit.id,
    baseRecord: { ...operation.baseRecord, id: newVisit.id, technicianId: newVisit.technicianId },
    payload: keepsDrive && arrivedAt ? { ...payload, travelStartedAt: arrivedAt } : payload,
  };
}

function moveEntryOperation(operation, newVisit) {
  const movedOperation = { ...operation, references: { ...operation.references, visitId: newVisit.id } };
  if (operation.kind === 'create')
    return changePayload({ ...movedOperation, baseRecord: newVisit }, { visitId: newVisit.id });
  return { ...movedOperation, baseRecord: { ...operation.baseRecord, visitId: newVisit.id } };
}
