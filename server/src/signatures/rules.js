import { assertCanSignOffTicket, clampUpdatedAt, findLatestSignature, mergeSignOff } from '@waydesk/domain';
import { settleConflicts, storeConflicts } from '../conflicts/rules.js';
import { assertMediaExists } from '../media/rules.js';
import { assertSummaryMediaIsShareable } from '../media/summaryMedia.js';
import { createSignatureDeliveries } from '../report-deliveries/rules.js';
import { createReferenceError, findRow, getReferencedRecord, insertRecord, updateRecord } from '../sync/records.js';
import { TICKETS } from '../tickets/sql.js';
import { SIGNATURES } from './sql.js';

export async function signOffTicket(write, { reopen, baseValues, reportRecipients = [], ...body }, limits) {
  const ticketRow = await findRow(write, TICKETS, body.ticketId);
  if (!ticketRow) throw createReferenceError('ticketId', body.ticketId);
  assertCanSignOffTicket({ ticket: ticketRow.record, reopen });
  await assertMediaExists(write, 'imageKey', [body.imageKey]);
  await assertSummaryMediaIsShareable(write, body.workSummary);

  const { userId } = write.member;
  const signedAt = clampUpdatedAt(body.signedAt, write.nowMs);
  const signature = await insertRecord(write, SIGNATURES, { updatedAt: signedAt, ...body, signedAt });
  await resolveTicket(write, ticketRow, signature, { userId, updatedAt: signature.updatedAt, baseValues });
  await createSignatureDeliveries(write, signature, reportRecipients, limits);
  return signature;
}

async function resolveTicket(write, ticketRow, signature, signOff) {
  const previousSignature = await getReferencedRecord(write, SIGNATURES, 'signatureId', ticketRow.record.signatureId);
  const changes = {
    status: 'resolved',
    signatureId: findLatestSignature([previousSignature ?? signature, signature]).id,
  };
  const { fieldEdits, losses } = mergeSignOff(ticketRow, signOff);

  const ticket = await updateRecord(write, TICKETS, ticketRow.record, {
    changes,
    updatedAt: signOff.updatedAt,
    fieldEdits,
  });
  await settleConflicts(write, ticket.id, { resource: 'tickets', changes, baseValues: signOff.baseValues });
  await storeConflicts(write, TICKETS, ticket, losses);
}
