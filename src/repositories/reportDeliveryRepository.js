import { compareStrings, normalizeReportRecipients } from '@waydesk/domain';
import { defineCommand } from './defineCommand';
import { enqueueOperations } from './operationQueueing';
import { buildCreateOperation } from './recordOperations';

/** @import { Signature } from '@services/api/recordTypes' */

/**
 * What became of the latest mail of a report to one address.
 * @typedef {object} RecipientState
 * @property {string} recipient
 * @property {'unsent'|'refused'|'queued'|'sent'|'failed'} status the first two are still in this phone's queue
 * @property {?string} [failureReason]
 * @property {?string} [sentAt]
 */

const WAITING_STATUSES = ['unsent', 'refused', 'queued'];

/**
 * @param {Signature} signature one that is still queued has the `reportRecipients` of its request
 * @returns {Promise<RecipientState[]>} by address
 */
export async function listRecipientStates(workspace, signature) {
  const { id, ticketId, isRefused, reportRecipients = [] } = signature;
  const deliveries = await workspace.records.listChildRecords('report-deliveries', [ticketId]);
  const states = [
    ...normalizeReportRecipients(reportRecipients).map((recipient) => describeUnsent({ recipient, isRefused })),
    ...deliveries
      .filter(({ signatureId }) => signatureId === id)
      .sort(compareByRecency)
      .map((delivery) => (delivery.changedAt ? delivery : describeUnsent(delivery))),
  ];
  const latestStates = new Map(states.map((state) => [state.recipient, state]));
  return [...latestStates.values()].sort((first, second) => compareStrings(first.recipient, second.recipient));
}

function describeUnsent({ recipient, isRefused }) {
  return { recipient, status: isRefused ? 'refused' : 'unsent' };
}

/** Oldest first. A delivery that the server does not have yet has no `changedAt`, and is the newest. */
function compareByRecency(first, second) {
  return !first.changedAt - !second.changedAt || compareStrings(first.changedAt ?? '', second.changedAt ?? '');
}

/** Queues a mail of the report to each of `recipients` for whom none is waiting already. */
export const sendReport = defineCommand(async (workspace, signature, recipients) => {
  const waitingRecipients = (await listRecipientStates(workspace, signature))
    .filter(({ status }) => WAITING_STATUSES.includes(status))
    .map(({ recipient }) => recipient);
  const fields = { signatureId: signature.id, ticketId: signature.ticketId };
  const operations = normalizeReportRecipients(recipients)
    .filter((recipient) => !waitingRecipients.includes(recipient))
    .map((recipient) => buildCreateOperation(workspace, 'report-deliveries', { ...fields, recipient }));
  if (operations.length > 0) await enqueueOperations(workspace, operations);
});
