import { randomUUID } from 'node:crypto';
import { RuleError } from '@waydesk/domain';
import { createInvalidCodeError, createSignInCodes } from './signInCodes';

/** Users, their sign-in codes and their sessions. */
export function createUserTable(users, clock) {
  const codes = createSignInCodes(clock);
  const sessions = new Set();

  function verifySignIn({ email, code }) {
    codes.redeemCode(normalizeInput(email), code);
    const user = users.find((candidate) => candidate.email === normalizeInput(email));
    if (!user) throw createInvalidCodeError('incorrect');
    return { ...openSession(user.id), user };
  }

  function openSession(userId) {
    const tokens = createTokens();
    sessions.add({ user: users.find(({ id }) => id === userId), ...tokens, previousRefreshToken: null });
    return tokens;
  }

  function requireSession(isMatch) {
    const session = [...sessions].find(isMatch);
    if (!session) throw new RuleError('unauthenticated', 'token is unknown', { reason: 'revoked' });
    if (session.isExpired) throw new RuleError('unauthenticated', 'token has expired', { reason: 'expired' });
    return session;
  }

  function authenticate(authorization) {
    return requireSession(({ sessionToken }) => authorization === `Bearer ${sessionToken}`);
  }

  /** The previous refresh token stays valid, so a refresh whose response was lost can be repeated. */
  function refreshSession(token) {
    const session = requireSession((candidate) =>
      [candidate.refreshToken, candidate.previousRefreshToken].includes(token),
    );
    const tokens = createTokens();
    Object.assign(session, tokens, { previousRefreshToken: token });
    return tokens;
  }

  function expireSessionTokens() {
    sessions.forEach((session) => Object.assign(session, { sessionToken: randomUUID() }));
  }

  return {
    startSignIn: (email) => codes.issueCode(normalizeInput(email)),
    verifySignIn,
    authenticate,
    refreshSession,
    expireSessionTokens,
    closeSession: (session) => sessions.delete(session),
    expireSessions: () => sessions.forEach((session) => Object.assign(session, { isExpired: true })),
    revokeSessions: () => sessions.clear(),
    limitSignIn: codes.limitEmail,
    getSignInCode: (email) => codes.getCode(normalizeInput(email)),
  };
}

function normalizeInput(text) {
  return text.trim().toLowerCase();
}

function createTokens() {
  return { sessionToken: randomUUID(), refreshToken: randomUUID() };
}
