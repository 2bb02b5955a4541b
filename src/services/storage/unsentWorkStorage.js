import { createJsonStorage } from './jsonStorage';

const FORMAT_VERSION = 1;

/**
 * What names one user's unsent work after the desk's cached records are gone.
 * @typedef {object} UnsentWorkLabels
 * @property {object} desk
 * @property {Record<string, { ticket: object|null, customer: object|null }>} subjects by operation or draft id
 * @property {{ id: string, startedAt: string, mileageKm: number }|null} drive a drive that had not ended; `id` is the visit's
 */

export function createUnsentWorkStorage(keyValueStorage, userId) {
  const jsonStorage = createJsonStorage(keyValueStorage);
  const keyPrefix = `unsent-work:${userId}:`;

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
