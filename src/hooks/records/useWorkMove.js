import { getMemberWork, moveWork } from '@repositories/workMoveRepository';
import { useWorkspaceCommand, useWorkspaceQuery } from './useWorkspaceQuery';

export function useMemberWork(memberId) {
  return useWorkspaceQuery({
    queryKey: ['visits', 'memberWork', memberId],
    resources: ['visits', 'tickets', 'customers', 'members'],
    read: (workspace) => getMemberWork(workspace, memberId),
  });
}

export function useWorkMoveCommands() {
  return { moveWork: useWorkspaceCommand(moveWork) };
}
