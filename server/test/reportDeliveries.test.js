import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, vi } from 'vitest';
import { RuleError } from '@waydesk/domain';
import { invalidateCaches } from '../src/admin/desks.js';
import { renderReportPdf } from '../src/reports/renderReportPdf.js';
import { listRecords } from './support/client.js';
import { holdDeskLock } from './support/deskLock.js';
import { buildBody, createTicket, postRecord, updateRecord, uploadImage, WORK_SUMMARY } from './support/factories.js';
import { startInbox } from './support/inbox.js';
import { deleteJobs, listJobs, runDueJobs } from './support/jobs.js';
import { readOutcomes, signWithRecipients } from './support/reportMail.js';
import { createTeamTest } from './support/teamTest.js';
import { createTeam, NOW, setUpTestServer, startLimitedInstance } from './support/testServer.js';

// A real PDF takes a second; reportMail.test.js reads one.
vi.mock('../src/reports/renderReportPdf.js', async (importOriginal) => ({
  ...(await importOriginal()),
  renderReportPdf: vi.fn(),
}));

const PAT = 'pat@example.com';
const LEE = 'lee@example.com';
const WORKER_LIMITS = { jobs: { concurrency: 2, pollIntervalMs: 50 } };

const server = setUpTestServer();
const it = createTeamTest(server);

beforeEach(async () => {
  renderReportPdf.mockReset().mockResolvedValue({ bytes: Buffer.from('%PDF'), fileName: 'Service report.pdf' });
  server.inbox.mails.length = 0;
  server.inbox.refusals.clear();
  await deleteJobs(server);
});

function listMailedAddresses() {
  return server.inbox.mails.map(({ recipient }) => recipient).sort();
}

async function buildUnreachableSmtpConfig() {
  const inbox = await startInbox();
  await inbox.stop();
  return { SMTP_URL: inbox.url };
}

function postDelivery(member, { id: signatureId, ticketId }, recipient) {
  return postRecord(member, 'report-deliveries', { signatureId, ticketId, recipient });
}

describe('a signature', () => {
  it.for([
    [1, null],
    [21, 'large-reports'],
  ])('with %i long comments has its job in the queue %s', async ([commentCount, queueName], { technician }) => {
    const comments = Array(commentCount).fill({ ...WORK_SUMMARY.comments[0], body: 'x'.repeat(5000) });

    await signWithRecipients(technician, [PAT], { workSummary: { ...WORK_SUMMARY, comments } });

    expect(await listJobs(server, 'mail-report')).toMatchObject([{ queue_name: queueName }]);
  });

  it.for([[undefined], [[]], [[' ']]])('with recipients %j adds no job', async ([recipients], { technician }) => {
    expect((await signWithRecipients(technician, recipients)).status).toBe(201);

    expect(await listJobs(server, 'mail-report')).toEqual([]);
    expect(await readOutcomes(technician)).toEqual({});
  });

  it('mails each distinct address once, from one PDF', async ({ technician }) => {
    await signWithRecipients(technician, [' Pat@Example.com ', 'Pat Kim <pat@example.com>', LEE]);

    await runDueJobs(server);

    expect(listMailedAddresses()).toEqual([LEE, PAT]);
    expect(renderReportPdf).toHaveBeenCalledTimes(1);
    expect(await listRecords(technician, 'report-deliveries')).toMatchObject([
      { recipient: PAT, status: 'sent', sentAt: NOW, userId: technician.userId },
      { recipient: LEE, status: 'sent', sentAt: NOW },
    ]);
  });

  it('is mailed once when its request is repeated, with or without the key', async ({ technician }) => {
    const { id: ticketId } = await createTicket(technician, { status: 'in_progress' });
    const imageKey = await uploadImage(technician);
    const body = buildBody('signatures', { ticketId, imageKey, reopen: true, reportRecipients: [PAT] });

    for (const key of [body.id, body.id, randomUUID()]) {
      await technician.post('signatures', body, { 'Idempotency-Key': key });
      await runDueJobs(server);
    }

    expect(listMailedAddresses()).toEqual([PAT]);
  });

  it('is stored whatever its addresses are', async ({ technician }) => {
    const response = await signWithRecipients(technician, [`${PAT}\r\nBcc: x@example.com`, 'x'.repeat(300), LEE]);
    await runDueJobs(server);

    expect(response.status).toBe(201);
    expect(Object.values(await readOutcomes(technician))).toEqual(['invalid_address', 'invalid_address', 'sent']);
    expect(listMailedAddresses()).toEqual([LEE]);
  });

  it('is refused with six recipients', async ({ technician }) => {
    const response = await signWithRecipients(technician, Array(6).fill(PAT));

    expect(response.body).toMatchObject({ status: 400, errors: [{ field: 'reportRecipients' }] });
  });
});

describe('POST report-deliveries', () => {
  it("mails the report of a colleague's closed ticket again", async ({ technician, colleague }) => {
    const { body: signature } = await signWithRecipients(technician, [PAT]);
    await updateRecord(technician, 'tickets', signature.ticketId, { status: 'closed', updatedAt: NOW });

    await postDelivery(colleague, signature, 'PAT@example.com');
    await runDueJobs(server);

    expect(listMailedAddresses()).toEqual([PAT, PAT]);
  });

  it("dates a request without updatedAt by the server's clock", async ({ technician }) => {
    const { id: signatureId, ticketId } = (await signWithRecipients(technician, [])).body;

    const response = await technician.post('report-deliveries', {
      id: randomUUID(),
      signatureId,
      ticketId,
      recipient: PAT,
    });

    expect(response.body).toMatchObject({ status: 'queued', updatedAt: NOW });
  });

  it("refuses a ticketId that is not the signature's", async ({ technician }) => {
    const { body: signature } = await signWithRecipients(technician, []);
    const { id: ticketId } = await createTicket(technician);

    const response = await postDelivery(technician, { ...signature, ticketId }, PAT);

    expect(response.body).toMatchObject({ code: 'reference_not_found', field: 'ticketId' });
  });
});

