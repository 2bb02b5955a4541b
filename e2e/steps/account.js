import { expect } from '@playwright/test';

/** Stops comments from reaching the server while the phone stays online. Returns the function that lets them through. */
export async function blockCommentUploads(page) {
  const abortUpload = (route) => (route.request().method() === 'POST' ? route.abort() : route.fallback());
  await page.route('**/comments', abortUpload);
  return () => page.unroute('**/comments', abortUpload);
}

/** @param {'signOut'|'disconnect'} action */
export async function openLeaveDialog(phone, t, action) {
  await phone.openTab('more');
  await phone.page.getByRole('button', { name: t(`more:${action}.title`) }).click();
  const dialog = phone.page.getByRole('dialog', { name: t(`more:${action}.question`) });
  await expect(dialog).toBeVisible();
  return dialog;
}

/** @param {'signOut'|'disconnect'} action */
export async function leaveDesk(phone, t, action) {
  const dialog = await openLeaveDialog(phone, t, action);
  await dialog.getByRole('button', { name: t(`more:${action}.confirm`), exact: true }).click();
}

export async function choosePreference(page, title, optionLabel) {
  await page.getByRole('button', { name: `${title}: ` }).click();
  await page.getByRole('radio', { name: optionLabel }).click();
}

/** Makes the next read of the stored account fail, as a locked database would. */
export function failNextAccountRead(page) {
  return page.addInitScript(() => {
    const { get } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function getOrFail(key) {
      if (key !== 'account') return get.call(this, key);
      IDBObjectStore.prototype.get = get;
      throw new Error('database is locked');
    };
  });
}
