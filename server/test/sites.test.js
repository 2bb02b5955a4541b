import { describe, expect } from 'vitest';
import { listRecords } from './support/client.js';
import { createRecord, createVisit, getInstant, patchRecord, postRecord, updateRecord } from './support/factories.js';
import { createTeamTest } from './support/teamTest.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();
const it = createTeamTest(server).extend({
  async site({ manager }, provide) {
    const customer = await createRecord(manager, 'customers');
    await provide(await createRecord(manager, 'sites', { customerId: customer.id }));
  },
});

describe('a site', () => {
  it('starts without a pin or access notes', ({ site }) => {
    expect(site).toMatchObject({ lat: null, lng: null, accessNotes: '' });
  });

  it('is refused with half a pin', async ({ manager, site }) => {
    const creation = await postRecord(manager, 'sites', { customerId: site.customerId, lat: -34.9 });
    const edit = await patchRecord(manager, 'sites', site.id, { lng: -56.2 });

    expect([creation.body.errors[0].field, edit.body.errors[0].field]).toEqual(['lng', 'lat']);
  });

  it('merges edits of different fields', async ({ manager, technician, site }) => {
    await updateRecord(manager, 'sites', site.id, { name: 'Depot', updatedAt: getInstant('10:00') });

    const merged = await updateRecord(technician, 'sites', site.id, { accessNotes: 'Gate 4411' });

    expect(merged).toMatchObject({ name: 'Depot', accessNotes: 'Gate 4411' });
  });

  it('keeps a pin that lost to a later address as a conflict', async ({ manager, technician, site }) => {
    await updateRecord(manager, 'sites', site.id, { address: '9 Hill Street', updatedAt: getInstant('10:00') });

    const merged = await updateRecord(technician, 'sites', site.id, { address: site.address, lat: 1, lng: 2 });

    expect(merged).toMatchObject({ address: '9 Hill Street', lat: null, lng: null });
    expect(await listRecords(technician, 'conflicts')).toMatchObject([
      { resource: 'sites', lostValues: { address: '4 Dock Lane', lat: 1, lng: 2 } },
    ]);
  });

  it('is deleted with its customer', async ({ manager, site }) => {
    await manager.delete(`customers/${site.customerId}`);

    expect((await manager.get('sites')).body).toMatchObject({ items: [], deletedIds: [site.id] });
  });

  it('restores its deleted customer when it is added', async ({ manager, technician, site }) => {
    await manager.delete(`customers/${site.customerId}`);

    const { body } = await postRecord(technician, 'sites', { customerId: site.customerId });

    expect(body.relatedRecords).toMatchObject({ customers: [{ id: site.customerId }], sites: [{ id: site.id }] });
  });

  it('keeps its customer from a deletion that has not seen it', async ({ technician, site }) => {
    const [customer] = await listRecords(technician, 'customers');

    await technician.delete(`customers/${site.customerId}?baseChangedAt=${customer.changedAt}`);

    expect(await listRecords(technician, 'customers')).toEqual([customer]);
  });
});

describe('a visit at a site', () => {
  function createSiteVisit(client, site, fields) {
    return createVisit(client, { customerId: site.customerId, siteId: site.id, address: site.address, ...fields });
  }

  it('is unchanged when the site is edited and deleted', async ({ manager, site }) => {
    const visit = await createSiteVisit(manager, site);

    await updateRecord(manager, 'sites', site.id, { address: '9 Hill Street' });
    await manager.delete(`sites/${site.id}`);

    expect(await listRecords(manager, 'visits')).toEqual([visit]);
  });

  it('can be created and completed after the site was deleted', async ({ manager, technician, site }) => {
    await manager.delete(`sites/${site.id}`);

    const visit = await createSiteVisit(technician, site, { status: 'completed' });

    expect(visit).toMatchObject({ status: 'completed', siteId: site.id, address: '4 Dock Lane' });
    expect(await listRecords(manager, 'sites')).toEqual([]);
  });

  it('keeps its site through an edit of another field', async ({ manager, site }) => {
    const visit = await createSiteVisit(manager, site);

    expect(await updateRecord(manager, 'visits', visit.id, { notes: 'Bring a ladder' })).toMatchObject({
      siteId: site.id,
    });
  });

  it('merges its site together with its address', async ({ manager, site }) => {
    const visit = await createVisit(manager, { customerId: site.customerId });
    await updateRecord(manager, 'visits', visit.id, { address: '9 Hill Street', updatedAt: getInstant('10:00') });

    const merged = await updateRecord(manager, 'visits', visit.id, { siteId: site.id, address: site.address });

    expect(merged).toMatchObject({ siteId: null, address: '9 Hill Street' });
  });
});
