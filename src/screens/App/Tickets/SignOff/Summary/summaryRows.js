/**
 * Flattens the texts of a summary into the rows of a virtualised list. A section's first row has `startsSection`, and
 * its last `endsSection`.
 * @param {ReturnType<import('@waydesk/domain').buildSummaryContent>} content
 */
export function buildSummaryRows(content) {
  const sections = [
    [{ type: 'letterhead', letterhead: content.letterhead }],
    [{ type: 'ticket', content }],
    buildLabelledRows(
      content.labels.workDone,
      content.tasks.map((text) => ({ type: 'task', text })),
    ),
    buildLabelledRows(
      content.labels.notes,
      content.notes.map((note, noteIndex) => ({ type: 'note', note, noteIndex })),
    ),
    buildTimeRows(content),
    buildCostRows(content),
  ];
  return sections.flatMap((rows, sectionIndex) =>
    rows.map((row, index) => ({
      ...row,
      id: `${sectionIndex}.${index}`,
      startsSection: index === 0,
      endsSection: index === rows.length - 1,
    })),
  );
}

function buildLabelledRows(label, rows) {
  return rows.length > 0 ? [{ type: 'label', text: label }, ...rows] : [];
}

function buildTimeRows({ labels, time }) {
  return [
    { type: 'total', label: labels.time, value: time.total },
    ...time.rows.map(({ person, start, duration }) => ({
      type: 'line',
      label: person,
      detail: start,
      value: duration,
    })),
  ];
}

function buildCostRows({ labels, costs }) {
  return [
    { type: 'total', label: labels.costs, value: costs.total },
    ...costs.rows.map(({ description, calculation, amount }) => ({
      type: 'line',
      label: description,
      detail: calculation,
      value: amount,
    })),
    { type: 'footnote', text: costs.notice },
  ];
}
