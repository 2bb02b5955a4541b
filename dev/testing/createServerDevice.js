import axios from 'axios';
import { blockTransportWhileOffline } from '../fakes/blockTransportWhileOffline';
import { createFakePushGateway } from '../fakes/createFakePushGateway';
import { createInMemoryServices } from '../fakes/createInMemoryServices';
import { createManualClock } from '../fakes/createManualClock';
import { createFakeConnectivityService } from '../fakes/deviceStateServices';
import { createTestNetwork } from './createTestNetwork';

/**
 * Creates the services of a fresh installation that talks to the real server. Its timers fire only through `advance`.
 * @param {() => number} [now] the phone's time
 */
export function createServerDevice(apiUrl, now = Date.now) {
  const network = createTestNetwork(axios.getAdapter('http'));
  const connectivityService = createFakeConnectivityService();
  const apiTransport = axios.create({ baseURL: apiUrl, proxy: false, adapter: network.adapter });
  blockTransportWhileOffline(apiTransport, connectivityService);
  const clock = { ...createManualClock(), now };
  // Without an endpoint to store, the phone sends no request that a test cannot wait for.
  const pushGateway = { ...createFakePushGateway(), register: async () => null };
  return { network, services: createInMemoryServices({ apiTransport, connectivityService, clock, pushGateway }) };
}
