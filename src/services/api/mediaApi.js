/**
 * @param {{ deskId: string, key: string, filePart: unknown, onProgress: (fraction: number) => void }} upload
 *   `filePart` comes from `fileStorage.createUploadPart`
 */
export function uploadMedia(apiClient, { deskId, key, filePart, onProgress }) {
  const form = new FormData();
  form.append('deskId', deskId);
  form.append('id', key);
  form.append('file', filePart);
  return apiClient.request({
    method: 'POST',
    url: '/media',
    data: form,
    // React Native's axios build would otherwise label the body as URL-encoded. The boundary is added natively.
    headers: { 'Content-Type': 'multipart/form-data' },
    isTransfer: true,
    onUploadProgress: (event) => onProgress(event.progress ?? 0),
  });
}

/** @returns {Promise<Uint8Array>} */
export async function downloadMedia(apiClient, key, { isThumbnail }) {
  const params = isThumbnail ? { size: 'thumbnail' } : {};
  const body = await apiClient.request({ url: `/media/${key}`, params, responseType: 'arraybuffer', isTransfer: true });
  return new Uint8Array(body);
}
