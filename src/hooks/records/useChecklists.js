import { listChecklists } from '@repositories/checklistRepository';
import { useWorkspaceQuery } from './useWorkspaceQuery';

export const CHECKLISTS_QUERY = {
  queryKey: ['checklists'],
  resources: ['checklists'],
  read: listChecklists,
  isRetained: true,
};

export function useChecklists() {
  return useWorkspaceQuery(CHECKLISTS_QUERY);
}
