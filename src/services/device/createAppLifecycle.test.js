import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';
import { createAppLifecycle } from './createAppLifecycle';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

beforeEach(() => getCalendars.mockReturnValue([{ timeZone: 'America/Chicago' }]));

it.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('reports the state %s as %s', (state, expectedIsActive) => {
  const listener = jest.fn();
  createAppLifecycle().subscribe(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  emitState(state);

  expect(listener).toHaveBeenCalledWith(expectedIsActive);
});

it.each([
  ['America/Chicago', false],
  ['America/Denver', true],
])('after a launch in America/Chicago, reports the time zone %s as changed: %s', (timeZone, isChanged) => {
  const appLifecycle = createAppLifecycle();

  getCalendars.mockReturnValue([{ timeZone }]);

  expect(appLifecycle.hasTimeZoneChanged()).toBe(isChanged);
});

it('restarts by reloading the JavaScript runtime', async () => {
  await createAppLifecycle().restartApp();

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
