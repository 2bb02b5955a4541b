import { notifySessionEnded } from '../events/sql.js';
import { deletePhoneSession, selectPhones } from './sql.js';

const STALE_AFTER_MS = 24 * 60 * 60 * 1000;

/**
 * @returns {Promise<{ id: string, userId: string, syncedAt: ?Date, appPlatform: ?string, appVersion: ?string,
 *   isStale: boolean }[]>} `isStale` after a day without a sync
 */
export async function listPhones({ pool, clock }, deskId) {
  const phones = await selectPhones(pool, deskId, new Date(clock.now()));
  return phones.map((phone) => ({
    ...phone,
    isStale: !phone.syncedAt || clock.now() - phone.syncedAt >= STALE_AFTER_MS,
  }));
}

/** @returns {Promise<boolean>} false if `member` has no such phone, such as when it is signed out already */
export async function signOutPhone({ pool }, member, phoneId) {
  const isDeleted = await deletePhoneSession(pool, member, phoneId);
  if (isDeleted) await notifySessionEnded(pool, phoneId);
  return isDeleted;
}
