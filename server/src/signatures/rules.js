import { assertCanSignOffTicket } from '@waydesk/domain';
import { assertMediaExists } from '../media/rules.js';
import { createReferenceError, findRow, getLaterInstant, insertRecord, updateRecord } from '../sync/records.js';
import { TICKETS } from '../tickets/sql.js';
import { SIGNATURES } from './sql.js';

export async function signOffTicket(write, { reopen, ...body }) {
  const ticketRow = await findRow(write, TICKETS, body.ticketId);
  if (!ticketRow) throw createReferenceError('ticketId', body.ticketId);
  assertCanSignOffTicket({ ticket: ticketRow.record, reopen });
  await assertMediaExists(write, 'imageKey', [body.imageKey]);

  const signature = await insertRecord(write, SIGNATURES, {
    updatedAt: body.signedAt,
    ...body,
    userId: write.member.userId,
  });
  await updateRecord(write, TICKETS, ticketRow.record, {
    changes: { status: 'resolved', signatureId: signature.id },
    updatedAt: signature.updatedAt,
    // A status edit that was made before the sign-off, and arrives after it, must not undo it.
    fieldUpdatedAt: { status: getLaterInstant(signature.updatedAt, ticketRow.fieldUpdatedAt.status) },
  });
  return signature;
}
