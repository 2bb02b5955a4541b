import { parseDecimal } from './decimalInput';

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

  /** Shows the currency's usual decimals, and up to 4 where a unit price has them. */
  function formatMoney(amount, currency) {
    return formatWithOptions(amount, { style: 'currency', currency, maximumFractionDigits: 4 });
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

  function formatDistanceValue(distanceKm) {
    return formatWithOptions(convertFromKm(distanceKm), { minimumFractionDigits: 1, maximumFractionDigits: 1 });
  }

  function formatDistance(distanceKm) {
    return `${formatDistanceValue(distanceKm)} ${distanceUnit}`;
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
    formatCostCalculation,
    formatHours,
    formatDuration,
    convertFromKm,
    convertToKm,
    formatDistance,
    formatBytes,
    formatDecimalInput,
  };
}
