import * as Location from 'expo-location';
import { createLocationService } from './locationService';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en', languageTag: 'en-US' }] }));
jest.mock('expo-task-manager', () => ({}));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const GRANTED = { status: 'granted', canAskAgain: true };
const logger = { info: jest.fn() };
const locationService = createLocationService({
  keyValueStorage: { getItem: async () => '{"language":"es"}' },
  logger,
});

beforeEach(() => {
  jest.clearAllMocks();
  Location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  Location.getBackgroundPermissionsAsync.mockResolvedValue({ status: 'denied' });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
});

afterEach(() => jest.useRealTimers());

it('reports the foreground and background permissions separately', async () => {
  expect(await locationService.getPermission()).toEqual({
    foreground: 'granted',
    background: 'denied',
    isPrecise: true,
    areServicesEnabled: true,
    canAskAgain: true,
  });
});

it.each([{ android: { accuracy: 'coarse' } }, { ios: { accuracy: 'reduced' } }])(
  'reports %j as not precise',
  async (details) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ ...GRANTED, ...details });

    expect(await locationService.getPermission()).toMatchObject({ foreground: 'granted', isPrecise: false });
  },
);

it('starts unpaused high-accuracy updates in a foreground service, announced in the chosen language', async () => {
  await locationService.startTracking();

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith('waydesk-mileage', {
    accuracy: 4,
    timeInterval: 5000,
    distanceInterval: 0,
    activityType: 2,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: 'Registrando el kilometraje',
      notificationBody: 'El GPS se apaga cuando tocas Llegar.',
    },
  });
});

it('does not stop a task that is not registered', async () => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);

  await locationService.stopTracking();

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

it('returns a fresh position when there is no recent one', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 1, longitude: 2 } });

  expect(await locationService.getCurrentPosition()).toEqual({ lat: 1, lng: 2 });
});

it('returns no position when no fix arrives before the timeout', async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const position = locationService.getCurrentPosition();
  await jest.advanceTimersByTimeAsync(8000);

  expect(await position).toBeNull();
});

it('returns no position when only an approximate one is permitted', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ ...GRANTED, ios: { accuracy: 'reduced' } });

  expect(await locationService.getCurrentPosition()).toBeNull();
});

it('returns no position, and logs the cause, when the request for one fails', async () => {
  const error = new Error('Current location is unavailable');
  Location.getCurrentPositionAsync.mockRejectedValue(error);

  expect(await locationService.getCurrentPosition()).toBeNull();
  expect(logger.info).toHaveBeenCalledWith('reading the current position failed', error);
});
