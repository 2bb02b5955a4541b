import { once } from 'node:events';
import { createServer } from 'node:net';

/** Binds and releases `port` and returns its number. Port 0 picks a free one; a used port rejects with EADDRINUSE. */
export async function probePort(port) {
  const server = createServer().listen(port);
  await once(server, 'listening');
  const boundPort = server.address().port;
  await once(server.close(), 'close');
  return boundPort;
}
