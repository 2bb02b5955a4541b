import { lightFormat } from 'date-fns';
import { getLocalDay, listShownAddresses } from '@waydesk/domain';
import { createWorkSummaryFormatters } from '../display/workSummaryFormatters';
import { markup } from './markup';
import { buildPrintDocument } from './printDocument';

/**
 * Builds the printable report from the signature record alone, so later edits to the ticket cannot change it.
 * @param {{ signature: object, imageBase64: string, t: Function, formatters: object }} options
 *   `t` translates the `signOff` namespace
 * @returns {{ html: string, fileName: string }}
 */
export function buildServiceReport({ signature, imageBase64, t, formatters }) {
  const { workSummary } = signature;
  const context = { t, ...formatters, ...createWorkSummaryFormatters({ t, formatters }, workSummary) };
  const title = `${t('report.title')} ${formatReportReference(signature)}`;

  const body = markup`
  ${renderHeading(signature, context)}
  ${renderSection(t('summary.tasks'), workSummary.tasks.map(renderTask))}
  ${renderSection(t('summary.notes'), renderComments(workSummary, context))}
  ${renderSection(t('summary.time'), renderTimeRows(workSummary, context))}
  ${renderSection(t('summary.costs'), renderCostRows(workSummary, context))}
  ${renderSection(t('report.signature'), [renderSignature(signature, imageBase64, context)])}
`;
  return { html: buildPrintDocument({ title, locale: formatters.locale, body }), fileName: `${title}.pdf` };
}

// The time tells apart the reports of tickets that have no number yet. A file name cannot hold a colon.
function formatReportReference({ workSummary: { ticketNumber }, signedAt }) {
  const day = getLocalDay(signedAt);
  return ticketNumber ? `${ticketNumber} ${day}` : `${day} ${lightFormat(signedAt, 'HH.mm.ss')}`;
}

function renderHeading({ workSummary, signedAt }, { t, formatDate, formatTicketReference }) {
  return markup`<header>
    <div class="main"><p class="strong">${workSummary.deskName}</p><h1>${t('report.title')}</h1></div>
    <div class="aside">
      <p class="strong">${formatTicketReference(workSummary.ticketNumber)}</p>
      <p class="detail">${formatDate(signedAt)}</p>
    </div>
  </header>
  <h2>${workSummary.ticketTitle}</h2>
  <div class="columns">
    <div class="main">
      <p class="label">${t('words.customer')}</p>
      <p class="strong">${workSummary.customerName}</p>
      ${listShownAddresses(workSummary).map((address) => markup`<p class="text">${address}</p>`)}
    </div>
    <div class="main">
      <p class="label">${t('role.technician')}</p>
      <p class="strong">${workSummary.technicianName}</p>
      <p>${workSummary.deskName}</p>
    </div>
  </div>`;
}

// iOS ignores `page-break-after: avoid`, so the heading shares a block with the first row.
function renderSection(title, [firstRow, ...otherRows]) {
  if (!firstRow) return false;
  return markup`<section><div class="unbroken"><h3>${title}</h3>${firstRow}</div>${otherRows}</section>`;
}

function renderTask({ text }) {
  return markup`<div class="row"><p class="check">✓</p><p class="main text">${text}</p></div>`;
}

// A comment can be longer than a page, so its body is a row of its own that may break.
function renderComments({ comments }, { formatByline }) {
  return comments.flatMap(({ authorName, body, createdAt }) => [
    markup`<p class="byline detail">${formatByline(authorName, createdAt)}</p>`,
    markup`<p class="note text">${body}</p>`,
  ]);
}

function renderTimeRows({ timeEntries, totalMinutes }, { t, formatByline, formatDuration }) {
  const rows = timeEntries.map(
    ({ memberName, start, minutes }) => markup`<div class="row">
      <p class="main">${formatByline(memberName, start)}</p>
      <p class="aside">${formatDuration(minutes)}</p>
    </div>`,
  );
  return [...rows, renderTotal(t('summary.totalTime'), formatDuration(totalMinutes))];
}

function renderCostRows({ costs, costTotal }, { t, formatAmount, formatCostCalculation }) {
  const rows = costs.map(
    (cost) => markup`<div class="row">
      <p class="main text">${cost.description}</p>
      <p class="aside detail">${formatCostCalculation(cost)}</p>
      <p class="aside amount">${formatAmount(cost.total)}</p>
    </div>`,
  );
  return [...rows, renderTotal(t('summary.totalCosts'), formatAmount(costTotal))];
}

function renderTotal(label, value) {
  return markup`<div class="row total"><p class="main">${label}</p><p class="aside">${value}</p></div>`;
}

// The block can be alone on the last page, so it repeats what was signed.
function renderSignature({ signerName, signedAt, workSummary }, imageBase64, context) {
  const { t, formatAmount, formatDateTime, formatDuration, formatTicketLabel } = context;
  const ticketLabel = formatTicketLabel({ number: workSummary.ticketNumber, title: workSummary.ticketTitle });
  return markup`<div class="columns signature">
    <div class="main">
      <img src="data:image/png;base64,${imageBase64}" alt="${t('signature.imageLabel', { name: signerName })}">
      <p class="signer strong">${signerName}</p>
      <p class="detail">${t('signature.signedAt', { time: formatDateTime(signedAt) })}</p>
    </div>
    <div class="main">
      <p class="detail">${t('report.confirmation')}</p>
      <p>${ticketLabel}</p>
      <p class="strong">${formatDuration(workSummary.totalMinutes)} · ${formatAmount(workSummary.costTotal)}</p>
    </div>
  </div>`;
}
