const UUID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const RECORD_LINK_PATTERN = new RegExp(`^waydesk://(visits|tickets)/(${UUID})/?(?:\\?desk=(${UUID}))?$`);

/**
 * @typedef {object} RecordLink
 * @property {'visits'|'tickets'} resource
 * @property {string} recordId
 * @property {string} [deskId] without it the link means whichever desk is open
 */

/** @returns {string} the address that opens a record in the app */
export function buildRecordLink(link) {
  return `waydesk://${buildRecordLinkPath(link)}`;
}

/** @param {RecordLink} link */
export function buildRecordLinkPath({ resource, recordId, deskId }) {
  return `${resource}/${recordId}${deskId ? `?desk=${deskId}` : ''}`;
}

/** @returns {RecordLink|null} null for any other `url` */
export function parseRecordLink(url) {
  const match = RECORD_LINK_PATTERN.exec(url.toLowerCase());
  return match && { resource: match[1], recordId: match[2], deskId: match[3] };
}
