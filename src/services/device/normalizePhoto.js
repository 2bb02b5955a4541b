import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_EDGE_PX = 2048;
const JPEG_QUALITY_PERCENT = 70;

/**
 * Re-encodes an image as an upright JPEG of at most `edgePixels` without metadata, and returns its temporary URI.
 * Every picked image goes through this: the picker can return HEIC under any file name, and copies GPS tags on Android.
 */
export async function normalizePhoto(
  sourceUri,
  { edgePixels = MAX_EDGE_PX, qualityPercent = JPEG_QUALITY_PERCENT } = {},
) {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    // The picker's width and height can be 0 or ignore the EXIF orientation; the decoded image's are exact.
    const decodedImage = await context.renderAsync();
    const { width, height } = decodedImage;
    decodedImage.release();
    if (Math.max(width, height) > edgePixels) {
      context.resize(width >= height ? { width: edgePixels } : { height: edgePixels });
    }
    const image = await context.renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: qualityPercent / 100 });
    image.release();
    return uri;
  } finally {
    context.release();
  }
}
