import NetInfo from '@react-native-community/netinfo';
import { createConnectivityService } from './createConnectivityService';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

function createService() {
  const service = createConnectivityService({ apiUrl: 'https://desk.test' });
  const reportedValues = [];
  service.subscribe((isOnline) => reportedValues.push(isOnline));
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  return { service, reportedValues, emitState };
}

it("probes the server's /health instead of a third party", () => {
  createService();

  expect(NetInfo.configure).toHaveBeenLastCalledWith({
    reachabilityUrl: 'https://desk.test/health',
    reachabilityMethod: 'GET',
    useNativeReachability: false,
  });
});

it('is online while the connection state is unknown', () => {
  const { service, emitState } = createService();

  emitState({ isConnected: null, isInternetReachable: null });

  expect(service.isOnline()).toBe(true);
});

it('reports each loss and return of the connection once', () => {
  const { reportedValues, emitState } = createService();

  emitState({ isConnected: false, isInternetReachable: false });
  emitState({ isConnected: false, isInternetReachable: false });
  emitState({ isConnected: true, isInternetReachable: true });

  expect(reportedValues).toEqual([false, true]);
});

it('stays online when only the probe fails', () => {
  const { service, emitState } = createService();

  emitState({ isConnected: true, isInternetReachable: false });

  expect(service.isOnline()).toBe(true);
});

it('reports online when the probe recovers on an unchanged connection', () => {
  const { reportedValues, emitState } = createService();

  emitState({ isConnected: true, isInternetReachable: false });
  emitState({ isConnected: true, isInternetReachable: true });

  expect(reportedValues).toEqual([true]);
});
