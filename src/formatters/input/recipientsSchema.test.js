import { createRecipientsSchema } from './recipientsSchema';

const FIVE_RECIPIENTS = [...'abcde'].map((name) => `${name}@example.com`);

function findErrorKey(values, isRequired = true) {
  try {
    createRecipientsSchema({ isRequired }).validateSync(values, { abortEarly: false });
    return null;
  } catch (error) {
    return error.errors[0].key;
  }
}

it.each([
  ['nobody', [], ' ', 'reportMail:sheet.required'],
  ['a sixth address', FIVE_RECIPIENTS, 'f@example.com', 'reportMail:sheet.limit'],
  ['one of five typed again', FIVE_RECIPIENTS, 'A@example.com', null],
  ['an address without a domain', [], 'ana@', 'validation.email'],
  ['two addresses in the field', [], 'a@example.com, b@example.com', 'input:email.severalAddresses'],
])('checks %s', (_description, recipients, email, expectedKey) => {
  expect(findErrorKey({ recipients, email })).toBe(expectedKey);
});

it('accepts nobody where the mail is optional', () => {
  expect(findErrorKey({ recipients: [], email: '' }, false)).toBeNull();
});
