import { isVisitStep } from '@sync/operation';
import { isVisitUnavailable } from '@sync/operationDependencies';
import { getRecordCopies } from '../operationQueueing';
import { findRecord } from '../recordQueries';
import { canCleanChain, listCorrectableFields, listRemainingFields } from './correction';
import { planRestoration } from './restoration';
import { findOwnTimes } from './visitTimes';

/**
 * @typedef {'retry'|'reopenAndSend'|'moveToTicket'|'restoreAndSend'|'reopenAndRestore'|'saveAsNewVisit'
 *   |'sendOwnTimes'|'cancelAnyway'|'correct'|'cleanAndSend'|'sendWithoutFields'|'assignToSelf'
 *   |'sendWithoutPhotos'} RecoveryAction
 */

export const TICKET_STATUS_CODES = ['ticket_closed', 'invalid_ticket_transition', 'ticket_not_signable'];
const MOVABLE_RESOURCES = ['time-entries', 'costs', 'comments', 'signatures', 'tasks'];

/**
 * Chooses the actions that get a refused operation past its obstacle, the most likely one first.
 * @param {object[]} chain the operation and its dependents
 * @param {import('./obstacle').Obstacle|null} obstacle
 * @returns {Promise<RecoveryAction[]>} empty when nothing can be sent
 */
export async function listRecoveryActions(workspace, chain, obstacle) {
  if (!obstacle) return ['retry'];
  const candidates = await listCandidates(workspace, chain, obstacle);
  return candidates.filter(Boolean);
}

async function listCandidates(workspace, chain, obstacle) {
  const [operation] = chain;
  const { kind, resource } = operation;
  const { code } = obstacle;

  if (code === 'file_unusable') return [resource === 'comments' && 'sendWithoutPhotos'];
  if (code === 'summary_media_unusable') return ['sendWithoutPhotos'];
  if (TICKET_STATUS_CODES.includes(code)) return ['reopenAndSend', isMovable(operation) && 'moveToTicket'];
  if (isVisitStep(operation)) return listStepCandidates(workspace, chain, obstacle);
  if (kind === 'cancel') return [code === 'invalid_time_order' && 'cancelAnyway'];
  if (code === 'record_not_found') return [await findRestoreAction(workspace, operation)];
  if (code === 'reference_not_found') return listReferenceCandidates(workspace, operation, obstacle);
  if (code === 'validation_failed' && canCleanChain(chain)) return ['cleanAndSend'];
  if (code === 'manager_required' && resource === 'visits' && kind === 'create') return ['assignToSelf'];
  return listFieldCandidates(operation, obstacle);
}

async function listStepCandidates(workspace, chain, obstacle) {
  const [{ kind, recordId, payload, baseRecord, userId }] = chain;
  if (baseRecord.technicianId !== userId) return [];
  const visit = await findRecord(workspace, 'visits', recordId);
  const isSameJob = visit?.technicianId === userId && visit.customerId === baseRecord.customerId;
  if (!isSameJob || isVisitUnavailable(obstacle)) return ['saveAsNewVisit'];
  if (obstacle.code === 'visit_already_active') return [];
  // A trip that began after the visit was completed shares no minute with it.
  const isSecondTrip = kind === 'start-travel' && visit.completedAt !== null && visit.completedAt < payload.occurredAt;
  return [isSecondTrip && 'saveAsNewVisit', (await findOwnTimes(workspace, chain)) && 'sendOwnTimes'];
}

async function listReferenceCandidates(workspace, operation, obstacle) {
  const { field } = obstacle.details;
  const moveCandidate = isMovable(operation) && 'moveToTicket';
  if (field === 'visitId') return [getRecordCopies(operation).visits && 'saveAsNewVisit', moveCandidate];
  const isParent = field === 'ticketId' || field === 'customerId';
  if (isParent && (await findRestoreAction(workspace, operation))) return ['restoreAndSend', moveCandidate];
  return moveCandidate ? [moveCandidate] : listFieldCandidates(operation, obstacle);
}

async function findRestoreAction(workspace, operation) {
  const restoration = await planRestoration(workspace, operation);
  return restoration && (restoration.reopensTicket ? 'reopenAndRestore' : 'restoreAndSend');
}

function listFieldCandidates(operation, obstacle) {
  return [
    listRemainingFields(operation, obstacle).length > 0 && 'sendWithoutFields',
    listCorrectableFields(operation, obstacle).length > 0 && 'correct',
  ];
}

function isMovable({ kind, resource }) {
  return kind === 'create' && MOVABLE_RESOURCES.includes(resource);
}
