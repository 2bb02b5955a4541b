import { isDeepStrictEqual } from 'node:util';
import { describeOperation } from './deliveryInvariants';

// An edit is dated 1 ms after the one that it builds on, which the server may clamp.
const EDIT_ORDER_TOLERANCE_MS = 10;
// Far less than the smallest clock skew.
const CLOCK_TOLERANCE_MS = 60_000;
const DECIMAL_FIELDS = ['quantity', 'unitPrice', 'hourlyRate'];
const EVENT_TIME_FIELDS = {
  'start-travel': 'travelStartedAt',
  arrive: 'arrivedAt',
  complete: 'completedAt',
  cancel: 'cancelledAt',
};

/** The server holds what the applied operations wrote, unless a later edit replaced it, and nothing else. */
export function findServerViolations({ ledger, serverRecords, startedAtMs }) {
  const operations = ledger.listOperations().filter((operation) => ledger.getCommitCount(operation) > 0);
  const writes = operations.flatMap(listWrites);
  return [
    ...writes.flatMap((write) => findWriteViolations(write, { writes, operations, serverRecords })),
    ...findUndeletedRecords(operations, serverRecords),
    ...findUnknownRecords(writes, serverRecords),
    ...findUncorrectedEditTimes(ledger.listOperations(), startedAtMs),
    ...findNumberingViolations(serverRecords.tickets),
  ];
}

/**
 * @returns {{ operation: object, resource: string, recordId: string, fields: object, timeMs: number }[]}
 *   `timeMs` orders the writes of a field: any edit replaces a created value, and an action applies whatever the time
 */
function listWrites(operation) {
  const { kind, resource, recordId, payload } = operation;
  if (kind === 'delete') return [];
  const { updatedAt, occurredAt, reopen, ...fields } = payload;
  const write = { operation, resource, recordId, fields, timeMs: Date.parse(updatedAt) };
  if (kind === 'update' || resource === 'saved-filters') return [write];
  if (resource === 'signatures') {
    const resolution = { resource: 'tickets', recordId: payload.ticketId, fields: { status: 'resolved' } };
    return [write, { ...write, ...resolution, isAction: true }];
  }
  // The server takes the ticket of a visit's entry from the visit.
  if (fields.visitId) delete fields.ticketId;
  if (kind === 'create') return [{ ...write, timeMs: -Infinity }];

  const writes = [{ ...write, fields: { [EVENT_TIME_FIELDS[kind]]: occurredAt } }];
  if (kind === 'arrive') writes.push({ ...write, isAction: true, isOptional: true });
  if (kind === 'complete') {
    const timeEntry = { resource: 'time-entries', recordId: payload.timeEntryId, fields: { visitId: recordId } };
    writes.push({ ...write, ...timeEntry });
  }
  return writes;
}

function findWriteViolations(write, { writes, operations, serverRecords }) {
  const { operation, resource, recordId, fields } = write;
  const record = serverRecords[resource].find(({ id }) => id === recordId);
  if (!record) {
    const deletedIds = operations.filter(({ kind }) => kind === 'delete').map((deletion) => deletion.recordId);
    const isCustomerChild = resource === 'contacts' || resource === 'contracts';
    const isDeleted =
      deletedIds.includes(recordId) || (isCustomerChild && deletedIds.includes(operation.references.customerId));
    return isDeleted ? [] : [`${describeOperation(operation)} has no record on the server`];
  }
  if (write.isOptional || (fields.mileageSource === 'gps' && record.mileageSource === 'manual')) return [];

  const winningWrites = writes.filter((other) => other.recordId === recordId && canReplace(other, write));
  const lostFields = Object.keys(fields).filter(
    (field) => !winningWrites.some((other) => isSameValue(field, other.fields[field], record[field])),
  );
  return lostFields.map(
    (field) => `${describeOperation(operation)} lost ${field} to ${JSON.stringify(record[field])} without a later edit`,
  );
}

function canReplace(write, earlierWrite) {
  return write.isAction || write.timeMs >= earlierWrite.timeMs - EDIT_ORDER_TOLERANCE_MS;
}

function isSameValue(field, first, second) {
  return DECIMAL_FIELDS.includes(field) ? Number(first) === Number(second) : isDeepStrictEqual(first, second);
}

function findUndeletedRecords(operations, serverRecords) {
  // A ticket or visit restores its customer, with the contacts and contracts.
  const restoringOperations = operations.filter(({ resource }) => resource === 'tickets' || resource === 'visits');
  const restoredIds = restoringOperations.map(({ payload }) => payload?.customerId).filter(Boolean);
  function isUndeleted({ kind, resource, recordId, references }) {
    const customerId = { customers: recordId, contacts: references.customerId, contracts: references.customerId }[
      resource
    ];
    return (
      kind === 'delete' &&
      !restoredIds.includes(customerId) &&
      serverRecords[resource].some(({ id }) => id === recordId)
    );
  }
  return operations.filter(isUndeleted).map((operation) => `${describeOperation(operation)} did not delete its record`);
}

function findUnknownRecords(writes, { members, ...serverRecords }) {
  const writtenIds = new Set(writes.map(({ recordId }) => recordId));
  return Object.entries(serverRecords).flatMap(([resource, records]) =>
    records.filter(({ id }) => !writtenIds.has(id)).map(({ id }) => `${resource} ${id} comes from no operation`),
  );
}

function findUncorrectedEditTimes(operations, startedAtMs) {
  function isOutsideRun({ payload }) {
    const timeMs = Date.parse(payload?.updatedAt);
    return timeMs < startedAtMs - CLOCK_TOLERANCE_MS || timeMs > Date.now() + CLOCK_TOLERANCE_MS;
  }
  return operations
    .filter(isOutsideRun)
    .map((operation) => `${describeOperation(operation)} is dated by the phone's clock`);
}

function findNumberingViolations(tickets) {
  const numbers = tickets.map(({ number }) => number).sort((first, second) => first - second);
  return numbers.every((number, index) => number === index + 1) ? [] : [`ticket numbers are ${numbers}`];
}
