import { excludeRefused } from '@calculations/refusedRecords';
import { isSyncStale } from '@calculations/syncAge';
import {
  buildWorkLog,
  buildWorkLogCsv,
  buildWorkLogFileName,
  getLocalDay,
  indexParents,
  isManager,
  RuleError,
  selectFutureWorkItems,
} from '@waydesk/domain';
import { getDeskSettings } from './deskSettingsRepository';
import { getCurrentMember } from './memberRepository';
import { assertResourcesAreDownloaded } from './recordQueries';

/** @typedef {import('@waydesk/domain').WorkLogFilter} WorkLogFilter */

export const WORK_LOG_RESOURCES = [
  'desk-settings',
  'members',
  'customers',
  'contracts',
  'tickets',
  'visits',
  'time-entries',
  'costs',
];

/**
 * `items` and `futureItems` are latest first, and leave out refused work.
 * @param {WorkLogFilter} filter
 */
export async function getWorkLog(workspace, filter) {
  const member = await getCurrentMember(workspace);
  if (filter.userId !== member.userId && !isManager(member)) {
    throw new RuleError('manager_required', `role ${member.role} cannot read the work log of userId ${filter.userId}`);
  }
  const listRecords = async (resource) => excludeRefused(await workspace.records.listRecords(resource));
  const listMemberRecords = async (resource, userField) =>
    filter.userId
      ? excludeRefused(await workspace.records.listRecordsBy(resource, userField, [filter.userId]))
      : listRecords(resource);
  const [deskSettings, members, customers, contracts, tickets, visits, timeEntries, ownVisits, ownEntries, ownCosts] =
    await Promise.all([
      getDeskSettings(workspace),
      listRecords('members'),
      listRecords('customers'),
      listRecords('contracts'),
      listRecords('tickets'),
      listRecords('visits'),
      listRecords('time-entries'),
      listMemberRecords('visits', 'technicianId'),
      listMemberRecords('time-entries', 'userId'),
      listMemberRecords('costs', 'userId'),
    ]);
  const parents = indexParents({ members, customers, tickets, visits });
  const ownRecords = { visits: ownVisits, timeEntries: ownEntries, costs: ownCosts };
  return {
    // Every member's time uses a contract's included hours.
    ...buildWorkLog({ ...ownRecords, deskSettings, contracts, timeEntries }, filter, parents),
    futureItems: selectFutureWorkItems(ownRecords, filter, getLocalDay(workspace.getCurrentTime()), parents),
  };
}

/**
 * Syncs before an export. It rejects with `download_incomplete` at once, rather than wait for a first download.
 * @returns {Promise<{ isStale: boolean, lastSyncedAt: string|null }>}
 */
export async function refreshWorkLog(workspace) {
  assertResourcesAreDownloaded(workspace, WORK_LOG_RESOURCES);
  await workspace.sync.syncNow();
  const status = workspace.sync.getStatus();
  return { isStale: isSyncStale(status, workspace.services.clock.now()), lastSyncedAt: status.lastSyncedAt };
}

/**
 * Rejects with `download_incomplete` rather than share a file that lacks rows.
 * @param {WorkLogFilter} filter
 * @param {import('@waydesk/domain').CsvFormat} format
 */
export async function exportWorkLog(workspace, filter, format) {
  assertResourcesAreDownloaded(workspace, WORK_LOG_RESOURCES);
  const workLog = await getWorkLog(workspace, filter);
  await workspace.services.documentSharing.shareTextFile({
    content: buildWorkLogCsv(workLog, format),
    fileName: buildWorkLogFileName(workLog, format),
    mimeType: 'text/csv',
  });
}
