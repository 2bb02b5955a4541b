import { replayRoute } from '../../../dev/fakes/routeReplay';
import { openTestPhone } from '../../../dev/testing/openTestPhone';
import { buildCustomer, buildVisit, CUSTOMER, MANAGER, TECHNICIAN } from '../../../dev/testing/recordFactories';
import { reconnectPhone, recoverFirstFailure } from '../../../dev/testing/recoverySteps';
import { addComment } from '../comments/commentRepository';
import { createCost } from '../costRepository';
import { listEntries } from '../entryRepository';
import { updateTimeEntry } from '../timeEntryRepository';
import { arriveAtVisit, completeVisit, startTravel } from '../visitProgressRepository';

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
