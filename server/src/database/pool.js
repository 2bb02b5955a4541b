import { userInfo } from 'node:os';
import pg from 'pg';
import { SERVER_LIMITS } from '../capacity/limits.js';
import { BatchingSocket } from './batchingSocket.js';

// SQLSTATE: connection exception, shutdown or start-up, too many connections, no such database, idle transaction.
const CONNECTION_SQLSTATE = /^(08...|57P0[123]|53300|3D000|25P03)$/;
// SQLSTATE: lock timeout, statement timeout.
const TIMEOUT_SQLSTATE = /^(55P03|57014)$/;
const SOCKET_ERROR_CODE = /^(ECONN\w+|E(HOST|NET)UNREACH|ETIMEDOUT|EPIPE|ENOTFOUND|EAI_AGAIN|ENOENT)$/;
// pg gives these errors no code.
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout)|is not queryable$/;

/** pg reads its default user name from USER, which containers and service managers often leave unset. */
export function setDefaultDatabaseUser(databaseUrl) {
  if (!new pg.Client(databaseUrl).user) pg.defaults.user = userInfo().username;
}

export function createPool(databaseUrl, logger, limits = SERVER_LIMITS.database) {
  setDefaultDatabaseUser(databaseUrl);
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    application_name: 'waydesk',
    max: limits.connectionCount,
    connectionTimeoutMillis: limits.connectTimeoutMs,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
    lock_timeout: limits.lockTimeoutMs,
    statement_timeout: limits.statementTimeoutMs,
    query_timeout: limits.responseTimeoutMs,
    // Bounds how long an instance that is frozen or has lost its network can hold a desk's lock.
    idle_in_transaction_session_timeout: limits.idleTransactionTimeoutMs,
    // Queries started together on one connection take one round trip.
    pipeline: true,
    stream: () => new BatchingSocket(),
  });

  // An 'error' event without a listener ends the process, and the pool listens only while a client is idle.
  pool.on('error', (error) => logger.warn({ err: error }, 'idle database connection lost'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.debug({ err: error }, 'database connection error'));
  });
  return pool;
}

export function isConnectionError({ code, message }) {
  return CONNECTION_SQLSTATE.test(code) || SOCKET_ERROR_CODE.test(code) || CONNECTION_ERROR_MESSAGE.test(message);
}

export function isTimeoutError({ code }) {
  return TIMEOUT_SQLSTATE.test(code);
}
