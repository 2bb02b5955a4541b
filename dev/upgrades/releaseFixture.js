import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createTemporaryDatabase, dropDatabase, queryDatabase } from '../server/database.mjs';
import { migrateDatabase, startServerOnDatabase } from '../server/testServer.mjs';

function readFixtureFile(release, fileName) {
  return readFileSync(path.join(__dirname, `release-${release}`, fileName), 'utf8');
}

/** @returns {{ tokens: object, values: Record<string, string>, files: Record<string, string> }} */
export function readPhoneFixture(release) {
  return JSON.parse(readFixtureFile(release, 'phone.json'));
}

export async function loadPhoneFixture({ keyValueStorage, fileStorage, tokenStorage }, { tokens, values, files }) {
  await tokenStorage.writeTokens(tokens);
  await keyValueStorage.multiSet(Object.entries(values));
  for (const [filePath, base64] of Object.entries(files)) await fileStorage.writeBase64(filePath, base64);
}

/** Migrates a copy of the release's database, and starts the current server on it. */
export async function startUpgradedServer(release) {
  const databaseUrl = await createTemporaryDatabase();
  try {
    await queryDatabase(databaseUrl, readFixtureFile(release, 'database.sql'));
    // The phone was in use until the upgrade, whichever day that is.
    await queryDatabase(databaseUrl, `UPDATE session_tokens SET refresh_expires_at = now() + interval '1 day'`);
    await migrateDatabase(databaseUrl);
    const server = await startServerOnDatabase(databaseUrl);
    return { ...server, stop: () => server.stop().then(() => dropDatabase(databaseUrl)) };
  } catch (error) {
    await dropDatabase(databaseUrl);
    throw error;
  }
}
