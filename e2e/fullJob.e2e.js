import { getButton, getExactButton, pressInDialog, saveSheet } from './steps/controls.js';
import { acceptSignature, drawSignature, handToCustomer } from './steps/signOff.js';
import { waitForFirstSync } from './steps/sync.js';
import { startTapCount, typeInFocusedField } from './steps/tapCount.js';
import { allowBackgroundLocation, openVisit, startFirstTravel } from './steps/visitDetail.js';
import { expect, test } from './support/fixtures.js';

const MAX_TAP_COUNT = 30;
const ON_SITE_MS = 45 * 60_000;
const ACCESS_NOTES = 'Gate code 4471. Roof key at reception.';
const TASK_TEXTS = ['Measure the intake temperature', 'Replace the fan', 'Test the rack alarm'];
const PHOTO_COMMENT = { body: 'Photo: Server room overheating', internal: true, photoKeys: [expect.any(String)] };

async function createJob({ manager, technician }) {
  const { api } = manager;
  const { id: customerId } = await api.createCustomer({ name: 'Harbor Dental' });
  const site = await api.createSite({ customerId, name: 'Annex', address: 'Rimac 1542', accessNotes: ACCESS_NOTES });
  await api.createChecklist({ name: 'Cooling check', tasks: TASK_TEXTS });
  await api.createPriceItem({ description: 'Condenser fan', unitPrice: '68.50' });
  await api.createPriceItem({ description: 'Air filter', unitPrice: '12.00' });
  const ticket = await api.createTicket({ customerId, title: 'Server room overheating' });
  await technician.api.createVisit({ customerId, ticketId: ticket.id, siteId: site.id, address: site.address });
}

async function travelToSite(phone, t) {
  const { page } = phone;
  await startFirstTravel(page, t);
  await allowBackgroundLocation(page, t);
  await phone.devTools.replayRoute({});
  await getExactButton(page, 'Arrive').click();
  await saveSheet(page, 'Confirm arrival');
}

async function workThroughChecklist(page) {
  await getButton(page, 'Add a checklist').click();
  await page.getByRole('radio', { name: 'Cooling check' }).click();
  for (const name of TASK_TEXTS) {
    await page.getByRole('checkbox', { name }).click();
    await expect(page.getByRole('checkbox', { name })).toBeChecked();
  }
}

async function postPhoto(page) {
  await getButton(page, 'Add photo').click();
  await getButton(page, 'Post internal comment').click();
}

async function addPart(page, searchText, description) {
  await getButton(page, 'Add cost').click();
  await typeInFocusedField(page.getByRole('textbox', { name: 'Description' }), searchText);
  await getButton(page.getByRole('dialog'), description).click();
  await saveSheet(page, 'Save cost');
}

async function completeAndSign(page) {
  await getExactButton(page, 'Complete').click();
  await pressInDialog(page, 'Complete visit', 'Complete visit');
  await pressInDialog(page, 'Visit completed', 'Get sign-off');
  await handToCustomer(page);
  const signerField = page.getByRole('textbox', { name: 'Signer name' });
  await signerField.click();
  await typeInFocusedField(signerField, 'Jordan Ellis');
  await drawSignature(page);
  await acceptSignature(page);
}

async function expectJobOnServer(api) {
  await expect.poll(() => api.listRecords('tickets'), { timeout: 30_000 }).toMatchObject([{ status: 'resolved' }]);
  expect(await api.listRecords('visits')).toMatchObject([{ status: 'completed', mileageKm: 12.3 }]);
  expect(await api.listRecords('time-entries')).toMatchObject([{ minutes: 45 }]);
  expect(await api.listSortedRecords('tasks', 'createdAt')).toMatchObject(
    TASK_TEXTS.map((text) => ({ text, done: true })),
  );
  await expect.poll(() => api.listRecords('comments')).toMatchObject([PHOTO_COMMENT, PHOTO_COMMENT]);
  expect(await api.listSortedRecords('costs', 'createdAt')).toMatchObject([
    { description: 'Condenser fan', total: '68.50' },
    { description: 'Air filter', total: '12.00' },
  ]);
  const signatures = await api.listRecords('signatures');
  expect(signatures).toMatchObject([{ signerName: 'Jordan Ellis', workSummary: { totalMinutes: 45 } }]);
  expect(JSON.stringify(signatures)).not.toContain('Gate code');
}

test('a full job takes at most 30 taps offline, and then reaches the server', async ({ phone, page, desk, t }) => {
  test.slow();
  await createJob(desk);
  await phone.launchSignedIn(desk.technician);
  await waitForFirstSync(phone, t);
  await phone.goOffline();
  await phone.openTab('visits');
  const readTapCount = await startTapCount(page);

  await openVisit(page, 'Harbor Dental');
  await expect(page.getByText(ACCESS_NOTES)).toBeInViewport();
  await travelToSite(phone, t);
  await expect(page.getByText(ACCESS_NOTES)).toBeInViewport();
  await workThroughChecklist(page);
  await postPhoto(page);
  await postPhoto(page);
  await addPart(page, 'cond', 'Condenser fan');
  await addPart(page, 'filt', 'Air filter');
  await phone.devTools.advanceClock(ON_SITE_MS);
  await completeAndSign(page);

  const tapCount = await readTapCount();
  test.info().annotations.push({ type: 'taps', description: String(tapCount) });
  expect(tapCount).toBeGreaterThan(0);
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
  expect(await desk.manager.api.listRecords('visits')).toMatchObject([{ status: 'scheduled' }]);
  await phone.goOnline();
  await expectJobOnServer(desk.manager.api);
});
