import { createValidationError } from './ruleError.js';

/** For a site or a visit. */
export function assertCompletePin({ lat = null, lng = null }) {
  if (lat === null && lng !== null) throw createValidationError('lat', 'is required when lng is set');
  if (lng === null && lat !== null) throw createValidationError('lng', 'is required when lat is set');
}

/**
 * The `siteId` to store for `visit`. A visit has its own address, so a wrong link is dropped rather than refused, which
 * would hold back the visit's work. A deleted site stays linked, because it can be restored.
 * @param {object} [site] the record that `visit.siteId` names, deleted or not
 */
export function getAcceptedSiteId(visit, site) {
  return site?.customerId === visit.customerId ? site.id : null;
}
