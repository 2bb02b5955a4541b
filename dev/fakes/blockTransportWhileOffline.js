import { AxiosError } from 'axios';

/** Makes an axios instance fail like a phone without signal: no request leaves, and a response in transit is lost. */
export function blockTransportWhileOffline(apiTransport, connectivityService) {
  function assertOnline(requestConfig) {
    if (!connectivityService.isOnline()) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, requestConfig);
  }

  apiTransport.interceptors.request.use((requestConfig) => {
    assertOnline(requestConfig);
    return requestConfig;
  });
  apiTransport.interceptors.response.use((response) => {
    assertOnline(response.config);
    return response;
  });
  return apiTransport;
}
