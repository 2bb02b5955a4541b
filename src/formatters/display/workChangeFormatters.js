import { hasSameStart } from '@calculations/workChanges';

/**
 * A difference from a signed summary, as it is shown. An added line has no `signedText`, a removed one no `currentText`.
 * @typedef {{ label: string, detail?: string, signedText?: string, currentText?: string }} WorkChangeLine
 */

/** `t` translates the `signOff` namespace, and `currency` is the signed summary's. */
export function createWorkChangeFormatters({ t, formatters, currency }) {
  const { formatDateTime, formatDuration } = formatters;
  const formatAmount = (amount) => formatters.formatMoney(amount, currency);
  const formatCostCalculation = (cost) => formatters.formatCostCalculation(cost, currency);

  function formatDetail(detail, signedDetail) {
    return signedDetail ? `${detail} · ${t('changes.was', { value: signedDetail })}` : detail;
  }

  function formatTimeChange({ signed, current }) {
    const { memberName, start } = current ?? signed;
    const byline = `${memberName || t('words.formerMember')} · ${formatDateTime(start)}`;
    const isMoved = signed && current && !hasSameStart(signed, current);
    return {
      label: t('summary.time'),
      detail: formatDetail(byline, isMoved && formatDateTime(signed.start)),
      signedText: signed && formatDuration(signed.minutes),
      currentText: current && formatDuration(current.minutes),
    };
  }

  function formatCostChange({ signed, current }) {
    const cost = current ?? signed;
    return {
      label: cost.description,
      detail: formatDetail(formatCostCalculation(cost), signed && current && formatCostCalculation(signed)),
      signedText: signed && formatAmount(signed.total),
      currentText: current && formatAmount(current.total),
    };
  }

  function formatTaskChange({ signed, current }) {
    const doneText = t('changes.done');
    return { label: (current ?? signed).text, signedText: signed && doneText, currentText: current && doneText };
  }

  /**
   * @param {import('@calculations/workChanges').WorkChange} change
   * @returns {WorkChangeLine}
   */
  function formatWorkChange(change) {
    return { time: formatTimeChange, cost: formatCostChange, task: formatTaskChange }[change.kind](change);
  }

  /** @returns {WorkChangeLine[]} the totals that `changes` affect */
  function formatTotalChanges(changes, signedSummary, currentSummary) {
    function buildLine(kind, labelKey, formatTotal) {
      if (!changes.some((change) => change.kind === kind)) return null;
      return { label: t(labelKey), signedText: formatTotal(signedSummary), currentText: formatTotal(currentSummary) };
    }

    return [
      buildLine('time', 'summary.totalTime', ({ totalMinutes }) => formatDuration(totalMinutes)),
      buildLine('cost', 'summary.totalCosts', ({ costTotal }) => formatAmount(costTotal)),
    ].filter(Boolean);
  }

  return { formatWorkChange, formatTotalChanges };
}
