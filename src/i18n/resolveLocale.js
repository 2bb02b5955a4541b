const SUPPORTED_LANGUAGES = ['en', 'es'];

/**
 * Returns the translation `language` and the formatting `locale`. The locale keeps the phone's
 * region, so number and date conventions stay while day and month names match the translations.
 */
export function resolveLocale(languagePreference, deviceLocales) {
  const candidates = [languagePreference, ...deviceLocales.map(({ languageCode }) => languageCode)];
  const language = candidates.find((candidate) => SUPPORTED_LANGUAGES.includes(candidate)) ?? 'en';
  const { regionCode } = deviceLocales[0];
  return { language, locale: regionCode ? `${language}-${regionCode}` : language };
}
