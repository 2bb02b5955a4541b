import { clearCookie, readCookie, setCookie } from './cookies.js';

const NOTICE_LIFETIME_MS = 60_000;

/**
 * Redirects, and shows `text` once at the top of the next page.
 * @param {'success'|'warning'|'error'} [tone]
 */
export function redirectWithNotice(response, path, text, tone = 'success') {
  setCookie(response, 'notice', `${tone}:${text}`, NOTICE_LIFETIME_MS);
  response.redirect(303, path);
}

/** Sets `response.locals.notice`. */
export function takeNotice(request, response, next) {
  const [, tone, text] = readCookie(request, 'notice')?.match(/^(success|warning|error):(.+)$/s) ?? [];
  if (text) {
    response.locals.notice = { tone, text };
    clearCookie(response, 'notice');
  }
  next();
}
