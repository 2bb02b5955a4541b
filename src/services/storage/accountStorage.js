import { createJsonStorage } from './jsonStorage';

const ACCOUNT_KEY = 'account';
const FORMAT_VERSION = 1;

/**
 * @typedef {object} Account
 * @property {object} user
 * @property {object|null} desk the linked desk
 * @property {object|null} [removedDesk] a desk that removed the user, until they have read the notice
 */

/** Stores who is signed in, so that the app opens without a network. */
export function createAccountStorage(keyValueStorage) {
  const jsonStorage = createJsonStorage(keyValueStorage);

  /** @returns {Promise<Account|null>} null also for an unparsable value, which a new sign-in replaces */
  async function readAccount() {
    try {
      return await jsonStorage.readValue(ACCOUNT_KEY);
    } catch (error) {
      if (error instanceof SyntaxError) return null;
      throw error;
    }
  }

  /** @param {Account} account */
  function writeAccount({ user, desk, removedDesk = null }) {
    return jsonStorage.writeValue(ACCOUNT_KEY, { formatVersion: FORMAT_VERSION, user, desk, removedDesk });
  }

  function deleteAccount() {
    return jsonStorage.removeValues([ACCOUNT_KEY]);
  }

  return { readAccount, writeAccount, deleteAccount };
}
