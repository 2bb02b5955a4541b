import { hasGpsMileage } from '@waydesk/domain';
import { describeOperation } from './deliveryInvariants';
import { isSameValue, listAllWrites } from './fieldWrites';

// These accompany another field, or are set by Arrive where a visit or site has no pin.
const UNAUTHORED_FIELDS = ['doneAt', 'mileageSource', 'lat', 'lng', 'siteId'];

/** Every edit and deletion that a user saved is current, was knowingly replaced, or is in their conflicts. */
export function findConflictViolations({ runLog, serverRecords }) {
  const operations = runLog.listCommittedOperations();
  const dismissedConflicts = operations
    .filter(({ resource }) => resource === 'conflicts')
    .map(({ baseRecord }) => baseRecord);
  const context = {
    operations,
    serverRecords,
    writes: listAllWrites(operations, serverRecords),
    conflicts: [...(serverRecords.conflicts ?? []), ...dismissedConflicts],
  };
  return [
    ...context.writes.filter(({ isEdit }) => isEdit).flatMap((write) => findLostValues(write, context)),
    ...operations
      .filter((operation) => operation.kind === 'delete' && isDeletionLost(operation, context))
      .map((operation) => `${describeOperation(operation)} did not delete its record, and its author was not told`),
  ];
}

function findLostValues(write, { operations, writes, conflicts, serverRecords }) {
  const { operation, resource, recordId, fields } = write;
  if (write.isOptional || hasGpsMileage(fields)) return [];
  const record = serverRecords[resource].find(({ id }) => id === recordId);
  const otherWrites = writes.filter((other) => other !== write && other.recordId === recordId && other.isEdit);
  const deletions = operations.filter(
    ({ kind, recordId: id }) => kind === 'delete' && [recordId, operation.references.customerId].includes(id),
  );
  const ownConflicts = conflicts.filter(
    (conflict) => conflict.userId === operation.userId && conflict.recordId === recordId,
  );

  function isAccountedFor(field) {
    const hasValue = (values) => Boolean(values) && field in values && isSameValue(field, values[field], fields[field]);
    const isReplacedKnowingly = (other) =>
      field in other.fields &&
      (other.operation.userId === operation.userId || hasValue(other.baseValues) || other.replacesAnything);
    // Deleting a customer loses to any change of a contact, site or contract that the deleter has not seen.
    const isDeletedKnowingly = (deletion) =>
      deletion.userId === operation.userId || deletion.recordId !== recordId || hasValue(deletion.baseRecord);
    return (
      hasValue(record) ||
      otherWrites.some(isReplacedKnowingly) ||
      deletions.some(isDeletedKnowingly) ||
      ownConflicts.some(({ lostValues }) => hasValue(lostValues))
    );
  }

  return Object.keys(fields)
    .filter(
      (field) => !UNAUTHORED_FIELDS.includes(field) && !isSameValue(field, fields[field], write.baseValues?.[field]),
    )
    .filter((field) => !isAccountedFor(field))
    .map((field) => `${describeOperation(operation)} lost ${field}, and its author was not told`);
}

function isDeletionLost(deletion, { operations, conflicts, serverRecords }) {
  const { resource, recordId, userId } = deletion;
  if (resource === 'conflicts' || !serverRecords[resource].some(({ id }) => id === recordId)) return false;
  const isTold = conflicts.some(
    (conflict) => conflict.userId === userId && conflict.recordId === recordId && conflict.kind === 'deletion',
  );
  const isOwnDoing = operations.some(
    (other) =>
      other.userId === userId &&
      other.kind !== 'delete' &&
      [other.recordId, other.references.customerId].includes(recordId) &&
      other.payload.updatedAt >= deletion.baseRecord.updatedAt,
  );
  return !isTold && !isOwnDoing;
}
