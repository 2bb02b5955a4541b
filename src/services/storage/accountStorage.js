import { createJsonStorage } from './jsonStorage';

const ACCOUNT_KEY = 'account';
const FORMAT_VERSION = 1;

/**
 * Why the server refused the refresh token. A token that it does not know counts as revoked.
 * @typedef {'expired'|'revoked'} LockReason
 *
 * @typedef {object} Account
 * @property {object} user
 * @property {object|null} desk the linked desk
 * @property {object|null} [removedDesk] a desk that removed the user, until they have read the notice
 * @property {LockReason|null} [lockReason] keeps the desk closed until someone signs in
 */

/** Stores who is signed in, so that the app opens without a network. */
export function createAccountStorage(keyValueStorage, logger) {
  const jsonStorage = createJsonStorage(keyValueStorage, logger);

  /** @returns {Promise<Account|null>} null also for an unparsable value, which a new sign-in replaces */
  async function readAccount() {
    try {
      return await jsonStorage.readValue(ACCOUNT_KEY);
    } catch (error) {
      if (!(error instanceof SyntaxError)) throw error;
      logger.error('stored account is unreadable', error);
      return null;
    }
  }

  /** @param {Account} account */
  function writeAccount({ user, desk, removedDesk = null, lockReason = null }) {
    return jsonStorage.writeValue(ACCOUNT_KEY, { formatVersion: FORMAT_VERSION, user, desk, removedDesk, lockReason });
  }

  function deleteAccount() {
    return jsonStorage.removeValues([ACCOUNT_KEY]);
  }

  return { readAccount, writeAccount, deleteAccount };
}
