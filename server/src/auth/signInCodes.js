import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { RuleError } from '@waydesk/domain';
import { runTransaction } from '../database/transaction.js';
import { claimCodeAttempt, deleteSignInCode, findUserByEmail, saveSignInCode } from './codeSql.js';
import { createSession } from './sessions.js';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

/**
 * Stores a code for any address, so that neither this request nor a later guess reveals whether it has an account.
 * @returns {Promise<{ code: string, user?: object }>}
 */
export async function issueSignInCode({ pool, clock }, email) {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const salt = randomBytes(16);
  const expiresAt = new Date(clock.now() + CODE_LIFETIME_MINUTES * 60_000);
  await saveSignInCode(pool, { email, salt, codeHash: await hashCode(code, salt), expiresAt });
  return { code, user: await findUserByEmail(pool, email) };
}

export async function redeemSignInCode({ pool, clock }, email, code) {
  const nowMs = clock.now();
  const storedCode = await claimCodeAttempt(pool, { email, maxAttemptCount: MAX_ATTEMPT_COUNT, now: new Date(nowMs) });
  if (!storedCode) throw createInvalidCodeError();
  const codeHash = await hashCode(code.replace(/\s/g, ''), storedCode.salt);
  if (!timingSafeEqual(codeHash, storedCode.codeHash)) throw createInvalidCodeError();

  return runTransaction(pool, async (client) => {
    const isFirstUse = await deleteSignInCode(client, { email, codeHash });
    const user = await findUserByEmail(client, email);
    if (!isFirstUse || !user) throw createInvalidCodeError();
    return { ...(await createSession(client, user.id, nowMs)), user };
  });
}

// A fast hash of 6 digits could be reversed at once by anyone who reads the table.
function hashCode(code, salt) {
  return promisify(scrypt)(code, salt, 32, { cost: 4096 });
}

function createInvalidCodeError() {
  return new RuleError('invalid_code', 'code is wrong, expired, already used or out of attempts');
}
