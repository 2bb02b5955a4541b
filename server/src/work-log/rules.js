import { getDayRange } from '@waydesk/domain';
import { isWorkerExhausted, runInWorker } from '../capacity/workerThread.js';
import { buildExport } from './buildExport.js';
import { DEFAULT_TIME_ZONE } from './exportFormat.js';
import { listWorkRecordRows } from './sql.js';

const WORKER_URL = new URL('./exportWorker.js', import.meta.url);

export class ExportTooLargeError extends Error {
  name = 'ExportTooLargeError';
}

/**
 * @typedef {object} WorkLogExport
 * @property {number} itemCount
 * @property {object} totals from `calculateWorkTotals`
 * @property {object[]} memberTotals from `calculateMemberTotals`
 * @property {?{ name: string, bytes: Uint8Array }} file the CSV file; null without `hasFile` or without items
 */

/**
 * Builds the work log in the desk's time zone, language and unit. That takes seconds for a year of a large desk, so it
 * runs in another thread, unless it is so short that starting one would take longer.
 * @param {{ filter: import('@waydesk/domain').WorkLogFilter, hasFile: boolean }} request
 * @returns {Promise<WorkLogExport>}
 */
export function exportWorkLog({ pool, queues, limits }, deskSettings, { filter, hasFile }) {
  const { deskId } = deskSettings;
  const { maxRecordCount, maxInlineRecordCount } = limits.exportSize;
  const timeZone = deskSettings.timeZone ?? DEFAULT_TIME_ZONE;
  const range = getDayRange(filter.firstDay, filter.lastDay, timeZone);
  const subject = `the work log from ${filter.firstDay} to ${filter.lastDay}`;

  return queues.exports.runWork(deskId, async () => {
    const rows = await listWorkRecordRows(pool, deskId, range, maxRecordCount + 1);
    if (rows.length > maxRecordCount) throw new ExportTooLargeError(`${subject} needs over ${maxRecordCount} records`);

    const input = { rows, deskSettings, filter: { ...filter, timeZone }, hasFile };
    if (rows.length <= maxInlineRecordCount) return buildExport(input);
    try {
      return await runInWorker(WORKER_URL, input, limits.exportSize);
    } catch (cause) {
      if (!isWorkerExhausted(cause)) throw cause;
      throw new ExportTooLargeError(`${subject} exceeded its thread's memory or timeout`, { cause });
    }
  });
}
