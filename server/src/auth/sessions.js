import { createHash, randomBytes } from 'node:crypto';
import { RuleError } from '@waydesk/domain';
import { runTransaction } from '../database/transaction.js';
import { notifySessionEnded } from '../events/sql.js';
import {
  deleteOtherTokenPairs,
  deleteSessionByToken,
  findSession,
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

/** @returns {Promise<{ id: string, user: object, linkedDeskId: ?string, members: object[] }>} */
export async function getSession({ pool, clock }, sessionToken) {
  const session = await findSession(pool, hashToken(sessionToken), new Date(clock.now()));
  if (!session) throw new RuleError('unauthenticated', 'the session token is unknown or expired');
  return session;
}

/**
 * A refresh token stays valid until a refresh token issued for it is used, which proves that a response arrived.
 * A refresh can therefore be repeated, and a delayed first attempt does not revoke the tokens of the second.
 */
export function refreshSession({ pool, clock }, refreshToken) {
  const nowMs = clock.now();
  return runTransaction(pool, async (client) => {
    const pair = await renewTokenPair(client, {
      refreshTokenHash: hashToken(refreshToken),
      now: new Date(nowMs),
      refreshExpiresAt: new Date(nowMs + REFRESH_TOKEN_LIFETIME_MS),
    });
    if (!pair) throw new RuleError('unauthenticated', 'refreshToken is unknown, expired or replaced');

    await deleteOtherTokenPairs(client, pair);
    return issueTokens(client, { sessionId: pair.sessionId, parentId: pair.id, nowMs });
  });
}

/** Accepts an expired session token, so that signing out always revokes the refresh token. */
export async function endSession({ pool }, sessionToken) {
  const sessionId = await deleteSessionByToken(pool, hashToken(sessionToken));
  if (sessionId) await notifySessionEnded(pool, sessionId);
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

function generateToken() {
  return randomBytes(32).toString('base64url');
}

function hashToken(token) {
  return createHash('sha256').update(token).digest();
}
