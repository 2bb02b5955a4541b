import axios from 'axios';
import { blockTransportWhileOffline } from './blockTransportWhileOffline';
import { createFakeConnectivityService } from './deviceStateServices';

function createTransport() {
  const connectivityService = createFakeConnectivityService();
  const adapter = jest.fn(async (config) => ({ status: 204, config }));
  const transport = blockTransportWhileOffline(axios.create({ adapter }), connectivityService);
  return { transport, adapter, connectivityService };
}

it('sends no request while offline', async () => {
  const { transport, adapter, connectivityService } = createTransport();
  connectivityService.setOnline(false);

  await expect(transport.get('/health')).rejects.toMatchObject({ code: 'ERR_NETWORK' });
  expect(adapter).not.toHaveBeenCalled();
});

it('loses a response that arrives after the connection is lost', async () => {
  const { transport, adapter, connectivityService } = createTransport();
  adapter.mockImplementation(async (config) => {
    connectivityService.setOnline(false);
    return { status: 204, config };
  });

  await expect(transport.get('/health')).rejects.toMatchObject({ code: 'ERR_NETWORK' });
});
