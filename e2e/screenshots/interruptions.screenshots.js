import { getButton, getExactButton } from '../steps/controls.js';
import { openTimeAndCosts } from '../steps/entries.js';
import { openVisit } from '../steps/visitDetail.js';
import { expect, test } from '../support/screenshotFixtures.js';

const MINUTE_MS = 60_000;
const PRICES = {
  'Condenser fan': '68.50',
  'Fan belt A-42': '9.90',
  'Fan motor 230 V with mounting bracket, vibration dampers and a two-metre lead': '1049.95',
  'Fan guard': '14.00',
  'Rack fan 120 mm': '22.00',
  Filter: '12.00',
};

function getPastInstant(minutes) {
  return new Date(Date.now() - minutes * MINUTE_MS).toISOString();
}

/** Creates a visit on a new ticket, and takes each step of `minutesAgoByStep`. */
async function createJob({ technician, manager }, customerName, minutesAgoByStep = {}) {
  const { id: customerId } = await manager.api.createCustomer({ name: customerName });
  const { id: ticketId } = await manager.api.createTicket({ customerId, title: 'Server room overheating' });
  const plan = { plannedStart: getPastInstant(5), plannedEnd: getPastInstant(-115) };
  const visit = await technician.api.createVisit({ customerId, ticketId, ...plan });
  for (const [step, minutes] of Object.entries(minutesAgoByStep)) {
    await technician.api.runVisitAction(visit.id, step, { occurredAt: getPastInstant(minutes) });
  }
}

test('completing with a break and a return visit', { tag: '@main' }, async ({ phone, page, server, capture, t }) => {
  const desk = await server.createDesk();
  await createJob(desk, 'Harbor Dental', { 'start-travel': 190, arrive: 168 });
  await phone.launchSignedIn(desk.technician);
  await openVisit(page, 'Harbor Dental');

  await getExactButton(page, t('visitDetail:steps.complete')).click();
  await page.getByRole('radio', { name: '30 min' }).click();
  await capture('complete-break');
  await page.getByRole('radio', { name: t('entries:break.other') }).click();
  await page.getByRole('textbox', { name: t('entries:break.length') }).fill('0:40');
  await page.getByRole('checkbox', { name: t('completion:returnVisit.needed') }).click();
  await capture('complete-return-visit');
  await phone.expectAccessible();
  await getExactButton(page, t('completion:submit')).click();

  const entry = getButton(page, t('entries:break.taken', { duration: '40 min' }));
  await entry.scrollIntoViewIfNeeded();
  await capture('complete-booked');
  await entry.click();
  await capture('entries-edit-break');
});

for (const [status, minutesAgoByStep] of [
  ['on_site', { 'start-travel': 70, arrive: 50 }],
  ['travelling', { 'start-travel': 10 }],
]) {
  test(`an emergency while ${status}`, { tag: '@main' }, async ({ phone, page, server, capture, t }) => {
    const desk = await server.createDesk();
    await createJob(desk, 'Harbor Dental', minutesAgoByStep);
    await createJob(desk, 'Kiln Bakery');
    await phone.launchSignedIn(desk.technician);
    await openVisit(page, 'Kiln Bakery');

    await getExactButton(page, t('visitDetail:steps.alreadyOnSite')).click();
    await capture(`interruption-${status}-question`);
    await getExactButton(page, t('completion:interruption.finish')).click();
    await capture(`interruption-${status}-sheet`);
    await getExactButton(page, t('completion:interruption.submit')).click();

    await expect(getExactButton(page, t('visitDetail:arrive.submit'))).toBeVisible();
  });
}

test('price suggestions', { tag: '@main' }, async ({ phone, page, server, capture, t }) => {
  const desk = await server.createDesk();
  await desk.manager.api.createTicket();
  for (const [description, unitPrice] of Object.entries(PRICES)) {
    await desk.manager.api.createPriceItem({ description, unitPrice });
  }
  await openTimeAndCosts(phone, desk.technician, t);

  await getButton(page, t('entries:cost.add')).click();
  await expect(page.getByRole('textbox', { name: t('entries:cost.description') })).toBeFocused();
  await capture('cost-price-list');
  await page.keyboard.type('fan');
  await capture('cost-suggestions');
  await phone.expectAccessible();
  await getButton(page, /^Condenser fan/).click();
  await capture('cost-suggestion-chosen');
});
