/** The horizontal padding of a member's row and of the axis above it, which must be equal. */
export const ROW_PADDING = 12;

/** Converts a position or width on an axis to a style value. */
export function formatPercentage(fraction) {
  return `${(fraction * 100).toFixed(2)}%`;
}

export function getExtentStyle({ left, width }) {
  return { left: formatPercentage(left), width: formatPercentage(width) };
}
