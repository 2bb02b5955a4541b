// Android cannot read a row larger than its 2 MB cursor window.
const MAX_VALUE_BYTES = 2 * 1024 * 1024;

/** AsyncStorage's interface on a Store, with Android's limit on the size of a value. */
export function createFakeKeyValueStorage(store) {
  async function multiGet(keys) {
    const values = await store.getMany(keys);
    return keys.map((key, index) => [key, values[index] ?? null]);
  }

  async function multiSet(entries) {
    entries.forEach(([key, value]) => assertStorable(key, value));
    await store.setMany(entries);
  }

  return {
    getItem: async (key) => (await store.getMany([key]))[0] ?? null,
    setItem: (key, value) => multiSet([[key, value]]),
    removeItem: (key) => store.deleteMany([key]),
    multiGet,
    multiSet,
    multiRemove: (keys) => store.deleteMany(keys),
    getAllKeys: () => store.listKeys(),
  };
}

function assertStorable(key, value) {
  if (typeof value !== 'string') throw new TypeError(`value of key ${key} must be a string, not ${typeof value}`);
  // A UTF-16 code unit takes at most 3 bytes, so a short value needs no encoding.
  if (value.length * 3 <= MAX_VALUE_BYTES) return;
  const byteCount = new TextEncoder().encode(value).length;
  if (byteCount > MAX_VALUE_BYTES) {
    throw new RangeError(`value of key ${key} has ${byteCount} bytes; the maximum is ${MAX_VALUE_BYTES}`);
  }
}
