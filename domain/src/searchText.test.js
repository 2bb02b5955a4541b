import { getNameKey, normalizeSearchText } from './searchText.js';

it('removes case and accents', () => {
  expect(normalizeSearchText('Catégorie ÑANDÚ')).toBe('categorie nandu');
});

it('keeps punctuation, in its plain form', () => {
  expect(normalizeSearchText('O’Brien, Hauptstraße 1–23')).toBe("o'brien, hauptstrasse 1-23");
});

it('gives names that differ in punctuation and spaces one key', () => {
  expect(getNameKey('O’Brien & Co.')).toBe('obrienco');
});

it('trims and collapses whitespace', () => {
  expect(normalizeSearchText('  Harbor \n Dental ')).toBe('harbor dental');
});
