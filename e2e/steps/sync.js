import { expect } from '@playwright/test';
import { goBack } from './controls.js';

export async function openSync(phone, t) {
  await phone.openTab('more');
  await phone.page.getByRole('button', { name: t('more:sync.title') }).click();
}

export async function waitForFirstSync(phone, t) {
  await openSync(phone, t);
  await expect(phone.page.getByText('Last sync: ').filter({ visible: true })).toBeVisible();
  await goBack(phone.page, t);
}
