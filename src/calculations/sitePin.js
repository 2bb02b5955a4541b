import { getAddressKey, isSameAddress } from '@waydesk/domain';

/** @import { Visit } from '@services/api/recordTypes' */

/**
 * A pin as a form holds it.
 * @typedef {object} FormPin
 * @property {number} lat
 * @property {number} lng
 * @property {boolean} [isReused] it came from a site or another visit, so it is dropped when the address changes
 * @property {string} address the address that it was set for
 */

/** Returns the `{lat, lng}` of a visit or site, or null when it has no pin. */
export function getVisitPin({ lat, lng }) {
  return Number.isFinite(lat) && Number.isFinite(lng) ? { lat, lng } : null;
}

/** @param {{ pin: FormPin|null, address: string }} formValues */
export function isPinForAnotherAddress({ pin, address }) {
  return Boolean(pin?.address) && !isSameAddress(pin.address, address);
}

/** Replaces the `pin` of a form's values with `lat` and `lng`. */
export function flattenPin({ pin, ...values }) {
  return { ...values, lat: pin?.lat ?? null, lng: pin?.lng ?? null };
}

/**
 * Returns a function that finds the pin of the last visit at an address, as `{ lat, lng }` or null.
 * The visit with `excludedVisitId` is left out, so that a visit never reuses its own pin.
 * @param {Visit[]} visits
 */
export function createPinFinder(visits, excludedVisitId) {
  const pinnedVisits = visits.filter((visit) => visit.lat !== null && visit.id !== excludedVisitId);
  // Most visits repeat an address exactly, so the first pass leaves few addresses to normalize.
  const lastVisits = indexLastVisits(pinnedVisits, (visit) => visit.address).values();
  const visitsByAddressKey = indexLastVisits(lastVisits, (visit) => getAddressKey(visit.address));
  visitsByAddressKey.delete('');

  return function findLastPin(address) {
    const visit = visitsByAddressKey.get(getAddressKey(address));
    return visit ? { lat: visit.lat, lng: visit.lng } : null;
  };
}

function indexLastVisits(visits, getKey) {
  const visitsByKey = new Map();
  for (const visit of visits) {
    const key = getKey(visit);
    if (!visitsByKey.has(key) || visit.plannedStart > visitsByKey.get(key).plannedStart) visitsByKey.set(key, visit);
  }
  return visitsByKey;
}
