import { randomUUID } from 'node:crypto';

export function describeSiteContract(target) {
  async function createSite() {
    const { id: customerId } = await target.manager.createCustomer();
    return target.technician.createSite({ customerId });
  }

  describe('sites', () => {
    it('creates a site without a pin or access notes', async () => {
      expect(await createSite()).toMatchObject({ name: 'Warehouse', lat: null, lng: null, accessNotes: '' });
    });

    it('restores a site with its customer', async () => {
      const { id, customerId } = await createSite();
      await target.manager.deleteRecord('customers', customerId);

      const { relatedRecords } = await target.technician.createTicket({ customerId });

      expect(relatedRecords.sites).toMatchObject([{ id }]);
    });

    it('gives a site without a pin that of an arrival', async () => {
      const { id: siteId, customerId, address } = await createSite();
      const { id } = await target.technician.createVisit({ customerId, siteId, address });
      const occurredAt = '2020-01-01T08:00:00.000Z';
      await target.technician.runVisitAction(id, 'start-travel', { occurredAt });

      const { relatedRecords } = await target.technician.runVisitAction(id, 'arrive', { occurredAt, lat: 1, lng: 2 });
      await target.technician.runVisitAction(id, 'cancel', { occurredAt });

      expect(relatedRecords.sites).toMatchObject([{ id: siteId, lat: 1, lng: 2 }]);
    });

    it('accepts a visit at a deleted site', async () => {
      const { id: siteId, customerId } = await createSite();
      await target.manager.deleteRecord('sites', siteId);

      expect(await target.technician.createVisit({ customerId, siteId })).toMatchObject({ siteId });
    });

    it('stores a visit without a site that does not exist', async () => {
      expect(await target.technician.createVisit({ siteId: randomUUID() })).toMatchObject({ siteId: null });
    });

    it("does not link a new or an edited visit to another customer's site", async () => {
      const { id: siteId } = await createSite();

      const created = await target.technician.createVisit({ siteId });
      const edited = await target.technician.updateRecord('visits', created.id, { siteId });

      expect([created.siteId, edited.siteId]).toEqual([null, null]);
    });

    it('unlinks the site of a visit that moves to another customer', async () => {
      const { id: siteId, customerId } = await createSite();
      const visit = await target.technician.createVisit({ customerId, siteId });
      const otherCustomer = await target.manager.createCustomer();

      const moved = await target.technician.updateRecord('visits', visit.id, { customerId: otherCustomer.id });

      expect(moved.siteId).toBeNull();
    });
  });
}
