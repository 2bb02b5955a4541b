import { findDeskByTypedIdentifier, RuleError } from '@waydesk/domain';
import { listUserDesks, saveDeskLink } from './sql.js';

/** @returns {Promise<?object>} null if `deskId` is null or the user is not a current member */
export async function findUserDesk(pool, { userId, deskId }) {
  const desks = await listUserDesks(pool, userId);
  return desks.find((desk) => desk.id === deskId) ?? null;
}

export async function linkDesk(pool, userId, deskIdentifier) {
  const desk = findDeskByTypedIdentifier(await listUserDesks(pool, userId), deskIdentifier);
  if (!desk) throw new RuleError('desk_not_found', 'deskIdentifier names no desk of this account');

  await saveDeskLink(pool, { deskId: desk.id, userId });
  return desk;
}
