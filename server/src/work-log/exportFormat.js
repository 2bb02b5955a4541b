import { createFigureFormatters, resolveDistanceUnit } from '@waydesk/domain';
import { getDeskLocale } from '../desk-settings/locale.js';

/** The time zone of the days of a desk that has chosen none. */
export const DEFAULT_TIME_ZONE = 'UTC';

/** @param {string} [language] by default the desk's. Separators also depend on its country, as Excel's do. */
export function createDeskFormatters(deskSettings, language = deskSettings.language) {
  const { countryCode, currency, distanceUnit: deskUnit } = deskSettings;
  const locale = getDeskLocale(language, deskSettings);
  const distanceUnit = resolveDistanceUnit({ preference: 'automatic', deskUnit, regionCode: countryCode });
  return { ...createFigureFormatters({ locale, distanceUnit }), currency };
}
