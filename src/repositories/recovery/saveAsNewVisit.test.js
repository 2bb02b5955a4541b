import { calculateTravelMinutes } from '@calculations/visitTimes';
import { replayRoute } from '../../../dev/fakes/routeReplay';
import { openTestPhone } from '../../../dev/testing/openTestPhone';
import { buildCustomer, buildVisit, CUSTOMER, MANAGER, TECHNICIAN } from '../../../dev/testing/recordFactories';
import { reconnectPhone, recoverFirstFailure } from '../../../dev/testing/recoverySteps';
import { addComment } from '../comments/commentRepository';
import { createCost } from '../costRepository';
import { listEntries } from '../entryRepository';
import { listUnloggedTime } from '../loggedTimeRepository';
import { updateTimeEntry } from '../timeEntryRepository';
import { correctVisitTimes } from '../visitCorrectionRepository';
import { arriveAtVisit, completeVisit, saveManualMileage, startTravel } from '../visitProgressRepository';
import { updateVisit } from '../visitRepository';

const otherCustomer = buildCustomer({ name: 'Kiln Bakery' });
const COST = { description: 'Patch cable', quantity: '3', unitPrice: '12.50' };

function openOfflinePhone(visit) {
  return openTestPhone({ records: { visits: [visit], customers: [CUSTOMER, otherCustomer] }, isOnline: false });
}

async function performVisit({ workspace, services }, visitId) {
  await startTravel(workspace, visitId);
  await services.clock.advance(20 * 60_000);
  await arriveAtVisit(workspace, visitId, { manualMileageKm: 8.4 });
  await createCost(workspace, { visitId }, COST);
  await addComment(workspace, { visitId }, { body: 'Replaced the cable.' });
  await services.clock.advance(45 * 60_000);
  await completeVisit(workspace, visitId);
}

async function saveNewVisit(phone) {
  await reconnectPhone(phone);
  return phone.backend.findRecord('visits', await recoverFirstFailure(phone));
}

describe.each([
  ['cancelled', (manager, id) => manager.runVisitAction(id, 'cancel')],
  ['reassigned', (manager, id) => manager.updateRecord('visits', id, { technicianId: MANAGER.id })],
  ['moved to another customer', (manager, id) => manager.updateRecord('visits', id, { customerId: otherCustomer.id })],
  ['deleted', (manager, id) => manager.deleteRecord('visits', id)],
])('offline work on a visit that was %s', (_, changeVisit) => {
  let phone;
  let newVisit;

  beforeAll(async () => {
    const visit = buildVisit();
    phone = await openOfflinePhone(visit);
    changeVisit(phone.backend.actAs(MANAGER), visit.id);
    await performVisit(phone, visit.id);
    newVisit = await saveNewVisit(phone);
  });

  it('keeps its customer, technician, times and mileage', () => {
    expect(newVisit).toMatchObject({
      customerId: CUSTOMER.id,
      technicianId: TECHNICIAN.id,
      travelStartedAt: '2027-01-12T09:00:00.000Z',
      arrivedAt: '2027-01-12T09:20:00.000Z',
      completedAt: '2027-01-12T10:05:00.000Z',
      mileageKm: 8.4,
    });
  });

  it.each(['time-entries', 'costs', 'comments'])('has its %s on the new visit, once', (resource) => {
    expect(phone.backend.listRecords(resource)).toMatchObject([{ visitId: newVisit.id }]);
  });
});

it('drops the creation that was queued to restore the old visit', async () => {
  const visit = buildVisit();
  const phone = await openOfflinePhone(visit);
  await updateVisit(phone.workspace, visit, { notes: 'Bring a ladder.' });
  await startTravel(phone.workspace, visit.id);
  await phone.services.clock.advance(60_000);
  phone.backend.actAs(MANAGER).deleteRecord('visits', visit.id);
  phone.network.failRequests('start-travel', { status: 500 });
  await reconnectPhone(phone);
  await recoverFirstFailure(phone, 'restoreAndSend');
  phone.network.clearFaults();
  await phone.workspace.sync.syncNow();

  const newVisit = await saveNewVisit(phone);

  expect(newVisit).toMatchObject({ status: 'travelling', notes: 'Bring a ladder.' });
  expect(phone.workspace.queue.listOperations()).toEqual([]);
});

it('delivers the work time of a visit that was cancelled while on site', async () => {
  const visit = buildVisit({ status: 'on_site' });
  const phone = await openOfflinePhone(visit);
  phone.backend.actAs(MANAGER).runVisitAction(visit.id, 'cancel');
  await completeVisit(phone.workspace, visit.id);

  const newVisit = await saveNewVisit(phone);

  expect(phone.backend.listRecords('time-entries')).toMatchObject([{ visitId: newVisit.id, minutes: 45 }]);
});

