export const DESK_LANGUAGES = ['en', 'es'];
export const DISTANCE_UNITS = ['km', 'mi'];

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
