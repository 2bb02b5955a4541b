import { once } from 'node:events';
import { Router } from 'express';
import { getBearerToken } from '../auth/middleware.js';
import { getActiveMember } from '../desks/middleware.js';
import { createEventListener } from './listener.js';

const HEARTBEAT_INTERVAL_MS = 25_000;

export function createEventRoutes(context) {
  const { getSession, logger, shutdownSignal } = context;
  const listener = createEventListener(context);
  const openStreams = new Set();
  shutdownSignal?.addEventListener('abort', () => openStreams.forEach((stream) => stream.abort()));

  const router = Router();
  router.get('/', async (request, response) => {
    const { session, member } = response.locals;
    const stream = new AbortController();
    openStreams.add(stream);
    stream.signal.addEventListener('abort', () => openStreams.delete(stream));
    response.on('close', () => stream.abort());
    if (response.closed || shutdownSignal?.aborted) stream.abort();

    async function assertAccess() {
      getActiveMember(await getSession(getBearerToken(request)), member.deskId);
    }

    function sendText(text) {
      if (response.headersSent && !stream.signal.aborted) response.write(`${text}\n\n`);
    }

    function sendEvent({ recipientId = member.userId, ...event }) {
      if (recipientId !== member.userId) return;
      if (event.type === 'access_revoked') stream.abort();
      sendText(`data: ${JSON.stringify(event)}`);
    }

    // The heartbeat also ends a stream whose session token has expired.
    async function sendHeartbeat() {
      try {
        await assertAccess();
        sendText(': heartbeat');
      } catch (error) {
        logger.debug({ err: error }, 'event stream closed');
        stream.abort();
      }
    }

    const topics = [member.deskId, session.id];
    await listener.subscribe({ topics, onEvent: sendEvent, onDisconnect: () => stream.abort() }, stream.signal);
    // Access may have been revoked before the subscription began.
    await assertAccess();

    // no-transform and X-Accel-Buffering keep compression and proxies from buffering the stream.
    response.writeHead(200, {
      'Content-Type': 'text/event-stream',
      'Cache-Control': 'no-store, no-transform',
      'X-Accel-Buffering': 'no',
    });
    sendText(': connected');

    const heartbeat = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    if (!stream.signal.aborted) await once(stream.signal, 'abort');
    clearInterval(heartbeat);
    response.end();
  });
  return router;
}
