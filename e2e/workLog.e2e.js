import { choosePreference } from './steps/account.js';
import { chooseOption, getButton } from './steps/controls.js';
import { exportCsv, openCompleteWorkLog } from './steps/workLog.js';
import { expect, test } from './support/fixtures.js';

async function createWork({ manager, technician }) {
  const ticket = await manager.api.createTicket();
  await manager.api.createContract({ customerId: ticket.customerId, hourlyRate: '85.50' });
  await technician.api.createTimeEntry({ ticketId: ticket.id, minutes: 90, note: '=Revisión' });
  const visit = await technician.api.createVisit({ customerId: ticket.customerId, address: 'Alzaibar 1320' });
  await technician.api.runVisitAction(visit.id, 'start-travel');
  await technician.api.runVisitAction(visit.id, 'arrive', { mileageKm: 12.3 });

  const otherCustomer = await manager.api.createCustomer({ name: 'Kiln Bakery' });
  const otherTicket = await manager.api.createTicket({ customerId: otherCustomer.id });
  await manager.api.createTimeEntry({ ticketId: otherTicket.id, minutes: 30 });
}

/** Returns the exported rows from the member to the distance, since the date and times depend on the clock. */
async function exportRows(phone, t) {
  const [, ...rows] = (await exportCsv(phone, t)).split('\r\n');
  return rows.map((row) => row.split(/[,;]?\d{4}-\d\d-\d\d[,; ]/)[1]);
}

function getTotal(page, name) {
  return page.getByRole('group', { name });
}

test("a manager exports the team's work for one customer", async ({ phone, page, desk, t }) => {
  await createWork(desk);
  await phone.launchSignedIn(desk.manager);
  await openCompleteWorkLog(phone, t);
  await expect(getTotal(page, 'Time logged: 30 min')).toBeVisible();

  await chooseOption(page, /^Maya Reyes$/, 'Whole team');
  await expect(getTotal(page, 'Time logged: 2 h')).toBeVisible();
  await chooseOption(page, 'All customers', 'Harbor Dental');
  await expect(getTotal(page, 'Time logged: 1 h 30 min')).toBeVisible();
  await phone.expectAccessible();

  expect(await exportRows(phone, t)).toEqual([
    `Sam Okoro,Harbor Dental,1,"'=Revisión",Yes,90,85.50,,`,
    'Sam Okoro,Harbor Dental,,Trip to site: Alzaibar 1320,,,,,12.3',
  ]);
});

test('the log and its export follow the distance setting', async ({ phone, page, desk, t }) => {
  await createWork(desk);
  await phone.launchSignedIn(desk.technician);
  await phone.openTab('more');
  await choosePreference(page, 'Distance', 'Miles');
  await openCompleteWorkLog(phone, t);

  await expect(getTotal(page, 'Mileage: 7.6 mi')).toBeVisible();
  expect((await exportRows(phone, t))[1]).toBe('Sam Okoro,Harbor Dental,,Trip to site: Alzaibar 1320,,,,,7.6');
});

test.describe('on a Spanish phone', () => {
  test.use({ locale: 'es-ES' });

  test('the export has semicolons and decimal commas', async ({ phone, desk, t }) => {
    await createWork(desk);
    await phone.launchSignedIn(desk.technician);
    await openCompleteWorkLog(phone, t);

    expect(await exportRows(phone, t)).toEqual([
      `Sam Okoro;Harbor Dental;1;"'=Revisión";Sí;90;85,50;;`,
      'Sam Okoro;Harbor Dental;;Viaje de ida: Alzaibar 1320;;;;;12,3',
    ]);
  });
});

test('an export without a connection asks first', async ({ phone, page, desk, t }) => {
  await createWork(desk);
  await phone.launchSignedIn(desk.technician);
  await openCompleteWorkLog(phone, t);
  await phone.goOffline();
  await expect(page.getByText(/^Last synced: Today/)).toBeVisible();
  await phone.expectAccessible();

  await getButton(page, 'Export CSV').click();
  await getButton(page, 'Export anyway').click();

  await expect.poll(() => phone.devTools.getSharedDocuments()).toHaveLength(1);
});
