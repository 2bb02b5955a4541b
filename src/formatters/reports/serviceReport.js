import { buildReport } from '@waydesk/domain';
import { markup } from './markup';
import { buildPrintDocument } from './printDocument';
import { buildServiceReportStyles } from './serviceReportStyles';

const CHECK_ICON = markup`<svg viewBox="0 0 12 12"><circle cx="6" cy="6" r="6"/>
  <path d="M3.3 6.2l1.9 1.9 3.5-3.9" fill="none" stroke="white" stroke-width="1.4"/></svg>`;

/**
 * Prints the domain's report as HTML. The server's PDF has the same design.
 * @param {Parameters<typeof buildReport>[1]} options its images are data URIs
 * @returns {{ html: string, fileName: string }}
 */
export function buildServiceReport(signature, options) {
  const report = buildReport(signature, options);
  const { labels, documentTitle, language, fileName } = report;

  const body = markup`
  ${renderLetterhead(report)}
  <h2 class="text">${report.ticketTitle}</h2>
  ${renderParties(report)}
  ${renderSection(labels.workDone, report.tasks.map(renderTask))}
  ${renderSection(labels.notes, renderNotes(report), report.photoNotice)}
  ${renderTable('time', report.timeTable)}
  ${renderTable('costs', report.costTable)}
  ${renderSection(labels.signOff, [renderSignOff(report)])}
`;
  const styles = buildServiceReportStyles(report);
  return { html: buildPrintDocument({ title: documentTitle, locale: language, styles, body }), fileName };
}

function renderLetterhead({ labels, letterhead, logo, ticketReference, date }) {
  return markup`<header>
    ${logo !== null && markup`<img class="logo" alt="" src="${logo}">`}
    <div class="main">
      <p class="desk strong">${letterhead.deskName}</p>
      ${letterhead.contactLines.map((line) => markup`<p class="detail text">${line}</p>`)}
    </div>
    <div class="reference">
      <h1>${labels.report}</h1>
      <p class="strong">${ticketReference}</p>
      <p class="detail">${date}</p>
    </div>
  </header>`;
}

function renderParties({ parties }) {
  const cells = parties.map(
    ({ label, values }) => markup`<div class="main panel">
      <p class="detail">${label}</p>
      ${values.map((value) => markup`<p class="text">${value}</p>`)}
    </div>`,
  );
  return markup`<div class="parties">${cells}</div>`;
}

function renderHeading(title, { total = '', notice } = {}) {
  return markup`<div class="heading">
    <div class="title"><h3 class="main">${title}</h3><p class="figure">${total}</p></div>
    ${Boolean(notice) && markup`<p class="detail">${notice}</p>`}
  </div>`;
}

// iOS ignores `page-break-after: avoid`, so a heading shares a block with the first row.
function renderSection(title, [firstRow, ...otherRows], notice) {
  if (!firstRow) return false;
  const heading = renderHeading(title, { notice });
  return markup`<section><div class="unbroken">${heading}${firstRow}</div>${otherRows}</section>`;
}

function renderTask(text) {
  return markup`<div class="task">${CHECK_ICON}<p class="main text">${text}</p></div>`;
}

// A note can be longer than a page, so its body is a row of its own that may break.
function renderNotes({ labels, notes }) {
  function renderPhoto(photo) {
    if (!photo) return markup`<p class="placeholder detail">${labels.missingPhoto}</p>`;
    return markup`<img alt="" src="${photo}">`;
  }

  return notes.flatMap(({ byline, body, photoRows }) => [
    markup`<p class="byline detail">${byline}</p>`,
    markup`<p class="text">${body}</p>`,
    ...photoRows.map((photos) => markup`<div class="photos">${photos.map(renderPhoto)}</div>`),
  ]);
}

function renderTable(className, { title, total, notice, columnLabels, rows: [firstRow, ...otherRows] }) {
  const openingRows = firstRow ? [renderRow(columnLabels, 'detail'), renderRow(firstRow)] : [];
  return markup`<section class="${className}">
    <div class="unbroken">${renderHeading(title, { total, notice })}${openingRows}</div>
    ${otherRows.map((row) => renderRow(row))}
  </section>`;
}

function renderRow([text, ...figures], className = '') {
  return markup`<div class="row ${className}">
    <p class="main text">${text}</p>${figures.map((figure) => markup`<p class="figure">${figure}</p>`)}
  </div>`;
}

function renderSignOff({ labels, signOff, totalsLine, costs }) {
  return markup`<div class="sign-off">
    <div>
      ${signOff.image !== null && markup`<img alt="${signOff.imageLabel}" src="${signOff.image}">`}
      <p class="signer strong">${signOff.signerName}</p>
      ${signOff.details.map((detail) => markup`<p class="detail">${detail}</p>`)}
    </div>
    <div class="statement panel">
      <p class="detail">${labels.confirmation}</p>
      <div><p class="strong">${signOff.subject}</p><p>${totalsLine}</p></div>
      <p class="detail">${costs.notice}</p>
    </div>
  </div>`;
}
