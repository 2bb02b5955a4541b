import { fileURLToPath } from 'node:url';
import { Logger, runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { setDefaultDatabaseUser } from './pool.js';

/**
 * Migrates the job queue's schema, and then the server's.
 * @returns {Promise<string[]>} the names of the server's migrations that were applied
 */
export async function applyMigrations(databaseUrl) {
  setDefaultDatabaseUser(databaseUrl);
  await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => () => {}) });
  const migrations = await runner({
    databaseUrl,
    dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => {},
  });
  return migrations.map((migration) => migration.name);
}
