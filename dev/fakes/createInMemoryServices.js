import axios from 'axios';
import { createStorageServices } from '@services/storage/createStorageServices';
import { decodeBase64 } from './base64';
import { createFakeDiskSpace } from './createFakeDiskSpace';
import { createFakeFileStorage } from './createFakeFileStorage';
import { createFakeImagePicker } from './createFakeImagePicker';
import { createFakeKeyValueStorage } from './createFakeKeyValueStorage';
import { createFakeLocalNotifications } from './createFakeLocalNotifications';
import { createFakePushGateway } from './createFakePushGateway';
import { createFakeTokenStorage } from './createFakeTokenStorage';
import { createInMemoryLogger } from './createInMemoryLogger';
import { createManualClock } from './createManualClock';
import { createMemoryStore } from './createMemoryStore';
import { createRecordingServices } from './createRecordingServices';
import { createSettingsStore } from './createSettingsStore';
import { createFakeAppLifecycle, createFakeConnectivityService } from './deviceStateServices';
import { createFakeLocationService } from './fakeLocationService';
import { createFakeWebView, FakeDateTimePicker } from './hostComponents';
import { createInMemoryMapArchives } from './inMemoryMapArchives';

// A valid 8 × 6 px JPEG, so that the real server accepts its upload.
const PHOTO_BASE64 =
  '/9j/2wBDAAYGBgYHBgcICAcKCwoLCg8ODAwODxYQERAREBYiFRkVFRkVIh4kHhweJB42KiYmKjY+NDI0PkxERExfWl98fKf/2wBDAQYGBgYHBgcICAcKCwoLCg8ODAwODxYQERAREBYiFRkVFRkVIh4kHhweJB42KiYmKjY+NDI0PkxERExfWl98fKf/wgARCAAGAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAf/xAAUAQEAAAAAAAAAAAAAAAAAAAAD/9oADAMBAAIQAxAAAACJhz//xAAUEAEAAAAAAAAAAAAAAAAAAAAA/9oACAEBAAE/AH//xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oACAECAQE/AH//xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oACAEDAQE/AH//2Q==';

/**
 * Every service as an in-memory stand-in, without a React Native import. `overrides` replaces entries; the default
 * `apiTransport` fails every request. To simulate an app restart, hand the same storage services to a second call.
 */
export function createInMemoryServices({
  keyValueStorage: keyValueAdapter = createFakeKeyValueStorage(createMemoryStore()),
  fileStorage: fileAdapter = createInMemoryFileStorage(createMemoryStore()),
  diskSpace = createFakeDiskSpace(),
  clock = createManualClock(),
  logger = createInMemoryLogger(clock),
  ...overrides
} = {}) {
  const storageServices = createStorageServices({ keyValueAdapter, fileAdapter, diskSpace, logger });
  const trackStorage = overrides.trackStorage ?? storageServices.trackStorage;
  let photoCount = 0;

  function createPhotoUri() {
    photoCount += 1;
    return `data:image/jpeg;name=photo-${photoCount};base64,${PHOTO_BASE64}`;
  }

  return {
    apiTransport: axios.create({ baseURL: 'http://localhost', adapter: rejectWithNetworkError }),
    ...storageServices,
    tokenStorage: createFakeTokenStorage(createMemoryStore()),
    connectivityService: createFakeConnectivityService(),
    appLifecycle: createFakeAppLifecycle(),
    clock,
    logger,
    imagePicker: createFakeImagePicker({ settings: createSettingsStore(), createPhotoUri }),
    locationService: createFakeLocationService({ trackStorage }),
    mapArchives: createInMemoryMapArchives(),
    pushGateway: createFakePushGateway(),
    localNotifications: createFakeLocalNotifications({ clock }),
    ...createRecordingServices(),
    appInfo: { version: '1.0.0', platform: 'android', osVersion: '36' },
    DateTimePicker: FakeDateTimePicker,
    WebView: createFakeWebView(),
    ...overrides,
  };
}

/** @param {import('./createMemoryStore').Store} store */
export function createInMemoryFileStorage(store) {
  return createFakeFileStorage({ store, createUri: (path) => `memory:///${path}`, readUri: readDataUri });
}

async function rejectWithNetworkError(requestConfig) {
  throw new axios.AxiosError('Network Error', axios.AxiosError.ERR_NETWORK, requestConfig);
}

async function readDataUri(uri) {
  const [, base64] = uri.split(';base64,');
  if (base64 === undefined) throw new Error(`file ${uri} does not exist`);
  return decodeBase64(base64);
}
