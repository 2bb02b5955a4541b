import { isDraftEmpty } from '@calculations/commentDraft';
import { LIMITS, RuleError } from '@waydesk/domain';
import { createId } from '../recordOperations';
import { changeCommentDraft, getDraftStorage, readCommentDraft, saveDraftText } from './commentDraftRepository';
import { assertPhotosFitQueue } from './commentRepository';

const MAX_PHOTO_COUNT = LIMITS.commentPhotoCount.max;

/**
 * Opens the camera or the gallery and adds the result to the draft. At a limit it rejects with `too_many_photos` or
 * `photo_queue_full`, and the photos that were added before stay. It rejects with `picker_unavailable` when no
 * picker opens until the app restarts.
 * @param {import('./commentDraftRepository').CommentDraft} draft its text is saved first, because Android may terminate
 *   the app while the picker is open
 * @param {'camera'|'gallery'} source
 * @returns {Promise<'picked'|'cancelled'|'denied'>}
 */
export async function pickDraftPhotos(workspace, draft, source) {
  const { imagePicker } = workspace.services;
  const draftStorage = getDraftStorage(workspace);
  const { body, internal } = draft;
  const { photos } = await changeCommentDraft(workspace, draft, () => ({ body, internal }));
  assertPhotoCount(photos.length + 1);

  await draftStorage.writePickerParent(draft.parent);
  try {
    const remainingCount = MAX_PHOTO_COUNT - photos.length;
    const { status, uris } = await (source === 'camera'
      ? imagePicker.takePhoto()
      : imagePicker.choosePhotos(remainingCount));
    if (status === 'unavailable') {
      throw new RuleError(
        'picker_unavailable',
        `source ${source} cannot open, because an earlier picker never returned`,
      );
    }
    await addDraftPhotos(workspace, draft, uris);
    return status;
  } finally {
    await draftStorage.deletePickerParent();
  }
}

/**
 * Opens the camera for the draft of `parent`, and resolves and rejects like `pickDraftPhotos`. A draft without text gets
 * `caption`, but only together with a photo. An earlier draft keeps its text, photos and visibility.
 * @param {import('../entryRepository').EntryParent} parent
 */
export async function takeCaptionedPhoto(workspace, parent, caption) {
  const draft = await readCommentDraft(workspace, parent);
  if (draft.body.trim() !== '') return pickDraftPhotos(workspace, draft, 'camera');
  // The caption is stored before the camera opens, so that a photo recovered after a termination has it.
  const captionedDraft = { ...draft, body: caption, internal: draft.internal || isDraftEmpty(draft) };
  let status = null;
  try {
    status = await pickDraftPhotos(workspace, captionedDraft, 'camera');
    return status;
  } finally {
    if (status !== 'picked') await saveDraftText(workspace, draft, draft);
  }
}

/** @returns {Promise<import('../entryRepository').EntryParent|null>} the draft whose picker was open at termination */
export function findInterruptedDraftParent(workspace) {
  return getDraftStorage(workspace).readPickerParent();
}

/**
 * Adds the photos that the picker delivered after a termination to the draft of `parent`.
 * @returns {Promise<number>} their count. The picker delivers none if the whole process was ended.
 */
export async function recoverPickedPhotos(workspace, parent) {
  await getDraftStorage(workspace).deletePickerParent();
  const uris = await workspace.services.imagePicker.getPendingPhotos();
  await addDraftPhotos(workspace, await readCommentDraft(workspace, parent), uris);
  return uris.length;
}

export async function removeDraftPhoto(workspace, draft, photo) {
  await changeCommentDraft(workspace, draft, ({ photos }) => ({
    photos: photos.filter(({ key }) => key !== photo.key),
  }));
  await workspace.services.fileStorage.deleteFile(photo.path);
}

export function getDraftPhotoUri(workspace, photo) {
  return workspace.services.fileStorage.getFileUri(photo.path);
}

async function addDraftPhotos(workspace, draft, uris) {
  for (const uri of uris) {
    await addDraftPhoto(workspace, draft, uri);
  }
}

async function addDraftPhoto(workspace, draft, uri) {
  const { fileStorage } = workspace.services;
  const key = createId();
  const path = `${workspace.outboxDirectory}/${key}.jpg`;
  try {
    await fileStorage.moveIntoStorage(uri, path);
    const photo = { key, path, mimeType: 'image/jpeg', byteSize: await fileStorage.getFileSize(path) };
    await changeCommentDraft(workspace, draft, (storedDraft) => {
      const photos = [...storedDraft.photos, photo];
      assertPhotoCount(photos.length);
      assertPhotosFitQueue(workspace, photos);
      return { photos };
    });
  } catch (error) {
    await fileStorage.deleteFile(path);
    throw error;
  }
}

function assertPhotoCount(photoCount) {
  if (photoCount > MAX_PHOTO_COUNT) {
    throw new RuleError('too_many_photos', `photoCount ${photoCount} exceeds the limit of ${MAX_PHOTO_COUNT}`);
  }
}
