/**
 * Closes the connection of a request whose body has stopped arriving, or nearly so. This replaces Node's timeout for
 * the whole request, which also ends a slow upload that is still making progress.
 */
export function dropStalledBodies({ checkIntervalMs, minBytesPerInterval }, logger) {
  return (request, response, next) => {
    const { socket, method, path } = request;
    let previousByteCount = socket.bytesRead;

    function checkProgress() {
      if (request.complete || socket.destroyed) return;
      if (socket.bytesRead - previousByteCount < minBytesPerInterval) {
        logger.warn({ method, path }, 'request body stalled');
        socket.destroy();
        return;
      }
      previousByteCount = socket.bytesRead;
      timer.refresh();
    }

    const timer = setTimeout(checkProgress, checkIntervalMs).unref();
    request.on('close', () => clearTimeout(timer));
    next();
  };
}
