import { RuleError } from '@waydesk/domain';

export function getBearerToken(request) {
  const [, token] = request.get('Authorization')?.match(/^Bearer (\S+)$/i) ?? [];
  if (!token) throw new RuleError('unauthenticated', 'the Authorization header must carry a bearer token');
  return token;
}

/** Sets `response.locals.session`. */
export function requireSession({ getSession }) {
  return async (request, response, next) => {
    response.locals.session = await getSession(getBearerToken(request));
    next();
  };
}
