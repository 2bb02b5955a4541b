import pLimit from 'p-limit';
import { createApiClient, signInByMail } from './apiClient.mjs';
import { queryDatabase } from './database.mjs';
import { createDatabaseBackup } from './databaseBackup.mjs';
import { startMailReceiver } from './mailReceiver.mjs';
import { runPendingJobs, waitForDueJobs } from './pendingJobs.mjs';
import { addRecordFactories } from './recordFactories.mjs';
import { runAdminCommand, startServerProcess } from './serverProcess.mjs';

/**
 * Starts the production server on a migrated database, with a loopback SMTP receiver in place of a mail provider.
 *
 * @param {Record<string, string>} baseEnvironment The server's configuration, except SMTP_URL.
 */
export async function startLocalServer(baseEnvironment) {
  const mailReceiver = await startMailReceiver();
  const environment = {
    PUBLIC_URL: `http://127.0.0.1:${baseEnvironment.PORT}`,
    ...baseEnvironment,
    SMTP_URL: mailReceiver.url,
  };
  const serverProcess = await startServerProcess(environment).catch(async (error) => {
    await mailReceiver.stop();
    throw error;
  });
  const { apiUrl } = serverProcess;
  const databaseUrl = environment.DATABASE_URL;

  // A second code for one email would replace the first.
  const runExclusive = pLimit(1);

  async function resetRateLimits() {
    await queryDatabase(databaseUrl, 'DELETE FROM rate_limits');
  }

  /** Opens a new session and returns `{ sessionToken, refreshToken, user }`. */
  async function signIn(email) {
    await resetRateLimits();
    return runExclusive(() => signInByMail({ apiUrl, mailReceiver }, email));
  }

  /** Signs a member in, links `desk`, and returns the user with their `tokens` and an `api` client. */
  async function connectMember(desk, email, { isLinked = true, createId } = {}) {
    const { user, ...tokens } = await signIn(email);
    const renewSessionToken = async () => (await signIn(email)).sessionToken;
    const api = createApiClient({
      apiUrl,
      sessionToken: tokens.sessionToken,
      renewSessionToken,
      deskId: desk.id,
      createId,
    });
    if (isLinked) {
      await api.sendAuthorizedRequest('POST', '/desks/verify', { deskIdentifier: desk.identifier });
    }
    return { ...user, tokens, api: addRecordFactories(api, user.id) };
  }

  /** Lets the sessions of `email`, or of everybody, expire, so that neither token is accepted. */
  async function expireSessions(email = null) {
    await queryDatabase(
      databaseUrl,
      `UPDATE session_tokens SET session_expires_at = now() - interval '1 day', refresh_expires_at = now() - interval '1 day'
       FROM sessions JOIN users ON users.id = user_id WHERE sessions.id = session_id AND ($1::text IS NULL OR email = $1)`,
      [email],
    );
  }

  /** Restores the result of `createBackup` by the documented steps, which end every session. */
  async function restoreBackup(backup) {
    await backup.restore();
    await runAdminCommand(environment, 'invalidate-caches');
  }

  return {
    apiUrl,
    apiPort: Number(environment.PORT),
    databaseUrl,
    mailReceiver,
    processId: serverProcess.processId,
    exitEvent: serverProcess.exitEvent,
    runAdminCommand: (command, options) => runAdminCommand(environment, command, options),
    runPendingJobs: () => runPendingJobs(databaseUrl),
    waitForDueJobs: () => waitForDueJobs(databaseUrl),
    resetRateLimits,
    signIn,
    connectMember,
    expireSessions,
    revokeSessions: (email) => runAdminCommand(environment, 'sign-out', { email }),
    createBackup: () => createDatabaseBackup(databaseUrl),
    restoreBackup,
    async stop() {
      await serverProcess.stop();
      await mailReceiver.stop();
    },
  };
}
