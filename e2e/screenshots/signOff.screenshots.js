import { getExactButton } from '../steps/controls.js';
import {
  acceptSignature,
  continueToSign,
  drawSignature,
  fillSignature,
  getSignatureImage,
  getSignaturePad,
  handToCustomer,
  openReadingStep,
  openSignOff,
  requestReport,
  shareReport,
  takeSignOff,
} from '../steps/signOff.js';
import { changeTicketStatus, openTicket } from '../steps/tickets.js';
import { expect, test } from '../support/screenshotFixtures.js';

const TICKET_TITLE = 'Printer offline at reception';
const SIGNER_NAME = 'Jordan Ellis';
const LONG_SIGNER_NAME = 'María de los Ángeles Fernández-Etcheverry y Rodríguez de la Vega';
const MISTAKEN_NOTE = 'Ask for payment before the next visit.';
const KEYBOARD_HEIGHT_FRACTION = 0.42;

async function createLongTicket(api) {
  const customer = await api.createCustomer({
    name: 'Cooperativa de Transportistas & Almacenes <Bahía Norte> Limitada',
  });
  const ticket = await api.createTicket({
    customerId: customer.id,
    status: 'in_progress',
    title: 'Warehouse scanners lose their connection whenever the loading dock door is open during the night shift',
  });
  const ticketId = ticket.id;
  await api.createContact({
    customerId: customer.id,
    name: LONG_SIGNER_NAME,
    email: 'maria.fernandez-etcheverry@bahianorte.example.com',
  });
  for (let aisleNumber = 1; aisleNumber <= 8; aisleNumber += 1) {
    await api.createTask({
      ticketId,
      done: true,
      text: `Survey and re-aim the access point over aisle ${aisleNumber}`,
    });
    await api.createTimeEntry({ ticketId, minutes: 35 * aisleNumber });
  }
  await api.createComment({ ticketId, internal: false, body: 'The steel door reflects the signal. '.repeat(20) });
  await api.createCost({
    ticketId,
    description: 'Outdoor access point '.repeat(6),
    quantity: '12',
    unitPrice: '1249.995',
  });
  return ticket;
}

async function addPhotoNotes(api) {
  const { id: ticketId } = (await api.listRecords('tickets')).find(({ title }) => title === TICKET_TITLE);
  const photoKeys = [await api.uploadDemoImage(), await api.uploadDemoImage(), await api.uploadDemoImage()];
  await api.createComment({
    ticketId,
    internal: false,
    body: 'New switch fitted. The printer is back online.',
    photoKeys,
  });
  await api.createComment({ ticketId, internal: false, body: MISTAKEN_NOTE });
}

test('sign-off', { tag: '@main' }, async ({ phone, page, desk, capture, t }) => {
  await addPhotoNotes(desk.technician.api);
  await phone.launchSignedIn(desk.technician);
  await openTicket(phone, TICKET_TITLE);
  await getExactButton(page, t('signOff:ticketAction.signOff')).click();
  await expect(getExactButton(page, t('signOff:review.handOver'))).toBeVisible();
  await capture('sign-off-review');
  await page.getByLabel(t('signOff:summary.title')).hover();
  await page.mouse.wheel(0, 500);
  await page.getByRole('checkbox', { name: t('signOff:review.includePhoto', { number: 3, total: 3 }) }).click();
  await page.getByRole('checkbox', { name: MISTAKEN_NOTE }).click();
  await capture('sign-off-review-left-out');

  await getExactButton(page, t('signOff:review.handOver')).click();
  await expect(getExactButton(page, t('signOff:continue'))).toBeVisible();
  await capture('sign-off-reading');
  await page.getByLabel(t('signOff:summary.title')).hover();
  await page.mouse.wheel(0, 2000);
  await capture('sign-off-reading-end');
  await getExactButton(page, t('comments:photos.position', { number: 2, total: 2 }))
    .last()
    .click();
  await capture('sign-off-photo');
  await getExactButton(page, t('common:actions.close')).click();

  await getExactButton(page, t('signOff:continue')).click();
  await expect(getExactButton(page, SIGNER_NAME)).toBeVisible();
  await capture('sign-off-blank');
  await getExactButton(page, t('signOff:accept')).click();
  await expect(page.getByText(t('signOff:pad.required'))).toBeVisible();
  await capture('sign-off-invalid');

  const { width, height } = page.viewportSize();
  await page.getByRole('textbox', { name: t('signOff:signer.label') }).fill('Jo');
  await page.setViewportSize({ width, height: Math.round(height * (1 - KEYBOARD_HEIGHT_FRACTION)) });
  await capture('sign-off-keyboard');
  await page.setViewportSize({ width, height });
  await getExactButton(page, SIGNER_NAME).click();
  await drawSignature(page);
  await page.getByRole('checkbox', { name: t('signOff:email.label') }).click();
  await capture('sign-off');
  await getExactButton(page, t('signOff:email.change')).click();
  await capture('sign-off-recipients');
  await getExactButton(page, t('common:actions.done')).click();

  await getExactButton(page, t('signOff:accept')).click();
  await expect(page.getByRole('heading', { name: t('signOff:thankYou.title') })).toBeVisible();
  await capture('sign-off-thank-you');
  await getExactButton(page, t('common:actions.done')).click();
  const summaryRow = page.getByRole('button', { name: t('signOff:signature.summary') });
  await summaryRow.scrollIntoViewIfNeeded();
  await capture('ticket-signed');
  await summaryRow.click();
  await capture('ticket-signed-summary');
});

