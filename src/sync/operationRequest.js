import { pickFields } from '@waydesk/domain';

// Before any change on the server: the base of a record that was deleted before its creation had been answered.
const UNSYNCED_CHANGED_AT = new Date(0).toISOString();

/** @returns {object|undefined} the operation's payload, with what the user saw when they made it */
export function buildRequestPayload({ kind, resource, payload, baseRecord }) {
  // A conflict is never edited, so its dismissal has nothing to lose to.
  if (resource === 'conflicts') return undefined;
  if (kind === 'delete') return { baseChangedAt: baseRecord.changedAt ?? UNSYNCED_CHANGED_AT, ...payload };
  if (resource === 'signatures') return { ...payload, baseValues: { status: baseRecord.status } };
  if (kind !== 'update') return payload;
  const { updatedAt, ...changes } = payload;
  return { ...payload, baseValues: pickFields(baseRecord, Object.keys(changes)) };
}

/** Whether a refusal says that the server already is in the state that the operation asks for. */
export function isAlreadyApplied({ kind, payload }, { code, details }) {
  if (code === 'duplicate_id') return true;
  if (code === 'record_not_found') return kind === 'delete' || kind === 'undo-travel';
  if (code !== 'invalid_visit_transition') return false;
  if (kind === 'cancel') return details.fromStatus === 'cancelled';
  if (kind === 'undo-travel') return details.fromStatus === 'scheduled';
  // A repeated Complete is a duplicate of its time entry.
  return kind !== 'complete' && details.recordedAt === payload.occurredAt;
}
