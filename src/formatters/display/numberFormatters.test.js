import { createNumberFormatters } from './numberFormatters';

const formatters = createNumberFormatters({ locale: 'en-US', distanceUnit: 'km' });

describe('formatCostTotal', () => {
  it.each([
    ['4997.50', 'CLP', 'CLP\u00a04,998'],
    ['4997.50', 'USD', '$4,997.50'],
    ['4.13', 'KWD', 'KWD\u00a04.130'],
    ['4.13', 'CLF', 'CLF\u00a04.1300'],
    ['4997.50', 'COP', 'COP\u00a04,997.50'],
    ['4997.50', 'ZZZ', 'ZZZ\u00a04,997.50'],
    ['999999998999900.00', 'USD', '$999,999,998,999,900.00'],
  ])("shows %s %s with the currency's decimals", (total, currency, expectedText) => {
    expect(formatters.formatCostTotal(total, currency)).toBe(expectedText);
  });
});

it("keeps a unit price's decimals in a currency that has none", () => {
  expect(formatters.formatCostCalculation({ quantity: '2.5', unitPrice: '1999.25' }, 'CLP')).toBe(
    '2.5 × CLP\u00a01,999.25',
  );
});

it('does not round an amount that was signed with more decimals than its currency has', () => {
  expect(formatters.formatMoney('4997.50', 'CLP')).toBe('CLP\u00a04,997.5');
});

it('formats the longest amount that a signed summary can hold', () => {
  expect(formatters.formatMoney('10000000000000000000', 'USD')).toBe('$10,000,000,000,000,000,000.00');
});

it('formats the duration of a visit from 1900 to 2999', () => {
  expect(formatters.formatDuration(578_016_001)).toBe('9,633,600 h 1 min');
});
