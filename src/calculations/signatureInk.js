/**
 * The strokes of a signature as SVG path data. Each point is the control point of a quadratic curve between two
 * midpoints, which smooths the line without changing what has been drawn already.
 * @typedef {{ x: number, y: number }} Point
 * @typedef {object} Ink
 * @property {string} settledPath
 * @property {string} activePath the latest curves of the current stroke
 * @property {number} activeCurveCount
 * @property {Point|null} lastPoint null between strokes
 * @property {number} strokePointCount the points of the current stroke
 * @property {number} pointCount the points of the finished strokes
 */

// A resting finger still reports positions, and those must not count towards the minimum.
const MIN_POINT_DISTANCE = 1;
// Only the active path is parsed again on every move, so its length bounds the cost of a move.
const MAX_ACTIVE_CURVE_COUNT = 48;

/** @type {Ink} */
export const BLANK_INK = {
  settledPath: '',
  activePath: '',
  activeCurveCount: 0,
  lastPoint: null,
  strokePointCount: 0,
  pointCount: 0,
};

export function startStroke(ink, point) {
  // With round caps, the short line draws a tap as a dot.
  const activePath = `M${formatPoint(point)}l0.1 0`;
  return { ...endStroke(ink), activePath, lastPoint: point, strokePointCount: 1 };
}

export function extendStroke(ink, point) {
  const { lastPoint } = ink;
  if (!lastPoint || Math.hypot(point.x - lastPoint.x, point.y - lastPoint.y) < MIN_POINT_DISTANCE) return ink;

  const midpoint = formatPoint({ x: (lastPoint.x + point.x) / 2, y: (lastPoint.y + point.y) / 2 });
  const activePath = `${ink.activePath}Q${formatPoint(lastPoint)} ${midpoint}`;
  const extendedInk = { ...ink, lastPoint: point, strokePointCount: ink.strokePointCount + 1 };
  if (ink.activeCurveCount < MAX_ACTIVE_CURVE_COUNT) {
    return { ...extendedInk, activePath, activeCurveCount: ink.activeCurveCount + 1 };
  }
  return { ...extendedInk, settledPath: ink.settledPath + activePath, activePath: `M${midpoint}`, activeCurveCount: 0 };
}

export function endStroke(ink) {
  if (!ink.lastPoint) return ink;
  return {
    ...BLANK_INK,
    settledPath: `${ink.settledPath}${ink.activePath}L${formatPoint(ink.lastPoint)}`,
    pointCount: ink.pointCount + ink.strokePointCount,
  };
}

/** @returns {Point} the nearest point that is at least `margin` inside an area of `width` × `height` */
export function clampPoint({ x, y }, { width, height }, margin) {
  return {
    x: Math.min(Math.max(x, margin), width - margin),
    y: Math.min(Math.max(y, margin), height - margin),
  };
}

function formatPoint({ x, y }) {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}
