import { createParser } from 'eventsource-parser';

// The server sends a heartbeat every 25 s, so this allows for one lost heartbeat.
const HEARTBEAT_TIMEOUT_MS = 60_000;

/**
 * Opens one server-sent event connection. `onClose` is called once, unless the caller closes the connection first,
 * with 'refused' (non-2xx status), 'ended' (by the server), 'timeout' (no bytes) or 'failed' (any exception).
 *
 * @returns {() => void} Closes the connection.
 */
export function openEventStream({
  url,
  clientHeaders,
  getSessionToken,
  fetch,
  clock,
  logger,
  onOpen,
  onMessage,
  onClose,
}) {
  const abortController = new AbortController();
  const { signal } = abortController;
  let heartbeatTimer = null;

  function closeStream() {
    clock.clearTimeout(heartbeatTimer);
    abortController.abort();
  }

  function closeWithReason(reason) {
    if (signal.aborted) return;
    closeStream();
    onClose(reason);
  }

  function restartHeartbeatTimer() {
    clock.clearTimeout(heartbeatTimer);
    heartbeatTimer = clock.setTimeout(() => closeWithReason('timeout'), HEARTBEAT_TIMEOUT_MS);
  }

  function handleEvent({ event: eventName, data }) {
    // This release's messages are unnamed events. A newer server's named ones need not be JSON.
    if (!eventName) onMessage(JSON.parse(data));
  }

  function handleFailure(error) {
    // Closing the stream rejects the pending read.
    if (!signal.aborted) logger.info('event stream failed', error);
    closeWithReason('failed');
  }

  async function readMessages(reader) {
    const decoder = new TextDecoder();
    const parser = createParser({ onEvent: handleEvent });
    let chunk = await reader.read();
    while (!chunk.done && !signal.aborted) {
      restartHeartbeatTimer();
      parser.feed(decoder.decode(chunk.value, { stream: true }));
      chunk = await reader.read();
    }
  }

  async function readStream() {
    const sessionToken = await getSessionToken();
    if (signal.aborted) return 'closed';
    const headers = { ...clientHeaders, Accept: 'text/event-stream', Authorization: `Bearer ${sessionToken}` };
    const response = await fetch(url, { headers, signal });
    if (signal.aborted) return 'closed';
    if (!response.ok) return 'refused';
    onOpen();
    await readMessages(response.body.getReader());
    return 'ended';
  }

  restartHeartbeatTimer();
  readStream().then(closeWithReason, handleFailure);
  return closeStream;
}