it('applies an edit of the unsent completion entry', async () => {
  const visit = buildVisit({ status: 'on_site' });
  const phone = await openOfflinePhone(visit);
  phone.backend.actAs(MANAGER).runVisitAction(visit.id, 'cancel');
  await completeVisit(phone.workspace, visit.id);
  const [timeEntry] = await listEntries(phone.workspace, 'time-entries', { visitId: visit.id });
  await updateTimeEntry(phone.workspace, timeEntry, { minutes: 30 });
  await phone.services.clock.advance(1000);

  await saveNewVisit(phone);

  expect(phone.backend.listRecords('time-entries')).toMatchObject([{ minutes: 30 }]);
});

it('rebuilds a deleted visit from a cost that was added to it', async () => {
  const visit = buildVisit();
  const phone = await openOfflinePhone(visit);
  phone.backend.actAs(MANAGER).deleteRecord('visits', visit.id);
  await createCost(phone.workspace, { visitId: visit.id }, COST);

  const newVisit = await saveNewVisit(phone);

  expect(phone.backend.listRecords('costs')).toMatchObject([{ visitId: newVisit.id, total: '37.50' }]);
});

it('counts the drive once when the visit was cancelled during it', async () => {
  const visit = buildVisit();
  const phone = await openTestPhone({ records: { visits: [visit] } });
  await phone.services.locationService.requestForegroundPermission();
  await startTravel(phone.workspace, visit.id);
  await phone.waitUntilIdle();
  await phone.setOnline(false);
  await replayRoute(phone.services);
  phone.backend.actAs(MANAGER).runVisitAction(visit.id, 'cancel');
  await arriveAtVisit(phone.workspace, visit.id);

  const newVisit = await saveNewVisit(phone);

  expect([phone.backend.findRecord('visits', visit.id).mileageKm, newVisit.mileageKm]).toEqual([0, 12.3]);
});

describe('a visit that the office cancelled after its start', () => {
  async function finishOffline(visitFields, finishVisit) {
    const visit = buildVisit(visitFields);
    const phone = await openOfflinePhone(visit);
    await finishVisit(phone.workspace, visit.id);
    await phone.services.clock.advance(30 * 60_000);
    phone.backend.actAs(MANAGER).runVisitAction(visit.id, 'cancel');
    await reconnectPhone(phone);
    return { phone, getOldVisit: () => phone.backend.findRecord('visits', visit.id) };
  }

  it('has no unlogged time while its completion is refused', async () => {
    const { phone, getOldVisit } = await finishOffline({ status: 'on_site' }, completeVisit);

    expect(await listUnloggedTime(phone.workspace, getOldVisit())).toEqual([]);
  });

  it('has no unlogged time once a new visit holds the work, though it was cancelled after the finish', async () => {
    const { phone, getOldVisit } = await finishOffline({ status: 'on_site' }, completeVisit);

    await saveNewVisit(phone);

    expect(await listUnloggedTime(phone.workspace, getOldVisit())).toEqual([]);
  });

  it.each([
    ['on_site', completeVisit, [30, 0]],
    ['travelling', arriveAtVisit, [0, 75]],
  ])('shows its travel time on one visit only, if it was %s', async (status, takeStep, expectedMinutes) => {
    const { phone, getOldVisit } = await finishOffline({ status }, takeStep);

    const newVisit = await saveNewVisit(phone);

    expect([getOldVisit(), newVisit].map((visit) => calculateTravelMinutes(visit))).toEqual(expectedMinutes);
  });

  it('hands the mileage that was typed on the way to the new visit', async () => {
    const visitFields = { status: 'travelling', mileageKm: 14, mileageSource: 'manual' };
    const { phone, getOldVisit } = await finishOffline(visitFields, arriveAtVisit);

    const newVisit = await saveNewVisit(phone);

    expect([getOldVisit().mileageKm, newVisit.mileageKm]).toEqual([0, 14]);
  });

  it('takes a later correction of the mileage of the drive that it keeps', async () => {
    const visitFields = { status: 'on_site', mileageKm: 12.3, mileageSource: 'gps' };
    const { phone, getOldVisit } = await finishOffline(visitFields, async (workspace, visitId) => {
      await completeVisit(workspace, visitId);
      await saveManualMileage(workspace, await workspace.records.getRecord('visits', visitId), 14);
    });

    const newVisit = await saveNewVisit(phone);

    expect([getOldVisit().mileageKm, newVisit.mileageKm]).toEqual([14, 0]);
  });

  it('passes a corrected arrival on to the time entry of the new visit', async () => {
    const { phone } = await finishOffline({ status: 'on_site' }, async (workspace, visitId) => {
      await completeVisit(workspace, visitId);
      const visit = await workspace.records.getRecord('visits', visitId);
      await correctVisitTimes(workspace, visit, { arrivedAt: '2027-01-12T08:00:00.000Z' });
    });

    await saveNewVisit(phone);

    expect(phone.backend.listRecords('time-entries')).toMatchObject([{ minutes: 60 }]);
  });
});
