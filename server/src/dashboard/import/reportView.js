import { getCurrencyDecimalCount, LIMITS } from '@waydesk/domain';
import { hasProblems } from '../../imports/report.js';

const PAGE_ROW_COUNT = 100;
const STATUS_TONES = { new: 'green', existing: 'gray', repeated: 'gray', skipped: 'amber' };

/**
 * One page of a report, which starts with the rows to check.
 * @param {import('../../imports/report.js').Report} report
 */
export function buildReportView({ summary, rows }, pageText, { desk, language, t }) {
  const pageCount = Math.max(1, Math.ceil(rows.length / PAGE_ROW_COUNT));
  const pageNumber = Math.min(Math.max(1, Number.parseInt(pageText, 10) || 1), pageCount);
  const pageRows = [...rows.filter(hasProblems), ...rows.filter((row) => !hasProblems(row))].slice(
    (pageNumber - 1) * PAGE_ROW_COUNT,
    pageNumber * PAGE_ROW_COUNT,
  );
  return {
    summary,
    pageNumber,
    pageCount,
    rows: pageRows.map((row) => ({ ...row, chips: listChips(row, t), messages: describeProblems(row, t) })),
    formatCount: new Intl.NumberFormat(language).format,
    formatPrice: new Intl.NumberFormat(language, {
      style: 'currency',
      currency: desk.currency,
      minimumFractionDigits: getCurrencyDecimalCount(desk.currency),
      maximumFractionDigits: LIMITS.unitPrice.decimals,
    }).format,
  };
}

export function describeProblems({ problems }, t) {
  return problems.map(({ code, field, ...values }) =>
    t(`import.problems.${code}`, { ...values, field: field && t(`import.fields.${field}`) }),
  );
}

function listChips({ status, addedResources }, t) {
  const statusChips = status === 'extended' ? [] : [{ text: t(`import.status.${status}`), tone: STATUS_TONES[status] }];
  // A new customer's contacts go without saying.
  const additionChips = (status === 'extended' ? ['sites', 'contacts'] : ['sites'])
    .map((resource) => ({ resource, count: addedResources.filter((added) => added === resource).length }))
    .filter(({ count }) => count > 0)
    .map(({ resource, count }) => ({ text: t(`import.added.${resource}`, { count }), tone: 'blue' }));
  return [...statusChips, ...additionChips];
}
