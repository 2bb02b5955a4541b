import { corruptValues } from '../../dev/testing/interruptibleStorage';
import { openTestPhone } from '../../dev/testing/openTestPhone';
import { buildVisit, CUSTOMER, MANAGER } from '../../dev/testing/recordFactories';
import { listKeys } from '../../dev/testing/sessionSteps';
import { getStartupSnapshot, saveStartupSnapshot } from './startupSnapshotRepository';
import { startTravel } from './visitProgressRepository';

const DAY_MS = 86_400_000;
const VISIT = buildVisit();

async function openPhoneWithSnapshot() {
  const visits = [VISIT, buildVisit({ technicianId: MANAGER.id, address: 'Rimac 1542' })];
  const phone = await openTestPhone({ records: { customers: [CUSTOMER], visits }, isOnline: false });
  await saveStartupSnapshot(phone.workspace);
  return phone;
}

async function getSnapshotAfterRestart(phone) {
  return getStartupSnapshot((await phone.restart()).workspace);
}

it("has the user's visits with their customers after a restart", async () => {
  const snapshot = await getSnapshotAfterRestart(await openPhoneWithSnapshot());

  expect(snapshot.listedVisits).toMatchObject([{ visit: { id: VISIT.id }, customerName: 'Harbor Dental' }]);
});

it('includes unsent changes', async () => {
  const phone = await openPhoneWithSnapshot();
  await startTravel(phone.workspace, VISIT.id);
  await saveStartupSnapshot(phone.workspace);

  const { activeVisit } = await getSnapshotAfterRestart(phone);

  expect(activeVisit).toMatchObject({ status: 'travelling', syncState: 'pending' });
});

it('does not write unchanged content again', async () => {
  const { services, workspace } = await (await openPhoneWithSnapshot()).restart();
  const multiSet = jest.spyOn(services.keyValueStorage, 'multiSet');

  await saveStartupSnapshot(workspace);

  expect(multiSet).not.toHaveBeenCalled();
});

it('is null once a record has changed', async () => {
  const { workspace } = await (await openPhoneWithSnapshot()).restart();

  await startTravel(workspace, VISIT.id);

  expect(getStartupSnapshot(workspace)).toBeNull();
});

it('is null after 5 days', async () => {
  const phone = await openPhoneWithSnapshot();

  await phone.services.clock.skipTime(5 * DAY_MS);

  expect(await getSnapshotAfterRestart(phone)).toBeNull();
});

it('is null after an app update', async () => {
  const phone = await openPhoneWithSnapshot();

  phone.services.appInfo.version = '9.0.0';

  expect(await getSnapshotAfterRestart(phone)).toBeNull();
});

it('is null when the stored value is unreadable', async () => {
  const phone = await openPhoneWithSnapshot();
  const snapshotKey = (await listKeys(phone, 'cache:')).find((key) => key.endsWith(':startup'));

  await corruptValues(phone.services.keyValueStorage, snapshotKey);

  expect(await getSnapshotAfterRestart(phone)).toBeNull();
});

it('leaves nothing stored when a save overlaps the removal of the downloaded data', async () => {
  const phone = await openPhoneWithSnapshot();
  await startTravel(phone.workspace, VISIT.id);

  await Promise.all([saveStartupSnapshot(phone.workspace), phone.workspace.clearDownloadedData()]);

  expect((await listKeys(phone, 'cache:')).filter((key) => key.endsWith(':startup'))).toEqual([]);
});
