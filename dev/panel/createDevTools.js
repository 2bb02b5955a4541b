import axios from 'axios';
import { buildRecordLink } from '@waydesk/domain';
import { replayRoute } from '../fakes/routeReplay';

/** The actions of the dev tools panel. End-to-end tests call them through `globalThis.waydeskDevTools`. */
export function createDevTools({ services, settings, toolsUrl }) {
  const { apiTransport, appLifecycle, clock, documentSharing, externalLinks, locationService, pushGateway } = services;
  const toolsClient = axios.create({ baseURL: toolsUrl, timeout: 5000 });

  // On a phone, a permission changes in Settings, so the app sees it on its return to the foreground.
  function changeSystemSettings(changes) {
    appLifecycle.setActive(false);
    settings.updateSettings(changes);
    appLifecycle.setActive(true);
  }

  async function requestAsSignedInUser(path) {
    const registration = pushGateway.getRegistration();
    if (!registration) throw new Error('Sign in and connect a desk first.');
    const headers = { Authorization: `Bearer ${await registration.getSessionToken()}` };
    return (await apiTransport.get(path, { headers })).data;
  }

  async function expireSession() {
    const { user } = await requestAsSignedInUser('/me');
    await toolsClient.post('/expire-sessions', { email: user.email });
    pushGateway.emitMessage({ type: 'changed' });
  }

  async function openSampleLink(resource) {
    const { desk } = await requestAsSignedInUser('/me');
    const { items } = await requestAsSignedInUser(`/desks/${desk.id}/${resource}`);
    if (items.length === 0) throw new Error(`This desk has no ${resource}.`);
    externalLinks.emitUrl(buildRecordLink({ resource, recordId: items.at(-1).id, deskId: desk.id }));
  }

  return {
    services,
    getSettings: settings.getSettings,
    subscribe: settings.subscribe,
    fetchLogins: async () => (await toolsClient.get('/logins')).data,
    fetchSignInCode: async () => (await toolsClient.get('/sign-in-code')).data,
    fillAppField,
    setAirplaneMode: (isAirplaneMode) => settings.updateSettings({ isAirplaneMode }),
    setCameraPermission: (cameraPermission) => changeSystemSettings({ cameraPermission }),
    setNotificationPermission: (notificationPermission) => changeSystemSettings({ notificationPermission }),
    getReminders: services.localNotifications.listNotifications,
    tapReminder: services.localNotifications.tapNotification,
    setLocationScenario: (locationScenario) => changeSystemSettings({ locationScenario }),
    setAppActive: appLifecycle.setActive,
    getNow: clock.now,
    advanceClock: clock.advance,
    resetClock: clock.reset,
    replayRoute: (routeOptions) => replayRoute({ locationService, clock, ...routeOptions }),
    expireSession,
    emitPushMessage: pushGateway.emitMessage,
    openLink: externalLinks.emitUrl,
    openSampleLink,
    getSharedDocuments: () => documentSharing.sharedDocuments,
    getOpenedLinks: () => externalLinks.openedLinks,
    getClipboardText: () => services.clipboard.copiedTexts.at(-1) ?? null,
  };
}

/** Replaces the text of the app's topmost text field, as a paste would. */
function fillAppField(text) {
  const inputs = [...document.querySelectorAll('input:not([readonly])')];
  const input = inputs.findLast((element) => element.checkVisibility() && !element.closest('.dev-panel'));
  if (!input) throw new Error('The current screen has no text field.');
  input.focus();
  // React ignores a plain assignment to `value`, so this calls the element's native setter.
  Object.getOwnPropertyDescriptor(HTMLInputElement.prototype, 'value').set.call(input, text);
  input.dispatchEvent(new Event('input', { bubbles: true }));
}
