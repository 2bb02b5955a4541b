import { getButton } from './controls.js';

/** Types an address in the open visit form, and asks to save it as the site `name`. */
export async function enterNewSite(page, t, { name, address, accessNotes }) {
  await page.getByRole('textbox', { name: t('visits:edit.address') }).fill(address);
  await page.getByRole('checkbox', { name: t('visits:site.saveAsSite') }).click();
  await page.getByRole('textbox', { name: t('visits:site.name') }).fill(name);
  await page.getByRole('textbox', { name: t('customers:site.accessNotes') }).fill(accessNotes);
}

/** Opens the visit form of the open customer. */
export function openNewVisit(page, t) {
  return getButton(page, t('customers:detail.newVisit')).click();
}
