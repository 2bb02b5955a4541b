import { randomInt, randomUUID } from 'node:crypto';
import { RuleError } from '@waydesk/domain';

/** Users, their sign-in codes and their sessions. */
export function createUserTable(users) {
  const codesByEmail = new Map();
  const sessions = new Set();

  function startSignIn(email) {
    codesByEmail.set(normalizeInput(email), String(randomInt(100_000, 1_000_000)));
  }

  function verifySignIn({ email, code }) {
    const user = users.find((candidate) => candidate.email === normalizeInput(email));
    if (!user || codesByEmail.get(user.email) !== code) throw new RuleError('invalid_code', 'code is not valid');
    codesByEmail.delete(user.email);
    return { ...openSession(user.id), user };
  }

  function openSession(userId) {
    const tokens = createTokens();
    sessions.add({ user: users.find(({ id }) => id === userId), ...tokens, previousRefreshToken: null });
    return tokens;
  }

  function requireSession(isMatch) {
    const session = [...sessions].find(isMatch);
    if (!session) throw new RuleError('unauthenticated', 'token is unknown or has expired');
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
    startSignIn,
    verifySignIn,
    authenticate,
    refreshSession,
    expireSessionTokens,
    closeSession: (session) => sessions.delete(session),
    expireSessions: () => sessions.clear(),
    getSignInCode: (email) => codesByEmail.get(normalizeInput(email)),
  };
}

export function normalizeInput(text) {
  return text.trim().toLowerCase();
}

function createTokens() {
  return { sessionToken: randomUUID(), refreshToken: randomUUID() };
}
