import { fillCost, openTimeAndCosts } from './steps/entries.js';
import {
  acceptSignature,
  fillSignature,
  getSignaturePad,
  handToCustomer,
  openSignOff,
  readInk,
} from './steps/signOff.js';
import { openTicket } from './steps/tickets.js';
import { expect, test } from './support/fixtures.js';

function getPromptHeading(page) {
  return page.getByRole('heading', { name: 'Sign in again' });
}

test('a lost phone locks by itself, and stays locked after an offline restart', async ({
  phone,
  page,
  server,
  desk,
}) => {
  await desk.manager.api.createCustomer({ name: 'Harbor Dental' });
  await phone.launchSignedIn(desk.technician);
  await phone.openTab('customers');
  await expect(page.getByText('Harbor Dental')).toBeVisible();

  await server.revokeSessions(desk.technician.email);
  await expect(getPromptHeading(page)).toBeVisible();
  await expect(page.getByText('Harbor Dental')).toBeHidden();
  await phone.expectAccessible();
  await phone.goOffline();
  await phone.restart();

  await expect(getPromptHeading(page)).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('a signature drawn before the session is revoked is there after signing in', async ({
  phone,
  page,
  server,
  desk,
}) => {
  await desk.technician.api.createTicket({ status: 'in_progress' });
  await phone.launchSignedIn(desk.technician);
  await openTicket(phone, 'Printer offline');
  await openSignOff(page);
  await handToCustomer(page);
  await fillSignature(page, 'Jordan Ellis');
  const ink = await readInk(page);

  await server.revokeSessions(desk.technician.email);
  await expect(getPromptHeading(page)).toBeVisible();
  await phone.signIn(desk.technician.email);

  await expect(getSignaturePad(page)).toBeVisible();
  expect(await readInk(page)).toBe(ink);
  await acceptSignature(page);
  await expect.poll(() => desk.manager.api.listRecords('signatures')).toMatchObject([{ signerName: 'Jordan Ellis' }]);
});

test('a cost typed before the session expires is saved after signing in', async ({ phone, page, desk, t }) => {
  await desk.manager.api.createTicket();
  await openTimeAndCosts(phone, desk.technician, t);
  await page.getByRole('button', { name: 'Add cost' }).click();
  await fillCost(page, { description: 'Patch cable', quantity: '3', unitPrice: '12.50' });

  await phone.expireSession(desk.technician);
  await expect(getPromptHeading(page)).toBeVisible();
  await phone.signIn(desk.technician.email);
  await page.getByRole('button', { name: 'Save cost' }).click();

  await expect.poll(() => desk.manager.api.listRecords('costs')).toMatchObject([{ total: '37.50' }]);
});
