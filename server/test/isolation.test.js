import { beforeAll, describe, expect, it } from 'vitest';
import { RESOURCES } from '@waydesk/domain';
import { createClient, listRecords } from './support/client.js';
import { OPERATIONS } from './support/openapi.js';
import { createPopulatedDesk, fetchCursors, listReferenceFields, sendOperation } from './support/operations.js';
import { setUpTestServer } from './support/testServer.js';

// Every case below is derived from openapi.yaml, so a new route or reference field is covered without a new test.

const PUBLIC_OPERATIONS = OPERATIONS.filter((operation) => operation.security?.length === 0);
const PRIVATE_OPERATIONS = OPERATIONS.filter((operation) => !PUBLIC_OPERATIONS.includes(operation));
const DESK_OPERATIONS = OPERATIONS.filter(({ path }) => /^\/(desks\/\{deskId\}|media)/.test(path));
const RECORD_OPERATIONS = DESK_OPERATIONS.filter(({ path }) => path.includes('{id}'));
const REFERENCES = DESK_OPERATIONS.flatMap((operation) =>
  listReferenceFields(operation).map((field) => ({ ...operation, field })),
);
const WEAK_REFERENCES = REFERENCES.filter(({ field }) => field === 'siteId' || field === 'checklistId');
const STRONG_REFERENCES = REFERENCES.filter((reference) => !WEAK_REFERENCES.includes(reference));

const server = setUpTestServer();
let ownDesk;
let otherDesk;

beforeAll(async () => {
  ownDesk = await createPopulatedDesk(server);
  otherDesk = await createPopulatedDesk(server);
});

it('has no public route besides health and sign-in', () => {
  expect(PUBLIC_OPERATIONS.map(({ path }) => path)).toEqual([
    '/health',
    '/auth/start',
    '/auth/verify',
    '/auth/refresh',
  ]);
});

it.each(PRIVATE_OPERATIONS)('$method $path returns 401 without a token', async (operation) => {
  const response = await sendOperation(createClient({ url: server.url }), operation, ownDesk);

  expect(response.status).toBe(401);
});

it.each(DESK_OPERATIONS)('$method $path returns 401 for an unknown token', async (operation) => {
  const response = await sendOperation(createClient({ url: server.url, sessionToken: 'unknown' }), operation, ownDesk);

  expect(response.status).toBe(401);
});

it.each(DESK_OPERATIONS)('$method $path returns 403 to a removed member', async (operation) => {
  const response = await sendOperation(ownDesk.removedMember, operation, ownDesk);

  expect(response.body).toMatchObject({ status: 403, code: 'membership_removed' });
});

describe('a manager of another desk', () => {
  it.each(DESK_OPERATIONS)('gets 404 from $method $path', async (operation) => {
    const response = await sendOperation(ownDesk.manager, operation, otherDesk);

    expect(response.status).toBe(404);
    expect(await fetchCursors(otherDesk.manager)).toEqual(otherDesk.cursors);
  });

  it.each(RECORD_OPERATIONS)("gets 404 from $method $path with the other desk's record id", async (operation) => {
    const response = await sendOperation(ownDesk.manager, operation, { ...ownDesk, recordIds: otherDesk.recordIds });

    expect(response.body).toMatchObject({ status: 404, code: 'record_not_found' });
    expect(await fetchCursors(otherDesk.manager)).toEqual(otherDesk.cursors);
  });

  it.each(STRONG_REFERENCES)(
    "cannot refer to the other desk's record in $field of $method $path",
    async (operation) => {
      const { field } = operation;

      const response = await sendOperation(ownDesk.manager, operation, ownDesk, {
        [field]: otherDesk.references[field],
      });

      const expectedProblem =
        operation.operationId === 'startTravel' ? { code: 'visit_changed' } : { status: 422, field };
      expect(response.body).toMatchObject(expectedProblem);
      expect(await fetchCursors(ownDesk.manager)).toEqual(ownDesk.cursors);
    },
  );

  it.each(WEAK_REFERENCES)("stores null for the other desk's record in $field of $method $path", async (operation) => {
    const { field } = operation;
    const desk = await createPopulatedDesk(server);

    const response = await sendOperation(desk.manager, operation, desk, { [field]: otherDesk.references[field] });

    expect(response.body[field]).toBeNull();
  });

  it.each(RESOURCES)("lists none of the other desk's %s", async (resource) => {
    const records = await listRecords(ownDesk.manager, resource);

    expect(new Set(records.map((record) => record.deskId))).toEqual(new Set([ownDesk.manager.deskId]));
  });
});
