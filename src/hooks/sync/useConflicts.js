import { applyLostChange, dismissConflict, listOpenConflicts } from '@repositories/conflictRepository';
import { isInScope } from '@repositories/recovery/failedChanges';
import { RESOURCES } from '@waydesk/domain';
import { useWorkspaceCommand, useWorkspaceQuery } from '../records/useWorkspaceQuery';

const NO_CONFLICTS = [];

export const CONFLICTS_QUERY = {
  queryKey: ['conflicts'],
  resources: RESOURCES,
  read: listOpenConflicts,
  isRetained: true,
};

/**
 * @param {import('@repositories/recovery/failedChanges').ChangeScope} [scope]
 * @returns {import('@repositories/conflictRepository').OpenConflict[]} of one record, or of all
 */
export function useOpenConflicts(scope) {
  const { data: conflicts = NO_CONFLICTS } = useWorkspaceQuery(CONFLICTS_QUERY);
  return scope ? conflicts.filter(({ operation }) => isInScope(operation, scope)) : conflicts;
}

export function useConflictCommands() {
  return {
    applyLostChange: useWorkspaceCommand(applyLostChange),
    dismissConflict: useWorkspaceCommand(dismissConflict),
  };
}
