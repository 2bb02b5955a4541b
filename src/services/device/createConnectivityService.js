import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
import { AppState } from 'react-native';
import { sendRequest } from '../api/sendRequest';
import { createEmitter } from '../emitter';

/** @returns {import('./interfaces').ConnectivityService} */
export function createConnectivityService({ apiUrl, clientHeaders }) {
  const healthUrl = `${apiUrl}/health`;
  const listeners = createEmitter();
  let isOnline = true;
  let isReportedConnected = true;
  let isServerReachable = true;
  let activeProbe = null;

  function handleStateChange({ isConnected, isInternetReachable }) {
    const wasOnline = isOnline;
    const wasServerReachable = isServerReachable;
    // Both fields are null while unknown.
    isReportedConnected = isConnected !== false;
    isOnline = isReportedConnected;
    isServerReachable = isInternetReachable ?? wasServerReachable;
    // A phone with one bar or behind a captive portal stays connected; only the probe shows that requests work again.
    const hasServerRecovered = isOnline && isServerReachable && !wasServerReachable;
    if (isOnline !== wasOnline || hasServerRecovered) listeners.emit(isOnline);
  }

  async function probeServer() {
    const hasResponded = await requestAnyResponse({ url: healthUrl, headers: clientHeaders });
    activeProbe = null;
    if (isReportedConnected || hasResponded === isOnline) return;
    isOnline = hasResponded;
    listeners.emit(isOnline);
  }

  // iOS sends NetInfo no event in the background. NetInfo then keeps "disconnected", also through refresh(), and does
  // not probe in that state, so the server's response decides until the next event.
  async function checkConnection() {
    if (isReportedConnected) return;
    activeProbe ??= probeServer();
    await activeProbe;
  }

  // The default probe is a Google URL. configure() discards existing listeners, so it comes first.
  NetInfo.configure({
    reachabilityUrl: healthUrl,
    reachabilityMethod: 'GET',
    reachabilityHeaders: clientHeaders,
    useNativeReachability: false,
  });
  NetInfo.addEventListener(handleStateChange);
  AppState.addEventListener('change', (state) => state === 'active' && checkConnection());

  return { isOnline: () => isOnline, checkConnection, subscribe: listeners.subscribe };
}

/** Resolves to whether the request got a response, with any status. */
async function requestAnyResponse(requestConfig) {
  try {
    await sendRequest(axios, requestConfig);
    return true;
  } catch (error) {
    return error.status !== null;
  }
}
