import { describe, expect, it } from 'vitest';
import { removeMember } from '../src/admin/members.js';
import { fetchRecord, listRecords } from './support/client.js';
import {
  createRecord,
  createTicket,
  getInstant,
  patchRecord,
  postSignature,
  updateRecord,
} from './support/factories.js';
import { createTeam, setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

function saveDescription(client, ticket, description, time, seenDescription = '') {
  const changes = { description, baseValues: { description: seenDescription }, updatedAt: getInstant(time) };
  return updateRecord(client, 'tickets', ticket.id, changes);
}

async function createConflict() {
  const team = await createTeam(server);
  const ticket = await createTicket(team.manager);
  await saveDescription(team.manager, ticket, 'Ask for Pat', '09:00');
  await saveDescription(team.technician, ticket, 'Worn fuser', '10:00');
  const [conflict] = await listRecords(team.manager, 'conflicts');
  return { ...team, ticket, conflict };
}

it.each(['earlier', 'later'])(
  'keeps the earlier value for its author when the %s edit arrives first',
  async (order) => {
    const { manager, technician } = await createTeam(server);
    const ticket = await createTicket(manager);
    const saves = [
      () => saveDescription(manager, ticket, 'Ask for Pat', '09:00'),
      () => saveDescription(technician, ticket, 'Worn fuser', '10:00'),
    ];

    for (const save of order === 'earlier' ? saves : saves.reverse()) await save();

    expect(await listRecords(manager, 'conflicts')).toMatchObject([
      {
        resource: 'tickets',
        recordId: ticket.id,
        lostValues: { description: 'Ask for Pat' },
        replacedBy: technician.userId,
        replacedAt: getInstant('10:00'),
        record: { description: 'Worn fuser' },
      },
    ]);
  },
);

it("shows a conflict in no other member's list or cursor", async () => {
  const { technician } = await createConflict();

  expect(await listRecords(technician, 'conflicts')).toEqual([]);
  expect((await technician.get('change-cursors')).body.cursors.conflicts).toBeNull();
});

it('lets no other member dismiss a conflict', async () => {
  const { technician, conflict } = await createConflict();

  expect((await technician.delete(`conflicts/${conflict.id}`)).status).toBe(404);
});

it('lists a dismissed conflict as deleted', async () => {
  const { manager, conflict } = await createConflict();

  await manager.delete(`conflicts/${conflict.id}`);

  expect((await manager.get('conflicts')).body).toMatchObject({ items: [], deletedIds: [conflict.id] });
});

it('keeps only the last of successive offline edits that all lose', async () => {
  const { manager, technician } = await createTeam(server);
  const ticket = await createTicket(manager);
  await saveDescription(manager, ticket, 'Ask for Pat', '11:00');

  await saveDescription(technician, ticket, 'Worn', '09:00');
  await saveDescription(technician, ticket, 'Worn fuser', '09:05', 'Worn');

  expect(await listRecords(technician, 'conflicts')).toMatchObject([{ lostValues: { description: 'Worn fuser' } }]);
});

it('stores no conflict for an edit that is refused', async () => {
  const { manager, technician } = await createTeam(server);
  const ticket = await createTicket(manager);
  await saveDescription(manager, ticket, 'Ask for Pat', '09:00');
  await updateRecord(manager, 'tickets', ticket.id, { status: 'closed' });

  await patchRecord(technician, 'tickets', ticket.id, {
    description: 'Worn fuser',
    baseValues: { description: '' },
    updatedAt: getInstant('10:00'),
  });

  expect(await listRecords(manager, 'conflicts')).toEqual([]);
});

it('keeps a lost text that has half of a surrogate pair', async () => {
  const { manager, technician } = await createTeam(server);
  const ticket = await createTicket(manager);
  await saveDescription(manager, ticket, 'Ask for Pat', '10:00');

  await saveDescription(technician, ticket, 'Worn \ud83d', '09:00');

  expect(await listRecords(technician, 'conflicts')).toMatchObject([{ lostValues: { description: 'Worn \ud83d' } }]);
});

it('returns 400 for a base value that is an object', async () => {
  const { manager } = await createTeam(server);
  const ticket = await createTicket(manager);

  const response = await patchRecord(manager, 'tickets', ticket.id, {
    title: 'Jammed',
    baseValues: { title: { valueOf: 1 } },
  });

  expect(response.status).toBe(400);
});

it("keeps a new ticket's removed assignee for its author", async () => {
  const { desk, manager, colleague } = await createTeam(server);
  await removeMember(server, desk.id, colleague.email);

  await createTicket(manager, { assigneeId: colleague.userId });

  expect(await listRecords(manager, 'conflicts')).toMatchObject([{ lostValues: { assigneeId: colleague.userId } }]);
});

describe("after the server's clock is set back by 30 minutes", () => {
  it('replaces a value with the edit that was made on top of it', async () => {
    const { technician } = await createTeam(server);
    const ticket = await createTicket(technician);
    server.clock.advance({ minutes: 30 });
    await saveDescription(technician, ticket, 'Worn', '12:30');
    server.clock.advance({ minutes: -30 });

    const { description } = await saveDescription(technician, ticket, 'Worn fuser', '12:00', 'Worn');

    expect(description).toBe('Worn fuser');
  });

  it('replaces a saved filter with the one that is dated after it', async () => {
    const { technician } = await createTeam(server);
    server.clock.advance({ minutes: 30 });
    await createRecord(technician, 'saved-filters', { assignee: 'any', updatedAt: getInstant('12:30') });
    server.clock.advance({ minutes: -30 });

    const filter = await createRecord(technician, 'saved-filters', { assignee: 'me', updatedAt: getInstant('12:31') });

    expect(filter.assignee).toBe('me');
  });
});

describe('a signature', () => {
  it('does not become current when a later one exists', async () => {
    const { manager, technician } = await createTeam(server);
    const ticket = await createTicket(manager, { status: 'in_progress' });
    const { body: laterSignature } = await postSignature(manager, ticket, { signedAt: getInstant('11:00') });

    await postSignature(technician, ticket, { signedAt: getInstant('10:00'), reopen: true });

    expect((await fetchRecord(manager, 'tickets', ticket.id)).signatureId).toBe(laterSignature.id);
  });

  it("is dated no later than the server's time", async () => {
    const { technician } = await createTeam(server);
    const ticket = await createTicket(technician, { status: 'in_progress' });

    const { body } = await postSignature(technician, ticket, { signedAt: '2027-01-13T14:00:00.000Z' });

    expect(body.signedAt).toBe(getInstant('12:00'));
  });

  it('is no conflict for whoever set the status that the technician saw', async () => {
    const { manager, technician } = await createTeam(server);
    const ticket = await createTicket(manager, { status: 'in_progress' });

    await postSignature(technician, ticket, { baseValues: { status: 'in_progress' }, updatedAt: getInstant('10:00') });

    expect(await listRecords(manager, 'conflicts')).toEqual([]);
  });
});
