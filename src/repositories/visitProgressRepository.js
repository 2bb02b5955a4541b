import { findStopAt } from '@calculations/driveStops';
import { measureMileage } from '@calculations/mileage';
import { getVisitPin } from '@calculations/sitePin';
import { clampEventTime } from '@calculations/visitTimes';
import {
  assertCanArrive,
  assertCanCancelVisit,
  assertCanCompleteVisit,
  assertCanEditVisit,
  assertCanStartTravel,
  assertCanUndoTravel,
  getLaterInstant,
  isVisitActive,
} from '@waydesk/domain';
import { defineCommand } from './defineCommand';
import { getCurrentMember } from './memberRepository';
import { enqueueOperations, requeueOperations } from './operationQueueing';
import {
  buildCreateOperation,
  buildUpdateOperation,
  buildVisitActionOperation,
  changePayload,
  createId,
} from './recordOperations';
import { findRecord, requireRecord } from './recordQueries';
import { resendFinishedVisits } from './recovery/resendFinishedVisits';
import { buildReturnVisitOperations } from './returnVisitOperations';
import { readDrive, readTrackPoints } from './trackRepository';

/** @import { Visit } from '@services/api/recordTypes' */
/** @import { ReturnVisit } from './returnVisitOperations' */

// The time picker has no seconds, so a chosen time that means "now" can be this old.
const MAX_CURRENT_ARRIVAL_AGE_MS = 90_000;

/**
 * Resolves to the user's visit that is travelling or on site, or to null.
 * @returns {Promise<Visit|null>}
 */
export async function findActiveVisit(workspace) {
  const visits = await workspace.records.listRecordsBy('visits', isVisitActive, [true]);
  const activeVisits = visits.filter((visit) => visit.technicianId === workspace.userId);
  // A visit whose creation was refused can be active next to one that another phone started.
  return activeVisits.find((visit) => !visit.isRefused) ?? activeVisits[0] ?? null;
}

/** Stores, in one step, the operations that `buildOperations({member, visit, currentTime})` returns. */
const runVisitCommand = defineCommand(async (workspace, visitId, buildOperations) => {
  const member = await getCurrentMember(workspace);
  const visit = await requireRecord(workspace, 'visits', visitId);
  const currentTime = clampEventTime(visit, workspace.services.clock.now());
  const operations = await buildOperations({ member, visit, currentTime });
  await enqueueOperations(workspace, operations.filter(Boolean));
});

async function runFinalVisitCommand(workspace, visitId, buildOperations) {
  await runVisitCommand(workspace, visitId, buildOperations);
  await resendBlockedVisits(workspace);
}

/** The user's step is stored by now. If this fails, the refused visits keep their Retry action. */
async function resendBlockedVisits(workspace) {
  try {
    await resendFinishedVisits(workspace);
  } catch (error) {
    workspace.services.logger.warn('resending finished visits failed', error);
  }
}

async function buildStartOperation(workspace, { member, visit, occurredAt }) {
  assertCanStartTravel({ member, visit, activeVisit: await findActiveVisit(workspace) });
  return buildVisitActionOperation(workspace, 'start-travel', visit, { occurredAt, customerId: visit.customerId });
}

function buildManualMileageOperation(workspace, visit, mileageKm) {
  return buildUpdateOperation(workspace, 'visits', visit, { mileageKm, mileageSource: 'manual' });
}

/** Resolves to where the phone was at the arrival, if that is known and the visit needs a pin. */
async function findMissingPin(workspace, visitId, occurredAt) {
  const { clock, locationService, logger } = workspace.services;
  const visit = await requireRecord(workspace, 'visits', visitId);
  if (getVisitPin(visit)) return null;
  try {
    const isNow = !occurredAt || clock.now() - Date.parse(occurredAt) <= MAX_CURRENT_ARRIVAL_AGE_MS;
    if (isNow) return await locationService.getCurrentPosition();
    return findStopAt((await readDrive(workspace, visit)).stops, Date.parse(occurredAt))?.position ?? null;
  } catch (error) {
    // The pin is optional, so this must not prevent the arrival.
    logger.warn('finding the position of an arrival failed', error);
    return null;
  }
}

export function startTravel(workspace, visitId) {
  return runVisitCommand(workspace, visitId, async ({ member, visit, currentTime }) => [
    await buildStartOperation(workspace, { member, visit, occurredAt: currentTime }),
  ]);
}

/**
 * Makes a travelling visit scheduled again. An unsent start is withdrawn, and the undo is sent all the same, because the
 * start may have reached the server without its response reaching the phone.
 */
export const undoTravel = defineCommand(async (workspace, visitId) => {
  const visit = await requireRecord(workspace, 'visits', visitId);
  const occurredAt = clampEventTime(visit, workspace.services.clock.now());
  assertCanUndoTravel({ member: await getCurrentMember(workspace), visit, occurredAt });
  const undo = buildVisitActionOperation(workspace, 'undo-travel', visit, { occurredAt });
  await requeueOperations(workspace, listUnsentDriveOperations(workspace, visitId), [undo]);
  await resendBlockedVisits(workspace);
});

