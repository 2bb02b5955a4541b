import { addDays, addHours, format, startOfHour } from 'date-fns';
import { chooseOption, getButton, getSheet, pickDateOrTime, saveSheet } from '../steps/controls.js';
import { openMemberVisits } from '../steps/teamBoard.js';
import { expect, test } from '../support/screenshotFixtures.js';

const LONG_NAME = 'Cooperativa Nacional de Productores y Distribuidores de Equipamiento Odontológico del Litoral';
const LONG_ADDRESS =
  'Avenida General José Gervasio Artigas 12345, Edificio Torre de los Profesionales, piso 14, oficina 1402';

function getInstant(offsetHours) {
  return addHours(startOfHour(Date.now()), offsetHours).toISOString();
}

function getDateText(offsetDays) {
  return format(addDays(Date.now(), offsetDays), 'yyyy-MM-dd');
}

async function openVisitEdit(page, visitName) {
  await getButton(page, visitName).first().click();
  await getButton(page, 'Edit visit').click();
  await expect(getButton(page, 'Save visit')).toBeVisible();
}

test('visits list and a new visit', { tag: '@main' }, async ({ phone, page, desk, capture, t }) => {
  await phone.launchSignedIn(desk.technician);
  await expect(getButton(page, 'Printer offline at reception')).toBeVisible();
  await expect(getButton(page, t('changes:count', { count: 2 }))).toBeVisible();
  await capture('visits-list');

  await getButton(page, t('visits:list.add')).click();
  await expect(getButton(page, t('visits:edit.save'))).toBeVisible();
  await capture('visit-edit-new');
  await getButton(page, t('words.customer')).click();
  await capture('visit-edit-customer-picker');
  await page.getByRole('searchbox').fill('harb');
  await page.getByRole('radio', { name: 'Harbor Dental' }).click();
  await getButton(page, t('words.ticket')).click();
  await capture('visit-edit-ticket-picker');
  await page.getByRole('radio', { name: 'Printer offline at reception' }).click();
  await capture('visit-edit-filled');
  await getButton(page, t('visits:pin.ofSite')).click();
  await expect(getButton(page, t('visitDetail:map.zoomIn'))).toBeVisible();
  await capture('visit-edit-pin');
});

test('visits list states', async ({ phone, page, desk, capture }) => {
  const { api } = desk.technician;
  const customer = await api.createCustomer({ name: LONG_NAME, address: LONG_ADDRESS });
  const fields = { customerId: customer.id, address: LONG_ADDRESS };
  await api.createVisit({ ...fields, plannedStart: getInstant(-72) });
  const activeVisit = await api.createVisit({ ...fields, plannedStart: getInstant(0), plannedEnd: getInstant(26) });
  await api.runVisitAction(activeVisit.id, 'start-travel');
  await api.runVisitAction(activeVisit.id, 'arrive', { mileageKm: 8.4 });
  await phone.launchSignedIn(desk.technician);
  await expect(getButton(page, 'Printer offline at reception')).toBeVisible();
  await capture('visits-list-active');
  await page.getByRole('heading', { name: 'Today' }).hover();
  await page.mouse.wheel(0, 400);
  await expect(page.getByRole('heading', { name: 'Overdue' })).toBeInViewport();
  await capture('visits-list-overdue');

  await getButton(page, LONG_NAME).first().click();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Edit visit').click();
  await expect(getButton(page, 'Save visit')).toBeVisible();
  await capture('visit-edit-locked');
});

test('visits list on a new desk', async ({ phone, page, server, capture }) => {
  const desk = await server.createDesk();
  await phone.launchSignedIn(desk.technician);
  await expect(page.getByText('No visits scheduled')).toBeVisible();
  await capture('visits-list-empty');

  await phone.goOffline();
  await getButton(page, 'Schedule a visit').click();
  await getButton(page, /^Customer/).click();
  await capture('visit-edit-no-customers');
  await getButton(page, 'New customer').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Harbor Dental');
  await capture('visit-edit-new-customer');
  await saveSheet(page, 'Save customer');
  await pickDateOrTime(page, 'Starts, date', getDateText(2));
  await getButton(page, 'Save visit').click();
  await expect(getButton(page, /Harbor Dental.*Pending/)).toBeVisible();
  await capture('visits-list-pending');
});

