import { findPinForSite } from '@waydesk/domain';
import { findRow, updateRecord } from '../sync/records.js';
import { SITES } from './sql.js';

/** It sets no edit time or author, so it causes no conflict, supersedes no user's edit and restores no deleted site. */
export async function keepArrivalPin(write, visit) {
  const row = visit.siteId && (await findRow(write, SITES, visit.siteId));
  const pin = row && !row.deletedAt && findPinForSite(row.record, visit);
  if (!pin) return;
  const fieldEdits = { lat: { authorIds: [] }, lng: { authorIds: [] } };
  await updateRecord(write, SITES, row.record, { changes: pin, fieldEdits });
}
