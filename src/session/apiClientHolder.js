import { createApiClient } from '@services/api/apiClient';

/** Owns the API client of the signed-in user. */
export function createApiClientHolder(services, onAccessLost) {
  let apiClient = null;

  function closeClient() {
    apiClient?.abortRequests();
    apiClient = null;
  }

  /** Keeps the current client if it is that of `userId`, because an open workspace uses it. */
  function openClient(userId) {
    if (apiClient?.userId !== userId) {
      closeClient();
      apiClient = createApiClient({ services, userId, onAccessLost });
    }
    return apiClient;
  }

  return { openClient, closeClient };
}
