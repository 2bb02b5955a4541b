import { buildPanel, buildRule, buildSection } from './pdfParts.js';
import { COLORS, DEFAULT_STYLE, STYLES } from './pdfStyles.js';
import { buildTable } from './pdfTable.js';
import { buildText } from './pdfText.js';
import { buildNoteSection, buildTaskSection } from './pdfWork.js';

const MARGINS = { side: 45, top: 40, bottom: 50 };
const LOGO_SIZE = [110, 48];
const REFERENCE_WIDTH = 165;
const SIGNATURE_HEIGHT = 120;
const TIME_FIGURE_WIDTHS = [150, 100];
const COST_FIGURE_WIDTHS = [66, 100, 100];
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
      buildTable(report.timeTable, width, TIME_FIGURE_WIDTHS),
      buildTable(report.costTable, width, COST_FIGURE_WIDTHS),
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

function buildParties({ parties }, width) {
  const cells = parties.map(({ label, values }) => [
    { text: label, style: 'detail' },
    ...values.map((value) => buildText(value)),
  ]);
  return buildPanel(cells, width, { marginTop: 10 });
}

function buildSignOff({ labels, signOff, totalsLine, costs }, width) {
  const columnWidth = width / 2 - GAP;
  const signer = [
    ...(signOff.image ? [{ image: signOff.image, fit: [columnWidth, SIGNATURE_HEIGHT] }] : []),
    buildRule(columnWidth, 0.75, COLORS.outline, { marginTop: 2, marginBottom: 4 }),
    buildText(signOff.signerName, { style: 'strong' }),
    ...signOff.details.map((text) => ({ text, style: 'detail' })),
  ];
  const statement = [
    { text: labels.confirmation, style: 'detail', marginBottom: 6 },
    buildText(signOff.subject, { style: 'strong' }),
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
