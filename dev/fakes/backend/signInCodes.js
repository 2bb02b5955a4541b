import { randomInt } from 'node:crypto';
import { LONG_SIGN_IN_CODE, RuleError, SHORT_SIGN_IN_CODE } from '@waydesk/domain';

/** The latest sign-in code of each email. `limitEmail` stands in for the requests that use up a rate limit. */
export function createSignInCodes(clock) {
  const codesByEmail = new Map();
  const limitedEmails = new Set();

  function issueCode(email) {
    const {
      length,
      lifetimeMinutes,
      maxAttemptCount = Infinity,
    } = limitedEmails.has(email) ? LONG_SIGN_IN_CODE : SHORT_SIGN_IN_CODE;
    codesByEmail.set(email, {
      code: Array.from({ length }, () => randomInt(10)).join(''),
      expiresAtMs: clock.now() + lifetimeMinutes * 60_000,
      remainingAttemptCount: maxAttemptCount,
    });
    return { codeLength: length };
  }

  function redeemCode(email, code) {
    if (limitedEmails.has(email) && code.length === SHORT_SIGN_IN_CODE.length) {
      throw new RuleError('rate_limited', `${email} is rate limited`, { retryAfterSeconds: 1800 });
    }
    const storedCode = codesByEmail.get(email);
    if (!storedCode || storedCode.expiresAtMs <= clock.now()) throw createInvalidCodeError('expired');
    if (storedCode.code !== code) storedCode.remainingAttemptCount -= 1;
    if (storedCode.remainingAttemptCount <= 0) throw createInvalidCodeError('attempts_exhausted');
    if (storedCode.code !== code) throw createInvalidCodeError('incorrect');
    codesByEmail.delete(email);
  }

  return {
    issueCode,
    redeemCode,
    limitEmail: (email) => limitedEmails.add(email),
    getCode: (email) => codesByEmail.get(email)?.code,
  };
}

export function createInvalidCodeError(reason) {
  return new RuleError('invalid_code', `code is refused: ${reason}`, { reason });
}
