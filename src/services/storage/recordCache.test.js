import { createInMemoryLogger } from '../../../dev/fakes/createInMemoryLogger';
import { corruptValues, createInterruptibleStorage } from '../../../dev/testing/interruptibleStorage';
import { buildComment, buildCustomer, buildTicket } from '../../../dev/testing/recordFactories';
import { openRecordCache } from './recordCache';

const SCOPE = { userId: 'user', deskId: 'desk' };
const FIRST = '2027-01-12T09:00:01.000Z';
const SECOND = '2027-01-12T09:00:02.000Z';
const THIRD = '2027-01-12T09:00:03.000Z';

async function openCache() {
  const storage = createInterruptibleStorage();
  const reopenCache = () => openRecordCache(storage, SCOPE, createInMemoryLogger());
  return { storage, cache: await reopenCache(), reopenCache };
}

function saveDownload(cache, resource, { cursor = FIRST, hasMore = false, deletedIds = [], ...changes }) {
  const download = { previousCursor: cache.getCursor(resource), cursor, hasMore, deletedIds };
  return cache.saveDownload(resource, { ...download, deletedPartitionIds: deletedIds, ...changes });
}

async function listRecords(cache, resource) {
  return (await cache.listPartitions(resource)).flatMap((partition) => [...partition.values()]);
}

describe('downloads', () => {
  it('reports a change to a complete resource once, before it is stored', async () => {
    const { storage, cache } = await openCache();
    await saveDownload(cache, 'tickets', {});
    const multiSet = jest.spyOn(storage, 'multiSet');
    const reports = [];
    cache.subscribeToChanges(() => reports.push([cache.peekRecord('tickets', 'a').id, multiSet.mock.calls.length]));

    await saveDownload(cache, 'tickets', { items: [buildTicket({ id: 'a' })], cursor: SECOND });

    expect(reports).toEqual([['a', 0]]);
  });

  it('rolls back a change whose write failed, so that the retry stores it', async () => {
    const { storage, cache, reopenCache } = await openCache();
    await saveDownload(cache, 'tickets', {});
    const download = { items: [buildTicket({ id: 'a' })], cursor: SECOND };
    jest.spyOn(storage, 'multiSet').mockRejectedValueOnce(new Error('write failed'));
    await expect(saveDownload(cache, 'tickets', download)).rejects.toMatchObject({ code: 'storage_failed' });

    await saveDownload(cache, 'tickets', download);

    expect(await listRecords(await reopenCache(), 'tickets')).toMatchObject([{ id: 'a' }]);
  });

  it('writes no partition for a record that a response has already stored', async () => {
    const { storage, cache } = await openCache();
    const ticket = buildTicket({ changedAt: FIRST });
    await cache.saveResponse('tickets', [ticket]);
    storage.failWrites({ keyPrefix: 'cache:v1:user:desk:records:' });

    await saveDownload(cache, 'tickets', { items: [{ ...ticket }] });

    expect(cache.getCursor('tickets')).toBe(FIRST);
  });

  it('keeps records and the cursor across a restart', async () => {
    const { cache, reopenCache } = await openCache();
    const ticket = buildTicket();
    await saveDownload(cache, 'tickets', { items: [ticket] });

    const reopened = await reopenCache();

    expect(await listRecords(reopened, 'tickets')).toEqual([ticket]);
    expect(reopened.getCursor('tickets')).toBe(FIRST);
  });

  it('does not report a resource as complete while it has more pages', async () => {
    const { cache } = await openCache();

    await saveDownload(cache, 'tickets', { items: [buildTicket()], hasMore: true });

    expect(cache.isComplete('tickets')).toBe(false);
  });

  it('leaves the cursor when storing the records is interrupted', async () => {
    const { storage, cache, reopenCache } = await openCache();
    storage.failWrites({ afterWriteCount: 1 });

    const items = [buildTicket({ id: 'a' }), buildTicket({ id: 'b' })];
    await expect(saveDownload(cache, 'tickets', { items })).rejects.toMatchObject({ code: 'storage_failed' });

    expect((await reopenCache()).getCursor('tickets')).toBeNull();
  });

  it('keeps the copy with the greater changedAt', async () => {
    const { cache } = await openCache();
    const ticket = buildTicket({ title: 'Newer', changedAt: SECOND });
    await cache.saveResponse('tickets', [ticket]);

    await saveDownload(cache, 'tickets', { items: [{ ...ticket, title: 'Older', changedAt: FIRST }] });

    expect(await cache.getRecord('tickets', ticket.id)).toMatchObject({ title: 'Newer' });
  });

  it('deletes a child record from the partition of its parent', async () => {
    const { cache } = await openCache();
    const comment = buildComment({ ticketId: 'ticket' });
    await saveDownload(cache, 'comments', { items: [comment] });

    await saveDownload(cache, 'comments', { deletedIds: [comment.id], deletedPartitionIds: ['ticket'] });

    expect(await cache.listChildRecords('comments', ['ticket'])).toEqual([]);
  });
});

