import { buildPriceRows, suggestPriceItems } from './priceSuggestions';
import { createSearchQuery } from './search';

function suggest(descriptions, text) {
  const rows = buildPriceRows(descriptions.map((description) => ({ description })));
  const { priceItems, omittedCount } = suggestPriceItems(rows, createSearchQuery(text));
  return { descriptions: priceItems.map(({ description }) => description), omittedCount };
}

it('ranks a leading match first, then a word, then part of a word', () => {
  const { descriptions } = suggest(['Airfan kit', 'Condenser fan', 'Filter', 'Fan belt'], 'fan');

  expect(descriptions).toEqual(['Fan belt', 'Condenser fan', 'Airfan kit']);
});

it.each(['TONER negro', 'negro tón', 'cf 258'])('finds an item by "%s"', (text) => {
  expect(suggest(['Tóner negro CF-258', 'Tóner cian'], text).descriptions).toEqual(['Tóner negro CF-258']);
});

it('suggests four of 5,000 matches, and counts the rest', () => {
  const descriptions = Array.from({ length: 5000 }, (_, index) => `Cable ${String(5000 - index).padStart(4, '0')}`);

  expect(suggest(descriptions, 'cable')).toEqual({
    descriptions: ['Cable 0001', 'Cable 0002', 'Cable 0003', 'Cable 0004'],
    omittedCount: 4996,
  });
});

it('suggests a short price list before anything is typed', () => {
  expect(suggest(['Toner', 'filter'], '').descriptions).toEqual(['filter', 'Toner']);
});

it('suggests nothing from a longer price list before anything is typed', () => {
  expect(suggest(['A', 'B', 'C', 'D', 'E'], '')).toEqual({ descriptions: [], omittedCount: 0 });
});
