import { object } from 'yup';
import { createI18n } from '@i18n/createI18n';
import { LIMITS } from '@waydesk/domain';
import { createDecimalSchema, createEmailSchema, createTextSchema } from './inputSchemas';

const { t } = createI18n('en');

function getErrorText(schema, value) {
  try {
    object({ value: schema }).validateSync({ value }, { context: { decimalSeparator: '.' } });
    return null;
  } catch ({ message }) {
    return t(message.key, message.values);
  }
}

describe('createDecimalSchema', () => {
  it('casts a decimal comma to a decimal string', () => {
    expect(createDecimalSchema(LIMITS.quantity).validateSync('1,5')).toBe('1.5');
  });

  it('casts empty optional input to null', () => {
    expect(createDecimalSchema({ isRequired: false }).validateSync(' ')).toBeNull();
  });

  it('refuses invalid optional input instead of dropping it', () => {
    expect(getErrorText(createDecimalSchema({ isRequired: false }), 'ten')).toBe('Enter just the number, such as 12');
  });

  it.each([
    ['', 'This field is required'],
    ['1,234', 'This could mean two numbers. Type 1234 or 1.234'],
    ['0', 'Enter more than 0'],
    ['1.2345', 'Use at most 3 decimals'],
    ['1000000', 'Enter 999999.999 or less'],
  ])('refuses the quantity "%s" with "%s"', (text, expectedMessage) => {
    expect(getErrorText(createDecimalSchema(LIMITS.quantity), text)).toBe(expectedMessage);
  });

  it('refuses a fraction when the limit has no decimals', () => {
    expect(getErrorText(createDecimalSchema(LIMITS.timeEntryMinutes), '1.5')).toBe('Enter a whole number');
  });

  it('refuses a negative unit price', () => {
    expect(getErrorText(createDecimalSchema(LIMITS.unitPrice), '-1')).toBe('Enter 0 or more');
  });
});

describe('createTextSchema', () => {
  it('treats whitespace as empty', () => {
    expect(getErrorText(createTextSchema(LIMITS.ticketTitle), '   ')).toBe('This field is required');
  });

  it('names the minimum length', () => {
    expect(getErrorText(createTextSchema(LIMITS.ticketTitle), 'ab')).toBe('Use at least 3 characters');
  });

  it('accepts empty text when the limit has no minimum', () => {
    expect(getErrorText(createTextSchema(LIMITS.notes), '')).toBeNull();
  });
});

it('casts an email address to trimmed lower case', () => {
  expect(createEmailSchema(LIMITS.email).validateSync(' Sam@Example.com ')).toBe('sam@example.com');
});
