import axios from 'axios';
import { createProblemError } from '../fakes/backend/problemResponse';
import { createNetworkError } from '../testing/createTestNetwork';

const INJECTED_PROBLEMS = {
  unauthenticated: 401,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
};

/** `dropped` never reaches the server. The last two are injected after the server has answered. */
const NETWORK_FAULTS = ['dropped', 'dropped', ...Object.keys(INJECTED_PROBLEMS), 'lost', 'lost', 'lost', 'bad_gateway'];

/**
 * An axios instance on the real server that injects faults, and reports every write that the server acknowledges.
 * @param {object} options
 * @param {() => boolean} options.isConnected false while the phone is offline, and after its process has ended
 * @param {(faults: string[]) => string|null} options.drawFault
 * @param {(config: object) => void} [options.alterRequest] removes a safeguard, to show that the simulation notices
 */
export function createFaultyTransport({ apiUrl, runLog, isConnected, drawFault, alterRequest }) {
  const sendHttpRequest = axios.getAdapter('http');

  async function forwardRequest(config) {
    const operationId = config.headers.get('Idempotency-Key');
    alterRequest?.(config);
    try {
      // Without the signal a request runs to its end, so the run log also learns of a commit that the phone abandoned.
      const response = await sendHttpRequest({ ...config, signal: undefined });
      if (operationId) runLog.recordCommit(operationId, response.data);
      return response;
    } catch (error) {
      if (operationId && error.response) runLog.recordRefusal(operationId, JSON.parse(error.response.data));
      throw error;
    }
  }

  async function adapter(config) {
    if (!isConnected() || runLog.areRequestsPaused()) throw createNetworkError(config);
    const fault = drawFault(NETWORK_FAULTS);
    if (fault === 'dropped') throw createNetworkError(config);
    if (fault in INJECTED_PROBLEMS) throw createProblemError(config, { status: INJECTED_PROBLEMS[fault], code: fault });

    const response = await runLog.trackRequest(forwardRequest(config));
    if (fault === 'lost' || !isConnected()) throw createNetworkError(config);
    if (fault === 'bad_gateway') throw createProblemError(config, { status: 502, code: fault });
    return response;
  }

  return axios.create({ baseURL: apiUrl, proxy: false, adapter });
}
