import { Asset } from 'expo-asset';
import { MAP_ASSETS } from '@services/device/mapAssets';

/** Reads the real map page and archives from the server that serves the browser preview. */
export function createBrowserMapArchives() {
  const downloads = new Map();

  async function downloadAsset(assetName) {
    const response = await fetch(Asset.fromModule(MAP_ASSETS[assetName]).uri);
    return new Uint8Array(await response.arrayBuffer());
  }

  async function readAsset(assetName) {
    if (!downloads.has(assetName)) downloads.set(assetName, downloadAsset(assetName));
    try {
      return await downloads.get(assetName);
    } catch (error) {
      downloads.delete(assetName);
      throw error;
    }
  }

  return {
    async readPage() {
      return new TextDecoder().decode(await readAsset('page'));
    },
    async readRange(archiveName, offset, length) {
      const bytes = await readAsset(archiveName);
      return bytes.subarray(offset, offset + length);
    },
  };
}
