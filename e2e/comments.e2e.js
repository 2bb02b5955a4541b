import { openComposer, openTicket, postComment, takePhotos } from './steps/tickets.js';
import { expect, test } from './support/fixtures.js';

function countLoadedImages(locator) {
  return locator.locator('img').evaluateAll((images) => images.filter((image) => image.naturalWidth > 0).length);
}

async function openNewTicket(phone, desk) {
  await desk.manager.api.createTicket({ title: 'Printer offline', status: 'open' });
  await phone.launchSignedIn(desk.technician);
  await openTicket(phone, 'Printer offline');
}

async function openTicketWithLongThread(phone, desk) {
  const { api } = desk.manager;
  const { id: ticketId } = await api.createTicket({ title: 'Printer offline' });
  for (let number = 1; number <= 60; number += 1) {
    await api.createComment({ ticketId, body: `Update ${number}.` });
  }
  await phone.launchSignedIn(desk.technician);
  await openTicket(phone, 'Printer offline');
}

test('Acceptance check 5: a comment shows 2 thumbnails, and a 6th photo is refused', async ({ phone, page, desk }) => {
  await openNewTicket(phone, desk);

  await postComment(page, { body: 'Replaced the patch cable', photoCount: 2 });
  await expect
    .poll(() => desk.manager.api.listRecords('comments'))
    .toMatchObject([{ photoKeys: [expect.any(String), expect.any(String)] }]);
  await expect.poll(() => countLoadedImages(page.getByRole('article'))).toBe(2);

  await openComposer(page);
  await takePhotos(page, 5);
  await page.getByRole('button', { name: 'Camera', exact: true }).click();
  await expect(page.getByRole('alert')).toContainText('A comment can have up to 5 photos');
  await expect(page.getByRole('button', { name: /^Remove photo/ })).toHaveCount(5);
});

test('a draft and its photo survive a restart', async ({ phone, page, desk }) => {
  await openNewTicket(phone, desk);
  await openComposer(page);
  await page.getByRole('textbox', { name: 'Comment' }).fill('The cable is crushed');
  await takePhotos(page, 1);

  await phone.restart();
  await openTicket(phone, 'Printer offline');
  await openComposer(page);

  await expect(page.getByRole('textbox', { name: 'Comment' })).toHaveValue('The cable is crushed');
  await expect(page.getByRole('img', { name: 'Photo 1' })).toBeVisible();
});

test('thumbnails are shown offline after a restart', async ({ phone, page, desk }) => {
  await openNewTicket(phone, desk);
  await postComment(page, { body: 'Replaced the patch cable', photoCount: 2 });
  await expect(page.getByRole('article')).not.toContainText('Pending');

  await phone.goOffline();
  await phone.restart();
  await openTicket(phone, 'Printer offline');
  await page.getByRole('tab', { name: 'Comments 1' }).click();

  await expect.poll(() => countLoadedImages(page.getByRole('article'))).toBe(2);
});

test('a swipe in the photo viewer shows the next photo', async ({ phone, page, desk }) => {
  await openNewTicket(phone, desk);
  await postComment(page, { body: 'Replaced the patch cable', photoCount: 2 });
  await page.getByRole('button', { name: 'Photo 1 of 2' }).click();
  await expect(page.getByRole('img', { name: 'Photo 1 of 2' })).toBeVisible();

  await page.mouse.move(300, 400);
  await page.mouse.down();
  await page.mouse.move(80, 400, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: 'Photo 2 of 2' })).toBeVisible();
});

test('a long thread opens at its newest comment', async ({ phone, page, desk }) => {
  await openTicketWithLongThread(phone, desk);

  await page.getByRole('tab', { name: 'Comments 60' }).click();

  await expect(page.getByText('Update 60.')).toBeInViewport();
});

for (const tabName of ['Overview', 'Comments 60']) {
  test(`a comment posted from the tab "${tabName}" of a long thread is in view`, async ({ phone, page, desk }) => {
    await openTicketWithLongThread(phone, desk);
    await page.getByRole('tab', { name: tabName }).click();

    await postComment(page, { body: 'Replaced the cable' });

    await expect(page.getByRole('article').filter({ hasText: 'Replaced the cable' })).toBeInViewport({ ratio: 1 });
  });
}
