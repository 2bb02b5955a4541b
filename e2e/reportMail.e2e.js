import { readPdf } from '../server/test/support/pdf.js';
import { getButton } from './steps/controls.js';
import { acceptSignature, fillSignature, handToCustomer, openSignOff, requestReport } from './steps/signOff.js';
import { openComposer, openTicket, takePhotos } from './steps/tickets.js';
import { expect, test } from './support/fixtures.js';

const RECIPIENT = 'jordan.ellis@example.com';
// An internal comment, an access note, a time note, the contract's rate and the desk's rate.
const INTERNAL_CONTENT = /slow to pay|Gate code|long lunch|87[.,]65|93[.,]21/;

async function createJob(server, desk) {
  const { api } = desk.technician;
  const settings = { email: 'help@example.org', 'time-zone': 'America/Montevideo', 'hourly-rate': '93.21' };
  await server.runAdminCommand('update-desk', { desk: desk.identifier, ...settings });
  const { id: ticketId, customerId } = await api.createTicket({ status: 'in_progress' });
  await api.createContact({ customerId, name: 'Jordan Ellis', email: RECIPIENT });
  await desk.manager.api.createContract({ customerId, hourlyRate: '87.65' });
  const { id: siteId, address } = await api.createSite({ customerId, accessNotes: 'Gate code 4471' });
  const { id: visitId } = await api.createVisit({ customerId, ticketId, siteId, address });
  await api.createTimeEntry({ visitId, start: '2021-03-09T13:00:00.000Z', minutes: 138, note: 'Took a long lunch' });
  await api.createTimeEntry({ ticketId, start: '2021-03-09T17:00:00.000Z', minutes: 75 });
  await api.createCost({ ticketId, description: 'Condenser fan', quantity: '1', unitPrice: '68.50' });
  await api.createCost({ ticketId, description: 'Filter', quantity: '4', unitPrice: '12.00' });
  await api.createComment({ ticketId, body: 'They are slow to pay.', internal: true });
}

async function postPublicPhoto(page, body) {
  await openComposer(page);
  await page.getByRole('radio', { name: 'Public' }).click();
  await page.getByRole('textbox', { name: 'Comment' }).fill(body);
  await takePhotos(page, 1);
  await getButton(page, 'Post public comment').click();
  await expect(page.getByRole('article').filter({ hasText: body })).toBeVisible();
}

test('a report that is signed offline is mailed once after reconnecting', async ({ phone, page, desk, server }) => {
  await createJob(server, desk);
  const mails = [];
  server.mailReceiver.onMail(({ email, mail }) => email === RECIPIENT && mails.push(mail));
  await phone.launchSignedIn(desk.technician);
  await openTicket(phone, 'Printer offline');
  await openSignOff(page);
  await expect(getButton(page, 'Hand to customer')).toBeVisible();
  await getButton(page, /^(Back|Close)$/).click();

  await phone.goOffline();
  await postPublicPhoto(page, 'New fan fitted.');
  await page.getByRole('tab', { name: 'Overview' }).click();
  await openSignOff(page);
  await handToCustomer(page);
  await fillSignature(page, 'Jordan Ellis');
  await requestReport(page);
  await acceptSignature(page);
  await expect(page.getByText('Will be sent once this phone has synced')).toBeVisible();
  await phone.goOnline();

  await expect(getButton(page, `Send again to ${RECIPIENT}`)).toBeVisible();
  await phone.expectAccessible();
  await server.runPendingJobs();
  expect(mails).toHaveLength(1);
  const [{ from, replyTo, subject, text, html, attachments }] = mails;
  expect([from.value[0].name, replyTo.value[0].address]).toEqual(['Northside IT', 'help@example.org']);
  expect(attachments).toHaveLength(1);
  const pdf = await readPdf(attachments[0].content);
  for (const expectedText of ['Ticket #1', '10:00 AM', '3 h 33 min', '$48.00', '$116.50', 'New fan fitted.']) {
    expect(pdf.text).toContain(expectedText);
  }
  // The photo is the report's only JPEG.
  expect(attachments[0].content.toString('latin1').match(/\/DCTDecode/g)).toHaveLength(1);
  expect([subject, text, html, pdf.text].join('\n')).not.toMatch(INTERNAL_CONTENT);
});
