import fc from 'fast-check';
import { getFieldRules, hasNulCharacter, listFieldErrors, RESOURCES } from '@waydesk/domain';
import { matchRequest } from '../../../dev/fakes/backend/apiDescription';
import { DESK } from '../../../dev/testing/recordFactories';
import { createDecimalSchema, createEmailSchema, createTextSchema } from './inputSchemas';

const PROPERTY_OPTIONS = { seed: 20270112, numRuns: 300 };
const RULES = RESOURCES.flatMap((resource) =>
  Object.entries(getFieldRules(resource)).map(([field, rule]) => ({ resource, field, rule })),
);
// Comments and signatures have no PATCH route. Their text rules have the same form as the others.
const EDITABLE_RULES = RULES.filter(({ resource }) => resource !== 'comments' && resource !== 'signatures');

function isAcceptedByApi(resource, values) {
  try {
    const body = { ...values, updatedAt: '2027-01-12T09:00:00.000Z' };
    matchRequest({ method: 'PATCH', url: `/desks/${DESK.id}/${resource}/${DESK.id}`, body });
  } catch (error) {
    if (error.code === 'validation_failed') return false;
    throw error;
  }
  return (
    !Object.values(values).some((value) => hasNulCharacter(String(value))) &&
    listFieldErrors(resource, values).length === 0
  );
}

function createSchema(rule) {
  if (rule.isEmail) return createEmailSchema(rule);
  return rule.type === 'text' ? createTextSchema(rule) : createDecimalSchema(rule);
}

function generateInput({ type, max, isEmail }) {
  if (isEmail) return fc.string({ unit: fc.constantFrom(...'aé’ <>"\0', '\ud83d', '@example.com'), maxLength: 5 });
  if (type !== 'text') return fc.string({ unit: fc.constantFrom(...'-0019.,'), maxLength: 12 });
  const fragment = fc.string({ unit: fc.constantFrom('a', ' ', '\n', '\0', '\u0007', '\ud83d', '🔥'), maxLength: 4 });
  const padding = fc.constantFrom('', '🔥'.repeat(max - 2));
  return fc.tuple(padding, fragment).map((parts) => parts.join(''));
}

it.each(EDITABLE_RULES)('a form accepts no $field of $resource that the API refuses', ({ resource, field, rule }) => {
  const schema = createSchema(rule);

  fc.assert(
    fc.property(generateInput(rule), (input) => {
      if (!schema.isValidSync(input)) return true;
      const value = schema.cast(input);
      return isAcceptedByApi(resource, { [field]: rule.type === 'number' ? Number(value) : value });
    }),
    PROPERTY_OPTIONS,
  );
});

it('counts two emoji as two characters', () => {
  expect(createTextSchema(getFieldRules('tickets').title).isValidSync('🔥🔥')).toBe(false);
});

it('accepts 200 emoji where 200 characters fit', () => {
  expect(createTextSchema(getFieldRules('tickets').title).isValidSync('🔥'.repeat(200))).toBe(true);
});

it('removes a pasted NUL', () => {
  expect(createTextSchema(getFieldRules('signatures').signerName).cast('Jordan\0 Ellis')).toBe('Jordan Ellis');
});

it('reads a unit price of -0 as 0', () => {
  expect(createDecimalSchema(getFieldRules('costs').unitPrice).cast('-0')).toBe('0');
});
