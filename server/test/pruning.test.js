import { expect, it, onTestFinished } from 'vitest';
import { pruneExpiredRows } from '../src/maintenance/pruning.js';
import { createClient } from './support/client.js';
import { createTeam, generateEmail, setUpTestServer, startInstance } from './support/testServer.js';

const server = setUpTestServer();

async function countRows(table) {
  return (await server.pool.query(`SELECT FROM ${table}`)).rowCount;
}

it('deletes expired sign-in codes and keeps valid ones', async () => {
  await createClient(server).post('/auth/start', { email: generateEmail() });
  server.clock.advance({ minutes: 10 });
  await createClient(server).post('/auth/start', { email: generateEmail() });

  await pruneExpiredRows(server);

  expect(await countRows('sign_in_codes')).toBe(1);
});

it('deletes sessions that expired a year ago, and keeps one that expired later', async () => {
  const { technician } = await createTeam(server);
  server.clock.advance({ days: 30 });
  await technician.post('/auth/refresh', { refreshToken: technician.refreshToken });
  server.clock.advance({ days: 395 });

  await pruneExpiredRows(server);

  expect((await server.pool.query('SELECT user_id FROM sessions')).rows).toEqual([{ user_id: technician.userId }]);
});

it('still refuses a refresh token as expired, not as revoked, a day after it expired', async () => {
  const { technician } = await createTeam(server);
  server.clock.advance({ days: 61 });

  await pruneExpiredRows(server);

  const response = await technician.post('/auth/refresh', { refreshToken: technician.refreshToken });
  expect(response.body.reason).toBe('expired');
});

it('deletes expired rate limits when an instance starts', async () => {
  await server.pool.query("INSERT INTO rate_limits VALUES ('expired', 1, 0)");

  const instance = await startInstance(server);
  onTestFinished(instance.stop);

  await expect.poll(() => countRows("rate_limits WHERE key = 'expired'")).toBe(0);
});
