import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { setDefaultDatabaseUser } from './pool.js';

/** @returns {Promise<string[]>} the names of the migrations that were applied */
export async function applyMigrations(databaseUrl) {
  setDefaultDatabaseUser(databaseUrl);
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
