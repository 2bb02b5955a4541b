import { readAppHeaders } from '../http/appHeaders.js';
import { markMemberJoined } from '../members/sql.js';
import { savePhoneSync } from './sql.js';

// Every open app polls, so most polls must cost no write.
const RECORDING_INTERVAL_MS = 60_000;

/** For the request with which every sync begins. */
export function recordPhoneSync({ pool, clock }) {
  return async (request, response, next) => {
    const { session, member } = response.locals;
    const elapsedMs = clock.now() - Date.parse(session.syncedAt);
    const isRecent = session.syncedDeskId === member.deskId && elapsedMs < RECORDING_INTERVAL_MS;
    if (!isRecent) {
      const sync = { deskId: member.deskId, syncedAt: new Date(clock.now()), ...readAppHeaders(request) };
      await savePhoneSync(pool, session.id, sync);
      await markMemberJoined(pool, member);
    }
    next();
  };
}
