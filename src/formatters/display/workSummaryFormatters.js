/** Formats single values of a summary in its own currency. `t` translates the `signOff` namespace. */
export function createWorkSummaryFormatters({ t, formatters }, { currency }) {
  function formatAmount(amount) {
    return formatters.formatMoney(amount, currency);
  }

  function formatCostCalculation(cost) {
    return formatters.formatCostCalculation(cost, currency);
  }

  function formatByline(memberName, instant) {
    return `${memberName || t('words.formerMember')} · ${formatters.formatDateTime(instant)}`;
  }

  return {
    formatAmount,
    formatCostCalculation,
    formatByline,
    formatDateTime: formatters.formatDateTime,
    formatDuration: formatters.formatDuration,
  };
}
