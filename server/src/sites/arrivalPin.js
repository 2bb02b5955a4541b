import { findCorrectedSitePin, findPinForSite } from '@waydesk/domain';
import { findRow, updateRecord } from '../sync/records.js';
import { SITES } from './sql.js';

export function keepArrivalPin(write, visit) {
  return saveSitePin(write, visit.siteId, (row) => findPinForSite(row.record, visit));
}

export function correctArrivalPin(write, visit, editedVisit) {
  return saveSitePin(write, editedVisit.siteId, (row) => findCorrectedSitePin(row, visit, editedVisit));
}

/** It sets no edit time or author, so it causes no conflict, supersedes no user's edit and restores no deleted site. */
async function saveSitePin(write, siteId, findPin) {
  const row = siteId && (await findRow(write, SITES, siteId));
  const pin = row && !row.deletedAt && findPin(row);
  if (!pin) return;
  const fieldEdits = { lat: { authorIds: [] }, lng: { authorIds: [] } };
  await updateRecord(write, SITES, row.record, { changes: pin, fieldEdits });
}
