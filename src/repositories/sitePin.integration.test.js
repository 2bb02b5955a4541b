import { setUpServerFixture } from '../../dev/testing/serverFixture';
import { listOpenConflicts } from './conflictRepository';
import { arriveAtVisit } from './visitProgressRepository';
import { updateVisit } from './visitRepository';

const POSITION = { lat: -34.5, lng: -56.25 };

const fixture = setUpServerFixture();

/** Resolves once the technician's phone has arrived, offline, at a site that has `siteFields`. */
async function arriveOffline(siteFields) {
  const { office, technician } = fixture;
  const { id: customerId } = await office.api.createCustomer();
  const site = await office.api.createSite({ customerId, address: 'Rimac 1542', ...siteFields });
  const visit = await technician.api.createVisit({ customerId, siteId: site.id, address: 'Rimac 1542' });
  const phone = await fixture.openPhone({ isOnline: false });
  jest.spyOn(phone.services.locationService, 'getCurrentPosition').mockResolvedValue(POSITION);
  await arriveAtVisit(phone.workspace, visit.id);
  return { phone, site, visit };
}

async function syncAndReadSite({ phone, site }) {
  await phone.setOnline(true);
  return phone.workspace.records.getRecord('sites', site.id);
}

it('gives a site without a pin the position of an arrival', async () => {
  expect(await syncAndReadSite(await arriveOffline())).toMatchObject(POSITION);
});

it('keeps the pin that a site has', async () => {
  expect(await syncAndReadSite(await arriveOffline({ lat: 1, lng: 2 }))).toMatchObject({ lat: 1, lng: 2 });
});

describe("moving the visit's pin after the arrival", () => {
  async function movePin(arrival) {
    const { workspace } = arrival.phone;
    await updateVisit(workspace, await workspace.records.getRecord('visits', arrival.visit.id), { lat: 3, lng: 4 });
    return syncAndReadSite(arrival);
  }

  it('corrects the pin that the site has from that arrival', async () => {
    expect(await movePin(await arriveOffline())).toMatchObject({ lat: 3, lng: 4 });
  });

  it('leaves a pin that someone placed on the site', async () => {
    expect(await movePin(await arriveOffline(POSITION))).toMatchObject(POSITION);
  });
});

it('does not pin a site that has moved meanwhile', async () => {
  const arrival = await arriveOffline();
  await fixture.office.api.updateRecord('sites', arrival.site.id, { address: 'Colonia 1815', lat: null, lng: null });

  expect(await syncAndReadSite(arrival)).toMatchObject({ address: 'Colonia 1815', lat: null });
});

it('delivers the arrival at a site that was deleted meanwhile, and leaves it deleted', async () => {
  const arrival = await arriveOffline();
  await fixture.office.api.deleteRecord('sites', arrival.site.id);

  expect(await syncAndReadSite(arrival)).toBeNull();
  expect(arrival.phone.workspace.queue.listOperations()).toEqual([]);
});

it('loses, without a conflict, to an earlier edit that reaches the server later', async () => {
  const arrival = await arriveOffline();
  const { phone, site } = arrival;
  await phone.setOnline(true);

  await fixture.office.api.updateRecord('sites', site.id, {
    address: 'Rimac 1542',
    lat: 1,
    lng: 2,
    baseValues: { address: 'Rimac 1542', lat: null, lng: null },
    updatedAt: site.updatedAt,
  });
  await phone.syncNow();

  expect(await syncAndReadSite(arrival)).toMatchObject({ lat: 1, lng: 2 });
  expect(await listOpenConflicts(phone.workspace)).toEqual([]);
});