test('visits list with a refused change and past days', async ({ phone, page, server, capture, t }) => {
  const desk = await server.createDesk();
  const { api } = desk.technician;
  const visit = await api.createVisit({ plannedStart: getInstant(24) });
  const pastVisit = await api.createVisit({ customerId: visit.customerId, plannedStart: getInstant(-24) });
  await api.runVisitAction(pastVisit.id, 'cancel');
  await phone.launchSignedIn(desk.technician);
  await openVisitEdit(page, 'Scheduled');
  await phone.goOffline();
  await page.getByRole('textbox', { name: 'Notes' }).fill('Ask for Jordan');
  await getButton(page, 'Save visit').click();
  await getButton(page, 'Back').click();
  await desk.manager.api.updateRecord('visits', visit.id, { technicianId: desk.manager.id });
  await phone.goOnline();
  await openMemberVisits(page, t, 'Maya Reyes');
  await expect(getButton(page, 'Not sent')).toBeVisible();
  await capture('visits-list-failed');
});

test('visit edit states', async ({ phone, page, desk, capture, t }) => {
  await phone.launchSignedIn(desk.manager);
  await openMemberVisits(page, t, 'Sam Okoro');
  await openVisitEdit(page, 'Card terminal drops Wi-Fi');
  await pickDateOrTime(page, 'Starts, time', '10:30');
  await expect(page.getByText(/^Overlaps/)).toBeVisible();
  await capture('visit-edit-overlap');
  await getButton(page, 'Technician').click();
  await capture('visit-edit-technician-picker');
  await page.getByRole('searchbox').fill('sam');
  await page.getByRole('radio', { name: 'Sam Okoro' }).click();
  await getButton(page, 'Delete visit').click();
  await capture('visit-edit-delete');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Close').click();
  await capture('visit-edit-discard');
});

test('visit edit errors', async ({ phone, page, desk, capture }) => {
  await phone.launchSignedIn(desk.technician);
  await phone.devTools.setLocationScenario('denied');
  await getButton(page, 'Add visit').click();
  await pickDateOrTime(page, 'Ends, date', getDateText(-2));
  await getButton(page, 'Save visit').click();
  await capture('visit-edit-errors');

  await getButton(page, 'Add a map pin').click();
  await expect(getButton(page, 'Zoom in')).toBeVisible();
  await capture('visit-edit-pin-empty');
  await getSheet(page, 'Site pin').getByRole('textbox').fill('https://maps.app.goo.gl/AbC123');
  await getButton(page, 'Use my location').click();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await capture('visit-edit-pin-errors');
  await getSheet(page, 'Site pin').getByRole('textbox').fill('-34.9076, -56.2085');
  await saveSheet(page, 'Use this pin');
  await chooseOption(page, /^Customer/, 'Alder Legal');
  await capture('visit-edit-pin-placed');
});

test('visits list before the first download', async ({ phone, page, desk, capture }) => {
  const heldRoute = new Promise((resolve) => page.route('**/visits?*', resolve, { times: 1 }));
  await phone.launchSignedIn(desk.technician);
  const route = await heldRoute;
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await capture('visits-list-loading');

  await page.route('**/visits?*', (nextRoute) => nextRoute.abort());
  await route.abort();
  await expect(page.getByText("Couldn't load this")).toBeVisible();
  await capture('visits-list-error');

  await phone.goOffline();
  await expect(page.getByText('Visits not downloaded yet')).toBeVisible();
  await capture('visits-list-not-downloaded');
});

test('rescheduling a cancelled visit', async ({ phone, page, server, capture }) => {
  const { technician } = await server.createDesk();
  const visit = await technician.api.createVisit({ notes: 'Park at the rear. Bring a spare cable.' });
  await technician.api.runVisitAction(visit.id, 'cancel');
  await phone.launchSignedIn(technician);
  await getButton(page, 'Cancelled').click();
  await getButton(page, 'Reschedule').click();
  await expect(page.getByRole('heading', { name: 'Reschedule visit' })).toBeVisible();
  await capture('visit-edit-reschedule');
  await getButton(page, 'Starts, date').click();
  await capture('visit-edit-date-picker');
});
