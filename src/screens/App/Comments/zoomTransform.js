/** @typedef {{ scale: number, x: number, y: number }} ZoomTransform `x` and `y` move the content's center, in points */

const MAX_SCALE = 6;

/** @type {ZoomTransform} */
export const FITTED_TRANSFORM = { scale: 1, x: 0, y: 0 };

/** Scales by `factor`, keeping the content under `focalPoint` (from the view's top left corner) where it is. */
export function zoomTransform({ scale, x, y }, factor, focalPoint, size) {
  const nextScale = clampValue(scale * factor, 1, MAX_SCALE);
  const appliedFactor = nextScale / scale;
  const focalX = focalPoint.x - size.width / 2;
  const focalY = focalPoint.y - size.height / 2;
  return clampOffset(
    { scale: nextScale, x: focalX + (x - focalX) * appliedFactor, y: focalY + (y - focalY) * appliedFactor },
    size,
  );
}

export function panTransform({ scale, x, y }, { changeX, changeY }, size) {
  return clampOffset({ scale, x: x + changeX, y: y + changeY }, size);
}

function clampOffset({ scale, x, y }, { width, height }) {
  const maxX = (width * (scale - 1)) / 2;
  const maxY = (height * (scale - 1)) / 2;
  return { scale, x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY) };
}

function clampValue(value, min, max) {
  return Math.min(Math.max(value, min), max);
}
