import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { buildDefaultDeskSettings } from '@waydesk/domain';
import { applyMigrations } from '../src/database/migrations.js';
import { getDeskSettings } from '../src/desk-settings/sql.js';
import { listPhones } from '../src/phones/rules.js';
import { createDatabase } from './support/database.js';

const RELEASE_1_0_MIGRATION_COUNT = 2;
const [DESK, MAYA, SAM, CUSTOMER, DELETED_CUSTOMER] = [1, 2, 3, 4, 5].map(
  (number) => `00000000-0000-4000-8000-00000000000${number}`,
);

// Maya edited the customer's notes at 09:00, and Sam its phone at 10:00. Nothing tells who edited the name.
const RELEASE_1_0_ROWS = `
  INSERT INTO users (id, email, display_name) VALUES ('${MAYA}', 'maya@example.com', 'Maya'), ('${SAM}', 'sam@example.com', 'Sam');
  INSERT INTO desks (id, identifier, name, currency, owner_user_id, created_at) VALUES ('${DESK}', 'desk', 'Desk', 'USD', '${MAYA}', now());
  INSERT INTO members (desk_id, user_id, display_name, role, updated_at, changed_at) VALUES
    ('${DESK}', '${MAYA}', 'Maya', 'manager', now(), '2027-01-12T08:00Z'), ('${DESK}', '${SAM}', 'Sam', 'technician', now(), '2027-01-12T08:01Z');
  UPDATE users SET linked_desk_id = '${DESK}' WHERE id = '${SAM}';
  INSERT INTO sessions (id, user_id) VALUES ('${SAM}', '${SAM}');
  INSERT INTO session_tokens (session_id, session_token_hash, session_expires_at, refresh_token_hash, refresh_expires_at)
    VALUES ('${SAM}', 'a', now(), 'b', now() + interval '1 day');
  INSERT INTO customers (id, desk_id, name, address, notes, created_at, updated_at, changed_at, field_updated_at, deleted_at) VALUES
    ('${CUSTOMER}', '${DESK}', 'Harbor Dental', '', 'Rear door', now(), '2027-01-12T10:00Z', '2027-01-12T10:05Z',
      '{"name":"2026-01-01T08:00:00.000Z","notes":"2027-01-12T09:00:00.000Z","phone":"2027-01-12T10:00:00.000Z"}', NULL),
    ('${DELETED_CUSTOMER}', '${DESK}', 'Kiln Bakery', '', '', now(), now(), '2027-01-12T11:00:01Z', '{}', '2027-01-12T11:00Z');
  INSERT INTO idempotency_keys (desk_id, user_id, key, request_line, response_body, created_at) VALUES
    ('${DESK}', '${MAYA}', 'a', 'PATCH /desks/${DESK}/customers/${CUSTOMER}', '{"updatedAt":"2027-01-12T09:00:00.000Z"}', '2027-01-12T09:00Z'),
    ('${DESK}', '${SAM}', 'b', 'PATCH /desks/${DESK}/customers/${CUSTOMER}', '{"updatedAt":"2027-01-12T10:00:00.000Z"}', '2027-01-12T10:05Z')`;

let database;
let client;

beforeAll(async () => {
  database = await createDatabase();
  await runner({
    databaseUrl: database.url,
    dir: fileURLToPath(new URL('../migrations', import.meta.url)),
    migrationsTable: 'migrations',
    direction: 'up',
    count: RELEASE_1_0_MIGRATION_COUNT,
    log: () => {},
  });
  client = new pg.Client(database.url);
  await client.connect();
  await client.query(RELEASE_1_0_ROWS);
  await applyMigrations(database.url);
});

afterAll(async () => {
  await client.end();
  await database.drop();
});

async function readFieldEdits(customerId) {
  const { rows } = await client.query('SELECT field_edits FROM customers WHERE id = $1', [customerId]);
  return rows[0].field_edits;
}

it('keeps the edit times of release 1.0, and finds the authors of recent edits', async () => {
  const changedAt = '2027-01-12T10:05:00.000Z';

  expect(await readFieldEdits(CUSTOMER)).toEqual({
    name: { updatedAt: '2026-01-01T08:00:00.000Z', changedAt, authorIds: [] },
    notes: { updatedAt: '2027-01-12T09:00:00.000Z', changedAt, authorIds: [MAYA] },
    phone: { updatedAt: '2027-01-12T10:00:00.000Z', changedAt, authorIds: [SAM] },
  });
});

it('dates a deletion of release 1.0 by its tombstone', async () => {
  expect(await readFieldEdits(DELETED_CUSTOMER)).toEqual({
    deletion: { updatedAt: '2027-01-12T11:00:00.000Z', changedAt: '2027-01-12T11:00:01.000Z', authorIds: [] },
  });
});

it('gives a desk of release 1.0 the default settings', async () => {
  const defaults = buildDefaultDeskSettings({ id: DESK, name: 'Desk', currency: 'USD' });

  expect(await getDeskSettings(client, DESK)).toMatchObject(defaults);
});

it('lists a phone that has not synced since release 1.0, so that it can be signed out', async () => {
  expect(await listPhones({ pool: client, clock: Date }, DESK)).toMatchObject([{ userId: SAM, isStale: true }]);
});
