import { TICKET_PRIORITIES, TICKET_STATUSES } from './constants.js';
import { hasChangedField, hasChangedFields } from './fieldValues.js';
import { RuleError } from './ruleError.js';

/** @returns {string[]} the statuses that a ticket can move to, without `status` itself */
export function getNextTicketStatuses(status) {
  if (status === 'closed') return ['open'];
  if (status === 'resolved') return ['open', 'closed'];
  return TICKET_STATUSES.filter((nextStatus) => nextStatus !== status);
}

export function isTicketOpen(ticket) {
  return ticket.status !== 'resolved' && ticket.status !== 'closed';
}

export function hasRaisedPriority({ priority }) {
  return priority === 'high' || priority === 'urgent';
}

/** Sorts urgent tickets first. */
export function compareByPriority(first, second) {
  return TICKET_PRIORITIES.indexOf(second.priority) - TICKET_PRIORITIES.indexOf(first.priority);
}

export function isTicketSignable(ticket) {
  return ticket.status === 'in_progress' || ticket.status === 'on_hold';
}

/** Whether an arrival moves the ticket to in_progress. */
export function isTicketUnstarted(ticket) {
  return ticket.status === 'new' || ticket.status === 'open';
}

/**
 * An arrival starts its visit's ticket, unless that status was saved after the arrival. The new status has no author
 * and no edit time of its own, so it causes no conflict and supersedes no user's edit.
 * @param {import('./mergeFields.js').Row} ticketRow
 * @param {string} updatedAt the arrival's, from `clampUpdatedAt`
 * @returns {{ changes: object, fieldEdits: object }|null} null if the ticket keeps its status
 */
export function mergeArrival({ record: ticket, fieldEdits }, updatedAt) {
  if (!isTicketUnstarted(ticket) || fieldEdits.status?.updatedAt > updatedAt) return null;
  return { changes: { status: 'in_progress' }, fieldEdits: { status: { ...fieldEdits.status, authorIds: [] } } };
}

/** A change to the value that the ticket already has is never refused. */
export function assertCanUpdateTicket({ ticket, changes }) {
  if (hasChangedFields(ticket, changes) && changes.status !== 'open') {
    assertTicketNotClosed(ticket);
  }
  if (hasChangedField(ticket, changes, 'status') && !getNextTicketStatuses(ticket.status).includes(changes.status)) {
    const message = `ticket ${ticket.id} cannot move from ${ticket.status} to ${changes.status}`;
    throw new RuleError('invalid_ticket_transition', message, {
      ticketId: ticket.id,
      fromStatus: ticket.status,
      toStatus: changes.status,
    });
  }
}

/** For creation, update and deletion. An update passes `changes`, so that one without effect is not refused. */
export function assertCanChangeTask({ ticket, task, changes }) {
  if (changes && !hasChangedFields(task, changes)) return;
  assertTicketNotClosed(ticket);
}

/** With `reopen` the ticket first moves through open to in_progress, which every status allows. */
export function assertCanSignOffTicket({ ticket, reopen = false }) {
  if (!reopen && !isTicketSignable(ticket)) {
    const message = `ticket ${ticket.id} has status ${ticket.status}; sign-off requires in_progress or on_hold`;
    throw new RuleError('ticket_not_signable', message, { ticketId: ticket.id, ticketStatus: ticket.status });
  }
}

export function assertTicketNotClosed(ticket) {
  if (ticket.status === 'closed') {
    throw new RuleError('ticket_closed', `ticket ${ticket.id} is closed and can only move to open`, {
      ticketId: ticket.id,
    });
  }
}
