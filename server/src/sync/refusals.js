import { RuleError } from '@waydesk/domain';
import { TICKETS } from '../tickets/sql.js';
import { VISITS } from '../visits/sql.js';
import { describeAuthor, findRow } from './records.js';

/** Adds `changedBy` to a refusal that the status of a ticket or visit caused, so that the app can name that member. */
export async function addStatusAuthor(write, error) {
  const { ticketId, visitId } = error instanceof RuleError ? error.details : {};
  if (!ticketId && !visitId) return;
  const row = await findRow(write, visitId ? VISITS : TICKETS, visitId ?? ticketId);
  Object.assign(error.details, describeAuthor(row.fieldEdits.status));
}
