import { describe, expect } from 'vitest';
import { addMember, removeMember } from '../../src/admin/members.js';
import { fetchRecord, listRecords } from '../support/client.js';
import { createTicket, createVisit } from '../support/factories.js';
import { startInbox } from '../support/inbox.js';
import { createPlan } from '../support/plans.js';
import { createTeamTest } from '../support/teamTest.js';
import { createTeam, generateEmail, setUpTestServer, startLimitedInstance } from '../support/testServer.js';
import { openDashboard } from './browser.js';

const server = setUpTestServer();
const it = createTeamTest(server).extend({
  browser: async ({ manager }, provide) => provide(await openDashboard(server, manager)),
});

function promoteMember({ deskId, email }) {
  return addMember(server, deskId, { email, name: 'Dana Ruiz', role: 'manager' });
}

describe('the list', () => {
  it('counts a member as invited until their phone syncs', async ({ browser, technician }) => {
    await technician.get('change-cursors');

    expect((await browser.get('/team')).pageText).toContain('2 members and 1 invitation');
  });

  it('escapes names', async ({ browser, desk }) => {
    await addMember(server, desk.id, { email: generateEmail(), name: '<b>"Ana"</b>', role: 'technician' });

    const page = await browser.get('/team');

    expect(page.text).toContain('aria-label="Manage &lt;b&gt;&quot;Ana&quot;&lt;/b&gt;"');
    expect(page.text).not.toContain('<b>');
  });
});

describe('inviting', () => {
  it('adds and mails several people', async ({ browser, desk, technician }) => {
    const [firstEmail, secondEmail] = [generateEmail(), generateEmail()];

    const page = await browser.post('/team/invite', {
      people: `Ana Ribeiro, ${firstEmail}\nJon Mar <${secondEmail}>`,
      role: 'technician',
    });

    expect(page.pageText).toContain('2 invitations sent.');
    expect((await server.inbox.takeMail(firstEmail)).text).toContain(desk.identifier);
    expect((await server.inbox.takeMail(secondEmail)).text).toContain(desk.identifier);
    expect(await listRecords(technician, 'members')).toContainEqual(
      expect.objectContaining({ email: secondEmail, displayName: 'Jon Mar', role: 'technician' }),
    );
  });

  it('names a bad line, keeps the text and adds nobody', async ({ browser, manager }) => {
    const page = await browser.post('/team/invite', { people: 'ana@example.com\njon@example', role: 'technician' });

    expect(page.status).toBe(422);
    expect(page.pageText).toContain("ana@example.com jon@example “jon@example” isn't a valid email address");
    expect(await listRecords(manager, 'members')).toHaveLength(3);
  });

  it('refuses more than 50 people', async ({ browser }) => {
    const people = Array.from({ length: 51 }, generateEmail).join('\n');

    expect((await browser.post('/team/invite', { people, role: 'technician' })).pageText).toContain('up to 50 people');
  });

  it('leaves a current member unchanged', async ({ browser, manager }) => {
    const page = await browser.post('/team/invite', { people: `Other Name, ${manager.email}`, role: 'technician' });

    expect(page.pageText).toContain('1 person was already on the team');
    expect(await fetchRecord(manager, 'members', manager.userId)).toMatchObject({
      displayName: 'Morgan Lee',
      role: 'manager',
    });
  });

  it('restores a removed manager with the chosen role', async ({ browser, desk, technician }) => {
    await promoteMember(technician);
    await removeMember(server, desk.id, technician.email);

    await browser.post('/team/invite', { people: technician.email, role: 'technician' });

    expect(await fetchRecord(technician, 'members', technician.userId)).toMatchObject({
      role: 'technician',
      removedAt: null,
    });
  });

  it('keeps the member and warns when the mail fails', async ({ manager }) => {
    const stoppedInbox = await startInbox();
    await stoppedInbox.stop();
    const { url } = await startLimitedInstance(server, {}, { SMTP_URL: stoppedInbox.url });
    const browser = await openDashboard({ ...server, url }, manager);

    const page = await browser.post('/team/invite', { people: `Jon Mar, ${generateEmail()}`, role: 'technician' });

    expect(page.pageText).toContain("Jon Mar is on the team, but the email couldn't be sent");
    expect(await listRecords(manager, 'members')).toHaveLength(4);
  });

  it('resends an invitation', async ({ browser, desk, technician }) => {
    await browser.post(`/team/${technician.userId}/resend`);

    expect((await server.inbox.takeMail(technician.email)).text).toContain(desk.identifier);
  });

  it('resends nothing to a removed member', async ({ browser, desk, technician }) => {
    await removeMember(server, desk.id, technician.email);

    expect((await browser.post(`/team/${technician.userId}/resend`)).pageText).toContain('Restore them first');
  });
});

