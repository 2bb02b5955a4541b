import { createEmitter } from '../emitter';
import { openEventStream } from './openEventStream';

const INITIAL_RECONNECT_DELAY_MS = 2_000;
const MAX_RECONNECT_DELAY_MS = 60_000;
// A connection that ends sooner counts as a failure, so a proxy that cuts streams is not retried every 2 s.
const STABLE_CONNECTION_MS = 30_000;

/**
 * The PushGateway on the server's event stream. It reconnects until `unregister`, which the sync engine calls while the
 * phone is offline or the app is in the background. `fetch` must support streaming response bodies.
 *
 * @returns {import('./interfaces').PushGateway}
 */
export function createPushGateway({ apiUrl, clientHeaders, fetch, clock, logger }) {
  const handlers = createEmitter();
  let stopConnectionLoop = null;

  async function register({ path, getSessionToken }) {
    unregister();
    const url = `${apiUrl}${path}`;
    stopConnectionLoop = startConnectionLoop({
      url,
      getSessionToken,
      onMessage: handlers.emit,
      clientHeaders,
      fetch,
      clock,
      logger,
    });
    return url;
  }

  function unregister() {
    stopConnectionLoop?.();
    stopConnectionLoop = null;
  }

  return { register, unregister, onMessage: handlers.subscribe };
}

function startConnectionLoop(streamOptions) {
  const { clock, onMessage } = streamOptions;
  let closeStream = null;
  let reconnectTimer = null;
  let openedAt = null;
  let failureCount = 0;

  function connect() {
    openedAt = null;
    closeStream = openEventStream({ ...streamOptions, onOpen: handleOpen, onClose: handleClose });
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

  connect();

  return function stopConnectionLoop() {
    closeStream();
    clock.clearTimeout(reconnectTimer);
  };
}

/** Exponential backoff with jitter, so that a desk's phones do not all reconnect at once after a server restart. */
function calculateReconnectDelayMs(failureCount) {
  const maxDelayMs = Math.min(INITIAL_RECONNECT_DELAY_MS * 2 ** (failureCount - 1), MAX_RECONNECT_DELAY_MS);
  return Math.round(maxDelayMs * (0.5 + Math.random() / 2));
}
