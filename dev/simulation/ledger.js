import { listDependents } from '@sync/operationDependencies';

/** What happened during one run, recorded outside the phones so that it survives their faults. */
export function createLedger() {
  const operationsById = new Map();
  const responsesByOperationId = new Map();
  const releasesByOperationId = new Map();
  const watchedQueues = new WeakSet();
  const activeRequests = new Set();
  const events = [];

  /** Records every operation that the workspace's queue stores, from now on. */
  function watchQueue(workspace) {
    if (!workspace || watchedQueues.has(workspace.queue)) return;
    watchedQueues.add(workspace.queue);
    function recordOperations() {
      const newOperations = workspace.queue.listOperations().filter(({ id }) => !operationsById.has(id));
      newOperations.forEach((operation) => operationsById.set(operation.id, operation));
      recordAutomaticReleases(workspace.queue.listOperations());
    }
    workspace.queue.subscribe(recordOperations);
    recordOperations();
  }

  /** The app itself resubmits a visit that was refused because another one was active. */
  function recordAutomaticReleases(operations) {
    const resendableOperations = operations
      .filter(({ isFailed, lastError }) => isFailed && lastError.code === 'visit_already_active')
      .flatMap((start) => [start, ...listDependents(operations, start)])
      .filter(({ id }) => !releasesByOperationId.has(id));
    recordRelease(resendableOperations, 'resubmitted');
  }

  function recordCommit(operationId, responseBody) {
    responsesByOperationId.set(operationId, new Set(responsesByOperationId.get(operationId)).add(responseBody));
  }

  /** @param {'discarded'|'resubmitted'} decision the user's, which allows `operations` to leave the queue unsent */
  function recordRelease(operations, decision) {
    operations.forEach(({ id }) => releasesByOperationId.set(id, decision));
  }

  async function trackRequest(request) {
    activeRequests.add(request);
    try {
      return await request;
    } finally {
      activeRequests.delete(request);
    }
  }

  return {
    events,
    /** The unique texts of the actions that the app reported as not saved. */
    rejectedTexts: [],
    watchQueue,
    recordCommit,
    recordRelease,
    trackRequest,
    recordEvent: (phoneName, type) => events.push({ phoneName, type }),
    waitForRequests: () => Promise.allSettled(activeRequests),
    /** @returns {import('@sync/operation').Operation[]} oldest first */
    listOperations: () => [...operationsById.values()],
    /** A repeat gets the first response again, so each distinct response is one application on the server. */
    getCommitCount: (operation) => responsesByOperationId.get(operation.id)?.size ?? 0,
    /** Grows with every stored and every applied operation. */
    getWriteCount: () => operationsById.size + responsesByOperationId.size,
    getRelease: (operation) => releasesByOperationId.get(operation.id),
  };
}
