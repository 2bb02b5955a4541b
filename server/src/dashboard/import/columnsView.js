import { shortenText } from '../../imports/report.js';
import { readFields } from '../common/forms.js';

const MAX_SAMPLE_LENGTH = 40;
// Exports have dozens of columns that are of no use here. Beyond this count, those are folded away.
const MAX_UNFOLDED_COUNT = 12;

/** The preview's choice of a field for each column that has a value. */
export function buildColumnsView({ table, fields }, t) {
  const columns = table.headers.flatMap((header, index) => {
    const sample = table.rows.find(({ cells }) => (cells[index] ?? '') !== '')?.cells[index];
    if (sample === undefined) return [];
    return {
      name: getControlName(index),
      label: shortenText(header) || t('import.columns.untitled', { number: index + 1 }),
      sample: shortenText(String(sample), MAX_SAMPLE_LENGTH),
      field: fields[index],
    };
  });
  const isFolded = ({ field }) => !field && columns.length > MAX_UNFOLDED_COUNT && fields.some(Boolean);
  return { columns: columns.filter((column) => !isFolded(column)), foldedColumns: columns.filter(isFolded) };
}

/** A column that the form leaves out keeps its field. */
export function readColumnFields(body, { kind, fields }) {
  const knownFields = Object.values(kind.fieldGroups).flat();
  const values = readFields(body, [...fields.keys()].map(getControlName));
  return fields.map((field, index) => {
    const value = values[getControlName(index)];
    if (value === 'ignored') return null;
    return knownFields.includes(value) ? value : field;
  });
}

function getControlName(index) {
  return `column${index + 1}`;
}
