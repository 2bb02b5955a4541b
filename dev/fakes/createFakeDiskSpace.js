/** @returns {import('@services/device/interfaces').DiskSpace} a volume with 8 GB free */
export function createFakeDiskSpace() {
  return { getAvailableBytes: () => 8 * 1024 ** 3 };
}
