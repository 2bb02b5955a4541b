import { createFakeKeyValueStorage } from './createFakeKeyValueStorage';
import { createMemoryStore } from './createMemoryStore';

it('gives null for a missing key in a batched read', async () => {
  const storage = createFakeKeyValueStorage(createMemoryStore());
  await storage.setItem('a', '1');

  expect(Object.fromEntries(await storage.multiGet(['a', 'b']))).toEqual({ a: '1', b: null });
});

it('rejects a value above 2 MB, counted in UTF-8 bytes', async () => {
  const storage = createFakeKeyValueStorage(createMemoryStore());

  await expect(storage.setItem('a', 'é'.repeat(1_048_577))).rejects.toThrow('value of key a has 2097154 bytes');
});
