import { hasChangedField, hasChangedFields } from './fieldValues.js';
import { isManagerOrUser } from './members.js';
import { createValidationError, RuleError } from './ruleError.js';
import { assertTicketNotClosed } from './tickets.js';

// A start that is rounded up to the next quarter of an hour is not a mistake.
const START_TOLERANCE_MS = 15 * 60_000;
// A phone whose clock is set to the wrong day and the wrong time zone is less than this ahead.
const MAX_CLOCK_ERROR_MS = 48 * 60 * 60_000;

/** A time entry that release 1.0 cached or queued has no `breakMinutes`. */
export function getBreakMinutes(timeEntry) {
  return timeEntry.breakMinutes ?? 0;
}

/**
 * A time entry spans its `minutes` of work plus its break, whose position within that span is not recorded.
 * @returns {{ startMs: number, endMs: number }}
 */
export function getEntryInterval(timeEntry) {
  const startMs = Date.parse(timeEntry.start);
  return { startMs, endMs: startMs + (timeEntry.minutes + getBreakMinutes(timeEntry)) * 60_000 };
}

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

/**
 * Whether a time entry's `start` is after the present by both clocks, or by more than a wrong phone clock explains.
 * @param {{ serverTimeMs: number, phoneTimeMs?: number }} clocks the server does not know `phoneTimeMs`
 */
export function isStartInFuture(start, { serverTimeMs, phoneTimeMs = Infinity }) {
  const latestByClocksMs = Math.max(serverTimeMs, phoneTimeMs) + START_TOLERANCE_MS;
  return Date.parse(start) > Math.min(latestByClocksMs, serverTimeMs + MAX_CLOCK_ERROR_MS);
}

/** For adding a time entry, or for updating one with `changes`. A stored start that does not change is not checked. */
export function assertStartNotInFuture({ timeEntry, changes, serverTimeMs }) {
  if (changes && !hasChangedField(timeEntry, changes, 'start')) return;
  const { start } = changes ?? timeEntry;
  if (isStartInFuture(start, { serverTimeMs })) {
    const message = `(${start}) is in the future; the server's time is ${new Date(serverTimeMs).toISOString()}`;
    const details = { field: 'start', errors: [{ field: 'start', message }] };
    throw new RuleError('validation_failed', `start ${message}`, details);
  }
}
