import { listShownAddresses } from '../work/workSummary.js';
import { REPORT_TEXTS } from './reportTexts.js';

/**
 * @typedef {object} ReportOptions
 * @property {'en'|'es'} language
 * @property {object} formatters those of `createFigureFormatters`, with `formatDate` and `formatDateTime`
 */

/**
 * Turns a work summary of any version into the texts that the customer reads, on the screen and in both reports.
 * @param {import('../work/workSummary.js').WorkSummary} workSummary
 * @param {ReportOptions} options
 */
export function buildSummaryContent(workSummary, { language, formatters }) {
  const texts = REPORT_TEXTS[language];
  const context = { texts, ...formatters };
  const notes = workSummary.comments.map((comment) => buildNote(comment, context));
  const hasPhotos = notes.some(({ photoKeys }) => photoKeys.length > 0);

  return {
    labels: {
      ...texts.labels,
      site: getSiteLabel(workSummary, texts),
      notes: hasPhotos ? texts.labels.notes : texts.notesWithoutPhotos,
    },
    letterhead: buildLetterhead(workSummary),
    ticketReference: texts.formatTicket(workSummary.ticketNumber),
    ticketTitle: workSummary.ticketTitle,
    customerName: workSummary.customerName,
    sites: listShownAddresses(workSummary).filter(Boolean),
    technicianName: workSummary.technicianName,
    tasks: workSummary.tasks.map(({ text }) => text),
    notes,
    time: buildTime(workSummary, context),
    costs: buildCosts(workSummary, context),
    totalsLine: buildTotalsLine(workSummary, context),
  };
}

function getSiteLabel({ siteAddresses = [] }, texts) {
  return siteAddresses.length > 0 ? texts.formatSiteLabel(siteAddresses.length) : texts.address;
}

function buildLetterhead({ deskName, letterhead = {} }) {
  const { logoKey = null, address, phone, email } = letterhead;
  return { deskName, logoKey, contactLines: [address, joinParts([phone, email])].filter(Boolean) };
}

function buildNote({ authorName, body, createdAt, photoKeys = [] }, { texts, formatDateTime }) {
  return { byline: joinParts([authorName || texts.formerMember, formatDateTime(createdAt)]), body, photoKeys };
}

function buildTime({ timeEntries, totalMinutes }, { texts, formatDateTime, formatDuration }) {
  const rows = timeEntries.map(({ memberName, start, minutes }) => ({
    person: memberName || texts.formerMember,
    start: formatDateTime(start),
    duration: formatDuration(minutes),
  }));
  return { rows, total: formatDuration(totalMinutes) };
}

// A zero amount could be read as the price of the job, so a summary without costs shows no amount.
function buildCosts(workSummary, { texts, formatCostCalculation, formatMoney, formatQuantity }) {
  const { costs, costTotal, currency } = workSummary;
  if (!hasCosts(workSummary)) return { rows: [], total: texts.noCosts, notice: texts.notAnInvoice };
  const rows = costs.map((cost) => ({
    description: cost.description,
    quantity: formatQuantity(cost.quantity),
    unitPrice: formatMoney(cost.unitPrice, currency),
    calculation: formatCostCalculation(cost, currency),
    amount: formatMoney(cost.total, currency),
  }));
  return { rows, total: formatMoney(costTotal, currency), notice: `${texts.notAnInvoice} ${texts.timeNotIncluded}` };
}

function buildTotalsLine(workSummary, { texts, formatDuration, formatMoney }) {
  const { tasks, totalMinutes, costTotal, currency } = workSummary;
  return joinParts([
    tasks.length > 0 && texts.formatTaskCount(tasks.length),
    formatDuration(totalMinutes),
    hasCosts(workSummary) && texts.formatCostSum(formatMoney(costTotal, currency)),
  ]);
}

function hasCosts({ costs, costTotal }) {
  return costs.length > 0 || Number(costTotal) !== 0;
}

function joinParts(parts) {
  return parts.filter(Boolean).join(' · ');
}
