import { Directory, File, Paths } from 'expo-file-system';
import { v4 as createUuid } from 'uuid';

/**
 * Files under the document directory, which the system does not purge. Callers store relative paths, because the
 * absolute path of the iOS container changes with each app update.
 *
 * @returns {import('./interfaces').FileStorage}
 */
export function createFileStorage() {
  return {
    moveIntoStorage: (sourceUri, path) => moveFile(new File(sourceUri), path),
    writeBytes: (path, bytes) => writeAtomically(path, bytes, {}),
    writeBase64: (path, base64) => writeAtomically(path, base64, { encoding: 'base64' }),
    readBase64: async (path) => getFile(path).base64(),
    getFileSize: async (path) => getFile(path).size ?? 0,
    deleteFile: async (path) => deleteIfExists(getFile(path)),
    deleteDirectory: async (directory) => deleteIfExists(new Directory(Paths.document, directory)),
    getFileUri,
    listFileNames,
    createUploadPart,
  };
}

function getFile(path) {
  return new File(Paths.document, path);
}

async function moveFile(sourceFile, path) {
  const destinationFile = getFile(path);
  destinationFile.parentDirectory.create({ intermediates: true, idempotent: true });
  await sourceFile.move(destinationFile, { overwrite: true });
}

// File.write is not atomic: an interrupted write would leave a truncated image under its final name.
async function writeAtomically(path, content, writeOptions) {
  const temporaryFile = new File(Paths.cache, createUuid());
  temporaryFile.create();
  temporaryFile.write(content, writeOptions);
  await moveFile(temporaryFile, path);
}

function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}

async function getFileUri(path) {
  const file = getFile(path);
  return file.exists ? file.uri : null;
}

async function listFileNames(directoryPath) {
  const directory = new Directory(Paths.document, directoryPath);
  return directory.exists ? directory.list().map((entry) => entry.name) : [];
}

// This is the part format of React Native's XMLHttpRequest, which axios uses; expo/fetch rejects it.
async function createUploadPart(path, mimeType) {
  const file = getFile(path);
  // XMLHttpRequest reports a missing file as a network error, which would be retried forever.
  if (!file.exists) throw new Error(`file ${path} does not exist`);
  return { uri: file.uri, name: file.name, type: mimeType };
}
