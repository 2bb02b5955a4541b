import { chooseOption, deleteAndConfirm, getButton, getSheet, pickDateOrTime, saveSheet } from './steps/controls.js';
import { pollRecords } from './steps/server.js';
import { expect, test } from './support/fixtures.js';

test.use({ timezoneId: 'America/Montevideo' });

async function openNewVisit(phone, member) {
  await phone.launchSignedIn(member);
  await getButton(phone.page, 'Add visit').click();
}

async function openVisitEdit(phone, member) {
  await phone.launchSignedIn(member);
  await getButton(phone.page, 'Harbor Dental').click();
  await getButton(phone.page, 'Edit visit').click();
}

test('a technician schedules a visit for a ticket', async ({ phone, page, desk }) => {
  const ticket = await desk.manager.api.createTicket();
  await openNewVisit(phone, desk.technician);

  await chooseOption(page, /^Customer/, 'Harbor Dental');
  await chooseOption(page, 'Ticket (optional)', '#1 Printer offline');
  await pickDateOrTime(page, 'Starts, date', '2040-03-05');
  await pickDateOrTime(page, 'Starts, time', '14:15');
  await page.getByRole('textbox', { name: 'Notes' }).fill(' Park at the rear. ');
  await phone.expectAccessible();
  await getButton(page, 'Save visit').click();

  await expect(getButton(page, /2:15\sPM.*Harbor Dental.*Scheduled.*#1 Printer offline/)).toBeVisible();
  await pollRecords(desk, 'visits').toMatchObject([
    {
      ticketId: ticket.id,
      technicianId: desk.technician.id,
      address: 'Alzaibar 1320, Ciudad Vieja',
      plannedStart: '2040-03-05T17:15:00.000Z',
      plannedEnd: '2040-03-05T18:15:00.000Z',
      notes: 'Park at the rear.',
    },
  ]);
});

test('a visit and its new customer, entered offline, arrive after a restart', async ({ phone, page, desk }) => {
  await phone.launchSignedIn(desk.technician);
  await expect(page.getByText('No visits scheduled')).toBeVisible();
  await phone.goOffline();

  await getButton(page, 'Schedule a visit').click();
  await getButton(page, /^Customer/).click();
  await getButton(page, 'New customer').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Kiln Bakery');
  await page.getByRole('textbox', { name: 'Address (optional)' }).fill('José Martí 3240');
  await saveSheet(page, 'Save customer');
  await getButton(page, 'Save visit').click();
  await expect(getButton(page, /Kiln Bakery.*Pending/)).toBeVisible();
  await phone.restart();
  await phone.goOnline();

  await pollRecords(desk, 'visits').toMatchObject([{ address: 'José Martí 3240' }]);
});

test("a manager's visit for a technician appears on that technician's phone", async ({ phone, secondPhone, desk }) => {
  await desk.manager.api.createCustomer();
  await secondPhone.launchSignedIn(desk.technician);
  await openNewVisit(phone, desk.manager);

  await chooseOption(phone.page, /^Customer/, 'Harbor Dental');
  await chooseOption(phone.page, 'Technician', 'Sam Okoro');
  await getButton(phone.page, 'Save visit').click();

  await expect(getButton(secondPhone.page, /New.*Harbor Dental|Harbor Dental.*New/)).toBeVisible();
  await secondPhone.expectAccessible();
});

test('a double tap on Save visit creates one visit', async ({ phone, page, desk }) => {
  await desk.manager.api.createCustomer();
  await openNewVisit(phone, desk.technician);
  await chooseOption(page, /^Customer/, 'Harbor Dental');

  await getButton(page, 'Save visit').dblclick();

  await pollRecords(desk, 'visits').toHaveLength(1);
  await phone.openTab('visits');
  await expect(getButton(page, 'Harbor Dental')).toHaveCount(1);
});

test('editing a visit moves it and keeps its duration', async ({ phone, page, desk }) => {
  await desk.technician.api.createVisit({
    plannedStart: '2040-03-05T13:00:00.000Z',
    plannedEnd: '2040-03-05T14:30:00.000Z',
  });
  await openVisitEdit(phone, desk.technician);

  await pickDateOrTime(page, 'Starts, time', '16:00');
  await getButton(page, 'Save visit').click();

  await pollRecords(desk, 'visits').toMatchObject([
    { plannedStart: '2040-03-05T19:00:00.000Z', plannedEnd: '2040-03-05T20:30:00.000Z' },
  ]);
});

test('a tap on the map sets the pin', async ({ phone, page, desk }) => {
  await desk.technician.api.createVisit();
  await openVisitEdit(phone, desk.technician);

  await getButton(page, 'Add a map pin').click();
  const sheet = getSheet(page, 'Site pin');
  await expect(sheet.getByRole('button', { name: 'Zoom in' })).toBeVisible();
  await sheet.locator('iframe').click();
  await expect(sheet.getByRole('textbox')).toHaveValue(/^-34\.\d{6}, -56\.\d{6}$/);
  await saveSheet(page, 'Use this pin');
  await getButton(page, 'Save visit').click();

  await pollRecords(desk, 'visits').toMatchObject([{ lat: expect.closeTo(-34.9, 0), lng: expect.closeTo(-56.2, 0) }]);
});

test('deleting a scheduled visit returns to the list', async ({ phone, page, desk }) => {
  await desk.technician.api.createVisit();
  await openVisitEdit(phone, desk.technician);
  await page.getByRole('textbox', { name: 'Notes' }).fill('Not needed after all');

  await deleteAndConfirm(page, 'Delete visit');

  await expect(page.getByRole('heading', { name: 'No visits scheduled' })).toBeVisible();
  await pollRecords(desk, 'visits').toEqual([]);
});
