import { listTotalsWarnings } from '@waydesk/domain';

const NO_AMOUNT = '—';

/**
 * Turns the totals of a `WorkLogExport` into the texts that the page shows.
 * @param {ReturnType<import('../../work-log/exportFormat.js').createDeskFormatters>} formatters
 */
export function formatWorkLogSummary({ itemCount, totals, memberTotals }, formatters, t) {
  const { currency, formatConvertedDistance, formatDuration, formatMoney, formatNumber } = formatters;
  const formatAmount = (amount) => (amount === null ? NO_AMOUNT : formatMoney(amount, currency));

  /** Each key names a text of `work:totals`. */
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

  return {
    itemCount,
    rowCountText: t('exports.rowCount', { count: itemCount, countText: formatNumber(itemCount) }),
    totals: formatTotals(totals),
    members: memberTotals.map((figures) => ({ name: figures.member.displayName, totals: formatTotals(figures) })),
    warnings: listTotalsWarnings(totals, { ...formatters, t }),
  };
}
