import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

/** A TCP proxy to a test database. Stopping and starting it looks to its clients like a PostgreSQL restart. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  const proxy = createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });

  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${proxy.address().port}`;
  url.searchParams.delete('host');

  return {
    url: url.href,
    start: () => once(proxy.listen(url.port, '127.0.0.1'), 'listening'),
    async stop() {
      proxy.close();
      sockets.forEach((socket) => socket.destroy());
      await once(proxy, 'close');
    },
  };
}
