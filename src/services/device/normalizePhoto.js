import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_EDGE_PX = 2048;
const JPEG_QUALITY = 0.7;

/**
 * Re-encodes a picked image as an upright JPEG of at most 2,048 px without metadata, and returns its temporary URI.
 * Every image goes through this: the picker can return HEIC under any file name, and copies GPS tags on Android.
 */
export async function normalizePhoto(sourceUri) {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    // The picker's width and height can be 0 or ignore the EXIF orientation; the decoded image's are exact.
    const decodedImage = await context.renderAsync();
    const { width, height } = decodedImage;
    decodedImage.release();
    if (Math.max(width, height) > MAX_EDGE_PX) {
      context.resize(width >= height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX });
    }
    const image = await context.renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    image.release();
    return uri;
  } finally {
    context.release();
  }
}
