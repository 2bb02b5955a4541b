import * as SecureStore from 'expo-secure-store';
import { createTokenStorage } from './createTokenStorage';

const mockKeychain = new Map();
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(async (key) => mockKeychain.get(key) ?? null),
  setItemAsync: jest.fn(async (key, value) => mockKeychain.set(key, value)),
  deleteItemAsync: jest.fn(async (key) => mockKeychain.delete(key)),
}));

async function createStorageWithTokens() {
  const tokenStorage = createTokenStorage();
  await tokenStorage.writeTokens({ sessionToken: 's', refreshToken: 'r' });
  return tokenStorage;
}

it('reads the tokens that were written', async () => {
  const tokenStorage = await createStorageWithTokens();

  expect(await tokenStorage.readTokens()).toEqual({ sessionToken: 's', refreshToken: 'r' });
});

it('reads null after the tokens are deleted', async () => {
  const tokenStorage = await createStorageWithTokens();

  await tokenStorage.deleteTokens();

  expect(await tokenStorage.readTokens()).toBeNull();
});

it('keeps the tokens readable on a locked phone', async () => {
  await createStorageWithTokens();

  expect(SecureStore.setItemAsync.mock.lastCall[2]).toEqual({ keychainAccessible: 'afterFirstUnlockThisDeviceOnly' });
});

it('rejects instead of reporting a sign-out when the keychain fails', async () => {
  const tokenStorage = await createStorageWithTokens();
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('keychain is locked'));

  await expect(tokenStorage.readTokens()).rejects.toThrow('keychain is locked');
});
