import { findPinForSite, getAddressKey } from '@waydesk/domain';

/** @import { Site, Visit } from '@services/api/recordTypes' */

/**
 * Where a visit that follows or replaces `visit` goes: to its site as that is now, or else to the same address.
 * @param {Visit} visit
 * @param {Site|null} site the visit's site
 * @returns {{ siteId: string|null, address: string, lat: number|null, lng: number|null }}
 */
export function getNextVisitLocation(visit, site) {
  const { siteId = null, address, lat, lng } = visit;
  if (!site) return { siteId, address, lat, lng };
  return { siteId, address: site.address, lat: site.lat, lng: site.lng, ...findPinForSite(site, visit) };
}

/**
 * Returns the ticket's latest visit if that is at a site, and otherwise null.
 * @param {Visit[]} visits
 */
export function findLastSiteVisit(visits, ticketId) {
  if (!ticketId) return null;
  const lastVisit = visits
    .filter((visit) => visit.ticketId === ticketId)
    .reduce((last, visit) => (last?.plannedStart > visit.plannedStart ? last : visit), null);
  return lastVisit?.siteId ? lastVisit : null;
}

/** For two visits of `customer`. A visit from before its site was saved has only the address. */
export function isSameSite(first, second, customer) {
  if (first.siteId && second.siteId) return first.siteId === second.siteId;
  const [firstKey, secondKey] = [first, second].map(({ address }) => getAddressKey(address || customer?.address || ''));
  return firstKey === secondKey;
}
