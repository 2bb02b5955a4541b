import { expect, it } from 'vitest';
import { parseInviteeList } from '../../src/dashboard/team/inviteeList.js';

it.each([
  ['one a line', 'Ana Ruiz, ana@example.com\r\n\r\nJon Mar, jon@example.com'],
  ['address first', 'ana@example.com, Ana Ruiz\njon@example.com (Jon Mar)'],
  ['spreadsheet cells', 'Ana\tRuiz\tANA@example.com\tTechnician\nJon\u00a0Mar\tjon@example.com\t'],
  ["a mail's recipients", '"Ana Ruiz" <ana@example.com>; Jon Mar <jon@example.com>;'],
  ['with a repeat', 'Ana Ruiz, ana@example.com\nJon Mar, jon@example.com\nAna@example.com'],
])('reads people given as %s', (description, text) => {
  expect(parseInviteeList(text)).toEqual({
    invitees: [
      { email: 'ana@example.com', displayName: 'Ana Ruiz' },
      { email: 'jon@example.com', displayName: 'Jon Mar' },
    ],
    problems: [],
  });
});

it('derives the names of bare addresses', () => {
  const { invitees } = parseInviteeList('ana.ruiz@example.com jon+work@example.com, élise@example.com');

  expect(invitees.map(({ displayName }) => displayName)).toEqual(['Ana Ruiz', 'Jon', 'Élise']);
});

it.each([
  ['Ana Ruiz', 'noAddress'],
  ['ana@example', 'invalid'],
  ['ana perez@example.com', 'space'],
  [`${'A'.repeat(101)}, ana@example.com`, 'longName'],
])('refuses %s as %s', (text, problem) => {
  expect(parseInviteeList(text)).toMatchObject({ invitees: [], problems: [{ problem }] });
});
