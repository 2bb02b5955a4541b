import { useOpenConflicts } from '@hooks/sync/useConflicts';
import { ConflictCard } from './ConflictCard';

/**
 * A card for each of the user's conflicts, or nothing.
 * @param {{ scope?: import('@repositories/recovery/failedChanges').ChangeScope }} props
 */
export function Conflicts({ scope }) {
  return useOpenConflicts(scope).map((openConflict) => (
    <ConflictCard key={openConflict.conflict.id} openConflict={openConflict} />
  ));
}
