import { openTestPhone } from '../../dev/testing/openTestPhone';
import { buildTicket, buildTimeEntry, TECHNICIAN } from '../../dev/testing/recordFactories';
import { READ_AHEAD_RESOURCES, readAhead } from './readAhead';
import { getWorkLog } from './workLogRepository';

const TICKET = buildTicket();
const WEEK = { firstDay: '2027-01-11', lastDay: '2027-01-17', userId: TECHNICIAN.userId, customerId: null };
const { signal } = new AbortController();

async function openRestartedPhone() {
  const timeEntry = buildTimeEntry({ ticketId: TICKET.id, minutes: 45 });
  const phone = await openTestPhone({ records: { tickets: [TICKET], 'time-entries': [timeEntry] }, isOnline: false });
  return phone.restart();
}

beforeAll(() => {
  globalThis.requestIdleCallback = (callback) => callback();
});

it('lets the work log open without reading storage', async () => {
  const { workspace, services } = await openRestartedPhone();
  await readAhead(workspace, { signal });
  const multiGet = jest.spyOn(services.keyValueStorage, 'multiGet');

  const { items } = await getWorkLog(workspace, WEEK);

  expect(items).toMatchObject([{ minutes: 45 }]);
  expect(multiGet).not.toHaveBeenCalled();
});

it('stops at the first resource that would exceed maxRecordCount', async () => {
  const { workspace } = await openRestartedPhone();

  // An empty partition counts as one record, and the resources before the time entries have fewer than 300.
  await readAhead(workspace, { signal, maxRecordCount: 400 });

  expect(READ_AHEAD_RESOURCES.filter((name) => !workspace.records.isInMemory(name))).toEqual(['time-entries', 'costs']);
});

it('loads nothing once its signal is aborted', async () => {
  const { workspace } = await openRestartedPhone();
  const controller = new AbortController();
  controller.abort();

  await readAhead(workspace, { signal: controller.signal });

  expect(workspace.records.isInMemory('time-entries')).toBe(false);
});

it('keeps nothing in memory after the downloaded data is removed', async () => {
  const { workspace } = await openRestartedPhone();
  await readAhead(workspace, { signal });
  expect(workspace.records.isInMemory('time-entries')).toBe(true);

  await workspace.clearDownloadedData();
  await readAhead(workspace, { signal });

  expect(workspace.records.isInMemory('time-entries')).toBe(false);
});
