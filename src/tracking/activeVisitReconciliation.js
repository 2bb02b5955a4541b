import { isVisitLeftOpen } from '@calculations/visitTimes';
import { defineCommand } from '@repositories/defineCommand';
import { enqueueOperations } from '@repositories/operationQueueing';
import { buildUpdateOperation } from '@repositories/recordOperations';
import { findRecord } from '@repositories/recordQueries';
import { buildRecordedSteps } from '@repositories/recovery/visitTimes';
import { findActiveVisit } from '@repositories/visitProgressRepository';
import { createActiveVisitStorage } from '@services/storage/activeVisitStorage';
import { isVisitAction } from '@sync/operation';
import { calculateWorkMinutes, hasChangedFields, hasStopTime, TIME_FIELD_BY_STATUS } from '@waydesk/domain';

/**
 * Compares the visit that this phone last showed in progress with its current record, and queues what the phone
 * measured and the server lacks. Then it stores the visit that is in progress now.
 */
export const reconcileActiveVisit = defineCommand(async (workspace) => {
  const { records, services } = workspace;
  const storage = createActiveVisitStorage(services.keyValueStorage, workspace, services.logger);

  const copy = await storage.readCopy();
  const cacheVersion = records.getCacheVersion();
  const visit = copy && (await records.getRecord('visits', copy.visit.id));
  const activeVisit = await findActiveVisit(workspace);
  const parentRecords = activeVisit && (await readParentRecords(workspace, activeVisit));
  // A download can have cleared the cache during these reads.
  if (!records.isComplete('visits') || records.getCacheVersion() !== cacheVersion) return;

  const operations = copy ? buildMissingOperations(workspace, copy, visit) : [];
  if (operations.length > 0) {
    // This changes the visit, so another run follows and stores the copy.
    await enqueueOperations(workspace, operations);
    return;
  }
  const nextCopy = buildNextCopy(workspace, copy, activeVisit, parentRecords);
  if (nextCopy !== copy) await (nextCopy ? storage.writeCopy(nextCopy) : storage.deleteCopy());
});

/** A restored backup can lack the visit's customer and ticket too, and recovery creates them again from these. */
async function readParentRecords(workspace, { customerId, ticketId }) {
  const customer = await findRecord(workspace, 'customers', customerId);
  const ticket = await findRecord(workspace, 'tickets', ticketId);
  return { ...(customer && { customers: { ...customer, notes: '' } }), ...(ticket && { tickets: ticket }) };
}

function buildMissingOperations(workspace, { visit: shownVisit, parentRecords, cacheVersion, isUndone }, visit) {
  // If an unsent action is refused, its card delivers the steps before it too.
  if (isUndone || listUnsentActions(workspace, shownVisit.id).length > 0) return [];

  const isBackupRestored = cacheVersion !== workspace.records.getCacheVersion();
  const lacksStep = !visit?.[TIME_FIELD_BY_STATUS[shownVisit.status]];
  if (isBackupRestored && lacksStep) {
    return buildLostSteps(workspace, shownVisit, visit).map((operation) => ({ ...operation, parentRecords }));
  }
  return visit ? buildTimerStop(workspace, shownVisit, visit) : [];
}

function buildLostSteps(workspace, shownVisit, visit) {
  const baseVisit = { ...shownVisit, notes: visit?.notes ?? '', mileageSource: visit?.mileageSource ?? null };
  return buildRecordedSteps(workspace, baseVisit, shownVisit).filter(
    ({ kind }) => kind !== 'start-travel' || !visit?.travelStartedAt,
  );
}

/** The work timer runs until the phone learns of a cancellation, unless the technician had left it running. */
function buildTimerStop(workspace, shownVisit, visit) {
  const isInterrupted = shownVisit.status === 'on_site' && visit.status === 'cancelled' && Boolean(visit.arrivedAt);
  if (!isInterrupted || hasStopTime(visit) || isVisitLeftOpen(shownVisit, workspace.services.clock.now())) return [];
  const stoppedAt = workspace.getCurrentTime();
  if (calculateWorkMinutes(visit.cancelledAt, stoppedAt) < 1) return [];
  return [buildUpdateOperation(workspace, 'visits', visit, { stoppedAt })];
}

/** @returns {import('@services/storage/activeVisitStorage').ActiveVisitCopy|null} `copy` itself if it is current */
function buildNextCopy(workspace, copy, activeVisit, parentRecords) {
  if (!activeVisit) {
    const isUndone = copy && listUnsentActions(workspace, copy.visit.id).some(({ kind }) => kind === 'undo-travel');
    // An undo that counts as delivered leaves the visit travelling in the cache until the next download.
    return isUndone ? { ...copy, isUndone } : null;
  }
  // The copy stays after sign-out, and notes can hold access codes.
  const { notes, syncState, ...visit } = activeVisit;
  const cacheVersion = workspace.records.getCacheVersion();
  const isCurrent =
    copy?.cacheVersion === cacheVersion &&
    !hasChangedFields(copy.visit, visit) &&
    JSON.stringify(copy.parentRecords) === JSON.stringify(parentRecords);
  return isCurrent ? copy : { visit, parentRecords, cacheVersion };
}

function listUnsentActions(workspace, visitId) {
  return workspace.queue
    .listOperations()
    .filter((operation) => isVisitAction(operation) && operation.recordId === visitId);
}
