import { openTicket } from './tickets.js';

export async function openTimeAndCosts(phone, member, t) {
  await phone.launchSignedIn(member);
  await openTicket(phone, 'Printer offline');
  await phone.page.getByRole('tab', { name: t('tickets:detail.timeAndCosts') }).click();
}

export async function fillCost(page, { description, quantity, unitPrice }) {
  await page.getByRole('textbox', { name: 'Description' }).fill(description);
  await page.getByRole('textbox', { name: 'Quantity' }).fill(quantity);
  await page.getByRole('textbox', { name: 'Unit price' }).fill(unitPrice);
}
