import { userInfo } from 'node:os';
import pg from 'pg';

const CONNECTION_ERROR_CODE = /^(08...|57P0[123]|53300|3D000|E[A-Z_]{4,})$/;
const CONNECTION_ERROR_MESSAGE = /^(Connection terminated|timeout exceeded when trying to connect)|is not queryable$/;

/** pg reads its default user name from USER, which containers and service managers often leave unset. */
export function setDefaultDatabaseUser() {
  pg.defaults.user ??= process.env.PGUSER ?? userInfo().username;
}

export function createPool(databaseUrl, logger) {
  setDefaultDatabaseUser();
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    application_name: 'waydesk',
    max: 16,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
    // Bounds how long an instance that has lost its network can hold a desk's lock.
    idle_in_transaction_session_timeout: 30_000,
    // Queries started together on one connection take one round trip.
    pipeline: true,
  });

  // An 'error' event without a listener ends the process, and the pool listens only while a client is idle.
  pool.on('error', (error) => logger.warn({ err: error }, 'idle database connection lost'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.debug({ err: error }, 'database connection error'));
  });
  return pool;
}

export function isConnectionError(error) {
  return CONNECTION_ERROR_CODE.test(error.code) || CONNECTION_ERROR_MESSAGE.test(error.message);
}
