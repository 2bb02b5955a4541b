import { expect, it } from 'vitest';
import { pruneExpiredRows } from '../src/maintenance/pruning.js';
import { fetchRecord, listRecords } from './support/client.js';
import { runConcurrently, runSequentially } from './support/concurrency.js';
import { holdDeskLock } from './support/deskLock.js';
import { buildBody, createRecord, createTicket, getInstant, updateRecord, uploadImage } from './support/factories.js';
import { createTeam, setUpTestServer, signInMember } from './support/testServer.js';

const server = setUpTestServer();

const KEY_HEADER = { 'Idempotency-Key': 'operation-1' };

it('returns the first response for a repeated comment with 2 photos, and stores one', async () => {
  const { technician } = await createTeam(server);
  const { id: ticketId } = await createTicket(technician);
  const body = buildBody('comments', { ticketId, photoKeys: await runSequentially(2, () => uploadImage(technician)) });

  const [first, repeat] = await runSequentially(2, () => technician.post('comments', body, KEY_HEADER));

  expect([repeat.status, repeat.body]).toEqual([201, first.body]);
  expect(await listRecords(technician, 'comments')).toMatchObject([{ photoKeys: body.photoKeys }]);
});

it('applies concurrent repeats once', async () => {
  const { desk, technician } = await createTeam(server);
  const body = buildBody('tickets', { customerId: (await createRecord(technician, 'customers')).id });
  const lock = await holdDeskLock(server, desk.id);

  const pendingResponses = runConcurrently(3, () => technician.post('tickets', body, KEY_HEADER));
  await lock.waitForBlockedWrites(2);
  await lock.release();

  expect((await pendingResponses).map((response) => response.body.number)).toEqual([1, 1, 1]);
});

it('does not apply a repeated edit over a newer one', async () => {
  const { technician, colleague } = await createTeam(server);
  const { id } = await createTicket(technician);
  const body = { priority: 'low', updatedAt: getInstant('09:00') };
  await technician.patch(`tickets/${id}`, body, KEY_HEADER);
  await updateRecord(colleague, 'tickets', id, { priority: 'urgent' });

  await technician.patch(`tickets/${id}`, body, KEY_HEADER);

  expect((await fetchRecord(technician, 'tickets', id)).priority).toBe('urgent');
});

it('does not delete a restored customer when the deletion is repeated', async () => {
  const { technician, colleague } = await createTeam(server);
  const { id: customerId } = await createRecord(technician, 'customers');
  await technician.delete(`customers/${customerId}`, KEY_HEADER);
  await createTicket(colleague, { customerId });

  const repeat = await technician.delete(`customers/${customerId}`, KEY_HEADER);

  expect(repeat.status).toBe(204);
  expect(await listRecords(technician, 'customers')).toHaveLength(1);
});

it('does not store a refusal', async () => {
  const { technician } = await createTeam(server);
  const { id: ticketId } = await createTicket(technician, { status: 'closed' });
  const body = buildBody('comments', { ticketId });
  await technician.post('comments', body, KEY_HEADER);
  await updateRecord(technician, 'tickets', ticketId, { status: 'open' });

  expect((await technician.post('comments', body, KEY_HEADER)).status).toBe(201);
});

it("does not return one member's response to another", async () => {
  const { technician, colleague } = await createTeam(server);
  await technician.post('customers', buildBody('customers'), KEY_HEADER);

  const { body } = await colleague.post('customers', buildBody('customers', { name: 'Mill Bakery' }), KEY_HEADER);

  expect(body.name).toBe('Mill Bakery');
});

it('refuses a key that was used for another route', async () => {
  const { technician } = await createTeam(server);
  const { body: customer } = await technician.post('customers', buildBody('customers'), KEY_HEADER);

  expect((await technician.delete(`customers/${customer.id}`, KEY_HEADER)).body.code).toBe('idempotency_key_reused');
});

it.each([
  { days: 89, expectedStatus: 201 },
  { days: 91, expectedStatus: 409 },
])('returns $expectedStatus for a repeat after $days days of pruning', async ({ days, expectedStatus }) => {
  const { technician } = await createTeam(server);
  const body = buildBody('customers');
  await technician.post('customers', body, KEY_HEADER);
  server.clock.advance({ days });
  await pruneExpiredRows(server);

  const member = await signInMember(server, technician);

  expect((await member.post('customers', body, KEY_HEADER)).status).toBe(expectedStatus);
});

it('prunes more expired keys than one statement deletes', async () => {
  const { desk, technician } = await createTeam(server);
  await server.pool.query(
    `INSERT INTO idempotency_keys (desk_id, user_id, key, request_line, created_at)
     SELECT $1, $2, generate_series(1, 10001), 'GET /', '2026-01-01'`,
    [desk.id, technician.userId],
  );

  await pruneExpiredRows(server);

  expect((await server.pool.query('SELECT FROM idempotency_keys WHERE desk_id = $1', [desk.id])).rowCount).toBe(0);
});
