import { createInMemoryLogger } from '../../dev/fakes/createInMemoryLogger';
import { corruptValues, createInterruptibleStorage } from '../../dev/testing/interruptibleStorage';
import { buildOperation } from '../../dev/testing/operationFactories';
import { openOperationQueue } from './operationQueue';

const SCOPE = { userId: 'user', deskId: 'desk' };

async function openQueue(...ids) {
  const storage = createInterruptibleStorage();
  const reopenQueue = () => openOperationQueue(storage, SCOPE, createInMemoryLogger());
  const queue = await reopenQueue();
  for (const id of ids) await queue.enqueueOperations(buildOperations(id));
  return { storage, queue, reopenQueue };
}

function buildOperations(...ids) {
  return ids.map((id) => buildOperation({ id }));
}

function listIds(queue) {
  return queue.listOperations().map(({ id }) => id);
}

it('keeps the order of operations across a restart', async () => {
  const { queue, reopenQueue } = await openQueue('c');
  await Promise.all([
    queue.enqueueOperations(buildOperations('b', 'd')),
    queue.enqueueOperations(buildOperations('a')),
  ]);

  expect(listIds(await reopenQueue())).toEqual(['c', 'b', 'd', 'a']);
});

it('keeps the delivery state across a restart', async () => {
  const { queue, reopenQueue } = await openQueue('a');

  await queue.updateDeliveryStates(['a'], () => ({ attempts: 2, isFailed: true }));

  expect((await reopenQueue()).findOperation('a')).toMatchObject({ attempts: 2, isFailed: true });
});

it('leaves no key after its operations are removed', async () => {
  const { storage, queue } = await openQueue();
  await queue.enqueueOperations(buildOperations('a', 'b'));
  await queue.updateDeliveryStates(['a'], () => ({ attempts: 1 }));

  await queue.replaceOperations(['a'], []);
  await queue.replaceOperations(['b'], []);

  expect(await storage.getAllKeys()).toEqual([]);
});

it('rejects and lists nothing when the write fails', async () => {
  const { storage, queue } = await openQueue();
  storage.failWrites();

  await expect(queue.enqueueOperations(buildOperations('a'))).rejects.toMatchObject({ code: 'storage_failed' });

  expect(listIds(queue)).toEqual([]);
});

it('rolls back a write that was stored but reported a failure', async () => {
  const { storage, queue, reopenQueue } = await openQueue();
  const { multiSet } = storage;
  jest.spyOn(storage, 'multiSet').mockImplementationOnce(async (entries) => {
    await multiSet(entries);
    throw new Error('manifest write failed');
  });

  await expect(queue.enqueueOperations(buildOperations('a'))).rejects.toMatchObject({ code: 'storage_failed' });

  expect(listIds(await reopenQueue())).toEqual([]);
});

it('reports a removal as done when only its delivery state stays behind', async () => {
  const { storage, queue } = await openQueue('a');
  storage.failWrites({ keyPrefix: 'operation-state:' });

  await queue.replaceOperations(['a'], []);

  expect(listIds(queue)).toEqual([]);
});

it('replaces no operation when the journal cannot be written', async () => {
  const { storage, queue, reopenQueue } = await openQueue('a', 'b');
  storage.failWrites();

  await expect(queue.replaceOperations(['a', 'b'], buildOperations('c', 'd'))).rejects.toThrow();

  expect(listIds(await reopenQueue())).toEqual(['a', 'b']);
});

it.each([0, 1, 2, 3, 4, 5, 6, 7])(
  'keeps a replacement whole when applying the journal stops after %i writes',
  async (afterWriteCount) => {
    const { storage, queue, reopenQueue } = await openQueue('a', 'b');
    await queue.replaceOperations(['a', 'b'], buildOperations('c', 'd'));
    storage.failWrites({ afterWriteCount });

    await expect(queue.enqueueOperations(buildOperations('e'))).rejects.toThrow();

    expect(listIds(await reopenQueue())).toEqual(['c', 'd']);
  },
);

it('does not bring back a removed operation from the journal', async () => {
  const { queue, reopenQueue } = await openQueue();
  await queue.enqueueOperations(buildOperations('a', 'b'));

  await (await reopenQueue()).replaceOperations(['a'], []);

  expect(listIds(await reopenQueue())).toEqual(['b']);
});

it('counts and keeps an unreadable operation, and loads the others', async () => {
  const { storage, reopenQueue } = await openQueue('a', 'b');
  await corruptValues(storage, 'operation:user:desk:a');

  const queue = await reopenQueue();

  expect([listIds(queue), queue.unreadableCount]).toEqual([['b'], 1]);
  expect(await storage.getAllKeys()).toContain('operation:user:desk:a');
});

it('opens with an unreadable journal', async () => {
  const { storage, queue, reopenQueue } = await openQueue('a');
  await queue.enqueueOperations(buildOperations('b', 'c'));
  await corruptValues(storage, 'operation-journal');

  const reopened = await reopenQueue();

  expect([listIds(reopened), reopened.unreadableCount]).toEqual([['a'], 1]);
});

it('lists no operation of another user', async () => {
  const { storage } = await openQueue('a');

  expect(listIds(await openOperationQueue(storage, { ...SCOPE, userId: 'other' }))).toEqual([]);
});

describe('a shared file', () => {
  const file = { key: 'photo', path: 'outbox/photo.jpg' };
  const signature = buildOperation({ id: 'signature', sharedFileKeys: ['photo'] });

  async function openQueueWithFile() {
    const { queue, reopenQueue } = await openQueue();
    await queue.enqueueOperations([buildOperation({ id: 'comment', files: [file] })]);
    return { queue, reopenQueue };
  }

  it('is left out when its operation is being removed', async () => {
    const { queue } = await openQueueWithFile();

    await Promise.all([queue.removeDeliveredOperations(['comment']), queue.enqueueOperations([signature])]);

    expect(queue.findOperation('signature').files).toEqual([]);
  });

  it('counts as uploaded for an operation that is being queued', async () => {
    const { queue } = await openQueueWithFile();

    await Promise.all([queue.enqueueOperations([signature]), queue.markFileUploaded('photo')]);

    expect(queue.findOperation('signature').uploadedKeys).toEqual(['photo']);
  });

  it('counts as uploaded for a later operation, also after a restart', async () => {
    const { queue, reopenQueue } = await openQueueWithFile();
    await queue.markFileUploaded('photo');

    await queue.enqueueOperations([signature]);

    expect((await reopenQueue()).findOperation('signature')).toMatchObject({ files: [file], uploadedKeys: ['photo'] });
  });
});
