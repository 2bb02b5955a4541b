export const DESK_LANGUAGES = ['en', 'es'];
export const DISTANCE_UNITS = ['km', 'mi'];

// The countries and territories whose road signs are in miles. Puerto Rico's distances are in kilometres.
const MILE_REGION_CODES = ['US', 'GB', 'LR', 'MM', 'AS', 'GU', 'MP', 'VI', 'GG', 'IM', 'JE'];

/** The settings of a desk whose managers have set none. A null setting leaves the choice to each phone. */
export function buildDefaultDeskSettings(desk) {
  return {
    id: desk.id,
    deskId: desk.id,
    name: desk.name,
    currency: desk.currency,
    logoKey: null,
    phone: null,
    email: null,
    address: null,
    countryCode: null,
    timeZone: null,
    language: 'en',
    distanceUnit: null,
    installUrl: null,
    hourlyRates: [],
    mileageRates: [],
  };
}

/**
 * Chooses the user's own unit, then the desk's, then that of the phone's region.
 * @param {{ preference: 'automatic'|'km'|'mi', deskUnit?: ?('km'|'mi'), regionCode: ?string }} sources
 * @returns {'km'|'mi'}
 */
export function resolveDistanceUnit({ preference, deskUnit, regionCode }) {
  if (preference !== 'automatic') return preference;
  return deskUnit ?? (MILE_REGION_CODES.includes(regionCode) ? 'mi' : 'km');
}
