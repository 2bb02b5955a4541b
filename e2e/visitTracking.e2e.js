import { pressInDialog } from './steps/controls.js';
import { allowBackgroundLocation, openVisit, startFirstTravel, waitForMap } from './steps/visitDetail.js';
import { expect, test } from './support/fixtures.js';

const ROUTE_END = { lat: -34.909711, lng: -56.207242 };
const MINUTE_MS = 60_000;

async function arrive(page) {
  await page.getByRole('button', { name: 'Arrive', exact: true }).click();
  await pressInDialog(page, 'Arrive on site', 'Confirm arrival');
}

test('Acceptance check 6: a tracked 12.3 km drive ends on site with its mileage', async ({ phone, page, desk, t }) => {
  const { api } = desk.technician;
  const visit = await api.createVisit(ROUTE_END);
  await phone.launchSignedIn(desk.technician);
  await openVisit(page, 'Harbor Dental');

  await startFirstTravel(page, t);
  await allowBackgroundLocation(page, t);
  await phone.devTools.replayRoute({});
  await arrive(page);

  await expect(page.getByRole('button', { name: 'Complete', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Mileage: 12.3 km' })).toBeVisible();
  await expect.poll(() => api.findRecord('visits', visit.id)).toMatchObject({ status: 'on_site', mileageKm: 12.3 });
  await phone.expectAccessible();
});

test('the battery warning shows only once', async ({ phone, page, desk, t }) => {
  const { api } = desk.technician;
  const firstVisit = await api.createVisit();
  const bakery = await api.createCustomer({ name: 'Kiln Bakery' });
  const secondVisit = await api.createVisit({ customerId: bakery.id });
  await phone.launchSignedIn(desk.technician);
  await openVisit(page, 'Harbor Dental');
  await startFirstTravel(page, t);
  await allowBackgroundLocation(page, t);
  await expect.poll(() => api.findRecord('visits', firstVisit.id)).toMatchObject({ status: 'travelling' });
  await api.runVisitAction(firstVisit.id, 'cancel');
  await phone.restart();
  await expect(page.getByRole('button', { name: /Cancelled/ })).toBeVisible();

  await openVisit(page, 'Kiln Bakery');
  await page.getByRole('button', { name: 'Start travel' }).click();

  await expect.poll(() => api.findRecord('visits', secondVisit.id)).toMatchObject({ status: 'travelling' });
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('Acceptance check 7: completing after 45 minutes logs them on the visit and its ticket', async ({
  phone,
  page,
  desk,
}) => {
  const { api } = desk.technician;
  const ticket = await api.createTicket();
  const visit = await api.createVisit({ customerId: ticket.customerId, ticketId: ticket.id });
  await phone.launchSignedIn(desk.technician);
  await openVisit(page, 'Harbor Dental');
  await page.getByRole('button', { name: 'Already on site' }).click();
  await pressInDialog(page, 'Already on site', 'Confirm arrival');
  await phone.devTools.advanceClock(45 * MINUTE_MS);

  await page.getByRole('button', { name: 'Complete', exact: true }).click();
  await pressInDialog(page, 'Complete visit', 'Complete visit');
  await pressInDialog(page, 'Visit completed', 'Not now');

  await expect(page.getByRole('heading', { name: 'Time · 45 min' })).toBeVisible();
  await expect
    .poll(() => api.listRecords('time-entries'))
    .toMatchObject([{ minutes: 45, visitId: visit.id, ticketId: ticket.id }]);
  await page.getByRole('button', { name: /^Ticket #1/ }).click();
  await page.getByRole('tab', { name: 'Time & costs' }).click();
  await expect(page.getByRole('heading', { name: 'Time · 45 min' })).toBeVisible();
});

test('Acceptance check 11: with location denied, travel starts and mileage is manual', async ({
  phone,
  page,
  desk,
  t,
}) => {
  const { api } = desk.technician;
  const visit = await api.createVisit();
  await phone.launchSignedIn(desk.technician);
  await phone.devTools.setLocationScenario('denied');
  await openVisit(page, 'Harbor Dental');

  await startFirstTravel(page, t);

  await expect(page.getByText('Mileage is manual', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Mileage: not recorded' }).click();
  await page.getByRole('textbox', { name: 'Mileage' }).fill('18,4');
  await page.getByRole('button', { name: 'Save mileage' }).click();
  await expect(page.getByRole('button', { name: 'Mileage: 18.4 km' })).toBeVisible();
  await expect
    .poll(() => api.findRecord('visits', visit.id))
    .toMatchObject({ status: 'travelling', mileageKm: 18.4, mileageSource: 'manual' });
});

test('an offline drive survives a restart halfway', async ({ phone, page, desk, t }) => {
  const { api } = desk.technician;
  const visit = await api.createVisit();
  await phone.launchSignedIn(desk.technician);
  await openVisit(page, 'Harbor Dental');
  await phone.goOffline();
  await startFirstTravel(page, t);
  await allowBackgroundLocation(page, t);
  await phone.devTools.replayRoute({ toFraction: 0.5 });

  await phone.restart();
  await page.getByRole('button', { name: /Travelling to Harbor Dental.*GPS on/ }).click();
  await phone.devTools.replayRoute({ fromFraction: 0.5 });
  await arrive(page);
  await phone.goOnline();

  await expect.poll(() => api.findRecord('visits', visit.id)).toMatchObject({ status: 'on_site', mileageKm: 12.3 });
});

test('the map says when a pin is outside the street map', async ({ phone, page, desk, t }) => {
  await desk.technician.api.createVisit({ lat: 52.52, lng: 13.405 });
  await phone.launchSignedIn(desk.technician);

  await openVisit(page, 'Harbor Dental');

  await waitForMap(page, t);
  await expect(page.getByText('No street map for this area')).toBeVisible();
});

test('without WebGL the map gives way to the coordinates', async ({ phone, page, desk }) => {
  await desk.technician.api.createVisit(ROUTE_END);
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
  await phone.launchSignedIn(desk.technician);

  await openVisit(page, 'Harbor Dental');

  await expect(page.getByText('-34.90971, -56.20724')).toBeVisible();
});
