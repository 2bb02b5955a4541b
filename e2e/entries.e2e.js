import { deleteAndConfirm, getButton, getSheet, saveSheet } from './steps/controls.js';
import { fillCost, openTimeAndCosts } from './steps/entries.js';
import { pollRecords } from './steps/server.js';
import { expect, test } from './support/fixtures.js';

const LONG_DESCRIPTION =
  'Replacement network interface card for the reception printer, with mounting bracket and a shielded two-metre patch cable';

/** Fails when the element is cut off by the viewport or an ancestor, or when its own content overflows it. */
async function expectFullyVisible(locator) {
  await locator.scrollIntoViewIfNeeded();
  await expect(locator).toBeInViewport({ ratio: 0.99 });
  expect(await locator.evaluate((element) => element.scrollWidth - element.clientWidth)).toBeLessThanOrEqual(0);
}

test('time is added to a ticket, edited and deleted', async ({ phone, page, desk, t }) => {
  const ticket = await desk.manager.api.createTicket();
  await openTimeAndCosts(phone, desk.technician, t);

  await getButton(page, 'Add time').click();
  await page.getByRole('textbox', { name: 'Duration' }).fill('1h30');
  await page.getByRole('textbox', { name: 'Note' }).fill('Remote diagnosis');
  await phone.expectAccessible();
  await saveSheet(page, 'Save time');
  await expect(page.getByRole('heading', { name: 'Time · 1 h 30 min' })).toBeVisible();
  await pollRecords(desk, 'time-entries').toMatchObject([{ ticketId: ticket.id, minutes: 90, billable: true }]);

  await getButton(page, 'Remote diagnosis').click();
  await page.getByRole('radio', { name: '45 min' }).click();
  await page.getByRole('switch', { name: 'Billable' }).click();
  await saveSheet(page, 'Save time');
  await pollRecords(desk, 'time-entries').toMatchObject([{ minutes: 45, billable: false }]);

  await getButton(page, 'Remote diagnosis').click();
  await deleteAndConfirm(page, 'Delete time');
  await expect(page.getByText('No time logged')).toBeVisible();
  await pollRecords(desk, 'time-entries').toEqual([]);
});

test('a cost is added to a visit, edited and deleted', async ({ phone, page, desk }) => {
  const visit = await desk.technician.api.createVisit();
  await phone.launchSignedIn(desk.technician);
  await getButton(page, 'Harbor Dental').click();

  await getButton(page, 'Add cost').click();
  await fillCost(page, { description: 'Patch cable', quantity: '3', unitPrice: '12.50' });
  await phone.expectAccessible();
  await saveSheet(page, 'Save cost');
  await expect(page.getByRole('heading', { name: 'Costs · $37.50' })).toBeVisible();
  await pollRecords(desk, 'costs').toMatchObject([{ visitId: visit.id, total: '37.50' }]);

  await getButton(page, 'Patch cable').click();
  await page.getByRole('textbox', { name: 'Quantity' }).fill('1,5');
  await saveSheet(page, 'Save cost');
  await pollRecords(desk, 'costs').toMatchObject([{ total: '18.75' }]);

  await getButton(page, 'Patch cable').click();
  await deleteAndConfirm(page, 'Delete cost');
  await expect(getButton(page, 'Patch cable')).toHaveCount(0);
  await pollRecords(desk, 'costs').toEqual([]);
});

test.describe('on a 320 pt screen', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('a 120-character description hides no amount or control', async ({ phone, page, desk, t }) => {
    const { api } = desk.technician;
    const ticket = await api.createTicket();
    await api.createCost({ ticketId: ticket.id, description: LONG_DESCRIPTION, quantity: '12', unitPrice: '1049.95' });
    await openTimeAndCosts(phone, desk.technician, t);

    const row = getButton(page, LONG_DESCRIPTION);
    await expectFullyVisible(row.getByText(LONG_DESCRIPTION));
    await expectFullyVisible(row.getByText('12 × $1,049.95'));
    await expectFullyVisible(row.getByText('$12,599.40'));
    await expectFullyVisible(page.getByRole('heading', { name: 'Costs · $12,599.40' }));
    await expectFullyVisible(getButton(page, 'Add cost'));

    await row.click();
    const sheet = getSheet(page, 'Edit cost');
    await expectFullyVisible(sheet.getByRole('textbox', { name: 'Quantity' }));
    await expectFullyVisible(sheet.getByRole('textbox', { name: 'Unit price' }));
    await expectFullyVisible(sheet.getByText('$12,599.40'));
    await expectFullyVisible(getButton(page, 'Delete cost'));
    await expectFullyVisible(getButton(page, 'Save cost'));
  });
});
