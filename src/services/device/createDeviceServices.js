import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { fetch } from 'expo/fetch';
import * as Clipboard from 'expo-clipboard';
import Constants from 'expo-constants';
import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import { buildClientHeaders } from '../api/clientHeaders';
import { createLogger } from '../logging/createLogger';
import { createStorageServices } from '../storage/createStorageServices';
import { createAppLifecycle } from './createAppLifecycle';
import { createConnectivityService } from './createConnectivityService';
import { createDiskSpace } from './createDiskSpace';
import { createDocumentSharing } from './createDocumentSharing';
import { createExternalLinks } from './createExternalLinks';
import { createFileStorage } from './createFileStorage';
import { createImagePicker } from './createImagePicker';
import { createLocalNotifications } from './createLocalNotifications';
import { createPushGateway } from './createPushGateway';
import { createSystemAppearance } from './createSystemAppearance';
import { createSystemClock } from './createSystemClock';
import { createTokenStorage } from './createTokenStorage';
import { createLocationService } from './locationService';
import { defineLocationTask } from './locationTask';
import { createMapArchives } from './mapArchives';
import { SystemDateTimePicker } from './SystemDateTimePicker';

/**
 * Builds the phone's services and defines the background location task. Call it at the module scope of the entry
 * file: a background launch mounts no component, and a location event for an undefined task unregisters that task.
 *
 * @returns {import('./interfaces').Services}
 */
export function createDeviceServices(serverUrl) {
  const apiUrl = serverUrl.trim().replace(/\/+$/, '');
  const appInfo = { version: Constants.expoConfig.version, platform: Platform.OS, osVersion: String(Platform.Version) };
  const clientHeaders = buildClientHeaders(appInfo);
  const clock = createSystemClock();
  const logger = createLogger({ keyValueStorage: AsyncStorage, clock });
  const storageServices = createStorageServices({
    keyValueAdapter: AsyncStorage,
    fileAdapter: createFileStorage(),
    diskSpace: createDiskSpace(),
    logger,
  });
  defineLocationTask(storageServices.trackStorage, logger);

  return {
    apiTransport: axios.create({ baseURL: apiUrl, headers: clientHeaders }),
    ...storageServices,
    tokenStorage: createTokenStorage(),
    connectivityService: createConnectivityService({ apiUrl, clientHeaders, logger }),
    appLifecycle: createAppLifecycle(),
    clock,
    logger,
    imagePicker: createImagePicker({ logger }),
    locationService: createLocationService({ keyValueStorage: AsyncStorage, logger }),
    mapArchives: createMapArchives(),
    pushGateway: createPushGateway({ apiUrl, clientHeaders, fetch, clock, logger }),
    localNotifications: createLocalNotifications(),
    documentSharing: createDocumentSharing(),
    externalLinks: createExternalLinks(),
    systemAppearance: createSystemAppearance(),
    haptics: { notifySuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success) },
    clipboard: { copyText: (text) => Clipboard.setStringAsync(text) },
    appInfo,
    DateTimePicker: SystemDateTimePicker,
    WebView,
  };
}
