const MAX_TEXT_LENGTH = 120;

/**
 * @typedef {object} Report
 * @property {object} summary counts of rows and of added records
 * @property {object[]} rows each `RowResult`, with the main `values` of its entry in place of the entry
 */

/**
 * @param {import('./runImport.js').RowResult[]} results
 * @returns {Report}
 */
export function buildReport(kind, results) {
  const addedResources = results.flatMap((result) => result.addedResources);
  const countAdded = (resource) => addedResources.filter((added) => added === resource).length;
  const countRows = (status) => results.filter((result) => result.status === status).length;
  return {
    summary: {
      rowCount: results.length,
      newCount: countRows('new'),
      siteCount: countAdded('sites'),
      contactCount: countAdded('contacts'),
      existingCount: countRows('existing'),
      repeatedCount: countRows('repeated'),
      skippedCount: countRows('skipped'),
      problemCount: results.filter(hasProblems).length,
    },
    rows: results.map(({ entry, problems, ...result }) => ({
      ...result,
      values: kind.getMainValues(entry),
      problems: problems.map((problem) => ({ ...problem, value: problem.value && shortenText(problem.value) })),
    })),
  };
}

export function hasProblems({ problems }) {
  return problems.length > 0;
}

export function shortenText(text, maxLength = MAX_TEXT_LENGTH) {
  return text.length > maxLength ? `${text.slice(0, maxLength).toWellFormed()}…` : text;
}
