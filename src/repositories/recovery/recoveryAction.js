import { getOperationVisitId } from '@sync/operation';

/** @typedef {'retry'|'reopenAndSend'|'saveAsNewVisit'|'sendRest'|'sendWithoutMissingPhotos'} RecoveryAction */

const TICKET_STATUS_CODES = ['ticket_closed', 'invalid_ticket_transition', 'ticket_not_signable'];
const VISIT_LOST_CODES = ['not_visit_technician', 'visit_changed', 'record_not_found'];
const VISIT_WORK_KINDS = ['start-travel', 'arrive', 'complete'];

/**
 * Chooses the one action that can deliver a failed operation.
 * @param {object[]} dependents the operations that it holds back
 * @returns {RecoveryAction|null} null when it can only be discarded
 */
export function getRecoveryAction(operation, dependents) {
  const { code, details } = operation.lastError;
  if (TICKET_STATUS_CODES.includes(code)) return 'reopenAndSend';
  if (isWorkOnLostVisit(operation)) return 'saveAsNewVisit';
  if (code === 'file_missing') return operation.resource === 'comments' ? 'sendWithoutMissingPhotos' : null;
  if (code === 'invalid_visit_transition') {
    // The step was taken from another phone, so a new visit would count its time twice.
    return dependents.length > 0 && details.fromStatus !== 'cancelled' ? 'sendRest' : null;
  }
  return 'retry';
}

export function isRefusedByClosedTicket({ isFailed, lastError }) {
  return isFailed && (lastError.code === 'ticket_closed' || lastError.details.ticketStatus === 'closed');
}

/** Whether the user's own work was refused because its visit was cancelled, reassigned, changed or deleted. */
function isWorkOnLostVisit(operation) {
  const { kind, baseRecord, userId, isFailed, lastError } = operation;
  if (!isFailed || !getOperationVisitId(operation) || !baseRecord) return false;
  if (kind === 'create') return lastError.code === 'reference_not_found' && lastError.details.field === 'visitId';
  const isOwnWork = VISIT_WORK_KINDS.includes(kind) && baseRecord.technicianId === userId;
  return isOwnWork && (VISIT_LOST_CODES.includes(lastError.code) || lastError.details.fromStatus === 'cancelled');
}
