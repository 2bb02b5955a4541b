import { once } from 'node:events';
import pTimeout from 'p-timeout';
import { createApp } from './app.js';
import { SERVER_LIMITS } from './capacity/limits.js';
import { createPool } from './database/pool.js';
import { drainOnAbort } from './http/drain.js';
import { createHttpServer } from './http/httpServer.js';
import { runJobs } from './jobs/runner.js';
import { createMailer } from './mail/mailer.js';
import { schedulePruning } from './maintenance/pruning.js';

/**
 * @returns {Promise<{ port: number, stop: () => Promise<void> }>} `stop` resolves once requests, jobs and mails are done,
 *   or after `limits.shutdown.timeoutMs`
 */
export async function startServer({ config, logger, clock, limits = SERVER_LIMITS }) {
  const shutdown = new AbortController();
  const pool = createPool(config.DATABASE_URL, logger, limits.database);
  const mailer = createMailer(config);
  const services = { mailer, clock, logger, limits, publicUrl: config.PUBLIC_URL, shutdownSignal: shutdown.signal };
  const app = createApp({ ...services, pool, corsOrigins: config.CORS_ORIGINS, trustProxy: config.TRUST_PROXY });

  const httpServer = createHttpServer(app);
  // Frees a response that its client has stopped reading.
  httpServer.setTimeout(limits.transfers.idleTimeoutMs);
  httpServer.listen(config.PORT, config.HOST);
  await once(httpServer, 'listening');
  schedulePruning({ pool, clock, logger, shutdownSignal: shutdown.signal });
  const jobsEnded = runJobs({ ...services, databaseUrl: config.DATABASE_URL });

  async function closeAfterDrain() {
    await drainOnAbort(httpServer, shutdown.signal, limits.shutdown.drainTimeoutMs);
    await jobsEnded;
    await mailer.close();
    await pool.end();
    logger.info('stopped');
  }
  const closed = closeAfterDrain();

  return {
    port: httpServer.address().port,
    stop() {
      shutdown.abort();
      return pTimeout(closed, {
        milliseconds: limits.shutdown.timeoutMs,
        fallback: () => logger.warn('stopped without waiting for the database or the mail server'),
      });
    },
  };
}
