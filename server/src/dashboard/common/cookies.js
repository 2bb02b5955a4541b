const NAME_PREFIX = 'waydesk_';

/** @returns {string | undefined} cookie-parser decodes a value that starts with "j:", which no cookie here does */
export function readCookie(request, name) {
  const value = request.cookies[NAME_PREFIX + name];
  return typeof value === 'string' ? value : undefined;
}

/** Without `lifetimeMs` the cookie lasts until the browser closes. */
export function setCookie(response, name, value, lifetimeMs) {
  response.cookie(NAME_PREFIX + name, value, { ...buildOptions(response), maxAge: lifetimeMs });
}

export function clearCookie(response, name) {
  response.clearCookie(NAME_PREFIX + name, buildOptions(response));
}

// Lax, because a link from a mail or from the app has to arrive signed in.
function buildOptions({ req: request, app }) {
  return { httpOnly: true, sameSite: 'lax', secure: request.secure || app.locals.hasHttpsUrl, path: '/dashboard' };
}
