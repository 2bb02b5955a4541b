import { readCommentDraft, saveDraftText } from '@repositories/comments/commentDraftRepository';
import { openPhoneWithTicket } from '../../dev/testing/openTestPhone';
import { driveRoute, openTravellingPhone } from '../../dev/testing/openTravellingPhone';
import { DESK, MANAGER, TECHNICIAN } from '../../dev/testing/recordFactories';
import { IMAGE_BASE64 } from '../../dev/testing/testImages';
import { listDeskKeys, queueUnsentComment, TECHNICIAN_SCOPE } from '../../dev/testing/unsentWorkScenarios';
import { deleteUnsentWork, listDesksWithUnsentWork, readImageDataUris, readUnsentWork } from './unsentWorkRepository';

/** The technician has signed out with one unsent comment and one draft. */
async function openPhoneWithUnsentWork() {
  const { phone, ticket } = await openPhoneWithTicket();
  const photos = await queueUnsentComment(phone, ticket);
  const draft = await readCommentDraft(phone.workspace, { ticketId: ticket.id, visitId: null });
  await saveDraftText(phone.workspace, draft, { body: 'Order toner', internal: true });
  await phone.session.commands.signOut();
  return { phone, services: phone.services, ticket, photos };
}

async function openPhoneWithUnfinishedDrive() {
  const { phone } = await openTravellingPhone();
  await driveRoute(phone);
  await phone.session.commands.signOut();
  return phone;
}

describe('reading', () => {
  it('returns the operations and the comment drafts', async () => {
    const { services } = await openPhoneWithUnsentWork();

    expect(await readUnsentWork(services, TECHNICIAN_SCOPE)).toMatchObject({
      operations: [{ payload: { body: 'Replaced the fuser.' } }],
      drafts: [{ body: 'Order toner' }],
    });
  });

  it('names the ticket and customer after the cache is cleared', async () => {
    const { services } = await openPhoneWithUnsentWork();

    const { operations, subjects } = await readUnsentWork(services, TECHNICIAN_SCOPE);

    expect(subjects[operations[0].id]).toEqual({
      ticket: { number: 1, title: 'Printer offline' },
      customer: { name: 'Harbor Dental' },
    });
  });

  it('returns the distance of a drive that had not ended', async () => {
    const { services } = await openPhoneWithUnfinishedDrive();

    expect((await readUnsentWork(services, TECHNICIAN_SCOPE)).drive).toMatchObject({ mileageKm: 12.3 });
  });

  it('reads the images that exist, and skips a missing one', async () => {
    const { services, photos } = await openPhoneWithUnsentWork();
    const missingFile = { key: 'missing', path: 'outbox/missing.jpg', mimeType: 'image/jpeg' };

    const dataUris = await readImageDataUris(services, [missingFile, ...photos]);

    expect([...dataUris]).toEqual([[photos[0].key, `data:image/png;base64,${IMAGE_BASE64}`]]);
  });
});

describe('listing desks', () => {
  it('lists the desk for the user who left work there', async () => {
    const { services } = await openPhoneWithUnsentWork();

    expect(await listDesksWithUnsentWork(services, TECHNICIAN.id)).toMatchObject([{ name: 'Northside IT' }]);
  });

  it('lists nothing for another user', async () => {
    const { services } = await openPhoneWithUnsentWork();

    expect(await listDesksWithUnsentWork(services, MANAGER.id)).toEqual([]);
  });

  it('stores nothing about a desk that was left with all work sent', async () => {
    const { phone } = await openPhoneWithTicket();

    await phone.session.commands.signOut();

    expect(await listDeskKeys(phone.services)).toEqual([]);
  });
});

describe('deleting', () => {
  it('removes the operations, drafts and labels', async () => {
    const { services } = await openPhoneWithUnsentWork();

    await deleteUnsentWork(services, TECHNICIAN_SCOPE);

    expect(await listDeskKeys(services)).toEqual([]);
  });

  it('removes the files', async () => {
    const { services, photos } = await openPhoneWithUnsentWork();

    await deleteUnsentWork(services, TECHNICIAN_SCOPE);

    expect(await services.fileStorage.getFileUri(photos[0].path)).toBeNull();
  });

  it('removes the GPS tracks', async () => {
    const { services } = await openPhoneWithUnfinishedDrive();

    await deleteUnsentWork(services, TECHNICIAN_SCOPE);

    expect(await services.trackStorage.listVisitIds(TECHNICIAN_SCOPE)).toEqual([]);
  });

  it("keeps another user's work on the same desk", async () => {
    const { services } = await openPhoneWithUnsentWork();

    await deleteUnsentWork(services, { userId: MANAGER.id, deskId: DESK.id });

    expect((await readUnsentWork(services, TECHNICIAN_SCOPE)).operations).toHaveLength(1);
  });
});
