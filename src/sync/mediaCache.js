import { downloadMedia } from '@services/api/mediaApi';
import { MEDIA_DIRECTORY } from '@services/storage/mediaDirectory';

/** @typedef {'thumbnail'|'photo'|'signature'} ImageVariant */

/** Finds an image on the phone, or downloads it. Thumbnails and signatures are kept for offline use. */
export function createMediaCache({ apiClient, fileStorage, queue, userId, deskId }) {
  const rootDirectory = `${MEDIA_DIRECTORY}/${userId}/${deskId}`;
  const activeDownloads = new Map();

  async function downloadImage(key, variant, path) {
    try {
      const bytes = await downloadMedia(apiClient, key, { isThumbnail: variant === 'thumbnail' });
      await fileStorage.writeBytes(path, bytes);
    } finally {
      activeDownloads.delete(path);
    }
  }

  function getCachePath(key, variant) {
    return `${rootDirectory}/${variant}/${key}.${variant === 'signature' ? 'png' : 'jpg'}`;
  }

  /** @returns {Promise<string>} the cached file's path */
  async function cacheImage(key, variant) {
    const path = getCachePath(key, variant);
    if (await fileStorage.getFileUri(path)) return path;
    if (!activeDownloads.has(path)) activeDownloads.set(path, downloadImage(key, variant, path));
    await activeDownloads.get(path);
    return path;
  }

  /**
   * Caches a copy of a sent file unless its download is cached. The original stays, because its operation can be
   * repeated until it is removed from the queue.
   * @param {import('./operation').QueuedFile} file
   * @param {ImageVariant} variant
   */
  async function cacheSentFile(file, variant) {
    const path = getCachePath(file.key, variant);
    if (await fileStorage.getFileUri(path)) return;
    await fileStorage.writeBase64(path, await fileStorage.readBase64(file.path));
  }

  /**
   * @param {ImageVariant} variant
   * @returns {Promise<string>} the path of the queued file while it is unsent, otherwise of the cached one
   */
  async function getImagePath(key, variant) {
    const queuedFile = queue
      .listOperations()
      .flatMap(({ files }) => files)
      .find((file) => file.key === key);
    return queuedFile?.path ?? cacheImage(key, variant);
  }

  return {
    cacheImage,
    cacheSentFile,
    getImagePath,
    deleteFullSizePhotos: () => fileStorage.deleteDirectory(`${rootDirectory}/photo`),
    deleteAllImages: () => fileStorage.deleteDirectory(rootDirectory),
  };
}
