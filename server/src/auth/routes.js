import { Router } from 'express';
import { buildSignInCodeMail } from '../mail/messages.js';
import { normalizeEmail } from './email.js';
import { getBearerToken } from './middleware.js';
import { createSignInLimits } from './rateLimits.js';
import { endSession, refreshSession } from './sessions.js';
import { CODE_LIFETIME_MINUTES, issueSignInCode, redeemSignInCode } from './signInCodes.js';

export function createAuthRoutes(context) {
  const { pool, mailer, logger } = context;
  const limits = createSignInLimits(pool);
  const router = Router();

  router.post('/start', async (request, response) => {
    const email = normalizeEmail(request.body.email);
    await limits.countCodeRequest({ email, ip: request.ip });
    const { code, user } = await issueSignInCode(context, email);

    // The answer does not wait for the mail, whose duration or failure would reveal that the account exists.
    response.status(202).end();
    if (!user) return;
    try {
      await mailer.sendMail(buildSignInCodeMail({ user, code, lifetimeMinutes: CODE_LIFETIME_MINUTES }));
    } catch (error) {
      // The error's message can quote the mail server's reply, and that reply can quote the subject with the code.
      logger.error({ userId: user.id, errorCode: error.code, smtpStatus: error.responseCode }, 'sign-in mail failed');
    }
  });

  router.post('/verify', async (request, response) => {
    const caller = { email: normalizeEmail(request.body.email), ip: request.ip };
    await limits.countAttempt(caller);
    const result = await redeemSignInCode(context, caller.email, request.body.code);
    await limits.refundSuccessfulSignIn(caller);
    response.json(result);
  });

  router.post('/refresh', async (request, response) => {
    response.json(await refreshSession(context, request.body.refreshToken));
  });

  router.post('/sign-out', async (request, response) => {
    await endSession(context, getBearerToken(request));
    response.status(204).end();
  });

  return router;
}