describe('the daily limit', () => {
  async function exceedLimit(technician) {
    const instance = await startLimitedInstance(server, { reportMail: { deskDailyCount: 1 } });
    return { instance, response: await signWithRecipients(instance.connect(technician), [PAT, LEE]) };
  }

  it('fails the deliveries past it, and not the signature', async ({ technician }) => {
    const { response } = await exceedLimit(technician);

    expect(response.status).toBe(201);
    expect(await readOutcomes(technician)).toEqual({ [PAT]: 'queued', [LEE]: 'daily_limit' });
  });

  it("counts only the desk's last 24 hours", async ({ technician }) => {
    const { instance, response } = await exceedLimit(technician);
    const otherTechnician = (await createTeam(server)).technician;
    const sendAgain = async () => (await postDelivery(instance.connect(technician), response.body, LEE)).body.status;

    await signWithRecipients(instance.connect(otherTechnician), [PAT]);
    expect(await readOutcomes(otherTechnician)).toEqual({ [PAT]: 'queued' });
    expect(await sendAgain()).toBe('failed');
    await server.pool.query("UPDATE report_deliveries SET queued_at = queued_at - interval '24 hours'");
    expect(await sendAgain()).toBe('queued');
  });
});

describe('the mail server', () => {
  it.for([
    ['RCPT', 550, 'address_refused'],
    ['DATA', 552, 'message_refused'],
  ])('refuses one mail at %s with %i, and the others get theirs', async ([command, status, reason], { technician }) => {
    server.inbox.refusals.set(PAT, { command, status });
    await signWithRecipients(technician, [PAT, LEE]);

    await runDueJobs(server);

    expect(await readOutcomes(technician)).toEqual({ [PAT]: reason, [LEE]: 'sent' });
    expect(await listJobs(server, 'mail-report')).toEqual([]);
    expect(server.logLines.join()).not.toContain(PAT);
  });

  it.for([451, 530])('defers one address with %i, and only that is retried', async (status, { technician }) => {
    server.inbox.refusals.set(PAT, { command: 'RCPT', status });
    await signWithRecipients(technician, [PAT, LEE]);
    await runDueJobs(server);
    expect(await readOutcomes(technician)).toEqual({ [PAT]: 'queued', [LEE]: 'sent' });

    server.inbox.refusals.clear();
    await runDueJobs(server);

    expect(listMailedAddresses()).toEqual([LEE, PAT]);
  });

  it('stays down for 11 attempts, and the delivery fails', async ({ technician }) => {
    const config = await buildUnreachableSmtpConfig();
    await signWithRecipients(technician, [PAT]);
    for (let attempt = 1; attempt <= 10; attempt += 1) await runDueJobs(server, config);
    expect(await readOutcomes(technician)).toEqual({ [PAT]: 'queued' });

    await runDueJobs(server, config);

    expect(await readOutcomes(technician)).toEqual({ [PAT]: 'mail_unavailable' });
  });

  it('is down until the instance has restarted, and the report is sent once', async ({ technician }) => {
    const instance = await startLimitedInstance(server, WORKER_LIMITS, await buildUnreachableSmtpConfig());
    await signWithRecipients(technician, [PAT]);
    await expect.poll(() => listJobs(server, 'mail-report')).toMatchObject([{ attempts: 1, locked_at: null }]);

    await instance.stop();
    await startLimitedInstance(server, WORKER_LIMITS);

    await expect.poll(() => readOutcomes(technician)).toEqual({ [PAT]: 'sent' });
    expect(listMailedAddresses()).toEqual([PAT]);
  });
});

it('mails each report once on two instances', async ({ technician }) => {
  await Promise.all([startLimitedInstance(server, WORKER_LIMITS), startLimitedInstance(server, WORKER_LIMITS)]);
  const addresses = [...'abcd'].map((name) => `${name}@example.com`);

  await Promise.all(addresses.map((address) => signWithRecipients(technician, [address])));

  await expect.poll(() => listJobs(server, 'mail-report')).toEqual([]);
  expect(listMailedAddresses()).toEqual(addresses);
});

it('does not mail again when the desk was locked while the outcome was stored', async ({ desk, technician }) => {
  await signWithRecipients(technician, [PAT]);
  const lock = await holdDeskLock(server, desk.id);
  const firstRun = runDueJobs(server);
  await lock.waitForBlockedWrites(1);
  await server.pool.query('SELECT pg_cancel_backend($1)', await lock.listBlockedProcessIds());
  expect(await firstRun).toHaveLength(1);
  await lock.release();

  await runDueJobs(server);

  expect(listMailedAddresses()).toEqual([PAT]);
  expect(await readOutcomes(technician)).toEqual({ [PAT]: 'sent' });
});

it('fails at once for a report that is too large to render', async ({ technician }) => {
  renderReportPdf.mockRejectedValue(new RuleError('report_too_large', 'out of memory'));
  await signWithRecipients(technician, [PAT]);

  await runDueJobs(server);

  expect(await readOutcomes(technician)).toEqual({ [PAT]: 'report_failed' });
});

it('mails nothing that a restored backup has as queued', async ({ technician }) => {
  await signWithRecipients(technician, [PAT]);

  await invalidateCaches(server);
  await runDueJobs(server);

  expect(listMailedAddresses()).toEqual([]);
  expect(await readOutcomes(technician)).toEqual({ [PAT]: 'interrupted' });
});
