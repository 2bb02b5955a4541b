import { listDependents } from '@sync/operationDependencies';

/** What happened during one run, recorded outside the phones so that it survives their faults. */
export function createRunLog() {
  const operationsById = new Map();
  const releasesByOperationId = new Map();
  const refusalsByOperationId = new Map();
  const rolledBackIds = new Set();
  const watchedQueues = new WeakSet();
  const activeRequests = new Set();
  const events = [];
  let responsesByOperationId = new Map();
  let areRequestsPaused = false;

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

  /**
   * The app itself resubmits a visit that was refused because another one was active, and a creation that is edited.
   */
  function recordAutomaticReleases(operations) {
    const resendableOperations = operations
      .filter(
        ({ isFailed, kind, lastError }) => isFailed && (kind === 'create' || lastError.code === 'visit_already_active'),
      )
      .flatMap((root) => [root, ...listDependents(operations, root)])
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

  /** @returns {() => void} forgets the commits since this call, which a restored backup does not have */
  function markBackup() {
    const backedUpResponses = new Map(responsesByOperationId);
    return () => {
      [...responsesByOperationId.keys()]
        .filter((id) => !backedUpResponses.has(id))
        .forEach((id) => rolledBackIds.add(id));
      responsesByOperationId = new Map(backedUpResponses);
    };
  }

  async function trackRequest(request) {
    activeRequests.add(request);
    try {
      return await request;
    } finally {
      activeRequests.delete(request);
    }
  }

  function waitForRequests() {
    return Promise.allSettled(activeRequests);
  }

  /** Runs `work` while no request reaches the server, as when the operator has stopped it. */
  async function runWithoutRequests(work) {
    areRequestsPaused = true;
    try {
      await waitForRequests();
      return await work();
    } finally {
      areRequestsPaused = false;
    }
  }

  function getCommitCount(operation) {
    return responsesByOperationId.get(operation.id)?.size ?? 0;
  }

  return {
    events,
    /** The unique texts of the actions that the app reported as not saved. */
    rejectedTexts: [],
    /** What was found wrong at the time of an action. */
    violations: [],
    watchQueue,
    recordCommit,
    recordRelease,
    markBackup,
    trackRequest,
    waitForRequests,
    runWithoutRequests,
    areRequestsPaused: () => areRequestsPaused,
    recordEvent: (phoneName, type) => events.push({ phoneName, type }),
    recordRefusal: (operationId, problem) => refusalsByOperationId.set(operationId, problem),
    /** @returns {import('@sync/operation').Operation[]} oldest first */
    listOperations: () => [...operationsById.values()],
    listCommittedOperations: () => [...operationsById.values()].filter((operation) => getCommitCount(operation) > 0),
    /** A repeat gets the first response again, so each distinct response is one application on the server. */
    getCommitCount,
    /** Grows with every stored and every applied operation. */
    getWriteCount: () => operationsById.size + responsesByOperationId.size,
    getRelease: (operation) => releasesByOperationId.get(operation.id),
    /** The server's last problem document for the operation. */
    getRefusal: (operation) => refusalsByOperationId.get(operation.id),
    isRolledBack: (operation) => rolledBackIds.has(operation.id),
  };
}
