import { File, Paths } from 'expo-file-system';
import { createInMemoryServices } from '../../../dev/fakes/createInMemoryServices';
import { createFileStorage } from './createFileStorage';

const BYTES = Uint8Array.of(1, 2, 255);

// The adapter runs on expo-file-system's own mock of its native module.
describe.each([
  ['adapter', createFileStorage()],
  ['stand-in', createInMemoryServices().fileStorage],
])('%s', (_name, fileStorage) => {
  afterEach(() => fileStorage.deleteDirectory('outbox'));

  it('writes bytes into a directory that does not exist yet', async () => {
    await fileStorage.writeBytes('outbox/1/a.jpg', BYTES);

    expect(await fileStorage.readBase64('outbox/1/a.jpg')).toBe('AQL/');
  });

  it('stores base64 as its decoded bytes', async () => {
    await fileStorage.writeBase64('outbox/a.png', 'AQL/');

    expect(await fileStorage.getFileSize('outbox/a.png')).toBe(3);
  });

  it('replaces an existing file', async () => {
    await fileStorage.writeBytes('outbox/a.jpg', BYTES);
    await fileStorage.writeBytes('outbox/a.jpg', Uint8Array.of(0));

    expect(await fileStorage.readBase64('outbox/a.jpg')).toBe('AA==');
  });

  it('removes the source of a move', async () => {
    await fileStorage.writeBytes('outbox/a.jpg', BYTES);

    await fileStorage.moveIntoStorage(await fileStorage.getFileUri('outbox/a.jpg'), 'outbox/b.jpg');

    expect(await fileStorage.listFileNames('outbox')).toEqual(['b.jpg']);
  });

  it('lists only the direct children of a directory', async () => {
    await fileStorage.writeBytes('outbox/1/a.jpg', BYTES);
    await fileStorage.writeBytes('outbox/1/b.jpg', BYTES);

    expect(await fileStorage.listFileNames('outbox')).toEqual(['1']);
  });

  it('lists nothing in a missing directory', async () => {
    expect(await fileStorage.listFileNames('outbox')).toEqual([]);
  });

  it('keeps a directory whose name starts with the name of a deleted one', async () => {
    await fileStorage.writeBytes('outbox/1/a.jpg', BYTES);
    await fileStorage.writeBytes('outbox/10/a.jpg', BYTES);

    await fileStorage.deleteDirectory('outbox/1');

    expect(await fileStorage.listFileNames('outbox')).toEqual(['10']);
  });

  it('has no URI for a deleted file', async () => {
    await fileStorage.writeBytes('outbox/a.jpg', BYTES);

    await fileStorage.deleteFile('outbox/a.jpg');

    expect(await fileStorage.getFileUri('outbox/a.jpg')).toBeNull();
  });

  it('gives a missing file the size 0', async () => {
    expect(await fileStorage.getFileSize('outbox/a.jpg')).toBe(0);
  });

  it('resolves when the file to delete is missing', async () => {
    await expect(fileStorage.deleteFile('outbox/a.jpg')).resolves.toBeUndefined();
  });

  it('rejects an upload part for a missing file', async () => {
    await expect(fileStorage.createUploadPart('outbox/a.jpg', 'image/jpeg')).rejects.toThrow(
      'file outbox/a.jpg does not exist',
    );
  });
});

it("moves a cached photo to the document directory and describes it in React Native's upload format", async () => {
  const fileStorage = createFileStorage();
  const cachedPhoto = new File(Paths.cache, 'picked.jpg');
  cachedPhoto.write(BYTES);

  await fileStorage.moveIntoStorage(cachedPhoto.uri, 'photos/a.jpg');

  expect(await fileStorage.createUploadPart('photos/a.jpg', 'image/jpeg')).toEqual({
    uri: 'file:///mock/document/photos/a.jpg',
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});

describe('deleteTemporaryFiles', () => {
  function createCacheFile(path) {
    const file = new File(Paths.cache, path);
    file.create({ intermediates: true, overwrite: true });
    return file;
  }

  it.each([
    'Service report 1042.pdf',
    'Work log.csv',
    'ImagePicker/original.jpeg',
    'ImageManipulator/resized.jpg',
    'Print/page.pdf',
    'http-cache/journal',
  ])('deletes %s from the cache directory', async (path) => {
    const file = createCacheFile(path);

    await createFileStorage().deleteTemporaryFiles();

    expect(file.exists).toBe(false);
  });

  it.each(['ExponentAsset-1a2b.pmtiles', 'WebView/index'])('keeps %s', async (path) => {
    const file = createCacheFile(path);

    await createFileStorage().deleteTemporaryFiles();

    expect(file.exists).toBe(true);
  });

  it('keeps the files of unsent work', async () => {
    const fileStorage = createFileStorage();
    await fileStorage.writeBytes('outbox/1/a.jpg', BYTES);

    await fileStorage.deleteTemporaryFiles();

    expect(await fileStorage.getFileSize('outbox/1/a.jpg')).toBe(3);
  });
});

it('leaves no partial file when a write fails', async () => {
  const entryCount = Paths.cache.list().length;
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });

  await expect(createFileStorage().writeBytes('outbox/a.jpg', BYTES)).rejects.toThrow('ENOSPC');

  expect(Paths.cache.list()).toHaveLength(entryCount);
});
