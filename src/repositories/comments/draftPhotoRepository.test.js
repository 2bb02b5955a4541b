import { listOutboxFileNames, openDraftPhone } from '../../../dev/testing/openDraftPhone';
import { writeOutboxImage } from '../../../dev/testing/testImages';
import { postCommentDraft, readCommentDraft, saveDraftText } from './commentDraftRepository';
import { addComment } from './commentRepository';
import {
  findInterruptedDraftParent,
  pickDraftPhotos,
  recoverPickedPhotos,
  removeDraftPhoto,
  takeCaptionedPhoto,
} from './draftPhotoRepository';

const MEGABYTE = 1024 * 1024;

async function countDraftPhotos(workspace, parent) {
  return (await readCommentDraft(workspace, parent)).photos.length;
}

async function queueCommentWithPhoto(workspace, parent, byteSize) {
  const photo = { ...(await writeOutboxImage(workspace)), byteSize };
  await addComment(workspace, parent, { body: 'Earlier work', photos: [photo] });
}

/** Offline, with `queuedMegabytes` of photos in the queue. Every picked photo takes 1 MB. */
async function openPhoneWithQueuedPhotos(queuedMegabytes) {
  const draftPhone = await openDraftPhone({ isOnline: false });
  const { workspace, parent } = draftPhone;
  await queueCommentWithPhoto(workspace, parent, queuedMegabytes * MEGABYTE);
  jest.spyOn(workspace.services.fileStorage, 'getFileSize').mockResolvedValue(MEGABYTE);
  return draftPhone;
}

describe('photo count', () => {
  it('asks the gallery only for the photos that still fit', async () => {
    const { workspace, draft, parent } = await openDraftPhone();

    await pickDraftPhotos(workspace, draft, 'gallery');
    await pickDraftPhotos(workspace, draft, 'gallery');
    await pickDraftPhotos(workspace, draft, 'gallery');

    expect(await countDraftPhotos(workspace, parent)).toBe(5);
  });

  it('rejects a 6th photo before the camera opens', async () => {
    const { workspace, draft } = await openDraftPhone();
    for (const source of ['gallery', 'gallery', 'camera']) await pickDraftPhotos(workspace, draft, source);
    const takePhoto = jest.spyOn(workspace.services.imagePicker, 'takePhoto');

    await expect(pickDraftPhotos(workspace, draft, 'camera')).rejects.toMatchObject({ code: 'too_many_photos' });

    expect(takePhoto).not.toHaveBeenCalled();
  });

  it('deletes the file of a removed photo', async () => {
    const { workspace, draft, parent } = await openDraftPhone();
    await pickDraftPhotos(workspace, draft, 'gallery');
    const [removedPhoto, keptPhoto] = (await readCommentDraft(workspace, parent)).photos;

    await removeDraftPhoto(workspace, draft, removedPhoto);

    expect(await listOutboxFileNames(workspace)).toEqual([`${keptPhoto.key}.jpg`]);
  });
});

describe('the 50 MB limit', () => {
  it('accepts the photo that reaches it and refuses the next', async () => {
    const { workspace, draft, parent } = await openPhoneWithQueuedPhotos(49);

    await expect(pickDraftPhotos(workspace, draft, 'gallery')).rejects.toMatchObject({ code: 'photo_queue_full' });

    expect(await countDraftPhotos(workspace, parent)).toBe(1);
    expect(await listOutboxFileNames(workspace)).toHaveLength(2);
  });

  it('delivers every accepted photo after a refusal', async () => {
    const { phone, workspace, draft } = await openPhoneWithQueuedPhotos(49);
    await Promise.allSettled([pickDraftPhotos(workspace, draft, 'gallery')]);

    await postCommentDraft(workspace, draft, { body: 'Later work', internal: true });
    await phone.setOnline(true);

    expect(phone.backend.listRecords('comments')).toHaveLength(2);
    expect(phone.backend.listImageKeys()).toHaveLength(2);
  });

  it('accepts photos again once the queue is sent', async () => {
    const { phone, workspace, draft, parent } = await openPhoneWithQueuedPhotos(50);
    await phone.setOnline(true);

    await pickDraftPhotos(workspace, draft, 'camera');

    expect(await countDraftPhotos(workspace, parent)).toBe(1);
  });

  it('accepts a comment without photos when the queue is full', async () => {
    const { workspace, draft, parent } = await openPhoneWithQueuedPhotos(50);

    await postCommentDraft(workspace, draft, { body: 'Later work', internal: true });

    expect(await workspace.records.listChildRecords('comments', [parent.ticketId])).toHaveLength(2);
  });

  it('keeps the photo of a draft that no longer fits when it is posted', async () => {
    const { workspace, draft, parent } = await openPhoneWithQueuedPhotos(49);
    await pickDraftPhotos(workspace, draft, 'camera');
    await queueCommentWithPhoto(workspace, parent, MEGABYTE);

    const posting = postCommentDraft(workspace, draft, { body: 'Later work', internal: true });

    await expect(posting).rejects.toMatchObject({ code: 'photo_queue_full' });
    expect(await countDraftPhotos(workspace, parent)).toBe(1);
  });
});

