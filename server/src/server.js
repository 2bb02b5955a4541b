import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from './app.js';
import { createPool } from './database/pool.js';
import { drainOnAbort } from './http/drain.js';
import { createMailer } from './mail/mailer.js';
import { schedulePruning } from './maintenance/pruning.js';

// Longer than a load balancer's usual 60 s, so that it never reuses a connection that the server is closing.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

/** @returns {Promise<{ port: number, stop: () => Promise<void> }>} `stop` resolves once requests and mails are done */
export async function startServer({ config, logger, clock }) {
  const shutdown = new AbortController();
  const pool = createPool(config.DATABASE_URL, logger);
  const mailer = createMailer(config);
  const app = createApp({
    pool,
    mailer,
    clock,
    logger,
    corsOrigins: config.CORS_ORIGINS,
    trustProxy: config.TRUST_PROXY,
    shutdownSignal: shutdown.signal,
  });

  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  httpServer.listen(config.PORT, config.HOST);
  await once(httpServer, 'listening');
  schedulePruning({ pool, clock, logger, shutdownSignal: shutdown.signal });

  async function closeAfterDrain() {
    await drainOnAbort(httpServer, shutdown.signal);
    await mailer.close();
    await pool.end();
    logger.info('stopped');
  }
  const closed = closeAfterDrain();

  return {
    port: httpServer.address().port,
    stop() {
      shutdown.abort();
      return closed;
    },
  };
}
