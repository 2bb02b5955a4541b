import { parseSignInCode } from './signInCodeInput';

it.each([
  ['', ''],
  ['04', '04'],
  ['048291', '048291'],
  [' 048 291\n', '048291'],
  ['048\u00a0291', '048291'],
  ['048-291', '048291'],
  ['0 4 8 2 9 1', '048291'],
  ['Your code is 048291. It works for 10 minutes.', '048291'],
  ['12 Jan 2027, 09:41: 048291 is your Waydesk code', '048291'],
  ['０４８２９１', '048291'],
  ['٠٤٨٢٩١', '048291'],
  ['09:41 Your code: 048–\u200b291', '048291'],
  ['0482 9153 7720 6184 3365', '04829153772061843365'],
  ['09:41 0482 9153 7720\n6184 3365 is your Waydesk sign-in code', '04829153772061843365'],
])('reads %j as %j', (text, expectedCode) => {
  expect(parseSignInCode(text)).toBe(expectedCode);
});

it('appends a typed digit', () => {
  expect(parseSignInCode('048291', '04829')).toBe('048291');
});

it('replaces typed digits with a pasted code', () => {
  expect(parseSignInCode('777048291', '777')).toBe('048291');
});

it('refuses a longer number, whose first 6 digits would use up an attempt', () => {
  expect(parseSignInCode('0482915')).toBeNull();
});

it('appends the seventh digit of a long code', () => {
  expect(parseSignInCode('0482915', '048291', 20)).toBe('0482915');
});

it('replaces typed digits with a pasted long code', () => {
  expect(parseSignInCode('040482 9153 7720 6184 3365', '04', 20)).toBe('04829153772061843365');
});

it('appends six dictated digits to a long code', () => {
  expect(parseSignInCode('04829153772061843365', '04829153772061', 20)).toBe('04829153772061843365');
});
