import { mixed } from 'yup';
import { LIMITS } from '@waydesk/domain';
import { parseDuration } from './durationInput';
import { createMessage } from './inputSchemas';

/**
 * Reads the value of a BreakField: the minutes of a preset, or a typed duration.
 * @param {number|string} value
 * @returns {{ minutes: number } | { error: object }} `error` is a message for the field
 */
export function parseBreak(value) {
  if (typeof value === 'number') return { minutes: value };
  if (value.trim() === '') return { error: createMessage('entries:break.required') };
  const duration = parseDuration(value);
  return duration.minutes > LIMITS.breakMinutes.max ? { error: createMessage('entries:break.range') } : duration;
}

/** Validates the value of a BreakField and casts it to minutes. */
export function createBreakSchema() {
  return mixed()
    .transform((value) => parseBreak(value).minutes)
    .test('break', (minutes, { originalValue, createError }) => {
      const { error } = parseBreak(originalValue);
      return !error || createError({ message: error });
    });
}
