import { isDeepStrictEqual } from 'node:util';
import { getOperationVisitId, isVisitStep } from '@sync/operation';
import { findHeldOperationIds } from '@sync/operationDependencies';

const ACTION_TEXT = /Action #\d+#/;

/** Each stored operation was applied once, or waits as failed with its content, or was given up by the user. */
export function findDeliveryViolations({ runLog, queuedOperations }) {
  const operations = runLog.listOperations();
  const queuedById = new Map(queuedOperations.map((operation) => [operation.id, operation]));
  const heldIds = findHeldOperationIds(queuedOperations);

  function findViolation(operation) {
    const commitCount = runLog.getCommitCount(operation);
    const queued = queuedById.get(operation.id);
    const release = runLog.getRelease(operation);
    if (commitCount > 1) return `was applied ${commitCount} times`;
    if (runLog.rejectedTexts.includes(findActionText(operation))) return 'was stored although its command failed';
    if (commitCount === 1) return queued && `is on the server, but still queued with ${queued.lastError?.code}`;
    if (queued && !heldIds.has(queued.id)) return `is neither sent nor failed, after ${queued.lastError?.code}`;
    if (queued) return !isDeepStrictEqual(queued.payload, operation.payload) && 'has lost its content';
    if (release === 'discarded' || runLog.isRolledBack(operation) || isAlreadyOnServer(operation, runLog)) return null;
    return !listLaterCopies(operations, operation, release).length && 'is lost';
  }

  function findDuplicate(operation) {
    const createdId = getCreatedId(operation);
    const isLive = (candidate) => runLog.getCommitCount(candidate) > 0 || queuedById.has(candidate.id);
    const liveCopies = operations.filter((candidate) => getCreatedId(candidate) === createdId && isLive(candidate));
    const describeCopy = ({ id }) => (queuedById.has(id) ? `queued: ${queuedById.get(id).lastError?.code}` : 'applied');
    return createdId && liveCopies.length > 1 && `[${liveCopies.map(describeCopy).join(', ')}] exists twice`;
  }

  return operations.flatMap((operation) => {
    const violation = findViolation(operation) || findDuplicate(operation);
    return violation ? [`${describeOperation(operation)} ${violation}`] : [];
  });
}

export function describeOperation({ id, kind, resource, recordId, payload }) {
  return `operation ${id} (${kind} ${resource} ${recordId} ${JSON.stringify(payload)})`;
}

/** The server answered that it has what the operation asks for. The invariants on its records check that answer. */
function isAlreadyOnServer(operation, runLog) {
  const { code, fromStatus, recordedAt } = runLog.getRefusal(operation) ?? {};
  // A restored backup can lack the notification.
  if (operation.kind === 'delete' || operation.kind === 'mark-seen') return code === 'record_not_found';
  if (operation.kind === 'undo-travel') return fromStatus === 'scheduled' || code === 'record_not_found';
  if (operation.kind === 'cancel') return fromStatus === 'cancelled';
  return code === 'duplicate_id' || (isVisitStep(operation) && recordedAt === operation.payload.occurredAt);
}

/** The later operations that may stand in for `operation`: a newer saved filter, or its resubmitted content. */
function listLaterCopies(operations, operation, release) {
  const { kind, resource, recordId, userId } = operation;
  const laterOperations = operations
    .slice(operations.indexOf(operation) + 1)
    .filter((later) => later.userId === userId);
  const sameResourceOperations = laterOperations.filter((later) => later.resource === resource);
  if (resource === 'saved-filters') return sameResourceOperations;
  if (release !== 'resubmitted') return [];
  // "Use my time" sends only the outcome of the user's edits to the entry that their Complete would have created.
  if (operations.some(({ payload }) => payload?.timeEntryId === recordId)) {
    const replacements = sameResourceOperations.filter(
      (later) => later.recordId === recordId && isReplacedBy(operation, later),
    );
    if (kind === 'delete' || replacements.length > 0) return [operation];
  }
  // "Save as a new visit" gives up the deletion of the old one.
  if (kind === 'delete')
    return resource === 'visits' ? laterOperations : sameResourceOperations.filter((later) => later.kind === kind);
  // It also gives up the creation that was to restore the old one.
  const isRestoration = kind === 'create' && resource === 'visits' && hasEarlierOperation(operations, operation);
  if (isRestoration) return sameResourceOperations.filter((later) => later.kind === kind);
  // An edit of a refused creation replaces its values, and "Use my time" sends a step's time as a correction.
  const content = listContent(operation);
  return sameResourceOperations.filter(
    (later) =>
      (kind === 'create' && later.recordId === recordId) ||
      isFoldedInto(operation, later) ||
      (kind === 'cancel' && later.kind === kind) ||
      content.every((value) => listContent(later).some((laterValue) => isDeepStrictEqual(value, laterValue))),
  );
}

/** Whether an earlier operation edits the visit or belongs to it, so that this is not the visit's first creation. */
function hasEarlierOperation(operations, operation) {
  return operations
    .slice(0, operations.indexOf(operation))
    .some((earlier) => getOperationVisitId(earlier) === operation.recordId);
}

function isReplacedBy({ payload }, later) {
  return later.kind === 'delete' || Object.keys(payload).every((field) => field in later.payload);
}

/** An edit that moved into its record's creation may have been replaced there by the user's next one, but not undone. */
function isFoldedInto({ kind, recordId, payload, baseRecord }, later) {
  if (kind !== 'update' || later.kind !== 'create' || later.recordId !== recordId) return false;
  const fields = Object.keys(payload);
  const isUndone = (field) => ACTION_TEXT.test(payload[field]) && later.payload[field] === baseRecord[field];
  return fields.every((field) => field in later.payload && !isUndone(field));
}

/** What the user entered, without the ids and the edit time that a resubmission may replace. */
function listContent({ payload: { occurredAt, ...payload } }) {
  if (occurredAt) return [occurredAt];
  const { visitId, ticketId, customerId, technicianId, assigneeId, updatedAt, reopen, ...content } = payload;
  return Object.values(content);
}

function getCreatedId({ kind, resource, recordId, payload }) {
  return kind === 'create' && resource !== 'saved-filters' ? recordId : payload?.timeEntryId;
}

function findActionText({ payload = {} }) {
  // A work summary repeats the texts of other actions.
  return JSON.stringify({ ...payload, workSummary: null }).match(ACTION_TEXT)?.[0];
}
