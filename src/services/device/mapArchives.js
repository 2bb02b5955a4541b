import { Asset } from 'expo-asset';
import { File, FileMode } from 'expo-file-system';
import { MAP_ASSETS } from './mapAssets';

async function getAssetFile(assetName) {
  const asset = await Asset.fromModule(MAP_ASSETS[assetName]).downloadAsync();
  return new File(asset.localUri);
}

/** Resolves to the HTML of the map page. */
async function readPage() {
  const file = await getAssetFile('page');
  return file.text();
}

/**
 * @param {'region'|'world'} archiveName
 * @returns {Promise<Uint8Array>}
 */
async function readRange(archiveName, offset, length) {
  const file = await getAssetFile(archiveName);
  // iOS assets are in the read-only app bundle, where the default read-write mode fails.
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export function createMapArchives() {
  return { readPage, readRange };
}
