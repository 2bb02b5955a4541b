import { hasGpsMileage, listChildResources } from '@waydesk/domain';
import { describeOperation } from './deliveryInvariants';
import { isSameValue, listAllWrites } from './fieldWrites';
import { listOccurrenceRecordIds } from './planInvariants';
import { listSignatureDeliveryIds } from './reportInvariants';

// An edit is dated 1 ms after the one that it builds on, which the server may clamp.
const EDIT_ORDER_TOLERANCE_MS = 10;
// Far less than the smallest clock skew.
const CLOCK_TOLERANCE_MS = 60_000;

/**
 * The server holds what the applied operations wrote, unless a later edit or one made on top replaced it, and nothing
 * else.
 */
export function findServerViolations({ runLog, serverRecords, startedAtMs }) {
  const operations = runLog.listCommittedOperations();
  const writes = listAllWrites(operations, serverRecords);
  return [
    ...writes.flatMap((write) => findWriteViolations(write, { writes, operations, serverRecords })),
    ...findUnknownRecords(writes, serverRecords),
    ...findUncorrectedEditTimes(runLog.listOperations(), startedAtMs),
    ...findNumberingViolations(serverRecords.tickets),
  ];
}

function findWriteViolations(write, { writes, operations, serverRecords }) {
  const { operation, resource, recordId, fields } = write;
  const record = serverRecords[resource].find(({ id }) => id === recordId);
  if (!record) {
    const deletedIds = operations.filter(({ kind }) => kind === 'delete').map((deletion) => deletion.recordId);
    const isCustomerChild = listChildResources('customerId').includes(resource);
    const isDeleted =
      deletedIds.includes(recordId) || (isCustomerChild && deletedIds.includes(operation.references.customerId));
    return isDeleted ? [] : [`${describeOperation(operation)} has no record on the server`];
  }
  if (write.isOptional || (hasGpsMileage(fields) && record.mileageSource === 'manual')) return [];

  const recordWrites = writes.filter((other) => other.recordId === recordId);
  const lostFields = Object.keys(fields).filter(
    (field) =>
      !isSetByServer(write, field, record) &&
      !isSameValue(field, fields[field], write.baseValues?.[field]) &&
      !listSuccessors(write, field, recordWrites).some((other) =>
        isSameValue(field, other.fields[field], record[field]),
      ),
  );
  return lostFields.map(
    (field) => `${describeOperation(operation)} lost ${field} to ${JSON.stringify(record[field])} without a later edit`,
  );
}

function isSetByServer({ operation, resource, fields }, field, record) {
  // It drops a new ticket's assignee who has been removed, and a site that it lacks or that is another customer's.
  if (field === 'assigneeId') return operation.kind === 'create';
  if (field === 'siteId') return record.siteId === null;
  // An arrival gives its pin to a site that has none.
  return resource === 'sites' && (field === 'lat' || field === 'lng') && fields[field] === null;
}

/** @returns {object[]} `write`, and the writes of `field` that can replace it directly or through one another */
function listSuccessors(write, field, writes) {
  const successors = new Set([write]);
  for (const earlier of successors) {
    writes
      .filter((other) => field in other.fields && canReplace(other, earlier, field))
      .forEach((other) => successors.add(other));
  }
  return [...successors];
}

function canReplace(write, earlierWrite, field) {
  const isLater = write.timeMs >= earlierWrite.timeMs - EDIT_ORDER_TOLERANCE_MS;
  if (write.isTicketStart) return isLater && ['new', 'open'].includes(earlierWrite.fields.status);
  const isOnTop = write.baseValues && isSameValue(field, write.baseValues[field], earlierWrite.fields[field]);
  return isOnTop || write.isAction || isLater;
}

function findUnknownRecords(
  writes,
  { members, conflicts, notifications, 'desk-settings': deskSettings, ...serverRecords },
) {
  const operations = writes.map(({ operation }) => operation);
  const writtenIds = new Set([
    ...writes.map(({ recordId }) => recordId),
    ...listOccurrenceRecordIds(operations, serverRecords),
    ...listSignatureDeliveryIds(operations, serverRecords['report-deliveries']),
  ]);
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
