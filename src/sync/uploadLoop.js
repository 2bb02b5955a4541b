import { isAccessLost } from '@services/api/apiClient';
import { createBackoffSchedule } from './backoffSchedule';
import { createCoalescedTask } from './coalescedTask';
import { listUnsentFiles } from './operation';
import { selectNextFileUpload, selectNextRequest } from './operationSelection';
import { isOutage, isRefusal } from './retryPolicy';

/**
 * Delivers the queue. Requests go one at a time, in order. Files go one at a time beside them, so a slow photo does
 * not delay other work.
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

  /** @param {import('./operation').QueuedFile} [file] the file whose upload failed, as opposed to the request */
  async function recordFailure(operation, error, file) {
    logger.warn(file ? 'file upload failed' : 'operation delivery failed', error);
    if (isAccessLost(error) || !queue.findOperation(operation.id)) return;
    const isFailed = isRefusal(error);
    const attempts = operation.attempts + 1;
    if (!isFailed) {
      backoffs.startBackoff(operation.id, { attemptCount: attempts, blocksQueue: !file && isOutage(error) });
    }
    const lastError = {
      code: error.code ?? 'unknown',
      status: error.status ?? null,
      details: { ...error.details, ...(file && { fileKey: file.key }) },
      ...(isFailed && { awaitsDownload: true }),
    };
    // A restored server may have lost the uploaded files, so a retry after a refusal uploads them again.
    const deliveryState = { attempts, lastError, isFailed, ...(isFailed && { uploadedKeys: [] }) };
    try {
      await queue.updateDeliveryState(operation.id, () => deliveryState);
    } catch (writeError) {
      // The operation is only sent once more after a restart.
      logger.warn('delivery state write failed', writeError);
    }
    if (isFailed) onNotice({ type: 'operation_failed', operation });
  }

  async function sendRequests() {
    let hasServerAnswered = false;
    while (canSend()) {
      const operation = selectNextRequest(queue.listOperations(), backoffs.getBackoff);
      if (!operation) break;
      try {
        await delivery.sendOperation(operation);
        hasServerAnswered = true;
      } catch (error) {
        hasServerAnswered ||= isRefusal(error);
        await recordFailure(operation, error);
        if (isAccessLost(error)) break;
      }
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
        await recordFailure(operation, error, file);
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
