import { addComment } from '@repositories/comments/commentRepository';
import { createInMemoryServices } from '../../../dev/fakes/createInMemoryServices';
import { createInterruptibleStorage } from '../../../dev/testing/interruptibleStorage';
import { createLimitedStorage } from '../../../dev/testing/limitedStorage';
import { openTestPhone, startTestPhone } from '../../../dev/testing/openTestPhone';
import { buildComment, buildTicket, DESK, MANAGER, TECHNICIAN } from '../../../dev/testing/recordFactories';
import { writeOutboxImage } from '../../../dev/testing/testImages';
import { buildDrive } from '../../../dev/testing/trackFactories';

const TICKET = buildTicket({ description: 'x'.repeat(5000) });
const COMMENTS = Array.from({ length: 10 }, () => buildComment({ ticketId: TICKET.id, body: 'x'.repeat(4000) }));
const TRACK_ID = { userId: TECHNICIAN.id, deskId: DESK.id, visitId: 'visit' };
const THUMBNAIL_PATH = `media/${TECHNICIAN.id}/${DESK.id}/thumbnail/1.jpg`;

async function openFullPhone({ limitKind, comments = COMMENTS, isOnline = false, thumbnailBytes } = {}) {
  const storage = createLimitedStorage(limitKind);
  const phone = await openTestPhone({ records: { tickets: [TICKET], comments }, services: storage.services, isOnline });
  await phone.services.trackStorage.setActiveTrack(TRACK_ID);
  if (thumbnailBytes) await phone.services.fileStorage.writeBytes(THUMBNAIL_PATH, new Uint8Array(thumbnailBytes));
  storage.leaveBytes(0);
  return { phone, storage };
}

async function addNote(phone, body = 'Replaced the fuser') {
  await addComment(phone.workspace, { ticketId: TICKET.id }, { body });
  await phone.waitUntilIdle();
}

function listQueuedBodies(phone) {
  return phone.workspace.queue.listOperations().map(({ payload }) => payload.body);
}

function listIncompleteResources(phone) {
  return ['comments', 'tickets', 'customers'].filter((resource) => !phone.workspace.records.isComplete(resource));
}

function listComments(phone) {
  return phone.workspace.records.listChildRecords('comments', [TICKET.id]);
}

describe('a write that finds storage full', () => {
  it('stores an operation, which survives a restart', async () => {
    const { phone } = await openFullPhone();

    await addNote(phone);

    expect(listQueuedBodies(await phone.restart())).toEqual(['Replaced the fuser']);
  });

  it('evicts no more resources than it needs', async () => {
    const { phone } = await openFullPhone();

    await Promise.all([addNote(phone), phone.services.trackStorage.appendPoints(buildDrive({ pointCount: 3 }))]);

    expect(listIncompleteResources(await phone.restart())).toEqual(['comments']);
  });

  it('evicts only images if that makes room on the volume', async () => {
    const { phone } = await openFullPhone({ limitKind: 'volume', thumbnailBytes: 50_000 });

    await addNote(phone);

    expect(await phone.services.fileStorage.getFileUri(THUMBNAIL_PATH)).toBeNull();
    expect(listIncompleteResources(phone)).toEqual([]);
  });

  it('stores a photo on a full volume', async () => {
    const { phone } = await openFullPhone({ limitKind: 'volume' });

    expect(await writeOutboxImage(phone.workspace)).toMatchObject({ byteSize: 70 });
  });

  it('keeps an evicted ticket on screen', async () => {
    const { phone } = await openFullPhone({ comments: [] });
    await phone.services.trackStorage.appendPoints(buildDrive({ pointCount: 60 }));

    expect(listIncompleteResources(phone)).toEqual(['tickets']);
    expect(await phone.workspace.records.getRecord('tickets', TICKET.id)).toMatchObject({ id: TICKET.id });
  });

  it('stores GPS points in a background launch, which opens no workspace', async () => {
    const { phone, storage } = await openFullPhone();
    await phone.session.closeSession();
    const services = createInMemoryServices({
      ...storage.services,
      connectivityService: phone.services.connectivityService,
    });

    await services.trackStorage.appendPoints(buildDrive({ pointCount: 3 }));

    expect(await phone.services.trackStorage.readPoints(TRACK_ID)).toHaveLength(3);
    expect(listIncompleteResources(await startTestPhone({ services }))).toEqual(['comments']);
  });

  it('rejects once nothing is left to evict, and keeps the earlier work', async () => {
    const { phone, storage } = await openFullPhone({ comments: [] });
    storage.removeLimit();
    await addNote(phone);
    storage.leaveBytes(-20_000);

    await expect(addNote(phone, 'Second note')).rejects.toMatchObject({ code: 'storage_failed' });

    expect(listQueuedBodies(await phone.restart())).toEqual(['Replaced the fuser']);
  });

  it('sends the operation and caches the response', async () => {
    const { phone, storage } = await openFullPhone();
    storage.removeLimit();
    await addNote(phone);
    storage.leaveBytes(0);

    await phone.setOnline(true);

    expect(listQueuedBodies(phone)).toEqual([]);
    expect((await listComments(phone)).map(({ body }) => body)).toContain('Replaced the fuser');
  });

  it('emits one notice', async () => {
    const { phone } = await openFullPhone();
    const notices = [];
    phone.workspace.sync.subscribeToNotices((notice) => notices.push(notice));

    await addNote(phone);

    expect(notices).toEqual([{ type: 'storage_full' }]);
  });

  it('does not keep a sign-out from deleting the cache', async () => {
    const { phone, storage } = await openFullPhone();
    storage.leaveBytes(-1);

    await phone.session.commands.signOut();

    const keys = await phone.services.keyValueStorage.getAllKeys();
    expect(keys.filter((key) => key.includes(':records:'))).toEqual([]);
  });
});

