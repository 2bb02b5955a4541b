import { useWorkspace } from '@context/WorkspaceContext';
import { planDiscard } from '@repositories/recovery/discard';
import { readFailureDetails } from '@repositories/recovery/failureDetails';
import { listMoveTargets } from '@repositories/recovery/moveToTicket';
import { discardOperation, recoverOperation } from '@repositories/recovery/recoveryRepository';
import { listRefusedWork } from '@repositories/recovery/refusedWork';
import { RESOURCES } from '@waydesk/domain';
import { useWorkspaceCommand, useWorkspaceQuery } from '../records/useWorkspaceQuery';

export function useFailureDetails(operationId) {
  return useWorkspaceQuery({
    queryKey: ['failure', operationId],
    resources: RESOURCES,
    read: (workspace) => readFailureDetails(workspace, operationId),
  });
}

export function useMoveTargets(operation) {
  return useWorkspaceQuery({
    queryKey: ['move-targets', operation.id],
    resources: ['tickets', 'customers'],
    read: (workspace) => listMoveTargets(workspace, operation),
  });
}

export function useRefusedWork() {
  return useWorkspaceQuery({
    queryKey: ['refused-work'],
    resources: ['visits', 'time-entries', 'costs'],
    read: listRefusedWork,
  });
}

export function useRecoveryCommands() {
  const { queue } = useWorkspace();
  return {
    recoverOperation: useWorkspaceCommand(recoverOperation),
    discardOperation: useWorkspaceCommand(discardOperation),
    planDiscard: (operation) => planDiscard(queue.listOperations(), operation),
  };
}
