import { getNextVisitLocation } from '@calculations/visitLocation';
import { defineCommand } from './defineCommand';
import { createRecord, deleteRecord, updateRecord } from './recordCommands';
import { findRecord, listCustomerRecords, requireRecord } from './recordQueries';

/** @import { Site, Values, Visit } from '@services/api/recordTypes' */
/** @typedef {Omit<Values<'SiteCreate'>, 'customerId'>} SiteValues */

/**
 * Lists a customer's sites by name.
 * @returns {Promise<Site[]>}
 */
export async function listSites(workspace, customerId) {
  const sites = await listCustomerRecords(workspace, 'sites', customerId);
  const collator = new Intl.Collator(undefined, { sensitivity: 'base', numeric: true });
  return sites.sort((first, second) => collator.compare(first.name, second.name));
}

/**
 * Resolves to null for a visit without a site, and for one whose site was deleted or belongs to another customer.
 * @param {Visit} visit
 * @returns {Promise<Site|null>}
 */
export async function findVisitSite(workspace, { siteId, customerId }) {
  const site = await findRecord(workspace, 'sites', siteId);
  return site?.customerId === customerId ? site : null;
}

/**
 * `accessNotes` are the site's, or else the customer's notes. They are for the team only.
 * @param {Visit} visit
 * @returns {Promise<{ site: Site|null, siteName: string|null, accessNotes: string }>}
 */
export async function getVisitSite(workspace, visit) {
  const [site, customer] = await Promise.all([
    findVisitSite(workspace, visit),
    findRecord(workspace, 'customers', visit.customerId),
  ]);
  return { site, siteName: site?.name ?? null, accessNotes: site?.accessNotes || customer?.notes || '' };
}

/**
 * Resolves to the `siteId`, `address`, `lat` and `lng` of a visit that follows or replaces `visit`.
 * @param {Visit} visit
 */
export async function readNextVisitLocation(workspace, visit) {
  return getNextVisitLocation(visit, await findVisitSite(workspace, visit));
}

/**
 * @param {SiteValues} values
 * @returns {Promise<string>} the new site's id
 */
export const createSite = defineCommand(
  async (workspace, customerId, { name, address, lat = null, lng = null, accessNotes = '' }) => {
    await requireRecord(workspace, 'customers', customerId);
    return createRecord(workspace, 'sites', { customerId, name, address, lat, lng, accessNotes });
  },
);

/**
 * Visits keep their own copy of the address and pin, so none of them changes.
 * @param {Site} site the site as the user saw it
 * @param {Partial<SiteValues>} values
 */
export const updateSite = defineCommand(async (workspace, site, values) => {
  await requireRecord(workspace, 'sites', site.id);
  await updateRecord(workspace, 'sites', site, values);
});

/** @param {Site} site */
export const deleteSite = defineCommand(async (workspace, site) => {
  await deleteRecord(workspace, 'sites', site);
});
