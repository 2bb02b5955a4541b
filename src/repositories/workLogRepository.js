/** @typedef {import('@calculations/workLog').WorkLogFilter} WorkLogFilter */

import { indexById } from '@calculations/indexById';
import { excludeRefused } from '@calculations/refusedRecords';
import { selectWorkItems } from '@calculations/workLog';
import { buildWorkLogCsv, buildWorkLogFileName } from '@formatters/workLogCsv';
import { isManager, RuleError } from '@waydesk/domain';
import { getCurrentMember } from './memberRepository';
import { assertResourcesAreDownloaded } from './recordQueries';

export const WORK_LOG_RESOURCES = ['members', 'customers', 'contracts', 'tickets', 'visits', 'time-entries', 'costs'];

/**
 * `items` are latest first, and leave out refused work.
 * @param {WorkLogFilter} filter
 */
export async function getWorkLog(workspace, filter) {
  const member = await getCurrentMember(workspace);
  if (filter.userId !== member.userId && !isManager(member)) {
    throw new RuleError('manager_required', `role ${member.role} cannot read the work log of userId ${filter.userId}`);
  }
  const listRecords = async (resource) => excludeRefused(await workspace.records.listRecords(resource));
  const [members, customers, contracts, tickets, visits, timeEntries, costs] = await Promise.all([
    listRecords('members'),
    listRecords('customers'),
    listRecords('contracts'),
    listRecords('tickets'),
    listRecords('visits'),
    listRecords('time-entries'),
    listRecords('costs'),
  ]);
  return {
    filter,
    items: selectWorkItems({ tickets, visits, timeEntries, costs }, filter),
    membersById: indexById(members),
    customersById: indexById(customers),
    contracts,
  };
}

/**
 * Rejects with `download_incomplete` rather than share a file that lacks rows.
 * @param {WorkLogFilter} filter
 * @param {import('@formatters/workLogCsv').CsvFormat} format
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
