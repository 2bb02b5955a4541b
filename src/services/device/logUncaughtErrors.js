/**
 * Logs what no code has caught. In a release build React Native ignores an unhandled rejection, and ends the process
 * on a fatal error.
 * @param {import('./interfaces').Logger} logger
 */
export function logUncaughtErrors(logger) {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    logger.error(isFatal ? 'fatal error' : 'uncaught error', error);
    // The default handler can end the process, so the entry is stored first.
    logger.readEntries().then(() => defaultHandler(error, isFatal));
  });
  globalThis.HermesInternal?.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => logger.error('unhandled rejection', error),
  });
}
