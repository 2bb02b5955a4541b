import { getButton, getSheet } from './steps/controls.js';
import { openCustomer } from './steps/customers.js';
import { openTimeAndCosts } from './steps/entries.js';
import { acceptSignature, fillSignature, handToCustomer, openSignOff } from './steps/signOff.js';
import { findBrokenValues } from './steps/textLayout.js';
import { openTicket } from './steps/tickets.js';
import { openCompleteWorkLog } from './steps/workLog.js';
import { expect, test } from './support/fixtures.js';

const TOTAL = '8,888,888.00';
const LONG_EMAIL_DOMAIN = 'mantenimiento.northside-it.example.com';

test.use({ viewport: { width: 320, height: 568 } });

async function createLargeCost({ technician: { api } }) {
  const ticket = await api.createTicket({ status: 'in_progress' });
  await api.createCost({ ticketId: ticket.id, quantity: '10', unitPrice: '888888.80' });
  return ticket;
}

function addMemberWithLongEmail(desk) {
  const email = `maria.fernanda.etcheverry.${desk.id.slice(0, 4)}@${LONG_EMAIL_DOMAIN}`;
  return desk.addMember({ displayName: 'María Etcheverry', email });
}

async function expectUnbroken(page, text) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  expect(await findBrokenValues(page)).toEqual([]);
}

test('a seven-digit amount stays whole on a ticket and in its sheet', async ({ phone, page, desk, t }) => {
  await createLargeCost(desk);

  await openTimeAndCosts(phone, desk.technician, t);
  await expectUnbroken(page, TOTAL);
  await getButton(page, 'Toner').click();
  await expect(getSheet(page, 'Edit cost')).toBeVisible();
  await expectUnbroken(page, TOTAL);
});

test("a seven-digit amount stays whole in a customer's insights", async ({ phone, page, desk, t }) => {
  await createLargeCost(desk);
  await phone.launchSignedIn(desk.technician);

  await openCustomer(phone, 'Harbor Dental');
  await expectUnbroken(page, TOTAL);
  await getButton(page, t('customers:insights.monthCosts')).click();
  await expect(getButton(page, 'Toner')).toBeVisible();
  await expectUnbroken(page, TOTAL);
});

test('a seven-digit amount stays whole in the work log', async ({ phone, page, desk, t }) => {
  await createLargeCost(desk);
  await phone.launchSignedIn(desk.technician);

  await openCompleteWorkLog(phone, t);

  await expectUnbroken(page, TOTAL);
});

test('a seven-digit amount stays whole through sign-off', async ({ phone, page, desk }) => {
  const ticket = await createLargeCost(desk);
  await phone.launchSignedIn(desk.technician);
  await openTicket(phone, ticket.title);

  await openSignOff(page);
  await expectUnbroken(page, TOTAL);
  await handToCustomer(page);
  await expectUnbroken(page, TOTAL);
  await fillSignature(page, 'Jordan Ellis');
  await acceptSignature(page);
  await expectUnbroken(page, TOTAL);
});

test('a long email breaks only between its parts in the profile and the team', async ({ phone, page, desk, t }) => {
  await phone.launchSignedIn(await addMemberWithLongEmail(desk));

  await phone.openTab('more');
  await expectUnbroken(page, LONG_EMAIL_DOMAIN);
  await getButton(page, t('more:team.title')).click();
  await expect(page.getByText('Sam Okoro')).toBeVisible();
  await expectUnbroken(page, LONG_EMAIL_DOMAIN);
});

test('a long email breaks only between its parts in the sign-in', async ({ phone, page, desk }) => {
  const { email } = await addMemberWithLongEmail(desk);
  await phone.launch();

  await phone.requestSignInCode(email);

  await expectUnbroken(page, LONG_EMAIL_DOMAIN);
});

test('a toast leaves the add button uncovered', async ({ phone, page, desk }) => {
  const ticket = await desk.manager.api.createTicket();
  const streamResponse = page.waitForResponse(/\/events$/);
  await phone.launchSignedIn(desk.technician);
  await streamResponse;
  await phone.openTab('tickets');

  await desk.manager.api.updateRecord('tickets', ticket.id, { assigneeId: desk.technician.id });

  const toast = await getButton(page, /Ticket assigned to you/).boundingBox();
  const addButton = await getButton(page, 'Add ticket').boundingBox();
  expect(addButton.y + addButton.height).toBeLessThan(toast.y);
});
