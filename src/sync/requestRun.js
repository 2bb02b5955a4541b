import { isAccessLost } from '@services/api/apiClient';
import { createDependencyIndex } from './operationDependencies';
import { createRequestSchedule } from './requestSchedule';
import { getFailureState, isRefusal } from './retryPolicy';

// Phones open five or six connections to a host, and the event stream and a file upload take one each.
const MAX_CONCURRENT_REQUESTS = 4;
// Storing a response rewrites a whole partition, so a long queue is stored in this many batches, not one by one.
const MAX_BATCH_COUNT = 20;

/**
 * Sends `operations`, until all are answered or one fails temporarily. An operation stays in the queue until its batch
 * is stored, so an interruption only repeats requests. The server replays an acceptance, but decides a refusal anew, so
 * a refused operation keeps its locks until its batch is stored: no repeat comes after a write that had to follow it.
 * @param {(failures: { operation: object, error: Error }[]) => Promise<void>} options.recordFailures never rejects
 * @returns {Promise<{ errors: Error[], hasServerAnswered: boolean }>}
 */
export async function runRequests(operations, { queue, delivery, canSend, recordFailures }) {
  const schedule = createRequestSchedule(operations);
  const heldOperations = createDependencyIndex();
  const batchSize = Math.ceil(operations.length / MAX_BATCH_COUNT);
  const activeRequests = new Set();
  const errors = [];
  let deliveries = [];
  let failures = [];
  let hasServerAnswered = false;
  let isInterrupted = false;
  let canStoreDeliveries = true;

  function addFailure(operation, error) {
    failures.push({ operation, error });
    errors.push(error);
    if (!isRefusal(error) || isAccessLost(error)) isInterrupted = true;
    else heldOperations.addOperation({ ...operation, ...getFailureState(operation, error) });
  }

  async function sendRequest(operation) {
    try {
      const response = await delivery.sendOperation(operation);
      deliveries.push({ operation, response });
      hasServerAnswered = true;
      if (response) schedule.finishOperation(operation);
    } catch (error) {
      hasServerAnswered ||= isRefusal(error);
      addFailure(operation, error);
    }
  }

  function startRequests() {
    // A server that cannot be reached gets one request per retry.
    const maxRequestCount = hasServerAnswered ? MAX_CONCURRENT_REQUESTS : 1;
    while (activeRequests.size < maxRequestCount && !isInterrupted && canSend()) {
      const operation = schedule.startNext();
      if (!operation) return;
      if (!queue.findOperation(operation.id) || heldOperations.addIfHeld(operation)) {
        schedule.finishOperation(operation);
      } else {
        const request = sendRequest(operation).then(() => activeRequests.delete(request));
        activeRequests.add(request);
      }
    }
  }

  async function storeDeliveries() {
    const batch = deliveries;
    deliveries = [];
    // An earlier edit that stays queued would be shown on top of a later one that has left the queue.
    if (!canStoreDeliveries) return;
    try {
      await delivery.storeDeliveries(batch);
      batch.forEach(({ operation }) => schedule.finishOperation(operation));
    } catch (error) {
      canStoreDeliveries = false;
      addFailure(batch[0].operation, error);
    }
  }

  async function storeFailures() {
    const batch = failures;
    failures = [];
    await recordFailures(batch);
    batch.forEach(({ operation }) => schedule.finishOperation(operation));
  }

  /** Failures go first when nothing can start, since their locks may be all that holds the rest up. */
  function runNextStep() {
    const minBatchSize = isInterrupted || activeRequests.size === 0 ? 1 : batchSize;
    if (failures.length >= minBatchSize) return storeFailures();
    if (deliveries.length >= minBatchSize) return storeDeliveries();
    return Promise.race(activeRequests);
  }

  startRequests();
  while (activeRequests.size + failures.length + deliveries.length > 0) {
    await runNextStep();
    startRequests();
  }
  return { errors, hasServerAnswered };
}