describe('changing a member', () => {
  it('syncs a new name', async ({ browser, technician }) => {
    await browser.post(`/team/${technician.userId}/name`, { displayName: ' Dana  Ruiz-Soto ' });

    expect((await fetchRecord(technician, 'members', technician.userId)).displayName).toBe('Dana Ruiz-Soto');
  });

  it('does not rename an account that another desk shares', async ({ browser, technician }) => {
    await promoteMember({ deskId: (await createTeam(server)).desk.id, email: technician.email });

    await browser.post(`/team/${technician.userId}/name`, { displayName: 'Other Name' });

    expect((await technician.get('/me')).body.user.displayName).toBe('Dana Ruiz');
  });

  it('refuses an empty name', async ({ browser, technician }) => {
    const page = await browser.post(`/team/${technician.userId}/name`, { displayName: ' ' });

    expect([page.status, page.pageText]).toEqual([422, expect.stringContaining('Enter a name')]);
  });

  it('syncs a new role', async ({ browser, technician }) => {
    const page = await browser.post(`/team/${technician.userId}/role`, { role: 'manager' });

    expect(page.pageText).toContain('Dana Ruiz is now a manager.');
    expect((await fetchRecord(technician, 'members', technician.userId)).role).toBe('manager');
  });

  it.for(['', '/remove'])("answers 404 for GET %s of another desk's member", async (suffix, { browser }) => {
    const { technician } = await createTeam(server);

    expect((await browser.get(`/team/${technician.userId}${suffix}`)).status).toBe(404);
  });

  it.for(['name', 'role', 'remove', 'restore', 'resend'])(
    "answers 404 for POST %s of another desk's member",
    async (action, { browser }) => {
      const { technician } = await createTeam(server);

      const page = await browser.post(`/team/${technician.userId}/${action}`, { displayName: 'Dana', role: 'manager' });

      expect(page.status).toBe(404);
    },
  );
});

describe('removing', () => {
  async function assignWork(manager, { userId }) {
    const ticket = await createTicket(manager, { assigneeId: userId });
    await createTicket(manager, { assigneeId: userId, title: 'Finished job', status: 'closed' });
    await createVisit(manager, { ticket, technicianId: userId });
    await createVisit(manager, { ticket, technicianId: userId, status: 'cancelled' });
  }

  it('first shows the visits and tickets that the member holds', async ({ browser, manager, technician }) => {
    await assignWork(manager, technician);

    const { pageText } = await browser.get(`/team/${technician.userId}/remove`);

    expect(pageText).toContain('Still has 1 visit and 1 open ticket');
    expect(pageText).toMatch(/Harbor Dental Tue, Jan 12, 9:00 AM UTC Scheduled #1 Printer offline/);
  });

  it('first lists the maintenance plans that would keep creating visits', async ({ browser, manager, technician }) => {
    await createPlan({ manager, technician }, { firstStart: '2028-01-01T09:00:00.000Z' });

    const { pageText } = await browser.get(`/team/${technician.userId}/remove`);

    expect(pageText).toMatch(/Maintenance plans These keep creating visits .* Network check Harbor Dental/);
  });

  it('ends access and warns of the work that is left', async ({ browser, manager, technician }) => {
    await assignWork(manager, technician);

    const page = await browser.post(`/team/${technician.userId}/remove`);

    expect(page.pageText).toContain('Dana Ruiz has left, and still has 1 visit and 1 open ticket.');
    expect((await technician.get('tickets')).status).toBe(403);
  });

  it('is undone by restoring', async ({ browser, technician }) => {
    await browser.post(`/team/${technician.userId}/remove`);

    await browser.post(`/team/${technician.userId}/restore`);

    expect((await technician.get('tickets')).status).toBe(200);
  });
});

describe('the last manager', () => {
  it.for(['remove', 'role'])('is kept after POST %s', async (action, { browser, manager }) => {
    const page = await browser.post(`/team/${manager.userId}/${action}`, { role: 'technician' });

    expect(page.pageText).toContain("Nothing was changed, because this is the desk's only manager.");
    expect(await fetchRecord(manager, 'members', manager.userId)).toMatchObject({ role: 'manager', removedAt: null });
  });

  it('is kept while the other manager has never signed in', async ({ browser, desk, manager }) => {
    await addMember(server, desk.id, { email: generateEmail(), name: 'Mistyped Address', role: 'manager' });

    await browser.post(`/team/${manager.userId}/role`, { role: 'technician' });

    expect(await fetchRecord(manager, 'members', manager.userId)).toMatchObject({ role: 'manager' });
  });

  it('is kept when two managers demote each other at once', async ({ browser, manager, technician }) => {
    await promoteMember(technician);
    const secondBrowser = await openDashboard(server, technician);

    await Promise.all([
      browser.post(`/team/${technician.userId}/role`, { role: 'technician' }),
      secondBrowser.post(`/team/${manager.userId}/role`, { role: 'technician' }),
    ]);

    const members = await listRecords(manager, 'members');
    expect(members.filter(({ role }) => role === 'manager')).toHaveLength(1);
  });
});
