import { readImageBase64 } from '@repositories/mediaRepository';
import { listSignatures } from '@repositories/signatureRepository';
import { openPhoneWithTicket, openTestPhone } from '../../dev/testing/openTestPhone';
import { addPhotoComment } from '../../dev/testing/operationFactories';
import { buildDeskSettings } from '../../dev/testing/recordFactories';
import { IMAGE_BASE64 } from '../../dev/testing/testImages';
import { signTicket } from '../../dev/testing/workSteps';

async function openPhoneWithoutDownloads() {
  const { phone, ticket } = await openPhoneWithTicket({ ticket: { status: 'in_progress' } });
  phone.network.failRequests('GET /media');
  return { phone, ticket };
}

async function restartOffline(phone) {
  await phone.waitUntilIdle();
  await phone.setOnline(false);
  return (await phone.restart()).workspace;
}

it("has the desk's logo offline before any screen has shown it", async () => {
  const logoKey = 'f0000000-0000-4000-8000-000000000001';
  const phone = await openTestPhone({ records: { 'desk-settings': [buildDeskSettings({ logoKey })] } });

  const workspace = await restartOffline(phone);

  expect(await readImageBase64(workspace, logoKey, 'thumbnail')).toBe(IMAGE_BASE64);
});

describe('a sent image whose download fails', () => {
  it('stays on the phone as the signature', async () => {
    const { phone, ticket } = await openPhoneWithoutDownloads();
    await signTicket(phone, ticket.id);

    const workspace = await restartOffline(phone);

    const [{ imageKey }] = await listSignatures(workspace, ticket.id);
    expect(workspace.queue.listOperations()).toEqual([]);
    expect(await readImageBase64(workspace, imageKey, 'signature')).toBe(IMAGE_BASE64);
  });

  it("stays on the phone as the comment's thumbnail", async () => {
    const { phone, ticket } = await openPhoneWithoutDownloads();
    const [photo] = await addPhotoComment(phone.workspace, ticket);

    const workspace = await restartOffline(phone);

    expect(workspace.queue.listOperations()).toEqual([]);
    expect(await readImageBase64(workspace, photo.key, 'thumbnail')).toBe(IMAGE_BASE64);
  });

  it('is delivered, and the failure logged, when its copy cannot be written either', async () => {
    const { phone, ticket } = await openPhoneWithoutDownloads();
    await phone.setOnline(false);
    await signTicket(phone, ticket.id);
    jest.spyOn(phone.services.fileStorage, 'writeBase64').mockRejectedValue(new Error('no space left'));

    await phone.setOnline(true);

    expect(phone.workspace.queue.listOperations()).toEqual([]);
    expect(await phone.services.logger.readEntries()).toContainEqual(
      expect.objectContaining({ message: 'caching a sent image failed' }),
    );
  });
});
