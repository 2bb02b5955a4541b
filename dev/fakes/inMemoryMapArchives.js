/** @param {{region?: Uint8Array, world?: Uint8Array}} [archives] */
export function createInMemoryMapArchives(archives = {}) {
  return {
    async readPage() {
      return '<!doctype html>';
    },
    async readRange(archiveName, offset, length) {
      return archives[archiveName].subarray(offset, offset + length);
    },
  };
}
