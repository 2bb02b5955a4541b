import { isDeepStrictEqual } from 'node:util';
import { findHeldOperationIds } from '@sync/operationDependencies';

const ACTION_TEXT = /Action #\d+#/;

/** Each stored operation was applied once, or waits as failed with its content, or was given up by the user. */
export function findDeliveryViolations({ ledger, queuedOperations }) {
  const operations = ledger.listOperations();
  const queuedById = new Map(queuedOperations.map((operation) => [operation.id, operation]));
  const heldIds = findHeldOperationIds(queuedOperations);

  function findViolation(operation) {
    const commitCount = ledger.getCommitCount(operation);
    const queued = queuedById.get(operation.id);
    const release = ledger.getRelease(operation);
    if (commitCount > 1) return `was applied ${commitCount} times`;
    if (ledger.rejectedTexts.includes(findActionText(operation))) return 'was stored although its command failed';
    if (commitCount === 1) return queued && `is on the server, but still queued with ${queued.lastError?.code}`;
    if (queued && !heldIds.has(queued.id)) return `is neither sent nor failed, after ${queued.lastError?.code}`;
    if (queued) return !isDeepStrictEqual(queued.payload, operation.payload) && 'has lost its content';
    if (release === 'discarded') return null;
    return !listLaterCopies(operations, operation, release).length && 'is lost';
  }

  function findDuplicate(operation) {
    const createdId = getCreatedId(operation);
    const isLive = (candidate) => ledger.getCommitCount(candidate) > 0 || queuedById.has(candidate.id);
    const liveCopies = operations.filter((candidate) => getCreatedId(candidate) === createdId && isLive(candidate));
    return createdId && liveCopies.length > 1 && 'exists twice';
  }

  return operations.flatMap((operation) => {
    const violation = findViolation(operation) || findDuplicate(operation);
    return violation ? [`${describeOperation(operation)} ${violation}`] : [];
  });
}

export function describeOperation({ id, kind, resource, recordId, payload }) {
  return `operation ${id} (${kind} ${resource} ${recordId} ${JSON.stringify(payload)})`;
}

/** The later operations that may stand in for `operation`: a newer saved filter, or its resubmitted content. */
function listLaterCopies(operations, operation, release) {
  const { kind, resource, userId } = operation;
  const laterOperations = operations
    .slice(operations.indexOf(operation) + 1)
    .filter((later) => later.kind === kind && later.resource === resource && later.userId === userId);
  if (resource === 'saved-filters') return laterOperations;
  if (release !== 'resubmitted') return [];
  return laterOperations.filter((later) => isDeepStrictEqual(getContent(later), getContent(operation)));
}

/** What the user entered, without the ids and the edit time that a resubmission may replace. */
function getContent({ payload = {} }) {
  const { visitId, customerId, technicianId, updatedAt, reopen, ...content } = payload;
  return content;
}

function getCreatedId({ kind, resource, recordId, payload }) {
  return kind === 'create' && resource !== 'saved-filters' ? recordId : payload?.timeEntryId;
}

function findActionText({ payload = {} }) {
  // A work summary repeats the texts of other actions.
  return JSON.stringify({ ...payload, workSummary: null }).match(ACTION_TEXT)?.[0];
}
