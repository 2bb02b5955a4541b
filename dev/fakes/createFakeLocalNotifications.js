import { createEmitter } from '@services/emitter';
import { createSettingsStore } from './createSettingsStore';

/**
 * Stand-in for the phone's local notifications. One counts as presented once `clock` has passed its trigger time.
 * The permission is `notificationPermission` in `settings`, and the user accepts the prompt.
 */
export function createFakeLocalNotifications({ clock, settings = createSettingsStore() }) {
  const notificationsById = new Map();
  const taps = createEmitter();
  let subscriberCount = 0;
  let launchVisitId = null;

  const getPermission = async () => settings.getSettings().notificationPermission;
  const listNotifications = () =>
    [...notificationsById.values()].sort((first, second) => first.triggerMs - second.triggerMs);
  const isDue = ({ triggerMs }) => triggerMs <= clock.now();

  async function deleteNotification(id) {
    notificationsById.delete(id);
  }

  return {
    getPermission,
    async requestPermission() {
      if ((await getPermission()) === 'undetermined') settings.updateSettings({ notificationPermission: 'granted' });
      return getPermission();
    },
    async setChannelName() {},
    listScheduled: async () => listNotifications().filter((notification) => !isDue(notification)),
    listPresented: async () => listNotifications().filter(isDue),
    async scheduleNotification(notification) {
      if (isDue(notification)) throw new Error(`triggerMs (${notification.triggerMs}) must be after ${clock.now()}`);
      notificationsById.set(notification.id, notification);
    },
    cancelNotification: deleteNotification,
    dismissNotification: deleteNotification,
    subscribeToTaps(listener) {
      const unsubscribe = taps.subscribe(listener);
      subscriberCount += 1;
      if (launchVisitId) listener(launchVisitId);
      launchVisitId = null;
      return () => {
        subscriberCount -= 1;
        unsubscribe();
      };
    },

    /** Scheduled and presented ones, earliest first. */
    listNotifications,
    setPermission: (notificationPermission) => settings.updateSettings({ notificationPermission }),
    /** Without a subscriber, the tap is one that launches the app. */
    tapNotification(visitId) {
      if (subscriberCount > 0) taps.emit(visitId);
      else launchVisitId = visitId;
    },
  };
}
