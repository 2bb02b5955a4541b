import Big from 'big.js';
import { formatCsv } from '../csvText.js';
import { getLocalDay, getLocalMinute } from '../dayRange.js';
import { getCurrencyDecimalCount } from './currencyDecimals.js';
import { formatWorkItemText } from './workItemText.js';

/**
 * @typedef {object} CsvFormat
 * @property {Function} t with `WORK_TEXTS` as the namespace `work`
 * @property {'.'|','} decimalSeparator
 * @property {string} currency
 * @property {'km'|'mi'} distanceUnit
 * @property {(distanceKm: number) => number} convertFromKm
 */

// Two names of this length keep a file name under 255 bytes of UTF-8.
const MAX_FILE_NAME_PART_LENGTH = 24;

// Spreadsheets refer to columns by position, so a new one goes last.
const COLUMNS = [
  'date',
  'member',
  'customer',
  'ticket',
  'description',
  'billable',
  'minutes',
  'rate',
  'amount',
  'distance',
  'start',
  'end',
  'travelMinutes',
  'quantity',
  'unitPrice',
  'mileageAmount',
  'labourAmount',
  'breakMinutes',
  'includedMinutes',
  'overlapMinutes',
];

/**
 * Returns one row per time entry, cost or trip, oldest first.
 * @param {import('./workLog.js').WorkLog} workLog
 * @param {CsvFormat} format
 */
export function buildWorkLogCsv({ items, filter }, format) {
  const { t, decimalSeparator, currency, distanceUnit } = format;
  const fields = COLUMNS.map((column) => t(`work:csv.${column}`, { currency, distanceUnit }));
  const data = items.map((item) => {
    const row = { ...formatTexts(item, t), ...formatTimes(item, filter.timeZone), ...formatDecimals(item, format) };
    return COLUMNS.map((column) => row[column]);
  });
  return formatCsv({ fields, data: data.reverse() }, decimalSeparator);
}

/** @param {import('./workLog.js').WorkLog} workLog */
export function buildWorkLogFileName({ filter, member, customer }, { t }) {
  const names = [filter.userId ? member?.displayName : t('work:wholeTeam'), customer?.name]
    .filter(Boolean)
    .map((name) => [...name].slice(0, MAX_FILE_NAME_PART_LENGTH).join('').trim());
  return `${[t('work:title'), ...names, filter.firstDay, filter.lastDay].join('_').replace(/[\s/\\]+/g, '-')}.csv`;
}

function formatTexts(item, t) {
  const text = formatWorkItemText(item, t);
  return {
    member: item.member?.displayName,
    customer: item.customer?.name,
    ticket: item.ticket && (item.ticket.number ?? t('work:csv.pending')),
    description: item.isUnconfirmed ? `${text} (${t('work:item.unconfirmed')})` : text,
    billable: item.kind === 'time' ? t(item.billable ? 'work:csv.yes' : 'work:csv.no') : null,
  };
}

function formatTimes(item, timeZone) {
  const { occurredAt, interval } = item;
  return {
    date: getLocalDay(occurredAt, timeZone),
    start: interval && getLocalMinute(interval.startMs, timeZone),
    end: interval && getLocalMinute(interval.endMs, timeZone),
    minutes: item.minutes,
    travelMinutes: item.travelMinutes,
    breakMinutes: item.breakMinutes || null,
    includedMinutes: item.includedMinutes || null,
    overlapMinutes: item.overlapMinutes || null,
  };
}

function formatDecimals(item, { decimalSeparator, currency, convertFromKm }) {
  const currencyDecimalCount = getCurrencyDecimalCount(currency);

  /** Without `decimalCount`, it writes the decimals that `value` has. */
  function formatDecimal(value, decimalCount) {
    if (value === null || value === undefined) return null;
    return new Big(value).toFixed(decimalCount, Big.roundHalfUp).replace('.', decimalSeparator);
  }

  function formatUnitPrice(unitPrice) {
    const hasFurtherDecimals = !new Big(unitPrice).round(currencyDecimalCount).eq(unitPrice);
    return formatDecimal(unitPrice, hasFurtherDecimals ? undefined : currencyDecimalCount);
  }

  return {
    rate: formatDecimal(item.contractRate, 2),
    amount: formatDecimal(item.total, currencyDecimalCount),
    distance: item.distanceKm > 0 ? formatDecimal(convertFromKm(item.distanceKm), 1) : null,
    quantity: formatDecimal(item.quantity),
    unitPrice: item.unitPrice && formatUnitPrice(item.unitPrice),
    mileageAmount: formatDecimal(item.mileageAmount, currencyDecimalCount),
    labourAmount: formatDecimal(item.labourAmount, currencyDecimalCount),
  };
}
