import { compareStrings } from '../compareStrings.js';
import { getAddressKey } from '../searchText.js';
import { getEffectiveStart } from '../visitTimes.js';

/**
 * Lists the addresses at which a ticket's work was done, each once and in the order of the visits.
 * @param {object[]} visits the ticket's visits
 * @param {{ customer: object, technician: object, entries: object[] }} context `entries` are its time entries and costs
 */
export function listSiteAddresses(visits, { customer, technician, entries }) {
  const visitIdsWithEntries = new Set(entries.map(({ visitId }) => visitId));
  const addresses = visits
    .filter((visit) => visitIdsWithEntries.has(visit.id) || hasReachedSite(visit, technician))
    .sort((first, second) => compareStrings(getEffectiveStart(first), getEffectiveStart(second)))
    .map(({ address }) => address || customer.address)
    .filter(Boolean);
  return [...new Map(addresses.map((address) => [getAddressKey(address), address])).values()];
}

// A technician who takes a signature is at the site, even if they have not tapped Arrive.
function hasReachedSite({ status, technicianId }, technician) {
  if (status === 'travelling') return technicianId === technician.userId;
  return status === 'on_site' || status === 'completed';
}
