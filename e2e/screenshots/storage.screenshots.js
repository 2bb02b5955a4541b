import { getExactButton } from '../steps/controls.js';
import { openSync } from '../steps/sync.js';
import { openTicket } from '../steps/tickets.js';
import { expect, test } from '../support/screenshotFixtures.js';

/** Runs a write that fits only after the seven targets of EVICTION_ORDER up to the comments have been evicted. */
function writeToFullStorage(page) {
  return page.evaluate(() => {
    let attemptCount = 0;
    return globalThis.waydeskDevTools.services.cacheEviction.runWrite(async () => {
      attemptCount += 1;
      if (attemptCount <= 7) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    });
  });
}

test('full storage', { tag: '@main' }, async ({ phone, page, desk, capture, t }) => {
  await phone.launchSignedIn(desk.technician);
  await phone.openTab('more');
  await expect(page.getByText(t('sync:empty.title'))).toBeVisible();
  await phone.openTab('visits');

  await writeToFullStorage(page);
  await expect(page.getByText(t('sync:storageFull.toast'))).toBeVisible();
  await capture('storage-full-visits');

  await expect(page.getByText(t('sync:storageFull.toast'))).toBeHidden({ timeout: 10_000 });
  await openTicket(phone, 'Printer offline at reception');
  await page.getByRole('tab', { name: t('tickets:detail.comments') }).click();
  await expect(page.getByText(t('sync:storageFull.missing')).last()).toBeVisible();
  await capture('storage-full-comments');

  await getExactButton(page, t('actions.back')).click();
  await openSync(phone, t);
  await expect(page.getByText(t('sync:storageFull.message'))).toBeVisible();
  await capture('storage-full-sync');
});

test('diagnostics', { tag: '@main' }, async ({ phone, page, desk, capture, t }) => {
  await phone.launchSignedIn(desk.technician);
  await phone.openTab('more');
  await page.getByRole('button', { name: t('more:about.title') }).click();
  await expect(page.getByRole('button', { name: t('more:about.diagnostics.title') })).toBeVisible();
  await capture('about-diagnostics');
});
