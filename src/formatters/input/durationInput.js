import { mixed } from 'yup';
import { LIMITS, normalizeTypedText } from '@waydesk/domain';
import { createMessage } from './inputSchemas';
import { replaceSpokenAmounts } from './spokenDuration';

const HOUR_UNIT = '(?:h|hrs?|hs|hours?|horas?)\\.?';
const MINUTE_UNIT = "(?:m|mins?|minutes?|minutos?|')\\.?";
const MINUTES_PATTERN = new RegExp(`^(\\d+) ?(?:${MINUTE_UNIT})?$`);
// Minutes above 59 are a typing error after hours, as in "1:75", but not in "0:90".
const CLOCK_PATTERN = new RegExp(`^(?:0*:(\\d{2,})|(\\d+):([0-5]\\d))(?::([0-5]\\d))? ?(?:${HOUR_UNIT})?$`);
const HOURS_AND_MINUTES_PATTERN = new RegExp(`^(\\d+) ?${HOUR_UNIT}(?:,? ?(?:and |y )?(\\d+) ?(?:${MINUTE_UNIT})?)?$`);
const DECIMAL_HOURS_PATTERN = new RegExp(`^(\\d*)[.,](\\d+) ?(?:${HOUR_UNIT})?$`);
// "1.30" is one hour and 30 minutes to some and 1.3 hours to others. Quarter and half hours are read as decimals.
const AMBIGUOUS_FRACTION_PATTERN = /^(?!00|25|50)[0-5]\d$/;

/**
 * Reads a typed duration, such as "45", "1h 30", "1:30:00", "1,5 h" or "half an hour".
 * A whole number without a unit is minutes.
 * @returns {{ minutes: number } | { error: object }} `error` is a message for the field
 */
export function parseDuration(text) {
  const input = replaceSpokenAmounts(normalizeTypedText(text).toLowerCase().replace(/\.$/, ''));
  if (input === '') return { error: createMessage('entries:time.durationRequired') };

  const minutesMatch = MINUTES_PATTERN.exec(input);
  if (minutesMatch) return { minutes: Number(minutesMatch[1]) };

  const clockMatch = CLOCK_PATTERN.exec(input);
  if (clockMatch) {
    const [, onlyMinutes, hours = 0, minutes = onlyMinutes, seconds = 0] = clockMatch;
    return { minutes: Math.round(Number(hours) * 60 + Number(minutes) + Number(seconds) / 60) };
  }

  const hoursMatch = HOURS_AND_MINUTES_PATTERN.exec(input);
  if (hoursMatch) return { minutes: Number(hoursMatch[1]) * 60 + Number(hoursMatch[2] ?? 0) };

  const decimalMatch = DECIMAL_HOURS_PATTERN.exec(input);
  if (!decimalMatch) return { error: createMessage('entries:time.durationInvalid') };

  const [, hours, fraction] = decimalMatch;
  const minutes = Math.round(Number(`${hours}.${fraction}`) * 60);
  if (AMBIGUOUS_FRACTION_PATTERN.test(fraction)) {
    const values = { clock: `${Number(hours)}:${fraction}`, minutes };
    return { error: createMessage('entries:time.durationAmbiguous', values) };
  }
  return { minutes };
}

/**
 * Validates a typed duration and casts it to minutes.
 * `storedMinutes` is accepted out of range, because completing a visit can record 0 or more than 24 hours.
 */
export function createDurationSchema(storedMinutes) {
  const { min, max } = LIMITS.timeEntryMinutes;
  return mixed()
    .transform((text) => parseDuration(String(text)).minutes)
    .test('duration', (minutes, { originalValue, createError }) => {
      const { error } = parseDuration(String(originalValue ?? ''));
      if (error) return createError({ message: error });
      const isAllowed = minutes === storedMinutes || (minutes >= min && minutes <= max);
      return isAllowed || createError({ message: createMessage('entries:time.durationRange') });
    });
}
