import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

export const LOCATION_TASK_NAME = 'waydesk-mileage';

function convertToTrackPoint({ coords, timestamp }) {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    ts: new Date(timestamp).toISOString(),
  };
}

export async function stopLocationTask() {
  // Stopping a task that is not registered throws.
  if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
  }
}

/**
 * Defines the background task. The entry file must call this at module scope: a headless launch mounts no
 * component, and an event for an undefined task unregisters it.
 */
export function defineLocationTask(trackStorage, logger) {
  TaskManager.defineTask(LOCATION_TASK_NAME, async ({ data, error: eventError }) => {
    // iOS reports a lost signal as an event with `error` and no `data`; it shows as a gap in the track.
    if (eventError) logger.info('the location task received an error', eventError);
    if (!data?.locations) return;
    try {
      const hasActiveTrack = await trackStorage.appendPoints(data.locations.map(convertToTrackPoint));
      if (!hasActiveTrack) await stopLocationTask();
    } catch (error) {
      logger.error('handling GPS points failed', error);
    }
  });
}
