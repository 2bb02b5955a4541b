import Constants from 'expo-constants';
import { Directory, File, Paths } from 'expo-file-system';
import { v4 as createUuid } from 'uuid';

// The picker's copies, the re-encoded photos, printed PDFs, and the HTTP caches of Android and of iOS.
const TEMPORARY_DIRECTORY_NAMES = [
  'ImagePicker',
  'ImageManipulator',
  'Print',
  'http-cache',
  Constants.expoConfig?.ios?.bundleIdentifier,
];
// expo-asset's copies of the fonts and the map, which are in use.
const ASSET_FILE_PREFIX = 'ExponentAsset-';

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
    deleteTemporaryFiles,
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
  try {
    temporaryFile.create();
    temporaryFile.write(content, writeOptions);
    await moveFile(temporaryFile, path);
  } catch (error) {
    // On full storage, a partial file would use up the space that is freed for the retry.
    deleteIfExists(temporaryFile);
    throw error;
  }
}

function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}

// Shared documents are files directly in the cache directory.
async function deleteTemporaryFiles() {
  for (const entry of Paths.cache.list()) {
    const isTemporary =
      entry instanceof Directory
        ? TEMPORARY_DIRECTORY_NAMES.includes(entry.name)
        : !entry.name.startsWith(ASSET_FILE_PREFIX);
    if (isTemporary) entry.delete();
  }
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
