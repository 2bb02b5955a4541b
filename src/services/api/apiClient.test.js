import { createManualClock } from '../../../dev/fakes/createManualClock';
import { createTestBackend } from '../../../dev/testing/createTestBackend';
import { openTestPhone } from '../../../dev/testing/openTestPhone';
import { MANAGER, TECHNICIAN } from '../../../dev/testing/recordFactories';
import { createApiClient } from './apiClient';

const ACCOUNT_REQUEST = { url: '/me' };

async function openClient({ userId = TECHNICIAN.id, ...options } = {}) {
  const { backend, network, services, session } = await openTestPhone(options);
  await session.closeSession();
  const onAccessLost = jest.fn();
  return { backend, network, services, onAccessLost, apiClient: createApiClient({ services, userId, onAccessLost }) };
}

describe('tokens', () => {
  it('shares one refresh between concurrent requests', async () => {
    const { apiClient, backend, network } = await openClient();
    backend.expireSessionTokens();

    await Promise.all([
      apiClient.sendAuthorizedRequest(ACCOUNT_REQUEST),
      apiClient.sendAuthorizedRequest(ACCOUNT_REQUEST),
    ]);

    expect(network.listRequests('/auth/refresh')).toHaveLength(1);
  });

  it('does not refresh again for a 401 that arrives after the refresh', async () => {
    const { apiClient, backend, network } = await openClient();
    backend.expireSessionTokens();
    const { arrival, release } = network.holdNextRequest('GET /me');
    const slowRequest = apiClient.sendAuthorizedRequest(ACCOUNT_REQUEST);
    await arrival;
    await apiClient.sendAuthorizedRequest(ACCOUNT_REQUEST);

    release();
    await slowRequest;

    expect(network.listRequests('/auth/refresh')).toHaveLength(1);
  });

  it('stores the rotated tokens', async () => {
    const { apiClient, backend, services } = await openClient();
    const previousTokens = await services.tokenStorage.readTokens();
    backend.expireSessionTokens();

    await apiClient.sendAuthorizedRequest(ACCOUNT_REQUEST);

    expect((await services.tokenStorage.readTokens()).refreshToken).not.toBe(previousTokens.refreshToken);
  });

  it('keeps the session when the response to a refresh is lost', async () => {
    const { apiClient, backend, network, onAccessLost } = await openClient();
    backend.expireSessionTokens();
    network.loseResponses('/auth/refresh');
    await expect(apiClient.sendAuthorizedRequest(ACCOUNT_REQUEST)).rejects.toMatchObject({ code: 'network_error' });

    await apiClient.sendAuthorizedRequest(ACCOUNT_REQUEST);

    expect(onAccessLost).not.toHaveBeenCalled();
  });

  it('reports lost access when the refresh is refused', async () => {
    const { apiClient, backend, onAccessLost } = await openClient();
    backend.expireSessions();

    await expect(apiClient.sendAuthorizedRequest(ACCOUNT_REQUEST)).rejects.toMatchObject({ status: 401 });

    expect(onAccessLost).toHaveBeenCalledTimes(1);
  });

  it('does not report lost access when the keychain cannot be read', async () => {
    const { apiClient, services, onAccessLost } = await openClient();
    jest.spyOn(services.tokenStorage, 'readTokens').mockRejectedValue(new Error('keychain is locked'));

    await expect(apiClient.sendAuthorizedRequest(ACCOUNT_REQUEST)).rejects.toThrow('keychain is locked');

    expect(onAccessLost).not.toHaveBeenCalled();
  });

  it("never sends another user's tokens", async () => {
    const { apiClient } = await openClient({ userId: MANAGER.id });

    await expect(apiClient.sendAuthorizedRequest(ACCOUNT_REQUEST)).rejects.toMatchObject({ status: 401 });
  });
});

describe('clock offset', () => {
  function openClientWithFastClock() {
    const clock = createManualClock('2027-01-12T12:00:00.000Z');
    return openClient({ backend: createTestBackend(), services: { clock } });
  }

  it("is the server's time minus the phone's", async () => {
    const { apiClient } = await openClientWithFastClock();

    await apiClient.sendAuthorizedRequest(ACCOUNT_REQUEST);

    expect(apiClient.getClockOffsetMs()).toBe(-10_800_000);
  });

  it('ignores a response that arrived while the app was suspended', async () => {
    const { apiClient, network, services } = await openClientWithFastClock();
    await apiClient.sendAuthorizedRequest(ACCOUNT_REQUEST);
    const { arrival, release } = network.holdNextRequest('GET /me');
    const request = apiClient.sendAuthorizedRequest(ACCOUNT_REQUEST);
    await arrival;

    await services.clock.advance(3_600_000);
    release();
    await request;

    expect(apiClient.getClockOffsetMs()).toBe(-10_800_000);
  });
});
