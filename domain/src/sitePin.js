import { getAddressKey } from './searchText.js';

export function isSameAddress(first, second) {
  return getAddressKey(first) === getAddressKey(second);
}

/**
 * A site without a pin takes that of a visit which arrives at its address.
 * @returns {{ lat: number, lng: number }|null} null if the site stays as it is
 */
export function findPinForSite(site, visit) {
  return site.lat === null ? getPinAtSite(site, visit) : null;
}

/**
 * A pin that a site has from an arrival follows when a user moves it on a visit, as after tapping Arrive too late.
 * @param {import('./mergeFields.js').Row} siteRow
 * @returns {{ lat: number, lng: number }|null} null if the site stays as it is
 */
export function findCorrectedSitePin({ record: site, fieldEdits }, visit, editedVisit) {
  const isFromArrival = fieldEdits.lat?.authorIds.length === 0;
  const isMoved = isSamePin(site, visit) && !isSamePin(site, editedVisit);
  return isFromArrival && isMoved ? getPinAtSite(site, editedVisit) : null;
}

export function isSamePin(first, second) {
  return first?.lat === second?.lat && first?.lng === second?.lng;
}

function getPinAtSite(site, { customerId, address, lat, lng }) {
  return site.customerId === customerId && isSameAddress(site.address, address) && lat !== null ? { lat, lng } : null;
}
