import { describe, expect } from 'vitest';
import { listRecords } from './support/client.js';
import { createTicket, createVisit, getInstant, postVisitAction, updateRecord } from './support/factories.js';
import { createTeamTest } from './support/teamTest.js';
import { setUpTestServer } from './support/testServer.js';

const it = createTeamTest(setUpTestServer());

describe('an arrival at 09:00', () => {
  async function arrive(technician, ticket) {
    const visit = await createVisit(technician, { ticket, status: 'travelling' });
    return (await postVisitAction(technician, visit, 'arrive')).body;
  }

  function saveStatus(client, ticket, status, time) {
    const edit = { status, baseValues: { status: ticket.status }, updatedAt: getInstant(time) };
    return updateRecord(client, 'tickets', ticket.id, edit);
  }

  it.for([undefined, 'open'])('returns a ticket of status %s in progress', async (status, { technician }) => {
    const { relatedRecords } = await arrive(technician, await createTicket(technician, { status }));

    expect(relatedRecords.tickets).toMatchObject([{ status: 'in_progress' }]);
  });

  it.for(['on_hold', 'resolved', 'closed'])('is accepted, and keeps the status %s', async (status, { technician }) => {
    const visit = await arrive(technician, await createTicket(technician, { status }));

    expect(visit.status).toBe('on_site');
    expect(await listRecords(technician, 'tickets')).toMatchObject([{ status }]);
  });

  it('keeps a status that a colleague saved at 09:30, without a conflict', async ({ manager, technician }) => {
    const ticket = await createTicket(manager);
    await saveStatus(manager, ticket, 'open', '09:30');

    await arrive(technician, ticket);

    expect(await listRecords(manager, 'tickets')).toMatchObject([{ status: 'open' }]);
    expect(await listRecords(technician, 'conflicts')).toEqual([]);
  });

  it('replaces a status that a colleague saved at 08:45, without a conflict', async ({ manager, technician }) => {
    const ticket = await createTicket(manager);
    await saveStatus(manager, ticket, 'open', '08:45');

    await arrive(technician, ticket);

    expect(await listRecords(manager, 'tickets')).toMatchObject([{ status: 'in_progress' }]);
    expect(await listRecords(manager, 'conflicts')).toEqual([]);
  });

  it.for(['08:45', '09:30'])(
    'yields to a status of %s that is delivered after it, without a conflict',
    async (time, { manager, technician, colleague }) => {
      const ticket = await createTicket(manager, { status: 'open' });
      await arrive(technician, ticket);

      await saveStatus(colleague, ticket, 'on_hold', time);

      expect(await listRecords(manager, 'tickets')).toMatchObject([{ status: 'on_hold' }]);
      for (const client of [manager, technician, colleague]) expect(await listRecords(client, 'conflicts')).toEqual([]);
    },
  );
});
