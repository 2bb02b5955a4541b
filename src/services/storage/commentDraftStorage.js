import { createJsonStorage } from './jsonStorage';

const FORMAT_VERSION = 1;

/**
 * @typedef {object} CommentDraft
 * @property {string} id the id that the comment gets when it is posted
 * @property {import('@repositories/entryRepository').EntryParent} parent
 * @property {string} body
 * @property {boolean} internal
 * @property {import('@sync/operation').QueuedFile[]} photos
 */

/** Stores one user's comment drafts on one desk: at most one for each ticket or visit. */
export function createCommentDraftStorage(keyValueStorage, { userId, deskId }, logger) {
  const jsonStorage = createJsonStorage(keyValueStorage, logger);
  const keyPrefix = `comment-draft:${userId}:${deskId}:`;
  const pickerKey = `${keyPrefix}picker`;

  function getDraftKey({ ticketId, visitId }) {
    return `${keyPrefix}${visitId ?? ticketId}`;
  }

  async function readValue(key) {
    const [result] = await jsonStorage.readValues([key]);
    // An unreadable value counts as absent; otherwise it would block the composer permanently.
    return result.value?.content ?? null;
  }

  function writeValue(key, content) {
    return jsonStorage.writeValue(key, { formatVersion: FORMAT_VERSION, content });
  }

  /** @returns {Promise<CommentDraft[]>} every readable draft */
  async function listDrafts() {
    const keys = (await jsonStorage.listKeys(keyPrefix)).filter((key) => key !== pickerKey);
    return (await Promise.all(keys.map(readValue))).filter(Boolean);
  }

  return {
    listDrafts,
    /** @returns {Promise<CommentDraft|null>} */
    readDraft: (parent) => readValue(getDraftKey(parent)),
    writeDraft: (draft) => writeValue(getDraftKey(draft.parent), draft),
    deleteDraft: (parent) => jsonStorage.removeValues([getDraftKey(parent)]),
    deleteAllDrafts: () => jsonStorage.removeByPrefix(keyPrefix),
    /** The parent of the draft for which the camera or gallery is open. */
    readPickerParent: () => readValue(pickerKey),
    writePickerParent: (parent) => writeValue(pickerKey, parent),
    deletePickerParent: () => jsonStorage.removeValues([pickerKey]),
  };
}
