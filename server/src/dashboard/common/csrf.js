import { csrfSync } from 'csrf-sync';
import { readCookie, setCookie } from './cookies.js';

// A session has its own token. The sign-in forms come before any session, so their token is kept in a cookie.
const { generateToken, isRequestValid } = csrfSync({
  size: 32,
  getTokenFromRequest: (request) => request.body?.csrfToken,
  getTokenFromState: (request) => request.res.locals.session?.csrfToken ?? readCookie(request, 'csrf'),
  storeTokenInState: (request, token) => setCookie(request.res, 'csrf', token),
});

export function provideCsrfToken(request, response, next) {
  response.locals.csrfToken = generateToken(request);
  next();
}

export function checkCsrfToken(request, response, next) {
  if (['GET', 'HEAD'].includes(request.method) || isRequestValid(request)) return next();
  response.locals.problemCode = 'invalid_csrf_token';
  response.status(403).render('common/error', { errorName: 'staleForm' });
}
