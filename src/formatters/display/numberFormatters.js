import { getCurrencyDecimalCount, roundCostTotal } from '@waydesk/domain';
import { parseDecimal } from '../input/decimalInput';

const KM_PER_DISTANCE_UNIT = { km: 1, mi: 1.609344 };
const BYTES_PER_MEGABYTE = 1024 * 1024;

export function createNumberFormatters({ locale, distanceUnit }) {
  const numberFormats = new Map();
  const kmPerUnit = KM_PER_DISTANCE_UNIT[distanceUnit];

  // Constructing an Intl.NumberFormat is slow on Hermes, so each set of options gets one instance.
  function formatWithOptions(value, options) {
    const cacheKey = JSON.stringify(options);
    if (!numberFormats.has(cacheKey)) {
      numberFormats.set(cacheKey, new Intl.NumberFormat(locale, options));
    }
    return numberFormats.get(cacheKey).format(Number(value));
  }

  function formatNumber(value, maximumFractionDigits = 2) {
    return formatWithOptions(value, { maximumFractionDigits });
  }

  const decimalSeparator = formatNumber(0.5).includes(',') ? ',' : '.';

  function formatQuantity(quantity) {
    return formatNumber(quantity, 3);
  }

  /** Shows the currency's decimals, and up to 4 where `amount` has them: a price or a signed figure is not rounded. */
  function formatMoney(amount, currency) {
    const minimumFractionDigits = getCurrencyDecimalCount(currency);
    return formatWithOptions(amount, { style: 'currency', currency, minimumFractionDigits, maximumFractionDigits: 4 });
  }

  /** Shows a cost's stored `total` as the line that `sumCostTotals` adds. */
  function formatCostTotal(total, currency) {
    return formatMoney(roundCostTotal(total, currency), currency);
  }

  function formatCostCalculation({ quantity, unitPrice }, currency) {
    return `${formatQuantity(quantity)} × ${formatMoney(unitPrice, currency)}`;
  }

  function formatHours(hours) {
    return `${formatNumber(hours)} h`;
  }

  function formatDuration(totalMinutes) {
    const roundedMinutes = Math.round(totalMinutes);
    const hours = Math.floor(roundedMinutes / 60);
    const minutes = roundedMinutes % 60;
    if (hours === 0) {
      return `${minutes} min`;
    }
    return minutes === 0 ? formatHours(hours) : `${formatHours(hours)} ${minutes} min`;
  }

  function convertFromKm(distanceKm) {
    return Math.round((distanceKm / kmPerUnit) * 10) / 10;
  }

  function convertToKm(distance) {
    return Math.round(Number(distance) * kmPerUnit * 10) / 10;
  }

  /** `distance` is already in the user's unit. */
  function formatConvertedDistance(distance) {
    return `${formatWithOptions(distance, { minimumFractionDigits: 1, maximumFractionDigits: 1 })} ${distanceUnit}`;
  }

  function formatDistance(distanceKm) {
    return formatConvertedDistance(convertFromKm(distanceKm));
  }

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

  return {
    decimalSeparator,
    distanceUnit,
    formatNumber,
    formatQuantity,
    formatMoney,
    formatCostTotal,
    formatCostCalculation,
    formatHours,
    formatDuration,
    convertFromKm,
    convertToKm,
    formatDistance,
    formatConvertedDistance,
    formatBytes,
    formatDecimalInput,
  };
}
