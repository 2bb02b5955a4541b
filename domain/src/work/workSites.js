import { compareStrings } from '../compareStrings.js';
import { getAddressKey } from '../searchText.js';
import { getEffectiveStart } from '../visitTimes.js';

/**
 * Lists the places at which a ticket's work was done, each address once and in the order of the visits.
 * @param {object[]} visits the ticket's visits
 * @param {{ customer: object, technician: object, entries: object[], sites: object[] }} context `entries` are the
 *   ticket's time entries and costs, and `sites` the customer's
 * @returns {{ name: ?string, address: string }[]} `name` is that of a visit's site
 */
export function listWorkSites(visits, { customer, technician, entries, sites }) {
  const visitIdsWithEntries = new Set(entries.map(({ visitId }) => visitId));
  const workSites = visits
    .filter((visit) => visitIdsWithEntries.has(visit.id) || hasReachedSite(visit, technician))
    .sort((first, second) => compareStrings(getEffectiveStart(first), getEffectiveStart(second)))
    .map(({ siteId, address }) => ({
      name: sites.find(({ id }) => id === siteId)?.name ?? null,
      address: address || customer.address,
    }))
    .filter(({ address }) => address);

  const sitesByAddress = new Map();
  for (const { name, address } of workSites) {
    const key = getAddressKey(address);
    sitesByAddress.set(key, { name: name ?? sitesByAddress.get(key)?.name ?? null, address });
  }
  return [...sitesByAddress.values()];
}

// A technician who takes a signature is at the site, even if they have not tapped Arrive.
function hasReachedSite({ status, technicianId }, technician) {
  if (status === 'travelling') return technicianId === technician.userId;
  return status === 'on_site' || status === 'completed';
}
