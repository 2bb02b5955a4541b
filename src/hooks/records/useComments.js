import { addComment } from '@repositories/comments/commentRepository';
import { useEntries } from './useEntries';
import { useWorkspaceCommand } from './useWorkspaceQuery';

/** @param {import('@repositories/entryRepository').EntryParent} parent */
export function useComments(parent) {
  return useEntries('comments', parent);
}

export function useCommentCommands() {
  return {
    addComment: useWorkspaceCommand(addComment),
  };
}
