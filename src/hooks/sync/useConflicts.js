import { applyLostChange, dismissConflict, listOpenConflicts } from '@repositories/conflictRepository';
import { isInScope } from '@repositories/recovery/failedChanges';
import { RESOURCES } from '@waydesk/domain';
import { useWorkspaceCommand, useWorkspaceQuery } from '../records/useWorkspaceQuery';

const NO_CONFLICTS = [];

/**
 * @param {import('@repositories/recovery/failedChanges').ChangeScope} [scope]
 * @returns {import('@repositories/conflictRepository').OpenConflict[]} of one record, or of all
 */
export function useOpenConflicts(scope) {
  const { data: conflicts = NO_CONFLICTS } = useWorkspaceQuery({
    queryKey: ['conflicts'],
    resources: RESOURCES,
    read: listOpenConflicts,
    // Every change is read again, and usually finds none. The same array then spares a render.
    select: keepEmptyIdentity,
  });
  return scope ? conflicts.filter(({ operation }) => isInScope(operation, scope)) : conflicts;
}

export function useConflictCommands() {
  return {
    applyLostChange: useWorkspaceCommand(applyLostChange),
    dismissConflict: useWorkspaceCommand(dismissConflict),
  };
}

function keepEmptyIdentity(conflicts) {
  return conflicts.length > 0 ? conflicts : NO_CONFLICTS;
}
