import { hash, randomBytes } from 'node:crypto';
import { RuleError } from '@waydesk/domain';
import { createBatchLoader } from '../database/batchLoader.js';
import { runTransaction } from '../database/transaction.js';
import { notifySessionEnded } from '../events/sql.js';
import { deleteAllSignInCodes } from './codeSql.js';
import { deleteAllDashboardSessions, deleteUserDashboardSessions } from './dashboardSessionSql.js';
import {
  deleteAllSessions,
  deleteOtherTokenPairs,
  deleteSessionByToken,
  deleteUserSessions,
  findSessions,
  hasRefreshToken,
  insertSession,
  insertTokenPair,
  renewTokenPair,
} from './sessionSql.js';

const SESSION_TOKEN_LIFETIME_MS = 60 * 60 * 1000;
const REFRESH_TOKEN_LIFETIME_MS = 60 * 24 * 60 * 60 * 1000;

export async function createSession(client, userId, nowMs) {
  const sessionId = await insertSession(client, userId);
  return issueTokens(client, { sessionId, parentId: null, nowMs });
}

/**
 * Creates `getSession`. Requests that arrive together share one query.
 * @returns {(sessionToken: string) => Promise<{ id: string, user: object, linkedDeskId: ?string, syncedDeskId: ?string,
 *   syncedAt: ?string, members: object[] }>}
 */
export function createSessionReader({ pool, clock }) {
  const findSession = createBatchLoader((tokenHashes) => findSessions(pool, tokenHashes, new Date(clock.now())));

  return async (sessionToken) => {
    const session = await findSession(hashToken(sessionToken).toString('hex'));
    if (!session) throw new RuleError('unauthenticated', 'the session token is unknown or expired');
    return session;
  };
}

/**
 * A refresh token stays valid until a refresh token issued for it is used, which proves that a response arrived.
 * A refresh can therefore be repeated, and a delayed first attempt does not revoke the tokens of the second.
 */
export function refreshSession({ pool, clock }, refreshToken) {
  const nowMs = clock.now();
  const refreshTokenHash = hashToken(refreshToken);
  return runTransaction(pool, async (client) => {
    const pair = await renewTokenPair(client, {
      refreshTokenHash,
      now: new Date(nowMs),
      refreshExpiresAt: new Date(nowMs + REFRESH_TOKEN_LIFETIME_MS),
    });
    if (!pair) {
      const reason = (await hasRefreshToken(client, refreshTokenHash)) ? 'expired' : 'revoked';
      throw new RuleError('unauthenticated', `refreshToken is ${reason}`, { reason });
    }

    await deleteOtherTokenPairs(client, pair);
    return issueTokens(client, { sessionId: pair.sessionId, parentId: pair.id, nowMs });
  });
}

/** Accepts an expired session token, so that signing out always revokes the refresh token. */
export async function endSession({ pool }, sessionToken) {
  const sessionId = await deleteSessionByToken(pool, hashToken(sessionToken));
  if (sessionId) await notifySessionEnded(pool, sessionId);
}

/** @returns {Promise<number>} how many sessions were revoked */
export async function revokeUserSessions({ pool }, userId) {
  const sessionIds = await deleteUserSessions(pool, userId);
  await closeEventStreams(pool, sessionIds);
  return sessionIds.length + (await deleteUserDashboardSessions(pool, userId));
}

/**
 * Also deletes the sign-in codes, because a restored backup brings back codes that have been used since.
 * @returns {Promise<number>} how many sessions were revoked
 */
export async function revokeAllSessions({ pool }) {
  await deleteAllSignInCodes(pool);
  const sessionIds = await deleteAllSessions(pool);
  await closeEventStreams(pool, sessionIds);
  return sessionIds.length + (await deleteAllDashboardSessions(pool));
}

async function closeEventStreams(pool, sessionIds) {
  for (const sessionId of sessionIds) await notifySessionEnded(pool, sessionId);
}

async function issueTokens(client, { sessionId, parentId, nowMs }) {
  const sessionToken = generateToken();
  const refreshToken = generateToken();
  await insertTokenPair(client, {
    sessionId,
    parentId,
    sessionTokenHash: hashToken(sessionToken),
    sessionExpiresAt: new Date(nowMs + SESSION_TOKEN_LIFETIME_MS),
    refreshTokenHash: hashToken(refreshToken),
    refreshExpiresAt: new Date(nowMs + REFRESH_TOKEN_LIFETIME_MS),
  });
  return { sessionToken, refreshToken };
}

export function generateToken() {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token) {
  return hash('sha256', token, 'buffer');
}
