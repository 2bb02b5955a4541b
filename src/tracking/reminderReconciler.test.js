import { createFormatters } from '@formatters/display/createFormatters';
import { createReminderFormatters } from '@formatters/display/reminderFormatters';
import { createI18n } from '@i18n/createI18n';
import { startTravel } from '@repositories/visitProgressRepository';
import { openTestPhone } from '../../dev/testing/openTestPhone';
import { buildSite, buildTicket, buildVisit, CUSTOMER, MANAGER } from '../../dev/testing/recordFactories';
import { createReminderReconciler } from './reminderReconciler';

const MINUTE_MS = 60_000;
const SITE = buildSite({ accessNotes: 'Door code 4471' });
const TICKET = buildTicket({ number: 32 });
const VISIT = buildVisit({ ticketId: TICKET.id, siteId: SITE.id, address: 'Rimac 1542', notes: 'Alarm code 9902' });

async function openRemindingPhone({ visit = VISIT } = {}) {
  const phone = await openTestPhone({ records: { sites: [SITE], tickets: [TICKET], visits: [visit] } });
  const { clock, localNotifications } = phone.services;
  const reconciler = createReminderReconciler(phone.services);
  const { t } = createI18n('en');
  const formatters = createFormatters({ t, locale: 'en-GB', uses24hourClock: true, distanceUnit: 'km', clock });
  reconciler.followSource({ workspace: phone.workspace, formatters: createReminderFormatters({ t, ...formatters }) });

  async function listNotifications() {
    await phone.waitUntilIdle();
    await reconciler.waitUntilIdle();
    return localNotifications.listNotifications();
  }

  async function updateAsManager(resource, id, changes) {
    phone.backend.actAs(MANAGER).updateRecord(resource, id, changes);
    await phone.syncNow();
  }

  await reconciler.waitUntilIdle();
  return { phone, listNotifications, updateAsManager };
}

it("schedules a visit's time, customer, ticket and address, and none of its notes", async () => {
  const { listNotifications } = await openRemindingPhone();

  expect(await listNotifications()).toEqual([
    {
      id: expect.any(String),
      visitId: VISIT.id,
      triggerMs: Date.parse('2027-01-12T09:30:00.000Z'),
      title: '10:00 · Harbor Dental',
      body: '#32 Printer offline\nRimac 1542',
    },
  ]);
});

it('follows a move that arrives by sync', async () => {
  const { listNotifications, updateAsManager } = await openRemindingPhone();

  await updateAsManager('visits', VISIT.id, {
    plannedStart: '2027-01-12T14:00:00.000Z',
    plannedEnd: '2027-01-12T15:00:00.000Z',
  });

  expect(await listNotifications()).toMatchObject([{ triggerMs: Date.parse('2027-01-12T13:30:00.000Z') }]);
});

it('follows a renamed customer', async () => {
  const { listNotifications, updateAsManager } = await openRemindingPhone();

  await updateAsManager('customers', CUSTOMER.id, { name: 'Harbor Clinic' });

  expect(await listNotifications()).toMatchObject([{ title: '10:00 · Harbor Clinic' }]);
});

it('replaces the reminder when travel starts offline', async () => {
  const { phone, listNotifications } = await openRemindingPhone();
  await phone.setOnline(false);

  await startTravel(phone.workspace, VISIT.id);

  expect(await listNotifications()).toMatchObject([
    {
      title: 'Still on your way to Harbor Dental?',
      body: "Travel has been running since 09:00. If you're there, tap Arrive.",
    },
  ]);
});

it('names the arrival in the reminder of a timer', async () => {
  const { listNotifications } = await openRemindingPhone({ visit: buildVisit({ status: 'on_site' }) });

  expect(await listNotifications()).toMatchObject([{ body: expect.stringContaining('running since 08:15') }]);
});

it('dismisses a delivered reminder once the visit is reassigned', async () => {
  const { phone, listNotifications, updateAsManager } = await openRemindingPhone();
  await phone.services.clock.skipTime(40 * MINUTE_MS);

  await updateAsManager('visits', VISIT.id, { technicianId: MANAGER.id });

  expect(await listNotifications()).toEqual([]);
});

it('does not schedule a reminder whose time has passed', async () => {
  const visit = buildVisit({ plannedStart: '2027-01-12T09:10:00.000Z' });
  const { phone, listNotifications } = await openRemindingPhone({ visit });

  expect(await listNotifications()).toEqual([]);
  expect(await phone.services.logger.readEntries()).toEqual([]);
});

it('leaves an unchanged reminder alone', async () => {
  const { phone, listNotifications, updateAsManager } = await openRemindingPhone();
  const scheduleNotification = jest.spyOn(phone.services.localNotifications, 'scheduleNotification');

  await updateAsManager('visits', VISIT.id, { notes: 'Park at the rear' });
  await listNotifications();

  expect(scheduleNotification).not.toHaveBeenCalled();
});

it('repeats a failed run when the app resumes', async () => {
  const { phone, listNotifications, updateAsManager } = await openRemindingPhone();
  const { appLifecycle, localNotifications } = phone.services;
  const listScheduled = jest.spyOn(localNotifications, 'listScheduled').mockRejectedValue(new Error('unavailable'));
  await updateAsManager('visits', VISIT.id, { technicianId: MANAGER.id });
  await listNotifications();
  listScheduled.mockRestore();

  appLifecycle.setActive(false);
  appLifecycle.setActive(true);

  expect(await listNotifications()).toEqual([]);
});
