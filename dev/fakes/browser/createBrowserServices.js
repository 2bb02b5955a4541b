import axios from 'axios';
import { buildClientHeaders } from '@services/api/clientHeaders';
import { createPushGateway } from '@services/device/createPushGateway';
import { createSystemClock } from '@services/device/createSystemClock';
import { createLogger } from '@services/logging/createLogger';
import { createStorageServices } from '@services/storage/createStorageServices';
import packageJson from '../../../package.json';
import { blockTransportWhileOffline } from '../blockTransportWhileOffline';
import { createBrowserMapArchives } from '../browserMapArchives';
import { createFakeDiskSpace } from '../createFakeDiskSpace';
import { createFakeFileStorage } from '../createFakeFileStorage';
import { createFakeImagePicker } from '../createFakeImagePicker';
import { createFakeKeyValueStorage } from '../createFakeKeyValueStorage';
import { createFakeLocalNotifications } from '../createFakeLocalNotifications';
import { createFakeTokenStorage } from '../createFakeTokenStorage';
import { createRecordingServices } from '../createRecordingServices';
import { createFakeAppLifecycle, createFakeConnectivityService } from '../deviceStateServices';
import { createFakeLocationService } from '../fakeLocationService';
import { addTestMessages } from './addTestMessages';
import { createAdjustableClock } from './createAdjustableClock';
import { createIndexedDbStore } from './createIndexedDbStore';
import { downloadDocument } from './downloadDocument';
import { drawSitePhoto } from './drawSitePhoto';
import { IframeWebView } from './IframeWebView';
import { InputDateTimePicker } from './InputDateTimePicker';
import { readReducedPhoto } from './readReducedPhoto';

/** The services of the browser preview: stand-ins that persist across a reload, talking to the real server. */
export function createBrowserServices({ apiUrl, settings }) {
  const keyValueAdapter = createFakeKeyValueStorage(createIndexedDbStore('waydesk-storage'));
  const appInfo = { version: packageJson.version, platform: 'preview', osVersion: '' };
  const clientHeaders = buildClientHeaders(appInfo);
  const clock = createAdjustableClock(settings);
  const logger = createLogger({ keyValueStorage: keyValueAdapter, clock });
  const storageServices = createStorageServices({
    keyValueAdapter,
    fileAdapter: createFakeFileStorage({
      store: createIndexedDbStore('waydesk-files'),
      createUri: (_path, bytes) => URL.createObjectURL(new Blob([bytes])),
      readUri: async (uri) => new Uint8Array(await (await window.fetch(uri)).arrayBuffer()),
    }),
    diskSpace: createFakeDiskSpace(),
    logger,
  });
  const { trackStorage } = storageServices;
  const connectivityService = createBrowserConnectivityService(settings);
  const appLifecycle = createFakeAppLifecycle();
  document.addEventListener('visibilitychange', () => appLifecycle.setActive(!document.hidden));
  // The system clock, because advancing the app's clock must not look like a missed heartbeat.
  const pushGateway = createPushGateway({
    apiUrl,
    clientHeaders,
    logger,
    fetch: (url, options) => window.fetch(url, options),
    clock: createSystemClock(),
  });
  let photoCount = 0;

  return {
    apiTransport: blockTransportWhileOffline(
      axios.create({ baseURL: apiUrl, headers: clientHeaders }),
      connectivityService,
    ),
    ...storageServices,
    tokenStorage: createFakeTokenStorage(createIndexedDbStore('waydesk-tokens')),
    connectivityService,
    appLifecycle,
    clock,
    logger,
    imagePicker: createFakeImagePicker({ settings, createPhotoUri: () => drawSitePhoto(photoCount++) }),
    locationService: createPersistentLocationService({ trackStorage, settings }),
    mapArchives: createBrowserMapArchives(),
    pushGateway: addTestMessages(pushGateway),
    localNotifications: createFakeLocalNotifications({ clock, settings }),
    ...createRecordingServices({ onShare: downloadDocument, readReducedPhoto }),
    appInfo,
    DateTimePicker: InputDateTimePicker,
    WebView: IframeWebView,
  };
}

function createBrowserConnectivityService(settings) {
  const connectivityService = createFakeConnectivityService();

  function updateConnectivity() {
    connectivityService.setOnline(navigator.onLine && !settings.getSettings().isAirplaneMode);
  }

  updateConnectivity();
  settings.subscribe(updateConnectivity);
  window.addEventListener('online', updateConnectivity);
  window.addEventListener('offline', updateConnectivity);
  return connectivityService;
}

// A phone remembers which permission prompts it has shown.
function createPersistentLocationService({ trackStorage, settings }) {
  const { locationScenario: scenario, answeredLocationPrompts: answeredPrompts } = settings.getSettings();
  const locationService = createFakeLocationService({ trackStorage, scenario, answeredPrompts });
  settings.subscribe(({ locationScenario }) => locationService.setScenario(locationScenario));

  async function showPrompt(requestPermission) {
    const permission = await requestPermission();
    settings.updateSettings({ answeredLocationPrompts: locationService.getShownPrompts() });
    return permission;
  }

  return {
    ...locationService,
    requestForegroundPermission: () => showPrompt(locationService.requestForegroundPermission),
    requestBackgroundPermission: () => showPrompt(locationService.requestBackgroundPermission),
  };
}
