import { getButton, getExactButton } from '../steps/controls.js';
import { openTicket } from '../steps/tickets.js';
import { expect, test } from '../support/screenshotFixtures.js';

const TICKET_TITLE = 'Scanner jams on duplex';
const LONG_ADDRESS = 'maria.de.los.angeles.fernandez@cooperativa-de-transportistas.example.com';

async function createSignedTicket({ api }, reportRecipients) {
  const { id: ticketId, customerId } = await api.createTicket({ title: TICKET_TITLE, status: 'in_progress' });
  await api.createContact({ customerId, name: 'Jordan Ellis', email: 'jordan@example.com' });
  await api.createContact({ customerId, name: 'María de los Ángeles Fernández', email: LONG_ADDRESS });
  await api.createSignature({ ticketId, reportRecipients, imageKey: await api.uploadDemoImage('signature-1') });
}

async function openSignedTicket(phone, member) {
  await phone.launchSignedIn(member);
  await openTicket(phone, TICKET_TITLE);
}

function scrollToCenter(locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('report mail', { tag: '@main' }, async ({ phone, page, desk, server, capture, t }) => {
  await createSignedTicket(desk.technician, ['jordan@example.com', 'accounts@harbor.invalid']);
  await server.waitForDueJobs();
  await openSignedTicket(phone, desk.technician);
  await scrollToCenter(getButton(page, t('reportMail:sendToOther')));
  await capture('report-mail');

  await phone.goOffline();
  await getButton(page, t('reportMail:sendToOther')).click();
  await page.getByRole('checkbox', { name: LONG_ADDRESS }).click();
  await page.getByRole('textbox', { name: t('reportMail:sheet.otherAddress') }).fill('office@example.com');
  await getExactButton(page, t('reportMail:sheet.add')).click();
  await page.getByRole('textbox', { name: t('reportMail:sheet.otherAddress') }).fill('pat kim@example');
  await getExactButton(page, t('reportMail:send')).click();
  await capture('report-mail-recipients');

  await page.getByRole('textbox', { name: t('reportMail:sheet.otherAddress') }).fill('');
  await getExactButton(page, t('reportMail:send')).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await scrollToCenter(getButton(page, t('reportMail:sendToOther')));
  await capture('report-mail-waiting');
});

test('report not mailed, and the mail', async ({ phone, page, desk, server, capture, t }) => {
  await createSignedTicket(desk.technician, []);
  await openSignedTicket(phone, desk.technician);
  await scrollToCenter(getButton(page, t('reportMail:sendFirst')));
  await capture('report-mail-none');

  await getButton(page, t('reportMail:sendFirst')).click();
  await page.getByRole('checkbox', { name: 'jordan@example.com' }).click();
  const mail = await server.mailReceiver.captureMail('jordan@example.com', () =>
    getExactButton(page, t('reportMail:send')).click(),
  );
  await page.goto('about:blank');
  await page.setContent(mail.html);
  await capture('report-mail-message');
});
