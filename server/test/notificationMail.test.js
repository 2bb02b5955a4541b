import { describe, expect } from 'vitest';
import { removeMember } from '../src/admin/members.js';
import { enqueueJob } from '../src/jobs/enqueueJob.js';
import { listRecords } from './support/client.js';
import { createRecord, createTicket, createVisit, getInstant, updateRecord } from './support/factories.js';
import { startInbox } from './support/inbox.js';
import { runDueJobs } from './support/jobs.js';
import { markSeen } from './support/notifications.js';
import { createTeamTest } from './support/teamTest.js';
import { NOW, setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();
const it = createTeamTest(server);
const AFTERNOON = { plannedStart: getInstant('15:00'), plannedEnd: getInstant('16:00') };
const IN_THREE_DAYS = { plannedStart: '2027-01-15T12:00:00.000Z', plannedEnd: '2027-01-15T13:00:00.000Z' };

function assignVisit({ manager, technician }, fields) {
  return createVisit(manager, { technicianId: technician.userId, ...AFTERNOON, ...fields });
}

/** Advances the clock, and runs the job as its cron item would. */
async function runMailJob(duration = { minutes: 2 }, config = {}) {
  server.clock.advance(duration);
  await enqueueJob(server.pool, 'mail-notifications', {}, { jobKey: 'mail-notifications' });
  return runDueJobs(server, { PUBLIC_URL: 'https://desk.example.com', ...config });
}

function listMails({ email }) {
  return server.inbox.mails.filter(({ recipient }) => recipient === email);
}

/** Intl separates times with narrow and thin spaces. */
function listSubjects(member) {
  return listMails(member).map(({ subject }) => subject.replace(/\s/g, ' '));
}

describe('an unseen change', () => {
  it('is mailed after 2 minutes, and only once', async ({ team, technician }) => {
    await assignVisit(team);
    await runMailJob({ minutes: 1 });
    expect(listMails(technician)).toEqual([]);

    await runMailJob({ minutes: 1 });
    await runMailJob({ minutes: 10 });

    expect(listSubjects(technician)).toEqual(['Visit added: Harbor Dental, Tue, Jan 12, 3:00 – 4:00 PM UTC']);
  });

  it('is mailed once it comes within 48 hours', async ({ team, technician }) => {
    await assignVisit(team, IN_THREE_DAYS);
    await runMailJob({ minutes: 23 * 60 });
    expect(listMails(technician)).toEqual([]);

    await runMailJob({ minutes: 60 });

    expect(listMails(technician)).toHaveLength(1);
  });

  it('is mailed if it moves a visit out of the next 48 hours', async ({ manager, technician }) => {
    const { id } = await createVisit(technician, AFTERNOON);
    await updateRecord(manager, 'visits', id, IN_THREE_DAYS);

    await runMailJob();

    expect(listMails(technician)[0].text.replace(/\s/g, ' ')).toContain('Was: Tue, Jan 12, 3:00 – 4:00 PM');
  });

  it('is mailed for a ticket once that is urgent', async ({ manager, technician }) => {
    const { id } = await createTicket(manager, { assigneeId: technician.userId, priority: 'high' });
    await runMailJob();
    expect(listMails(technician)).toEqual([]);

    await updateRecord(manager, 'tickets', id, { priority: 'urgent' });
    await runMailJob();

    expect(listSubjects(technician)).toEqual(['Urgent · Ticket assigned to you: #1 Printer offline']);
  });

  it('goes in one mail with younger ones, and a ticket with its visit', async ({ team, manager, technician }) => {
    const ticket = await createTicket(manager, { assigneeId: technician.userId, priority: 'urgent' });
    await assignVisit(team, { ticket });
    server.clock.advance({ minutes: 1 });
    await assignVisit(team);

    await runMailJob({ minutes: 1 });
    await runMailJob();

    expect(listSubjects(technician)).toEqual(['Urgent · 2 changes to your work at Northside IT']);
  });
});

describe('no mail is sent', () => {
  it('for a change that was seen', async ({ team, technician }) => {
    await assignVisit(team);
    const [{ id }] = await listRecords(technician, 'notifications');
    await markSeen(technician, id);

    await runMailJob();

    expect(listMails(technician)).toEqual([]);
  });

  it('for a visit that is over', async ({ team, technician }) => {
    await assignVisit(team, { plannedStart: getInstant('09:00'), plannedEnd: NOW });

    await runMailJob();

    expect(listMails(technician)).toEqual([]);
  });

  it('to a removed member', async ({ team, desk, technician }) => {
    await assignVisit(team);
    await removeMember(server, desk.id, technician.email);

    await runMailJob();

    expect(listMails(technician)).toEqual([]);
  });
});

describe('delivery', () => {
  it('happens once when two workers run the job at the same time', async ({ team, technician }) => {
    await assignVisit(team);
    await enqueueJob(server.pool, 'mail-notifications', {});

    await runMailJob();

    expect(listMails(technician)).toHaveLength(1);
  });

  it('follows an outage of the mail server', async ({ team, technician }) => {
    const stoppedInbox = await startInbox();
    await stoppedInbox.stop();
    await assignVisit(team);
    const errors = await runMailJob({ minutes: 2 }, { SMTP_URL: stoppedInbox.url });

    await runMailJob({ minutes: 1 });

    expect([errors.length, listMails(technician).length]).toEqual([1, 1]);
  });

  it("waits until a killed instance's claim has expired", async ({ team, desk, technician }) => {
    await assignVisit(team);
    await server.pool.query('UPDATE notifications SET mail_claimed_at = $2 WHERE desk_id = $1', [desk.id, NOW]);
    await runMailJob({ minutes: 4 });
    expect(listMails(technician)).toEqual([]);

    await runMailJob({ minutes: 1 });

    expect(listMails(technician)).toHaveLength(1);
  });

  it.for([
    { status: 450, outcome: 'is repeated', expectedCount: 1 },
    { status: 550, outcome: 'is given up', expectedCount: 0 },
  ])('after status $status for one address $outcome', async (refusal, { team }) => {
    const { technician, colleague } = team;
    server.inbox.refusals.set(technician.email, { command: 'RCPT', status: refusal.status });
    await assignVisit(team);
    await assignVisit(team, { technicianId: colleague.userId });
    await runMailJob();
    expect(listMails(colleague)).toHaveLength(1);
    server.inbox.refusals.clear();

    await runMailJob({ minutes: 5 });

    expect(listMails(technician)).toHaveLength(refusal.expectedCount);
  });
});

describe('the mail', () => {
  it("is in the desk's language and time zone", async ({ team, desk, technician }) => {
    await server.pool.query(
      "UPDATE desk_settings SET language = 'es', time_zone = 'Europe/Madrid' WHERE desk_id = $1",
      [desk.id],
    );
    await assignVisit(team);

    await runMailJob();

    expect(listSubjects(technician)).toEqual(['Visita nueva: Harbor Dental, mar, 12 ene, 16:00–17:00']);
  });

  it("prints a deleted visit's customer as text", async ({ manager, technician }) => {
    const { id: customerId } = await createRecord(manager, 'customers', { name: '<b>Kiln</b> & Co' });
    const { id } = await createVisit(technician, { customerId, ...AFTERNOON });
    await manager.delete(`visits/${id}`);
    await manager.delete(`customers/${customerId}`);

    await runMailJob();

    expect(listMails(technician)[0].html).toContain('&lt;b&gt;Kiln&lt;/b&gt; &amp; Co');
  });

  it("keeps a customer's name as text in the subject", async ({ team, manager, technician }) => {
    const { id: customerId } = await createRecord(manager, 'customers', { name: 'Kiln =?utf-8?Q?a?=' });
    await assignVisit(team, { customerId });

    await runMailJob();

    expect(listMails(technician)[0].subject).toContain('Kiln =\u2060?utf-8?Q?a?=');
  });

  it('has the same Message-ID when a killed instance has already sent it', async ({ team, desk, technician }) => {
    await assignVisit(team);
    await runMailJob();
    await server.pool.query('UPDATE notifications SET mailed_at = NULL WHERE desk_id = $1', [desk.id]);

    await runMailJob();

    const [firstId, secondId] = listMails(technician).map(({ messageId }) => messageId);
    expect(firstId).toMatch(/^<[0-9a-f]{32}@example\.com>$/);
    expect(secondId).toBe(firstId);
  });

  it('lists 20 changes and counts the rest', async ({ team, technician }) => {
    const { customerId } = await assignVisit(team);
    for (let index = 0; index < 21; index += 1) await assignVisit(team, { customerId });

    await runMailJob();

    expect(listMails(technician)[0].text).toContain('And 2 more in the app.');
  });

  it('links to a page that forwards to the app and names nothing', async ({ team, desk, technician }) => {
    const { id } = await assignVisit(team);
    await runMailJob();
    const [, path] = listMails(technician)[0].text.match(/https:\/\/desk\.example\.com(\S+)/);

    const page = await (await fetch(`${server.url}${path}`)).text();

    expect(page).toContain(`href="waydesk://visits/${id}?desk=${desk.id}"`);
    expect(page).not.toMatch(/Harbor|Northside/);
  });

  it('links to the app itself without PUBLIC_URL', async ({ team, technician }) => {
    const { id } = await assignVisit(team);

    await runMailJob({ minutes: 2 }, { PUBLIC_URL: undefined });

    expect(listMails(technician)[0].text).toContain(`waydesk://visits/${id}`);
  });
});

it.for(['visits/1', 'members/a0000000-0000-4000-8000-000000000001', 'visits/%22%3E', 'visits/%E0'])(
  'does not forward /dashboard/open/%s',
  async (path) => {
    const response = await fetch(`${server.url}/dashboard/open/${path}`, { redirect: 'manual' });

    expect(response.status).toBe(404);
  },
);
