import { getExactButton } from '../steps/controls.js';
import { openMemberVisits } from '../steps/teamBoard.js';
import { openVisit, waitForMap } from '../steps/visitDetail.js';
import { expect, test } from '../support/screenshotFixtures.js';

const MINUTE_MS = 60_000;
const DAY_MINUTES = 24 * 60;
const SITE = { name: 'Annex', address: 'Rimac 1542, Malvín', lat: -34.8895, lng: -56.1055 };
const TASK_TEXTS = ['Measure the intake temperature', 'Replace the fan', 'Check the drain line'];

function getPastInstant(minutesAgo) {
  return new Date(Date.now() - minutesAgo * MINUTE_MS).toISOString();
}

/** Creates a desk with a site that the manager visited two months ago, and an urgent ticket there. */
async function createJob(server) {
  const desk = await server.createDesk();
  const { api } = desk.manager;
  const { id: customerId } = await api.createCustomer({ name: 'Harbor Dental', phone: '2916 0142' });
  const site = await api.createSite({ customerId, ...SITE, accessNotes: 'Gate code 4471. Roof key at reception.' });
  await api.createChecklist({ name: 'Cooling check', tasks: TASK_TEXTS });
  await api.createChecklist({ name: 'Printer service' });
  const ticket = await api.createTicket({
    customerId,
    title: 'Server room overheating',
    description: 'The rack alarm sounds every afternoon. The cooling unit was last serviced in March.',
    priority: 'urgent',
    status: 'in_progress',
  });
  const siteFields = { customerId, siteId: site.id, address: site.address, lat: site.lat, lng: site.lng };
  const lastStart = getPastInstant(60 * DAY_MINUTES);
  const lastVisit = await api.createVisit({ ...siteFields, plannedStart: lastStart });
  await api.runVisitAction(lastVisit.id, 'start-travel', { occurredAt: lastStart });
  await api.runVisitAction(lastVisit.id, 'arrive', { occurredAt: lastStart });
  await api.runVisitAction(lastVisit.id, 'complete', { occurredAt: getPastInstant(60 * DAY_MINUTES - 50) });
  await api.createComment({ visitId: lastVisit.id, body: 'Cleaned the filter; fan bearing is noisy' });
  return { desk, ticket, siteFields };
}

async function arriveAtVisit(api, visit) {
  await api.runVisitAction(visit.id, 'start-travel', { occurredAt: getPastInstant(68) });
  await api.runVisitAction(visit.id, 'arrive', {
    occurredAt: getPastInstant(47),
    mileageKm: 12.3,
    mileageSource: 'gps',
  });
}

test('the job on site', { tag: '@main' }, async ({ phone, page, server, capture, t }) => {
  test.slow();
  const { desk, ticket, siteFields } = await createJob(server);
  const { api } = desk.technician;
  const visit = await api.createVisit({ ...siteFields, ticketId: ticket.id });
  await phone.launchSignedIn(desk.technician);
  await openVisit(page, 'Server room overheating');
  await waitForMap(page, t);
  await capture('job-scheduled');

  await arriveAtVisit(api, visit);
  await api.createCost({ visitId: visit.id, description: 'Condenser fan', unitPrice: '68.50' });
  await phone.devTools.emitPushMessage({ type: 'changed' });
  await expect(page.getByRole('timer')).toBeVisible();
  await getExactButton(page, t('tickets:checklists.add')).click();
  await capture('job-checklists');
  await page.getByRole('radio', { name: 'Cooling check' }).click();
  await page.getByRole('checkbox', { name: TASK_TEXTS[0] }).click();
  await expect(page.getByText(t('tickets:checklists.added', { count: 3 }))).toBeHidden({ timeout: 15_000 });
  await page.getByText(ticket.title).last().scrollIntoViewIfNeeded();
  await page.mouse.wheel(0, -2000);
  await phone.expectAccessible();
  await capture('job-on-site');

  await getExactButton(page, t('visitDetail:entries.addPhoto')).click();
  await expect(page.getByRole('textbox')).toBeVisible();
  await capture('job-photo');
  await getExactButton(page, t('comments:composer.post.internal')).click();
  await getExactButton(page, t('visitDetail:map.open')).hover();
  await waitForMap(page, t);
  await page.mouse.wheel(0, 2000);
  await capture('job-trip');
});

test('a job without a ticket', async ({ phone, page, server, capture, t }) => {
  const { desk, siteFields } = await createJob(server);
  const { api } = desk.technician;
  await arriveAtVisit(api, await api.createVisit({ ...siteFields, notes: 'Bring the long ladder.' }));
  await phone.launchSignedIn(desk.technician);
  await openVisit(page, 'On site at Harbor Dental');
  await waitForMap(page, t);
  await capture('job-no-ticket');
});

test("a colleague's job on a closed ticket", async ({ phone, page, server, capture, t }) => {
  const { desk, ticket, siteFields } = await createJob(server);
  const { api } = desk.manager;
  await api.createTask({ ticketId: ticket.id, text: TASK_TEXTS[0] });
  await arriveAtVisit(api, await api.createVisit({ ...siteFields, ticketId: ticket.id }));
  await api.updateRecord('tickets', ticket.id, { status: 'closed' });
  await phone.launchSignedIn(desk.technician);
  await openMemberVisits(page, t, 'Maya Reyes');
  await openVisit(page, 'Server room overheating');
  await waitForMap(page, t);
  await capture('job-colleague-closed-ticket');
});
