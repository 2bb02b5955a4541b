import { buildRule, buildSection } from './pdfParts.js';
import { COLORS, DEFAULT_STYLE } from './pdfStyles.js';
import { buildText } from './pdfText.js';

const CHECK_WIDTH = 17;
const PHOTO_GAP = 8;
// A longer paragraph would leave a large gap if it moved to the next page whole.
const MAX_UNBROKEN_LENGTH = 1000;
const LINE_HEIGHT = DEFAULT_STYLE.fontSize * DEFAULT_STYLE.lineHeight;

const CHECK_SVG = `<svg viewBox="0 0 12 12"><circle cx="6" cy="6" r="6" fill="${COLORS.done}"/>
  <path d="M3.3 6.2l1.9 1.9 3.5-3.9" fill="none" stroke="white" stroke-width="1.4"/></svg>`;

export function buildTaskSection({ labels, tasks }, width) {
  const blocks = tasks.map((text) => ({
    columns: [
      { stack: [{ svg: CHECK_SVG, width: 10 }], width: CHECK_WIDTH, marginTop: 2 },
      buildText(text, { width: width - CHECK_WIDTH }),
    ],
    unbreakable: true,
    marginTop: 5,
  }));
  return buildSection(labels.workDone, width, blocks);
}

export function buildNoteSection({ labels, notes, photoNotice }, width) {
  const photoEdge = (width - 2 * PHOTO_GAP) / 3;
  const buildPhotoRow = (photos) => ({
    columns: photos.map((photo) => buildPhoto(photo, photoEdge, labels)),
    columnGap: PHOTO_GAP,
    unbreakable: true,
    marginTop: PHOTO_GAP,
  });
  const blocks = notes.flatMap((note, index) => {
    const dividers = index > 0 ? [buildRule(width, 0.5, COLORS.outlineVariant, { marginTop: 3, marginBottom: 8 })] : [];
    return [...buildNoteText(note, dividers), ...note.photoRows.map(buildPhotoRow)];
  });
  return buildSection(labels.notes, width, blocks, photoNotice);
}

function buildNoteText({ byline, body }, dividers) {
  const [firstText, ...otherTexts] = body.split(/\r?\n/).map((text) => text || ' ');
  const otherParagraphs = otherTexts.map((text) => buildText(text));
  const buildOpening = (start) => ({
    stack: [...dividers, buildText(byline, { style: 'detail' }), start],
    unbreakable: true,
    marginTop: 8,
  });
  if (firstText.length <= MAX_UNBROKEN_LENGTH) return [buildOpening(buildText(firstText)), ...otherParagraphs];

  // The byline takes two blank lines to its page, and the paragraph starts on them.
  return [buildOpening({ text: ' \n ' }), buildText(firstText, { marginTop: -2 * LINE_HEIGHT }), ...otherParagraphs];
}

function buildPhoto(image, edge, labels) {
  if (image) return { stack: [{ image, fit: [edge, edge] }], width: 'auto' };
  const height = edge * 0.75;
  return {
    stack: [
      { canvas: [{ type: 'rect', x: 0, y: 0, w: edge, h: height, color: COLORS.panel }] },
      { text: labels.missingPhoto, style: 'detail', alignment: 'center', relativePosition: { y: -height / 2 - 6 } },
    ],
    width: edge,
  };
}
