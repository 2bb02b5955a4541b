import { getLaterInstant, listAuthorLosses } from './mergeFields.js';

/** @returns {object|undefined} the signature with the latest `signedAt`; a tie goes to the last of `signatures` */
export function findLatestSignature(signatures) {
  return signatures.reduce(
    (latest, signature) => (latest && getSigningTime(latest) > getSigningTime(signature) ? latest : signature),
    undefined,
  );
}

/**
 * A sign-off always resolves its ticket. Any other status that the technician has not seen is lost for its authors.
 * @param {import('./mergeFields.js').Row} ticketRow
 * @param {{ userId: string, updatedAt: string, baseValues?: { status?: string } }} signOff
 * @returns {{ fieldEdits: object, losses: import('./mergeFields.js').Loss[] }} as `mergeFields` does
 */
export function mergeSignOff(ticketRow, { userId, updatedAt, baseValues }) {
  const { record: ticket, fieldEdits } = ticketRow;
  const { status: seenStatus = ticket.status } = baseValues ?? {};
  const isStatusUnseen = seenStatus !== ticket.status || fieldEdits.status?.updatedAt > updatedAt;
  const isResolved = ticket.status === 'resolved';
  const lostFields = isStatusUnseen && !isResolved ? ['status'] : [];
  const earlierAuthorIds = isResolved ? (fieldEdits.status?.authorIds ?? []) : [];

  return {
    fieldEdits: {
      status: {
        // A status edit that was made before the sign-off, and arrives after it, must not undo it.
        updatedAt: getLaterInstant(updatedAt, fieldEdits.status?.updatedAt),
        authorIds: [...new Set([...earlierAuthorIds, userId])],
      },
    },
    losses: listAuthorLosses(ticketRow, lostFields, { resource: 'tickets', userId, updatedAt }),
  };
}

// Release 1.0 stored the phone's time, which can be after the server received the signature.
function getSigningTime({ signedAt, changedAt }) {
  return changedAt < signedAt ? changedAt : signedAt;
}