test('sign-off preparation', async ({ phone, page, desk, capture }) => {
  const { api } = desk.technician;
  const ticket = await api.createTicket({ title: 'Scanner jams on duplex' });
  const visit = await api.createVisit({ customerId: ticket.customerId, ticketId: ticket.id });
  await api.runVisitAction(visit.id, 'start-travel');
  await api.runVisitAction(visit.id, 'arrive');
  await phone.launchSignedIn(desk.technician);
  await openTicket(phone, ticket.title);
  await openSignOff(page);
  await expect(getExactButton(page, 'Complete visit')).toBeVisible();
  await capture('sign-off-review-not-ready');

  await getExactButton(page, 'Add note').click();
  await page.getByRole('textbox', { name: 'Work done' }).fill('Cleaned the rollers and replaced the separation pad.');
  await capture('sign-off-note');
  await getExactButton(page, 'Save note').click();
  await handToCustomer(page);
  await fillSignature(page, SIGNER_NAME);
  await page.evaluate(() => {
    globalThis.waydeskDevTools.services.fileStorage.writeBase64 = () => Promise.reject(new Error('no space left'));
  });
  await getExactButton(page, 'Accept').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('sign-off-storage-failed');

  await getExactButton(page, 'Back').click();
  await getExactButton(page, 'Close').click();
  await capture('sign-off-discard');
  await api.updateRecord('tickets', ticket.id, { status: 'closed' });
  await getExactButton(page, "I'm the technician").click();
  await expect(getExactButton(page, 'Reopen ticket')).toBeVisible();
  await capture('sign-off-closed');
});

test('sign-off during the first sync', async ({ phone, page, desk, capture }) => {
  await page.route(/\/costs(\?|$)/, (route) => route.abort());
  await phone.launchSignedIn(desk.technician);
  await openTicket(phone, TICKET_TITLE);
  await openSignOff(page);
  await expect(getExactButton(page, 'Try again')).toBeVisible();
  await capture('sign-off-first-sync');
});

test('unsent and earlier signatures', async ({ phone, page, desk, capture }) => {
  const ticket = await desk.technician.api.createTicket({ title: 'Scanner jams on duplex', status: 'in_progress' });
  await phone.launchSignedIn(desk.technician);
  await openTicket(phone, ticket.title);
  await openSignOff(page);
  await handToCustomer(page);
  await phone.goOffline();
  await fillSignature(page, SIGNER_NAME);
  await acceptSignature(page);
  await expect(getSignatureImage(page, SIGNER_NAME)).toBeVisible();
  await capture('ticket-signature-pending');

  await desk.manager.api.updateRecord('tickets', ticket.id, { status: 'closed' });
  await phone.goOnline();
  await expect(getExactButton(page, 'Reopen and send')).toBeVisible();
  await page.getByRole('button', { name: 'Signed summary' }).scrollIntoViewIfNeeded();
  await capture('ticket-signature-not-sent');

  await getExactButton(page, 'Reopen and send').click();
  await expect.poll(() => desk.manager.api.findRecord('tickets', ticket.id)).toMatchObject({ status: 'resolved' });
  await changeTicketStatus(page, 'Open');
  await openSignOff(page);
  await takeSignOff(page, 'Ana Silva');
  await page.getByRole('button', { name: SIGNER_NAME }).scrollIntoViewIfNeeded();
  await capture('ticket-earlier-signatures');
});

test('signature image unavailable', async ({ phone, page, desk, capture }) => {
  await page.route(/\/media\//, (route) => route.abort());
  await phone.launchSignedIn(desk.technician);
  await openTicket(phone, 'Replace UPS battery');
  await page.getByText('The signature will appear').scrollIntoViewIfNeeded();
  await capture('ticket-signature-unavailable');
});

test('sign-off with very long text', async ({ phone, page, desk, capture }) => {
  const ticket = await createLongTicket(desk.technician.api);
  await page.setViewportSize({ width: 320, height: 568 });
  await phone.launchSignedIn(desk.technician);
  await openTicket(phone, ticket.title);
  await openSignOff(page);
  await openReadingStep(page);
  await capture('sign-off-reading-long');
  await continueToSign(page);
  await fillSignature(page, LONG_SIGNER_NAME);
  await requestReport(page);
  await expect(getSignaturePad(page)).toBeInViewport({ ratio: 1 });
  await capture('sign-off-long');

  await acceptSignature(page);
  await page.getByRole('button', { name: 'Signed summary' }).scrollIntoViewIfNeeded();
  await capture('ticket-signed-long');
});

test('service report', async ({ phone, page, desk, capture }) => {
  await phone.launchSignedIn(desk.technician);
  await openTicket(phone, 'Replace UPS battery');
  const html = await shareReport(phone);
  await page.goto('about:blank');
  await page.setViewportSize({ width: 816, height: 1056 });
  await page.setContent(html);
  await page.addStyleTag({ content: 'body { margin: 16mm; }' });
  await capture('service-report');
});
