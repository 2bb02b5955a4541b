import { getCountries } from 'libphonenumber-js';
import { DESK_LANGUAGES, DISTANCE_UNITS } from '@waydesk/domain';

/** The values of each setting that is chosen from a list. */
export const SETTING_CHOICES = {
  currency: Intl.supportedValuesOf('currency'),
  countryCode: getCountries(),
  timeZone: [...new Set(['UTC', ...Intl.supportedValuesOf('timeZone')])],
  language: DESK_LANGUAGES,
  distanceUnit: DISTANCE_UNITS,
};
