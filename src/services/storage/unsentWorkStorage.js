import { createJsonStorage } from './jsonStorage';

const FORMAT_VERSION = 1;
const KEY_PREFIX = 'unsent-work:';

/**
 * What names one user's unsent work after the desk's cached records are gone.
 * @typedef {object} UnsentWorkLabels
 * @property {string} [email] the user's, which finds their work if the server gives them a new id
 * @property {object} desk
 * @property {Record<string, { ticket: object|null, customer: object|null }>} subjects by operation or draft id
 * @property {{ id: string, startedAt: string, mileageKm: number }|null} drive a drive that had not ended; `id` is the visit's
 */

export function createUnsentWorkStorage(keyValueStorage, userId, logger) {
  const jsonStorage = createJsonStorage(keyValueStorage, logger);
  const keyPrefix = `${KEY_PREFIX}${userId}:`;

  /** @returns {Promise<UnsentWorkLabels[]>} the readable labels of every desk */
  async function listLabels() {
    const results = await jsonStorage.readValues(await jsonStorage.listKeys(keyPrefix));
    return results.map((result) => result.value).filter(Boolean);
  }

  /** @param {UnsentWorkLabels} labels */
  function writeLabels(labels) {
    return jsonStorage.writeValue(keyPrefix + labels.desk.id, { formatVersion: FORMAT_VERSION, ...labels });
  }

  function deleteLabels(deskId) {
    return jsonStorage.removeValues([keyPrefix + deskId]);
  }

  return { listLabels, writeLabels, deleteLabels };
}

/** @returns {Promise<{ userId: string, deskId: string }[]>} every scope in which `email` has left unsent work */
export async function listScopesOfEmail(keyValueStorage, email, logger) {
  const jsonStorage = createJsonStorage(keyValueStorage, logger);
  const keys = await jsonStorage.listKeys(KEY_PREFIX);
  const results = await jsonStorage.readValues(keys);
  return keys
    .filter((_, index) => results[index].value?.email === email)
    .map((key) => key.slice(KEY_PREFIX.length).split(':'))
    .map(([userId, deskId]) => ({ userId, deskId }));
}

/** Copies everything stored for one user on one desk to `newUserId`, replacing the id in the values too. */
export async function copyScopeValues(keyValueStorage, { userId, deskId }, newUserId) {
  const keys = (await keyValueStorage.getAllKeys()).filter((key) => key.includes(`:${userId}:${deskId}`));
  for (const key of keys) {
    const text = await keyValueStorage.getItem(key);
    await keyValueStorage.setItem(key.replace(userId, newUserId), text.replaceAll(userId, newUserId));
  }
}
