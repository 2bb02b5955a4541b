import { createSession } from '@session/createSession';
import { decodeBase64 } from '../fakes/base64';
import { createFakeFileStorage } from '../fakes/createFakeFileStorage';
import { createFakeKeyValueStorage } from '../fakes/createFakeKeyValueStorage';
import { createFakeTokenStorage } from '../fakes/createFakeTokenStorage';
import { createInMemoryServices } from '../fakes/createInMemoryServices';
import { createManualClock } from '../fakes/createManualClock';
import { interceptWrites } from '../testing/interruptibleStorage';
import { createFaultyTransport } from './faultyTransport';

export const INJECTED_STORAGE_ERROR_CODE = 'injected_storage_failure';

/**
 * One run of the app on a simulated phone. Once it is terminated, its code can neither write nor send anything.
 * @param {object} phone what outlives the process: `stores`, `isOnline`, `clockSkewMs` and `drawFault`
 */
export function createAppProcess(phone, { server, runLog, alterRequest }) {
  let isTerminated = false;

  function checkWrite(key) {
    if (!isTerminated && phone.drawFault('termination', ['terminated'])) terminate();
    if (isTerminated || phone.drawFault('storage', ['write_failed'])) {
      throw Object.assign(new Error(`injected failure while writing ${key}`), { code: INJECTED_STORAGE_ERROR_CODE });
    }
  }

  const services = createInMemoryServices({
    keyValueStorage: createFakeKeyValueStorage(interceptWrites(phone.stores.values, checkWrite)),
    tokenStorage: createFakeTokenStorage(interceptWrites(phone.stores.tokens, checkWrite)),
    fileStorage: createFakeFileStorage({
      store: interceptWrites(phone.stores.files, checkWrite),
      createUri: (path) => `memory:///${path}`,
      readUri: async (uri) => decodeBase64(uri.split(';base64,')[1]),
    }),
    // The time runs with the server's, while timers fire only through `advance`.
    clock: { ...createManualClock(), now: () => Date.now() + phone.clockSkewMs },
    apiTransport: createFaultyTransport({
      apiUrl: server.apiUrl,
      runLog,
      alterRequest,
      isConnected: () => phone.isOnline && !isTerminated,
      drawFault: (faults) => phone.drawFault('network', faults),
    }),
  });
  services.connectivityService.setOnline(phone.isOnline);
  services.locationService.requestForegroundPermission();
  const session = createSession(services);

  function terminate() {
    isTerminated = true;
    session.closeSession();
  }

  return { services, session, terminate, isTerminated: () => isTerminated };
}
