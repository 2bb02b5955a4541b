import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { createClient, listRecords } from './support/client.js';
import {
  buildBody,
  createRecord,
  createTicket,
  postRecord,
  postSignature,
  uploadImage,
  WORK_SUMMARY,
} from './support/factories.js';
import { createTeam, NOW, setUpTestServer, startInstance } from './support/testServer.js';

const server = setUpTestServer();
const JSON_HEADER = { 'Content-Type': 'application/json' };
let manager;
let references;

beforeAll(async () => {
  ({ manager } = await createTeam(server));
  const { id: ticketId, customerId } = await createTicket(manager, { status: 'in_progress' });
  const imageKey = await uploadImage(manager);
  references = {
    contacts: { customerId },
    contracts: { customerId },
    tickets: { customerId },
    visits: { customerId },
    tasks: { ticketId },
    comments: { ticketId },
    'time-entries': { ticketId },
    costs: { ticketId },
    signatures: { ticketId, imageKey },
  };
});

it.each([
  ['customers', 'name', 'missing', undefined],
  ['customers', 'name', 'blank', ' \n'],
  ['customers', 'name', 'a number', 5],
  ['customers', 'name', 'text with U+0000', 'Har\0bor'],
  ['customers', 'notes', 'null', null],
  ['customers', 'id', 'not a UUID', '1'],
  ['customers', 'deskId', 'sent', randomUUID()],
  ['customers', 'updatedAt', 'without an offset', '2027-01-12T08:00:00'],
  ['customers', 'updatedAt', 'a leap second', '2026-12-31T23:59:60Z'],
  ['customers', 'createdAt', 'in year 0', '0000-01-01T00:00:00Z'],
  ['customers', 'createdAt', 'in hour 24', '2027-01-01T24:59:00+01:00'],
  ['customers', 'createdAt', 'in minute 60', '2027-01-01T23:60:00+00:01'],
  ['customers', 'createdAt', 'at an offset of 24 hours', '2027-01-01T10:00:00+24:00'],
  ['comments', 'createdAt', 'before 1900 in UTC', '1900-01-01T00:00:00+01:00'],
  ['visits', 'plannedEnd', 'after 2999 in UTC', '2999-12-31T23:30:00-01:00'],
  ['tasks', 'doneAt', 'in hour 24', '2027-01-01T24:59:00+01:00'],
  ['contacts', 'email', 'too long', 'x'.repeat(255)],
  ['contracts', 'startDate', '30 February', '2027-02-30'],
  ['contracts', 'includedHours', 'too large', 1e30],
  ['tickets', 'title', '2 characters', 'PC'],
  ['tickets', 'title', '201 characters', 'x'.repeat(201)],
  ['tickets', 'priority', 'unknown', 'critical'],
  ['tickets', 'number', 'sent', 7],
  ['visits', 'plannedStart', '30 February', '2027-02-30T09:00:00Z'],
  ['visits', 'lat', 'above 90', 91],
  ['comments', 'body', '5001 characters', 'x'.repeat(5001)],
  ['comments', 'authorId', 'sent', randomUUID()],
  ['comments', 'photoKeys', '6 keys', Array.from({ length: 6 }, () => randomUUID())],
  ['time-entries', 'minutes', '0', 0],
  ['time-entries', 'minutes', '1441', 1441],
  ['time-entries', 'minutes', 'a string', '30'],
  ['costs', 'quantity', 'zero', '0.000'],
  ['costs', 'quantity', 'a number', 3],
  ['costs', 'quantity', 'more than 3 decimals', '1.0001'],
  ['costs', 'unitPrice', 'negative', '-1'],
  ['costs', 'unitPrice', 'NaN', 'NaN'],
  ['signatures', 'signerName', 'empty', ''],
])('refuses %s whose %s is %s, and stores nothing', async (resource, field, description, value) => {
  const { body: cursorsBefore } = await manager.get('change-cursors');

  const response = await postRecord(manager, resource, { ...references[resource], [field]: value });

  expect(response.body).toMatchObject({ status: 400, code: 'validation_failed', errors: [{ field }] });
  expect((await manager.get('change-cursors')).body).toEqual(cursorsBefore);
});

it.each([
  ['start', '2027-01-01T24:59:00+01:00'],
  ['start', '1900-01-01T00:00:00+01:00'],
  ['minutes', 1e21],
])('refuses a work summary with a time entry whose %s is %s', async (field, value) => {
  const workSummary = { ...WORK_SUMMARY, timeEntries: [{ ...WORK_SUMMARY.timeEntries[0], [field]: value }] };

  const response = await postRecord(manager, 'signatures', { ...references.signatures, workSummary });

  expect(response.body).toMatchObject({ status: 400, errors: [{ field: `workSummary.timeEntries.0.${field}` }] });
});

