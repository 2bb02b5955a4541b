import { getLocales } from 'expo-localization';
import * as Location from 'expo-location';
import { createI18n } from '@i18n/createI18n';
import { resolveLocale } from '@i18n/resolveLocale';
import { readPreferences } from '../storage/preferenceStorage';
import { LOCATION_TASK_NAME, stopLocationTask } from './locationTask';

/**
 * @typedef {'granted'|'denied'|'undetermined'} PermissionStatus
 * @typedef {object} LocationPermission
 * @property {PermissionStatus} foreground
 * @property {PermissionStatus} background The "always" permission. Tracking started on screen works without it.
 * @property {boolean} isPrecise False when the user granted only an approximate location.
 * @property {boolean} areServicesEnabled
 * @property {boolean} canAskAgain False when only the system settings can grant the foreground permission.
 */

const FIX_INTERVAL_MS = 5000;
const POSITION_TIMEOUT_MS = 8000;
const RECENT_POSITION = { maxAge: 30_000, requiredAccuracy: 50 };

/** @returns {Promise<LocationPermission>} */
async function getPermission() {
  const [foreground, background, areServicesEnabled] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  return {
    foreground: foreground.status,
    background: background.status,
    isPrecise: foreground.android?.accuracy !== 'coarse' && foreground.ios?.accuracy !== 'reduced',
    areServicesEnabled,
    canAskAgain: foreground.canAskAgain,
  };
}

async function requestForegroundPermission() {
  await Location.requestForegroundPermissionsAsync();
  return getPermission();
}

async function requestBackgroundPermission() {
  await Location.requestBackgroundPermissionsAsync();
  return getPermission();
}

// getCurrentPositionAsync has no timeout, and indoors it can wait indefinitely or reject.
function requestFreshLocation(logger) {
  return new Promise((resolve) => {
    const timeoutHandle = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
      .then(resolve, (error) => {
        logger.info('reading the current position failed', error);
        resolve(null);
      })
      .finally(() => clearTimeout(timeoutHandle));
  });
}

/** Resolves to `{lat, lng}`, or to null when no precise position is available. It never prompts. */
async function getCurrentPosition(logger) {
  const { foreground, isPrecise, areServicesEnabled } = await getPermission();
  if (foreground !== 'granted' || !isPrecise || !areServicesEnabled) return null;
  const location = (await Location.getLastKnownPositionAsync(RECENT_POSITION)) ?? (await requestFreshLocation(logger));
  return location && { lat: location.coords.latitude, lng: location.coords.longitude };
}

async function createServiceNotification({ keyValueStorage, logger }) {
  const { language = 'system' } = await readPreferences(keyValueStorage, logger);
  const { t } = createI18n(resolveLocale(language, getLocales()).language);
  return {
    notificationTitle: t('visitDetail:notification.title'),
    notificationBody: t('visitDetail:notification.body'),
  };
}

/** Starts or restarts the background task. Android throws unless the app is in the foreground. */
async function startTracking(services) {
  await Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
    accuracy: Location.Accuracy.High,
    timeInterval: FIX_INTERVAL_MS,
    distanceInterval: 0,
    activityType: Location.ActivityType.AutomotiveNavigation,
    // The native default is true, and a paused iOS task does not resume by itself.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: await createServiceNotification(services),
  });
}

export function createLocationService({ keyValueStorage, logger }) {
  return {
    getPermission,
    requestForegroundPermission,
    requestBackgroundPermission,
    getCurrentPosition: () => getCurrentPosition(logger),
    startTracking: () => startTracking({ keyValueStorage, logger }),
    stopTracking: stopLocationTask,
  };
}
