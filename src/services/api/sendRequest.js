import debounce from 'lodash.debounce';
import { convertAxiosError } from './apiError';

const TIMEOUT_MS = 15_000;

/**
 * Sends one request, and rejects with an ApiError.
 * @param {import('axios').AxiosInstance} apiTransport
 * @param {import('axios').AxiosRequestConfig & { isTransfer?: boolean, extraTimeoutMs?: number }} config
 *   With `isTransfer` the timeout restarts on progress, so a slow upload or list page can finish.
 *   `extraTimeoutMs` is added to the timeout.
 */
export async function sendRequest(apiTransport, requestConfig) {
  const { isTransfer = false, extraTimeoutMs = 0, signal, onUploadProgress, ...config } = requestConfig;
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const restartTimeout = debounce(abortRequest, TIMEOUT_MS + extraTimeoutMs);
  const progressHandlers = {
    onDownloadProgress: restartTimeout,
    onUploadProgress: (event) => {
      restartTimeout();
      onUploadProgress?.(event);
    },
  };

  if (signal?.aborted) abortRequest();
  signal?.addEventListener('abort', abortRequest);
  restartTimeout();
  try {
    return await apiTransport.request({ ...config, ...(isTransfer && progressHandlers), signal: controller.signal });
  } catch (error) {
    throw convertAxiosError(error);
  } finally {
    restartTimeout.cancel();
    signal?.removeEventListener('abort', abortRequest);
  }
}
