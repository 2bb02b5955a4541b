import { randomBytes } from 'node:crypto';
import { createTemporaryDatabase, dropDatabase, queryDatabase } from './database.mjs';
import { readDevelopmentEnvironment } from './environment.mjs';
import { startLocalServer } from './localServer.mjs';
import { probePort } from './ports.mjs';
import { runMigrations } from './serverProcess.mjs';

function createUniqueEmail(displayName) {
  const firstName = displayName.match(/[a-z]+/i)?.[0].toLowerCase() ?? 'member';
  return `${firstName}.${randomBytes(3).toString('hex')}@example.com`;
}

/** Starts the server on a free loopback port, on a database that the caller has migrated and will drop. */
export async function startServerOnDatabase(databaseUrl, { corsOrigin = '', logLevel = 'error' } = {}) {
  return startLocalServer({
    ...readDevelopmentEnvironment(),
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: String(await probePort(0)),
    CORS_ORIGINS: corsOrigin,
    LOG_LEVEL: logLevel,
  });
}

export function migrateDatabase(databaseUrl) {
  return runMigrations({ ...readDevelopmentEnvironment(), DATABASE_URL: databaseUrl });
}

/**
 * Creates a desk with a signed-in `manager` (Maya Reyes) and `technician` (Sam Okoro), whose emails are unique.
 * With `isLinked: false` they have not connected the desk yet.
 */
async function createTestDesk(server, { name = 'Northside IT', currency = 'USD', isLinked = true } = {}) {
  const ownerEmail = createUniqueEmail('Maya Reyes');
  const desk = await server.runAdminCommand('create-desk', {
    name,
    currency,
    'owner-email': ownerEmail,
    'owner-name': 'Maya Reyes',
  });

  // Otherwise each test's unit would follow its phone's region.
  await queryDatabase(server.databaseUrl, "UPDATE desk_settings SET distance_unit = 'km' WHERE desk_id = $1", [
    desk.id,
  ]);

  async function addMember({ displayName, role = 'technician', email = createUniqueEmail(displayName) }) {
    await server.runAdminCommand('add-member', { desk: desk.identifier, email, name: displayName, role });
    return server.connectMember(desk, email, { isLinked });
  }

  function removeMember(member) {
    return server.runAdminCommand('remove-member', { desk: desk.identifier, email: member.email });
  }

  /** Also adds a member again who was removed. */
  function setRole(member, role) {
    return server.runAdminCommand('add-member', {
      desk: desk.identifier,
      email: member.email,
      name: member.displayName,
      role,
    });
  }

  const [manager, technician] = await Promise.all([
    server.connectMember(desk, ownerEmail, { isLinked }),
    addMember({ displayName: 'Sam Okoro' }),
  ]);
  return { ...desk, manager, technician, addMember, removeMember, setRole };
}

/**
 * Starts the production server on a temporary database, which `stop()` drops.
 *
 * @param {{ corsOrigin?: string, logLevel?: string, templateDatabaseUrl?: string }} [options] A template is copied, not
 *   migrated.
 */
export async function startTestServer({ templateDatabaseUrl, ...serverOptions } = {}) {
  const databaseUrl = await createTemporaryDatabase(templateDatabaseUrl);
  try {
    if (!templateDatabaseUrl) {
      await migrateDatabase(databaseUrl);
    }
    const server = await startServerOnDatabase(databaseUrl, serverOptions);
    return {
      ...server,
      createDesk: (options) => createTestDesk(server, options),
      async stop() {
        await server.stop();
        await dropDatabase(databaseUrl);
      },
    };
  } catch (error) {
    await dropDatabase(databaseUrl);
    throw error;
  }
}
