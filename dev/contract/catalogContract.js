export function describeCatalogContract(target) {
  describe.each([
    ['checklists', 'createChecklist', { tasks: ['Print a test page', 'Clean the rollers'] }],
    ['price-items', 'createPriceItem', { unitPrice: '12.5' }],
  ])('%s', (resource, factoryName, changes) => {
    it("lists a manager's edit to a technician", async () => {
      const { id, changedAt } = await target.manager[factoryName]();

      await target.manager.updateRecord(resource, id, { ...changes, baseChangedAt: changedAt });

      expect(await target.technician.findRecord(resource, id)).toMatchObject(changes);
    });

    it('lists a deletion', async () => {
      const { id } = await target.manager[factoryName]();

      await target.manager.deleteRecord(resource, id);

      expect((await target.technician.listChanges(resource)).deletedIds).toContain(id);
    });

    it('refuses a technician', async () => {
      await expect(target.technician[factoryName]()).rejects.toMatchObject({ code: 'manager_required' });
    });

    it('refuses an edit of an older version', async () => {
      const { id, changedAt } = await target.manager[factoryName]();
      await target.manager.updateRecord(resource, id, changes);

      const edit = target.manager.updateRecord(resource, id, { ...changes, baseChangedAt: changedAt });

      await expect(edit).rejects.toMatchObject({ status: 409, code: 'record_changed' });
    });
  });
}
