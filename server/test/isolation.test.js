import { randomUUID } from 'node:crypto';
import { RESOURCES } from '@waydesk/domain';
import { beforeAll, describe, expect, it } from 'vitest';
import { removeMember } from '../src/admin/members.js';
import { createClient, listRecords } from './support/client.js';
import {
  buildBody,
  buildImage,
  buildVisitActionBody,
  createRecord,
  createTicket,
  createVisit,
  getInstant,
  postSignature,
  uploadImage,
} from './support/factories.js';
import { OPERATIONS, resolveReference } from './support/openapi.js';
import { createTeam, setUpTestServer } from './support/testServer.js';

// Every case below is derived from openapi.yaml, so a new route or reference field is covered without a new test.

const PUBLIC_OPERATIONS = OPERATIONS.filter((operation) => operation.security?.length === 0);
const PRIVATE_OPERATIONS = OPERATIONS.filter((operation) => !PUBLIC_OPERATIONS.includes(operation));
const DESK_OPERATIONS = OPERATIONS.filter(({ path }) => /^\/(desks\/\{deskId\}|media)/.test(path));
const RECORD_OPERATIONS = DESK_OPERATIONS.filter(({ path }) => path.includes('{id}'));
const REFERENCES = DESK_OPERATIONS.flatMap((operation) =>
  listReferenceFields(operation).map((field) => ({ ...operation, field })),
);

const server = setUpTestServer();
let ownDesk;
let otherDesk;

beforeAll(async () => {
  ownDesk = await createPopulatedDesk();
  otherDesk = await createPopulatedDesk();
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

  it.each(REFERENCES)("cannot refer to the other desk's record in $field of $method $path", async (operation) => {
    const { field } = operation;

    const response = await sendOperation(ownDesk.manager, operation, ownDesk, { [field]: otherDesk.references[field] });

    const expectedProblem =
      operation.operationId === 'startTravel' ? { code: 'visit_changed' } : { status: 422, field };
    expect(response.body).toMatchObject(expectedProblem);
    expect(await fetchCursors(ownDesk.manager)).toEqual(ownDesk.cursors);
  });

  it.each(RESOURCES)("lists none of the other desk's %s", async (resource) => {
    const records = await listRecords(ownDesk.manager, resource);

    expect(new Set(records.map((record) => record.deskId))).toEqual(new Set([ownDesk.manager.deskId]));
  });
});

async function createPopulatedDesk() {
  const { desk, manager, colleague } = await createTeam(server);
  await removeMember(server, desk.id, colleague.email);
  const ticket = await createTicket(manager, { status: 'in_progress' });
  const { id: ticketId, customerId } = ticket;
  const visit = await createVisit(manager, { ticket });
  const imageKey = await uploadImage(manager);
  await postSignature(manager, await createTicket(manager, { status: 'in_progress' }));
  await createRecord(manager, 'saved-filters');

  const recordIds = { members: manager.userId, customers: customerId, tickets: ticketId, visits: visit.id };
  for (const resource of ['contacts', 'contracts']) {
    recordIds[resource] = (await createRecord(manager, resource, { customerId })).id;
  }
  for (const resource of ['tasks', 'comments', 'time-entries', 'costs']) {
    recordIds[resource] = (await createRecord(manager, resource, { ticketId })).id;
  }

  const { userId } = manager;
  const references = {
    customerId,
    ticketId,
    visitId: visit.id,
    assigneeId: userId,
    technicianId: userId,
    imageKey,
    photoKeys: [imageKey],
  };
  return { manager, removedMember: colleague, recordIds, references, cursors: await fetchCursors(manager) };
}

/** Sends a valid request for `operation` that names the records of `desk`. */
async function sendOperation(client, operation, desk, fields = {}) {
  const { deskId } = desk.manager;
  const [, , , resource, , action] = operation.path.split('/');
  const path = operation.path
    .replace('{deskId}', deskId)
    .replace('{id}', desk.recordIds[resource])
    .replace('{key}', desk.references.imageKey);

  if (operation.operationId === 'uploadMedia') {
    return client.send('post', path, {
      fields: { deskId, id: randomUUID() },
      file: await buildImage().png().toBuffer(),
    });
  }
  if (action) return client.post(path, { ...buildVisitActionBody(action), ...fields });
  if (operation.method === 'patch') return client.patch(path, { updatedAt: getInstant('11:00'), ...fields });
  if (operation.method !== 'post') return client.send(operation.method, path);

  const requiredFields = listReferenceFields(operation).filter((field) =>
    getBodySchema(operation).required.includes(field),
  );
  const references = Object.fromEntries(requiredFields.map((field) => [field, desk.references[field]]));
  return client.post(path, buildBody(resource, { ...references, ...fields }));
}

function getBodySchema(operation) {
  return resolveReference(operation.requestBody?.content['application/json']?.schema);
}

function listReferenceFields(operation) {
  const newIdFields = ['id', 'timeEntryId'];
  return Object.entries(getBodySchema(operation)?.properties ?? {})
    .filter(([field, schema]) => /\/(Nullable)?Id$/.test((schema.items ?? schema).$ref) && !newIdFields.includes(field))
    .map(([field]) => field);
}

async function fetchCursors(client) {
  const response = await client.get('change-cursors');
  return response.body;
}
