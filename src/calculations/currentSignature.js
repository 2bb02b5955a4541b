import { findLatestSignature, isTicketOpen } from '@waydesk/domain';
import { excludeRefused } from './refusedRecords';

/**
 * A reopened ticket has no current signature.
 * @param {object[]} signatures the ticket's, newest first
 * @returns {object|undefined}
 */
export function findCurrentSignature(ticket, signatures) {
  return isTicketOpen(ticket) ? undefined : findLatestSignature(excludeRefused(signatures).reverse());
}
