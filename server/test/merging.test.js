import { expect, it } from 'vitest';
import { createTicket, createVisit, getInstant, patchRecord, updateRecord } from './support/factories.js';
import { createTeam, setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

it('keeps an offline status change and a later priority change', async () => {
  const { technician, colleague } = await createTeam(server);
  const { id } = await createTicket(technician);
  await updateRecord(colleague, 'tickets', id, { priority: 'urgent', updatedAt: getInstant('10:00') });

  const { body } = await patchRecord(technician, 'tickets', id, { status: 'on_hold' });

  expect(body).toMatchObject({ status: 'on_hold', priority: 'urgent', supersededFields: [] });
});

it('lists the fields that lost, and stores the others', async () => {
  const { technician, colleague } = await createTeam(server);
  const { id } = await createTicket(technician);
  await updateRecord(colleague, 'tickets', id, { priority: 'urgent', updatedAt: getInstant('10:00') });

  const { body } = await patchRecord(technician, 'tickets', id, { priority: 'low', title: 'Printer jammed' });

  expect(body).toMatchObject({ priority: 'urgent', title: 'Printer jammed', supersededFields: ['priority'] });
});

it('gives a tie to the later arrival', async () => {
  const { technician, colleague } = await createTeam(server);
  const { id } = await createTicket(technician);
  await updateRecord(colleague, 'tickets', id, { priority: 'urgent' });

  expect((await updateRecord(technician, 'tickets', id, { priority: 'low' })).priority).toBe('low');
});

it('compares edit times as instants, whatever their offsets', async () => {
  const { technician } = await createTeam(server);
  const { id } = await createTicket(technician);
  await updateRecord(technician, 'tickets', id, { priority: 'urgent' });

  const ticket = await updateRecord(technician, 'tickets', id, {
    priority: 'low',
    updatedAt: '2027-01-12T10:30:00+02:00',
  });

  expect(ticket.priority).toBe('urgent');
});

it("clamps a future updatedAt to the server's time, so that it does not block later edits", async () => {
  const { technician, colleague } = await createTeam(server);
  const { id } = await createTicket(technician);
  await updateRecord(colleague, 'tickets', id, { priority: 'urgent', updatedAt: '2030-01-01T00:00:00Z' });
  server.clock.advance({ minutes: 1 });

  const ticket = await updateRecord(technician, 'tickets', id, { priority: 'low', updatedAt: getInstant('12:01') });

  expect(ticket).toMatchObject({ priority: 'low', updatedAt: '2027-01-12T12:01:00.000Z' });
});

it('supersedes an address together with its pin', async () => {
  const { manager, technician } = await createTeam(server);
  const { id } = await createVisit(technician);
  await updateRecord(manager, 'visits', id, { lat: 1, lng: 2, updatedAt: getInstant('10:00') });

  const { body } = await patchRecord(technician, 'visits', id, { address: '3 Mill Lane', lat: null, lng: null });

  expect(body).toMatchObject({ address: '12 Pier Road', lat: 1, lng: 2, supersededFields: ['address', 'lat', 'lng'] });
});

it('does not check the rules for a field that lost', async () => {
  const { manager, technician } = await createTeam(server);
  const { id } = await createTicket(technician);
  await updateRecord(manager, 'tickets', id, { status: 'closed', updatedAt: getInstant('10:00') });

  const { body } = await patchRecord(technician, 'tickets', id, { status: 'in_progress' });

  expect(body).toMatchObject({ status: 'closed', supersededFields: ['status'] });
});

it('records the time of an edit that repeats the stored value', async () => {
  const { technician, colleague } = await createTeam(server);
  const { id } = await createTicket(technician);
  await updateRecord(colleague, 'tickets', id, { priority: 'normal', updatedAt: getInstant('10:00') });

  expect((await updateRecord(technician, 'tickets', id, { priority: 'low' })).priority).toBe('normal');
});
