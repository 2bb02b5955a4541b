import { createDateFormatters } from './dateFormatters';
import { createNumberFormatters } from './numberFormatters';
import { createTextFormatters } from './textFormatters';

/**
 * Intl instances keep the time zone they were created in, so call this again when it changes.
 * @param {{t: Function, locale: string, uses24hourClock?: boolean, distanceUnit: 'km' | 'mi', clock: object}} options
 */
export function createFormatters(options) {
  return {
    locale: options.locale,
    ...createDateFormatters(options),
    ...createNumberFormatters(options),
    ...createTextFormatters(options),
  };
}
