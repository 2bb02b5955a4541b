import { randomUUID } from 'node:crypto';
import { getButton, getExactButton, pressInDialog } from '../steps/controls.js';
import { openCustomer } from '../steps/customers.js';
import { openTicket } from '../steps/tickets.js';
import { openVisit } from '../steps/visitDetail.js';
import { openWorkLog } from '../steps/workLog.js';
import { expect, test } from '../support/screenshotFixtures.js';

const TICKET_TITLE = 'Printer offline at reception';

/** Completes the first sync and restarts offline, so that child records are in storage and not in memory. */
async function launchWithColdCache({ phone, page, desk, t }) {
  await phone.launchSignedIn(desk.technician);
  await openCustomer(phone, 'Harbor Dental');
  await expect(getButton(page, /^Open tickets/)).toBeVisible();
  await expect(page.getByText(t('customers:insights.incomplete'))).toBeHidden();
  await phone.goOffline();
  await phone.restart();
  await expect(getButton(page, TICKET_TITLE)).toBeVisible();
  // Storage reads run one at a time, so the customer list has to load before one of them hangs.
  await phone.openTab('customers');
  await expect(getButton(page, /^Alder Legal/)).toBeVisible();
}

/** @param {'reject' | 'hang'} mode what every later read of time entries, costs, tasks or comments does */
function breakChildReads(page, mode) {
  return page.evaluate((readMode) => {
    const { keyValueStorage } = globalThis.waydeskDevTools.services;
    const { multiGet } = keyValueStorage;
    keyValueStorage.multiGet = (keys) => {
      if (!keys.some((key) => /(time-entries|costs|tasks|comments):\d+$/.test(key))) return multiGet(keys);
      return readMode === 'reject' ? Promise.reject(new Error('disk I/O error')) : new Promise(() => {});
    };
  }, mode);
}

/** Shortens the first page of a download, and fails every request for a later one. */
function sendFirstPageOnly(route) {
  const url = new URL(route.request().url());
  if (url.searchParams.has('updatedSince')) return route.abort();
  url.searchParams.set('limit', '8');
  return route.continue({ url: url.href });
}

async function captureChildScreens({ phone, page, capture, t }, suffix, getStateLocator) {
  await openTicket(phone, TICKET_TITLE);
  await expect(getStateLocator().first()).toBeVisible();
  await capture(`ticket-overview-${suffix}`);
  await page.getByRole('tab', { name: 'Comments' }).click();
  await capture(`ticket-comments-${suffix}`);
  await page.getByRole('tab', { name: 'Time & costs' }).click();
  await capture(`ticket-time-and-costs-${suffix}`);
  await getExactButton(page, 'Back').click();

  await openCustomer(phone, 'Harbor Dental');
  await expect(getStateLocator().first()).toBeVisible();
  await capture(`customers-detail-${suffix}`);
  await getExactButton(page, 'Back').click();

  await openWorkLog(phone, t);
  await expect(getStateLocator().first()).toBeVisible();
  await capture(`work-log-${suffix}`);
}

test('screens while storage is read', async ({ phone, page, desk, capture, t }) => {
  await launchWithColdCache({ phone, page, desk, t });
  await breakChildReads(page, 'hang');
  await captureChildScreens({ phone, page, capture, t }, 'loading', () =>
    page.getByRole('progressbar', { name: 'Loading' }),
  );
});

test('screens when storage cannot be read', async ({ phone, page, desk, capture, t }) => {
  await launchWithColdCache({ phone, page, desk, t });
  await breakChildReads(page, 'reject');
  await captureChildScreens({ phone, page, capture, t }, 'error', () => getButton(page, 'Try again'));
});

for (const resource of ['visits', 'tickets', 'customers']) {
  test(`${resource} that are still downloading`, async ({ phone, page, desk, capture, t }) => {
    await page.route(`**/desks/*/${resource}?*`, sendFirstPageOnly);
    await phone.launchSignedIn(desk.technician);
    await phone.openTab(resource);
    await expect(page.getByText(t('states.incompleteList'))).toBeVisible();
    await capture(`${resource}-list-incomplete`);
  });
}

test('a deleted visit', async ({ phone, page, server, capture }) => {
  const desk = await server.createDesk();
  const visit = await desk.technician.api.createVisit();
  await phone.launchSignedIn(desk.technician);
  await openVisit(page, 'Harbor Dental');

  await desk.manager.api.deleteRecord('visits', visit.id);
  await phone.devTools.emitPushMessage({ type: 'changed' });
  await expect(page.getByText('No longer available')).toBeVisible();
  await capture('visit-unavailable');
});

test('a discarded ticket', async ({ phone, page, server, capture }) => {
  const desk = await server.createDesk();
  const customer = await desk.manager.api.createCustomer();
  await phone.launchSignedIn(desk.technician);
  await openCustomer(phone, customer.name);
  await phone.goOffline();
  await getButton(page, 'New ticket').first().click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Printer offline');
  await getButton(page, 'Create ticket').click();
  await expect(getButton(page, 'Status: New')).toBeVisible();

  // A ticket restores a deleted customer, so only an unknown `customerId` makes the server refuse it.
  await page.route('**/desks/*/tickets', (route) =>
    route.continue({ postData: { ...route.request().postDataJSON(), customerId: randomUUID() } }),
  );
  await phone.goOnline();
  await expect(getExactButton(page, 'Discard')).toBeVisible();
  await capture('ticket-refused');
  await getExactButton(page, 'Discard').click();
  await pressInDialog(page, 'Discard this change?', 'Discard');
  await expect(page.getByText('No longer available').last()).toBeVisible();
  await capture('ticket-unavailable');
});

test('a render error', async ({ phone, page, desk, capture, pageErrors }) => {
  await phone.launchSignedIn(desk.technician);
  await expect(getButton(page, TICKET_TITLE)).toBeVisible();
  await page.evaluate(() => {
    globalThis.waydeskDevTools.services.clock.now = () => Number.NaN;
  });

  await getButton(page, 'Add visit').click();
  await expect(getButton(page, 'Back to start')).toBeVisible();
  await capture('error-boundary');
  // Removes the expected errors, which would otherwise fail the scenario.
  expect(pageErrors.splice(0)).toContainEqual(expect.stringContaining('Invalid time value'));
});
