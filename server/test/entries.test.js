import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { runSequentially } from './support/concurrency.js';
import {
  createRecord,
  createTicket,
  createVisit,
  patchRecord,
  postRecord,
  updateRecord,
  uploadImage,
} from './support/factories.js';
import { createTeam, setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

async function createTicketEntry(member, resource, fields) {
  const { id: ticketId } = await createTicket(member);
  return createRecord(member, resource, { ticketId, ...fields });
}

it.each([
  ['comments', 'authorId'],
  ['time-entries', 'userId'],
  ['costs', 'userId'],
])('sets the author of %s from the token', async (resource, field) => {
  const { technician } = await createTeam(server);

  expect((await createTicketEntry(technician, resource))[field]).toBe(technician.userId);
});

it.each(['comments', 'time-entries', 'costs'])('refuses %s with neither a ticket nor a visit', async (resource) => {
  const { technician } = await createTeam(server);

  expect((await postRecord(technician, resource)).body).toMatchObject({ status: 400, errors: [{ field: 'ticketId' }] });
});

it("takes an entry's ticket from its visit, not from the body", async () => {
  const { technician } = await createTeam(server);
  const { id: visitId } = await createVisit(technician);

  expect((await createTicketEntry(technician, 'costs', { visitId })).ticketId).toBeNull();
});

it('refuses an entry for a deleted visit', async () => {
  const { technician } = await createTeam(server);
  const { id: visitId } = await createVisit(technician);
  await technician.delete(`visits/${visitId}`);

  expect((await postRecord(technician, 'costs', { visitId })).body).toMatchObject({
    code: 'reference_not_found',
    field: 'visitId',
  });
});

describe('a comment', () => {
  it('is internal by default', async () => {
    const { technician } = await createTeam(server);

    expect((await createTicketEntry(technician, 'comments')).internal).toBe(true);
  });

  it('keeps its photos in order', async () => {
    const { technician } = await createTeam(server);
    const photoKeys = await runSequentially(5, () => uploadImage(technician));

    expect((await createTicketEntry(technician, 'comments', { photoKeys })).photoKeys).toEqual(photoKeys);
  });

  it('is refused until all its photos exist', async () => {
    const { technician } = await createTeam(server);
    const { id: ticketId } = await createTicket(technician);

    const response = await postRecord(technician, 'comments', {
      ticketId,
      photoKeys: [await uploadImage(technician), randomUUID()],
    });

    expect(response.body).toMatchObject({ status: 422, code: 'reference_not_found', field: 'photoKeys' });
  });

  it('cannot be changed or deleted', async () => {
    const { manager } = await createTeam(server);
    const { id } = await createTicketEntry(manager, 'comments');

    const responses = [
      await patchRecord(manager, 'comments', id, { body: 'x' }),
      await manager.delete(`comments/${id}`),
    ];

    expect(responses.map(({ body }) => body.code)).toEqual(['route_not_found', 'route_not_found']);
  });
});

describe('a time entry', () => {
  it('cannot be changed or deleted by another technician', async () => {
    const { technician, colleague } = await createTeam(server);
    const { id } = await createTicketEntry(technician, 'time-entries');

    const responses = [
      await patchRecord(colleague, 'time-entries', id, { minutes: 5 }),
      await colleague.delete(`time-entries/${id}`),
    ];

    expect(responses.map(({ body }) => body.code)).toEqual(['not_own_record', 'not_own_record']);
  });

  it('can be changed by a manager, and keeps its owner', async () => {
    const { manager, technician } = await createTeam(server);
    const { id } = await createTicketEntry(technician, 'time-entries');

    expect(await updateRecord(manager, 'time-entries', id, { minutes: 5 })).toMatchObject({
      minutes: 5,
      userId: technician.userId,
    });
  });
});

describe('a cost', () => {
  it.each([
    ['3', '12.50', '37.50'],
    ['0.5', '2.01', '1.01'],
    ['1', '0', '0.00'],
    ['0.001', '4.9999', '0.00'],
    ['999999.999', '999999999.9999', '999999998999900.00'],
  ])('totals %s x %s as %s', async (quantity, unitPrice, total) => {
    const { technician } = await createTeam(server);

    expect(await createTicketEntry(technician, 'costs', { quantity, unitPrice })).toMatchObject({
      quantity,
      unitPrice,
      total,
    });
  });

  it('is totalled again after an edit', async () => {
    const { technician } = await createTeam(server);
    const { id } = await createTicketEntry(technician, 'costs');

    expect((await updateRecord(technician, 'costs', id, { quantity: '1.5', unitPrice: '12.50' })).total).toBe('18.75');
  });
});
