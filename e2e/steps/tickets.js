import { expect } from '@playwright/test';

export function getTicketCard(page, title) {
  return page.getByRole('button', { name: title });
}

/** The list mounts only the cards near the screen, so this pages through it, starting again from the top at its end. */
async function scrollToTicket(page, title) {
  const card = getTicketCard(page, title);
  const firstCard = page.getByRole('button', { name: /(Priority|Prioridad): / }).first();
  await firstCard.waitFor();
  await expect(async () => {
    if ((await card.count()) === 0) await firstCard.evaluate(scrollListByPage);
    // A card that the last scroll passed is about to be recycled, unless it comes back into view.
    await card.evaluate((element) => element.scrollIntoView({ block: 'nearest' }), null, { timeout: 300 });
    await expect(card).toBeInViewport({ timeout: 1000 });
  }).toPass({ intervals: [0], timeout: 30_000 });
}

function scrollListByPage(card) {
  let list = card;
  while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
  const isAtEnd = list.scrollTop + list.clientHeight >= list.scrollHeight - 1;
  list.scrollTop = isAtEnd ? 0 : list.scrollTop + list.clientHeight;
}

export async function openTicket(phone, title) {
  await phone.openTab('tickets');
  await scrollToTicket(phone.page, title);
  await getTicketCard(phone.page, title).click();
  await expect(phone.page.getByRole('heading', { name: title })).toBeVisible();
}

/** @param {string} statusLabel such as "In progress" */
export async function changeTicketStatus(page, statusLabel) {
  await page.getByRole('button', { name: /^Status: / }).click();
  await page.getByRole('radio', { name: new RegExp(`^${statusLabel}`) }).click();
  await expect(page.getByRole('dialog', { name: 'Status' })).toBeHidden();
}

export async function openComposer(page) {
  await page.getByRole('button', { name: 'Comment', exact: true }).click();
}

/** Takes photos in the open composer, which has none yet. */
export async function takePhotos(page, photoCount) {
  for (let photoNumber = 1; photoNumber <= photoCount; photoNumber += 1) {
    await page.getByRole('button', { name: 'Camera', exact: true }).click();
    await expect(page.getByText(`${photoNumber} of 5`, { exact: true })).toBeVisible();
  }
}

/** Posts an internal comment from a ticket or a visit. */
export async function postComment(page, { body, photoCount = 0 }) {
  await openComposer(page);
  await page.getByRole('textbox', { name: 'Comment' }).fill(body);
  await takePhotos(page, photoCount);
  await page.getByRole('button', { name: 'Post internal comment' }).click();
  await expect(page.getByRole('article').filter({ hasText: body })).toBeVisible();
}
