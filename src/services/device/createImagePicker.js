import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { normalizePhoto } from './normalizePhoto';

/** @returns {import('./interfaces').ImagePicker} */
export function createImagePicker({ logger }) {
  let openPickerCount = 0;

  // An asset is the picker's full-size copy in the cache directory, with the photo's GPS tags.
  function deleteAsset({ uri }) {
    try {
      new File(uri).delete();
    } catch (error) {
      logger.warn("deleting the picker's copy of a photo failed", error);
    }
  }

  async function convertAssets(assets, limit = assets.length) {
    try {
      // Older Android pickers ignore selectionLimit.
      return await normalizeAssets(assets.slice(0, limit));
    } finally {
      assets.forEach(deleteAsset);
    }
  }

  async function pickWithLauncher(launchPicker, limit) {
    // When Android destroys the activity under a picker, that launch never settles and every later one cancels at once.
    const isBlocked = openPickerCount > 0;
    openPickerCount += 1;
    const { canceled, assets } = await launchPicker().finally(() => {
      openPickerCount -= 1;
    });
    if (canceled) return { status: isBlocked ? 'unavailable' : 'cancelled', uris: [] };
    return { status: 'picked', uris: await convertAssets(assets, limit) };
  }

  async function takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return { status: 'denied', uris: [] };
    return pickWithLauncher(() => ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }), 1);
  }

  async function choosePhotos(limit) {
    // To the system picker, a selectionLimit of 0 means unlimited.
    if (limit < 1) return { status: 'cancelled', uris: [] };
    const options = { mediaTypes: ['images'], allowsMultipleSelection: limit > 1, selectionLimit: limit };
    return pickWithLauncher(() => ImagePicker.launchImageLibraryAsync(options), limit);
  }

  async function getPendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return convertAssets(result?.assets ?? []);
  }

  return { getCameraPermission, takePhoto, choosePhotos, getPendingPhotos };
}

async function getCameraPermission() {
  const { granted, canAskAgain } = await ImagePicker.getCameraPermissionsAsync();
  if (granted) return 'granted';
  // Android reports an expired "Only this time" grant as denied, although it will prompt again.
  return canAskAgain ? 'undetermined' : 'denied';
}

async function normalizeAssets(assets) {
  const uris = [];
  // Sequential, because one decoded 48-megapixel photo takes about 190 MB.
  for (const asset of assets) {
    uris.push(await normalizePhoto(asset.uri));
  }
  return uris;
}
