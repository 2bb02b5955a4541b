/** The desk's country decides how numbers and dates are written: Spanish has 12,50 in Uruguay and 12.50 in Mexico. */
export function getDeskLocale(language, { countryCode }) {
  return countryCode ? `${language}-${countryCode}` : language;
}
