import { isDeepStrictEqual } from 'node:util';
import { UNSTARTED_VISIT_FIELDS } from '@waydesk/domain';

const DECIMAL_FIELDS = ['quantity', 'unitPrice', 'hourlyRate'];
const EVENT_TIME_FIELDS = {
  'start-travel': 'travelStartedAt',
  arrive: 'arrivedAt',
  complete: 'completedAt',
  cancel: 'cancelledAt',
};

/**
 * The values that an operation writes to one record.
 * @typedef {object} FieldWrite
 * @property {object} operation
 * @property {string} resource
 * @property {string} recordId
 * @property {object} fields
 * @property {number} timeMs orders the writes of a field; any edit replaces a created value
 * @property {object} [baseValues] the record as its author saw it
 * @property {boolean} [isEdit] a user chose these values, in place of others
 * @property {boolean} [isAction] it applies whatever the time
 * @property {boolean} [isOptional] the server may ignore it
 * @property {boolean} [isTicketStart] it replaces only a new ticket's status, or an earlier edit to new or open
 * @property {boolean} [replacesAnything] the user chose to undo the start, whatever its time and mileage
 */

/** @returns {FieldWrite[]} */
function listWrites(operation) {
  const { kind, resource, recordId, payload, baseRecord } = operation;
  if (kind === 'delete' || kind === 'mark-seen') return [];
  const { updatedAt, occurredAt, reopen, signedAt, reportRecipients, ...fields } = payload;
  const write = { operation, resource, recordId, fields, timeMs: Date.parse(updatedAt) };
  if (kind === 'update') return [{ ...write, isEdit: true, baseValues: baseRecord }];
  if (resource === 'saved-filters') return [write];
  if (resource === 'signatures') {
    const resolution = { resource: 'tickets', recordId: payload.ticketId, fields: { status: 'resolved' } };
    return [write, { ...write, ...resolution, baseValues: baseRecord, isEdit: true, isAction: true }];
  }
  // The server takes the ticket of a visit's entry from the visit.
  if (fields.visitId) delete fields.ticketId;
  if (kind === 'create') return [{ ...write, timeMs: -Infinity }];

  if (kind === 'undo-travel') {
    const { status, ...clearedFields } = UNSTARTED_VISIT_FIELDS;
    // The visit can be started again, so the cleared values need not last.
    return [
      { ...write, fields: clearedFields, isEdit: true, isAction: true, isOptional: true, replacesAnything: true },
    ];
  }

  const stepWrite = { ...write, fields: { [EVENT_TIME_FIELDS[kind]]: occurredAt }, timeMs: -Infinity };
  const writes = [{ ...stepWrite, isAction: kind === 'start-travel' }];
  if (kind === 'arrive') writes.push({ ...write, isAction: true, isOptional: true });
  if (kind === 'complete') {
    const timeEntry = { resource: 'time-entries', recordId: payload.timeEntryId, fields: { visitId: recordId } };
    writes.push({ ...write, ...timeEntry });
  }
  return writes;
}

/**
 * An arrival can start the ticket that its visit has on the server, which the phone may not have known.
 * @returns {FieldWrite[]} the writes of `operations`, with those of ticket statuses by arrivals
 */
export function listAllWrites(operations, { visits }) {
  function listTicketStarts(operation) {
    const ticketId = operation.kind === 'arrive' && visits.find(({ id }) => id === operation.recordId)?.ticketId;
    if (!ticketId) return [];
    const write = { operation, resource: 'tickets', recordId: ticketId, fields: { status: 'in_progress' } };
    const timeMs = Date.parse(operation.payload.updatedAt);
    return [{ ...write, timeMs, baseValues: { status: 'open' }, isEdit: true, isOptional: true, isTicketStart: true }];
  }
  return [...operations.flatMap(listWrites), ...operations.flatMap(listTicketStarts)];
}

export function isSameValue(field, first, second) {
  return DECIMAL_FIELDS.includes(field) ? Number(first) === Number(second) : isDeepStrictEqual(first, second);
}
