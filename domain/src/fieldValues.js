import { RESOURCE_DEFINITIONS } from './resources.js';

const DECIMAL_FIELDS = ['quantity', 'unitPrice', 'hourlyRate'];
const INSTANT_FIELDS = [
  'start',
  'firstStart',
  'plannedStart',
  'plannedEnd',
  'travelStartedAt',
  'arrivedAt',
  'completedAt',
  'stoppedAt',
  'doneAt',
];

// These describe another field of their group, so two values that differ only in them are equal.
const METADATA_FIELDS = ['doneAt', 'mileageSource'];

/** `gps_incomplete` is the total of a track with gaps, until someone confirms or replaces it. */
export function hasGpsMileage({ mileageSource }) {
  return mileageSource === 'gps' || mileageSource === 'gps_incomplete';
}

/** @returns {string[]} the fields that are sent and merged together with `field`, itself included */
export function getFieldGroup(resource, field) {
  return RESOURCE_DEFINITIONS[resource].mergeGroups?.find((group) => group.includes(field)) ?? [field];
}

/** @returns {object[]} `values`, split into one object per field group */
export function splitIntoGroups(resource, values) {
  const firstFields = new Set(Object.keys(values).map((field) => getFieldGroup(resource, field)[0]));
  return [...firstFields].map((field) => pickFields(values, getFieldGroup(resource, field)));
}

/** @returns {object} the entries of `values` that `fields` names */
export function pickFields(values, fields) {
  return Object.fromEntries(fields.filter((field) => field in values).map((field) => [field, values[field]]));
}

export function omitFields(values, fields) {
  return Object.fromEntries(Object.entries(values).filter(([field]) => !fields.includes(field)));
}

/** "12.5" equals "12.50", and an instant equals itself in another UTC offset. */
function isSameValue(field, first = null, second = null) {
  // A time entry that release 1.0 cached has no breakMinutes.
  if (field === 'breakMinutes') return (first ?? 0) === (second ?? 0);
  if (first === null || second === null) return first === second;
  if (DECIMAL_FIELDS.includes(field)) return Number(first) === Number(second);
  if (INSTANT_FIELDS.includes(field)) return Date.parse(first) === Date.parse(second);
  return first === second;
}

/** @returns {string[]} the fields of `values` that have another value in `record`, without metadata fields */
export function listDifferingFields(values, record) {
  return Object.keys(values).filter(
    (field) => !METADATA_FIELDS.includes(field) && !isSameValue(field, values[field], record[field]),
  );
}

export function hasChangedField(record, changes, field) {
  return changes[field] !== undefined && !isSameValue(field, changes[field], record[field]);
}

export function hasChangedFields(record, changes) {
  return Object.keys(changes).some((field) => hasChangedField(record, changes, field));
}
