import { selectStartupVisits } from '@calculations/startupVisits';
import { listOwnUnseenNotifications } from './notificationRepository';
import { readListedVisits, VISIT_LIST_RESOURCES } from './visitListRepository';
import { findActiveVisit } from './visitProgressRepository';

/**
 * @typedef {object} StartupSnapshot what the Visits tab shows before its queries have results
 * @property {import('./visitListRepository').ListedVisit[]} listedVisits the user's visits around today
 * @property {import('@services/api/recordTypes').Visit|null} activeVisit
 * @property {object[]} unseenNotifications
 */

export const STARTUP_SNAPSHOT_RESOURCES = VISIT_LIST_RESOURCES;

/** @returns {StartupSnapshot|null} */
export function getStartupSnapshot(workspace) {
  return workspace.startupSnapshot.getContent();
}

export async function saveStartupSnapshot(workspace) {
  if (!workspace.records.isComplete('visits')) return;
  await workspace.startupSnapshot.saveSnapshot((period) => readSnapshotContent(workspace, period));
}

async function readSnapshotContent(workspace, period) {
  const ownVisits = await workspace.records.listRecordsBy('visits', 'technicianId', [workspace.userId]);
  const [listedVisits, activeVisit, unseenNotifications] = await Promise.all([
    readListedVisits(workspace, selectStartupVisits(ownVisits, period)),
    findActiveVisit(workspace),
    listOwnUnseenNotifications(workspace),
  ]);
  return { listedVisits, activeVisit, unseenNotifications };
}
