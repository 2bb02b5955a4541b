import NetInfo from '@react-native-community/netinfo';
import { createEmitter } from '../emitter';

/** @returns {import('./interfaces').ConnectivityService} */
export function createConnectivityService({ apiUrl }) {
  const listeners = createEmitter();
  let isOnline = true;
  let isServerReachable = true;

  function handleStateChange({ isConnected, isInternetReachable }) {
    const wasOnline = isOnline;
    const wasServerReachable = isServerReachable;
    // Both fields are null while unknown.
    isOnline = isConnected !== false;
    isServerReachable = isInternetReachable ?? wasServerReachable;
    // A phone with one bar or behind a captive portal stays connected; only the probe shows that requests work again.
    const hasServerRecovered = isOnline && isServerReachable && !wasServerReachable;
    if (isOnline !== wasOnline || hasServerRecovered) listeners.emit(isOnline);
  }

  // The default probe is a Google URL. configure() discards existing listeners, so it comes first.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityMethod: 'GET', useNativeReachability: false });
  NetInfo.addEventListener(handleStateChange);

  return { isOnline: () => isOnline, subscribe: listeners.subscribe };
}
