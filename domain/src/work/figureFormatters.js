import { roundCostTotal } from './costTotal.js';
import { getCurrencyDecimalCount } from './currencyDecimals.js';
import { convertKmToUnit, convertUnitToKm } from './distanceUnits.js';

/** Formats money, time and distances, for the app and the dashboard alike. */
export function createFigureFormatters({ locale, distanceUnit }) {
  const numberFormats = new Map();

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
    return convertKmToUnit(distanceKm, distanceUnit);
  }

  function convertToKm(distance) {
    return convertUnitToKm(distance, distanceUnit);
  }

  /** `distance` is already in the user's unit. */
  function formatConvertedDistance(distance) {
    return `${formatWithOptions(distance, { minimumFractionDigits: 1, maximumFractionDigits: 1 })} ${distanceUnit}`;
  }

  function formatDistance(distanceKm) {
    return formatConvertedDistance(convertFromKm(distanceKm));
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
  };
}
