import { beforeAll, expect, it } from 'vitest';
import { createRecord, createTicket, createVisit, postSignature } from './support/factories.js';
import { createTeam, setUpTestServer } from './support/testServer.js';

// These statements bypass the API, to show that the database enforces the rules by itself.

const server = setUpTestServer();
let deskId;
let otherDeskId;

beforeAll(async () => {
  const { technician } = await createTeam(server);
  const ticket = await createTicket(technician, { status: 'in_progress' });
  await createTicket(technician);
  await createVisit(technician, { ticket, status: 'travelling' });
  await createVisit(technician, { customerId: ticket.customerId });
  for (const resource of ['tasks', 'comments', 'time-entries', 'costs']) {
    await createRecord(technician, resource, { ticketId: ticket.id });
  }
  await postSignature(technician, ticket);
  deskId = technician.deskId;
  otherDeskId = (await createTeam(server)).desk.id;
});

it.each([
  ['a repeated ticket number', 'UPDATE tickets SET number = 1'],
  ['an unknown ticket status', "UPDATE tickets SET status = 'done'"],
  ["another ticket's signature", 'UPDATE tickets SET signature_id = (SELECT id FROM signatures)'],
  ['a repeated changed_at', 'UPDATE tickets SET changed_at = now()'],
  ['two active visits of one technician', "UPDATE visits SET status = 'travelling', travel_started_at = now()"],
  ['a visit that ends at its start', 'UPDATE visits SET planned_end = planned_start'],
  ['an arrival before travel', "UPDATE visits SET arrived_at = '2000-01-01'"],
  ['mileage above 2000 km', 'UPDATE visits SET mileage_km = 2000.1'],
  ["a visit on another customer's ticket", 'UPDATE visits SET ticket_id = (SELECT id FROM tickets WHERE number = 2)'],
  ['a done task without done_at', 'UPDATE tasks SET done = true'],
  ['a comment without a parent', 'UPDATE comments SET ticket_id = NULL'],
  ['6 photos', 'UPDATE comments SET photo_keys = array_fill(gen_random_uuid(), ARRAY[6])'],
  ['a manual time entry of 0 minutes', 'UPDATE time_entries SET minutes = 0'],
  ['a quantity of 0', 'UPDATE costs SET quantity = 0'],
  ['a negative unit price', 'UPDATE costs SET unit_price = -1'],
  ['a changed signature', "UPDATE signatures SET signer_name = 'Someone'"],
  ['a deleted signature', 'DELETE FROM signatures'],
])('rejects %s', async (description, sql) => {
  await expect(server.pool.query(`${sql} WHERE desk_id = $1`, [deskId])).rejects.toMatchObject({
    code: expect.stringMatching(/^23/),
  });
});

it.each(['tickets', 'visits', 'tasks', 'comments', 'time_entries', 'costs'])(
  'rejects %s that refer to another desk',
  async (table) => {
    await expect(server.pool.query(`UPDATE ${table} SET desk_id = $1`, [otherDeskId])).rejects.toMatchObject({
      code: '23503',
    });
  },
);

it('includes desk_id in every foreign key between desk-owned tables', async () => {
  const { rows } = await server.pool.query(`
    SELECT conname FROM pg_constraint
    JOIN pg_attribute source ON source.attrelid = conrelid AND source.attname = 'desk_id'
    JOIN pg_attribute target ON target.attrelid = confrelid AND target.attname = 'desk_id'
    WHERE contype = 'f' AND NOT source.attnum = ANY (conkey)`);

  expect(rows).toEqual([]);
});
