import { describe, expect } from 'vitest';
import { removeMember } from '../src/admin/members.js';
import { runConcurrently } from './support/concurrency.js';
import {
  createRecord,
  createTicket,
  createVisit,
  getInstant,
  patchRecord,
  postRecord,
  updateRecord,
} from './support/factories.js';
import { createTeamTest } from './support/teamTest.js';
import { createTeam, setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();
const it = createTeamTest(server);

describe('a new ticket', () => {
  it('gets number 1 and status new in each desk', async () => {
    await createTicket((await createTeam(server)).technician);
    const { technician } = await createTeam(server);

    expect(await createTicket(technician, { priority: 'high' })).toMatchObject({
      number: 1,
      status: 'new',
      priority: 'high',
    });
  });

  it('gets a distinct number from 1 to 20 when 2 users create 20 at once', async ({ technician, colleague }) => {
    const { id: customerId } = await createRecord(technician, 'customers');

    const tickets = await runConcurrently(20, (index) =>
      createTicket(index % 2 ? technician : colleague, { customerId }),
    );

    const numbers = tickets.map((ticket) => ticket.number).sort((left, right) => left - right);
    expect(numbers).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16, 17, 18, 19, 20]);
  });

  it('leaves no gap in the numbers when its id is a duplicate', async ({ technician }) => {
    const { id, customerId } = await createTicket(technician);

    const duplicate = await postRecord(technician, 'tickets', { id, customerId });

    expect(duplicate.body).toMatchObject({ status: 409, code: 'duplicate_id' });
    expect((await createTicket(technician)).number).toBe(2);
  });

  it('is stored unassigned when its assignee has been removed', async ({ desk, manager, technician }) => {
    await removeMember(server, desk.id, technician.email);

    expect((await createTicket(manager, { assigneeId: technician.userId })).assigneeId).toBeNull();
  });
});

describe('a ticket update', () => {
  it('returns 409 for resolved to in_progress', async ({ technician }) => {
    const { id } = await createTicket(technician, { status: 'resolved' });

    const response = await patchRecord(technician, 'tickets', id, { status: 'in_progress' });

    expect(response.body).toMatchObject({
      code: 'invalid_ticket_transition',
      fromStatus: 'resolved',
      toStatus: 'in_progress',
    });
  });

  it('cannot change the customer', async ({ technician }) => {
    const { id } = await createTicket(technician);
    const { id: customerId } = await createRecord(technician, 'customers');

    expect((await patchRecord(technician, 'tickets', id, { customerId })).body.errors[0].field).toBe('customerId');
  });

  it('cannot assign a removed member', async ({ desk, manager, technician }) => {
    const { id } = await createTicket(manager);
    await removeMember(server, desk.id, technician.email);

    const response = await patchRecord(manager, 'tickets', id, { assigneeId: technician.userId });

    expect(response.body).toMatchObject({ code: 'reference_not_found', field: 'assigneeId' });
  });
});

describe('a closed ticket', () => {
  it.each([{ priority: 'high' }, { status: 'in_progress' }])('refuses %o', async (changes) => {
    const { technician } = await createTeam(server);
    const { id } = await createTicket(technician, { status: 'closed' });

    expect((await patchRecord(technician, 'tickets', id, changes)).body).toMatchObject({
      status: 409,
      code: 'ticket_closed',
    });
  });

  it.each(['open', 'closed'])('accepts status %s', async (status) => {
    const { technician } = await createTeam(server);
    const { id } = await createTicket(technician, { status: 'closed' });

    expect((await updateRecord(technician, 'tickets', id, { status })).status).toBe(status);
  });

  it.each(['tasks', 'comments', 'time-entries', 'costs'])('refuses new %s', async (resource) => {
    const { technician } = await createTeam(server);
    const { id: ticketId } = await createTicket(technician, { status: 'closed' });

    expect((await postRecord(technician, resource, { ticketId })).body.code).toBe('ticket_closed');
  });

  it.each([
    ['tasks', { done: true }],
    ['time-entries', { minutes: 5 }],
    ['costs', { description: 'Drum' }],
  ])('refuses changing and deleting its %s', async (resource, changes) => {
    const { technician } = await createTeam(server);
    const { id: ticketId } = await createTicket(technician);
    const { id } = await createRecord(technician, resource, { ticketId });
    await updateRecord(technician, 'tickets', ticketId, { status: 'closed' });

    const responses = [
      await patchRecord(technician, resource, id, changes),
      await technician.delete(`${resource}/${id}`),
    ];

    expect(responses.map(({ body }) => body.code)).toEqual(['ticket_closed', 'ticket_closed']);
  });

  it.each(['comments', 'time-entries', 'costs'])("accepts a visit's %s", async (resource) => {
    const { technician } = await createTeam(server);
    const ticket = await createTicket(technician);
    const { id: visitId } = await createVisit(technician, { ticket });
    await updateRecord(technician, 'tickets', ticket.id, { status: 'closed' });

    expect(await createRecord(technician, resource, { visitId })).toMatchObject({ visitId, ticketId: ticket.id });
  });
});

describe('ticket activity', () => {
  it.each(['tasks', 'comments', 'time-entries', 'costs'])(
    "raises the ticket's updatedAt for new %s",
    async (resource) => {
      const { technician } = await createTeam(server);
      const { id: ticketId } = await createTicket(technician);

      const { body } = await postRecord(technician, resource, { ticketId, updatedAt: getInstant('11:00') });

      expect(body.relatedRecords).toMatchObject({ tickets: [{ id: ticketId, updatedAt: '2027-01-12T11:00:00.000Z' }] });
    },
  );

  it('does not supersede an earlier edit of the ticket', async ({ technician }) => {
    const { id: ticketId } = await createTicket(technician);
    await createRecord(technician, 'comments', { ticketId, updatedAt: getInstant('11:00') });

    const { body } = await patchRecord(technician, 'tickets', ticketId, { priority: 'high' });

    expect(body).toMatchObject({ priority: 'high', supersededFields: [], updatedAt: '2027-01-12T11:00:00.000Z' });
  });
});

describe('a task', () => {
  it('takes the edit time as doneAt when none is sent', async ({ technician }) => {
    const { id } = await createRecord(technician, 'tasks', { ticketId: (await createTicket(technician)).id });

    expect((await updateRecord(technician, 'tasks', id, { done: true })).doneAt).toBe('2027-01-12T09:00:00.000Z');
  });

  it('loses doneAt when it is unticked', async ({ technician }) => {
    const { id } = await createRecord(technician, 'tasks', {
      ticketId: (await createTicket(technician)).id,
      done: true,
    });

    expect(await updateRecord(technician, 'tasks', id, { done: false })).toMatchObject({ done: false, doneAt: null });
  });
});
