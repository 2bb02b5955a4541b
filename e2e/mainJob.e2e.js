import { getButton, goBack, pressInDialog, saveSheet } from './steps/controls.js';
import { addCustomer } from './steps/customers.js';
import { getSignatureImage, openSignOff, shareReport, takeSignOff } from './steps/signOff.js';
import { waitForFirstSync } from './steps/sync.js';
import { openTicket } from './steps/tickets.js';
import { allowBackgroundLocation, openVisit, startFirstTravel } from './steps/visitDetail.js';
import { expect, test } from './support/fixtures.js';

const CUSTOMER_NAME = 'Harbor Dental';
const TICKET_TITLE = 'Printer offline';
const SIGNER_NAME = 'Jordan Ellis';
const ON_SITE_MS = 45 * 60_000;

/** Goes from Customer Detail to the new ticket's detail. */
async function createTicket(page) {
  await getButton(page, 'New ticket').first().click();
  await page.getByRole('textbox', { name: 'Title' }).fill(TICKET_TITLE);
  await getButton(page, 'Create ticket').click();
  await expect(page.getByRole('heading', { name: 'Ticket #1' })).toBeVisible();
}

/** Goes from Ticket Detail to the new visit's detail. */
async function scheduleVisit(page) {
  await page.getByRole('button', { name: 'Schedule', exact: true }).click();
  await getButton(page, 'Save visit').click();
  await getButton(page, /Scheduled/).click();
}

/** Drives the demo route and works for 45 minutes. Ends on the offer to take a sign-off. */
async function carryOutVisit(phone, t) {
  const { page } = phone;
  await startFirstTravel(page, t);
  await allowBackgroundLocation(page, t);
  await phone.devTools.replayRoute({});
  await getButton(page, /^Arrive$/).click();
  await saveSheet(page, 'Confirm arrival');
  await phone.devTools.advanceClock(ON_SITE_MS);
  await getButton(page, /^Complete$/).click();
  await pressInDialog(page, 'Complete visit', 'Complete visit');
}

/** Starts on a tab. */
async function expectJobOnPhone(phone) {
  const { page } = phone;
  await openTicket(phone, TICKET_TITLE);
  await expect(getButton(page, 'Status: Resolved')).toBeVisible();
  await expect(getSignatureImage(page, SIGNER_NAME)).not.toHaveJSProperty('naturalWidth', 0);
  await expect(getButton(page, 'Signed summary')).toContainText('45 min');
  await getButton(page, /Completed/).click();
  await expect(page.getByText('12.3 km').filter({ visible: true }).first()).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Time · 45 min' })).toBeVisible();
}

async function expectJobOnServer(api) {
  await expect.poll(() => api.listRecords('tickets'), { timeout: 30_000 }).toMatchObject([{ status: 'resolved' }]);
  const [ticket] = await api.listRecords('tickets');
  expect(await api.listRecords('visits')).toMatchObject([
    { ticketId: ticket.id, status: 'completed', mileageKm: 12.3 },
  ]);
  expect(await api.listRecords('time-entries')).toMatchObject([{ ticketId: ticket.id, minutes: 45 }]);
  expect(await api.listRecords('signatures')).toMatchObject([
    { id: ticket.signatureId, signerName: SIGNER_NAME, workSummary: { totalMinutes: 45 } },
  ]);
}

test('the main job runs from the emailed code to a sign-off, survives a restart and reaches a second member', async ({
  phone,
  page,
  secondPhone,
  server,
  t,
}) => {
  test.slow();
  const desk = await server.createDesk({ isLinked: false });
  await phone.launch();
  await phone.signIn(desk.technician.email);
  await phone.connectDesk(desk.identifier);
  await addCustomer(phone, { name: CUSTOMER_NAME, address: 'Alzaibar 1320, Ciudad Vieja' });
  await createTicket(page);
  await scheduleVisit(page);
  await carryOutVisit(phone, t);
  await pressInDialog(page, 'Visit completed', 'Not now');
  await goBack(page, t);
  await openSignOff(page);

  await takeSignOff(page, SIGNER_NAME);

  await expectJobOnServer(desk.manager.api);
  await phone.restart();
  await expectJobOnPhone(phone);
  await secondPhone.launch();
  await secondPhone.signIn(desk.manager.email);
  await secondPhone.connectDesk(desk.identifier);
  await expectJobOnPhone(secondPhone);
});

test('a visit and its sign-off, done offline, survive a restart and then sync', async ({ phone, page, desk, t }) => {
  test.slow();
  const { api } = desk.technician;
  const ticket = await api.createTicket({ title: TICKET_TITLE });
  await api.createVisit({ customerId: ticket.customerId, ticketId: ticket.id });
  await phone.launchSignedIn(desk.technician);
  await waitForFirstSync(phone, t);
  await phone.goOffline();
  await phone.openTab('visits');
  await openVisit(page, CUSTOMER_NAME);

  await carryOutVisit(phone, t);
  await pressInDialog(page, 'Visit completed', 'Get sign-off');
  await takeSignOff(page, SIGNER_NAME);

  await phone.restart();
  await expectJobOnPhone(phone);
  expect(await api.listRecords('visits')).toMatchObject([{ status: 'scheduled' }]);
  await goBack(page, t);
  expect(await shareReport(phone)).toContain('45 min');
  await phone.goOnline();
  await expectJobOnServer(api);
  await expect(page.getByText('Pending').filter({ visible: true })).toHaveCount(0);
});
