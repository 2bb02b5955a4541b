import { listTotalsWarnings } from '@waydesk/domain';

const TIME_COLUMNS = ['time', 'travel', 'overlap', 'total'];
const AMOUNT_COLUMNS = ['mileage', 'mileageAmount', 'costs', 'labour'];

/**
 * Turns the totals of a `WorkLogExport` into the texts that the page shows.
 * @param {ReturnType<import('../../work-log/exportFormat.js').createDeskFormatters>} formatters
 */
export function formatWorkLogSummary({ itemCount, totals, memberTotals }, formatters, t) {
  const { currency, formatConvertedDistance, formatDuration, formatMoney, formatNumber } = formatters;
  const formatAmount = (amount) => amount && formatMoney(amount, currency);

  /** Each key names a text of `work:totals`. A figure that does not apply is null. */
  function formatTotals(figures) {
    return {
      time: formatDuration(figures.minutes),
      billable: formatDuration(figures.billableMinutes),
      travel: formatDuration(figures.travelMinutes),
      overlap: figures.overlapMinutes > 0 ? `−${formatDuration(figures.overlapMinutes)}` : null,
      total: formatDuration(figures.totalMinutes),
      mileage: formatConvertedDistance(figures.distance),
      mileageAmount: formatAmount(figures.mileageAmount),
      costs: formatAmount(figures.costTotal),
      labour: formatAmount(figures.labourAmount),
    };
  }

  function buildTable(label, columns) {
    const headings = columns.map((column) => ({ text: t(`work:totals.${column}`), isNumber: true }));
    return { label, columns, headings: [t('exports.member'), ...headings] };
  }

  const rows = memberTotals.map((figures) => ({ name: figures.member.displayName, totals: formatTotals(figures) }));
  const teamRow = { name: t('work:wholeTeam'), totals: formatTotals(totals) };
  return {
    itemCount,
    rowCountText: t('exports.rowCount', { count: itemCount, countText: formatNumber(itemCount) }),
    totals: teamRow.totals,
    tables: [buildTable(t('exports.timeTable'), TIME_COLUMNS), buildTable(t('exports.amountTable'), AMOUNT_COLUMNS)],
    rows: rows.length > 1 ? [...rows, teamRow] : rows,
    warnings: listTotalsWarnings(totals, { ...formatters, t }),
  };
}
