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
  const summary = page.getByRole('group', { name: t('work:totals.time') });
  await expect(summary.or(page.getByText(t('workLog:emptyTitle')))).toBeVisible();
  await expect(page.getByText(t('workLog:incomplete'))).toBeHidden();
}

/** Exports the open work log, and returns the content of the file. */
export async function exportCsv(phone, t) {
  await getButton(phone.page, t('workLog:export')).click();
  await expect.poll(() => phone.devTools.getSharedDocuments()).toHaveLength(1);
  const [{ content }] = await phone.devTools.getSharedDocuments();
  return content;
}
