import Big from 'big.js';
import Papa from 'papaparse';
import { getLocalDay } from '../dayRange.js';
import { findContractInForce } from './contractTerm.js';
import { getCurrencyDecimalCount } from './currencyDecimals.js';
import { formatWorkItemText } from './workItemText.js';

/**
 * @typedef {object} CsvFormat
 * @property {Function} t
 * @property {'.'|','} decimalSeparator
 * @property {string} currency
 * @property {'km'|'mi'} distanceUnit
 * @property {(distanceKm: number) => number} convertFromKm
 */

// Without it, Excel reads the file in the system's legacy code page and garbles accents.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa's own pattern does not match a cell that has a line break.
const FORMULA_START = /^\s*[=+\-@]|^[\t\r]/;
// Two names of this length keep a file name under 255 bytes of UTF-8.
const MAX_FILE_NAME_PART_LENGTH = 24;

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
];

/**
 * Returns one row per time entry, cost or trip, oldest first.
 * @param {CsvFormat} format
 */
export function buildWorkLogCsv(workLog, format) {
  const { t, decimalSeparator, currency, distanceUnit } = format;
  const fields = COLUMNS.map((column) => t(`workLog:csv.${column}`, { currency, distanceUnit }));
  const rows = workLog.items.map((item) => buildRow(item, workLog, format)).reverse();
  const data = rows.map((row) => COLUMNS.map((column) => row[column]));
  // Where the decimal separator is a comma, Excel splits columns at semicolons.
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  return BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { delimiter, escapeFormulae: FORMULA_START });
}

export function buildWorkLogFileName({ filter, membersById, customersById }, { t }) {
  const memberName = filter.userId ? membersById.get(filter.userId)?.displayName : t('workLog:filters.wholeTeam');
  const names = [memberName, customersById.get(filter.customerId)?.name]
    .filter(Boolean)
    .map((name) => [...name].slice(0, MAX_FILE_NAME_PART_LENGTH).join('').trim());
  return `${[t('workLog:title'), ...names, filter.firstDay, filter.lastDay].join('_').replace(/\s+/g, '-')}.csv`;
}

function buildRow(item, { filter, membersById, customersById, contracts }, format) {
  const { t, decimalSeparator, currency, convertFromKm } = format;

  function formatDecimal(value, decimalCount) {
    return new Big(value).toFixed(decimalCount, Big.roundHalfUp).replace('.', decimalSeparator);
  }

  const day = getLocalDay(item.occurredAt, filter.timeZone);
  const text = formatWorkItemText(item, t);
  const contract = item.billable && findCustomerContract(contracts, item.customerId, day);
  return {
    date: day,
    member: membersById.get(item.userId)?.displayName,
    customer: customersById.get(item.customerId)?.name,
    ticket: item.ticket && (item.ticket.number ?? t('syncState.pending')),
    description: item.isUnconfirmed ? `${text} (${t('workLog:item.unconfirmed')})` : text,
    billable: item.kind === 'time' ? t(item.billable ? 'workLog:csv.yes' : 'workLog:csv.no') : null,
    minutes: item.minutes,
    rate: contract ? formatDecimal(contract.hourlyRate, 2) : null,
    amount: item.total && formatDecimal(item.total, getCurrencyDecimalCount(currency)),
    distance: item.distanceKm && formatDecimal(convertFromKm(item.distanceKm), 1),
  };
}

function findCustomerContract(contracts, customerId, day) {
  const customerContracts = contracts.filter((contract) => contract.customerId === customerId);
  return findContractInForce(customerContracts, day);
}
