import { RuleError } from './ruleError.js';

/** Passes if either value is missing. */
export function assertNotBefore(field, value, earlierField, earlierValue) {
  if (Date.parse(value) < Date.parse(earlierValue)) {
    const message = `${field} (${value}) must not be before ${earlierField} (${earlierValue})`;
    throw new RuleError('invalid_time_order', message, { field });
  }
}

export function assertAfter(field, value, earlierField, earlierValue) {
  if (Date.parse(value) <= Date.parse(earlierValue)) {
    const message = `${field} (${value}) must be after ${earlierField} (${earlierValue})`;
    throw new RuleError('invalid_time_order', message, { field });
  }
}
