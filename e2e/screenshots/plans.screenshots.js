import { getButton, goBack, pressInDialog } from '../steps/controls.js';
import { openCustomer } from '../steps/customers.js';
import { fillNewPlan } from '../steps/plans.js';
import { expect, test } from '../support/screenshotFixtures.js';

async function scrollToHeading(page, name) {
  await page.getByRole('heading', { name, exact: true }).evaluate((heading) => heading.scrollIntoView());
}

test('a maintenance plan', { tag: '@main' }, async ({ phone, page, desk, capture, t }) => {
  await phone.launchSignedIn(desk.manager);
  await openCustomer(phone, 'Harbor Dental');
  await fillNewPlan(page, t, { title: 'Backup check', technicianName: 'Lucía Ferreira', weekCount: 2 });
  await page.getByRole('textbox', { name: t('plans:fields.title') }).scrollIntoViewIfNeeded();
  await capture('plans-form');
  await scrollToHeading(page, t('plans:preview.title'));
  await capture('plans-form-preview');
  await getButton(page, t('plans:form.save')).click();

  await getButton(page, /^[^#]*Lucía Ferreira.*Backup check/)
    .first()
    .click();
  await expect(page.getByRole('heading', { name: t('plans:detail.visits') })).toBeVisible();
  await capture('plans-detail');
  await getButton(page, t('plans:pause.action')).click();
  await capture('plans-pause');
  await pressInDialog(page, t('plans:pause.title'), t('plans:pause.confirm'));
  await expect(page.getByRole('heading', { name: t('plans:detail.visits') })).toBeHidden();
  await capture('plans-paused');
  await goBack(page, t);
  await scrollToHeading(page, t('plans:section.title'));
  await capture('plans-section');
});

test('a plan that needs attention', async ({ phone, page, desk, capture }) => {
  const { api } = desk.manager;
  const { id: customerId } = await api.createCustomer({ name: 'Aduana Terminal' });
  const { id: siteId } = await api.createSite({ customerId });
  const title = 'Inspection of the fire doors, emergency lighting and server room cooling on all four floors';
  await api.createMaintenancePlan({ customerId, siteId, title, firstStart: '2020-03-31T12:00:00.000Z' });
  await api.deleteRecord('sites', siteId);
  await phone.launchSignedIn(desk.manager);
  await openCustomer(phone, 'Aduana Terminal');
  await expect(page.getByText('Its site was deleted')).toBeVisible();
  await scrollToHeading(page, 'Maintenance plans');
  await capture('plans-section-attention');

  await getButton(page, /Its site was deleted/).click();
  await capture('plans-attention');
  await getButton(page, 'Choose another site').click();
  await page.getByRole('textbox', { name: 'Repeat every' }).fill('0');
  await getButton(page, 'Save plan').click();
  await capture('plans-form-invalid');
});
