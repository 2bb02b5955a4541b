import { getRetryDelayMs } from './retryPolicy';

/** Tracks which operations wait for a retry. It is not stored, so opening the app retries everything. */
export function createBackoffSchedule({ clock, onRetryDue }) {
  const backoffs = new Map();

  function endBackoff(operationId) {
    const timer = backoffs.get(operationId)?.timer;
    if (timer) clock.clearTimeout(timer);
    backoffs.delete(operationId);
  }

  function startBackoff(operationId, { attemptCount, blocksQueue }) {
    endBackoff(operationId);
    const delayMs = getRetryDelayMs(attemptCount);
    if (delayMs === null) {
      backoffs.set(operationId, { retryAt: null, blocksQueue });
      return;
    }
    const timer = clock.setTimeout(() => {
      backoffs.delete(operationId);
      onRetryDue();
    }, delayMs);
    backoffs.set(operationId, { retryAt: clock.now() + delayMs, blocksQueue, timer });
  }

  function endAllBackoffs() {
    [...backoffs.keys()].forEach(endBackoff);
  }

  /** @returns {{ retryAt: number|null, blocksQueue: boolean }|undefined} */
  function getBackoff(operationId) {
    return backoffs.get(operationId);
  }

  return { startBackoff, endBackoff, endAllBackoffs, getBackoff };
}
