import PQueue from 'p-queue';
import { RuleError } from '@waydesk/domain';

/**
 * Limits one kind of work for each desk and for all desks together. Work passes its desk's limit first, so a desk never
 * has more than `deskConcurrency` entries ahead of another desk's.
 * @param {string} workName for error messages
 */
export function createDeskQueue(workName, { deskConcurrency, totalConcurrency, maxWaitingCount, waitTimeoutMs }) {
  const sharedQueue = new PQueue({ concurrency: totalConcurrency });
  const queuesByDeskId = new Map();

  function getOwnQueue(deskId) {
    if (!queuesByDeskId.has(deskId)) {
      const queue = new PQueue({ concurrency: deskConcurrency });
      queue.once('idle', () => queuesByDeskId.delete(deskId));
      queuesByDeskId.set(deskId, queue);
    }
    return queuesByDeskId.get(deskId);
  }

  /**
   * Resolves to the result of `work`, or rejects with `desk_busy` or `server_busy` without having started it.
   * @param {AbortSignal} [signal] ends the wait early
   */
  async function runWork(deskId, work, signal) {
    const createDeskError = () =>
      new RuleError('desk_busy', `desk ${deskId} is at its limit of ${deskConcurrency} concurrent ${workName}`);
    const createServerError = () =>
      new RuleError('server_busy', `the server is at its limit of ${totalConcurrency} concurrent ${workName}`);

    const ownQueue = getOwnQueue(deskId);
    if (ownQueue.size >= maxWaitingCount) throw createDeskError();

    const wait = { deadlineMs: performance.now() + waitTimeoutMs, signal };
    const runInSharedQueue = () => enqueueWork(sharedQueue, work, wait, createServerError);
    return enqueueWork(ownQueue, runInSharedQueue, wait, createDeskError);
  }

  return { runWork };
}

/** p-queue also frees the slot of running work whose signal aborts, so it gets one that aborts only before the start. */
function enqueueWork(queue, work, { deadlineMs, signal }, createError) {
  // Most work finds a free slot, and the timer and signal cost more than the rest of the queue.
  if (queue.pending < queue.concurrency && !signal?.aborted) return queue.add(work);

  const waitController = new AbortController();
  const endWait = () => waitController.abort(createError());
  const timer = setTimeout(endWait, deadlineMs - performance.now());
  signal?.addEventListener('abort', endWait);
  if (signal?.aborted) endWait();

  function startWork() {
    clearTimeout(timer);
    signal?.removeEventListener('abort', endWait);
    return work();
  }
  return queue.add(startWork, { signal: waitController.signal });
}
