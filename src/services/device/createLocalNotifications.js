import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

// Only local notifications are used. Requesting a push token would contact Apple or Google.

const CHANNEL_ID = 'reminders';
// Without a handler, a notification that is due while the app is open is dropped.
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

function toPermission({ status, granted, canAskAgain }) {
  if (status === 'granted') return 'granted';
  // Android 13 reports "denied" before the first prompt, and `granted` while only the settings can turn them back on.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

/** Android also lists the app's other notifications, such as that of the location service. They have no visit. */
function listVisitNotifications(requests) {
  return requests
    .filter(({ content }) => typeof content.data?.visitId === 'string')
    .map(({ identifier, content: { title, body, data } }) => ({ id: identifier, visitId: data.visitId, title, body }));
}

async function scheduleNotification({ id, visitId, title, body, triggerMs }) {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { visitId } },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: triggerMs, channelId: CHANNEL_ID },
  });
}

async function setChannelName(name) {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function subscribeToTaps(listener) {
  function handleResponse(response) {
    // The next subscriber would otherwise receive this tap again.
    Notifications.clearLastNotificationResponse();
    listVisitNotifications([response.notification.request]).forEach(({ visitId }) => listener(visitId));
  }

  // A tap that launched the app is not sent to listeners.
  const launchResponse = Notifications.getLastNotificationResponse();
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

/** @returns {import('./interfaces').LocalNotifications} */
export function createLocalNotifications() {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () =>
      toPermission(await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })),
    setChannelName,
    listScheduled: async () => listVisitNotifications(await Notifications.getAllScheduledNotificationsAsync()),
    listPresented: async () =>
      listVisitNotifications((await Notifications.getPresentedNotificationsAsync()).map(({ request }) => request)),
    scheduleNotification,
    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),
    dismissNotification: (id) => Notifications.dismissNotificationAsync(id),
    subscribeToTaps,
  };
}
