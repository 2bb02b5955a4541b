import { normalizeSearchText } from './searchText';

it('removes case and accents', () => {
  expect(normalizeSearchText('Catégorie ÑANDÚ')).toBe('categorie nandu');
});

it('trims and collapses whitespace', () => {
  expect(normalizeSearchText('  Harbor \n Dental ')).toBe('harbor dental');
});
