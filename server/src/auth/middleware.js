import { RuleError } from '@waydesk/domain';
import { getSession } from './sessions.js';

export function getBearerToken(request) {
  const [, token] = request.get('Authorization')?.match(/^Bearer (\S+)$/i) ?? [];
  if (!token) throw new RuleError('unauthenticated', 'the Authorization header must carry a bearer token');
  return token;
}

/** Sets `response.locals.session`. */
export function requireSession(context) {
  return async (request, response, next) => {
    response.locals.session = await getSession(context, getBearerToken(request));
    next();
  };
}
