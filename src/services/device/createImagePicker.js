import * as ImagePicker from 'expo-image-picker';
import { normalizePhoto } from './normalizePhoto';

/** @returns {import('./interfaces').ImagePicker} */
export function createImagePicker() {
  return { getCameraPermission, takePhoto, choosePhotos, getPendingPhotos };
}

async function getCameraPermission() {
  const { granted, canAskAgain } = await ImagePicker.getCameraPermissionsAsync();
  if (granted) return 'granted';
  // Android reports an expired "Only this time" grant as denied, although it will prompt again.
  return canAskAgain ? 'undetermined' : 'denied';
}

async function takePhoto() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return { status: 'denied', uris: [] };
  return convertResult(await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }), 1);
}

async function choosePhotos(limit) {
  // To the system picker, a selectionLimit of 0 means unlimited.
  if (limit < 1) return { status: 'cancelled', uris: [] };
  const result = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  });
  return convertResult(result, limit);
}

async function getPendingPhotos() {
  const result = await ImagePicker.getPendingResultAsync();
  return normalizeAssets(result?.assets ?? []);
}

async function convertResult(result, limit) {
  if (result.canceled) return { status: 'cancelled', uris: [] };
  // Older Android pickers ignore selectionLimit.
  return { status: 'picked', uris: await normalizeAssets(result.assets.slice(0, limit)) };
}

async function normalizeAssets(assets) {
  const uris = [];
  // Sequential, because one decoded 48-megapixel photo takes about 190 MB.
  for (const asset of assets) {
    uris.push(await normalizePhoto(asset.uri));
  }
  return uris;
}
