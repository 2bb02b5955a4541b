import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

/** @returns {import('./interfaces').AppLifecycle} */
export function createAppLifecycle() {
  const launchTimeZone = getSystemTimeZone();

  function subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => subscription.remove();
  }

  return {
    isActive: () => AppState.currentState === 'active',
    subscribe,
    hasTimeZoneChanged: () => getSystemTimeZone() !== launchTimeZone,
    restartApp: () => reloadAppAsync(),
  };
}

function getSystemTimeZone() {
  return getCalendars()[0].timeZone;
}
