import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline, Transform } from 'node:stream';
import pg from 'pg';

/**
 * A TCP proxy to a test database. Stopping and starting it looks to its clients like a PostgreSQL restart. While it is
 * frozen it passes nothing on, so each side looks frozen to the other.
 */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  let heldCallbacks = null;

  function createGate() {
    const runUnlessFrozen = (callback) => (heldCallbacks ? heldCallbacks.push(callback) : callback());
    return new Transform({
      transform: (chunk, encoding, callback) => runUnlessFrozen(() => callback(null, chunk)),
      flush: runUnlessFrozen,
    });
  }

  const proxy = createServer({ allowHalfOpen: true }, (socket) => {
    sockets.add(socket);
    pipeline(socket, createGate(), connect(target), createGate(), socket, () => sockets.delete(socket));
  });

  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${proxy.address().port}`;
  url.searchParams.delete('host');

  return {
    url: url.href,
    start: () => once(proxy.listen(url.port, '127.0.0.1'), 'listening'),
    freeze() {
      heldCallbacks = [];
    },
    unfreeze() {
      const callbacks = heldCallbacks;
      heldCallbacks = null;
      callbacks.forEach((callback) => callback());
    },
    async stop() {
      proxy.close();
      sockets.forEach((socket) => socket.destroy());
      await once(proxy, 'close');
    },
  };
}