describe('responses', () => {
  it('ignores a response at or below the cursor, which would bring back a deleted record', async () => {
    const { cache } = await openCache();
    const customer = buildCustomer({ changedAt: FIRST });
    await saveDownload(cache, 'customers', { deletedIds: [customer.id], cursor: SECOND });

    await cache.saveResponse('customers', [customer]);

    expect(await listRecords(cache, 'customers')).toEqual([]);
  });

  it('ignores such a response while the deletion is being stored', async () => {
    const { cache } = await openCache();
    const customer = buildCustomer({ changedAt: FIRST });

    await Promise.all([
      saveDownload(cache, 'customers', { deletedIds: [customer.id], cursor: SECOND }),
      cache.saveResponse('customers', [customer]),
    ]);

    expect(await listRecords(cache, 'customers')).toEqual([]);
  });

  it('removes a record whose deletion the server has answered', async () => {
    const { cache } = await openCache();
    const customer = buildCustomer({ changedAt: FIRST });
    await saveDownload(cache, 'customers', { items: [customer] });

    await cache.saveDeletions('customers', [customer]);

    expect(await listRecords(cache, 'customers')).toEqual([]);
  });

  it('keeps a restored customer when the answer to its earlier deletion is repeated', async () => {
    const { cache } = await openCache();
    const customer = buildCustomer({ changedAt: FIRST });
    await saveDownload(cache, 'customers', { items: [{ ...customer, changedAt: THIRD }], cursor: THIRD });

    await cache.saveDeletions('customers', [customer]);

    expect(await listRecords(cache, 'customers')).toHaveLength(1);
  });
});

describe('partitions', () => {
  it('loads different partitions at the same time, and each only once', async () => {
    const { storage, cache } = await openCache();
    const multiGet = jest.spyOn(storage, 'multiGet').mockReturnValue(new Promise(() => {}));

    ['tasks', 'comments', 'tasks'].forEach((resource) => cache.listChildRecords(resource, ['ticket']));
    await new Promise(setImmediate);

    expect(multiGet).toHaveBeenCalledTimes(2);
  });

  it('reads one key for the comments of one ticket', async () => {
    const { storage, cache } = await openCache();
    const items = Array.from({ length: 100 }, (_, index) => buildComment({ ticketId: `ticket-${index}` }));
    await saveDownload(cache, 'comments', { items });
    const multiGet = jest.spyOn(storage, 'multiGet');

    expect(await cache.listChildRecords('comments', ['ticket-7'])).toEqual([items[7]]);
    expect(multiGet.mock.calls.flat(2)).toHaveLength(1);
  });

  it('resets only the cursor of a resource with an unreadable partition', async () => {
    const { storage, cache, reopenCache } = await openCache();
    await saveDownload(cache, 'tickets', { items: [buildTicket()] });
    await saveDownload(cache, 'customers', { items: [buildCustomer()] });
    await corruptValues(storage, 'cache:v1:user:desk:records:tickets');
    const reopened = await reopenCache();

    expect(await listRecords(reopened, 'tickets')).toEqual([]);
    expect(reopened.getState()).toMatchObject({
      cursors: { tickets: null, customers: FIRST },
      completeResources: ['customers'],
    });
  });

  it('does not trust the records when the state is unreadable', async () => {
    const { storage, cache, reopenCache } = await openCache();
    await cache.clearRecords('version');
    await corruptValues(storage, 'cache:v1:user:desk:state');

    expect((await reopenCache()).getState().cacheVersion).toBeNull();
  });

  it('does not store the new cacheVersion when clearing is interrupted', async () => {
    const { storage, cache, reopenCache } = await openCache();
    await saveDownload(cache, 'tickets', { items: [buildTicket()] });
    storage.failWrites({ keyPrefix: 'cache:v1:user:desk:records' });

    await expect(cache.clearRecords('version')).rejects.toMatchObject({ code: 'storage_failed' });

    expect((await reopenCache()).getState().cacheVersion).toBeNull();
  });

  it('shows no record to another user', async () => {
    const { storage, cache } = await openCache();
    await saveDownload(cache, 'tickets', { items: [buildTicket()] });

    const otherCache = await openRecordCache(storage, { ...SCOPE, userId: 'other' });

    expect(await listRecords(otherCache, 'tickets')).toEqual([]);
  });

  it('removes the cache of an earlier format, and keeps its own and the queue', async () => {
    const { storage, cache } = await openCache();
    await cache.clearRecords('version');
    await storage.setItem('cache:v0:user:desk:state', '{}');
    await storage.setItem('operation:user:desk:id', '{}');

    await cache.removeOtherCaches();

    expect(await storage.getAllKeys()).toEqual(['cache:v1:user:desk:state', 'operation:user:desk:id']);
  });
});
