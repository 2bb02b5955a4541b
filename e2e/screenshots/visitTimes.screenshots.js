import { getExactButton } from '../steps/controls.js';
import { allowBackgroundLocation, openVisit, startFirstTravel, waitForMap } from '../steps/visitDetail.js';
import { expect, test } from '../support/screenshotFixtures.js';

const MINUTE_MS = 60_000;

/** Records a fix every minute at the phone's position, as a parked phone does. */
function stayParked(page, minutes) {
  return page.evaluate(async (count) => {
    const { clock, locationService } = globalThis.waydeskDevTools.services;
    const position = await locationService.getCurrentPosition();
    const startMs = clock.now();
    const times = Array.from({ length: count }, (_, index) => new Date(startMs + (index + 1) * 60_000).toISOString());
    await clock.advance(count * 60_000);
    await locationService.emitPoints(times.map((ts) => ({ ...position, accuracyM: 8, ts })));
  }, minutes);
}

function getPastInstant(minutes) {
  return new Date(Date.now() - minutes * MINUTE_MS).toISOString();
}

/** Creates a visit to a new customer, and takes each step of `minutesAgoByStep`. */
async function createVisit({ technician, manager }, customerName, minutesAgoByStep) {
  const customer = await manager.api.createCustomer({ name: customerName });
  const plan = { address: 'Rambla 25 de Agosto 400', plannedStart: getPastInstant(5), plannedEnd: getPastInstant(-55) };
  const visit = await technician.api.createVisit({ customerId: customer.id, ...plan });
  for (const [step, minutes] of Object.entries(minutesAgoByStep)) {
    const mileage = step === 'arrive' && { mileageKm: 9.1, mileageSource: 'gps_incomplete' };
    await technician.api.runVisitAction(visit.id, step, { occurredAt: getPastInstant(minutes), ...mileage });
  }
  return visit;
}

test('stops of a drive, and a corrected arrival', { tag: '@main' }, async ({ phone, page, desk, capture, t }) => {
  test.slow();
  await phone.launchSignedIn(desk.technician);
  await openVisit(page, 'Harbor Dental');
  await waitForMap(page, t);
  await startFirstTravel(page, t);
  await allowBackgroundLocation(page, t);
  await phone.devTools.replayRoute({ toFraction: 0.5 });
  await page.getByRole('button', { name: t('visitDetail:undoTravel.action') }).scrollIntoViewIfNeeded();
  await capture('visit-times-actions');
  await getExactButton(page, t('visitDetail:undoTravel.action')).click();
  await capture('visit-times-undo');
  await getExactButton(page, t('visitDetail:undoTravel.keep')).click();

  await stayParked(page, 60);
  await phone.devTools.replayRoute({ fromFraction: 0.5 });
  await stayParked(page, 20);
  await getExactButton(page, t('visitDetail:steps.arrive')).click();
  await expect(page.getByRole('radio')).toHaveCount(2);
  await capture('visit-times-stops');
  await getExactButton(page, t('visitDetail:arrive.submit')).click();

  await getExactButton(page, t('visitDetail:correction.title')).click();
  await page.getByRole('radio').first().click();
  await capture('visit-times-correction');
  await phone.expectAccessible();
});

test('a visit cancelled on site', { tag: '@main' }, async ({ phone, page, desk, capture, t }) => {
  const visit = await createVisit(desk, 'Aduana Marine', { 'start-travel': 130, arrive: 110, cancel: 60 });
  await desk.technician.api.updateRecord('visits', visit.id, { stoppedAt: getPastInstant(20) });
  await desk.technician.api.createTimeEntry({ visitId: visit.id, start: getPastInstant(80), minutes: 15 });
  await phone.launchSignedIn(desk.technician);

  await openVisit(page, 'Aduana Marine');
  await expect(page.getByText(t('visitDetail:lateStop.on_site.title'))).toBeVisible();
  await capture('visit-times-cancelled');
  await getExactButton(page, t('visitDetail:correction.title')).click();
  await capture('visit-times-correction-cancelled');
});

test('time that is already logged', { tag: '@main' }, async ({ phone, page, desk, capture, t }) => {
  await createVisit(desk, 'Belgrano Hotel', { 'start-travel': 70, arrive: 55, complete: 14 });
  await createVisit(desk, 'Aduana Marine', { 'start-travel': 48, arrive: 48 });
  await phone.launchSignedIn(desk.technician);

  await openVisit(page, 'Aduana Marine');
  await getExactButton(page, t('visitDetail:steps.complete')).click();
  await expect(page.getByText(t('visitDetail:overlap.title'))).toBeVisible();
  await capture('visit-times-overlap');
});
