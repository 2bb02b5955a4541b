import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { createClient } from './support/client.js';
import { countStatuses, runConcurrently, runSequentially } from './support/concurrency.js';
import { updateRecord } from './support/factories.js';
import { startInbox } from './support/inbox.js';
import { getWrongCode, requestCode, verifyCode } from './support/signIn.js';
import { createTeam, generateEmail, setUpTestServer, startInstance } from './support/testServer.js';

const server = setUpTestServer();

beforeEach(() => server.pool.query('DELETE FROM rate_limits'));

describe('a sign-in code', () => {
  it('is exchanged for tokens and the user', async () => {
    const { technician } = await createTeam(server);

    const { body } = await verifyCode(server, technician.email, await requestCode(server, technician.email));

    const user = { id: technician.userId, email: technician.email, displayName: 'Dana Ruiz' };
    const account = await createClient({ url: server.url, sessionToken: body.sessionToken }).get('/me');
    expect(body.user).toEqual(user);
    expect(account.body).toEqual({ user, desk: null });
  });

  it("is accepted with spaces, and with the email's case and spaces changed", async () => {
    const { technician } = await createTeam(server);
    const code = await requestCode(server, technician.email);

    const response = await verifyCode(
      server,
      ` ${technician.email.toUpperCase()} `,
      `${code.slice(0, 3)} ${code.slice(3)}`,
    );

    expect(response.status).toBe(200);
  });

  it('is mailed as text and HTML, with the display name escaped', async () => {
    const { technician } = await createTeam(server);
    await updateRecord(technician, 'members', technician.userId, { displayName: '<b>Dana</b>\r\nBcc: x@example.com' });

    await createClient(server).post('/auth/start', { email: technician.email });

    const mail = await server.inbox.takeMail(technician.email);
    const [code] = mail.text.match(/\d{6}/);
    expect(mail.subject).toBe(`${code} is your Waydesk sign-in code`);
    expect(mail.html).toContain(code);
    expect(mail.html).toContain('Hi &lt;b&gt;Dana&lt;/b&gt;');
    expect(mail.bcc).toBeUndefined();
  });

  it('fails when it is wrong', async () => {
    const { technician } = await createTeam(server);
    const code = await requestCode(server, technician.email);

    const response = await verifyCode(server, technician.email, getWrongCode(code));

    expect(response.body).toMatchObject({ status: 401, code: 'invalid_code', reason: 'incorrect' });
  });

  it("fails with another account's email", async () => {
    const { technician, manager } = await createTeam(server);

    const response = await verifyCode(server, manager.email, await requestCode(server, technician.email));

    expect(response.status).toBe(401);
  });

  it.each([
    { minutes: 9, expectedStatus: 200 },
    { minutes: 10, expectedStatus: 401 },
  ])('returns $expectedStatus after $minutes minutes', async ({ minutes, expectedStatus }) => {
    const { technician } = await createTeam(server);
    const code = await requestCode(server, technician.email);
    server.clock.advance({ minutes });

    expect((await verifyCode(server, technician.email, code)).status).toBe(expectedStatus);
  });

  it.each([
    { guessCount: 4, expectedStatus: 200 },
    { guessCount: 5, expectedStatus: 401 },
  ])('returns $expectedStatus after $guessCount wrong guesses', async ({ guessCount, expectedStatus }) => {
    const { technician } = await createTeam(server);
    const code = await requestCode(server, technician.email);
    await runSequentially(guessCount, () => verifyCode(server, technician.email, getWrongCode(code)));

    expect((await verifyCode(server, technician.email, code)).status).toBe(expectedStatus);
  });

  it('is refused as expired after 10 minutes', async () => {
    const { technician } = await createTeam(server);
    const code = await requestCode(server, technician.email);
    server.clock.advance({ minutes: 10 });

    expect((await verifyCode(server, technician.email, code)).body.reason).toBe('expired');
  });

  it('is refused as out of attempts after 5 wrong guesses', async () => {
    const { technician } = await createTeam(server);
    const code = await requestCode(server, technician.email);
    await runSequentially(5, () => verifyCode(server, technician.email, getWrongCode(code)));

    expect((await verifyCode(server, technician.email, code)).body.reason).toBe('attempts_exhausted');
  });

  it('is compared with only 5 of 15 concurrent guesses', async () => {
    const { technician } = await createTeam(server);
    const code = await requestCode(server, technician.email);

    const responses = await runConcurrently(15, () => verifyCode(server, technician.email, getWrongCode(code)));

    expect(responses.filter(({ body }) => body.reason === 'incorrect')).toHaveLength(4);
    expect((await verifyCode(server, technician.email, code)).status).toBe(401);
  });

  it('fails on its second use', async () => {
    const { technician } = await createTeam(server);
    const code = await requestCode(server, technician.email);
    await verifyCode(server, technician.email, code);

    expect((await verifyCode(server, technician.email, code)).status).toBe(401);
  });

  it('signs in only one of 5 concurrent uses', async () => {
    const { technician } = await createTeam(server);
    const code = await requestCode(server, technician.email);

    const responses = await runConcurrently(5, () => verifyCode(server, technician.email, code));

    expect(countStatuses(responses)).toEqual({ 200: 1, 401: 4 });
  });
});

describe('an email without an account', () => {
  async function recordSignInAnswers(email) {
    const starts = await runSequentially(11, () => createClient(server).post('/auth/start', { email }));
    const guess = await verifyCode(server, email, '123456');
    return [...starts, guess].map(({ status, body, headers }) => [status, body.code, Object.keys(headers)]);
  }

  it('gets the same answers as one with an account, rate limits included', async () => {
    const { technician } = await createTeam(server);

    expect(await recordSignInAnswers(generateEmail())).toEqual(await recordSignInAnswers(technician.email));
  });

  it('has a code hashed and stored too, so that its requests take the same work', async () => {
    const email = generateEmail();

    await createClient(server).post('/auth/start', { email });

    const { rowCount } = await server.pool.query('SELECT FROM sign_in_codes WHERE email = $1', [email]);
    expect(rowCount).toBe(1);
  });

  it('gets no mail', async () => {
    const email = generateEmail();
    const instance = await startInstance(server);

    await createClient(instance).post('/auth/start', { email });
    await instance.stop();

    expect(server.inbox.mails.map((mail) => mail.recipient)).not.toContain(email);
  });
});

describe('an SMTP outage', () => {
  it('is logged, and leaves the server answering', async () => {
    const { technician } = await createTeam(server);
    const stoppedInbox = await startInbox();
    await stoppedInbox.stop();
    const instance = await startInstance(server, { SMTP_URL: stoppedInbox.url });
    onTestFinished(instance.stop);

    const response = await createClient(instance).post('/auth/start', { email: technician.email });

    expect(response.status).toBe(202);
    await expect.poll(() => server.logLines.join()).toContain('sign-in mail failed');
    expect((await createClient(instance).get('/health')).status).toBe(204);
  });

  it('does not delay the answer, which would reveal the account', async () => {
    const { technician } = await createTeam(server);
    const slowInbox = await startInbox({ isPaused: true });
    const instance = await startInstance(server, { SMTP_URL: slowInbox.url });

    const response = await createClient(instance).post('/auth/start', { email: technician.email });
    const mailCountAtAnswer = slowInbox.mails.length;
    slowInbox.resume();
    await instance.stop();
    await slowInbox.stop();

    expect([response.status, mailCountAtAnswer, slowInbox.mails.length]).toEqual([202, 0, 1]);
  });
});
