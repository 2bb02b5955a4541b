import { Paths } from 'expo-file-system';

/** @returns {import('./interfaces').DiskSpace} */
export function createDiskSpace() {
  // iOS reports null if it cannot read the volume's attributes.
  return { getAvailableBytes: () => Paths.availableDiskSpace ?? Infinity };
}
