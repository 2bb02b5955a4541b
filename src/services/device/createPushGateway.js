import { createEmitter } from '../emitter';
import { openEventStream } from './openEventStream';

const INITIAL_RECONNECT_DELAY_MS = 2_000;
const MAX_RECONNECT_DELAY_MS = 60_000;
// A connection that ends sooner counts as a failure, so a proxy that cuts streams is not retried every 2 s.
const STABLE_CONNECTION_MS = 30_000;

/**
 * The PushGateway on the server's event stream. It is connected only while the phone is online and the app is in the
 * foreground. `fetch` must support streaming response bodies.
 *
 * @returns {import('./interfaces').PushGateway}
 */
export function createPushGateway({ apiUrl, ...dependencies }) {
  const handlers = createEmitter();
  let stopConnectionLoop = null;

  async function register({ path, getSessionToken }) {
    unregister();
    const url = `${apiUrl}${path}`;
    stopConnectionLoop = startConnectionLoop({ ...dependencies, url, getSessionToken, onMessage: handlers.emit });
    return url;
  }

  function unregister() {
    stopConnectionLoop?.();
    stopConnectionLoop = null;
  }

  return { register, unregister, onMessage: handlers.subscribe };
}

function startConnectionLoop({ url, getSessionToken, onMessage, fetch, clock, connectivityService, appLifecycle }) {
  let closeStream = null;
  let reconnectTimer = null;
  let openedAt = null;
  let failureCount = 0;

  function connect() {
    if (!connectivityService.isOnline() || !appLifecycle.isActive()) return;
    openedAt = null;
    closeStream = openEventStream({
      url,
      getSessionToken,
      fetch,
      clock,
      onMessage,
      onOpen: handleOpen,
      onClose: handleClose,
    });
  }

  function disconnect() {
    closeStream?.();
    clock.clearTimeout(reconnectTimer);
  }

  function reconnectNow() {
    disconnect();
    failureCount = 0;
    connect();
  }

  function handleOpen() {
    openedAt = clock.now();
    // The server does not replay the messages that were sent while the stream was closed.
    onMessage({ type: 'changed' });
  }

  function handleClose(reason) {
    const wasStable = openedAt !== null && clock.now() - openedAt >= STABLE_CONNECTION_MS;
    failureCount = wasStable ? 1 : failureCount + 1;
    reconnectTimer = clock.setTimeout(connect, calculateReconnectDelayMs(failureCount));
    // The download that this starts is what detects an expired session or a removed membership.
    if (reason === 'refused' || reason === 'ended') onMessage({ type: 'changed' });
  }

  const unsubscribers = [connectivityService.subscribe(reconnectNow), appLifecycle.subscribe(reconnectNow)];
  connect();

  return function stopConnectionLoop() {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    disconnect();
  };
}

/** Exponential backoff with jitter, so that a desk's phones do not all reconnect at once after a server restart. */
function calculateReconnectDelayMs(failureCount) {
  const maxDelayMs = Math.min(INITIAL_RECONNECT_DELAY_MS * 2 ** (failureCount - 1), MAX_RECONNECT_DELAY_MS);
  return Math.round(maxDelayMs * (0.5 + Math.random() / 2));
}
