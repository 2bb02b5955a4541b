import { createTimeEntry, deleteTimeEntry, updateTimeEntry } from '@repositories/timeEntryRepository';
import { useWorkspaceCommand } from './useWorkspaceQuery';

export function useTimeEntryCommands() {
  return {
    createTimeEntry: useWorkspaceCommand(createTimeEntry),
    updateTimeEntry: useWorkspaceCommand(updateTimeEntry),
    deleteTimeEntry: useWorkspaceCommand(deleteTimeEntry),
  };
}
