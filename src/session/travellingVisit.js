import { findActiveVisit } from '@repositories/visitProgressRepository';
import { createActiveVisitStorage } from '@services/storage/activeVisitStorage';

/** Resolves to the user's travelling visit, or to null. It finds the visit also after the cache was cleared. */
export async function findTravellingVisit(workspace) {
  const visit = (await findActiveVisit(workspace)) ?? (await readVisitCopy(workspace));
  return visit?.status === 'travelling' ? visit : null;
}

async function readVisitCopy(workspace) {
  if (workspace.records.isComplete('visits')) return null;
  const { keyValueStorage, logger } = workspace.services;
  return (await createActiveVisitStorage(keyValueStorage, workspace, logger).readCopy())?.visit;
}
