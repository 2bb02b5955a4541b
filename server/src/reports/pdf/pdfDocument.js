import { buildPanel, buildRule, buildSection, buildText } from './pdfParts.js';
import { COLORS, DEFAULT_STYLE, STYLES } from './pdfStyles.js';
import { buildCostTable, buildTimeTable } from './pdfTables.js';
import { buildNoteSection, buildTaskSection } from './pdfWork.js';

const MARGINS = { side: 45, top: 40, bottom: 50 };
const LOGO_SIZE = [110, 48];
const REFERENCE_WIDTH = 165;
const SIGNATURE_HEIGHT = 96;
const GAP = 12;

/**
 * Returns the pdfmake definition of a report. The phone prints the same design from HTML.
 * @param {import('@waydesk/domain').Report} report its images are data URIs
 */
export function buildPdfDocument(report, paperSize) {
  const width = paperSize.width - 2 * MARGINS.side;
  return {
    info: { title: report.documentTitle, author: report.letterhead.deskName, creator: 'Waydesk' },
    language: report.language,
    pageSize: paperSize,
    pageMargins: [MARGINS.side, MARGINS.top, MARGINS.side, MARGINS.bottom],
    defaultStyle: DEFAULT_STYLE,
    styles: STYLES,
    footer: (pageNumber, pageCount) => buildFooter(report, pageNumber, pageCount),
    content: [
      buildLetterhead(report, width),
      buildRule(width, 2, COLORS.accent, { marginTop: GAP }),
      buildText(report.ticketTitle, { style: 'ticketTitle', marginTop: 16 }),
      buildParties(report, width),
      ...buildTaskSection(report, width),
      ...buildNoteSection(report, width),
      buildTimeTable(report, width),
      buildCostTable(report, width),
      ...buildSection(report.labels.signOff, width, [buildSignOff(report, width)]),
    ],
  };
}

function buildLetterhead({ labels, letterhead, logo, ticketReference, date }, width) {
  const deskWidth = width - REFERENCE_WIDTH - GAP - (logo ? LOGO_SIZE[0] + GAP : 0);
  const desk = [
    buildText(letterhead.deskName, { style: 'deskName' }),
    ...letterhead.contactLines.map((line) => buildText(line, { style: 'detail' })),
  ];
  const reference = [
    { text: labels.report, style: 'reportTitle' },
    { text: ticketReference, style: 'strong', marginTop: 2 },
    { text: date, style: 'detail' },
  ];
  return {
    columns: [
      ...(logo ? [{ stack: [{ image: logo, fit: LOGO_SIZE }], width: 'auto' }] : []),
      { stack: desk, width: deskWidth },
      { stack: reference, alignment: 'right' },
    ],
    columnGap: GAP,
  };
}

function buildParties({ labels, customerName, sites, technicianName }, width) {
  const cells = [
    [labels.customer, [customerName]],
    [labels.site, sites],
    [labels.technician, [technicianName]],
  ]
    .filter(([, values]) => values.length > 0)
    .map(([label, values]) => [{ text: label, style: 'detail' }, ...values.map((value) => buildText(value))]);
  return buildPanel(cells, width, { marginTop: 10 });
}

// The block can be alone on the last page, so it repeats what was signed.
function buildSignOff({ labels, signOff, ticketReference, ticketTitle, totalsLine, costs }, width) {
  const columnWidth = width / 2 - GAP;
  const signer = [
    ...(signOff.image ? [{ image: signOff.image, fit: [columnWidth, SIGNATURE_HEIGHT] }] : []),
    buildRule(columnWidth, 0.75, COLORS.outline, { marginTop: 2, marginBottom: 4 }),
    buildText(signOff.signerName, { style: 'strong' }),
    { text: signOff.signedAt, style: 'detail' },
    { text: signOff.timeZoneNotice, style: 'detail' },
  ];
  const statement = [
    { text: labels.confirmation, style: 'detail', marginBottom: 6 },
    buildText(`${ticketReference} · ${ticketTitle}`, { style: 'strong' }),
    { text: totalsLine, marginBottom: 6 },
    { text: costs.notice, style: 'detail' },
  ];
  return {
    columns: [
      { stack: signer, width: columnWidth },
      buildPanel([statement], columnWidth, { width: columnWidth, marginTop: 2 }),
    ],
    columnGap: 2 * GAP,
    unbreakable: true,
    marginTop: 8,
  };
}

function buildFooter({ footer, labels }, pageNumber, pageCount) {
  const pageText = `${labels.page} ${pageNumber} ${labels.pageOf} ${pageCount}`;
  return {
    columns: [{ text: footer }, { text: pageText, alignment: 'right' }],
    style: 'detail',
    margin: [MARGINS.side, 16, MARGINS.side, 0],
  };
}
