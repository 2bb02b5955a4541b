import { createInstance } from 'i18next';
import {
  buildWorkLog,
  buildWorkLogCsv,
  buildWorkLogFileName,
  calculateMemberTotals,
  calculateWorkTotals,
  WORK_TEXTS,
} from '@waydesk/domain';
import { createDeskFormatters } from './exportFormat.js';

/**
 * @param {{ rows: [string, string][], deskSettings: object, filter: object, hasFile: boolean }} input `rows` are from
 *   `listWorkRecordRows`
 * @returns {Promise<import('./rules.js').WorkLogExport>}
 */
export async function buildExport({ rows, deskSettings, filter, hasFile }) {
  const workLog = buildWorkLog({ ...parseRecords(rows), deskSettings }, filter);
  const formatters = createDeskFormatters(deskSettings);
  const { items } = workLog;
  return {
    itemCount: items.length,
    totals: calculateWorkTotals(items, formatters),
    memberTotals: calculateMemberTotals(items, formatters),
    file: hasFile && items.length > 0 ? await buildFile(workLog, formatters, deskSettings.language) : null,
  };
}

function parseRecords(rows) {
  const records = { members: [], customers: [], contracts: [], tickets: [], visits: [], timeEntries: [], costs: [] };
  for (const [listName, json] of rows) records[listName].push(JSON.parse(json));
  return records;
}

async function buildFile(workLog, formatters, language) {
  const resources = { [language]: { work: WORK_TEXTS[language] } };
  const t = await createInstance().init({ lng: language, resources, interpolation: { escapeValue: false } });
  const format = { ...formatters, t };
  const bytes = new TextEncoder().encode(buildWorkLogCsv(workLog, format));
  return { name: buildWorkLogFileName(workLog, format), bytes };
}
