import { LIMITS, RuleError } from '@waydesk/domain';
import { getDefaultDeskId } from '../desks/middleware.js';

/** Reserves an upload's memory from before its body is read until it is answered, or refuses it. */
export function limitUploadMemory({ deskBytes, totalBytes, minReservedBytes }) {
  const reservations = new Set();

  return (request, response, next) => {
    if (response.closed) return;
    const deskId = getDefaultDeskId(response.locals.session);
    const declaredBytes = Number(request.get('Content-Length') ?? Infinity);
    const reservation = {
      deskId,
      byteCount: Math.min(Math.max(declaredBytes, minReservedBytes), LIMITS.imageBytes.max),
    };

    const allReservations = [...reservations, reservation];
    if (sumBytes(allReservations.filter((other) => other.deskId === deskId)) > deskBytes) {
      throw new RuleError('desk_busy', `desk ${deskId} is at its limit of ${deskBytes} bytes of concurrent uploads`);
    }
    if (sumBytes(allReservations) > totalBytes) {
      throw new RuleError('server_busy', `the server is at its limit of ${totalBytes} bytes of concurrent uploads`);
    }

    reservations.add(reservation);
    response.on('close', () => reservations.delete(reservation));
    next();
  };
}

function sumBytes(reservations) {
  return reservations.reduce((sum, { byteCount }) => sum + byteCount, 0);
}
