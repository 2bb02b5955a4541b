import { listChecklists } from '@repositories/checklistRepository';
import { useWorkspaceQuery } from './useWorkspaceQuery';

export function useChecklists() {
  return useWorkspaceQuery({ queryKey: ['checklists'], resources: ['checklists'], read: listChecklists });
}
