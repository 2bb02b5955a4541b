import { describe, expect } from 'vitest';
import { listRecords } from './support/client.js';
import { createRecord, patchRecord, postRecord, updateRecord } from './support/factories.js';
import { createTeamTest } from './support/teamTest.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();
const it = createTeamTest(server);

describe('a checklist', () => {
  it('keeps the order and the exact text of its tasks', async ({ manager, technician }) => {
    const tasks = ['Zero the "scale", twice', 'NULL', '{a\\b}', 'Añadir 🔥', 'NULL'];

    await createRecord(manager, 'checklists', { tasks });

    expect(await listRecords(technician, 'checklists')).toMatchObject([{ tasks }]);
  });

  it.for([
    ['no tasks', []],
    ['a blank task', [' ']],
    ['a task of 501 characters', ['x'.repeat(501)]],
    ['101 tasks', Array(101).fill('Check')],
  ])('is refused with %s', async ([, tasks], { manager }) => {
    expect((await postRecord(manager, 'checklists', { tasks })).body.code).toBe('validation_failed');
  });
});

describe.each([
  ['checklists', { name: 'Router swap' }],
  ['price-items', { unitPrice: '14.0025' }],
])('one of the %s', (resource, changes) => {
  it('is edited on top of its current version', async ({ manager }) => {
    const { id, changedAt } = await createRecord(manager, resource);

    await updateRecord(manager, resource, id, { ...changes, baseChangedAt: changedAt });

    expect(await listRecords(manager, resource)).toMatchObject([changes]);
  });

  it('is neither edited nor deleted on top of an older version', async ({ manager }) => {
    const { id, changedAt } = await createRecord(manager, resource);
    const current = await updateRecord(manager, resource, id, changes);

    const edit = await patchRecord(manager, resource, id, { baseChangedAt: changedAt });
    const deletion = await manager.delete(`${resource}/${id}?baseChangedAt=${changedAt}`);

    expect([edit.body.code, deletion.body.code]).toEqual(['record_changed', 'record_changed']);
    expect(await listRecords(manager, resource)).toEqual([current]);
  });

  it('leaves a tombstone for phones, which an edit does not restore', async ({ manager, technician }) => {
    const { id } = await createRecord(manager, resource);
    await manager.delete(`${resource}/${id}`);

    const edit = await patchRecord(manager, resource, id, changes);

    expect(edit.body.code).toBe('record_not_found');
    expect((await technician.get(resource)).body).toMatchObject({ items: [], deletedIds: [id] });
  });
});
