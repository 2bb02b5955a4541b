import debounce from 'lodash.debounce';
import { convertAxiosError } from './apiError';

const TIMEOUT_MS = 15_000;

/**
 * Sends one request, and rejects with an ApiError.
 * @param {import('axios').AxiosInstance} apiTransport
 * @param {import('axios').AxiosRequestConfig & { isTransfer?: boolean }} config
 *   With `isTransfer` the timeout restarts on progress, so a slow upload or list page can finish.
 */
export async function sendRequest(apiTransport, { isTransfer = false, signal, onUploadProgress, ...config }) {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const restartTimeout = debounce(abortRequest, TIMEOUT_MS);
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
