import { existsSync } from 'node:fs';
import path from 'node:path';
import { createDatabaseIfMissing } from '../server/database.mjs';
import { SERVER_DIRECTORY } from '../server/directories.cjs';
import { probePort } from '../server/ports.mjs';
import { findChromium } from './findChromium.mjs';

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

export function requireServerPackages() {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    exitWithMessage("The server's packages are not installed: run `npm ci --prefix server`.");
  }
}

/** Creates the database of `databaseUrl` if it is missing. */
export async function requireDatabase(databaseUrl) {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    exitWithMessage(
      `Cannot use PostgreSQL (${error.message || error.code}): start it, or set DATABASE_URL in .env to a role that can create databases.`,
    );
  }
}

export async function requireFreePort(environment, variableName) {
  const port = environment[variableName];
  try {
    await probePort(Number(port));
  } catch (error) {
    exitWithMessage(`Cannot listen on port ${port} (${error.code}): free it, or set ${variableName} in .env.`);
  }
}

export function requireChromium() {
  if (!findChromium()) {
    exitWithMessage('Chromium is not on PATH: install it, or set CHROMIUM_PATH in .env.');
  }
}
