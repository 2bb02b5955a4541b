import * as SecureStore from 'expo-secure-store';

const TOKENS_KEY = 'waydesk.tokens';
const INSTALL_MARKER_KEY = 'installMarker';
// The default, WHEN_UNLOCKED, makes reads throw when iOS launches the app for a location update on a locked phone.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** @returns {import('./interfaces').TokenStorage} */
export function createTokenStorage({ keyValueStorage }) {
  async function readTokens() {
    // The iOS keychain survives an uninstall and AsyncStorage does not, so no marker means a previous install's tokens.
    if ((await keyValueStorage.getItem(INSTALL_MARKER_KEY)) === null) {
      await deleteTokens();
      return null;
    }
    const serializedTokens = await SecureStore.getItemAsync(TOKENS_KEY, KEYCHAIN_OPTIONS);
    return serializedTokens === null ? null : JSON.parse(serializedTokens);
  }

  async function writeTokens(tokens) {
    await SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), KEYCHAIN_OPTIONS);
    await keyValueStorage.setItem(INSTALL_MARKER_KEY, 'true');
  }

  async function deleteTokens() {
    await SecureStore.deleteItemAsync(TOKENS_KEY, KEYCHAIN_OPTIONS);
  }

  return { readTokens, writeTokens, deleteTokens };
}
