import { isDraftEmpty } from '@calculations/commentDraft';
import { createCommentDraftStorage } from '@services/storage/commentDraftStorage';
import { defineCommand } from '../defineCommand';
import { filterExistingFiles } from '../mediaRepository';
import { createId } from '../recordOperations';
import { addComment } from './commentRepository';

/** @typedef {import('@services/storage/commentDraftStorage').CommentDraft} CommentDraft */

export function getDraftStorage(workspace) {
  const { keyValueStorage, logger } = workspace.services;
  return createCommentDraftStorage(keyValueStorage, workspace, logger);
}

/**
 * @param {import('../entryRepository').EntryParent} parent
 * @returns {Promise<CommentDraft>} the stored draft, or an empty one
 */
export const readCommentDraft = defineCommand(async (workspace, parent) => {
  const draft = await getDraftStorage(workspace).readDraft(parent);
  // The app can be terminated between queueing a comment and deleting its draft.
  if (!draft || (await isDraftPosted(workspace, draft))) return createEmptyDraft(createId(), parent);
  return { ...draft, photos: await filterExistingFiles(workspace, draft.photos) };
});

/**
 * Applies `getChanges` to the stored state of `draft`, so that text and photos can be saved independently.
 * @param {(storedDraft: CommentDraft) => Partial<CommentDraft>} getChanges
 * @returns {Promise<CommentDraft>}
 */
export const changeCommentDraft = defineCommand(async (workspace, draft, getChanges) => {
  const draftStorage = getDraftStorage(workspace);
  const storedDraft = await readStoredState(workspace, draft);
  const changedDraft = { ...storedDraft, ...getChanges(storedDraft) };
  await draftStorage.writeDraft(changedDraft);
  return changedDraft;
});

export function saveDraftText(workspace, draft, { body, internal }) {
  return changeCommentDraft(workspace, draft, () => ({ body, internal }));
}

/** Queues the comment with the draft's stored photos, at most once. The draft stays if this rejects. */
export const postCommentDraft = defineCommand(async (workspace, draft, { body, internal }) => {
  if (await isDraftPosted(workspace, draft)) return;
  const { photos } = await readStoredState(workspace, draft);
  await addComment(workspace, draft.parent, { id: draft.id, body, internal, photos });
  try {
    await getDraftStorage(workspace).deleteDraft(draft.parent);
  } catch (error) {
    // The comment is stored by now, so a failed clean-up is not a failed post.
    workspace.services.logger.warn('deleting a posted comment draft failed', error);
  }
});

export const discardCommentDraft = defineCommand(async (workspace, draft) => {
  // The photos of a posted draft belong to its queued comment.
  if (await isDraftPosted(workspace, draft)) return;
  const { photos } = await readStoredState(workspace, draft);
  await getDraftStorage(workspace).deleteDraft(draft.parent);
  await Promise.all(photos.map(({ path }) => workspace.services.fileStorage.deleteFile(path)));
});

/** @returns {Promise<CommentDraft[]>} the drafts whose ticket or visit has been deleted, which no other screen shows */
export async function listOrphanedDrafts(workspace) {
  const drafts = await getDraftStorage(workspace).listDrafts();
  const orphanFlags = await Promise.all(drafts.map((draft) => isDraftOrphaned(workspace, draft)));
  return drafts.filter((_, index) => orphanFlags[index]);
}

async function isDraftOrphaned(workspace, draft) {
  const { ticketId, visitId } = draft.parent;
  const resource = visitId ? 'visits' : 'tickets';
  if (isDraftEmpty(draft) || !workspace.records.isComplete(resource)) return false;
  const parentRecord = await workspace.records.getRecord(resource, visitId ?? ticketId);
  return parentRecord === null && !(await isDraftPosted(workspace, draft));
}

function createEmptyDraft(id, parent) {
  return { id, parent, body: '', internal: true, photos: [] };
}

async function readStoredState(workspace, { id, parent }) {
  const storedDraft = await getDraftStorage(workspace).readDraft(parent);
  if (storedDraft?.id !== id) return createEmptyDraft(id, parent);
  return { ...storedDraft, photos: await filterExistingFiles(workspace, storedDraft.photos) };
}

async function isDraftPosted(workspace, { id, parent }) {
  const comments = await workspace.records.listChildRecords('comments', [parent.visitId ?? parent.ticketId]);
  return comments.some((comment) => comment.id === id);
}
