import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { isDraftEmpty } from '@calculations/commentDraft';
import { useWorkspace } from '@context/WorkspaceContext';
import {
  discardCommentDraft,
  listOrphanedDrafts,
  postCommentDraft,
  readCommentDraft,
  saveDraftText,
} from '@repositories/comments/commentDraftRepository';
import {
  getDraftPhotoUri,
  pickDraftPhotos,
  removeDraftPhoto,
  takeCaptionedPhoto,
} from '@repositories/comments/draftPhotoRepository';
import { useWorkspaceQuery, useWorkspaceSnapshot } from './useWorkspaceQuery';

const DRAFT_QUERY_KEY = 'comment-drafts';

/** @param {import('@repositories/entryRepository').EntryParent} parent */
export function useCommentDraft(parent) {
  return useDraftQuery(parent, 'composer');
}

/** @returns {import('@repositories/comments/commentDraftRepository').CommentDraft|null} null unless it has text or a photo */
export function useUnpostedDraft(parent) {
  const { data: draft } = useDraftQuery(parent, 'preview');
  return draft && !isDraftEmpty(draft) ? draft : null;
}

/** @returns {import('@repositories/comments/commentDraftRepository').CommentDraft[]} empty while loading */
export function useOrphanedDrafts() {
  const { data: drafts = [] } = useWorkspaceQuery({
    queryKey: [DRAFT_QUERY_KEY, 'orphaned'],
    resources: ['tickets', 'visits'],
    read: listOrphanedDrafts,
  });
  return drafts;
}

export function useDraftPhotoUri(photo) {
  return useWorkspaceSnapshot({
    queryKey: ['draft-photo', photo.key],
    read: (workspace) => getDraftPhotoUri(workspace, photo),
  });
}

/** Drafts are not records, so each command refreshes the draft queries itself, also when it rejects. */
export function useDraftCommands() {
  const workspace = useWorkspace();
  const queryClient = useQueryClient();

  return useMemo(() => {
    function bindCommand(command) {
      return async (...commandArguments) => {
        try {
          return await command(workspace, ...commandArguments);
        } finally {
          await queryClient.invalidateQueries({ queryKey: [workspace.userId, workspace.deskId, DRAFT_QUERY_KEY] });
        }
      };
    }
    return {
      saveText: bindCommand(saveDraftText),
      pickPhotos: bindCommand(pickDraftPhotos),
      takeCaptionedPhoto: bindCommand(takeCaptionedPhoto),
      removePhoto: bindCommand(removeDraftPhoto),
      postDraft: bindCommand(postCommentDraft),
      discardDraft: bindCommand(discardCommentDraft),
    };
  }, [queryClient, workspace]);
}

// The composer has a query of its own, so it always starts from storage and never from a preview's cached copy.
function useDraftQuery({ ticketId = null, visitId = null }, readerName) {
  return useWorkspaceSnapshot({
    queryKey: [DRAFT_QUERY_KEY, visitId ?? ticketId, readerName],
    read: (workspace) => readCommentDraft(workspace, { ticketId, visitId }),
  });
}
