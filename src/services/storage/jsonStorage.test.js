import { createInMemoryLogger } from '../../../dev/fakes/createInMemoryLogger';
import { createInterruptibleStorage } from '../../../dev/testing/interruptibleStorage';
import { createJsonStorage } from './jsonStorage';

const LONG_TEXT = 'a'.repeat(400_000);

function createStorages() {
  const keyValueStorage = createInterruptibleStorage();
  const logger = createInMemoryLogger();
  return { keyValueStorage, logger, jsonStorage: createJsonStorage(keyValueStorage, logger) };
}

async function listStoredTexts(keyValueStorage) {
  return (await keyValueStorage.multiGet(await keyValueStorage.getAllKeys())).map(([, text]) => text);
}

it('reads null for an absent key', async () => {
  expect(await createStorages().jsonStorage.readValue('key')).toBeNull();
});

it('stores a 3 MB value in rows under 512 KB', async () => {
  const { keyValueStorage, jsonStorage } = createStorages();
  const value = '界'.repeat(1_000_000);

  await jsonStorage.writeValue('key', value);

  const byteCounts = (await listStoredTexts(keyValueStorage)).map((text) => Buffer.byteLength(text));
  expect(Math.max(...byteCounts)).toBeLessThan(512 * 1024);
  expect(await jsonStorage.readValue('key')).toBe(value);
});

it('does not split a surrogate pair between chunks', async () => {
  const { keyValueStorage, jsonStorage } = createStorages();

  await jsonStorage.writeValue('key', '🔧'.repeat(200_000));

  expect((await listStoredTexts(keyValueStorage)).every((text) => text.isWellFormed())).toBe(true);
});

it('pads a short value beyond the 1,024 characters that iOS keeps in its shared file', async () => {
  const { keyValueStorage, jsonStorage } = createStorages();

  await jsonStorage.writeValue('key', []);

  expect(await keyValueStorage.getItem('key')).toHaveLength(1_025);
});

it.each([0, 1, 2, 3])('keeps the previous long value when a rewrite stops after %i writes', async (afterWriteCount) => {
  const { keyValueStorage, jsonStorage } = createStorages();
  await jsonStorage.writeValue('key', LONG_TEXT);
  keyValueStorage.failWrites({ afterWriteCount });

  await expect(jsonStorage.writeValue('key', 'b'.repeat(400_000))).rejects.toMatchObject({ code: 'storage_failed' });

  expect(await jsonStorage.readValue('key')).toBe(LONG_TEXT);
});

it('reports success when only the removal of the previous chunks fails', async () => {
  const { keyValueStorage, jsonStorage } = createStorages();
  await jsonStorage.writeValue('key', 'b'.repeat(400_000));
  keyValueStorage.failWrites({ afterWriteCount: 4 });

  await jsonStorage.writeValue('key', LONG_TEXT);

  expect(await jsonStorage.readValue('key')).toBe(LONG_TEXT);
});

it('removes a long value with its chunks', async () => {
  const { keyValueStorage, jsonStorage } = createStorages();
  await jsonStorage.writeValue('key', LONG_TEXT);
  await jsonStorage.writeValue('key', LONG_TEXT);

  await jsonStorage.removeValues(['key']);

  expect(await keyValueStorage.getAllKeys()).toEqual([]);
});

it('lists keys without their chunks', async () => {
  const { jsonStorage } = createStorages();
  await jsonStorage.writeValue('prefix:key', LONG_TEXT);

  expect(await jsonStorage.listKeys('prefix:')).toEqual(['prefix:key']);
});

it('reports a value with a missing chunk as unreadable, and reads the others', async () => {
  const { keyValueStorage, jsonStorage } = createStorages();
  await jsonStorage.writeValue('long', LONG_TEXT);
  await jsonStorage.writeValue('short', 1);
  await keyValueStorage.removeItem('long#0.1');

  expect(await jsonStorage.readValues(['long', 'short'])).toMatchObject([{ status: 'rejected' }, { value: 1 }]);
});

it('logs an unreadable value without its content', async () => {
  const { keyValueStorage, jsonStorage, logger } = createStorages();
  await keyValueStorage.setItem('key', 'Harbor Dental');

  await jsonStorage.readValues(['key']);

  const entries = await logger.readEntries();
  expect(entries).toMatchObject([{ message: 'stored value is unreadable', error: { name: 'SyntaxError' } }]);
  expect(JSON.stringify(entries)).not.toContain('Harbor');
});
