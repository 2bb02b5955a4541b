/** Logs one line per request. Headers, query strings and bodies are left out, because they carry codes and tokens. */
export function logRequests(logger) {
  return (request, response, next) => {
    const startMs = performance.now();
    const { method, path, ip } = request;
    response.on('close', () => {
      const durationMs = Math.round(performance.now() - startMs);
      const status = response.headersSent ? response.statusCode : null;
      const { session, problemCode } = response.locals;
      logger.info({ method, path, status, problemCode, durationMs, ip, userId: session?.user.id }, 'request');
    });
    next();
  };
}
