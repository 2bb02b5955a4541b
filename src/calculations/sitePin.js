import { getAddressKey } from '@waydesk/domain';

/** @import { Visit } from '@services/api/recordTypes' */

/** Returns the visit's `{lat, lng}`, or null when it has no pin. */
export function getVisitPin({ lat, lng }) {
  return Number.isFinite(lat) && Number.isFinite(lng) ? { lat, lng } : null;
}

export function isSamePin(first, second) {
  return first?.lat === second?.lat && first?.lng === second?.lng;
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
