// The countries and territories whose road signs are in miles. Puerto Rico's distances are in kilometres.
const MILE_REGION_CODES = ['US', 'GB', 'LR', 'MM', 'AS', 'GU', 'MP', 'VI', 'GG', 'IM', 'JE'];

/**
 * Chooses the user's own unit, then the desk's, then that of the phone's region.
 * @param {{ preference: 'automatic'|'km'|'mi', deskUnit?: ?('km'|'mi'), regionCode: ?string }} sources
 * @returns {'km'|'mi'}
 */
export function resolveDistanceUnit({ preference, deskUnit, regionCode }) {
  if (preference !== 'automatic') return preference;
  return deskUnit ?? (MILE_REGION_CODES.includes(regionCode) ? 'mi' : 'km');
}