/** Lists the start of a travelling visit, and the edits of its time and mileage, that wait to be sent. */
export function listUnsentDriveOperations(workspace, visitId) {
  return workspace.queue
    .listOperations()
    .filter(({ recordId, isFailed }) => recordId === visitId && !isFailed)
    .filter(
      ({ kind, payload }) =>
        kind === 'start-travel' || (kind === 'update' && ('travelStartedAt' in payload || 'mileageKm' in payload)),
    );
}

/**
 * Arrives with the GPS total up to `occurredAt`. A scheduled visit ("Already on site") starts at the same instant.
 *
 * @param {{occurredAt?: string, manualMileageKm?: number|null}} [arrival] It is now, without `occurredAt`.
 */
export async function arriveAtVisit(workspace, visitId, { occurredAt, manualMileageKm = null } = {}) {
  const pin = await findMissingPin(workspace, visitId, occurredAt);
  return runVisitCommand(workspace, visitId, async ({ member, visit, currentTime }) => {
    const arrivedAt = occurredAt ?? currentTime;
    const isScheduled = visit.status === 'scheduled';
    if (!isScheduled) assertCanArrive({ member, visit, occurredAt: arrivedAt });
    const travelStartedAt = visit.travelStartedAt ?? arrivedAt;
    const mileage = measureMileage(await readTrackPoints(workspace, visitId), { travelStartedAt, arrivedAt });
    const body = { occurredAt: arrivedAt, ...mileage, ...pin };
    // The arrival starts the ticket unless its status is newer, so it is dated after the ticket that the user saw.
    const ticket = await findRecord(workspace, 'tickets', visit.ticketId);
    const updatedAt = getLaterInstant(workspace.getEditTime(visit), workspace.getEditTime(ticket));
    return [
      isScheduled && (await buildStartOperation(workspace, { member, visit, occurredAt: arrivedAt })),
      changePayload(buildVisitActionOperation(workspace, 'arrive', visit, body), { updatedAt }),
      manualMileageKm !== null && buildManualMileageOperation(workspace, visit, manualMileageKm),
    ];
  });
}

/**
 * The completion and its return visit are both stored, or neither.
 * @param {{occurredAt?: string, breakMinutes?: number, billable?: boolean, returnVisit?: ReturnVisit}} [completion]
 */
export function completeVisit(workspace, visitId, { occurredAt, breakMinutes = 0, billable = true, returnVisit } = {}) {
  return runFinalVisitCommand(workspace, visitId, async ({ member, visit, currentTime }) => {
    const body = { occurredAt: occurredAt ?? currentTime, timeEntryId: createId(), breakMinutes, billable };
    assertCanCompleteVisit({ member, visit, occurredAt: body.occurredAt });
    return [
      buildVisitActionOperation(workspace, 'complete', visit, body),
      ...(await buildReturnVisitOperations(workspace, { member, visit, returnVisit })),
    ];
  });
}

/**
 * `reason` is kept as an internal comment. The tracking reconciler queues the mileage driven so far.
 * @param {{reason?: string, returnVisit?: ReturnVisit}} [cancellation]
 */
export function cancelVisit(workspace, visitId, { reason, returnVisit } = {}) {
  return runFinalVisitCommand(workspace, visitId, async ({ member, visit, currentTime }) => {
    assertCanCancelVisit({ member, visit, occurredAt: currentTime });
    const comment = { visitId, ticketId: visit.ticketId, body: reason, internal: true, photoKeys: [] };
    // The cancellation counts as delivered if the office's came first, so the end of the work is sent on its own.
    const isOwnWork = isVisitActive(visit) && visit.technicianId === member.userId;
    return [
      reason && buildCreateOperation(workspace, 'comments', comment),
      buildVisitActionOperation(workspace, 'cancel', visit, { occurredAt: currentTime }),
      isOwnWork && buildUpdateOperation(workspace, 'visits', visit, { stoppedAt: currentTime }),
      ...(await buildReturnVisitOperations(workspace, { member, visit, returnVisit })),
    ];
  });
}

/** @param {Visit} seenVisit the visit as the user saw it */
export function saveManualMileage(workspace, seenVisit, mileageKm) {
  return runVisitCommand(workspace, seenVisit.id, ({ member, visit }) => {
    assertCanEditVisit(member, visit);
    return [buildManualMileageOperation(workspace, seenVisit, mileageKm)];
  });
}

/**
 * `returnMileageKm` null removes the return trip.
 * @param {Visit} seenVisit
 */
export function saveReturnMileage(workspace, seenVisit, returnMileageKm) {
  return runVisitCommand(workspace, seenVisit.id, ({ member, visit }) => {
    assertCanEditVisit(member, visit);
    return [buildUpdateOperation(workspace, 'visits', seenVisit, { returnMileageKm })];
  });
}
