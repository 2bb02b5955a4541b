import { randomBytes } from 'node:crypto';
import { queryDatabase } from './database.mjs';
import { waitForDueJobs } from './pendingJobs.mjs';

/**
 * Copies every table into another schema. `restore()` puts those rows back, as restoring a dump would, while the
 * server keeps its connections. No request may be in progress during either, and both wait for its jobs.
 */
export async function createDatabaseBackup(databaseUrl) {
  await waitForDueJobs(databaseUrl);
  const schema = `backup_${randomBytes(6).toString('hex')}`;
  const tables = await queryDatabase(
    databaseUrl,
    `SELECT table_name AS name, string_agg(quote_ident(column_name), ', ') AS columns
     FROM information_schema.columns WHERE table_schema = 'public' AND is_generated = 'NEVER' GROUP BY table_name`,
  );
  const copies = tables.map(({ name }) => `CREATE TABLE ${schema}.${name} AS TABLE ${name}`);
  await queryDatabase(databaseUrl, `CREATE SCHEMA ${schema}; ${copies.join('; ')}`);

  // In one statement, foreign keys are checked after all rows are back.
  const insertions = tables.map(
    ({ name, columns }) =>
      `into_${name} AS (INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE SELECT ${columns} FROM ${schema}.${name})`,
  );
  const restoreSql = `TRUNCATE ${tables.map(({ name }) => name).join(', ')}; WITH ${insertions.join(', ')} SELECT`;
  async function restore() {
    await waitForDueJobs(databaseUrl);
    await queryDatabase(databaseUrl, restoreSql);
  }
  return { restore };
}
