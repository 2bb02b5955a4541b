import { expect } from '@playwright/test';

import { getButton } from './scheduling.js';

export async function openWorkLog(phone, t) {
  await phone.openTab('more');
  await getButton(phone.page, t('more:workLog.title')).click();
  await expect(getButton(phone.page, t('workLog:export'))).toBeVisible();
}
