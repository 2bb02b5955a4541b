import { parentPort, workerData } from 'node:worker_threads';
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

const { rows, deskSettings, filter, hasFile } = workerData;

function parseRecords() {
  const records = { members: [], customers: [], contracts: [], tickets: [], visits: [], timeEntries: [], costs: [] };
  for (const [listName, json] of rows) records[listName].push(JSON.parse(json));
  return { ...records, deskSettings };
}

async function buildFile(workLog, formatters) {
  const { language } = deskSettings;
  const resources = { [language]: { work: WORK_TEXTS[language] } };
  const t = await createInstance().init({ lng: language, resources, interpolation: { escapeValue: false } });
  const format = { ...formatters, t };
  const bytes = new TextEncoder().encode(buildWorkLogCsv(workLog, format));
  return { name: buildWorkLogFileName(workLog, format), bytes };
}

const workLog = buildWorkLog(parseRecords(), filter);
const formatters = createDeskFormatters(deskSettings);
const { items } = workLog;
const file = hasFile && items.length > 0 ? await buildFile(workLog, formatters) : null;

parentPort.postMessage(
  {
    itemCount: items.length,
    totals: calculateWorkTotals(items, formatters),
    memberTotals: calculateMemberTotals(items, formatters),
    file,
  },
  file ? [file.bytes.buffer] : [],
);
