import { AxiosError, CanceledError } from 'axios';
import { createProblemError } from '../fakes/backend/problemResponse';

/**
 * Wraps an axios adapter to record requests and inject faults. A `pattern` is matched against a request's label:
 * its method and path without the desk prefix, such as `POST /comments` or `GET /change-cursors`.
 */
export function createTestNetwork(targetAdapter) {
  const requests = [];
  const problemCodes = [];
  let faults = [];

  function addFault(pattern, count, send) {
    faults.push({ pattern, remainingCount: count, send });
  }

  function recordProblem(error) {
    const body = error.response?.data;
    if (body) problemCodes.push((typeof body === 'string' ? JSON.parse(body) : body).code);
    throw error;
  }

  async function adapter(config) {
    const label = `${config.method.toUpperCase()} ${config.url.replace(/^\/desks\/[^/]+(?=\/)/, '')}`;
    requests.push({ label, config });
    const fault = faults.find(({ pattern, remainingCount }) => remainingCount > 0 && label.match(pattern));
    if (!fault) return targetAdapter(config).catch(recordProblem);
    fault.remainingCount -= 1;
    return fault.send(config);
  }

  /** Fails requests before they reach the server: with a problem document, or without `status` as a network error. */
  function failRequests(pattern, { status, code = 'internal_error', details, count = Infinity } = {}) {
    addFault(pattern, count, async (config) => {
      throw status ? createProblemError(config, { status, code, details }) : createNetworkError(config);
    });
  }

  /** The server handles the requests, and the phone sees a network error. */
  function loseResponses(pattern, { count = 1 } = {}) {
    addFault(pattern, count, async (config) => {
      await targetAdapter(config);
      throw createNetworkError(config);
    });
  }

  /**
   * Delays the next matching request until `release()`.
   * @returns {{ arrival: Promise<object>, release: () => void }} `arrival` resolves to the request's axios config
   */
  function holdNextRequest(pattern) {
    let release;
    const gate = new Promise((resolve) => (release = resolve));
    const arrival = new Promise((resolveArrival) => {
      addFault(pattern, 1, async (config) => {
        resolveArrival(config);
        await Promise.race([gate, rejectOnAbort(config.signal)]);
        return targetAdapter(config);
      });
    });
    return { arrival, release };
  }

  function clearFaults() {
    faults = [];
  }

  /** @returns {string[]} the labels of the matching requests, oldest first */
  function listRequests(pattern = '') {
    return requests.map(({ label }) => label).filter((label) => label.match(pattern));
  }

  return {
    adapter,
    requests,
    failRequests,
    loseResponses,
    holdNextRequest,
    clearFaults,
    listRequests,
    listProblemCodes: () => problemCodes,
  };
}

export function createNetworkError(config) {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

function rejectOnAbort(signal) {
  return new Promise((_, reject) => signal.addEventListener('abort', () => reject(new CanceledError())));
}
