import { resolveLocale } from './resolveLocale';

const URUGUAYAN_SPANISH = { languageCode: 'es', regionCode: 'UY' };
const GERMAN = { languageCode: 'de', regionCode: 'DE' };

it('follows the device language by default', () => {
  expect(resolveLocale('system', [URUGUAYAN_SPANISH])).toEqual({ language: 'es', locale: 'es-UY' });
});

it('keeps the device region when the user selects another language', () => {
  expect(resolveLocale('en', [URUGUAYAN_SPANISH])).toEqual({ language: 'en', locale: 'en-UY' });
});

it('uses the first supported device language', () => {
  expect(resolveLocale('system', [GERMAN, URUGUAYAN_SPANISH]).language).toBe('es');
});

it('falls back to English when no device language is supported', () => {
  expect(resolveLocale('system', [GERMAN])).toEqual({ language: 'en', locale: 'en-DE' });
});
