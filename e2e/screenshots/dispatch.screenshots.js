import { getButton, getExactButton } from '../steps/controls.js';
import { openMemberVisits } from '../steps/teamBoard.js';
import { expect, test } from '../support/screenshotFixtures.js';

test("moving a technician's work", { tag: '@main' }, async ({ phone, page, desk, capture, t }) => {
  await phone.launchSignedIn(desk.manager);
  await openMemberVisits(page, t, 'Sam Okoro');
  await getButton(page, t('dispatch:move.title')).click();
  await expect(page.getByRole('checkbox').first()).toBeChecked();
  await capture('move-work');
  await getButton(page, t('dispatch:move.allTo')).click();
  await capture('move-work-colleagues');
  await page.getByRole('radio', { name: 'Lucía Ferreira' }).click();
  await capture('move-work-chosen');
  await page.getByRole('radio', { name: t('dispatch:move.range.everything') }).click();
  await getButton(page, /: Lucía$/)
    .first()
    .click();
  await page.getByRole('radio', { name: 'Maya Reyes' }).click();
  await capture('move-work-everything');
});

test('a new ticket with its visit', { tag: '@main' }, async ({ phone, page, desk, capture, t }) => {
  const customers = await desk.manager.api.listRecords('customers');
  await phone.launchSignedIn(desk.manager);
  await phone.openTab('tickets');
  await getButton(page, t('tickets:list.add')).click();
  await getExactButton(page, t('words.customer')).click();
  await page.keyboard.type(customers.find(({ name }) => name === 'Harbor Dental').phone);
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveCount(1);
  await capture('ticket-new-phone-search');
  await page.getByRole('radio', { name: 'Harbor Dental' }).click();
  await page.keyboard.type('Server room overheating');
  await page.getByRole('switch').click();
  await capture('ticket-new-with-visit');
  await getExactButton(page, t('visits:edit.technician')).click();
  await page.getByRole('radio', { name: 'Sam Okoro' }).click();
  await getButton(page, t('visits:site.label')).first().hover();
  await page.mouse.wheel(0, 600);
  await capture('ticket-new-visit-fields');
});

test('a second technician', { tag: '@main' }, async ({ phone, page, desk, capture, t }) => {
  await phone.launchSignedIn(desk.manager);
  await openMemberVisits(page, t, 'Sam Okoro');
  await getButton(page, 'Printer offline at reception').first().click();
  await getButton(page, t('dispatch:crew.add')).click();
  await page.getByRole('radio', { name: 'Lucía Ferreira' }).click();
  await getButton(page, t('dispatch:crew.with', { names: 'Lucía Ferreira' }))
    .last()
    .hover();
  await capture('visit-crew');
  await getButton(page, t('visitDetail:edit')).click();
  await page.getByRole('textbox', { name: t('visits:edit.address') }).fill('Rimac 1542');
  await page.getByRole('textbox', { name: t('words.notes') }).hover();
  await capture('visit-edit-crew');
});

test("a colleague's tickets", async ({ phone, page, desk, capture }) => {
  await phone.launchSignedIn(desk.manager);
  await phone.openTab('tickets');
  await getButton(page, /^Filters/).click();
  await page.getByRole('radio', { name: 'A colleague' }).click();
  await page.getByRole('radio', { name: 'Lucía Ferreira' }).click();
  await capture('tickets-filter-colleague');
  await getButton(page, /^Show \d+ tickets/).click();
  await capture('tickets-of-colleague');
});
