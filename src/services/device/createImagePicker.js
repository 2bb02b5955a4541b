import * as ImagePicker from 'expo-image-picker';
import { normalizePhoto } from './normalizePhoto';

/** @returns {import('./interfaces').ImagePicker} */
export function createImagePicker() {
  let openPickerCount = 0;

  async function pickWithLauncher(launchPicker, limit) {
    // When Android destroys the activity under a picker, that launch never settles and every later one cancels at once.
    const isBlocked = openPickerCount > 0;
    openPickerCount += 1;
    const { canceled, assets } = await launchPicker().finally(() => {
      openPickerCount -= 1;
    });
    if (canceled) return { status: isBlocked ? 'unavailable' : 'cancelled', uris: [] };
    // Older Android pickers ignore selectionLimit.
    return { status: 'picked', uris: await normalizeAssets(assets.slice(0, limit)) };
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

  return { getCameraPermission, takePhoto, choosePhotos, getPendingPhotos };
}

async function getCameraPermission() {
  const { granted, canAskAgain } = await ImagePicker.getCameraPermissionsAsync();
  if (granted) return 'granted';
  // Android reports an expired "Only this time" grant as denied, although it will prompt again.
  return canAskAgain ? 'undetermined' : 'denied';
}

async function getPendingPhotos() {
  const result = await ImagePicker.getPendingResultAsync();
  return normalizeAssets(result?.assets ?? []);
}

async function normalizeAssets(assets) {
  const uris = [];
  // Sequential, because one decoded 48-megapixel photo takes about 190 MB.
  for (const asset of assets) {
    uris.push(await normalizePhoto(asset.uri));
  }
  return uris;
}
