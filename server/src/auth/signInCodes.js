import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { LONG_SIGN_IN_CODE, RuleError, SHORT_SIGN_IN_CODE } from '@waydesk/domain';
import { runTransaction } from '../database/transaction.js';
import {
  countShortCodeAttempt,
  deleteLongCode,
  deleteShortCode,
  findUserByEmail,
  insertLongCode,
  saveShortCode,
} from './codeSql.js';
import { hashToken } from './sessions.js';

// A code is stored for any address, so that neither its request nor a later guess reveals whether it has an account.

const MINUTE_MS = 60_000;

const REFUSAL_MESSAGES = {
  incorrect: 'code does not match',
  expired: 'code has expired, was already used or was never requested',
  attempts_exhausted: `code is void after ${SHORT_SIGN_IN_CODE.maxAttemptCount} failed attempts`,
};

/** Replaces the previous short code of `email`. */
export async function issueShortCode({ pool, clock }, email) {
  const code = generateDigits(SHORT_SIGN_IN_CODE.length);
  const salt = randomBytes(16);
  const expiresAt = new Date(clock.now() + SHORT_SIGN_IN_CODE.lifetimeMinutes * MINUTE_MS);
  await saveShortCode(pool, { email, salt, codeHash: await hashShortCode(code, salt), expiresAt });
  return code;
}

/** @returns {Promise<?string>} null if an unused code was issued in this mail interval, and so is in the inbox */
export async function issueLongCode({ pool, clock }, email) {
  const code = generateDigits(LONG_SIGN_IN_CODE.length);
  const isInserted = await insertLongCode(pool, {
    email,
    periodNumber: Math.floor(clock.now() / (LONG_SIGN_IN_CODE.mailIntervalMinutes * MINUTE_MS)),
    codeHash: hashToken(code),
    expiresAt: new Date(clock.now() + LONG_SIGN_IN_CODE.lifetimeMinutes * MINUTE_MS),
  });
  return isInserted ? code : null;
}

export async function redeemShortCode({ pool, clock }, { email, code, openSession }) {
  const { maxAttemptCount } = SHORT_SIGN_IN_CODE;
  const storedCode = await countShortCodeAttempt(pool, { email, now: new Date(clock.now()) });
  if (!storedCode) throw createInvalidCodeError('expired');
  if (storedCode.attemptCount > maxAttemptCount) throw createInvalidCodeError('attempts_exhausted');

  const codeHash = await hashShortCode(code, storedCode.salt);
  if (!timingSafeEqual(codeHash, storedCode.codeHash)) {
    throw createInvalidCodeError(storedCode.attemptCount === maxAttemptCount ? 'attempts_exhausted' : 'incorrect');
  }
  return runTransaction(pool, async (client) => {
    const isFirstUse = await deleteShortCode(client, { email, codeHash });
    if (!isFirstUse) throw createInvalidCodeError('expired');
    return signInUser(client, { email, openSession }, clock.now());
  });
}

export function redeemLongCode({ pool, clock }, { email, code, openSession }) {
  return runTransaction(pool, async (client) => {
    const storedCode = await deleteLongCode(client, { email, codeHash: hashToken(code), now: new Date(clock.now()) });
    if (!storedCode) throw createInvalidCodeError('incorrect');
    if (storedCode.isExpired) throw createInvalidCodeError('expired');
    return signInUser(client, { email, openSession }, clock.now());
  });
}

async function signInUser(client, { email, openSession }, nowMs) {
  const user = await findUserByEmail(client, email);
  if (!user) throw createInvalidCodeError('incorrect');
  return { ...(await openSession(client, user.id, nowMs)), user };
}

function generateDigits(length) {
  return Array.from({ length }, () => randomInt(10)).join('');
}

// A fast hash of 6 digits could be reversed at once by anyone who reads the table.
function hashShortCode(code, salt) {
  return promisify(scrypt)(code, salt, 32, { cost: 4096 });
}

function createInvalidCodeError(reason) {
  return new RuleError('invalid_code', REFUSAL_MESSAGES[reason], { reason });
}