describe('termination while the camera is open', () => {
  async function restartWithOpenCamera({ phone, draft }) {
    const { imagePicker } = phone.services;
    imagePicker.pendingPhotoUris.push(...(await imagePicker.takePhoto()).uris);
    await new Promise((reportCameraOpen) => {
      imagePicker.takePhoto = () => new Promise(() => reportCameraOpen());
      pickDraftPhotos(phone.workspace, { ...draft, body: 'The cable is crushed' }, 'camera');
    });
    return phone.restart();
  }

  it('restores the text and adds the photo that was taken', async () => {
    const { workspace } = await restartWithOpenCamera(await openDraftPhone());

    const parent = await findInterruptedDraftParent(workspace);
    await recoverPickedPhotos(workspace, parent);

    expect(await readCommentDraft(workspace, parent)).toMatchObject({ body: 'The cable is crushed', photos: [{}] });
  });

  it('reports no interrupted draft after the camera has returned', async () => {
    const { workspace, draft } = await openDraftPhone();

    await pickDraftPhotos(workspace, draft, 'camera');

    expect(await findInterruptedDraftParent(workspace)).toBeNull();
  });
});

describe('takeCaptionedPhoto', () => {
  const CAPTION = 'Photo: Printer offline';

  it('makes an internal draft of the photo and the caption', async () => {
    const { workspace, parent, draft } = await openDraftPhone();
    await saveDraftText(workspace, draft, { body: '', internal: false });

    await takeCaptionedPhoto(workspace, parent, CAPTION);

    expect(await readCommentDraft(workspace, parent)).toMatchObject({ body: CAPTION, internal: true, photos: [{}] });
  });

  it('keeps the text, photos and visibility of an earlier draft', async () => {
    const { workspace, parent, draft } = await openDraftPhone();
    await pickDraftPhotos(workspace, { ...draft, body: 'The fan is', internal: false }, 'camera');

    await takeCaptionedPhoto(workspace, parent, CAPTION);

    expect(await readCommentDraft(workspace, parent)).toMatchObject({
      body: 'The fan is',
      internal: false,
      photos: [{}, {}],
    });
  });

  it('stores the caption before the camera opens', async () => {
    const { workspace, parent } = await openDraftPhone();
    let draftWhileOpen;
    jest.spyOn(workspace.services.imagePicker, 'takePhoto').mockImplementation(async () => {
      draftWhileOpen = await readCommentDraft(workspace, parent);
      return { status: 'cancelled', uris: [] };
    });

    await takeCaptionedPhoto(workspace, parent, CAPTION);

    expect(draftWhileOpen.body).toBe(CAPTION);
  });

  it('leaves no caption when the camera is cancelled', async () => {
    const { workspace, parent } = await openDraftPhone();
    jest.spyOn(workspace.services.imagePicker, 'takePhoto').mockResolvedValue({ status: 'cancelled', uris: [] });

    await takeCaptionedPhoto(workspace, parent, CAPTION);

    expect(await readCommentDraft(workspace, parent)).toMatchObject({ body: '', photos: [] });
  });

  it('leaves no caption when the photo does not fit the queue', async () => {
    const { workspace, parent } = await openPhoneWithQueuedPhotos(50);

    await expect(takeCaptionedPhoto(workspace, parent, CAPTION)).rejects.toMatchObject({ code: 'photo_queue_full' });

    expect(await readCommentDraft(workspace, parent)).toMatchObject({ body: '', photos: [] });
  });
});
