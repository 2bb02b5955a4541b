import { mixed, object } from 'yup';
import { CONTRACT_DATE_FIELDS, getFieldRules, removeControlCharacters } from '@waydesk/domain';
import { contractSchema } from './customerSchemas';
import { createDecimalSchema, createEmailSchema, createRequiredSchema, createTextSchema } from './inputSchemas';
import { plannedEndSchema } from './plannedEndSchema';

const NULLABLE_FIELDS = ['phone', 'email', 'includedHours', 'returnMileageKm'];
const INSTANT_FIELDS = ['start', 'plannedStart', 'plannedEnd'];

/** @returns {'text'|'decimal'|'number'|'date'|'instant'|'member'|'customer'} */
export function getInputType(resource, field) {
  if (CONTRACT_DATE_FIELDS.includes(field)) return 'date';
  if (INSTANT_FIELDS.includes(field)) return 'instant';
  return getFieldRules(resource)[field]?.type ?? (field === 'customerId' ? 'customer' : 'member');
}

/** `startSchema` validates the start of a time entry, which takes the clocks. */
export function createCorrectionSchema(resource, fields, startSchema) {
  const getSchema = (field) => (field === 'start' ? startSchema : createFieldSchema(resource, field));
  return object(Object.fromEntries(fields.map((field) => [field, getSchema(field)])));
}

/** A member or customer that was refused has to be chosen anew. */
export function buildCorrectionInput(resource, fields, refusedValues, { formatDecimalInput }) {
  function buildInput(field) {
    const type = getInputType(resource, field);
    const value = refusedValues[field];
    if (type === 'text') return removeControlCharacters(value ?? '');
    if (type === 'decimal' || type === 'number') return formatDecimalInput(value);
    return type === 'date' || type === 'instant' ? value : null;
  }
  return Object.fromEntries(fields.map((field) => [field, buildInput(field)]));
}

/** Converts the values that the schema has cast to those of the API. */
export function convertCorrection(resource, values) {
  function convertValue(field, value) {
    if (value === null || (value === '' && NULLABLE_FIELDS.includes(field))) return null;
    return getInputType(resource, field) === 'number' ? Number(value) : value;
  }
  return Object.fromEntries(Object.entries(values).map(([field, value]) => [field, convertValue(field, value)]));
}

function createFieldSchema(resource, field) {
  const rule = getFieldRules(resource)[field];
  if (CONTRACT_DATE_FIELDS.includes(field)) return contractSchema.fields[field];
  if (field === 'plannedEnd') return plannedEndSchema;
  if (!rule) return field === 'assigneeId' ? mixed().nullable() : createRequiredSchema();
  if (rule.isEmail) return createEmailSchema(rule);
  if (rule.type === 'text') return createTextSchema(rule);
  return createDecimalSchema({ ...rule, isRequired: !NULLABLE_FIELDS.includes(field) });
}
