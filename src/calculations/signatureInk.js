/**
 * The strokes of a signature as SVG path data. Each point is the control point of a quadratic curve between two
 * midpoints, which smooths the line without changing what has been drawn already.
 * @typedef {{ x: number, y: number }} Point
 * @typedef {object} Ink
 * @property {string} settledPath
 * @property {string} activePath the latest curves of the current stroke
 * @property {number} activeCurveCount
 * @property {Point|null} lastPoint null between strokes
 * @property {Point[]} strokeSamples evenly spaced points along the current stroke
 * @property {Set<string>} inkedCells the grid cells that hold a sample of a finished stroke
 */

// A resting finger still reports positions, which would only lengthen the path.
const MIN_POINT_DISTANCE = 1;
// Phones report touches at different rates, so points are counted at this distance along the stroke instead.
const SAMPLE_SPACING = 5;
// Only the active path is parsed again on every move, so its length bounds the cost of a move.
const MAX_ACTIVE_CURVE_COUNT = 48;

/** @type {Ink} */
export const BLANK_INK = {
  settledPath: '',
  activePath: '',
  activeCurveCount: 0,
  lastPoint: null,
  strokeSamples: [],
  inkedCells: new Set(),
};

export function startStroke(ink, point) {
  // With round caps, the short line draws a tap as a dot.
  const activePath = `M${formatPoint(point)}l0.1 0`;
  return { ...endStroke(ink), activePath, lastPoint: point, strokeSamples: [point] };
}

export function extendStroke(ink, point) {
  const { lastPoint } = ink;
  if (!lastPoint || calculateDistance(lastPoint, point) < MIN_POINT_DISTANCE) return ink;

  const midpoint = formatPoint({ x: (lastPoint.x + point.x) / 2, y: (lastPoint.y + point.y) / 2 });
  const activePath = `${ink.activePath}Q${formatPoint(lastPoint)} ${midpoint}`;
  const strokeSamples = [...ink.strokeSamples, ...sampleSegment(ink.strokeSamples.at(-1), point)];
  const extendedInk = { ...ink, lastPoint: point, strokeSamples };
  if (ink.activeCurveCount < MAX_ACTIVE_CURVE_COUNT) {
    return { ...extendedInk, activePath, activeCurveCount: ink.activeCurveCount + 1 };
  }
  return { ...extendedInk, settledPath: ink.settledPath + activePath, activePath: `M${midpoint}`, activeCurveCount: 0 };
}

export function endStroke(ink) {
  if (!ink.lastPoint) return ink;
  const isTap = ink.strokeSamples.length === 1;
  return {
    ...BLANK_INK,
    settledPath: `${ink.settledPath}${ink.activePath}L${formatPoint(ink.lastPoint)}`,
    inkedCells: isTap ? ink.inkedCells : new Set([...ink.inkedCells, ...ink.strokeSamples.map(getCellKey)]),
  };
}

/** Counts the resampled points of the finished strokes. A tap has none, and ink on top of ink counts once. */
export function countInkPoints(ink) {
  return ink.inkedCells.size;
}

/** @returns {Point} the nearest point that is at least `margin` inside an area of `width` × `height` */
export function clampPoint({ x, y }, { width, height }, margin) {
  return {
    x: Math.min(Math.max(x, margin), width - margin),
    y: Math.min(Math.max(y, margin), height - margin),
  };
}

/** @returns {Point[]} a point every SAMPLE_SPACING on the line from `start` to `end`, without `start` */
function sampleSegment(start, end) {
  const distance = calculateDistance(start, end);
  return Array.from({ length: Math.floor(distance / SAMPLE_SPACING) }, (_, index) => {
    const fraction = ((index + 1) * SAMPLE_SPACING) / distance;
    return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
  });
}

function getCellKey({ x, y }) {
  return `${Math.round(x / SAMPLE_SPACING)},${Math.round(y / SAMPLE_SPACING)}`;
}

function calculateDistance(first, second) {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

function formatPoint({ x, y }) {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}
