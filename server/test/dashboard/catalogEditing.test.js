import { describe, expect } from 'vitest';
import { listRecords } from '../support/client.js';
import { createRecord, updateRecord } from '../support/factories.js';
import { createTeamTest } from '../support/teamTest.js';
import { createTeam, setUpTestServer } from '../support/testServer.js';
import { openDashboard } from './browser.js';

const server = setUpTestServer();
const it = createTeamTest(server).extend({
  browser: async ({ manager }, provide) => provide(await openDashboard(server, manager)),
});

describe.each([
  {
    resource: 'checklists',
    path: '/checklists',
    nameField: 'name',
    form: { name: 'Router swap', task0: 'Save the settings' },
    savedFields: { name: 'Router swap', tasks: ['Save the settings'] },
    otherFields: { tasks: ['Label the cables'] },
    otherText: 'Label the cables',
  },
  {
    resource: 'price-items',
    path: '/prices',
    nameField: 'description',
    form: { description: 'Router swap', unitPrice: '80' },
    savedFields: { description: 'Router swap', unitPrice: '80' },
    otherFields: { unitPrice: '77.25' },
    otherText: '$77.25',
  },
])('the pages of $resource', ({ resource, path, nameField, form, savedFields, otherFields, otherText }) => {
  function getBaseChangedAt(response) {
    return response.text.match(/name="baseChangedAt" value="([^"]*)"/)[1];
  }

  it('add an entry that phones download', async ({ browser, technician }) => {
    const response = await browser.post(`${path}/new`, form);

    expect(response.pageText).toMatch(/saved\. Phones get it.*Router swap/);
    expect(await listRecords(technician, resource)).toMatchObject([savedFields]);
  });

  it('add one entry for a form that is sent twice at once', async ({ browser, manager }) => {
    const responses = await Promise.all([browser.post(`${path}/new`, form), browser.post(`${path}/new`, form)]);

    expect(responses.map((response) => response.path)).toEqual([path, path]);
    expect(await listRecords(manager, resource)).toHaveLength(1);
  });

  it('return to an empty form after "Save and add another"', async ({ browser }) => {
    const response = await browser.post(`${path}/new`, { ...form, action: 'addAnother' });

    expect(response.path).toBe(`${path}/new`);
  });

  it('refuse a name that another entry has, and link to that one', async ({ browser, manager }) => {
    const existing = await createRecord(manager, resource, { [nameField]: 'ROUTER  swap' });
    const other = await createRecord(manager, resource);

    const addition = await browser.post(`${path}/new`, form);
    const renaming = await browser.post(`${path}/${other.id}`, { ...form, baseChangedAt: other.changedAt });

    expect([addition.status, renaming.status]).toEqual([422, 422]);
    expect(addition.text).toContain(`href="/dashboard${path}/${existing.id}"`);
    expect(await listRecords(manager, resource)).toEqual([existing, other]);
  });

  it('accept a repeated edit', async ({ browser, manager }) => {
    const { id } = await createRecord(manager, resource);
    const fields = { ...form, baseChangedAt: getBaseChangedAt(await browser.get(`${path}/${id}`)) };
    await browser.post(`${path}/${id}`, fields);

    const repeat = await browser.post(`${path}/${id}`, fields);

    expect(repeat.path).toBe(path);
    expect(await listRecords(manager, resource)).toMatchObject([savedFields]);
  });

  describe('after another manager has changed the entry', () => {
    async function createChangedEntry(manager) {
      const { id, changedAt } = await createRecord(manager, resource);
      return { id, baseChangedAt: changedAt, current: await updateRecord(manager, resource, id, otherFields) };
    }

    it('show both versions instead of saving', async ({ browser, manager }) => {
      const { id, baseChangedAt, current } = await createChangedEntry(manager);

      const response = await browser.post(`${path}/${id}`, { ...form, baseChangedAt });

      expect(response.status).toBe(409);
      expect(response.pageText).toContain(otherText);
      expect(response.text).toContain('value="Router swap"');
      expect(await listRecords(manager, resource)).toEqual([current]);
    });

    it('replace it once that is confirmed', async ({ browser, manager }) => {
      const { id, baseChangedAt } = await createChangedEntry(manager);
      const comparison = await browser.post(`${path}/${id}`, { ...form, baseChangedAt });

      await browser.post(`${path}/${id}`, { ...form, baseChangedAt: getBaseChangedAt(comparison) });

      expect(await listRecords(manager, resource)).toMatchObject([savedFields]);
    });

    it('ask again before deleting it', async ({ browser, manager }) => {
      const { id, baseChangedAt, current } = await createChangedEntry(manager);

      const response = await browser.post(`${path}/${id}/delete`, { baseChangedAt });

      expect(response.pageText).toContain("so it wasn't deleted");
      expect(await listRecords(manager, resource)).toEqual([current]);
    });
  });

  it('offer to add an entry again that was deleted during its edit', async ({ browser, manager }) => {
    const { id, changedAt } = await createRecord(manager, resource);
    await manager.delete(`${resource}/${id}`);

    const response = await browser.post(`${path}/${id}`, { ...form, baseChangedAt: changedAt });

    expect(response.pageText).toContain('Someone else deleted this');
    expect(response.text).toContain(`action="/dashboard${path}/new"`);
    expect(response.text).toContain('value="Router swap"');
  });

  it('delete an entry after confirmation, also when that is repeated', async ({ browser, manager }) => {
    const { id } = await createRecord(manager, resource);
    const baseChangedAt = getBaseChangedAt(await browser.get(`${path}/${id}/delete`));
    await browser.post(`${path}/${id}/delete`, { baseChangedAt });

    const repeat = await browser.post(`${path}/${id}/delete`, { baseChangedAt });

    expect(repeat.pageText).toMatch(/deleted\..*No (checklists|prices) yet/);
    expect((await manager.get(resource)).body.deletedIds).toEqual([id]);
  });

  it("neither show nor change another desk's entry", async ({ browser }) => {
    const { manager: otherManager } = await createTeam(server);
    const record = await createRecord(otherManager, resource);
    const fields = { ...form, baseChangedAt: record.changedAt };

    const responses = await Promise.all(
      [`${path}/${record.id}`, `${path}/${record.id}/delete`].flatMap((url) => [
        browser.get(url),
        browser.post(url, fields),
      ]),
    );

    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
    expect((await browser.get(path)).pageText).not.toContain(record[nameField]);
    expect(await listRecords(otherManager, resource)).toEqual([record]);
  });

  it('escape markup in an entry', async ({ browser, manager }) => {
    const markup = { [nameField]: '"><img src=x>', ...(resource === 'checklists' && { tasks: ['<img src=x>'] }) };
    const { id } = await createRecord(manager, resource, markup);

    const responses = await Promise.all([path, `${path}/${id}`, `${path}/${id}/delete`].map(browser.get));

    expect(responses.map(({ text }) => text.includes('<img src=x>'))).toEqual([false, false, false]);
  });
});
