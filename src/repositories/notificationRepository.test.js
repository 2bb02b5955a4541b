import { openTestPhone } from '../../dev/testing/openTestPhone';
import { buildNotification, buildVisit, MANAGER } from '../../dev/testing/recordFactories';
import { listOwnUnseenNotifications, listUnseenNotifications, markNotificationsSeen } from './notificationRepository';

const VISIT = buildVisit();
const NOTIFICATION = buildNotification({ visit: VISIT });
const RECORDS = { visits: [VISIT], notifications: [NOTIFICATION] };

async function openPhoneWithUnsentMark() {
  const phone = await openTestPhone({ records: RECORDS, isOnline: false });
  await markNotificationsSeen(phone.workspace, [NOTIFICATION.id]);
  return phone;
}

it("lists a colleague's notification for the board, but not as the user's own", async () => {
  const { workspace } = await openTestPhone({ records: RECORDS, member: MANAGER });

  expect(await listUnseenNotifications(workspace)).toMatchObject([{ visitId: VISIT.id }]);
  expect(await listOwnUnseenNotifications(workspace)).toEqual([]);
});

it('keeps a notification seen across an offline restart, without counting it as unsent work', async () => {
  const phone = await (await openPhoneWithUnsentMark()).restart();

  expect(await listOwnUnseenNotifications(phone.workspace)).toEqual([]);
  expect(phone.workspace.sync.getStatus().waitingCount).toBe(0);
});

it('tells the server once the phone is online', async () => {
  const phone = await openPhoneWithUnsentMark();

  await phone.setOnline(true);

  expect(phone.backend.listRecords('notifications')).toMatchObject([{ seenAt: expect.any(String) }]);
});

it('queues nothing for a notification that is already seen', async () => {
  const { workspace } = await openTestPhone({ records: RECORDS, isOnline: false });

  await markNotificationsSeen(workspace, [NOTIFICATION.id]);
  await markNotificationsSeen(workspace, [NOTIFICATION.id]);

  expect(workspace.queue.listOperations()).toHaveLength(1);
});

it.each([
  { status: 404, code: 'record_not_found', expectedUnseenCount: 0 },
  { status: 403, code: 'not_own_record', expectedUnseenCount: 1 },
  { status: 404, code: 'route_not_found', expectedUnseenCount: 1 },
])('drops a mark that is refused with $code', async ({ status, code, expectedUnseenCount }) => {
  const phone = await openPhoneWithUnsentMark();
  phone.network.failRequests(/mark-seen$/, { status, code, count: 1 });

  await phone.setOnline(true);

  expect(phone.workspace.queue.listOperations()).toEqual([]);
  expect(await listOwnUnseenNotifications(phone.workspace)).toHaveLength(expectedUnseenCount);
});
