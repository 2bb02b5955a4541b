import { StorageError } from './storageError';

// A UTF-16 code unit takes at most 3 bytes in UTF-8, so a chunk stays under 512 KB.
const MAX_CHUNK_LENGTH = 170_000;
// AsyncStorage's multiGet takes quadratic time in the key count.
const MAX_BATCH_KEY_COUNT = 100;
const CHUNK_MARKER = '#';
// iOS keeps values up to 1,024 characters in one shared file, which every such write replaces, and it loses a value
// that shrinks to that size if the app ends meanwhile. Trailing spaces give each value an atomic file of its own.
const MIN_VALUE_LENGTH = 1_025;

/**
 * Stores JSON values of any size on AsyncStorage, whose Android build cannot read a large row.
 * A long value is written as chunks, and then its key is set to `#<generation>.<chunkCount>`. The generation
 * alternates between 0 and 1, so an interrupted write leaves the previous value whole.
 */
export function createJsonStorage(keyValueStorage, logger) {
  async function readTexts(keys) {
    const texts = [];
    for (const batch of splitIntoBatches(keys, MAX_BATCH_KEY_COUNT)) {
      const entries = await keyValueStorage.multiGet(batch);
      texts.push(...entries.map(([, text]) => text));
    }
    return texts;
  }

  async function decodeValue(key, text) {
    if (!isChunkHeader(text)) return JSON.parse(text);
    const chunks = await readTexts(getChunkKeys(key, text));
    if (chunks.includes(null)) throw new SyntaxError(`a chunk of ${key} is missing`);
    return JSON.parse(chunks.join(''));
  }

  /** @returns {Promise<PromiseSettledResult<unknown>[]>} per key: its value, null if absent, or why it is unreadable */
  async function readValues(keys) {
    const texts = await readTexts(keys);
    const results = await Promise.allSettled(keys.map((key, index) => decodeValue(key, texts[index])));
    for (const { status, reason } of results) {
      if (status === 'rejected') logger.error('stored value is unreadable', reason);
    }
    return results;
  }

  async function readValue(key) {
    return decodeValue(key, await keyValueStorage.getItem(key));
  }

  async function writeChunks(key, text) {
    const previousHeader = await keyValueStorage.getItem(key);
    const generation = previousHeader?.startsWith(`${CHUNK_MARKER}0`) ? 1 : 0;
    const chunks = splitIntoChunks(text);
    const header = `${CHUNK_MARKER}${generation}.${chunks.length}`;
    await keyValueStorage.multiSet(getChunkKeys(key, header).map((chunkKey, index) => [chunkKey, chunks[index]]));
    await keyValueStorage.setItem(key, header.padEnd(MIN_VALUE_LENGTH));
    if (!isChunkHeader(previousHeader)) return;
    try {
      await keyValueStorage.multiRemove(getChunkKeys(key, previousHeader));
    } catch (error) {
      // The value is stored by now, and the next rewrite reuses these keys.
      logger.warn('removing replaced chunks failed', error);
    }
  }

  /** Each value is replaced atomically, but the entries are not written in one transaction. */
  async function writeValues(entries) {
    const texts = entries.map(([key, value]) => [key, JSON.stringify(value).padEnd(MIN_VALUE_LENGTH)]);
    const shortTexts = texts.filter(([, text]) => text.length <= MAX_CHUNK_LENGTH);
    const longTexts = texts.filter(([, text]) => text.length > MAX_CHUNK_LENGTH);
    try {
      if (shortTexts.length > 0) await keyValueStorage.multiSet(shortTexts);
      for (const [key, text] of longTexts) await writeChunks(key, text);
    } catch (error) {
      throw new StorageError(`writing ${entries.length} values from key ${entries[0][0]} failed`, error);
    }
  }

  function writeValue(key, value) {
    return writeValues([[key, value]]);
  }

  async function removeKeys(keys) {
    try {
      if (keys.length > 0) await keyValueStorage.multiRemove(keys);
    } catch (error) {
      throw new StorageError(`removing ${keys.length} values from key ${keys[0]} failed`, error);
    }
  }

  async function removeValues(keys) {
    const texts = await readTexts(keys);
    await removeKeys(keys);
    await removeKeys(
      keys.flatMap((key, index) => (isChunkHeader(texts[index]) ? getChunkKeys(key, texts[index]) : [])),
    );
  }

  async function listStoredKeys(prefix) {
    return (await keyValueStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  async function listKeys(prefix) {
    return (await listStoredKeys(prefix)).filter((key) => !key.includes(CHUNK_MARKER));
  }

  async function removeByPrefix(prefix, { exceptPrefix } = {}) {
    const keys = await listStoredKeys(prefix);
    await removeKeys(keys.filter((key) => !exceptPrefix || !key.startsWith(exceptPrefix)));
  }

  return { readValue, readValues, writeValue, writeValues, removeValues, listKeys, removeByPrefix };
}

export function splitIntoBatches(items, batchSize) {
  const batchCount = Math.ceil(items.length / batchSize);
  return Array.from({ length: batchCount }, (_, index) => items.slice(index * batchSize, (index + 1) * batchSize));
}

function isChunkHeader(text) {
  return text?.startsWith(CHUNK_MARKER) ?? false;
}

function getChunkKeys(key, header) {
  const [generation, chunkCount] = header.slice(CHUNK_MARKER.length).split('.');
  return Array.from({ length: Number(chunkCount) }, (_, index) => `${key}${CHUNK_MARKER}${generation}.${index}`);
}

function splitIntoChunks(text) {
  const chunks = [];
  let start = 0;
  while (start < text.length) {
    let end = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair would not survive the conversion to UTF-8.
    if (text.codePointAt(end - 1) > 0xffff) end -= 1;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}
