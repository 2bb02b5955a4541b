import { findDashboardSession, getManagedDesk } from '../../auth/dashboardSessions.js';
import { findMember, markMemberJoined } from '../../members/sql.js';
import { clearCookie, readCookie, setCookie } from './cookies.js';
import { redirectWithNotice } from './notices.js';

const PAGE_PATH = /^\/dashboard(\/[\w-]+)*\/?$/;
const RETURN_PATH_LIFETIME_MS = 60 * 60 * 1000;

/** Sets `response.locals.session` if the browser is signed in. */
export function loadSession(context) {
  return async (request, response, next) => {
    const sessionToken = readCookie(request, 'session');
    if (sessionToken) response.locals.session = await findDashboardSession(context, sessionToken);
    next();
  };
}

export function requireSignIn(request, response, next) {
  if (response.locals.session) return next();
  if (request.method === 'POST') {
    return redirectWithNotice(response, '/dashboard/sign-in', response.locals.t('common.sessionEnded'), 'warning');
  }
  saveReturnPath(request, response);
  response.redirect(303, '/dashboard/sign-in');
}

/** Sets `response.locals.desk` and `response.locals.member`. The role is read anew for every request. */
export function requireManager({ pool }) {
  return async (request, response, next) => {
    const { session } = response.locals;
    if (!session.linkedDeskId && session.managedDesks.length > 0) {
      saveReturnPath(request, response);
      return response.redirect(303, '/dashboard/account/desk');
    }
    const desk = getManagedDesk(session, session.linkedDeskId);
    const member = await findMember(pool, { deskId: desk.id, userId: session.user.id });
    await markMemberJoined(pool, member);
    Object.assign(response.locals, { desk, member, sectionPath: `/${request.path.split('/')[1]}` });
    next();
  };
}

/** Continues to the page that was requested before signing in or choosing a desk. */
export function redirectToReturnPath(request, response) {
  const returnPath = readCookie(request, 'return') ?? '';
  clearCookie(response, 'return');
  response.redirect(303, PAGE_PATH.test(returnPath) ? returnPath : '/dashboard');
}

function saveReturnPath(request, response) {
  if (request.method !== 'GET') return;
  setCookie(response, 'return', request.baseUrl + request.path, RETURN_PATH_LIFETIME_MS);
}
