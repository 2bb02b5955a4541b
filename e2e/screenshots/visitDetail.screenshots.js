import { pressInDialog } from '../steps/controls.js';
import { openMemberVisits } from '../steps/teamBoard.js';
import { allowBackgroundLocation, openVisit, startFirstTravel, waitForMap } from '../steps/visitDetail.js';
import { expect, test } from '../support/screenshotFixtures.js';

const MINUTE_MS = 60_000;

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function launchOnVisit({ phone, page, desk, t }, customerName) {
  await phone.launchSignedIn(desk.technician);
  await openVisit(page, customerName);
  await waitForMap(page, t);
}

test('visit from start to completion', { tag: '@main' }, async ({ phone, page, desk, capture, t }) => {
  test.slow();
  await launchOnVisit({ phone, page, desk, t }, 'Harbor Dental');
  await capture('visit-scheduled');

  await pressButton(page, t('visitDetail:steps.startTravel'));
  await capture('visit-battery-warning');
  await pressInDialog(page, t('visitDetail:battery.title'), t('common:actions.continue'));
  await allowBackgroundLocation(page, t);
  await phone.devTools.replayRoute({ toFraction: 0.96 });
  await capture('visit-travelling');

  await phone.devTools.replayRoute({ fromFraction: 0.96 });
  await pressButton(page, t('visitDetail:steps.arrive'));
  await capture('visit-arrive');
  await pressButton(page, t('visitDetail:arrive.submit'));
  await phone.devTools.advanceClock(45 * MINUTE_MS);
  await pressButton(page, t('visitDetail:steps.complete'));
  await capture('visit-complete');

  await pressButton(page, t('completion:submit'));
  await pressInDialog(page, t('visitDetail:signOffOffer.title'), t('visitDetail:notNow'));
  await capture('visit-completed');
  await page.getByText(t('visitDetail:entries.addComment'), { exact: true }).hover();
  await page.mouse.wheel(0, 2000);
  await capture('visit-entries');
});

test('visit map and banner', async ({ phone, page, desk, capture, t }) => {
  await launchOnVisit({ phone, page, desk, t }, 'Harbor Dental');
  await startFirstTravel(page, t);
  await allowBackgroundLocation(page, t);
  await phone.devTools.replayRoute({ toFraction: 0.96 });

  await pressButton(page, t('visitDetail:map.open'));
  await expect(page.getByRole('button', { name: t('visitDetail:map.zoomIn') })).toBeVisible();
  await capture('visit-map');
  await pressButton(page, t('common:actions.back'));
  await pressButton(page, t('common:actions.back'));
  await capture('visit-banner');
  await openVisit(page, 'Kiln Bakery');
  await pressButton(page, t('visitDetail:steps.startTravel'));
  await capture('visit-second-start');
});

test('visit without location', async ({ phone, page, desk, capture, t }) => {
  await launchOnVisit({ phone, page, desk, t }, 'Little Oaks School');
  await phone.devTools.setLocationScenario('denied');
  await startFirstTravel(page, t);
  await capture('visit-location-denied');

  await pressButton(page, t('visitDetail:steps.arrive'));
  await capture('visit-arrive-manual');
  await pressButton(page, t('visitDetail:arrive.submit'));
  await phone.devTools.advanceClock(24 * 60 * MINUTE_MS);
  await capture('visit-forgotten');

  await pressButton(page, t('common:actions.moreActions'));
  await pressButton(page, t('visitDetail:cancel.submit'));
  await page.getByRole('textbox', { name: t('visitDetail:cancel.reason') }).fill('The school was closed');
  await capture('visit-cancel');
  await pressInDialog(page, t('visitDetail:cancel.title'), t('visitDetail:cancel.submit'));
  await pressInDialog(page, t('visitDetail:rescheduleOffer.title'), t('visitDetail:notNow'));
  await capture('visit-cancelled');
});

test("a colleague's visit", async ({ phone, page, desk, capture, t }) => {
  await phone.launchSignedIn(desk.secondTechnician);
  await openMemberVisits(page, t, 'Sam Okoro');
  await openVisit(page, 'Printer offline at reception');
  await waitForMap(page, t);
  await capture('visit-read-only');
});
