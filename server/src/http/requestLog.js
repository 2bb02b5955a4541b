import { readAppHeaders } from './appHeaders.js';

/** Logs one line per request. Credentials, query strings and bodies are left out, because they carry codes and tokens. */
export function logRequests(logger) {
  return (request, response, next) => {
    const startMs = performance.now();
    const { method, path, ip } = request;
    const { appPlatform, appVersion } = readAppHeaders(request);
    response.on('close', () => {
      const durationMs = Math.round(performance.now() - startMs);
      const status = response.headersSent ? response.statusCode : null;
      const { session, problemCode } = response.locals;
      const userId = session?.user.id;
      logger.info({ method, path, status, problemCode, durationMs, ip, userId, appPlatform, appVersion }, 'request');
    });
    next();
  };
}
