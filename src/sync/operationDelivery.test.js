import { updateTicket } from '@repositories/ticketRepository';
import { openPhoneWithTicket } from '../../dev/testing/openTestPhone';
import { addPhotoComment } from '../../dev/testing/operationFactories';

it('resumes a failed upload after a restart without sending finished photos again', async () => {
  const { phone, ticket } = await openPhoneWithTicket();
  const firstUpload = phone.network.holdNextRequest('POST /media');
  const photos = await addPhotoComment(phone.workspace, ticket, 3);
  await firstUpload.arrival;
  phone.network.failRequests('POST /media');
  firstUpload.release();
  await phone.waitUntilIdle();
  phone.network.clearFaults();

  await phone.restart();

  const uploads = phone.network.requests.filter(({ label }) => label === 'POST /media');
  const photoIndexes = uploads.map(({ config }) => photos.findIndex(({ key }) => key === config.data.get('id')));
  expect(photoIndexes).toEqual([0, 1, 1, 2]);
  expect(phone.backend.listRecords('comments')).toHaveLength(1);
});

it('sends other work while a photo does not upload', async () => {
  const { phone, ticket } = await openPhoneWithTicket();
  phone.network.failRequests('POST /media');

  await addPhotoComment(phone.workspace, ticket);
  await updateTicket(phone.workspace, ticket, { priority: 'high' });
  await phone.waitUntilIdle();

  expect(phone.backend.listRecords('tickets')).toMatchObject([{ priority: 'high' }]);
  expect(phone.backend.listRecords('comments')).toEqual([]);
});

it('reports the progress of an upload', async () => {
  const { phone, ticket } = await openPhoneWithTicket();
  const { arrival, release } = phone.network.holdNextRequest('POST /media');
  await addPhotoComment(phone.workspace, ticket);

  (await arrival).onUploadProgress({ progress: 0.4 });

  expect(phone.workspace.sync.getStatus().fileProgress).toMatchObject({ fraction: 0.4 });
  release();
  await phone.waitUntilIdle();
});

it('replaces a sent photo with a thumbnail that is available offline', async () => {
  const { phone, ticket } = await openPhoneWithTicket();
  const [photo] = await addPhotoComment(phone.workspace, ticket);
  await phone.waitUntilIdle();
  await phone.setOnline(false);

  const thumbnailPath = await phone.workspace.media.getImagePath(photo.key, 'thumbnail');

  expect(await phone.services.fileStorage.getFileUri(thumbnailPath)).not.toBeNull();
  expect(await phone.services.fileStorage.getFileUri(photo.path)).toBeNull();
});

it('marks a comment as failed when its photo file is gone', async () => {
  const { phone, ticket } = await openPhoneWithTicket({ isOnline: false });
  const [photo] = await addPhotoComment(phone.workspace, ticket);
  await phone.services.fileStorage.deleteFile(photo.path);

  await phone.setOnline(true);

  expect(phone.workspace.queue.listOperations()).toMatchObject([
    { isFailed: true, lastError: { code: 'file_missing' } },
  ]);
});

it('forgets the finished uploads of a refused comment, which a restored server may have lost', async () => {
  const { phone, ticket } = await openPhoneWithTicket();
  phone.network.failRequests('POST /comments', { status: 422, code: 'reference_not_found' });

  await addPhotoComment(phone.workspace, ticket);
  await phone.waitUntilIdle();

  expect(phone.workspace.queue.listOperations()).toMatchObject([{ isFailed: true, uploadedKeys: [] }]);
});