it('evicts nothing when a write fails for another reason', async () => {
  const keyValueStorage = createInterruptibleStorage();
  const phone = await openTestPhone({
    records: { tickets: [TICKET], comments: COMMENTS },
    services: { keyValueStorage },
  });
  keyValueStorage.failWrites({ keyPrefix: 'operation:' });

  await expect(addNote(phone)).rejects.toMatchObject({ code: 'storage_failed' });

  expect(phone.workspace.sync.getStatus()).toMatchObject({ isStorageFull: false, isFirstSyncComplete: true });
});

describe('after an eviction', () => {
  async function openEvictedPhone(options) {
    const { phone, storage } = await openFullPhone(options);
    await addNote(phone);
    const requestCount = phone.network.listRequests('GET /comments').length;
    await phone.setOnline(true);
    return {
      phone,
      storage,
      countNewDownloads: () => phone.network.listRequests('GET /comments').length - requestCount,
    };
  }

  it('does not download the resource again on a poll or a restart', async () => {
    const { phone, countNewDownloads } = await openEvictedPhone();

    await phone.services.clock.advance(180_000);
    const restartedPhone = await phone.restart();

    expect(countNewDownloads()).toBe(0);
    expect(restartedPhone.workspace.sync.getStatus().isStorageFull).toBe(true);
  });

  it('keeps downloading the other resources', async () => {
    const { phone } = await openEvictedPhone();
    phone.backend.actAs(MANAGER).updateRecord('tickets', TICKET.id, { priority: 'urgent' });

    await phone.services.clock.advance(60_000);

    expect(await phone.workspace.records.getRecord('tickets', TICKET.id)).toMatchObject({ priority: 'urgent' });
  });

  it('does not download it on "Sync now" while the volume is still full', async () => {
    const { phone, countNewDownloads } = await openEvictedPhone({ limitKind: 'volume' });

    await phone.syncNow();

    expect(countNewDownloads()).toBe(0);
  });

  it('downloads it whole on "Sync now" once there is room', async () => {
    const { phone, storage } = await openEvictedPhone({ limitKind: 'volume' });
    storage.removeLimit();

    await phone.syncNow();

    expect(await listComments(await phone.restart())).toHaveLength(11);
    expect(phone.workspace.sync.getStatus()).toMatchObject({ isStorageFull: false, lastError: null });
  });
});

describe('a download that finds storage full', () => {
  it('is paused instead of repeated, and displaces nothing that is needed more', async () => {
    const storage = createLimitedStorage();
    storage.leaveBytes(30_000);
    const phone = await openTestPhone({
      records: { tickets: [TICKET], comments: COMMENTS },
      services: storage.services,
    });

    await phone.services.clock.advance(180_000);

    expect(phone.network.listRequests('GET /comments')).toHaveLength(1);
    expect(listIncompleteResources(phone)).toEqual(['comments']);
    expect(phone.workspace.sync.getStatus()).toMatchObject({
      isStorageFull: true,
      lastError: { code: 'storage_failed' },
    });
  });

  it('displaces comments to store a changed ticket', async () => {
    const { phone } = await openFullPhone();
    phone.backend.actAs(MANAGER).updateRecord('tickets', TICKET.id, { description: 'x'.repeat(6000) });

    await phone.setOnline(true);

    expect((await phone.workspace.records.getRecord('tickets', TICKET.id)).description).toHaveLength(6000);
    expect(listIncompleteResources(phone)).toEqual(['comments']);
  });
});
