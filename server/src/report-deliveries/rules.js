import { randomUUID } from 'node:crypto';
import { isEmailAddress, normalizeReportRecipient, normalizeReportRecipients } from '@waydesk/domain';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { isLargeReport } from '../reports/reportSize.js';
import { SIGNATURES } from '../signatures/sql.js';
import { createReferenceError, getReferencedRecord, getRow, insertRecord, updateRecord } from '../sync/records.js';
import { countDeliveriesQueuedSince, listQueuedDeliveries, REPORT_DELIVERIES } from './sql.js';

const DAY_MS = 24 * 60 * 60 * 1000;

export async function createReportDelivery(write, { signatureId, ticketId, recipient, ...body }, limits) {
  const signature = await getReferencedRecord(write, SIGNATURES, 'signatureId', signatureId);
  if (signature.ticketId !== ticketId) throw createReferenceError('ticketId', ticketId);
  const request = { updatedAt: write.now, ...body, recipient: normalizeReportRecipient(recipient) };
  const [delivery] = await queueDeliveries(write, signature, [request], limits);
  return delivery;
}

/** @param {string[]} recipients as the request has them */
export async function createSignatureDeliveries(write, signature, recipients, limits) {
  const { updatedAt } = signature;
  const requests = normalizeReportRecipients(recipients).map((recipient) => ({
    id: randomUUID(),
    recipient,
    updatedAt,
  }));
  if (requests.length > 0) await queueDeliveries(write, signature, requests, limits);
}

/** A delivery that cannot be queued is stored as failed, so that it never refuses the write that asks for it. */
async function queueDeliveries(write, signature, requests, limits) {
  const { client, deskId } = write;
  const { id: signatureId, ticketId } = signature;
  const usedCount = await countDeliveriesQueuedSince(client, deskId, new Date(write.nowMs - DAY_MS));
  const deliveries = [];
  const deliveryIds = [];
  for (const request of requests) {
    const failureReason = findFailureReason(request.recipient, usedCount + deliveryIds.length, limits);
    const state = failureReason ? { status: 'failed', failureReason } : { queuedAt: write.now };
    deliveries.push(await insertRecord(write, REPORT_DELIVERIES, { ...request, signatureId, ticketId, ...state }));
    if (!failureReason) deliveryIds.push(request.id);
  }
  const queueName = isLargeReport(signature) ? 'large-reports' : null;
  if (deliveryIds.length > 0) await enqueueJob(client, 'mail-report', { deskId, deliveryIds }, { queueName });
  return deliveries;
}

function findFailureReason(recipient, usedCount, limits) {
  if (!isEmailAddress(recipient)) return 'invalid_address';
  return usedCount >= limits.reportMail.deskDailyCount ? 'daily_limit' : null;
}

/** Marks a delivery as sent if it has a `sentAt`, and otherwise as failed for `failureReason`. */
export async function finishDelivery(write, deliveryId, failureReason) {
  const { record } = await getRow(write, REPORT_DELIVERIES, deliveryId);
  const changes = record.sentAt ? { status: 'sent', failureReason: null } : { status: 'failed', failureReason };
  await updateRecord(write, REPORT_DELIVERIES, record, { changes, updatedAt: write.now });
}

/** What a restored backup has as queued may have been mailed since, so a member decides whether to send it again. */
export async function interruptQueuedDeliveries(write) {
  for (const { id } of await listQueuedDeliveries(write.client, write.deskId)) {
    await finishDelivery(write, id, 'interrupted');
  }
}
