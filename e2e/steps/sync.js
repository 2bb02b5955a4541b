import { expect } from '@playwright/test';
import { getButton, goBack, pressInDialog } from './controls.js';
import { openVisit } from './visitDetail.js';

export async function openSync(phone, t) {
  await phone.openTab('more');
  await phone.page.getByRole('button', { name: t('more:sync.title') }).click();
}

export async function waitForFirstSync(phone, t) {
  await openSync(phone, t);
  await expect(phone.page.getByText('Last sync: ').filter({ visible: true })).toBeVisible();
  await goBack(phone.page, t);
}

/** Completes 45 minutes on site offline while the office cancels the visit, and reconnects. */
export async function completeVisitCancelledMeanwhile({ phone, desk, t }) {
  const { page } = phone;
  const visit = await desk.technician.api.createVisit();
  await desk.technician.api.runVisitAction(visit.id, 'start-travel');
  await desk.technician.api.runVisitAction(visit.id, 'arrive');
  await phone.launchSignedIn(desk.technician);
  await openVisit(page, 'Harbor Dental');
  await phone.goOffline();
  await desk.manager.api.runVisitAction(visit.id, 'cancel');
  await phone.devTools.advanceClock(45 * 60_000);
  await getButton(page, t('visitDetail:steps.complete')).click();
  await pressInDialog(page, t('completion:title'), t('completion:submit'));
  await phone.goOnline();
}
