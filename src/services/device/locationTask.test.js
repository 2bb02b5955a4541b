import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { createTrackStorage } from '@services/storage/trackStorage';
import { createFakeKeyValueStorage } from '../../../dev/fakes/createFakeKeyValueStorage';
import { createMemoryStore } from '../../../dev/fakes/createMemoryStore';
import { defineLocationTask } from './locationTask';

jest.mock('expo-location', () => ({ hasStartedLocationUpdatesAsync: jest.fn(), stopLocationUpdatesAsync: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const TRACK_ID = { userId: 'user-1', deskId: 'desk-1', visitId: 'visit-1' };
const LOCATION = { coords: { latitude: -34.9, longitude: -56.2, accuracy: 12 }, timestamp: 1799740800000.4 };
const logger = { info: jest.fn(), error: jest.fn() };

/** Defines the task as a headless launch does: on stored state alone, with no component mounted. */
async function launchHeadless({ activeTrackId }) {
  const keyValueStorage = createFakeKeyValueStorage(createMemoryStore());
  if (activeTrackId) await createTrackStorage(keyValueStorage).setActiveTrack(activeTrackId);
  defineLocationTask(createTrackStorage(keyValueStorage), logger);
  const [, runTask] = TaskManager.defineTask.mock.lastCall;
  return { runTask, readStoredPoints: () => createTrackStorage(keyValueStorage).readPoints(TRACK_ID) };
}

beforeEach(() => {
  jest.clearAllMocks();
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
});

it('has stored the locations under the active visit when the task resolves', async () => {
  const { runTask, readStoredPoints } = await launchHeadless({ activeTrackId: TRACK_ID });

  await runTask({ data: { locations: [LOCATION] }, error: null });

  expect(await readStoredPoints()).toEqual([{ lat: -34.9, lng: -56.2, accuracyM: 12, ts: '2027-01-12T08:00:00.000Z' }]);
});

it('keeps running after an event with an error and no data', async () => {
  const { runTask } = await launchHeadless({ activeTrackId: TRACK_ID });

  await runTask({ error: { code: 0, message: 'kCLErrorLocationUnknown' } });

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

it('stops itself when no visit is being tracked', async () => {
  const { runTask } = await launchHeadless({ activeTrackId: null });

  await runTask({ data: { locations: [LOCATION] }, error: null });

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith('waydesk-mileage');
});

it('logs points that could not be stored', async () => {
  const error = new Error('database or disk is full');
  defineLocationTask({ appendPoints: () => Promise.reject(error) }, logger);
  const [, runTask] = TaskManager.defineTask.mock.lastCall;

  await runTask({ data: { locations: [LOCATION] }, error: null });

  expect(logger.error).toHaveBeenCalledWith('handling GPS points failed', error);
});
