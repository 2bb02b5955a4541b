import { expect } from '@playwright/test';

export function getButton(page, name) {
  return page.getByRole('button', { name });
}

export function getSheet(page, title) {
  return page.getByRole('dialog', { name: title });
}

/** Opens the select field named `fieldName` and chooses `optionName`. */
export async function chooseOption(page, fieldName, optionName) {
  await getButton(page, fieldName).click();
  await page.getByRole('radio', { name: optionName }).click();
}

/** Sets a date (`YYYY-MM-DD`) or time (`HH:mm`) field, such as "Starts, time", in the preview's picker. */
export async function pickDateOrTime(page, fieldName, value) {
  await getButton(page, fieldName).click();
  await getSheet(page, fieldName).locator('input').fill(value);
  await getButton(page, 'Done').click();
}

/** Presses a sheet's submit button and waits until the sheet has closed. */
export async function saveSheet(page, submitLabel) {
  await getButton(page, submitLabel).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Presses `deleteLabel` and confirms the question that follows. */
export async function deleteAndConfirm(page, deleteLabel) {
  await getButton(page, deleteLabel).click();
  await getSheet(page, /^Delete this/)
    .getByRole('button', { name: 'Delete' })
    .click();
}

export async function pressInDialog(page, title, name) {
  await page.getByRole('dialog', { name: title }).getByRole('button', { name, exact: true }).click();
}

export async function goBack(page, t) {
  await page.getByRole('button', { name: t('common:actions.back'), exact: true }).click();
}

export function getExactButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}
