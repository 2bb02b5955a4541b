import { formatCsv, unescapeCsvCell } from './csvText.js';

describe.each([
  ['=1+1', "'=1+1"],
  ['+598 2916 1234', "'+598 2916 1234"],
  ['@home\nlater', "'@home\nlater"],
  ['099123456', "'099123456"],
  ['598991234567', "'598991234567"],
  ["'=1+1", "''=1+1"],
])('the cell %j', (text, escapedText) => {
  it('is written with a leading apostrophe', () => {
    expect(formatCsv({ fields: ['A'], data: [[text]] }, '.')).toBe(`\uFEFFA\r\n"${escapedText}"`);
  });

  it('is read without it', () => {
    expect(unescapeCsvCell(escapedText)).toBe(text);
  });
});

it('keeps an apostrophe that is no escape', () => {
  expect(unescapeCsvCell("'t Hoekje")).toBe("'t Hoekje");
});

it('separates columns with semicolons where the decimal separator is a comma', () => {
  expect(formatCsv({ fields: ['A', 'B'], data: [['0,5', 0]] }, ',')).toBe('\uFEFFA;B\r\n0,5;0');
});
