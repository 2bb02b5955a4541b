import { expect, it } from 'vitest';
import { fetchRecord, listRecords } from './support/client.js';
import { countStatuses, runConcurrently } from './support/concurrency.js';
import { holdDeskLock } from './support/deskLock.js';
import {
  createRecord,
  createTicket,
  getInstant,
  patchRecord,
  postRecord,
  postSignature,
  updateRecord,
  uploadImage,
  WORK_SUMMARY,
} from './support/factories.js';
import { createTeam, setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

async function createSignedTicket(member, fields) {
  const ticket = await createTicket(member, { status: 'in_progress' });
  const { body: signature } = await postSignature(member, ticket, fields);
  return { ticket, signature };
}

it.each(['in_progress', 'on_hold'])('resolves a ticket that is %s', async (status) => {
  const { technician } = await createTeam(server);

  const { body } = await postSignature(technician, await createTicket(technician, { status }));

  expect(body).toMatchObject({
    userId: technician.userId,
    relatedRecords: { tickets: [{ status: 'resolved', signatureId: body.id }] },
  });
});

it.each(['new', 'open', 'resolved', 'closed'])('refuses a ticket that is %s', async (status) => {
  const { technician } = await createTeam(server);

  const { body } = await postSignature(technician, await createTicket(technician, { status }));

  expect(body).toMatchObject({ status: 409, code: 'ticket_not_signable', ticketStatus: status });
});

it('signs a ticket that was closed elsewhere when reopen is true', async () => {
  const { manager, technician } = await createTeam(server);

  const { body } = await postSignature(technician, await createTicket(manager, { status: 'closed' }), { reopen: true });

  expect(body.relatedRecords.tickets).toMatchObject([{ status: 'resolved', signatureId: body.id }]);
});

it('stores one sign-off when two members sign at once', async () => {
  const { desk, technician, colleague } = await createTeam(server);
  const ticket = await createTicket(technician, { status: 'in_progress' });
  const signers = [technician, colleague];
  const imageKey = await uploadImage(technician);
  const lock = await holdDeskLock(server, desk.id);

  const pendingResponses = runConcurrently(2, (index) =>
    postRecord(signers[index], 'signatures', { ticketId: ticket.id, imageKey }),
  );
  await lock.waitForBlockedWrites(2);
  await lock.release();

  expect(countStatuses(await pendingResponses)).toEqual({ 201: 1, 409: 1 });
  expect(await listRecords(technician, 'signatures')).toHaveLength(1);
});

it('keeps the signed summary when a cost is edited afterwards', async () => {
  const { technician } = await createTeam(server);
  const ticket = await createTicket(technician, { status: 'in_progress' });
  const cost = await createRecord(technician, 'costs', { ticketId: ticket.id });
  await postSignature(technician, ticket);

  await updateRecord(technician, 'costs', cost.id, { quantity: '9', unitPrice: '12.50' });

  const [signature] = await listRecords(technician, 'signatures');
  expect(signature.workSummary).toEqual(WORK_SUMMARY);
});

it('keeps the earlier signature after a reopen, and points the ticket at the new one', async () => {
  const { technician } = await createTeam(server);
  const { ticket, signature: first } = await createSignedTicket(technician);

  const { body: second } = await postSignature(technician, ticket, { reopen: true });

  expect(await listRecords(technician, 'signatures')).toMatchObject([{ id: first.id }, { id: second.id }]);
  expect((await fetchRecord(technician, 'tickets', ticket.id)).signatureId).toBe(second.id);
});

it('supersedes a status edit that was made before the sign-off', async () => {
  const { technician, colleague } = await createTeam(server);
  const { ticket } = await createSignedTicket(technician, { updatedAt: getInstant('10:00') });

  const { body } = await patchRecord(colleague, 'tickets', ticket.id, { status: 'open' });

  expect(body).toMatchObject({ status: 'resolved', supersededFields: ['status'] });
});

it('does not supersede a later close when signedAt comes from a fast clock', async () => {
  const { technician } = await createTeam(server);
  const { ticket } = await createSignedTicket(technician, { signedAt: getInstant('15:00') });

  expect((await updateRecord(technician, 'tickets', ticket.id, { status: 'closed' })).status).toBe('closed');
});

it('has no route that changes or deletes a signature', async () => {
  const { manager } = await createTeam(server);
  const { signature } = await createSignedTicket(manager);

  const responses = [
    await patchRecord(manager, 'signatures', signature.id, { signerName: 'Someone' }),
    await manager.delete(`signatures/${signature.id}`),
  ];

  expect(responses.map(({ body }) => body.code)).toEqual(['route_not_found', 'route_not_found']);
});

it('does not replace a signature when its id is posted again', async () => {
  const { technician } = await createTeam(server);
  const { ticket, signature } = await createSignedTicket(technician);

  const { body } = await postSignature(technician, ticket, { id: signature.id, signerName: 'Someone', reopen: true });

  expect(body.code).toBe('duplicate_id');
  expect(await listRecords(technician, 'signatures')).toMatchObject([{ signerName: 'Pat Kim' }]);
});
