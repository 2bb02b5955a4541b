import { getVisitPin } from '@calculations/sitePin';
import { clampEventTime } from '@calculations/visitTimes';
import {
  assertCanArrive,
  assertCanCancelVisit,
  assertCanCompleteVisit,
  assertCanEditVisit,
  assertCanStartTravel,
  isVisitActive,
} from '@waydesk/domain';
import { getCurrentMember } from './memberRepository';
import { enqueueOperations } from './operationQueueing';
import { buildCreateOperation, buildUpdateOperation, buildVisitActionOperation, createId } from './recordOperations';
import { requireRecord } from './recordQueries';
import { resendFinishedVisits } from './recovery/resendFinishedVisits';
import { readGpsMileageKm } from './tracking/trackRepository';

/** Resolves to the user's visit that is travelling or on site, or to null. */
export async function findActiveVisit(workspace) {
  const visits = await workspace.records.listRecords('visits');
  const activeVisits = visits.filter((visit) => visit.technicianId === workspace.userId && isVisitActive(visit));
  // A visit whose creation was refused can be active next to one that another phone started.
  return activeVisits.find((visit) => !visit.isRefused) ?? activeVisits[0] ?? null;
}

/** Stores, in one step, the operations that `buildOperations({member, visit, currentTime})` returns. */
function runVisitCommand(workspace, visitId, buildOperations) {
  return workspace.runExclusive(async () => {
    const member = await getCurrentMember(workspace);
    const visit = await requireRecord(workspace, 'visits', visitId);
    const currentTime = clampEventTime(visit, workspace.services.clock.now());
    const operations = await buildOperations({ member, visit, currentTime });
    await enqueueOperations(workspace, operations.filter(Boolean));
  });
}

async function runFinalVisitCommand(workspace, visitId, buildOperations) {
  await runVisitCommand(workspace, visitId, buildOperations);
  // The step is stored by now. If this fails, the refused visits keep their Retry action.
  await Promise.allSettled([resendFinishedVisits(workspace)]);
}

async function buildStartOperation(workspace, { member, visit, occurredAt }) {
  assertCanStartTravel({ member, visit, activeVisit: await findActiveVisit(workspace) });
  return buildVisitActionOperation(workspace, 'start-travel', visit, { occurredAt, customerId: visit.customerId });
}

function buildManualMileageOperation(workspace, visit, mileageKm) {
  return buildUpdateOperation(workspace, 'visits', visit, { mileageKm, mileageSource: 'manual' });
}

/** Resolves to the phone's position if the visit needs a pin and the technician can still be at the site. */
async function findMissingPin(workspace, visitId, isAtSite) {
  const visit = await requireRecord(workspace, 'visits', visitId);
  if (!isAtSite || getVisitPin(visit)) return null;
  // The pin is optional, so a location failure must not prevent the arrival.
  return workspace.services.locationService.getCurrentPosition().catch(() => null);
}

export function startTravel(workspace, visitId) {
  return runVisitCommand(workspace, visitId, async ({ member, visit, currentTime }) => [
    await buildStartOperation(workspace, { member, visit, occurredAt: currentTime }),
  ]);
}

/**
 * Arrives with the GPS total up to `occurredAt`. A scheduled visit ("Already on site") starts at the same instant.
 *
 * @param {{occurredAt?: string, manualMileageKm?: number|null, isAtSite?: boolean}} [arrival]
 */
export async function arriveAtVisit(workspace, visitId, { occurredAt, manualMileageKm = null, isAtSite = true } = {}) {
  const pin = await findMissingPin(workspace, visitId, isAtSite);
  return runVisitCommand(workspace, visitId, async ({ member, visit, currentTime }) => {
    const arrivedAt = occurredAt ?? currentTime;
    const isScheduled = visit.status === 'scheduled';
    if (!isScheduled) assertCanArrive({ member, visit, occurredAt: arrivedAt });
    const travelStartedAt = visit.travelStartedAt ?? arrivedAt;
    const mileageKm = await readGpsMileageKm(workspace, visitId, { travelStartedAt, arrivedAt });
    const body = { occurredAt: arrivedAt, ...(mileageKm !== null && { mileageKm }), ...pin };
    return [
      isScheduled && (await buildStartOperation(workspace, { member, visit, occurredAt: arrivedAt })),
      buildVisitActionOperation(workspace, 'arrive', visit, body),
      manualMileageKm !== null && buildManualMileageOperation(workspace, visit, manualMileageKm),
    ];
  });
}

/** @param {{occurredAt?: string, billable?: boolean}} [completion] */
export function completeVisit(workspace, visitId, { occurredAt, billable = true } = {}) {
  return runFinalVisitCommand(workspace, visitId, ({ member, visit, currentTime }) => {
    const body = { occurredAt: occurredAt ?? currentTime, timeEntryId: createId(), billable };
    assertCanCompleteVisit({ member, visit, occurredAt: body.occurredAt });
    return [buildVisitActionOperation(workspace, 'complete', visit, body)];
  });
}

/** `reason` is kept as an internal comment. The tracking reconciler queues the mileage driven so far. */
export function cancelVisit(workspace, visitId, { reason } = {}) {
  return runFinalVisitCommand(workspace, visitId, ({ member, visit, currentTime }) => {
    assertCanCancelVisit({ member, visit, occurredAt: currentTime });
    const comment = { visitId, ticketId: visit.ticketId, body: reason, internal: true, photoKeys: [] };
    return [
      reason && buildCreateOperation(workspace, 'comments', comment),
      buildVisitActionOperation(workspace, 'cancel', visit, { occurredAt: currentTime }),
    ];
  });
}

/** @param {object} seenVisit the visit as the user saw it */
export function saveManualMileage(workspace, seenVisit, mileageKm) {
  return runVisitCommand(workspace, seenVisit.id, ({ member, visit }) => {
    assertCanEditVisit(member, visit);
    return [buildManualMileageOperation(workspace, seenVisit, mileageKm)];
  });
}

/** `returnMileageKm` null removes the return trip. */
export function saveReturnMileage(workspace, seenVisit, returnMileageKm) {
  return runVisitCommand(workspace, seenVisit.id, ({ member, visit }) => {
    assertCanEditVisit(member, visit);
    return [buildUpdateOperation(workspace, 'visits', seenVisit, { returnMileageKm })];
  });
}
