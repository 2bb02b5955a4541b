import { createValidationError } from '@waydesk/domain';
import { TYPED_SETTING_FIELDS } from '../../desk-settings/input.js';
import { readFields } from '../common/forms.js';

const CONTROL_NAMES = [...TYPED_SETTING_FIELDS, 'mileageUnit', 'isRateCorrection'];

/** A form carries the values that it was opened with, so that a save changes only what its manager changed. */
export function serializeBaseValues(values) {
  return JSON.stringify(values, [...TYPED_SETTING_FIELDS, 'logoKey', 'amount', 'unit']);
}

/** @returns {{ texts: Record<string, string>, baseValues: object }} `texts` lacks the controls that were disabled */
export function readSubmission(body = {}) {
  const submittedNames = CONTROL_NAMES.filter((name) => typeof body[name] === 'string');
  return { texts: readFields(body, submittedNames), baseValues: parseBaseValues(body.baseValues) };
}

function parseBaseValues(json) {
  try {
    return { ...JSON.parse(json) };
  } catch (error) {
    throw createValidationError('baseValues', `must be JSON (${error.message})`);
  }
}
