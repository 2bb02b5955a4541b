import { assertCompletePin, getAcceptedSiteId } from '@waydesk/domain';
import { deleteRecord } from '../sync/deletions.js';
import { mergePatch, savePatch } from '../sync/patches.js';
import { findRow, insertRecord } from '../sync/records.js';
import { ensureCustomerExists } from '../sync/restoration.js';
import { SITES } from './sql.js';

export async function createSite(write, body) {
  assertCompletePin(body);
  await ensureCustomerExists(write, body.customerId);
  return insertRecord(write, SITES, body);
}

export async function updateSite(write, id, body) {
  const patch = await mergePatch(write, SITES, id, body);
  assertCompletePin({ ...patch.record, ...patch.changes });
  return savePatch(write, patch);
}

export function deleteSite(write, id, query) {
  return deleteRecord(write, SITES, id, query);
}

/** @returns {Promise<?string>} the `siteId` to store for `visit` */
export async function resolveSiteId(write, visit) {
  if (!visit.siteId) return null;
  const row = await findRow(write, SITES, visit.siteId);
  return getAcceptedSiteId(visit, row?.record);
}
