import * as SecureStore from 'expo-secure-store';

const TOKENS_KEY = 'waydesk.tokens';
// The default, WHEN_UNLOCKED, makes reads throw when iOS launches the app for a location update on a locked phone.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** @returns {import('./interfaces').TokenStorage} */
export function createTokenStorage() {
  return {
    readTokens,
    writeTokens: (tokens) => SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), KEYCHAIN_OPTIONS),
    deleteTokens: () => SecureStore.deleteItemAsync(TOKENS_KEY, KEYCHAIN_OPTIONS),
  };
}

async function readTokens() {
  const serializedTokens = await SecureStore.getItemAsync(TOKENS_KEY, KEYCHAIN_OPTIONS);
  return serializedTokens === null ? null : JSON.parse(serializedTokens);
}
