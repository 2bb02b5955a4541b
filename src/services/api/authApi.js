import { sendRequest } from './sendRequest';

/** @import { Schemas } from './recordTypes' */

/** @returns {Promise<{ codeLength: number }>} */
export async function startSignIn(apiTransport, email) {
  const response = await sendRequest(apiTransport, { method: 'POST', url: '/auth/start', data: { email } });
  return response.data;
}

/** @returns {Promise<{ sessionToken: string, refreshToken: string, user: Schemas['User'] }>} */
export async function verifySignIn(apiTransport, { email, code }) {
  const response = await sendRequest(apiTransport, { method: 'POST', url: '/auth/verify', data: { email, code } });
  return response.data;
}

/** @returns {Promise<{ sessionToken: string, refreshToken: string }>} */
export async function refreshSession(apiTransport, refreshToken, signal) {
  const config = { method: 'POST', url: '/auth/refresh', data: { refreshToken }, signal };
  const response = await sendRequest(apiTransport, config);
  return response.data;
}

export function revokeSession(apiClient) {
  return apiClient.sendAuthorizedRequest({ method: 'POST', url: '/auth/sign-out' });
}

/** @returns {Promise<{ user: Schemas['User'], desk: Schemas['Desk'] | null }>} */
export function fetchAccount(apiClient) {
  return apiClient.sendAuthorizedRequest({ url: '/me' });
}
