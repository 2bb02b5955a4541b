import { beforeEach, describe, expect, it } from 'vitest';
import { createClient } from './support/client.js';
import { countStatuses, runConcurrently, runSequentially } from './support/concurrency.js';
import { requestCode, verifyCode } from './support/signIn.js';
import { createTeam, generateEmail, setUpTestServer, startInstance } from './support/testServer.js';

const server = setUpTestServer();
let email;

beforeEach(async () => {
  await server.pool.query('DELETE FROM rate_limits');
  ({ email } = (await createTeam(server)).technician);
});

/** No short code has been requested, so none of the guesses can be right. */
function sendGuesses(guessCount, guessedEmail = email) {
  return runSequentially(guessCount, () => verifyCode(server, guessedEmail, '123456'));
}

function endHalfHourWindow() {
  return server.pool.query("DELETE FROM rate_limits WHERE starts_with(key, 'attempt-email')");
}

async function exhaustDailyAttempts() {
  await runSequentially(3, async () => {
    await sendGuesses(20);
    await endHalfHourWindow();
  });
}

async function requestLongCode() {
  await sendGuesses(20);
  return requestCode(server, email);
}

describe('the owner of an address signs in after a stranger has', () => {
  it.each([
    ['sent 20 wrong codes', () => sendGuesses(20)],
    ['sent 60 wrong codes over three windows', exhaustDailyAttempts],
    ['requested 10 codes', () => runSequentially(10, () => requestCode(server, email))],
    [
      "used up the attempts of the owner's network",
      async () => {
        await sendGuesses(1, generateEmail());
        await server.pool.query("UPDATE rate_limits SET points = 300 WHERE starts_with(key, 'attempt-address')");
      },
    ],
  ])('%s', async (_description, exhaustLimit) => {
    await exhaustLimit();

    const response = await verifyCode(server, email, await requestCode(server, email));

    expect(response.body).toMatchObject({ user: { email } });
  });
});

describe('a long code', () => {
  it('is mailed as five groups of four digits', async () => {
    await sendGuesses(20);

    await createClient(server).post('/auth/start', { email });

    expect((await server.inbox.takeMail(email)).text).toMatch(/^ +\d{4}( \d{4}){4}$/m);
  });

  it('is not replaced by a later one', async () => {
    const code = await requestLongCode();
    server.clock.advance({ minutes: 5 });
    await requestCode(server, email);

    expect((await verifyCode(server, email, code)).status).toBe(200);
  });

  it('still works after 100 wrong long codes', async () => {
    const code = await requestLongCode();

    await runSequentially(100, () => verifyCode(server, email, '0'.repeat(20)));

    expect((await verifyCode(server, email, code)).status).toBe(200);
  });

  it.each([
    { minutes: 29, expectedBody: { sessionToken: expect.any(String) } },
    { minutes: 30, expectedBody: { code: 'invalid_code', reason: 'expired' } },
  ])('lasts 30 minutes: after $minutes', async ({ minutes, expectedBody }) => {
    const code = await requestLongCode();
    server.clock.advance({ minutes });

    expect((await verifyCode(server, email, code)).body).toMatchObject(expectedBody);
  });

  it('signs in only one of 5 concurrent uses', async () => {
    const code = await requestLongCode();

    const responses = await runConcurrently(5, () => verifyCode(server, email, code));

    expect(countStatuses(responses)).toEqual({ 200: 1, 401: 4 });
  });

  it("fails with another account's email", async () => {
    const { manager } = await createTeam(server);

    expect((await verifyCode(server, manager.email, await requestLongCode())).status).toBe(401);
  });

  it('is mailed once for 30 concurrent requests', async () => {
    await sendGuesses(20);
    const instance = await startInstance(server);

    await runConcurrently(30, () => createClient(instance).post('/auth/start', { email }));
    await instance.stop();

    expect(server.inbox.mails.filter(({ recipient }) => recipient === email)).toHaveLength(1);
  });

  it('is mailed again at once after the previous one was used', async () => {
    await verifyCode(server, email, await requestLongCode());

    const response = await verifyCode(server, email, await requestCode(server, email));

    expect(response.status).toBe(200);
  });

  it('is announced for an email without an account too', async () => {
    const unknownEmail = generateEmail();
    await sendGuesses(20, unknownEmail);

    const response = await createClient(server).post('/auth/start', { email: unknownEmail });

    expect(response.body).toEqual({ codeLength: 20 });
  });

  it('gives a stranger no further guess at short codes that day', async () => {
    await exhaustDailyAttempts();

    await verifyCode(server, email, await requestCode(server, email));

    expect(countStatuses(await sendGuesses(1))).toEqual({ 429: 1 });
  });
});
