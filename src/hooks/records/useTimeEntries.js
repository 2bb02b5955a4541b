import { createTimeEntry, deleteTimeEntry, updateTimeEntry } from '@repositories/timeEntryRepository';
import { useWorkspaceCommand } from './useWorkspaceQuery';

export function useCreateTimeEntry() {
  return useWorkspaceCommand(createTimeEntry);
}

export function useUpdateTimeEntry() {
  return useWorkspaceCommand(updateTimeEntry);
}

export function useDeleteTimeEntry() {
  return useWorkspaceCommand(deleteTimeEntry);
}
