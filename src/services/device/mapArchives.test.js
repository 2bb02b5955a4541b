import { createMapArchives } from './mapArchives';

const mockHandle = { offset: 0, readBytes: jest.fn(), close: jest.fn() };
const mockOpen = jest.fn(() => mockHandle);

jest.mock('expo-asset', () => ({
  Asset: { fromModule: (name) => ({ downloadAsync: async () => ({ localUri: `file:///bundle/${name}` }) }) },
}));
jest.mock('expo-file-system', () => ({
  FileMode: { ReadOnly: 'r' },
  File: function File(uri) {
    this.open = (mode) => mockOpen(uri, mode);
  },
}));
jest.mock('./mapAssets', () => ({ MAP_ASSETS: { region: 'region.pmtiles' } }));

beforeEach(() => jest.clearAllMocks());

it('reads a byte range from an archive opened read-only', async () => {
  mockHandle.readBytes.mockImplementation((length) => Uint8Array.of(mockHandle.offset, length));

  expect(await createMapArchives().readRange('region', 127, 16)).toEqual(Uint8Array.of(127, 16));
  expect(mockOpen).toHaveBeenCalledWith('file:///bundle/region.pmtiles', 'r');
});

it('closes the file when the read fails', async () => {
  mockHandle.readBytes.mockImplementation(() => {
    throw new Error('read failed');
  });

  await expect(createMapArchives().readRange('region', 0, 16)).rejects.toThrow('read failed');
  expect(mockHandle.close).toHaveBeenCalledTimes(1);
});
