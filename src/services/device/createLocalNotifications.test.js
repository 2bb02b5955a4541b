import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createLocalNotifications } from './createLocalNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const REMINDER = { id: 'start:visit-1', visitId: 'visit-1', title: 'Harbor Dental · 10:00', body: 'Rimac 1542' };
const REQUEST = {
  identifier: 'start:visit-1',
  content: { title: 'Harbor Dental · 10:00', body: 'Rimac 1542', data: { visitId: 'visit-1' } },
};
const RESPONSE = { notification: { request: REQUEST } };

beforeEach(() => jest.resetAllMocks());

it.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  ['not asked on iOS', { status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  ['not asked on Android 13', { status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  ['refused', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ['granted but turned off on Android', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('reads a permission that is %s', async (_name, response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createLocalNotifications().getPermission()).toBe(expectedPermission);
});

it('asks iOS for alerts and sounds, and not for a badge', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });

  await createLocalNotifications().requestPermission();

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({ ios: { allowAlert: true, allowSound: true } });
});

it('names the channel on Android only', async () => {
  await createLocalNotifications().setChannelName('Recordatorios');

  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({ ios: [], android: [['reminders', { name: 'Recordatorios', importance: 6 }]] }),
  );
});

it('schedules a notification for its instant, on that channel', async () => {
  await createLocalNotifications().scheduleNotification({ ...REMINDER, triggerMs: 1_800_000_000_000 });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'start:visit-1',
    content: { title: 'Harbor Dental · 10:00', body: 'Rimac 1542', sound: true, data: { visitId: 'visit-1' } },
    trigger: { type: 'date', date: 1_800_000_000_000, channelId: 'reminders' },
  });
});

it('lists the scheduled notifications with their texts', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([REQUEST]);

  expect(await createLocalNotifications().listScheduled()).toEqual([REMINDER]);
});

it("leaves the location service's notification out of the presented ones", async () => {
  const serviceRequest = { identifier: 'expo-notifications://foreign_notifications?id=1', content: { data: null } };
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([{ request: serviceRequest }, { request: REQUEST }]);

  expect(await createLocalNotifications().listPresented()).toEqual([REMINDER]);
});

it('shows a notification while the app is open', async () => {
  createLocalNotifications();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.calls[0];

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

describe('a tap', () => {
  it('is reported and cleared when it launched the app', () => {
    const listener = jest.fn();
    Notifications.getLastNotificationResponse.mockReturnValue(RESPONSE);

    createLocalNotifications().subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['visit-1']]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  it('is reported and cleared while the app runs', () => {
    const listener = jest.fn();
    createLocalNotifications().subscribeToTaps(listener);

    Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](RESPONSE);

    expect(listener.mock.calls).toEqual([['visit-1']]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });
});
