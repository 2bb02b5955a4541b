import { randomUUID } from 'node:crypto';
import { getInitialValues, isEmailAddress, normalizeReportRecipient, normalizeReportRecipients } from '@waydesk/domain';

// This backend sends no mail and has no daily limit, so a delivery to a valid address stays queued.

export function addDeliveryState({ clock }, fields) {
  const recipient = normalizeReportRecipient(fields.recipient);
  const state = isEmailAddress(recipient)
    ? { queuedAt: new Date(clock.now()).toISOString() }
    : { status: 'failed', failureReason: 'invalid_address' };
  return { ...fields, recipient, ...state };
}

export function createSignatureDeliveries(write, { id: signatureId, ticketId, userId, updatedAt }, recipients) {
  for (const recipient of normalizeReportRecipients(recipients)) {
    const initialValues = getInitialValues('report-deliveries', userId);
    const fields = { ...initialValues, id: randomUUID(), signatureId, ticketId, recipient, updatedAt };
    write.saveRelatedRecord('report-deliveries', addDeliveryState(write, fields));
  }
}
