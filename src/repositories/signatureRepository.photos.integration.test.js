import { readFailureCard } from '../../dev/testing/failureTexts';
import { findFirstFailure, reconnectPhone, recoverFirstFailure } from '../../dev/testing/recoverySteps';
import { setUpServerFixture } from '../../dev/testing/serverFixture';
import { writeOutboxImage } from '../../dev/testing/testImages';
import { signTicket } from '../../dev/testing/workSteps';
import { addComment } from './comments/commentRepository';
import { readImageBase64 } from './mediaRepository';
import { discardOperation } from './recovery/recoveryRepository';

const fixture = setUpServerFixture();

/** The phone is offline, and has a public comment with two photos on a visit of the ticket. */
async function openPhoneWithPhotos() {
  const ticket = await fixture.office.api.createTicket({ status: 'in_progress' });
  const visit = await fixture.technician.api.createVisit({ ticketId: ticket.id, customerId: ticket.customerId });
  const phone = await fixture.openPhone({ isOnline: false });
  const photos = [await writeOutboxImage(phone.workspace), await writeOutboxImage(phone.workspace)];
  await addComment(phone.workspace, { visitId: visit.id }, { body: 'New fan.', internal: false, photos });
  return { phone, ticket, visit, photos, photoKeys: photos.map(({ key }) => key) };
}

async function openPhoneWithSignedPhotos() {
  const scenario = await openPhoneWithPhotos();
  await signTicket(scenario.phone, scenario.ticket.id);
  return scenario;
}

async function fetchSignedPhotoKeys() {
  const [signature] = await fixture.office.api.listRecords('signatures');
  return signature.workSummary.comments[0].photoKeys;
}

it('delivers a signature after its unsent photos, and uploads each of them once', async () => {
  const { phone, photoKeys } = await openPhoneWithSignedPhotos();

  await reconnectPhone(phone);

  expect(await fetchSignedPhotoKeys()).toEqual(photoKeys);
  expect(phone.network.requests.filter(({ label }) => label === 'POST /media')).toHaveLength(3);
  expect(await phone.services.fileStorage.listFileNames(phone.workspace.outboxDirectory)).toEqual([]);
});

it('keeps the photos of a delivered signature for offline use', async () => {
  const { phone, photoKeys } = await openPhoneWithSignedPhotos();
  await reconnectPhone(phone);

  await phone.setOnline(false);

  expect(await readImageBase64(phone.workspace, photoKeys[1], 'thumbnail')).toMatch(/^iVBOR/);
});

it('delivers a signature with the photos of a comment that is refused', async () => {
  const { phone, visit, photoKeys } = await openPhoneWithSignedPhotos();
  await fixture.office.api.deleteRecord('visits', visit.id);

  await reconnectPhone(phone);

  expect(findFirstFailure(phone).resource).toBe('comments');
  expect(await fetchSignedPhotoKeys()).toEqual(photoKeys);
});

it('delivers a signature with the photos of a comment that is discarded', async () => {
  const { phone, photoKeys } = await openPhoneWithSignedPhotos();
  await discardOperation(phone.workspace, phone.workspace.queue.listOperations()[0].id);

  await reconnectPhone(phone);

  expect(await fetchSignedPhotoKeys()).toEqual(photoKeys);
});

it('sends a signature without its photo that is gone', async () => {
  const { phone, photos } = await openPhoneWithSignedPhotos();
  await phone.services.fileStorage.deleteFile(photos[0].path);
  await reconnectPhone(phone);
  await recoverFirstFailure(phone, 'sendWithoutPhotos');
  expect((await readFailureCard(phone)).message).toMatch(/^A photo or the logo in the signed summary is damaged/);

  await recoverFirstFailure(phone, 'sendWithoutPhotos');

  expect(await fetchSignedPhotoKeys()).toEqual([photos[1].key]);
});

it('sends a signature without the photos that a restored server has lost', async () => {
  const { phone, ticket } = await openPhoneWithPhotos();
  const backup = await fixture.server.createBackup();
  await reconnectPhone(phone);
  await phone.setOnline(false);
  await signTicket(phone, ticket.id);
  await fixture.server.restoreBackup(backup);
  await fixture.reconnect(phone);

  await recoverFirstFailure(phone, 'sendWithoutPhotos');

  expect(await fetchSignedPhotoKeys()).toEqual([]);
});

it('uploads again the photos that a restored server has lost while their comment is still queued', async () => {
  const { phone, ticket, photoKeys } = await openPhoneWithPhotos();
  const backup = await fixture.server.createBackup();
  phone.network.failRequests('POST /comments');
  await reconnectPhone(phone);
  await phone.setOnline(false);
  phone.network.clearFaults();
  await signTicket(phone, ticket.id);
  await fixture.server.restoreBackup(backup);
  await fixture.reconnect(phone);
  await recoverFirstFailure(phone, 'retry');

  await recoverFirstFailure(phone, 'retry');

  expect(await fetchSignedPhotoKeys()).toEqual(photoKeys);
});
