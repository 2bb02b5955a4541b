const MIN_UPLOAD_BYTES_PER_SECOND = 4096;

/**
 * @param {object} upload
 * @param {unknown} upload.filePart from `fileStorage.createUploadPart`
 * @param {number} upload.byteSize
 * @param {(fraction: number) => void} upload.onProgress
 */
export function uploadMedia(apiClient, { deskId, key, filePart, byteSize, onProgress }) {
  const form = new FormData();
  form.append('deskId', deskId);
  form.append('id', key);
  form.append('file', filePart);
  return apiClient.sendAuthorizedRequest({
    method: 'POST',
    url: '/media',
    data: form,
    // React Native's axios build would otherwise label the body as URL-encoded. The boundary is added natively.
    headers: { 'Content-Type': 'multipart/form-data' },
    isTransfer: true,
    // Progress counts the bytes written to the socket's buffer, so it can reach 100% before the file has left.
    extraTimeoutMs: Math.ceil(byteSize / MIN_UPLOAD_BYTES_PER_SECOND) * 1000,
    onUploadProgress: (event) => onProgress(event.progress ?? 0),
  });
}

/** @returns {Promise<Uint8Array>} */
export async function downloadMedia(apiClient, key, { isThumbnail }) {
  const params = isThumbnail ? { size: 'thumbnail' } : {};
  const body = await apiClient.sendAuthorizedRequest({
    url: `/media/${key}`,
    params,
    responseType: 'arraybuffer',
    isTransfer: true,
  });
  return new Uint8Array(body);
}
