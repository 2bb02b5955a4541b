import { randomUUID } from 'node:crypto';

/** A 1 × 1 px PNG that the real server accepts. */
export const IMAGE_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==';

/**
 * Writes an image into the workspace's outbox.
 * @returns {Promise<import('@sync/operation').QueuedFile>}
 */
export async function writeOutboxImage(workspace) {
  const { fileStorage } = workspace.services;
  const key = randomUUID();
  const path = `${workspace.outboxDirectory}/${key}.png`;
  await fileStorage.writeBase64(path, IMAGE_BASE64);
  return { key, path, mimeType: 'image/png', byteSize: await fileStorage.getFileSize(path) };
}
