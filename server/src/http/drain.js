import { once } from 'node:events';

const IDLE_CHECK_INTERVAL_MS = 50;

/** Once `signal` aborts, accepts no new connections, and resolves when the requests in progress are answered. */
export async function drainOnAbort(httpServer, signal, timeoutMs) {
  await once(signal, 'abort');

  // close() ends only the connections that are idle at that moment; the others would stay open for keep-alive.
  httpServer.prependListener('request', (request, response) => response.setHeader('Connection', 'close'));
  const idleCheck = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeout = setTimeout(() => httpServer.closeAllConnections(), timeoutMs);

  httpServer.close();
  await once(httpServer, 'close');
  clearInterval(idleCheck);
  clearTimeout(timeout);
}
