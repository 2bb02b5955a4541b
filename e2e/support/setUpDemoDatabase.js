import { seedDemoDesks } from '../../dev/demo/seedDemoDesks.mjs';
import { createTemporaryDatabase, dropDatabase } from '../../dev/server/database.mjs';
import { migrateDatabase, startServerOnDatabase } from '../../dev/server/testServer.mjs';

async function seedDatabase(databaseUrl) {
  await migrateDatabase(databaseUrl);
  const server = await startServerOnDatabase(databaseUrl);
  try {
    await seedDemoDesks(server);
  } finally {
    await server.stop();
  }
}

/**
 * Playwright global set-up: seeds the database that each screenshot scenario copies.
 * E2E_DEMO_DATABASE_URL names one that is already seeded and has no open connection.
 */
export default async function setUpDemoDatabase() {
  if (process.env.E2E_DEMO_DATABASE_URL) {
    return undefined;
  }
  const databaseUrl = await createTemporaryDatabase();
  try {
    await seedDatabase(databaseUrl);
  } catch (error) {
    await dropDatabase(databaseUrl);
    throw error;
  }
  process.env.E2E_DEMO_DATABASE_URL = databaseUrl;
  return () => dropDatabase(databaseUrl);
}
