import { isAmbiguousDecimal, parseDecimal } from './decimalInput.js';

describe('parseDecimal', () => {
  it.each([
    ['12.50', '12.5'],
    ['12,50', '12.5'],
    [' 3 ', '3'],
    [',5', '0.5'],
    ['5.', '5'],
    ['007', '7'],
    ['100', '100'],
    ['-2,5', '-2.5'],
    ['1 234,5', '1234.5'],
    ['1\u00a0234', '1234'],
    ['1,234.50', '1234.5'],
    ['1.234,50', '1234.5'],
    ['1,234,567', '1234567'],
    ['1’234.5', '1234.5'],
    ['１２．５', '12.5'],
    ['١٢٫٥', '12.5'],
    ['\u200e1\u202f234,5', '1234.5'],
    ['–2', '-2'],
  ])('reads "%s" as %s', (text, expectedDecimal) => {
    expect(parseDecimal(text)).toBe(expectedDecimal);
  });

  it.each(['', '.', '-', 'abc', '1e3', '1 5', '1,2,3', '1.234.5', '12,34.5', '1½'])('returns null for "%s"', (text) => {
    expect(parseDecimal(text)).toBeNull();
  });
});

describe('isAmbiguousDecimal', () => {
  it.each([
    ['1,234', '.', true],
    ['1.234', ',', true],
    ['1.234', '.', false],
    ['1,234', ',', false],
    ['0,125', '.', false],
    ['1,23', '.', false],
    ['1234,567', '.', false],
  ])('for "%s" with decimal separator "%s" returns %s', (text, decimalSeparator, expectedResult) => {
    expect(isAmbiguousDecimal(text, decimalSeparator)).toBe(expectedResult);
  });
});
