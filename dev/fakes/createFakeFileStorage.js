import { decodeBase64, encodeBase64 } from './base64';

/**
 * The file storage interface on a Store of byte arrays.
 *
 * @param {object} options
 * @param {import('./createMemoryStore').Store} options.store
 * @param {(path: string, bytes: Uint8Array) => string} options.createUri Returns a displayable URI of a stored file.
 * @param {(uri: string) => Promise<Uint8Array>} options.readUri Reads a temporary file, such as a picked photo.
 */
export function createFakeFileStorage({ store, createUri, readUri }) {
  const urisByPath = new Map();

  async function findBytes(path) {
    const [bytes] = await store.getMany([path]);
    return bytes ?? null;
  }

  async function readBytes(path) {
    const bytes = await findBytes(path);
    if (bytes === null) throw new Error(`file ${path} does not exist`);
    return bytes;
  }

  async function writeBytes(path, bytes) {
    await store.setMany([[path, bytes]]);
    urisByPath.delete(path);
  }

  async function deletePaths(paths) {
    await store.deleteMany(paths);
    paths.forEach((path) => urisByPath.delete(path));
  }

  async function moveIntoStorage(sourceUri, path) {
    const [sourcePath] = [...urisByPath].find(([, uri]) => uri === sourceUri) ?? [];
    await writeBytes(path, await (sourcePath ? readBytes(sourcePath) : readUri(sourceUri)));
    if (sourcePath && sourcePath !== path) await deletePaths([sourcePath]);
  }

  async function getFileUri(path) {
    const bytes = await findBytes(path);
    if (bytes === null) return null;
    if (!urisByPath.has(path)) urisByPath.set(path, createUri(path, bytes));
    return urisByPath.get(path);
  }

  async function listPaths(directory) {
    return (await store.listKeys()).filter((path) => path.startsWith(getPrefix(directory)));
  }

  async function listFileNames(directory) {
    const paths = await listPaths(directory);
    return [...new Set(paths.map((path) => path.slice(getPrefix(directory).length).split('/')[0]))];
  }

  return {
    moveIntoStorage,
    writeBytes,
    writeBase64: async (path, base64) => writeBytes(path, decodeBase64(base64)),
    readBase64: async (path) => encodeBase64(await readBytes(path)),
    getFileUri,
    getFileSize: async (path) => (await findBytes(path))?.length ?? 0,
    listFileNames,
    deleteFile: (path) => deletePaths([path]),
    deleteDirectory: async (directory) => deletePaths(await listPaths(directory)),
    // The stand-ins for sharing and the picker write no files.
    deleteTemporaryFiles: async () => {},
    createUploadPart: async (path, mimeType) => new Blob([await readBytes(path)], { type: mimeType }),
  };
}

function getPrefix(directory) {
  return directory.endsWith('/') ? directory : `${directory}/`;
}
