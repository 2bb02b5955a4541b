import { findLatestSignature, isTicketOpen } from '@waydesk/domain';
import { excludeRefused } from './refusedRecords';

/** @import { Signature, Ticket } from '@services/api/recordTypes' */

/**
 * A reopened ticket has no current signature.
 * @param {Ticket} ticket
 * @param {Signature[]} signatures the ticket's, newest first
 * @returns {object|undefined}
 */
export function findCurrentSignature(ticket, signatures) {
  return isTicketOpen(ticket) ? undefined : findLatestSignature(excludeRefused(signatures).reverse());
}
