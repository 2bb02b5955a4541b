import { Router } from 'express';
import { resolveAccountEmail } from './email.js';
import { getBearerToken } from './middleware.js';
import { createSession, endSession, refreshSession } from './sessions.js';
import { createSignIn } from './signIn.js';

export function createAuthRoutes(context) {
  const signIn = createSignIn(context, createSession);
  const router = Router();

  router.post('/start', async (request, response) => {
    const { codeLength, sendMail } = await signIn.requestCode(await resolveCaller(context, request));
    response.status(202).json({ codeLength });
    await sendMail();
  });

  router.post('/verify', async (request, response) => {
    response.json(await signIn.verifyCode(await resolveCaller(context, request), request.body.code));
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

async function resolveCaller({ pool }, request) {
  return { email: await resolveAccountEmail(pool, request.body.email), ip: request.ip };
}
