import PQueue from 'p-queue';
import { buildReport, getPaperSize, RuleError } from '@waydesk/domain';
import { isWorkerExhausted, runInWorker } from '../capacity/workerThread.js';
import { getDeskSettings } from '../desk-settings/sql.js';
import { TICKETS } from '../tickets/sql.js';
import { createReportFormatters } from './reportFormatters.js';
import { loadReportImages } from './reportImages.js';
import { isLargeReport } from './reportSize.js';

const WORKER_URL = new URL('./pdf/pdfWorker.js', import.meta.url);

// They bound the memory and cores of the process, however many jobs run at once.
const smallReportQueue = new PQueue({ concurrency: 1 });
const largeReportQueue = new PQueue({ concurrency: 1 });

/**
 * Renders a stored signature's report in the desk's language and time zone, on the paper of its country. It rejects
 * with `report_too_large` if the layout exceeds `limits.reportSize`.
 * @returns {Promise<{ bytes: Buffer, fileName: string }>}
 */
export function renderReportPdf(context, signature) {
  const renderQueue = isLargeReport(signature) ? largeReportQueue : smallReportQueue;
  return renderQueue.add(async () => {
    const { pool, limits } = context;
    const deskSettings = await getDeskSettings(pool, signature.deskId);
    const formatters = createReportFormatters(deskSettings);
    const report = buildReport(await addTicketNumber(pool, signature), {
      language: deskSettings.language,
      formatters,
      timeZone: formatters.timeZone,
      images: await loadReportImages(context, signature),
    });

    try {
      const workerData = { report, paperSize: getPaperSize(deskSettings.countryCode) };
      const bytes = await runInWorker(WORKER_URL, workerData, limits.reportSize);
      return { bytes: Buffer.from(bytes), fileName: report.fileName };
    } catch (error) {
      if (!isWorkerExhausted(error)) throw error;
      throw new RuleError('report_too_large', `the report of signature ${signature.id} failed with ${error.code}`);
    }
  });
}

/** A summary that was signed before the server numbered its ticket is printed with that number. */
export async function addTicketNumber(pool, signature) {
  const { deskId, ticketId, workSummary } = signature;
  if (workSummary.ticketNumber) return signature;
  const { rows } = await pool.query(TICKETS.selectRow([ticketId, deskId]));
  return { ...signature, workSummary: { ...workSummary, ticketNumber: rows[0].record.number } };
}
