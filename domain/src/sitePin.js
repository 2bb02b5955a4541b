import { getAddressKey } from './searchText.js';

export function isSameAddress(first, second) {
  return getAddressKey(first) === getAddressKey(second);
}

/**
 * A site without a pin takes that of a visit which arrives at its address.
 * @returns {{ lat: number, lng: number }|null} null if the site stays as it is
 */
export function findPinForSite(site, visit) {
  const isAtSite = site.customerId === visit.customerId && isSameAddress(site.address, visit.address);
  return isAtSite && site.lat === null && visit.lat !== null ? { lat: visit.lat, lng: visit.lng } : null;
}
