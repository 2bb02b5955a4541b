import { expect } from '@playwright/test';
import { getButton } from './controls.js';

export async function openWorkLog(phone, t) {
  await phone.openTab('more');
  await getButton(phone.page, t('more:workLog.title')).click();
  await expect(getButton(phone.page, t('workLog:export'))).toBeVisible();
}

/** Opens the work log and waits until it has loaded and the download has finished. */
export async function openCompleteWorkLog(phone, t) {
  const { page } = phone;
  await openWorkLog(phone, t);
  const summary = page.getByRole('group', { name: t('workLog:totals.time') });
  await expect(summary.or(page.getByText(t('workLog:emptyTitle')))).toBeVisible();
  await expect(page.getByText(t('workLog:incomplete'))).toBeHidden();
}
