const MAX_APP_HEADER_LENGTH = 32;

/** Logs one line per request. Credentials, query strings and bodies are left out, because they carry codes and tokens. */
export function logRequests(logger) {
  return (request, response, next) => {
    const startMs = performance.now();
    const { method, path, ip } = request;
    const appPlatform = request.get('App-Platform')?.slice(0, MAX_APP_HEADER_LENGTH);
    const appVersion = request.get('App-Version')?.slice(0, MAX_APP_HEADER_LENGTH);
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
