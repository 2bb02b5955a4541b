import { expect, it } from 'vitest';
import { createClient } from './support/client.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

it("logs the app's platform and version", async () => {
  await createClient(server).send('get', '/health', { headers: { 'App-Platform': 'ios', 'App-Version': '1.1.0' } });

  await expect
    .poll(() => server.logLines.map((line) => JSON.parse(line)))
    .toContainEqual(expect.objectContaining({ path: '/health', appPlatform: 'ios', appVersion: '1.1.0' }));
});
