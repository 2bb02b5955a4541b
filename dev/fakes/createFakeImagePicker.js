const GALLERY_SELECTION_COUNT = 2;

/**
 * Picks photos from `createPhotoUri` without showing a picker. An undetermined camera permission is granted when it
 * is asked for. `pendingPhotoUris` takes the photos that Android would deliver after destroying the activity.
 */
export function createFakeImagePicker({ settings, createPhotoUri }) {
  const pendingPhotoUris = [];

  function setCameraPermission(cameraPermission) {
    settings.updateSettings({ cameraPermission });
  }

  async function takePhoto() {
    if (settings.getSettings().cameraPermission === 'denied') return { status: 'denied', uris: [] };
    setCameraPermission('granted');
    return { status: 'picked', uris: [await createPhotoUri()] };
  }

  async function choosePhotos(limit) {
    if (limit < 1) return { status: 'cancelled', uris: [] };
    const photoCount = Math.min(limit, GALLERY_SELECTION_COUNT);
    return { status: 'picked', uris: await Promise.all(Array.from({ length: photoCount }, () => createPhotoUri())) };
  }

  return {
    getCameraPermission: async () => settings.getSettings().cameraPermission,
    takePhoto,
    choosePhotos,
    getPendingPhotos: async () => pendingPhotoUris.splice(0),
    setCameraPermission,
    pendingPhotoUris,
  };
}
