import { createFigureFormatters, parseDecimal } from '@waydesk/domain';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export function createNumberFormatters({ locale, distanceUnit }) {
  const figureFormatters = createFigureFormatters({ locale, distanceUnit });
  const { decimalSeparator, formatNumber } = figureFormatters;

  function formatBytes(byteCount) {
    if (byteCount < BYTES_PER_MEGABYTE) {
      return `${formatNumber(Math.ceil(byteCount / 1024))} KB`;
    }
    return `${formatNumber(byteCount / BYTES_PER_MEGABYTE, 1)} MB`;
  }

  /** Returns the initial text of a decimal field: no grouping, and empty for null. */
  function formatDecimalInput(value) {
    return (parseDecimal(String(value ?? '')) ?? '').replace('.', decimalSeparator);
  }

  return { ...figureFormatters, formatBytes, formatDecimalInput };
}
