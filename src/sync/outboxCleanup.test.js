import { readCommentDraft } from '@repositories/comments/commentDraftRepository';
import { pickDraftPhotos } from '@repositories/comments/draftPhotoRepository';
import { corruptValues } from '../../dev/testing/interruptibleStorage';
import { openPhoneWithTicket } from '../../dev/testing/openTestPhone';
import { addPhotoComment } from '../../dev/testing/operationFactories';
import { writeOutboxImage } from '../../dev/testing/testImages';

async function listOutboxAfterRestart(phone) {
  const { services, workspace } = await phone.restart();
  return services.fileStorage.listFileNames(workspace.outboxDirectory);
}

it('deletes the photo of a sent comment that was left behind', async () => {
  const { phone, ticket } = await openPhoneWithTicket();
  jest.spyOn(phone.services.fileStorage, 'deleteFile').mockRejectedValueOnce(new Error('terminated'));
  await addPhotoComment(phone.workspace, ticket);
  await phone.waitUntilIdle();

  expect(await listOutboxAfterRestart(phone)).toEqual([]);
});

it('deletes a file whose operation was never stored', async () => {
  const { phone } = await openPhoneWithTicket();
  await writeOutboxImage(phone.workspace);

  expect(await listOutboxAfterRestart(phone)).toEqual([]);
});

it('keeps the photo of an unsent comment', async () => {
  const { phone, ticket } = await openPhoneWithTicket({ isOnline: false });
  await addPhotoComment(phone.workspace, ticket);

  expect(await listOutboxAfterRestart(phone)).toHaveLength(1);
});

it('keeps the photo of a draft', async () => {
  const { phone, ticket } = await openPhoneWithTicket();
  await pickDraftPhotos(phone.workspace, await readCommentDraft(phone.workspace, { ticketId: ticket.id }), 'camera');

  expect(await listOutboxAfterRestart(phone)).toHaveLength(1);
});

it('keeps every file while an operation is unreadable', async () => {
  const { phone, ticket } = await openPhoneWithTicket({ isOnline: false });
  await addPhotoComment(phone.workspace, ticket);
  await corruptValues(phone.services.keyValueStorage, 'operation:');

  expect(await listOutboxAfterRestart(phone)).toHaveLength(1);
});
