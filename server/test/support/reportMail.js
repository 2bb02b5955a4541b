import { listRecords } from './client.js';
import { createTicket, postSignature } from './factories.js';

/** Signs a new ticket, and returns the response. */
export async function signWithRecipients(member, reportRecipients, fields) {
  return postSignature(member, await createTicket(member, { status: 'in_progress' }), { reportRecipients, ...fields });
}

/** @returns {Promise<Record<string, string>>} each recipient's failure reason, or else status */
export async function readOutcomes(member) {
  const deliveries = await listRecords(member, 'report-deliveries');
  return Object.fromEntries(
    deliveries.map(({ recipient, status, failureReason }) => [recipient, failureReason ?? status]),
  );
}
