import { beforeEach, expect, it, onTestFinished } from 'vitest';
import { createClient } from './support/client.js';
import { countStatuses, runConcurrently, runSequentially } from './support/concurrency.js';
import { requestCode, verifyCode } from './support/signIn.js';
import { createTeam, generateEmail, setUpTestServer, startInstance } from './support/testServer.js';

const server = setUpTestServer();

beforeEach(() => server.pool.query('DELETE FROM rate_limits'));

function setUsedPoints(keyPrefix, points) {
  return server.pool.query('UPDATE rate_limits SET points = $2 WHERE starts_with(key, $1)', [keyPrefix, points]);
}

it('answers the 11th code request for one email with a long code', async () => {
  const email = generateEmail();

  const responses = await runSequentially(11, () => createClient(server).post('/auth/start', { email }));

  expect(responses.slice(9).map(({ body }) => body)).toEqual([{ codeLength: 6 }, { codeLength: 20 }]);
});

it('says when to retry', async () => {
  const email = generateEmail();

  const responses = await runSequentially(21, () => verifyCode(server, email, '123456'));

  expect(responses[20].body).toMatchObject({ status: 429, retryAfterSeconds: expect.any(Number) });
  expect(responses[20].headers['retry-after']).toBe(String(responses[20].body.retryAfterSeconds));
});

it('admits 20 of 30 concurrent guesses for one email', async () => {
  const email = generateEmail();

  const responses = await runConcurrently(30, () => verifyCode(server, email, '123456'));

  expect(countStatuses(responses)).toEqual({ 401: 20, 429: 10 });
});

it('refuses the 1,001st code request from one address', async () => {
  await createClient(server).post('/auth/start', { email: generateEmail() });
  await setUsedPoints('request-address', 999);

  const responses = await runSequentially(2, () =>
    createClient(server).post('/auth/start', { email: generateEmail() }),
  );

  expect(responses.map(({ status }) => status)).toEqual([202, 429]);
});

it('refuses the 301st failed attempt from one address', async () => {
  await verifyCode(server, generateEmail(), '123456');
  await setUsedPoints('attempt-address', 299);

  const responses = await runSequentially(2, () => verifyCode(server, generateEmail(), '123456'));

  expect(responses.map(({ status }) => status)).toEqual([401, 429]);
});

it('does not count successful sign-ins against an email', async () => {
  const { technician } = await createTeam(server);

  const responses = await runSequentially(22, async () =>
    verifyCode(server, technician.email, await requestCode(server, technician.email)),
  );

  expect(countStatuses(responses)).toEqual({ 200: 22 });
});

it.each([
  [0, '192.0.2.7', '127.0.0.1'],
  [1, '192.0.2.7', '192.0.2.7'],
  [1, '::ffff:192.0.2.7', '192.0.2.7'],
  [1, '2001:db8:0:12ff:a:b:c:d', '2001:db8:0:1200::/56'],
  [1, '2001:DB8:0:1201::1', '2001:db8:0:1200::/56'],
  [1, '2001:db8:0:1300::1', '2001:db8:0:1300::/56'],
  [1, 'fe80::1%eth0', 'fe80::/56'],
  [1, 'unknown', 'unknown'],
])(
  'with TRUST_PROXY %i, counts a request forwarded for %s under %s',
  async (TRUST_PROXY, forwardedFor, expectedKey) => {
    const instance = await startInstance(server, { TRUST_PROXY });
    onTestFinished(instance.stop);

    await createClient(instance).post('/auth/start', { email: generateEmail() }, { 'X-Forwarded-For': forwardedFor });

    const { rows } = await server.pool.query("SELECT key FROM rate_limits WHERE starts_with(key, 'request-address')");
    expect(rows).toEqual([{ key: `request-address:${expectedKey}` }]);
  },
);
