import { readDatabaseConfig } from './config.js';
import { applyMigrations } from './database/migrations.js';

try {
  const names = await applyMigrations(readDatabaseConfig().DATABASE_URL);
  process.stdout.write(names.length > 0 ? `Applied ${names.join(', ')}\n` : 'The database is up to date\n');
} catch (error) {
  process.stderr.write(`error: migration failed: ${error.message || error.code}\n`);
  process.exitCode = 1;
}
