import { COLORS } from './pdfStyles.js';
import { buildText } from './pdfText.js';

// pdfmake widens a `*` column to its longest word, past the page's edge, so every column has a width in points.

export function buildRule(width, lineWidth, lineColor, properties) {
  return { canvas: [{ type: 'line', x1: 0, y1: 0, x2: width, y2: 0, lineWidth, lineColor }], ...properties };
}

/** `notice` is part of the heading, so that no page shows a total without what qualifies it. */
export function buildHeading(title, width, { total = '', notice } = {}) {
  return {
    stack: [
      { columns: [{ text: title }, { text: total, style: 'figure' }], style: 'heading' },
      ...(notice ? [buildText(notice, { style: 'detail' })] : []),
      buildRule(width, 0.75, COLORS.brand, { marginTop: 3 }),
    ],
  };
}

/** Keeps the heading on the page of the first block, unless that block may itself break. */
export function buildSection(title, width, [firstBlock, ...otherBlocks], notice) {
  if (!firstBlock) return [];
  const opening = { stack: [buildHeading(title, width, { notice }), firstBlock], unbreakable: firstBlock.unbreakable };
  return [{ ...opening, marginTop: 16 }, ...otherBlocks];
}

/** A tinted box of equally wide cells, each an array of nodes. */
export function buildPanel(cells, width, properties) {
  const padding = 10;
  return {
    table: {
      widths: cells.map(() => width / cells.length - 2 * padding),
      body: [cells.map((stack) => ({ stack, fillColor: COLORS.panel }))],
    },
    layout: {
      hLineWidth: () => 0,
      vLineWidth: () => 0,
      paddingLeft: () => padding,
      paddingRight: () => padding,
      paddingTop: () => 8,
      paddingBottom: () => 8,
    },
    ...properties,
  };
}
