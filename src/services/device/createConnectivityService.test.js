import NetInfo from '@react-native-community/netinfo';
import axios, { AxiosError } from 'axios';
import { AppState } from 'react-native';
import { createConnectivityService } from './createConnectivityService';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

function createService() {
  const service = createConnectivityService({ apiUrl: 'https://desk.test', clientHeaders: { 'App-Version': '1.2.3' } });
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
    reachabilityHeaders: { 'App-Version': '1.2.3' },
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

describe('while NetInfo reports no connection', () => {
  const NETWORK_ERROR = new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  let request;

  function createOfflineService() {
    const context = createService();
    context.emitState({ isConnected: false, isInternetReachable: false });
    return context;
  }

  beforeEach(() => {
    request = jest.spyOn(axios, 'request').mockResolvedValue({ status: 204 });
  });

  afterEach(() => request.mockRestore());

  it('is online once /health responds', async () => {
    const { service, reportedValues } = createOfflineService();

    await service.checkConnection();

    expect(request).toHaveBeenCalledWith(
      expect.objectContaining({ url: 'https://desk.test/health', headers: { 'App-Version': '1.2.3' } }),
    );
    expect(reportedValues).toEqual([false, true]);
  });

  it('counts an error status as a connection', async () => {
    const { service } = createOfflineService();
    request.mockRejectedValue(new AxiosError('Unavailable', null, null, null, { status: 503 }));

    await service.checkConnection();

    expect(service.isOnline()).toBe(true);
  });

  it('stays offline without a response', async () => {
    const { service, reportedValues } = createOfflineService();
    request.mockRejectedValue(NETWORK_ERROR);

    await service.checkConnection();

    expect(reportedValues).toEqual([false]);
  });

  it('is offline again when a later check gets no response', async () => {
    const { service, reportedValues } = createOfflineService();
    await service.checkConnection();
    request.mockRejectedValue(NETWORK_ERROR);

    await service.checkConnection();

    expect(reportedValues).toEqual([false, true, false]);
  });

  it('checks when the app returns to the foreground', async () => {
    const { service } = createOfflineService();
    const [, emitAppState] = AppState.addEventListener.mock.lastCall;

    await emitAppState('active');

    expect(service.isOnline()).toBe(true);
  });

  it('sends one request for concurrent checks', async () => {
    const { service } = createOfflineService();

    await Promise.all([service.checkConnection(), service.checkConnection()]);

    expect(request).toHaveBeenCalledTimes(1);
  });

  it('ignores a failed check that ends after NetInfo has reported a connection', async () => {
    const { service, emitState } = createOfflineService();
    request.mockRejectedValue(NETWORK_ERROR);

    const check = service.checkConnection();
    emitState({ isConnected: true, isInternetReachable: true });
    await check;

    expect(service.isOnline()).toBe(true);
  });

  it('stops checking once NetInfo reports a connection', async () => {
    const { service, emitState } = createOfflineService();
    emitState({ isConnected: true, isInternetReachable: true });

    await service.checkConnection();

    expect(request).not.toHaveBeenCalled();
  });
});
