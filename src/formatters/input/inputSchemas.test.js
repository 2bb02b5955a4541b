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

describe('a number typed with its unit', () => {
  const milesLimits = { ...LIMITS.mileageKm, unit: 'mi' };

  it.each([
    '$12.50',
    '12,50\u00a0€',
    'US$ 12.50',
    '$U 12,5',
    'UYU 12.50',
    '12.50 usd',
    '$12.50 CAD',
    '12.5 dollars.',
    '＄１２．５',
  ])('casts the price %j to 12.5', (text) => {
    expect(createDecimalSchema(LIMITS.unitPrice).validateSync(text)).toBe('12.5');
  });

  it.each([
    ['$85/h', LIMITS.hourlyRate, '85'],
    ['$ 1 200.-', LIMITS.unitPrice, '1200'],
    ['3x', LIMITS.quantity, '3'],
    ['3 pcs', LIMITS.quantity, '3'],
    ['10 hours', LIMITS.includedHours, '10'],
    ['12,3 km', LIMITS.mileageKm, '12.3'],
    ['7.6 miles', milesLimits, '7.6'],
  ])('casts %j', (text, limits, expectedDecimal) => {
    expect(createDecimalSchema(limits).validateSync(text)).toBe(expectedDecimal);
  });

  it.each([
    ['50¢', LIMITS.unitPrice, 'Enter just the number, such as 12'],
    ['$1.5k', LIMITS.unitPrice, 'Enter just the number, such as 12'],
    ['12 MIL', LIMITS.unitPrice, 'Enter just the number, such as 12'],
    ['12$50', LIMITS.unitPrice, 'Enter just the number, such as 12'],
    ['$', LIMITS.unitPrice, 'Enter just the number, such as 12'],
    ['$-5', LIMITS.unitPrice, 'Enter 0 or more'],
    ['$1,200', LIMITS.unitPrice, 'This could mean two numbers. Type 1200 or 1.200'],
    ['$5', LIMITS.quantity, 'Enter just the number, such as 12'],
    ['30 MIN', LIMITS.includedHours, 'Enter just the number, such as 12'],
    ['12 mi', LIMITS.mileageKm, 'Enter the distance in kilometres, not miles'],
    ['12 km', milesLimits, 'Enter the distance in miles, not kilometres'],
  ])('refuses %j', (text, limits, expectedText) => {
    expect(getErrorText(createDecimalSchema(limits), text)).toBe(expectedText);
  });
});

it('casts an address copied from a mail program to the bare address', () => {
  expect(createEmailSchema(LIMITS.email).validateSync('Jo <O’Brien@Müller.example>')).toBe("o'brien@müller.example");
});

it.each([
  ['a@b', 'Enter a valid email address'],
  ['ana perez@example.com', 'An email address has no spaces. Enter only the address'],
  ['ana@example.com, sam@example.com', 'Enter just one email address'],
])('says what is wrong with the email address %j', (text, expectedText) => {
  expect(getErrorText(createEmailSchema(LIMITS.email), text)).toBe(expectedText);
});

it('casts an email address to trimmed lower case', () => {
  expect(createEmailSchema(LIMITS.email).validateSync(' Sam@Example.com ')).toBe('sam@example.com');
});
