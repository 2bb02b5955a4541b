import { isAccessLost } from '@services/api/apiClient';
import { createBackoffSchedule } from './backoffSchedule';
import { createCoalescedTask } from './coalescedTask';
import { listUnsentFiles } from './operation';
import { listSendableOperations, selectNextFileUpload } from './operationSelection';
import { runRequests } from './requestRun';
import { getFailureState, isOutage, isRefusal } from './retryPolicy';

/**
 * Delivers the queue. Files go one at a time beside the requests, so a slow photo does not delay other work.
 * @param {() => boolean} options.canSend false while offline, paused or closed
 * @param {() => void} options.onServerChanged called after the server has accepted or refused operations
 */
export function createUploadLoop({
  queue,
  delivery,
  clock,
  logger,
  canSend,
  onProgress,
  onServerChanged,
  onNotice,
  onError,
}) {
  const backoffs = createBackoffSchedule({ clock, onRetryDue: sendQueue });
  const requestTask = createCoalescedTask(sendRequests, onError);
  const fileTask = createCoalescedTask(uploadFiles, onError);
  let fileProgress = null;

  /** @param {{ operation: object, error: Error, file?: import('./operation').QueuedFile }[]} failures */
  async function recordFailures(failures) {
    const statesById = new Map();
    for (const { operation, error, file } of failures) {
      logger.warn(file ? 'file upload failed' : 'operation delivery failed', error);
      if (isAccessLost(error) || !queue.findOperation(operation.id)) continue;
      const state = getFailureState(operation, error, file);
      statesById.set(operation.id, state);
      if (state.isFailed) continue;
      backoffs.startBackoff(operation.id, { attemptCount: state.attempts, blocksQueue: !file && isOutage(error) });
    }
    try {
      await queue.updateDeliveryStates([...statesById.keys()], ({ id }) => statesById.get(id));
    } catch (writeError) {
      // The operations are only sent once more after a restart.
      logger.warn('delivery state write failed', writeError);
    }
    for (const { operation } of failures) {
      if (statesById.get(operation.id)?.isFailed) onNotice({ type: 'operation_failed', operation });
    }
  }

  async function sendRequests() {
    let hasServerAnswered = false;
    while (canSend()) {
      const operations = listSendableOperations(queue.listOperations(), backoffs.getBackoff);
      if (operations.length === 0) break;
      const result = await runRequests(operations, { queue, delivery, canSend, recordFailures });
      hasServerAnswered ||= result.hasServerAnswered;
      if (result.errors.some(isAccessLost)) break;
    }
    if (hasServerAnswered) onServerChanged();
  }

  function setFileProgress(progress) {
    fileProgress = progress;
    onProgress();
  }

  async function uploadFiles() {
    while (canSend()) {
      const operation = selectNextFileUpload(queue.listOperations(), backoffs.getBackoff);
      if (!operation) break;
      const [file] = listUnsentFiles(operation);
      const reportProgress = (fraction) => setFileProgress({ operationId: operation.id, fraction });
      try {
        reportProgress(0);
        await delivery.uploadFile(operation, file, reportProgress);
      } catch (error) {
        await recordFailures([{ operation, error, file }]);
        if (isRefusal(error)) onServerChanged();
        if (isAccessLost(error)) break;
      } finally {
        setFileProgress(null);
        requestTask.requestRun();
      }
    }
  }

  async function waitUntilIdle() {
    await fileTask.waitUntilIdle();
    await requestTask.waitUntilIdle();
  }

  function sendQueue() {
    fileTask.requestRun();
    requestTask.requestRun();
  }

  function retryNow() {
    backoffs.endAllBackoffs();
    sendQueue();
  }

  async function stopLoop() {
    await waitUntilIdle();
    backoffs.endAllBackoffs();
  }

  return {
    sendQueue,
    retryNow,
    stopLoop,
    waitUntilIdle,
    isSending: requestTask.isRunning,
    waitUntilSent: requestTask.waitUntilIdle,
    isRunning: () => fileTask.isRunning() || requestTask.isRunning(),
    getRetryAt: (operationId) => backoffs.getBackoff(operationId)?.retryAt ?? null,
    getFileProgress: () => fileProgress,
  };
}
