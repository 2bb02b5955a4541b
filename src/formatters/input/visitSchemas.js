import { LIMITS } from '@waydesk/domain';
import { createDecimalSchema } from './inputSchemas';

/** Validates a distance typed in the user's unit. */
export function createDistanceSchema({ formatters, isRequired }) {
  const max = formatters.convertFromKm(LIMITS.mileageKm.max);
  return createDecimalSchema({ ...LIMITS.mileageKm, max, unit: formatters.distanceUnit, isRequired });
}
