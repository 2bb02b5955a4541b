import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { createImagePicker } from './createImagePicker';

jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

// The size after decoding, when the EXIF orientation has been applied.
const mockDecodedSizes = {
  'portrait.heic': { width: 3024, height: 4032 },
  'orientation-6.jpg': { width: 3000, height: 4000 },
  'landscape.jpg': { width: 4000, height: 3000 },
  'small.jpg': { width: 800, height: 600 },
};

// The saved URI names the size and format that the manipulator was asked for.
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(uri) {
      let { width, height } = mockDecodedSizes[uri.split('/').pop()];
      return {
        resize(size) {
          const scale = size.width ? size.width / width : size.height / height;
          [width, height] = [width * scale, height * scale].map(Math.round);
        },
        renderAsync: async () => ({
          width,
          height,
          saveAsync: async ({ format }) => ({ uri: `encoded-${width}x${height}.${format}` }),
          release() {},
        }),
        release() {},
      };
    },
  },
}));

const logger = { warn: jest.fn() };
const imagePicker = createImagePicker({ logger });

function selectInGallery(...assets) {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
}

afterEach(() => jest.resetAllMocks());

it('re-encodes a portrait HEIC as a JPEG that is 2,048 px high', async () => {
  selectInGallery({ uri: 'portrait.heic' });

  expect(await imagePicker.choosePhotos(5)).toEqual({ status: 'picked', uris: ['encoded-1536x2048.jpeg'] });
});

it('resizes a JPEG with EXIF orientation 6 by its upright size', async () => {
  selectInGallery({ uri: 'orientation-6.jpg', width: 4000, height: 3000 });

  expect((await imagePicker.choosePhotos(5)).uris).toEqual(['encoded-1536x2048.jpeg']);
});

it('re-encodes a small JPEG at its own size, which drops its GPS tags', async () => {
  selectInGallery({ uri: 'small.jpg' });

  expect((await imagePicker.choosePhotos(5)).uris).toEqual(['encoded-800x600.jpeg']);
});

it('truncates a selection that exceeds the limit', async () => {
  selectInGallery({ uri: 'small.jpg' }, { uri: 'landscape.jpg' }, { uri: 'portrait.heic' });

  expect((await imagePicker.choosePhotos(2)).uris).toEqual(['encoded-800x600.jpeg', 'encoded-2048x1536.jpeg']);
});

describe("the picker's full-size copies", () => {
  function selectCachedFiles(...names) {
    const files = names.map((name) => new File(Paths.cache, name));
    files.forEach((file) => file.write('image'));
    selectInGallery(...files.map(({ uri }) => ({ uri })));
    return files;
  }

  it('are deleted, also beyond the limit', async () => {
    const files = selectCachedFiles('small.jpg', 'landscape.jpg');

    await imagePicker.choosePhotos(1);

    expect(files.map(({ exists }) => exists)).toEqual([false, false]);
  });

  it('are deleted when one cannot be decoded', async () => {
    const [file] = selectCachedFiles('damaged.jpg');

    await expect(imagePicker.choosePhotos(1)).rejects.toThrow();

    expect(file.exists).toBe(false);
  });
});

it('does not open the gallery when the limit is 0', async () => {
  expect(await imagePicker.choosePhotos(0)).toEqual({ status: 'cancelled', uris: [] });
  expect(ImagePicker.launchImageLibraryAsync).not.toHaveBeenCalled();
});

it('reports a cancelled picker', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePicker.choosePhotos(5)).toEqual({ status: 'cancelled', uris: [] });
});

it('reports a cancellation as unavailable while an earlier picker has never returned', async () => {
  const blockedPicker = createImagePicker({ logger });
  ImagePicker.launchImageLibraryAsync.mockReturnValueOnce(new Promise(() => {}));
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  blockedPicker.choosePhotos(5);

  expect(await blockedPicker.choosePhotos(5)).toEqual({ status: 'unavailable', uris: [] });
});

it('reports a cancellation after a picker that failed as cancelled', async () => {
  ImagePicker.launchImageLibraryAsync.mockRejectedValueOnce(new Error('Failed to pick media'));
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  await expect(imagePicker.choosePhotos(5)).rejects.toThrow('Failed to pick media');

  expect(await imagePicker.choosePhotos(5)).toEqual({ status: 'cancelled', uris: [] });
});

it('re-encodes a camera photo', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'landscape.jpg' }] });

  expect(await imagePicker.takePhoto()).toEqual({ status: 'picked', uris: ['encoded-2048x1536.jpeg'] });
});

it('reports a refused camera permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await imagePicker.takePhoto()).toEqual({ status: 'denied', uris: [] });
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the camera permission %j to %s', async (response, expectedPermission) => {
  ImagePicker.getCameraPermissionsAsync.mockResolvedValue(response);

  expect(await imagePicker.getCameraPermission()).toBe(expectedPermission);
});

it.each([
  [{ canceled: false, assets: [{ uri: 'small.jpg' }] }, ['encoded-800x600.jpeg']],
  [{ code: 'ERR_FAILED', message: 'failed' }, []],
  [null, []],
])('maps the pending result %j to %j', async (result, expectedUris) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);

  expect(await imagePicker.getPendingPhotos()).toEqual(expectedUris);
});
