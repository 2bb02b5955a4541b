const RETRY_DELAYS_MS = [5_000, 30_000, 120_000];
const TEMPORARY_CLIENT_STATUSES = [401, 408, 429];

/** @returns {number|null} null once the schedule is used up: the next app open, reconnect or download retries */
export function getRetryDelayMs(attemptCount) {
  return RETRY_DELAYS_MS[attemptCount - 1] ?? null;
}

/** Whether the server refused the request or its file is gone, so that repeating it unchanged is pointless. */
export function isRefusal({ status, code }) {
  if (code === 'file_missing') return true;
  return status >= 400 && status < 500 && !TEMPORARY_CLIENT_STATUSES.includes(status);
}

/** Whether any other request would fail the same way. A 500 is taken to concern its own request only. */
export function isOutage({ status }) {
  return status !== 500;
}

/**
 * @param {import('./operation').QueuedFile} [file] the file whose upload failed, as opposed to the request
 * @returns {object} the delivery state of `operation` after `error`
 */
export function getFailureState(operation, error, file) {
  const isFailed = isRefusal(error);
  const lastError = {
    code: error.code ?? 'unknown',
    status: error.status ?? null,
    details: { ...error.details, ...(file && { fileKey: file.key }) },
    ...(isFailed && { awaitsDownload: true }),
  };
  // A restored server may have lost the uploaded files, so a retry after a refusal uploads them again.
  return { attempts: operation.attempts + 1, lastError, isFailed, ...(isFailed && { uploadedKeys: [] }) };
}
