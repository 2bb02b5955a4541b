import { ApiError } from './apiError';
import { refreshSession } from './authApi';
import { sendRequest } from './sendRequest';

// A slower response, such as one that arrived while the app was suspended, tells little about the server's time.
const MAX_CLOCK_SAMPLE_DURATION_MS = 5_000;

/**
 * Sends requests as one user. It never uses stored tokens that belong to another `userId`.
 * @param {object} options
 * @param {(error: ApiError) => void} options.onAccessLost called when the server refuses the refresh token, no token is
 *   stored, or the membership was removed
 */
export function createApiClient({ services, userId, onAccessLost }) {
  const { apiTransport, tokenStorage, clock } = services;
  let tokens = null;
  let activeRefresh = null;
  let clockOffsetMs = null;
  let controller = new AbortController();

  async function getTokens() {
    if (!tokens) {
      const storedTokens = await tokenStorage.readTokens();
      if (storedTokens?.userId === userId) tokens ??= storedTokens;
    }
    if (tokens) return tokens;
    const error = new ApiError({
      code: 'unauthenticated',
      status: 401,
      message: `no tokens are stored for user ${userId}`,
    });
    onAccessLost(error);
    throw error;
  }

  async function getSessionToken() {
    return (await getTokens()).sessionToken;
  }

  async function saveTokens({ sessionToken, refreshToken }) {
    tokens = { userId, sessionToken, refreshToken };
    await tokenStorage.writeTokens(tokens);
  }

  async function rotateTokens(signal) {
    const { refreshToken } = tokens;
    try {
      await saveTokens(await refreshSession(apiTransport, refreshToken, signal));
    } catch (error) {
      // A proxy's 401 has no such code, and a sign-in may have replaced the refused token meanwhile.
      if (error.code === 'unauthenticated' && refreshToken === tokens.refreshToken) onAccessLost(error);
      throw error;
    } finally {
      activeRefresh = null;
    }
  }

  async function sendWithToken(config, sessionToken) {
    const headers = { ...config.headers, Authorization: `Bearer ${sessionToken}` };
    const sentAtMs = clock.now();
    const response = await sendRequest(apiTransport, { ...config, headers });
    // A transfer can end long after its Server-Time header was written, or come from an HTTP cache.
    if (!config.isTransfer && clock.now() - sentAtMs <= MAX_CLOCK_SAMPLE_DURATION_MS) {
      clockOffsetMs = Date.parse(response.headers['server-time']) - clock.now();
    }
    return response.data;
  }

  async function sendWithRefresh(config) {
    const sessionToken = await getSessionToken();
    try {
      return await sendWithToken(config, sessionToken);
    } catch (error) {
      if (error.status !== 401) throw error;
    }
    // Another request may have rotated the tokens while this one was in flight.
    if (sessionToken === tokens.sessionToken) activeRefresh ??= rotateTokens(config.signal);
    await activeRefresh;
    return sendWithToken(config, tokens.sessionToken);
  }

  /** Resolves to the response body. Takes the config of `sendRequest`. */
  async function sendAuthorizedRequest(config) {
    try {
      return await sendWithRefresh({ ...config, signal: controller.signal });
    } catch (error) {
      if (isMembershipLost(error)) onAccessLost(error);
      throw error;
    }
  }

  function abortRequests() {
    controller.abort();
    controller = new AbortController();
  }

  /** @returns {number|null} the server's time minus the phone's, or null before the first response */
  function getClockOffsetMs() {
    return Number.isFinite(clockOffsetMs) ? clockOffsetMs : null;
  }

  return { userId, sendAuthorizedRequest, saveTokens, getSessionToken, abortRequests, getClockOffsetMs };
}

export function isAccessLost(error) {
  return error.status === 401 || isMembershipLost(error);
}

/** A desk is not found for a member whom a restored backup does not have. */
export function isMembershipLost({ code }) {
  return code === 'membership_removed' || code === 'desk_not_found';
}
