import { hasChangedFields } from './fieldValues.js';
import { isManagerOrUser } from './members.js';
import { createValidationError, RuleError } from './ruleError.js';
import { assertTicketNotClosed } from './tickets.js';

export function canEditTimeEntry(member, timeEntry) {
  return isManagerOrUser(member, timeEntry.userId);
}

/**
 * For adding a comment, time entry or cost, and for updating or deleting a cost.
 * A visit's entries are accepted on a closed ticket, because the visit must be able to finish.
 * @param {{ entry: { visitId?: ?string, ticketId?: ?string }, ticket?: object, changes?: object }} records
 *   `ticket` is needed only for an entry without a `visitId`. An update passes `changes`, so that one without effect
 *   is not refused.
 */
export function assertCanChangeEntry({ entry, ticket, changes }) {
  if (entry.visitId) return;
  if (changes && !hasChangedFields(entry, changes)) return;
  if (!entry.ticketId) {
    throw createValidationError('ticketId', 'is required when visitId is null');
  }
  assertTicketNotClosed(ticket);
}

/** For updating or deleting a time entry. */
export function assertCanChangeTimeEntry({ member, timeEntry, ticket, changes }) {
  if (!canEditTimeEntry(member, timeEntry)) {
    const message = `time entry ${timeEntry.id} belongs to user ${timeEntry.userId}, and role is ${member.role}`;
    throw new RuleError('not_own_record', message);
  }
  assertCanChangeEntry({ entry: timeEntry, ticket, changes });
}
