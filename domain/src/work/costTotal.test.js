import { calculateCostTotal, roundCostTotal, sumCostTotals } from './costTotal.js';

it('keeps 2 decimals in a stored total', () => {
  expect(calculateCostTotal({ quantity: '2.5', unitPrice: '1999' })).toBe('4997.50');
});

it.each([
  ['4997.50', 'CLP', '4998.00'],
  ['4997.49', 'JPY', '4997.00'],
  ['4997.50', 'USD', '4997.50'],
  ['4997.55', 'KWD', '4997.55'],
  ['4997.55', 'ZZZ', '4997.55'],
])('bills a total of %s %s as %s', (total, currency, expectedAmount) => {
  expect(roundCostTotal(total, currency)).toBe(expectedAmount);
});

it('adds the rounded lines, and does not round their sum', () => {
  expect(sumCostTotals([{ total: '4997.50' }, { total: '4997.50' }], 'CLP')).toBe('9996.00');
});

it('adds the largest totals without losing a cent', () => {
  const total = calculateCostTotal({ quantity: '999999.999', unitPrice: '999999999.9999' });

  expect(sumCostTotals([{ total }, { total: '0.01' }], 'USD')).toBe('999999998999900.01');
});
