/** The texts that the summary on screen and the service report share. `t` translates the `signOff` namespace. */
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

  function formatTicketReference(ticketNumber) {
    return ticketNumber
      ? t('summary.ticket', { number: formatters.formatTicketNumber(ticketNumber) })
      : t('words.ticket');
  }

  return {
    formatAmount,
    formatCostCalculation,
    formatByline,
    formatTicketReference,
    formatDateTime: formatters.formatDateTime,
    formatDuration: formatters.formatDuration,
  };
}
