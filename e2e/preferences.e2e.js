import { choosePreference } from './steps/account.js';
import { expect, test } from './support/fixtures.js';

test('a new display name reaches the team', async ({ phone, page, desk }) => {
  await phone.launchSignedIn(desk.technician);
  await phone.openTab('more');
  await page.getByRole('button', { name: 'Edit your name' }).click();
  await page.getByRole('textbox', { name: 'Display name' }).fill('Samuel Okoro');

  await page.getByRole('button', { name: 'Save name' }).click();

  await expect
    .poll(() => desk.manager.api.findRecord('members', desk.technician.id))
    .toMatchObject({ displayName: 'Samuel Okoro' });
  await expect(page.getByRole('dialog')).toBeHidden();
  await phone.expectAccessible();
});

test('the appearance changes at once and survives a restart', async ({ phone, page, desk }) => {
  const getSectionHeading = () => page.getByRole('heading', { name: 'Preferences' });
  await phone.launchSignedIn(desk.technician);
  await phone.openTab('more');

  await choosePreference(page, 'Appearance', 'Dark');
  await expect(getSectionHeading()).toHaveCSS('color', 'rgb(180, 190, 205)');

  await phone.restart();
  await phone.openTab('more');
  await expect(getSectionHeading()).toHaveCSS('color', 'rgb(180, 190, 205)');
});

test('the language changes at once and survives a restart', async ({ phone, page, desk }) => {
  await phone.launchSignedIn(desk.technician);
  await phone.openTab('more');

  await choosePreference(page, 'Language', 'Español');
  await expect(page.getByRole('heading', { name: 'Preferencias' })).toBeVisible();

  await phone.restart();
  await expect(page.getByRole('tab', { name: 'Visitas' })).toBeVisible();
});

test('the distance unit changes at once and survives a restart', async ({ phone, page, desk }) => {
  const { api } = desk.technician;
  const visit = await api.createVisit();
  await api.runVisitAction(visit.id, 'start-travel');
  await api.runVisitAction(visit.id, 'arrive', { mileageKm: 16.1 });
  await api.runVisitAction(visit.id, 'complete');
  await phone.launchSignedIn(desk.technician);
  await phone.openTab('more');

  await choosePreference(page, 'Distance', 'Miles');
  await phone.openTab('visits');
  await expect(page.getByText('1 of 1 done · 10.0 mi')).toBeVisible();

  await phone.restart();
  await expect(page.getByText('1 of 1 done · 10.0 mi')).toBeVisible();
});
