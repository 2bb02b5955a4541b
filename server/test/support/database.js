import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { setDefaultDatabaseUser } from '../../src/database/pool.js';

const SERVER_URL = process.env.DATABASE_URL ?? 'postgres://localhost';

/** Creates a temporary database on the server of DATABASE_URL. The database named there is not touched. */
export async function createDatabase(templateName = 'template0') {
  const name = `waydesk_test_${randomBytes(6).toString('hex')}`;
  await runServerQuery(`CREATE DATABASE ${name} TEMPLATE ${templateName}`);
  return { name, url: buildDatabaseUrl(name), drop: () => runServerQuery(`DROP DATABASE ${name} WITH (FORCE)`) };
}

export async function runServerQuery(sql, values) {
  setDefaultDatabaseUser(SERVER_URL);
  const client = new pg.Client(buildDatabaseUrl('postgres'));
  await client.connect();
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

function buildDatabaseUrl(name) {
  const url = new URL(SERVER_URL);
  url.pathname = `/${name}`;
  return url.href;
}
