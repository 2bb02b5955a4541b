import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { readDevelopmentEnvironment } from './environment.mjs';

const CONNECTION_TIMEOUT_MS = 10_000;
const UNKNOWN_DATABASE_ERROR_CODE = '3D000';

/** Runs one statement on its own connection and returns the rows. */
export async function queryDatabase(databaseUrl, sql, parameters) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect();
  try {
    return (await client.query(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export function getMaintenanceDatabaseUrl(databaseUrl) {
  return replaceDatabaseName(databaseUrl, 'postgres');
}

function getDatabaseIdentifier(databaseUrl) {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function createDatabase(databaseUrl, templateUrl) {
  const templateClause = templateUrl ? `TEMPLATE ${getDatabaseIdentifier(templateUrl)}` : '';
  await queryDatabase(
    getMaintenanceDatabaseUrl(databaseUrl),
    `CREATE DATABASE ${getDatabaseIdentifier(databaseUrl)} ${templateClause}`,
  );
}

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await queryDatabase(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE_ERROR_CODE) {
      throw error;
    }
    await createDatabase(databaseUrl);
  }
}

/** Creates a database beside the development database, empty or as a copy of `templateUrl`, and returns its URL. */
export async function createTemporaryDatabase(templateUrl) {
  const databaseName = `waydesk_temporary_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(readDevelopmentEnvironment().DATABASE_URL, databaseName);
  await createDatabase(databaseUrl, templateUrl);
  return databaseUrl;
}

export async function dropDatabase(databaseUrl) {
  await queryDatabase(
    getMaintenanceDatabaseUrl(databaseUrl),
    `DROP DATABASE IF EXISTS ${getDatabaseIdentifier(databaseUrl)} WITH (FORCE)`,
  );
}
