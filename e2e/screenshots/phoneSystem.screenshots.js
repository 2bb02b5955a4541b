import { openSync } from '../steps/sync.js';
import { openComposer, openTicket } from '../steps/tickets.js';
import { expect, test } from '../support/screenshotFixtures.js';

const TICKET_TITLE = 'Printer offline at reception';

test('time zone change', { tag: '@main' }, async ({ phone, page, desk, capture, t }) => {
  await phone.launchSignedIn(desk.technician);

  await phone.devTools.setAppActive(false);
  await page.evaluate(() => globalThis.waydeskDevTools.services.appLifecycle.changeTimeZone());
  await phone.devTools.setAppActive(true);

  await expect(page.getByText(t('common:timeZone.title'))).toBeVisible();
  await capture('time-zone-changed');
});

test('termination while the camera is open', async ({ phone, page, desk, capture }) => {
  await phone.launchSignedIn(desk.technician);
  await openTicket(phone, TICKET_TITLE);
  await openComposer(page);
  await page.getByRole('textbox', { name: 'Comment' }).fill('Patch cable was crushed behind the desk.');
  await page.evaluate(() => {
    globalThis.waydeskDevTools.services.imagePicker.takePhoto = () => {
      globalThis.isCameraOpen = true;
      return new Promise(() => {});
    };
  });
  await page.getByRole('button', { name: 'Camera', exact: true }).click();
  await page.waitForFunction(() => globalThis.isCameraOpen);

  await page.reload();
  await expect(page.getByText('Take or choose it again')).toBeVisible();
  await capture('composer-photo-lost');

  await page.evaluate(() => {
    globalThis.waydeskDevTools.services.imagePicker.takePhoto = async () => ({ status: 'unavailable', uris: [] });
  });
  await page.getByRole('button', { name: 'Camera', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Restart Waydesk' })).toBeVisible();
  await capture('composer-picker-unavailable');
});

test('Sync now without a connection', async ({ phone, page, desk, capture, t }) => {
  await phone.launchSignedIn(desk.technician);
  await openSync(phone, t);
  await phone.goOffline();

  await page.getByRole('button', { name: 'Sync now' }).click();

  await expect(page.getByText('No connection. Check your signal')).toBeVisible();
  await capture('sync-no-connection');
});
