import { pressInDialog } from './controls.js';

/** Opens the first visit to `customerName` on the Visits tab. */
export async function openVisit(page, customerName) {
  await page.getByRole('button', { name: customerName }).first().click();
}

/** Starts the first drive of an installation, through the battery warning. */
export async function startFirstTravel(page, t) {
  await page.getByRole('button', { name: t('visitDetail:steps.startTravel') }).click();
  await pressInDialog(page, t('visitDetail:battery.title'), t('common:actions.continue'));
}

export function allowBackgroundLocation(page, t) {
  return pressInDialog(page, t('visitDetail:always.title'), t('common:actions.continue'));
}

export function waitForMap(page, t) {
  return page.getByText(t('visitDetail:map.streetAttribution')).filter({ visible: true }).last().waitFor();
}
