import { expect } from 'vitest';
import { WORK_SUMMARY } from './support/factories.js';
import { runDueJobs } from './support/jobs.js';
import { readPdf } from './support/pdf.js';
import { signWithRecipients } from './support/reportMail.js';
import { createTeamTest } from './support/teamTest.js';
import { generateEmail, setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();
const it = createTeamTest(server);

async function receiveReport(technician, summaryFields) {
  const recipient = generateEmail();
  await signWithRecipients(technician, [recipient], { workSummary: { ...WORK_SUMMARY, ...summaryFields } });
  expect(await runDueJobs(server)).toEqual([]);
  return server.inbox.takeMail(recipient);
}

it("sends the PDF from the desk's name, and takes replies at the desk's address", async ({ desk, technician }) => {
  await server.pool.query("UPDATE desk_settings SET email = 'help@example.org' WHERE desk_id = $1", [desk.id]);

  const mail = await receiveReport(technician, { ticketNumber: null });

  expect(mail.from.value).toEqual([{ name: 'Northside IT', address: 'desk@example.com' }]);
  expect(mail.replyTo.value).toEqual([{ name: 'Northside IT', address: 'help@example.org' }]);
  expect(mail.subject).toBe('Service report · Ticket #1: Printer offline');
  expect(mail.text).toContain('Time worked: 45 min\nParts and other costs: $37.50');
  expect(mail.attachments).toMatchObject([{ filename: 'Service report 1 2027-01-12.pdf' }]);
  expect((await readPdf(mail.attachments[0].content)).text).toContain('$37.50');
});

it("writes in the desk's language and time zone, and invites no reply without an address", async ({
  desk,
  technician,
}) => {
  await server.pool.query(
    "UPDATE desk_settings SET language = 'es', time_zone = 'America/Montevideo' WHERE desk_id = $1",
    [desk.id],
  );

  const mail = await receiveReport(technician);

  expect(mail.text).toMatch(/Firmado por: Pat Kim · 12 ene 2027.*\b0?7:00/);
  expect(mail.replyTo).toBeUndefined();
  expect(mail.text).toContain('Las respuestas a este correo no se leen.');
});

it("keeps the desk's name and the ticket's title as text", async ({ desk, technician }) => {
  const name = 'Ñandú "IT", <x@example.com>\r\nBcc: y@example.com';
  await server.pool.query('UPDATE desks SET name = $2 WHERE id = $1', [desk.id, name]);

  const mail = await receiveReport(technician, { ticketTitle: '<b>Fan</b>\r\nCc: z@example.com =?utf-8?Q?a?=' });

  expect(mail.from.value).toEqual([
    { name: 'Ñandú "IT", <x@example.com> Bcc: y@example.com', address: 'desk@example.com' },
  ]);
  expect(mail.subject).toBe('Service report · Ticket #1: <b>Fan</b> Cc: z@example.com =\u2060?utf-8?Q?a?=');
  expect([mail.cc, mail.bcc]).toEqual([undefined, undefined]);
  expect(mail.html).toContain('&lt;b&gt;Fan&lt;/b&gt;');
  expect(mail.html).not.toMatch(/<b>|<x@/);
});
