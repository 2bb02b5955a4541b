import { describe, expect, it } from 'vitest';
import { createClient } from './support/client.js';
import { countStatuses } from './support/concurrency.js';
import { requestCode, verifyCode } from './support/signIn.js';
import { createTeam, setUpTestServer, signInMember } from './support/testServer.js';

const server = setUpTestServer();

function refreshTokens({ refreshToken }) {
  return createClient(server).post('/auth/refresh', { refreshToken });
}

async function getAccountStatus({ sessionToken }) {
  const response = await createClient({ url: server.url, sessionToken }).get('/me');
  return response.status;
}

it.each([
  { minutes: 59, expectedStatus: 200 },
  { minutes: 60, expectedStatus: 401 },
])('returns $expectedStatus for a session token that is $minutes minutes old', async ({ minutes, expectedStatus }) => {
  const { technician } = await createTeam(server);
  server.clock.advance({ minutes });

  expect(await getAccountStatus(technician)).toBe(expectedStatus);
});

describe('a refresh token', () => {
  it('replaces an expired session token', async () => {
    const { technician } = await createTeam(server);
    server.clock.advance({ days: 1 });

    const { body } = await refreshTokens(technician);

    expect(await getAccountStatus(body)).toBe(200);
  });

  it('can be used again when its response was lost', async () => {
    const { technician } = await createTeam(server);
    await refreshTokens(technician);

    const { body } = await refreshTokens(technician);

    expect(await getAccountStatus(body)).toBe(200);
  });

  it('keeps the result of a retry valid when the first attempt arrives late', async () => {
    const { technician } = await createTeam(server);
    const retry = await refreshTokens(technician);

    await refreshTokens(technician);

    expect((await refreshTokens(retry.body)).status).toBe(200);
  });

  it('is revoked, with its unused successors, once a successor is used', async () => {
    const { technician } = await createTeam(server);
    const lost = await refreshTokens(technician);
    const received = await refreshTokens(technician);

    await refreshTokens(received.body);

    expect(countStatuses([await refreshTokens(technician), await refreshTokens(lost.body)])).toEqual({ 401: 2 });
  });

  it('expires after 60 days without use', async () => {
    const { technician } = await createTeam(server);
    server.clock.advance({ days: 60 });

    expect((await refreshTokens(technician)).body).toMatchObject({
      status: 401,
      code: 'unauthenticated',
      reason: 'expired',
    });
  });

  it('is refused as revoked when it is unknown', async () => {
    const response = await refreshTokens({ refreshToken: 'a'.repeat(43) });

    expect(response.body).toMatchObject({ status: 401, code: 'unauthenticated', reason: 'revoked' });
  });

  it('lasts 60 days from its last use', async () => {
    const { technician } = await createTeam(server);
    server.clock.advance({ days: 59 });
    await refreshTokens(technician);
    server.clock.advance({ days: 59 });

    expect((await refreshTokens(technician)).status).toBe(200);
  });

  it('is not accepted as a session token', async () => {
    const { technician } = await createTeam(server);

    expect(await getAccountStatus({ sessionToken: technician.refreshToken })).toBe(401);
  });
});

describe('sign-out', () => {
  it('revokes the session token', async () => {
    const { technician } = await createTeam(server);

    await technician.post('/auth/sign-out');

    expect(await getAccountStatus(technician)).toBe(401);
  });

  it('revokes the refresh token even when the session token has expired', async () => {
    const { technician } = await createTeam(server);
    server.clock.advance({ days: 1 });

    await technician.post('/auth/sign-out');

    expect((await refreshTokens(technician)).status).toBe(401);
  });

  it("leaves the user's other phone signed in", async () => {
    const { technician } = await createTeam(server);
    const otherPhone = await signInMember(server, technician);

    await technician.post('/auth/sign-out');

    expect(await getAccountStatus(otherPhone)).toBe(200);
  });
});

describe('codes and tokens', () => {
  async function useEveryKindOfSecret() {
    const { technician } = await createTeam(server);
    const code = await requestCode(server, technician.email);
    const { body: tokens } = await verifyCode(server, technician.email, code);
    const { body: newTokens } = await refreshTokens(tokens);
    await getAccountStatus(newTokens);
    await technician.get(`/me?token=${tokens.sessionToken}`);
    await technician.post('/auth/verify', `{"code":"${code}" x}`, { 'Content-Type': 'application/json' });
    const unusedCode = await requestCode(server, technician.email);
    const secrets = [code, unusedCode, tokens.sessionToken, tokens.refreshToken, ...Object.values(newTokens)];
    return new RegExp(`(?<![\\w-])(${secrets.join('|')})(?![\\w-])`);
  }

  it('never reach the log', async () => {
    const secretPattern = await useEveryKindOfSecret();

    const log = server.logLines.join('');
    expect(log).toContain('"path":"/auth/verify"');
    expect(log).not.toMatch(secretPattern);
  });

  it('are not stored in clear', async () => {
    const secretPattern = await useEveryKindOfSecret();

    const { rows } = await server.pool.query(`
      SELECT encode(code_hash, 'escape') FROM sign_in_codes
      UNION ALL SELECT encode(session_token_hash, 'escape') FROM session_tokens
      UNION ALL SELECT encode(refresh_token_hash, 'escape') FROM session_tokens`);
    expect(JSON.stringify(rows)).not.toMatch(secretPattern);
  });
});
