import { readFileSync } from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { load as parseYaml } from 'js-yaml';
import { getFieldGroup } from '@waydesk/domain';
import { SERVER_DIRECTORY } from '../server/directories.cjs';

export const API = parseYaml(readFileSync(path.join(SERVER_DIRECTORY, 'openapi.yaml'), 'utf8'));

const TEXT_UNITS = ['a', 'É', '7', ' ', '\n', '\t', "'", '"', '\\', '%', '<b>', '{{x}}', '$t(x)', '🔥', 'ع', '中'];
const INVISIBLE_UNITS = ['\u0301', '\u202e', '\u2028', '\u0007', '\ud83d'];

const DATE = fc.constantFrom('1900-01-01', '1969-12-31', '2024-02-29', '2026-03-08', '2038-01-19', '2999-12-31');
const TIME = fc.constantFrom('00:00:00', '02:30:00.5', '23:59:59.999999999');
const OFFSET = fc.constantFrom('Z', 'Z', 'Z', '+01:00', '+23:59', '-23:59');
const INSTANT = fc.tuple(DATE, TIME, OFFSET).map(([date, time, offset]) => `${date}T${time}${offset}`);

const BAD_INSTANT = fc.constantFrom(
  '2027-01-01T24:59:00+01:00',
  '2027-01-01T23:60:00+00:01',
  '2026-12-31T23:59:60Z',
  '2027-01-01T10:00:00+24:00',
  '2027-02-29T10:00:00Z',
  '1900-01-01T00:00:00+01:00',
);
const BAD_VALUE = fc.constantFrom(null, true, -1, 0.5, 1e308, '', '\0', '-0', 'nan', '2027-02-29', [], [null], {});

/**
 * A body with values at the bounds of `schema`. In one of three, one value at any depth is replaced by a bad one.
 * @param {{ resource?: string, knownValues: Record<string, unknown[]> }} context `knownValues` has, by field, those that
 *   no generator would find, such as ids
 */
export function buildBodyArbitrary(schema, context) {
  const body = buildArbitrary(schema, context);
  return fc.oneof({ weight: 2, arbitrary: body }, body.chain(replaceOneValue));
}

/** Any subset of an operation's query `parameters`. */
export function buildQueryArbitrary(parameters = []) {
  const fields = parameters
    .map(({ $ref }) => API.components.parameters[$ref.split('/').at(-1)])
    .map(({ name, schema }) => [name, buildArbitrary(schema)]);
  return fc.record(Object.fromEntries(fields), { requiredKeys: [] });
}

function replaceOneValue(value) {
  const keys = value && typeof value === 'object' ? Object.keys(value) : [];
  if (keys.length === 0) return /^\d{4}-.*T/.test(value) ? fc.oneof(BAD_INSTANT, BAD_VALUE) : BAD_VALUE;
  return fc
    .constantFrom(...keys)
    .chain((key) =>
      replaceOneValue(value[key]).map((child) => Object.assign(structuredClone(value), { [key]: child })),
    );
}

function resolveSchema(schema) {
  if (schema.$ref) return resolveSchema(API.components.schemas[schema.$ref.split('/').at(-1)]);
  return schema.anyOf ? resolveSchema(schema.anyOf[0]) : schema;
}

function buildArbitrary(reference, context) {
  const schema = resolveSchema(reference);
  const arbitrary = buildNonNullArbitrary(schema, context);
  return schema.nullable ? fc.option(arbitrary) : arbitrary;
}

function buildNonNullArbitrary(schema, context) {
  if (schema.enum) return fc.constantFrom(...schema.enum);
  switch (schema.type) {
    case 'object':
      return buildObjectArbitrary(schema, context);
    case 'array':
      return fc.uniqueArray(buildArbitrary(schema.items, context), { minLength: schema.minItems, maxLength: 2 });
    case 'boolean':
      return fc.boolean();
    case 'integer':
    case 'number':
      return buildNumberArbitrary(schema);
    default:
      return buildStringArbitrary(schema);
  }
}

/** It has the required fields, the known ones, and up to three others with the rest of their field groups. */
function buildObjectArbitrary({ properties: { baseValues, ...properties }, required = [] }, context) {
  const { resource, knownValues } = context;
  function buildRecordArbitrary(fields) {
    const buildField = (field) =>
      knownValues[field] ? fc.constantFrom(...knownValues[field]) : buildArbitrary(properties[field], context);
    return fc.record(Object.fromEntries(fields.map((field) => [field, buildField(field)])), { noNullPrototype: true });
  }

  const allFields = Object.keys(properties);
  return fc.subarray(allFields, { maxLength: Math.min(3, allFields.length) }).chain((chosenFields) => {
    const groupFields = chosenFields.flatMap((field) => (resource ? getFieldGroup(resource, field) : field));
    const fields = allFields.filter((field) => [...required, ...groupFields].includes(field) || field in knownValues);
    const seenValues = baseValues ? fc.option(buildRecordArbitrary(chosenFields)) : fc.constant(null);
    return fc
      .tuple(buildRecordArbitrary(fields), seenValues)
      .map(([body, values]) => ({ ...body, ...(values && { baseValues: values }) }));
  });
}

function buildNumberArbitrary({ type, minimum = -1e308, maximum = 1e308 }) {
  const fractions = type === 'number' ? [5e-324, 0.05, maximum - 0.001] : [];
  return fc.constantFrom(minimum, minimum + 1, maximum, ...fractions);
}

function buildStringArbitrary({ format, pattern, minLength = 0, maxLength = 20 }) {
  if (format === 'date-time') return INSTANT;
  if (format === 'date') return DATE;
  // fast-check cannot generate from a lookahead.
  if (pattern?.startsWith('^')) return fc.stringMatching(new RegExp(pattern.replace(/\(\?=.*?\)/, '')));

  const text = fc.string({ unit: fc.constantFrom(...TEXT_UNITS, ...INVISIBLE_UNITS), minLength, maxLength: 12 });
  const longestText = fc.constantFrom('W', '🔥').map((character) => character.repeat(maxLength));
  return fc.oneof({ weight: 5, arbitrary: text }, longestText);
}

/** `bytes` as they are, cut short, or with one byte changed. */
export function buildFileArbitrary(bytes) {
  const index = fc.nat(bytes.length - 1);
  return fc.oneof(
    fc.constant(bytes),
    index.map((length) => bytes.subarray(0, length)),
    fc.tuple(index, fc.nat(255)).map(([byteIndex, value]) => Buffer.from(bytes).fill(value, byteIndex, byteIndex + 1)),
  );
}