it.each([
  ['comments', { createdAt: '2027-01-13T14:00:00Z' }, { createdAt: NOW }],
  ['tasks', { done: true, doneAt: '2027-01-13T14:00:00Z' }, { doneAt: NOW }],
])("stores the server's time in place of a future one in %s", async (resource, fields, expectedFields) => {
  expect(await createRecord(manager, resource, { ...references[resource], ...fields })).toMatchObject(expectedFields);
});

it('names the path of a nested field that has U+0000', async () => {
  const workSummary = { ...WORK_SUMMARY, tasks: [{ text: 'a\0' }] };

  const response = await postRecord(manager, 'signatures', { ...references.signatures, workSummary });

  expect(response.body.errors[0].field).toBe('workSummary.tasks.0.text');
});

it.each([
  ['/auth/start', 'email', 'a\0@example.com'],
  ['/desks/verify', 'deskIdentifier', 'a\0'],
])('refuses U+0000 in %s', async (path, field, value) => {
  expect((await manager.post(path, { [field]: value })).body).toMatchObject({ status: 400, errors: [{ field }] });
});

it.each([
  ['limit', '0'],
  ['limit', '2001'],
  ['limit', 'all'],
  ['updatedSince', 'yesterday'],
  ['updatedSince', '2027-01-01T24:59:00%2B01:00'],
  ['updatedSince', '%00'],
])('refuses the query %s=%s', async (field, value) => {
  expect((await manager.get(`tickets?${field}=${value}`)).body).toMatchObject({ status: 400, errors: [{ field }] });
});

it.each(['customers/1', 'customers/%00', 'customers/%E0%A4%A', '/desks/%E0%A4%A/link'])(
  'returns 400 for the path %s',
  async (path) => {
    expect((await manager.delete(path)).status).toBe(400);
  },
);

it.each(['{"name":', '[]', 'null', ''])('returns 400 for the body %j', async (body) => {
  expect((await manager.post('customers', body, JSON_HEADER)).status).toBe(400);
});

it('returns 400 for a field that is nested 100,000 levels deep', async () => {
  const nestedArray = `${'['.repeat(100_000)}${']'.repeat(100_000)}`;
  const body = JSON.stringify(buildBody('comments', { photoKeys: 'PLACEHOLDER' })).replace(
    '"PLACEHOLDER"',
    `[${nestedArray},${nestedArray}]`,
  );

  expect((await manager.post('comments', body, JSON_HEADER)).status).toBe(400);
});

it('returns 400 for a body that is not valid gzip', async () => {
  expect((await manager.post('customers', '{}', { ...JSON_HEADER, 'Content-Encoding': 'gzip' })).status).toBe(400);
});

it('returns 413 for a body over 1 MB', async () => {
  const response = await postRecord(manager, 'customers', { notes: 'x'.repeat(1024 * 1024) });

  expect(response.body).toMatchObject({ status: 413, code: 'payload_too_large' });
});

it('returns 415 for a form body', async () => {
  expect((await manager.post('customers', 'name=Harbor')).body).toMatchObject({
    status: 415,
    code: 'unsupported_media_type',
  });
});

it('returns 405 for a method that the path does not have', async () => {
  expect((await manager.delete(`tickets/${references.tasks.ticketId}`)).body.code).toBe('method_not_allowed');
});

it.each(['/ME', '/Desks/verify', '/unknown'])('returns 404 for %s', async (path) => {
  expect((await createClient(server).get(path)).body.code).toBe('route_not_found');
});

it('stores text that is cut inside a surrogate pair, in a summary too', async () => {
  const ticket = await createTicket(manager, { title: 'Fix \ud83d', status: 'in_progress' });
  await postSignature(manager, ticket, { workSummary: { ...WORK_SUMMARY, ticketTitle: 'Fix \ud83d' } });

  expect(ticket.title).toBe('Fix \ufffd');
  expect(await listRecords(manager, 'signatures')).toMatchObject([{ workSummary: { ticketTitle: 'Fix \ud83d' } }]);
});

it('returns an instant with an offset and microseconds as UTC with milliseconds', async () => {
  const customer = await createRecord(manager, 'customers', { createdAt: '2027-01-12T08:00:00.123999+23:00' });

  expect(customer.createdAt).toBe('2027-01-11T09:00:00.123Z');
});

describe('response headers', () => {
  it('carry the server time and forbid caching, on errors too', async () => {
    expect((await createClient(server).get('/me')).headers).toMatchObject({
      'server-time': NOW,
      'cache-control': 'no-store',
    });
  });

  it.each([
    ['https://desk.example.com', 'https://desk.example.com'],
    ['https://other.example.com', undefined],
  ])('allow the origin %s only if it is in CORS_ORIGINS', async (origin, expectedOrigin) => {
    const instance = await startInstance(server, { CORS_ORIGINS: ['https://desk.example.com'] });
    onTestFinished(instance.stop);

    const { headers } = await createClient(instance).send('get', '/health', { headers: { Origin: origin } });

    expect(headers['access-control-allow-origin']).toBe(expectedOrigin);
  });
});
