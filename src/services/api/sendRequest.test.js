import axios from 'axios';
import { createTestNetwork } from '../../../dev/testing/createTestNetwork';
import { sendRequest } from './sendRequest';

async function startHeldRequest(config) {
  const network = createTestNetwork(async () => ({ status: 200, data: 'done', headers: {} }));
  const { arrival, release } = network.holdNextRequest('');
  const result = sendRequest(axios.create({ adapter: network.adapter }), { url: '/path', ...config }).then(
    (response) => response.data,
    (error) => error.code,
  );
  return { result, release, sentConfig: await arrival };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('accepts a response just before 15 s', async () => {
  const { result, release } = await startHeldRequest();

  await jest.advanceTimersByTimeAsync(14_999);
  release();

  expect(await result).toBe('done');
});

it('times out after 15 s', async () => {
  const { result } = await startHeldRequest();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toBe('timeout');
});

it.each(['onUploadProgress', 'onDownloadProgress'])('lets a transfer exceed 15 s while %s is called', async (name) => {
  const { result, release, sentConfig } = await startHeldRequest({ isTransfer: true });

  await jest.advanceTimersByTimeAsync(14_000);
  sentConfig[name]({ progress: 0.5 });
  await jest.advanceTimersByTimeAsync(14_000);
  release();

  expect(await result).toBe('done');
});

it('times out a transfer 15 s after its last progress', async () => {
  const { result, sentConfig } = await startHeldRequest({ isTransfer: true });

  await jest.advanceTimersByTimeAsync(10_000);
  sentConfig.onUploadProgress({ progress: 0.5 });
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toBe('timeout');
});

it('leaves no timer after the response', async () => {
  const { result, release } = await startHeldRequest();

  release();
  await result;

  expect(jest.getTimerCount()).toBe(0);
});

it('rejects with the code and values of a problem document', async () => {
  const network = createTestNetwork();
  network.failRequests('', { status: 409, code: 'customer_in_use', details: { ticketCount: 2 } });

  const request = sendRequest(axios.create({ adapter: network.adapter }), { url: '/path' });

  await expect(request).rejects.toMatchObject({ status: 409, code: 'customer_in_use', details: { ticketCount: 2 } });
});

it("rejects with the status of a proxy's error page", async () => {
  const response = { status: 502, data: '<html>Bad gateway</html>' };
  const adapter = () => Promise.reject(new axios.AxiosError('Bad gateway', null, null, null, response));

  const request = sendRequest(axios.create({ adapter }), { url: '/path' });

  await expect(request).rejects.toMatchObject({ status: 502, code: 'unknown' });
});
