import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, inject, onTestFinished } from 'vitest';
import { createDesk } from '../../src/admin/desks.js';
import { addMember } from '../../src/admin/members.js';
import { createSession } from '../../src/auth/sessions.js';
import { SERVER_LIMITS } from '../../src/capacity/limits.js';
import { createPool } from '../../src/database/pool.js';
import { runTransaction } from '../../src/database/transaction.js';
import { createLogger } from '../../src/logger.js';
import { startServer } from '../../src/server.js';
import { createClient } from './client.js';
import { createDatabase } from './database.js';
import { startInbox } from './inbox.js';

/** The server's time at the start of every test. */
export const NOW = '2027-01-12T12:00:00.000Z';

/** Gives the calling test file a server with its own database, inbox, log and clock. */
export function setUpTestServer() {
  const server = { logLines: [], clock: createClock() };

  beforeAll(async () => {
    server.database = await createDatabase(inject('templateDatabaseName'));
    server.pool = createPool(server.database.url, createLogger('silent'));
    server.inbox = await startInbox();
    server.instance = await startInstance(server);
    server.url = server.instance.url;
  });

  beforeEach(() => server.clock.setTime(NOW));

  afterAll(async () => {
    await server.instance.stop();
    await server.inbox.stop();
    await server.pool.end();
    await server.database.drop();
  });
  return server;
}

export function buildEnvironment(server) {
  return {
    DATABASE_URL: server.database.url,
    SMTP_URL: server.inbox.url,
    MAIL_FROM: 'Waydesk <desk@example.com>',
    HOST: '127.0.0.1',
    PORT: 0,
  };
}

export function createTestLogger(server) {
  return createLogger('trace', { write: (line) => server.logLines.push(line) });
}

/**
 * Starts another instance in this process, on the same database. `limitOverrides` has the shape of SERVER_LIMITS.
 * Unless it sets `jobs.concurrency` the instance runs no jobs, so that a test decides when they run; see jobs.js.
 */
export async function startInstance(server, config = {}, limitOverrides = {}) {
  const defaultLimits = { ...SERVER_LIMITS, jobs: { ...SERVER_LIMITS.jobs, concurrency: 0 } };
  const limits = Object.fromEntries(
    Object.entries(defaultLimits).map(([group, values]) => [group, { ...values, ...limitOverrides[group] }]),
  );
  const { port, stop } = await startServer({
    config: { ...buildEnvironment(server), ...config },
    logger: createTestLogger(server),
    clock: server.clock,
    limits,
  });
  return { url: `http://127.0.0.1:${port}`, stop };
}

/** Starts an instance with other limits for one test. `connect(member)` returns that member's client for it. */
export async function startLimitedInstance(server, limitOverrides, config) {
  const instance = await startInstance(server, config, limitOverrides);
  onTestFinished(instance.stop);
  return { ...instance, connect: (member) => createClient({ ...member, url: instance.url }) };
}

/** Creates a desk with three signed-in members. Each is a client that also has the member's `userId` and `email`. */
export async function createTeam(server) {
  const { desk, owner } = await createDesk(server, {
    name: 'Northside IT',
    identifier: `desk-${randomUUID()}`,
    currency: 'USD',
    ownerEmail: generateEmail(),
    ownerName: 'Morgan Lee',
  });
  return {
    desk,
    manager: await signInMember(server, owner),
    technician: await createTechnician(server, desk, 'Dana Ruiz'),
    colleague: await createTechnician(server, desk, 'Sam Okafor'),
  };
}

export async function signInMember(server, { userId, deskId, email }) {
  // Outside a transaction, the pruning at the server's start could delete the session before it has its tokens.
  const tokens = await runTransaction(server.pool, (client) => createSession(client, userId, server.clock.now()));
  return { ...createClient({ url: server.url, deskId, ...tokens }), ...tokens, userId, email };
}

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

async function createTechnician(server, desk, name) {
  const { member } = await addMember(server, desk.id, { email: generateEmail(), name, role: 'technician' });
  return signInMember(server, member);
}

function createClock() {
  let nowMs = Date.parse(NOW);
  return {
    now: () => nowMs,
    setTime(instant) {
      nowMs = Date.parse(instant);
    },
    advance({ days = 0, minutes = 0 }) {
      nowMs += (days * 24 * 60 + minutes) * 60_000;
    },
  };
}
