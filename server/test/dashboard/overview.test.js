import { expect } from 'vitest';
import { removeMember } from '../../src/admin/members.js';
import { createRecord, createTicket, createVisit } from '../support/factories.js';
import { createTeamTest } from '../support/teamTest.js';
import { setUpTestServer } from '../support/testServer.js';
import { openDashboard } from './browser.js';

const server = setUpTestServer();
const it = createTeamTest(server);

async function readOverview(manager) {
  const browser = await openDashboard(server, manager);
  return (await browser.get('/')).pageText;
}

function setTimeZone(desk, timeZone) {
  return server.pool.query('UPDATE desk_settings SET time_zone = $2 WHERE desk_id = $1', [desk.id, timeZone]);
}

it('lists only the set-up steps that remain', async ({ manager }) => {
  await createRecord(manager, 'customers');

  const pageText = await readOverview(manager);

  expect(pageText).toContain('2 of 6 steps done');
  expect(pageText).toContain('Connect a phone');
  expect(pageText).not.toContain('Bring in your customers');
});

it("counts today's visits by status", async ({ manager, technician }) => {
  await createVisit(manager);
  await createVisit(manager);
  await createVisit(technician, { status: 'completed' });
  await createVisit(technician, { status: 'on_site' });
  await createVisit(manager, { plannedStart: '2027-01-13T09:00:00.000Z', plannedEnd: '2027-01-13T10:00:00.000Z' });

  expect(await readOverview(manager)).toContain('2 scheduled 0 travelling 1 on site 1 completed 0 cancelled');
});

it("takes today from the desk's time zone", async ({ desk, manager }) => {
  await setTimeZone(desk, 'Pacific/Auckland');
  await createVisit(manager);

  expect(await readOverview(manager)).toMatch(/Wednesday, January 13, 2027 .* 0 scheduled/);
});

it("counts a removed member's ticket as unassigned", async ({ desk, manager, technician, colleague }) => {
  await createTicket(manager);
  await createTicket(manager, { assigneeId: technician.userId });
  await createTicket(manager, { assigneeId: colleague.userId });
  await createTicket(manager, { status: 'closed' });
  await removeMember(server, desk.id, colleague.email);

  expect(await readOverview(manager)).toContain('3 open tickets 2 unassigned tickets');
});

it('names the phones that have not synced for a day', async ({ manager, technician, colleague }) => {
  await technician.get('change-cursors');
  server.clock.advance({ minutes: 30 });
  await colleague.get('change-cursors');
  server.clock.advance({ days: 1, minutes: -30 });

  const pageText = await readOverview(manager);

  expect(pageText).toMatch(/1 phone not synced for a day .* Dana Ruiz Phone 1 day ago/);
  expect(pageText).not.toContain('Sam Okafor');
});
