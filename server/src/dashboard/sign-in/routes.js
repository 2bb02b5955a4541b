import { Router } from 'express';
import {
  isPossibleAccountEmail,
  LIMITS,
  LONG_SIGN_IN_CODE,
  normalizeTypedText,
  RuleError,
  SHORT_SIGN_IN_CODE,
} from '@waydesk/domain';
import { createDashboardSession, DASHBOARD_SESSION_LIFETIME_MS } from '../../auth/dashboardSessions.js';
import { resolveAccountEmail } from '../../auth/email.js';
import { createSignIn } from '../../auth/signIn.js';
import { redirectToReturnPath } from '../common/access.js';
import { clearCookie, readCookie, setCookie } from '../common/cookies.js';
import { readFields } from '../common/forms.js';
import { redirectWithNotice } from '../common/notices.js';

const CODE_PATH = '/dashboard/sign-in/code';
const CODE_KINDS = [SHORT_SIGN_IN_CODE, LONG_SIGN_IN_CODE];

export function createSignInRoutes(context) {
  const signIn = createSignIn(context, createDashboardSession);
  const router = Router();

  router.get('/', (request, response) => {
    if (response.locals.session) return response.redirect(303, '/dashboard');
    response.render('sign-in/email');
  });

  router.post('/', async (request, response) => {
    const { t } = response.locals;
    const values = readFields(request.body, ['email', 'isResend']);
    const email = await resolveAccountEmail(context.pool, values.email);
    if (!isPossibleAccountEmail(email) || email.length > LIMITS.email.max) {
      return response.status(422).render('sign-in/email', { values, errors: { email: t('sign-in.email.invalid') } });
    }

    const { codeLength, sendMail } = await signIn.requestCode({ email, ip: request.ip });
    setCookie(response, 'sign_in', `${codeLength}:${email}`);
    if (values.isResend) redirectWithNotice(response, CODE_PATH, t('sign-in.code.resent'));
    else response.redirect(303, CODE_PATH);
    await sendMail();
  });

  router.use('/code', requireCodeRequest);

  router.get('/code', (request, response) => response.render('sign-in/code'));

  router.post('/code', async (request, response) => {
    const { t, email, codeKind } = response.locals;
    const values = readFields(request.body, ['code']);
    function renderRefusal(reason) {
      const errors = { code: t(`sign-in.code.refusal.${reason}`, { codeLength: codeKind.length }) };
      response.status(422).render('sign-in/code', { values, errors });
    }

    const code = normalizeTypedText(values.code).replace(/\D/g, '');
    if (!CODE_KINDS.some(({ length }) => length === code.length)) return renderRefusal('malformed');
    try {
      const { sessionToken } = await signIn.verifyCode({ email, ip: request.ip }, code);
      setCookie(response, 'session', sessionToken, DASHBOARD_SESSION_LIFETIME_MS);
    } catch (error) {
      if (!(error instanceof RuleError)) throw error;
      return renderRefusal(error.details.reason ?? error.code);
    }
    clearCookie(response, 'sign_in');
    redirectToReturnPath(request, response);
  });

  return router;
}

/** Sets `response.locals.email` and `codeKind` from the cookie that the request for a code has left. */
function requireCodeRequest(request, response, next) {
  const [, codeLength, email] = readCookie(request, 'sign_in')?.match(/^(\d+):([^\0]{1,254})$/) ?? [];
  const codeKind = CODE_KINDS.find(({ length }) => length === Number(codeLength));
  if (!codeKind) return response.redirect(303, '/dashboard/sign-in');
  Object.assign(response.locals, { email, codeKind, isLongCode: codeKind === LONG_SIGN_IN_CODE });
  next();
}
