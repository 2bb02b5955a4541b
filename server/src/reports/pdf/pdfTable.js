import { buildHeading } from './pdfParts.js';
import { COLORS } from './pdfStyles.js';
import { buildText } from './pdfText.js';

const COLUMN_GAP = 10;

const TABLE_LAYOUT = {
  hLineWidth: (index) => (index < 2 ? 0 : 0.5),
  hLineColor: () => COLORS.outlineVariant,
  vLineWidth: () => 0,
  paddingLeft: (index) => (index === 0 ? 0 : COLUMN_GAP),
  paddingRight: () => 0,
  paddingTop: (index) => (index === 0 ? 0 : 3.5),
  paddingBottom: (index) => (index === 0 ? 0 : 3.5),
};

/** The heading and the column labels repeat on each page. The first column takes what `figureWidths` leave. */
export function buildTable({ title, total, notice, columnLabels, rows }, width, figureWidths) {
  const heading = buildHeading(title, width, { total, notice });
  if (rows.length === 0) return { ...heading, unbreakable: true, marginTop: 16 };

  const firstWidth = figureWidths.reduce((remainder, figureWidth) => remainder - figureWidth - COLUMN_GAP, width);
  const buildRow = (texts, styles = []) =>
    texts.map((text, index) =>
      index === 0 ? buildText(text, { style: styles }) : { text, style: [...styles, 'figure'] },
    );
  return {
    table: {
      widths: [firstWidth, ...figureWidths],
      headerRows: 2,
      keepWithHeaderRows: 1,
      dontBreakRows: true,
      body: [
        [{ ...heading, colSpan: columnLabels.length }, ...figureWidths.map(() => ({}))],
        buildRow(columnLabels, ['detail']),
        ...rows.map((row) => buildRow(row)),
      ],
    },
    layout: TABLE_LAYOUT,
    marginTop: 16,
  };
}
