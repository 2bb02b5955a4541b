import { openComposer, openTicket, postComment, takePhotos } from '../steps/tickets.js';
import { expect, test } from '../support/screenshotFixtures.js';

const TICKET_TITLE = 'Printer offline at reception';
const BODY = 'Patch cable was crushed behind the desk. Replaced and rerouted it.';

test('composer', { tag: '@main' }, async ({ phone, page, desk, capture, t }) => {
  await phone.launchSignedIn(desk.technician);
  await openTicket(phone, TICKET_TITLE);
  await page.getByRole('button', { name: t('tickets:detail.comment'), exact: true }).click();
  await page.getByRole('button', { name: t('comments:composer.post.internal') }).click();
  await capture('composer-invalid');

  await page.getByRole('button', { name: t('comments:photos.gallery') }).click();
  await page.getByRole('textbox', { name: t('comments:composer.body') }).fill(BODY);
  await expect(page.getByRole('img', { name: t('comments:photos.numbered', { number: 2 }) })).toBeVisible();
  await capture('composer');
  await page.getByRole('button', { name: t('common:actions.close') }).click();
  await capture('composer-leave');
  await page.getByRole('button', { name: t('comments:draft.keep') }).click();
  await expect(page.getByText(t('comments:draft.label'))).toBeVisible();
  await capture('comments-draft');
});

test('composer refusals', async ({ phone, page, desk, capture }) => {
  const ticket = await desk.manager.api.createTicket({ title: 'Scanner jams on duplex' });
  await phone.launchSignedIn(desk.technician);
  await openTicket(phone, ticket.title);
  await openComposer(page);
  await page.getByRole('radio', { name: 'Public' }).click();
  await takePhotos(page, 5);
  await page.getByRole('button', { name: 'Camera', exact: true }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('composer-photo-limit');

  await page.getByRole('button', { name: 'Remove photo 5' }).click();
  await phone.devTools.setCameraPermission('denied');
  await page.getByRole('button', { name: 'Gallery' }).click();
  await expect(page.getByRole('button', { name: 'Allow camera in settings' })).toBeVisible();
  await capture('composer-camera-denied');

  await page.getByRole('textbox', { name: 'Comment' }).fill(`${BODY} `.repeat(80));
  await page.getByRole('button', { name: 'Post public comment' }).click();
  await capture('composer-too-long');

  await desk.manager.api.updateRecord('tickets', ticket.id, { status: 'closed' });
  await expect(page.getByText('This ticket is closed. Reopen it')).toBeVisible();
  await capture('composer-ticket-closed');
});

test('composer with a full photo queue', async ({ phone, page, desk, capture }) => {
  await phone.launchSignedIn(desk.technician);
  await openTicket(phone, TICKET_TITLE);
  await phone.goOffline();
  await page.evaluate(() => {
    globalThis.waydeskDevTools.services.fileStorage.getFileSize = async () => 30 * 1024 * 1024;
  });
  await openComposer(page);

  await page.getByRole('button', { name: 'Gallery' }).click();
  await expect(page.getByRole('alert')).toContainText('50 MB');
  await capture('composer-queue-full');
});

test('pending comment, upload and photo viewer', async ({ phone, page, desk, capture }) => {
  await phone.launchSignedIn(desk.technician);
  await openTicket(phone, TICKET_TITLE);
  await page.getByRole('tab', { name: 'Comments' }).click();
  await capture('comments-thread');

  await phone.goOffline();
  await page
    .getByRole('button', { name: /^Photo 1 of/ })
    .first()
    .click();
  await expect(page.getByText('This is a small preview')).toBeVisible();
  await capture('photo-viewer-offline');
  await page.getByRole('button', { name: 'Close' }).click();

  await postComment(page, { body: BODY, photoCount: 2 });
  await capture('comments-pending');
  await page.getByRole('button', { name: 'Photo 2 of 2' }).last().click();
  await capture('photo-viewer');
  await page.mouse.dblclick(120, 400, { delay: 30 });
  await capture('photo-viewer-zoomed');
  await page.getByRole('button', { name: 'Close' }).click();

  // The upload request is never answered, so its progress stays on screen.
  await page.route('**/media', () => {});
  await phone.goOnline();
  await expect(page.getByRole('progressbar', { name: 'Uploading photo 1 of 2' })).toBeVisible();
  await capture('comments-uploading');
});
