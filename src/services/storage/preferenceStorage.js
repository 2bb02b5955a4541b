const PREFERENCES_KEY = 'preferences';

/**
 * @typedef {object} Preferences
 * @property {'system' | 'light' | 'dark'} [appearance]
 * @property {'system' | 'en' | 'es'} [language]
 * @property {'automatic' | 'km' | 'mi'} [distanceUnit]
 * @property {boolean} [areRemindersOn]
 * @property {boolean} [hasRequestedNotifications] The request for the notification permission at the first drive.
 *   Release 1.0 stored `hasSeenNotificationPrompt`, also on iOS, where it showed no prompt.
 * @property {string[]} [batteryWarningUserIds] The users who have accepted the battery warning on this phone.
 * @property {boolean} [hasSeenAlwaysExplanation] The offer of the "always" location permission.
 */

/** @returns {Promise<Preferences>} Only the preferences that the user has set. */
export async function readPreferences(keyValueStorage, logger) {
  try {
    return JSON.parse(await keyValueStorage.getItem(PREFERENCES_KEY)) ?? {};
  } catch (error) {
    // Unreadable preferences must not block the launch; the defaults apply.
    logger.warn('reading preferences failed', error);
    return {};
  }
}

export async function writePreferences(keyValueStorage, preferences) {
  await keyValueStorage.setItem(PREFERENCES_KEY, JSON.stringify(preferences));
}
