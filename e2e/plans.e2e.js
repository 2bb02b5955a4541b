import { chooseOption, getButton, pressInDialog } from './steps/controls.js';
import { openCustomer } from './steps/customers.js';
import { fillNewPlan } from './steps/plans.js';
import { pollRecords } from './steps/server.js';
import { expect, test } from './support/fixtures.js';

test('a plan that is added offline gets its visits, and a pause removes them', async ({ phone, page, desk, t }) => {
  const { api } = desk.manager;
  await api.createCustomer();
  await api.createChecklist();
  await phone.launchSignedIn(desk.manager);
  await openCustomer(phone, 'Harbor Dental');
  await expect(page.getByText('No plans yet')).toBeVisible();
  await phone.goOffline();

  await fillNewPlan(page, t, { title: 'Printer round', technicianName: desk.technician.displayName, weekCount: 3 });
  await chooseOption(page, 'Checklist', 'Printer service');
  await phone.expectAccessible();
  await getButton(page, 'Save plan').click();
  await getButton(page, /Every 3 weeks.*Printer round.*Next: Tomorrow, 9:00/).click();
  await expect(page.getByText('Its visits are updated once this change has been sent.')).toBeVisible();
  await phone.goOnline();

  await expect(getButton(page, /Scheduled/)).toHaveCount(2);
  await pollRecords(desk, 'tickets').toMatchObject([{ title: 'Printer round' }, { title: 'Printer round' }]);
  await pollRecords(desk, 'tasks').toHaveLength(4);
  await phone.expectAccessible();

  await getButton(page, 'Pause plan').click();
  await pressInDialog(page, 'Pause this plan?', 'Pause');

  await expect(getButton(page, /Scheduled/)).toHaveCount(0);
});
