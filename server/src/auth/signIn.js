import { LONG_SIGN_IN_CODE, SHORT_SIGN_IN_CODE } from '@waydesk/domain';
import { findAccountLanguage } from '../desk-settings/sql.js';
import { buildLongCodeMail, buildShortCodeMail } from '../mail/messages.js';
import { findUserByEmail } from './codeSql.js';
import { createSignInLimits } from './rateLimits.js';
import { issueLongCode, issueShortCode, redeemLongCode, redeemShortCode } from './signInCodes.js';

/** @typedef {{ email: string, ip: string }} Caller `email` is normalized */

/**
 * Anyone who knows an address can use up its rate limits. Its mail then carries a long code, to which no limit applies,
 * so its owner still gets in.
 * @param {(client: object, userId: string, nowMs: number) => Promise<object>} openSession returns the session's tokens
 */
export function createSignIn(context, openSession) {
  const { pool, mailer, logger } = context;
  const limits = createSignInLimits(pool);

  async function mailCode(user, mail) {
    try {
      await mailer.sendMail(mail);
    } catch (error) {
      // The error's message can quote the mail server's reply, and that reply can quote the subject with the code.
      logger.error({ userId: user.id, errorCode: error.code, smtpStatus: error.responseCode }, 'sign-in mail failed');
    }
  }

  /**
   * @param {Caller} caller
   * @returns {Promise<{ codeLength: number, sendMail: () => Promise<void> }>} call `sendMail` after answering, because
   *   its duration would reveal that the account exists
   */
  async function requestCode(caller) {
    const { isLimited } = await limits.countCodeRequest(caller);
    const code = await (isLimited ? issueLongCode : issueShortCode)(context, caller.email);
    const user = await findUserByEmail(pool, caller.email);
    const language = await findAccountLanguage(pool, caller.email);
    const buildMail = isLimited ? buildLongCodeMail : buildShortCodeMail;
    return {
      codeLength: isLimited ? LONG_SIGN_IN_CODE.length : SHORT_SIGN_IN_CODE.length,
      async sendMail() {
        if (user && code) await mailCode(user, buildMail({ user, code, language }));
      },
    };
  }

  /**
   * @param {Caller} caller
   * @returns {Promise<{ user: object }>} with the result of `openSession`
   */
  async function verifyCode(caller, enteredCode) {
    const code = enteredCode.replace(/\s/g, '');
    const attempt = { email: caller.email, code, openSession };
    if (code.length === LONG_SIGN_IN_CODE.length) return redeemLongCode(context, attempt);

    await limits.countAttempt(caller);
    const result = await redeemShortCode(context, attempt);
    await limits.refundSuccessfulSignIn(caller);
    return result;
  }

  return { requestCode, verifyCode };
}
