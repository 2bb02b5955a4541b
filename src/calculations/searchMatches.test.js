import fc from 'fast-check';
import { createSearchQuery } from './search';
import { buildExcerpt, findMatchingDetails, splitByMatches } from './searchMatches';

describe('splitByMatches', () => {
  it.each([
    ['obrien', 'Mr O’Brien, Jr.', 'Mr [O’Brien], Jr.'],
    ['5 strasse', 'Große Hauptstraße 5', 'Große Haupt[straße] [5]'],
    ['jose', '🔥 Jose\u0301 Ruiz', '🔥 [Jose\u0301] Ruiz'],
    ['29161234', 'Tel. (2916) 1234.', 'Tel. ([2916) 1234].'],
    ['print inter', 'Printer', '[Print][er]'],
    ['scanner', 'Printer', 'Printer'],
  ])('marks %j in %j', (searchText, text, expectedText) => {
    const segments = splitByMatches(text, createSearchQuery(searchText));

    expect(segments.map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text)).join('')).toBe(
      expectedText,
    );
  });

  it('never changes the text', () => {
    const texts = fc.string({ unit: fc.constantFrom(...'asßİ1 -’(\\\n\u0301🔥ﬁ'), maxLength: 12 });
    const property = fc.property(texts, texts, (text, searchText) => {
      const segments = splitByMatches(text, createSearchQuery(searchText));
      expect(segments.map((segment) => segment.text).join('')).toBe(text);
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('buildExcerpt', () => {
  it('starts a few whole words before the match, on one line', () => {
    const text = 'Reception cannot print since Friday.\nThe serial is 4X7-991.';

    expect(buildExcerpt(text, createSearchQuery('4x7991'))).toBe('…serial is 4X7-991.');
  });

  it('ends a long text after a whole word', () => {
    expect(buildExcerpt('toner '.repeat(100), createSearchQuery('toner'))).toBe(`${'toner '.repeat(11)}toner…`);
  });
});

describe('findMatchingDetails', () => {
  const details = [{ text: 'Ana Silva' }, { text: 'Ana Ruiz' }, { text: 'Harbor gate' }];

  it.each([
    ['harbor', []],
    ['harbor ana ruiz', ['Ana Ruiz']],
    ['silva gate', ['Ana Silva', 'Harbor gate']],
  ])('for %j returns what the shown texts do not explain', (searchText, expectedTexts) => {
    const matchingDetails = findMatchingDetails(details, ['Harbor Dental', undefined], createSearchQuery(searchText));

    expect(matchingDetails.map(({ text }) => text)).toEqual(expectedTexts);
  });
});
